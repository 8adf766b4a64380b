import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/Layout';
import { useOverlayStyle } from '@/src/components/ui/useOverlayStyle';
import { useScreenLayout } from '@/src/components/ui/useScreenLayout';

import { HistoryButtons } from './HistoryButtons';

/** The capsules at the right edge of the 3D view. In landscape, the header holds the history. */
export function ActionRail() {
  const { isPhoneLandscape } = useScreenLayout();

  return (
    !isPhoneLandscape && (
      <Capsule>
        <HistoryButtons />
      </Capsule>
    )
  );
}

function Capsule({ children }: PropsWithChildren) {
  return <View style={[styles.capsule, useOverlayStyle()]}>{children}</View>;
}

const styles = StyleSheet.create({
  capsule: { borderRadius: RADII.pill },
});
