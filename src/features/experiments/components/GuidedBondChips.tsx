import { ScrollView, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/Layout';
import type { ElementSymbol } from '@/src/chemistry/elements';
import { Chip } from '@/src/components/ui/Chip';
import type { GuidedBond } from '@/src/simulation/experiments/path/ReactionPlan';

import { describeGuidedBond } from '../selection';

interface GuidedBondChipsProps {
  bonds: readonly GuidedBond[];
  elements: readonly ElementSymbol[];
  onRemove?: (bond: GuidedBond) => void;
}

/** The row over the 3D view. Its height is fixed, so that a new chip does not move the camera. */
export function GuidedBondChips({ bonds, elements, onRemove }: GuidedBondChipsProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {bonds.map(bond => {
        const label = describeGuidedBond(bond, elements);
        return (
          <Chip
            key={bond.atoms.join()}
            variant="overlay"
            label={label}
            color={bond.kind === 'form' ? 'warningText' : 'text'}
            {...(onRemove && {
              icon: 'x',
              accessibilityLabel: `Remove ${label}`,
              onPress: () => onRemove(bond),
            })}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {
    height: MIN_TOUCH_SIZE,
    flexGrow: 0,
    marginVertical: -SPACING.sm,
    marginHorizontal: -SPACING.md,
  },
  chips: { alignItems: 'center', gap: 6, paddingHorizontal: SPACING.md },
});
