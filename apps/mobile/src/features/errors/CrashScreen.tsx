import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { CircleAlertIcon } from '../../ui/icons';
import { useSplashScreenDismissal } from '../navigation/use-splash-screen-dismissal';
import { ErrorScreen } from './ErrorScreen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useSplashScreenDismissal(true);
  return (
    <ErrorScreen
      icon={CircleAlertIcon}
      title="Something went wrong"
      message="Your guest list and your replies are still saved on this phone."
      actionLabel="Try again"
      onAction={retry}
    />
  );
}
