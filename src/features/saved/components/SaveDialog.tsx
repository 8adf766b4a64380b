import { useState } from 'react';

import { ConfirmDialog } from '@/src/components/ui/ConfirmDialog';
import { SetupDialog } from '@/src/features/setup/components/SetupDialog';
import { describeSetup } from '@/src/features/setup/labels';
import type { SavedStructure } from '@/src/storage/savedStructures';
import { showToast } from '@/src/store/toast';
import { useDisplayedSetup } from '@/src/store/recording';

import { saveWorkspace, updateFromWorkspace } from '../saveWorkspace';

interface UpdateOffer {
  saved: SavedStructure;
  note: string;
}

/** Saves the Workspace's set-up. When the name is taken, it offers to update that structure. */
export function SaveDialog({ onClose }: { onClose: () => void }) {
  const setup = useDisplayedSetup();
  const [offer, setOffer] = useState<UpdateOffer | null>(null);

  async function handleSave({ name, note }: { name: string; note: string }) {
    const result = await saveWorkspace(name, note);
    if (!result.ok && result.duplicate) {
      setOffer({ saved: result.duplicate, note: note || result.duplicate.note });
    }
    return result;
  }

  async function handleUpdate({ saved, note }: UpdateOffer) {
    const result = await updateFromWorkspace(saved, note);
    if (result.ok) {
      onClose();
    } else {
      showToast(result.message, { tone: 'error' });
    }
  }

  return (
    <SetupDialog
      title="Save structure"
      message={describeSetup(setup)}
      confirmLabel="Save"
      initialValues={{ name: '', note: setup.note }}
      onSubmit={handleSave}
      onClose={onClose}
      confirmation={
        offer && (
          <ConfirmDialog
            isOpen
            title={`Update “${offer.saved.name}”?`}
            message="A saved structure already has this name. Updating replaces it with the Workspace."
            confirmLabel="Update"
            onConfirm={() => handleUpdate(offer)}
            onCancel={() => setOffer(null)}
          />
        )
      }
    />
  );
}
