import { useState } from 'react';

import { describeRefusal } from '@/src/chemistry/editing';
import { BOX_LENGTH_RANGE } from '@/src/chemistry/limits';
import { ConfirmDialog } from '@/src/components/ui/ConfirmDialog';
import { DialogTextField } from '@/src/components/ui/DialogTextField';
import { setBoxLength } from '@/src/store/settings';

interface BoxLengthDialogProps {
  /** The current length in Å. */
  boxLength: number;
  onClose: () => void;
}

/** The keyboard covers the dock, and the iOS number pad has no return key, so this is a dialog. */
export function BoxLengthDialog({ boxLength, onClose }: BoxLengthDialogProps) {
  const [text, setText] = useState(String(boxLength));
  const [error, setError] = useState<string | null>(null);

  function handleChangeText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  function submitLength(): void {
    // The number pad shows the decimal separator of the user's locale.
    const length = Number(text.replace(',', '.'));
    const result = length === boxLength ? null : setBoxLength(length);
    if (result?.ok === false) {
      setError(describeRefusal(result.refusal));
    } else {
      onClose();
    }
  }

  return (
    <ConfirmDialog
      isOpen
      title="Box length"
      message={`Atoms bounce off the walls of a cube, from ${BOX_LENGTH_RANGE.min} to ${BOX_LENGTH_RANGE.max} Å wide. During a run the walls move like a piston.`}
      confirmLabel="Set"
      onConfirm={submitLength}
      onCancel={onClose}
    >
      <DialogTextField
        isMonospace
        label="Length in Å"
        inputMode="decimal"
        maxLength={4}
        value={text}
        error={error}
        onChangeText={handleChangeText}
        onSubmitEditing={submitLength}
      />
    </ConfirmDialog>
  );
}
