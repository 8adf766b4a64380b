import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { EngineProvider } from './engine';
import { ServicesContext, type Services } from './services';

/** Everything that the routes expect above them. The router adds the safe area provider. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <EngineProvider>{children}</EngineProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
