import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RootStack } from '@/src/features/shell/components/RootStack';
import { useWorkspaceLifecycle } from '@/src/features/workspace/hooks/useWorkspaceLifecycle';

export { ErrorScreen as ErrorBoundary } from '@/src/features/shell/components/ErrorScreen';

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  useWorkspaceLifecycle();
  // expo-router's own provider reports zero insets in a browser, even under system bars.
  return (
    <SafeAreaProvider>
      <RootStack />
    </SafeAreaProvider>
  );
}
