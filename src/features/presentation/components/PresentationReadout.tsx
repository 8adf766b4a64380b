import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/Colors';
import { SPACING } from '@/constants/Layout';
import { formatPressure } from '@/src/chemistry/labels';
import { formatChartValue } from '@/src/components/ui/chartScale';
import type { Readout } from '@/src/store/workspace';

import { PresentationText } from './PresentationText';
import { TextPanel } from './TextPanel';

const FONT_SIZE = 23;

interface PresentationReadoutProps extends Readout {
  /** Omit it without a box. It is null until the box has a measurement. */
  pressureBar?: number | null;
}

export function PresentationReadout(props: PresentationReadoutProps) {
  const { energyEv, timePs, temperatureK, pressureBar } = props;

  return (
    <TextPanel style={styles.panel}>
      <ReadoutRow
        name="Energy"
        symbol="E"
        color="accentText"
        value={energyEv === null ? null : `${formatChartValue(energyEv, 1)} eV`}
      />
      <ReadoutRow name="Time" symbol="t" color="cyanText" value={`${timePs.toFixed(2)} ps`} />
      <ReadoutRow
        name="Temperature"
        symbol="T"
        color="orangeText"
        value={`${temperatureK.toFixed(0)} K`}
      />
      {pressureBar !== undefined && (
        <ReadoutRow
          name="Pressure"
          symbol="P"
          color="successText"
          value={pressureBar === null ? null : formatPressure(pressureBar)}
        />
      )}
    </TextPanel>
  );
}

interface ReadoutRowProps {
  name: string;
  symbol: string;
  color: ColorName;
  value: string | null;
}

function ReadoutRow({ name, symbol, color, value }: ReadoutRowProps) {
  return (
    <View accessible accessibilityLabel={`${name} ${value ?? 'unknown'}`} style={styles.row}>
      <PresentationText size={FONT_SIZE} font="monoBold" color={color}>
        {symbol}
      </PresentationText>
      <PresentationText size={FONT_SIZE} font="monoBold" style={styles.value}>
        {` ${value ?? '–'}`}
      </PresentationText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignSelf: 'flex-start', paddingVertical: SPACING.xs },
  row: { flexDirection: 'row' },
  value: { letterSpacing: -1 },
});
