import { RootStack } from '@/src/features/shell/components/RootStack';
import { useWorkspaceLifecycle } from '@/src/features/workspace/hooks/useWorkspaceLifecycle';

export { ErrorScreen as ErrorBoundary } from '@/src/features/shell/components/ErrorScreen';

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  useWorkspaceLifecycle();
  return <RootStack />;
}
