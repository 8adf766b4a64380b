import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/src/components/ui/IconButton';
import { TextField } from '@/src/components/ui/TextField';

import { xyzStyles } from './xyzStyles';

/** A native text input stalls on longer text, so a trajectory gets a read-only preview. */
const MAX_EDITABLE_LENGTH = 60_000;
const PREVIEW_LENGTH = 3_000;

const PLACEHOLDER = 'Atom count\nComment\nSymbol  x  y  z\nSymbol  x  y  z\n…';

interface XyzEditorProps {
  text: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

export function XyzEditor({ text, isInvalid, onChangeText }: XyzEditorProps) {
  const isEditable = text.length <= MAX_EDITABLE_LENGTH;

  return (
    <View style={styles.container}>
      <TextField
        label="XYZ text"
        isLabelHidden
        isMonospace
        isInvalid={isInvalid}
        multiline
        value={isEditable ? text : `${text.slice(0, PREVIEW_LENGTH)}…\n\n(Too long to edit here)`}
        readOnly={!isEditable}
        onChangeText={onChangeText}
        placeholder={PLACEHOLDER}
        keyboardType="ascii-capable"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        // Out of the flow, the field scrolls its text instead of growing with it.
        style={StyleSheet.absoluteFill}
        inputStyle={xyzStyles.code}
      />
      {text !== '' && (
        <IconButton
          icon="x-circle"
          iconSize={18}
          color="textMuted"
          accessibilityLabel="Clear text"
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 112 },
  clearButton: { alignSelf: 'flex-end' },
});
