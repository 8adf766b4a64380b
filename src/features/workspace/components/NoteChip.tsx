import { Chip } from '@/src/components/ui/Chip';
import { showNote, useNote } from '@/src/store/note';

/** Brings back a dismissed note. */
export function NoteChip() {
  const note = useNote();

  return (
    note?.isDismissed && (
      <Chip
        label="Note"
        accessibilityLabel="Show note"
        icon="message-square"
        variant="overlay"
        color="accentText"
        onPress={showNote}
      />
    )
  );
}
