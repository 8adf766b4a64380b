import { useEffect, useImperativeHandle, useRef, useState, type Ref } from 'react';
import {
  StyleSheet,
  View,
  type StyleProp,
  type TextInputInstance,
  type ViewStyle,
} from 'react-native';

import { TextField } from '@/src/components/ui/TextField';

import { findLineEnd, isEditableText } from '../draftText';
import { xyzStyles } from './xyzStyles';

const PREVIEW_LENGTH = 3_000;
const PLACEHOLDER = `Atom count
Comment
Symbol  x  y  z
…
or MOL, SDF or PDB text
or a SMILES: CC(=O)O
or a name: caffeine`;

export interface XyzEditorHandle {
  /** Focuses the field with the cursor at the end of the 1-based `line`. */
  focusLine(line: number): void;
}

interface XyzEditorProps {
  ref: Ref<XyzEditorHandle>;
  text: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
  style: StyleProp<ViewStyle>;
}

export function XyzEditor({ ref, text, isInvalid, onChangeText, style }: XyzEditorProps) {
  const inputRef = useRef<TextInputInstance>(null);
  // Controlled only from `focusLine` until the input's next change, so typing moves the cursor.
  const [selection, setSelection] = useState<{ start: number; end: number }>();
  const isEditable = isEditableText(text);

  useImperativeHandle(ref, () => ({
    focusLine(line) {
      const offset = findLineEnd(text, line);
      setSelection({ start: offset, end: offset });
    },
  }));

  useEffect(() => {
    if (selection) {
      inputRef.current?.focus();
    }
  }, [selection]);

  return (
    <View style={style}>
      <TextField
        ref={inputRef}
        label="XYZ text"
        isLabelHidden
        isMonospace
        isInvalid={isInvalid}
        multiline
        value={isEditable ? text : `${text.slice(0, PREVIEW_LENGTH)}…\n\n(Too long to edit here)`}
        readOnly={!isEditable}
        selection={selection}
        onSelectionChange={() => setSelection(undefined)}
        onChange={() => setSelection(undefined)}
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
    </View>
  );
}
