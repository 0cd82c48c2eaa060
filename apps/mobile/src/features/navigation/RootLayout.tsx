import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { FONT_SOURCES } from '../../ui/typography';
import { DatabaseErrorScreen } from '../errors/DatabaseErrorScreen';
import { SessionProvider } from '../session/SessionProvider';
import { useSessionLoader } from '../session/use-session-loader';
import { RootStack } from './RootStack';
import { useSplashScreenDismissal } from './use-splash-screen-dismissal';

export function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const loadState = useSessionLoader();
  // After a font error the app continues in the system font.
  const isReady = (areFontsLoaded || fontError !== null) && loadState.kind !== 'loading';
  useSplashScreenDismissal(isReady);

  if (!isReady) return null;
  return (
    <>
      <StatusBar style="auto" />
      {loadState.kind === 'failed' ? (
        <DatabaseErrorScreen onRetry={loadState.retry} />
      ) : (
        <SessionProvider state={loadState.state}>
          <RootStack />
        </SessionProvider>
      )}
    </>
  );
}
