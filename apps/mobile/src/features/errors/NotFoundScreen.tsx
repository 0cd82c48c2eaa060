import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CompassIcon } from '../../ui/icons';
import { useHasEvent } from '../session/session-context';
import { ErrorScreen } from './ErrorScreen';

export function NotFoundScreen({ hasHeader }: { hasHeader?: boolean }): ReactElement {
  const startPath = useHasEvent() ? '/' : '/welcome';
  return (
    <ErrorScreen
      hasHeader={hasHeader}
      icon={CompassIcon}
      title="There’s nothing here"
      message="This page doesn’t exist, or what it showed has been deleted."
      actionLabel="Go to the start"
      onAction={() => router.dismissTo(startPath)}
    />
  );
}
