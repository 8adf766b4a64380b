import { useMemo } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { planAddition, type AdditionOptions } from '@/src/chemistry/editing';
import { formatAtomCount } from '@/src/chemistry/labels';
import { Button } from '@/src/components/ui/Button';
import { Notice } from '@/src/components/ui/Notice';
import { useWorkspaceStore } from '@/src/store/workspace';

import { useAddition } from '../hooks/useAddition';
import { describeLimit } from '../labels';
import type { PickedMolecule } from '../pickedMolecule';
import { CountRow, SwitchRow } from './OptionRows';

interface AdditionPanelProps {
  molecule: PickedMolecule;
  options: AdditionOptions;
  onChangeOptions: (options: AdditionOptions) => void;
  onAdded: () => void;
  style?: StyleProp<ViewStyle>;
}

export function AdditionPanel({
  molecule,
  options,
  onChangeOptions,
  onAdded,
  style,
}: AdditionPanelProps) {
  const system = useWorkspaceStore(state => state.system);
  const plan = useMemo(() => planAddition(system, molecule, options), [system, molecule, options]);
  const { startAddition, progress, failure } = useAddition(molecule, plan, onAdded);
  const limit = describeLimit(plan, system.atoms.length);
  const boxLengths = [...new Set([system.boxLength, plan.boxLength])];

  return (
    <View style={[styles.panel, style]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.rows}>
        <CountRow
          value={options.count}
          onChange={count => onChangeOptions({ ...options, count })}
        />
        <SwitchRow
          label="In a box"
          detail={`${boxLengths.join(' → ')} Å`}
          value={options.isInBox}
          onChange={isInBox => onChangeOptions({ ...options, isInBox })}
        />
        <SwitchRow
          label="In a drop of water"
          detail={`${plan.waterCount} H₂O`}
          value={options.isInWater}
          onChange={isInWater => onChangeOptions({ ...options, isInWater })}
        />
      </ScrollView>
      {limit !== null && <Notice tone="warning" title={limit} />}
      {failure !== null && <Notice tone="error" title={failure} />}
      <Button
        label={
          progress === null
            ? `Add · ${formatAtomCount(plan.addedAtomCount)}`
            : `Arranging… ${Math.round(100 * progress)}%`
        }
        disabled={limit !== null || progress !== null}
        onPress={startAddition}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, gap: SPACING.sm },
  rows: { gap: 6 },
});
