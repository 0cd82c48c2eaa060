import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { UnlockScreen } from '../features/unlock/UnlockScreen';

export default function UnlockRoute(): ReactElement {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  return <UnlockScreen reason={reason} />;
}
