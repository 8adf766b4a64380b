import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { EngineProvider } from './engine';
import { ServicesContext, type Services } from './services';
import { ThemeContext, useSystemTheme } from './theme';

/** Everything that the routes expect above them. The router adds the safe area provider. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  const theme = useSystemTheme();
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <ThemeContext value={theme}>
          <EngineProvider>{children}</EngineProvider>
        </ThemeContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
