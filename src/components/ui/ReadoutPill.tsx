import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, Text as NativeText, useWindowDimensions } from 'react-native';

import { READOUT_GRADIENTS } from '@/constants/Colors';
import { RADII } from '@/constants/Layout';
import { FONT_FAMILIES } from '@/constants/Typography';
import { useTheme } from '@/src/context/theme';

import { ControlText } from './Text';

/** The font is smaller below the first of these window widths in pt, and larger from the second. */
const NARROW_WINDOW_WIDTH = 390;
const WIDE_WINDOW_WIDTH = 700;

interface ReadoutPillProps {
  /** `null` while the energy is unknown. */
  energyEv: number | null;
  timePs: number;
  temperatureK: number;
}

function selectFontSize(windowWidth: number): number {
  if (windowWidth < NARROW_WINDOW_WIDTH) {
    return 11;
  }
  return windowWidth < WIDE_WINDOW_WIDTH ? 12 : 16;
}

function formatEnergy(energyEv: number): string {
  const magnitude = Math.abs(energyEv).toFixed(3);
  return energyEv < 0 && Number(magnitude) > 0 ? `−${magnitude}` : magnitude;
}

/** The header's live readout: "E −123.456 eV · t 1.250 ps · T 302 K". */
export function ReadoutPill({ energyEv, timePs, temperatureK }: ReadoutPillProps) {
  const { colors, scheme } = useTheme();
  const fontSize = selectFontSize(useWindowDimensions().width);
  const energy = energyEv === null ? '–' : formatEnergy(energyEv);
  const time = timePs.toFixed(3);
  const temperature = temperatureK.toFixed(0);

  return (
    <LinearGradient
      colors={READOUT_GRADIENTS[scheme]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={[styles.pill, { paddingHorizontal: fontSize }]}
    >
      <ControlText
        testID="readout"
        accessibilityLabel={`Energy ${energy} electronvolts, time ${time} picoseconds, ${temperature} kelvin`}
        adjustsFontSizeToFit
        variant="monoSmall"
        style={[styles.text, { fontSize }]}
      >
        <NativeText style={[styles.symbol, { color: colors.accentText }]}>E</NativeText>
        {` ${energy} eV · `}
        <NativeText style={[styles.symbol, { color: colors.cyanText }]}>t</NativeText>
        {` ${time} ps · `}
        <NativeText style={[styles.symbol, { color: colors.orangeText }]}>T</NativeText>
        {` ${temperature} K`}
      </ControlText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    height: 34,
    justifyContent: 'center',
    borderRadius: RADII.sheet,
  },
  text: { letterSpacing: -0.6 },
  symbol: { fontFamily: FONT_FAMILIES.monoBold },
});
