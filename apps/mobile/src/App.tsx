import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import type { Services } from './services/services';
import { ServicesContext } from './services/services-context';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={require.context('./app')} />
    </ServicesContext>
  );
}
