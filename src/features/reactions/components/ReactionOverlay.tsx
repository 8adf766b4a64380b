import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/Layout';
import { Chip } from '@/src/components/ui/Chip';
import { IconButton } from '@/src/components/ui/IconButton';
import { FixedTextArea } from '@/src/components/ui/Text';
import { LocalToastHost } from '@/src/components/ui/ToastHost';
import { useScreenLayout } from '@/src/components/ui/useScreenLayout';
import { ZERO_INSETS } from '@/src/features/viewer/displayOptions';
import type { ViewInsets } from '@/src/features/viewer/types';

import type { ReactionPlayer } from '../ReactionPlayer';
import { StepStatus } from './StepStatus';

/** The height in pt that the camera keeps free for the buttons. */
const BOTTOM_INSET = 28;

interface ReactionOverlayProps {
  player: ReactionPlayer;
  onPresent: () => void;
  onOpenInWorkspace: () => void;
  onInsetsChange: (insets: ViewInsets) => void;
}

/** The status and the buttons over a guided reaction's 3D view. */
export function ReactionOverlay(props: ReactionOverlayProps) {
  const { player, onPresent, onOpenInWorkspace, onInsetsChange } = props;
  const speed = useStore(player.store, state => state.speed);
  const { hasSidePanel, isPhoneLandscape } = useScreenLayout();
  const safeArea = useSafeAreaInsets();
  const marginBottom = hasSidePanel ? safeArea.bottom : 0;

  function handleStatusLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    onInsetsChange({
      ...ZERO_INSETS,
      topInset: layout.height,
      bottomInset: BOTTOM_INSET + marginBottom,
    });
  }

  return (
    <View style={[styles.overlay, { marginLeft: safeArea.left, marginBottom }]}>
      <View testID="step-status" onLayout={handleStatusLayout} style={styles.status}>
        <FixedTextArea>
          <StepStatus player={player} />
        </FixedTextArea>
      </View>
      <IconButton
        icon="maximize"
        variant="overlay"
        accessibilityLabel="Present"
        onPress={onPresent}
        style={styles.presentButton}
      />
      <View style={styles.actions}>
        <View style={styles.speedChip}>
          <Chip
            variant="overlay"
            icon="clock"
            label={isPhoneLandscape ? 'Slow' : 'Slow motion'}
            accessibilityLabel="Slow motion"
            selected={speed === 'slow'}
            onPress={() => player.setSpeed(speed === 'slow' ? 'normal' : 'slow')}
          />
        </View>
        <Chip
          variant="overlay"
          icon="hexagon"
          label={isPhoneLandscape ? 'Workspace' : 'Open in Workspace'}
          accessibilityLabel="Open in Workspace"
          onPress={onOpenInWorkspace}
        />
      </View>
      <LocalToastHost style={styles.toastHost} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.xxs,
    pointerEvents: 'box-none',
  },
  status: { paddingTop: 10, pointerEvents: 'none' },
  presentButton: { alignSelf: 'flex-end', marginTop: 'auto' },
  toastHost: { bottom: MIN_TOUCH_SIZE + SPACING.sm },
  speedChip: { flexShrink: 0 },
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
});
