import type { ErrorBoundaryProps } from 'expo-router';

import { ScrollingEmptyState } from '@/src/components/ui/EmptyState';
import { useTheme } from '@/src/context/theme';

/** Replaces the routes after a render error. The stores live outside React, so they survive it. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const { colors } = useTheme();

  return (
    <ScrollingEmptyState
      icon="alert-triangle"
      title="Something went wrong"
      message="This screen could not be shown. Your atoms and saved structures are safe."
      action={{ label: 'Try again', icon: 'rotate-cw', onPress: retry }}
      style={{ backgroundColor: colors.background }}
    />
  );
}
