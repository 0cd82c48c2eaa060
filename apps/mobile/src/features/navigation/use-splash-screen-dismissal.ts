import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

/** Hides the splash screen, which `registerApp` holds, once `isContentReady` is true. */
export function useSplashScreenDismissal(isContentReady: boolean): void {
  useEffect(() => {
    if (isContentReady) hideSplashScreen();
  }, [isContentReady]);
}
