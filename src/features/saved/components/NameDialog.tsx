import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog } from '@/src/components/ui/ConfirmDialog';
import { DialogTextField } from '@/src/components/ui/DialogTextField';
import { Text } from '@/src/components/ui/Text';
import {
  countNameCharacters,
  MAX_NAME_LENGTH,
  structureNameSchema,
} from '@/src/storage/savedStructures';

import type { UpdateResult } from '../savedStore';

interface NameDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  initialName?: string;
  onSubmit: (name: string) => Promise<UpdateResult>;
  onClose: () => void;
}

/** Asks for a structure's name. It stays open, with the cause, when the name or update is refused. */
export function NameDialog({ initialName = '', onSubmit, onClose, ...texts }: NameDialogProps) {
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string | null>(null);
  const isSubmitting = useRef(false);
  const characterCount = countNameCharacters(name);

  function changeName(text: string) {
    setName(text);
    setError(null);
  }

  async function submitName() {
    const parsedName = structureNameSchema.safeParse(name);
    if (!parsedName.success) {
      setError(parsedName.error.issues[0].message);
      return;
    }
    if (isSubmitting.current) {
      return;
    }
    isSubmitting.current = true;
    const result = await onSubmit(parsedName.data);
    isSubmitting.current = false;
    if (result.ok) {
      onClose();
    } else {
      setError(result.message);
    }
  }

  return (
    <ConfirmDialog isOpen onConfirm={submitName} onCancel={onClose} {...texts}>
      <View>
        <DialogTextField
          label="Name"
          value={name}
          error={error}
          onChangeText={changeName}
          onSubmitEditing={submitName}
          autoComplete="off"
          returnKeyType="done"
          submitBehavior="submit"
        />
        <Text
          aria-hidden
          variant="label"
          color={characterCount > MAX_NAME_LENGTH ? 'errorText' : 'textMuted'}
          style={styles.counter}
        >
          {characterCount}/{MAX_NAME_LENGTH}
        </Text>
      </View>
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  counter: { position: 'absolute', top: 0, right: 0 },
});
