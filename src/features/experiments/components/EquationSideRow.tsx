import { StyleSheet, View } from 'react-native';

import { Chip } from '@/src/components/ui/Chip';
import { ControlText } from '@/src/components/ui/Text';

import {
  labelSubstance,
  MAX_SUBSTANCES_PER_SIDE,
  SIDE_LABELS,
  type EquationSides,
  type SideName,
  type Substance,
} from '../substances';

interface EquationSideRowProps {
  sides: EquationSides;
  sideName: SideName;
  onAdd: () => void;
  onRemove: (substance: Substance) => void;
}

export function EquationSideRow({ sides, sideName, onAdd, onRemove }: EquationSideRowProps) {
  const { heading, addition } = SIDE_LABELS[sideName];

  return (
    <View style={styles.row}>
      <ControlText variant="label" color="textMuted" style={styles.heading}>
        {heading}
      </ControlText>
      <View style={styles.chips}>
        {sides[sideName].map(substance => (
          <Chip
            key={substance.key}
            variant="overlay"
            icon="x"
            label={labelSubstance(substance, sides)}
            accessibilityLabel={`Remove ${substance.name}`}
            onPress={() => onRemove(substance)}
          />
        ))}
        {sides[sideName].length < MAX_SUBSTANCES_PER_SIDE && (
          <Chip
            variant="overlay"
            icon="plus"
            label="Add"
            color="accentText"
            accessibilityLabel={addition}
            onPress={onAdd}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  heading: { width: 84 },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
