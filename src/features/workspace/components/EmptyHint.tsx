import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/Layout';
import { MAX_FONT_SCALE } from '@/constants/Typography';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { useScreenLayout } from '@/src/components/ui/useScreenLayout';
import { useEngineStatus } from '@/src/context/useEngineStatus';
import { useAutosaveStore } from '@/src/store/persistence';
import { useWorkspaceStore } from '@/src/store/workspace';

/** Below this height in pt, the hint drops its icon and moves beside the history rail. */
const MIN_REGULAR_HEIGHT = 280;

/** In pt, from the top of the 3D view to the bottom of the chips, at a font scale of 1. */
const CHIP_ROW_BOTTOM = 48;

export function EmptyHint({ bottomInset }: { bottomInset: number }) {
  const isEmpty = useWorkspaceStore(state => state.isRestored && state.system.atoms.length === 0);
  const [height, setHeight] = useState(Infinity);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.fixedArea);
  const { isPhoneLandscape } = useScreenLayout();
  const isCompact = isPhoneLandscape || height < MIN_REGULAR_HEIGHT * fontScale;
  const hasAutosaveChip = useAutosaveStore(state => state.outage !== null);
  const hasEngineChip = useEngineStatus().state === 'unavailable';
  const top = hasAutosaveChip || hasEngineChip ? CHIP_ROW_BOTTOM * fontScale : 0;
  if (!isEmpty) {
    return null;
  }
  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[styles.area, { top, bottom: bottomInset }]}
    >
      <EmptyState
        icon={isCompact ? undefined : 'plus'}
        title="Pick an element and tap to add an atom, or open Examples"
        action={{
          label: 'Examples',
          accessibilityLabel: 'Open Examples',
          trailingIcon: 'arrow-right',
          onPress: () => router.navigate('/examples'),
        }}
        style={isPhoneLandscape ? styles.narrow : isCompact && styles.besideRail}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  narrow: { paddingVertical: 0, paddingHorizontal: '8%' },
  besideRail: { marginRight: MIN_TOUCH_SIZE },
});
