import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollingEmptyState } from '@/src/components/ui/EmptyState';
import { useAnnouncement } from '@/src/components/ui/useAnnouncement';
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
  const failure = isStreamed ? STREAM_FAILURE : FILE_FAILURE;
  useAnnouncement(failure.title);

  return (
    <View
      aria-live="polite"
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.background, paddingLeft: insets.left },
      ]}
    >
      <ScrollingEmptyState
        {...failure}
        action={{ label: 'Retry', icon: 'refresh-cw', onPress: onRetry }}
      />
    </View>
  );
}
