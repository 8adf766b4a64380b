import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { ModalWindow } from '@/src/components/ui/ModalWindow';
import { RouteSheet } from '@/src/components/ui/RouteSheet';
import { ControlText } from '@/src/components/ui/Text';
import { MoleculePicker } from '@/src/features/library/components/MoleculePicker';

import { createSubstance, type Substance } from '../substances';
import { ChipList } from './ChipList';

interface SubstancePickerProps {
  title: string;
  workspaceSubstances: readonly Substance[];
  onSelect: (substance: Substance) => void;
  onClose: () => void;
}

/** A full-height sheet that picks one species of the Workspace or of the library. */
export function SubstancePicker(props: SubstancePickerProps) {
  const { title, workspaceSubstances, onSelect, onClose } = props;

  function selectSubstance(substance: Substance): void {
    onSelect(substance);
    onClose();
  }

  return (
    <ModalWindow onDismiss={onClose}>
      <RouteSheet title={title} onClose={onClose}>
        <View style={styles.workspace}>
          <ControlText variant="caption" color="textMuted">
            In your Workspace
          </ControlText>
          <ChipList
            chips={workspaceSubstances.map(substance => ({
              label: substance.name,
              onPress: () => selectSubstance(substance),
            }))}
          />
        </View>
        <MoleculePicker onSelect={molecule => selectSubstance(createSubstance(molecule))} />
      </RouteSheet>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  workspace: { marginBottom: -SPACING.sm },
});
