import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/Colors';

import { usePresentationLayout } from '../hooks/usePresentationLayout';
import { PresentationText } from './PresentationText';
import { TextPanel } from './TextPanel';

export const CHIP_FONT_SIZE = 22;

/** In pt. It holds two rows and is fixed, so that the camera does not move when chips change. */
const AREA_HEIGHT = 72;

export interface ChipContent {
  label: string;
  color: ColorName;
}

export function PresentationChips({ chips }: { chips: readonly ChipContent[] }) {
  const { scale } = usePresentationLayout();

  return (
    <View style={[styles.chips, { height: scale * AREA_HEIGHT }]}>
      {chips.map(({ label, color }, index) => (
        <TextPanel key={index}>
          <PresentationText size={CHIP_FONT_SIZE} color={color} numberOfLines={2}>
            {label}
          </PresentationText>
        </TextPanel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    gap: 6,
    pointerEvents: 'none',
  },
});
