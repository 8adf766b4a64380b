import { StyleSheet, View } from 'react-native';

import { MAX_NOTE_LENGTH } from '@/src/chemistry/limits';
import { DialogTextField } from '@/src/components/ui/DialogTextField';
import { TextField } from '@/src/components/ui/TextField';
import { countNameCharacters, MAX_NAME_LENGTH } from '@/src/storage/structureName';

import { CharacterCounter } from './CharacterCounter';

interface FieldProps {
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
}

export function NameField(props: FieldProps & { onSubmitEditing: () => void }) {
  return (
    <View>
      <DialogTextField
        label="Name"
        autoComplete="off"
        returnKeyType="done"
        submitBehavior="submit"
        {...props}
      />
      <CharacterCounter count={countNameCharacters(props.value)} maxCount={MAX_NAME_LENGTH} />
    </View>
  );
}

export function NoteField(props: FieldProps) {
  return (
    <View>
      <TextField
        multiline
        label="Note (optional)"
        placeholder="Shown to whoever opens it: what to try or watch for"
        style={styles.note}
        {...props}
      />
      <CharacterCounter count={props.value.trim().length} maxCount={MAX_NOTE_LENGTH} />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { height: 124 },
});
