import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '../../ui/EmptyState';
import { HourglassIcon } from '../../ui/icons';
import { Screen } from '../../ui/layout/Screen';
import { ScrollBody } from '../../ui/layout/ScrollBody';
import { useColors } from '../../ui/theme';

export function ReadingStep(): ReactElement {
  const colors = useColors();
  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          icon={HourglassIcon}
          title="Reading your list"
          message="It stays on this phone."
        >
          <ActivityIndicator aria-label="Reading" color={colors.primary} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
