import type { Setup } from '@/src/chemistry/system';
import { formatSetupXyz } from '@/src/chemistry/xyz';
import { useServices } from '@/src/context/services';

import type { SubmitResult } from '../hooks/useSetupForm';
import { describeSetup } from '../labels';
import { SetupDialog } from './SetupDialog';

/** A constant, so that no user text ever becomes part of a path. */
const FILE_NAME = 'bondfire-setup.xyz';

interface ShareSetupDialogProps {
  setup: Setup;
  /** Receives an edited note once it has been shared, so that the set-up can keep it. */
  onNoteChange: (note: string) => void;
  onClose: () => void;
}

/** Asks for a note, and offers `setup` with it as an XYZ file in the system's share sheet. */
export function ShareSetupDialog({ setup, onNoteChange, onClose }: ShareSetupDialogProps) {
  const { files } = useServices();

  async function shareSetup({ note }: { note: string }): Promise<SubmitResult> {
    try {
      await files.shareTextFile(FILE_NAME, formatSetupXyz({ ...setup, note }));
    } catch {
      return { ok: false, message: 'Couldn’t share the file. Try again.' };
    }
    if (note !== setup.note) {
      onNoteChange(note);
    }
    return { ok: true };
  }

  return (
    <SetupDialog
      title="Share set-up"
      message={describeSetup(setup)}
      confirmLabel="Share"
      initialValues={{ note: setup.note }}
      onSubmit={shareSetup}
      onClose={onClose}
    />
  );
}
