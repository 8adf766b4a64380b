import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/Layout';
import { findMolecularShape } from '@/src/chemistry/molecularShape';
import type { PerceivedStructure } from '@/src/chemistry/subsystem';
import { Text } from '@/src/components/ui/Text';
import { useTheme } from '@/src/context/theme';

import { describeElectronDomains, formatBondAngles } from '../labels';

interface ShapeRowProps {
  scene: PerceivedStructure;
  /** The angles of any other geometry are those of one instant, and are not shown. */
  isRelaxed: boolean;
}

/** The VSEPR shape of a molecule with one centre. Other molecules get no row. */
export function ShapeRow({ scene: { structure, topology }, isRelaxed }: ShapeRowProps) {
  const { colors } = useTheme();
  const { molecules } = topology;
  const shape = molecules.length === 1 && findMolecularShape(molecules[0], structure.positions);

  return (
    shape && (
      <View accessible style={[styles.row, { backgroundColor: colors.raised }]}>
        <View style={styles.heading}>
          <Text font="medium">{shape.name}</Text>
          {isRelaxed && <Text variant="mono">{formatBondAngles(shape.anglesDegrees)}</Text>}
        </View>
        <Text variant="caption" color="textMuted">
          {describeElectronDomains(shape, structure.elements)}
        </Text>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 10, paddingVertical: SPACING.sm, borderRadius: RADII.tile },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
