import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/src/components/ui/EmptyState';
import { useTheme } from '@/src/context/theme';

const STREAM_FAILURE = {
  icon: 'wifi-off',
  title: 'Video needs a connection',
  message: 'You can still read the steps. The rest of Bondfire works offline.',
} as const;

const FILE_FAILURE = {
  icon: 'video-off',
  title: 'Video could not be played',
  message: 'You can still read the steps and try them.',
} as const;

interface FailureOverlayProps {
  isStreamed: boolean;
  onRetry: () => void;
}

export function FailureOverlay({ isStreamed, onRetry }: FailureOverlayProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      aria-live="polite"
      alwaysBounceVertical={false}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
      contentContainerStyle={[styles.content, { paddingLeft: insets.left }]}
    >
      <EmptyState
        {...(isStreamed ? STREAM_FAILURE : FILE_FAILURE)}
        action={{ label: 'Retry', icon: 'refresh-cw', onPress: onRetry }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
