import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import type { HeroProps } from '../../ui/Hero';
import { Screen } from '../../ui/layout/Screen';
import { ScrollBody } from '../../ui/layout/ScrollBody';

interface ErrorScreenProps extends HeroProps {
  hasHeader?: boolean;
  actionLabel: string;
  onAction: () => void;
}

export function ErrorScreen({
  hasHeader = false,
  actionLabel,
  onAction,
  ...heroProps
}: ErrorScreenProps): ReactElement {
  return (
    <Screen navigationBar={hasHeader ? 'header' : 'none'}>
      <ScrollBody>
        <EmptyState {...heroProps}>
          <Button label={actionLabel} onPress={onAction} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
