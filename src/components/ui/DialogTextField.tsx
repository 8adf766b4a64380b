import { useEffect, useRef } from 'react';
import { Platform, type TextInputInstance } from 'react-native';

import { TextField, type TextFieldProps } from './TextField';

/** Android ignores a keyboard request until the dialog's window has the focus. */
const ANDROID_FOCUS_DELAY_MS = 200;

/** The field of a dialog. It opens the keyboard on mount, with its text selected. */
export function DialogTextField(props: Omit<TextFieldProps, 'ref' | 'autoFocus'>) {
  const inputRef = useRef<TextInputInstance>(null);
  const isFocusDelayed = Platform.OS === 'android';

  useEffect(() => {
    if (isFocusDelayed) {
      const timer = setTimeout(() => inputRef.current?.focus(), ANDROID_FOCUS_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [isFocusDelayed]);

  return <TextField ref={inputRef} autoFocus={!isFocusDelayed} selectTextOnFocus {...props} />;
}
