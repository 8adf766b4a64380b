import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { ConfirmDialog } from '@/src/components/ui/ConfirmDialog';
import { ModalWindow } from '@/src/components/ui/ModalWindow';

import { useSetupForm, type SetupFormOptions, type SetupFormValues } from '../hooks/useSetupForm';
import { NameField, NoteField } from './SetupFields';

interface SetupDialogProps<Values extends SetupFormValues> extends SetupFormOptions<Values> {
  title: string;
  message?: string;
  confirmLabel: string;
  /** A dialog to show instead of the form, which keeps its text meanwhile. */
  confirmation?: ReactNode;
}

/** Asks for a set-up's name, its note or both. It stays open, with the cause, after a refusal. */
export function SetupDialog<Values extends SetupFormValues>(props: SetupDialogProps<Values>) {
  const { title, message, confirmLabel, confirmation, initialValues, onClose } = props;
  const { values, errors, changeField, submitForm } = useSetupForm(props);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose() {
    if (values.note && values.note !== initialValues.note) {
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  return (
    <ModalWindow>
      <ConfirmDialog
        isOpen={!isConfirmingDiscard && !confirmation}
        title={title}
        message={message}
        confirmLabel={confirmLabel}
        onConfirm={submitForm}
        onCancel={requestClose}
      >
        <View style={styles.fields}>
          {values.name !== undefined && (
            <NameField
              value={values.name}
              error={errors.name}
              onChangeText={text => changeField('name', text)}
              onSubmitEditing={submitForm}
            />
          )}
          {values.note !== undefined && (
            <NoteField
              value={values.note}
              error={errors.note}
              onChangeText={text => changeField('note', text)}
            />
          )}
        </View>
      </ConfirmDialog>
      <ConfirmDialog
        isOpen={isConfirmingDiscard}
        isDestructive
        title="Discard what you typed?"
        confirmLabel="Discard"
        cancelLabel="Keep"
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
      {confirmation}
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
});
