import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/constants/Layout';
import { COLOR_RAMPS } from '@/constants/ViewerColors';
import { ELEMENT_SYMBOLS, ELEMENTS, type ElementSymbol } from '@/src/chemistry/elements';
import { ControlText } from '@/src/components/ui/Text';
import { useOverlayStyle } from '@/src/components/ui/useOverlayStyle';
import type { ColorMode } from '@/src/store/scene';

import { MAX_RAMP_CHARGE, MAX_RAMP_SPEED } from '../scene/colors';
import { AtomBall } from './AtomBall';

interface ColorLegendProps {
  colorMode: ColorMode;
  /** The elements of the system's atoms; repeats are ignored. */
  elements: readonly ElementSymbol[];
  style?: StyleProp<ViewStyle>;
}

const RAMP_LEGENDS = {
  speed: {
    // The speed ramp has a square-root scale, so its middle is a quarter of its top.
    ticks: ['0 Å/ps', `${MAX_RAMP_SPEED / 4}`, `${MAX_RAMP_SPEED}+`],
    description: `Speed colours: blue at rest, yellow from ${MAX_RAMP_SPEED} ångströms per picosecond`,
  },
  charge: {
    ticks: [`−${MAX_RAMP_CHARGE} e`, '0', `+${MAX_RAMP_CHARGE} e`],
    description: 'Partial charge colours: red is negative, white is neutral, blue is positive',
  },
} as const;

function RampLegend({ colorMode }: { colorMode: keyof typeof RAMP_LEGENDS }) {
  const { ticks, description } = RAMP_LEGENDS[colorMode];
  return (
    <View accessible accessibilityRole="image" accessibilityLabel={description} style={styles.ramp}>
      <LinearGradient
        colors={COLOR_RAMPS[colorMode]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.bar}
      />
      <View style={styles.ticks}>
        {ticks.map(tick => (
          <ControlText key={tick} allowFontScaling={false} variant="caption">
            {tick}
          </ControlText>
        ))}
      </View>
    </View>
  );
}

function ElementLegend({ elements }: Pick<ColorLegendProps, 'elements'>) {
  return (
    <View style={styles.elements}>
      {ELEMENT_SYMBOLS.filter(element => elements.includes(element)).map(element => (
        <View key={element} style={styles.element}>
          <AtomBall element={element} size={14} showSymbol={false} />
          <ControlText variant="caption">{ELEMENTS[element].name}</ControlText>
        </View>
      ))}
    </View>
  );
}

/** Explains the atom colours of `colorMode`, on a translucent panel. */
export function ColorLegend({ colorMode, elements, style }: ColorLegendProps) {
  const overlayStyle = useOverlayStyle();
  if (colorMode === 'element' && elements.length === 0) {
    return null;
  }
  return (
    <View style={[styles.panel, overlayStyle, style]} testID="color-legend">
      {colorMode === 'element' ? (
        <ElementLegend elements={elements} />
      ) : (
        <RampLegend colorMode={colorMode} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
    pointerEvents: 'none',
  },
  ramp: { gap: SPACING.xs, paddingTop: SPACING.xxs },
  bar: { height: 8, borderRadius: 4 },
  ticks: { flexDirection: 'row', justifyContent: 'space-between' },
  elements: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  element: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
