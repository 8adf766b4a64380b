import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import type { AdditionOptions } from '@/src/chemistry/editing';
import { RouteSheet } from '@/src/components/ui/RouteSheet';
import { useScreenLayout } from '@/src/components/ui/useScreenLayout';
import { useTheme } from '@/src/context/theme';
import { getSystem } from '@/src/store/workspace';

import type { PickedMolecule } from '../pickedMolecule';
import { AdditionPanel } from './AdditionPanel';
import { MoleculePicker } from './MoleculePicker';

export function LibrarySheet() {
  const { colors } = useTheme();
  const { isPhoneLandscape } = useScreenLayout();
  const [molecule, setMolecule] = useState<PickedMolecule>();
  const [options, setOptions] = useState<AdditionOptions>(() => ({
    count: 1,
    isInBox: getSystem().boxEnabled,
    isInWater: false,
  }));

  // A search drops the selection, so the panel never competes with the keyboard for height.
  return (
    <RouteSheet title="Add a molecule" onClose={router.back}>
      <View style={[styles.content, isPhoneLandscape && styles.columns]}>
        <MoleculePicker
          selectedName={molecule?.name}
          onSelect={setMolecule}
          onSearch={() => setMolecule(undefined)}
        />
        {molecule && (
          <AdditionPanel
            molecule={molecule}
            options={options}
            onChangeOptions={setOptions}
            onAdded={router.back}
            style={
              isPhoneLandscape ? styles.column : [styles.footer, { borderColor: colors.border }]
            }
          />
        )}
      </View>
    </RouteSheet>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  columns: { flexDirection: 'row', gap: SPACING.lg },
  column: { flex: 1.2 },
  footer: {
    marginHorizontal: -SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
  },
});
