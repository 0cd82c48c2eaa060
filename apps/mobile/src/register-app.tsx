import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';
import { App } from './App';
import type { Services } from './services/services';

/** Starts the app with `services`, inside `Frame`. Fast Refresh needs `App` in a separate file. */
export function registerApp(
  services: Services,
  Frame: ComponentType<PropsWithChildren> = Fragment,
): void {
  // The first screen hides the splash screen, once the fonts and the database are ready.
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <Frame>
      <App services={services} />
    </Frame>
  ));
}
