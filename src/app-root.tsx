import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Runtime } from './actions/runtime';
import type { Services } from './domain/services';
import { RuntimeProvider } from './features/runtime/runtime-context';

const routeContext = require.context('./app', true, /\.tsx$/);

export function AppRoot({
  services,
  runtime,
}: {
  services: Services;
  runtime: Runtime;
}): ReactElement {
  return (
    <RuntimeProvider services={services} runtime={runtime}>
      <ExpoRoot context={routeContext} />
    </RuntimeProvider>
  );
}

export function registerApp(services: Services, runtime: Runtime): void {
  registerRootComponent(() => <AppRoot services={services} runtime={runtime} />);
}
