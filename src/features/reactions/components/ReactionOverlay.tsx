import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/Layout';
import { Chip } from '@/src/components/ui/Chip';
import { IconButton } from '@/src/components/ui/IconButton';
import { FixedTextArea } from '@/src/components/ui/Text';
import { LocalToastHost } from '@/src/components/ui/ToastHost';
import { useScreenLayout } from '@/src/components/ui/useScreenLayout';
import type { ViewInsets } from '@/src/features/viewer/types';

import type { ReactionPlayer } from '../ReactionPlayer';
import { StepStatus } from './StepStatus';

interface ReactionOverlayProps {
  player: ReactionPlayer;
  onPresent: () => void;
  onOpenInWorkspace: () => void;
  onInsetsChange: (changes: Partial<ViewInsets>) => void;
}

/** The status and the buttons over a guided reaction's 3D view. */
export function ReactionOverlay(props: ReactionOverlayProps) {
  const { player, onPresent, onOpenInWorkspace, onInsetsChange } = props;
  const speed = useStore(player.store, state => state.speed);
  const { hasSidePanel, isPhoneLandscape, isShort } = useScreenLayout();
  const safeArea = useSafeAreaInsets();
  const marginBottom = hasSidePanel ? safeArea.bottom : 0;

  function handleStatusLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    onInsetsChange({ topInset: layout.height, leftInset: 0, rightInset: 0 });
  }

  function handleActionsLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // The chips are drawn smaller than their touch targets.
    onInsetsChange({ bottomInset: layout.height - SPACING.sm + marginBottom });
  }

  return (
    <View style={[styles.overlay, { marginLeft: safeArea.left, marginBottom }]}>
      <View testID="step-status" onLayout={handleStatusLayout} style={styles.status}>
        <FixedTextArea>
          <StepStatus player={player} />
        </FixedTextArea>
      </View>
      <View testID="reaction-actions" onLayout={handleActionsLayout} style={styles.actions}>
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
          label={isShort ? 'Workspace' : 'Open in Workspace'}
          accessibilityLabel="Open in Workspace"
          onPress={onOpenInWorkspace}
        />
        <IconButton
          icon="maximize"
          variant="overlay"
          accessibilityLabel="Present"
          onPress={onPresent}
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
  toastHost: { bottom: MIN_TOUCH_SIZE + SPACING.sm },
  speedChip: { flexGrow: 1, alignItems: 'flex-start', pointerEvents: 'box-none' },
  actions: {
    flexDirection: 'row',
    // In a narrow view, Present moves above the chips.
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    marginTop: 'auto',
    pointerEvents: 'box-none',
  },
});
