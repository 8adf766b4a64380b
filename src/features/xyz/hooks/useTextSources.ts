import { getStringAsync } from 'expo-clipboard';

import { MAX_XYZ_MEGABYTES, MAX_XYZ_TEXT_LENGTH } from '@/src/chemistry/xyz';
import { useServices } from '@/src/context/services';
import { showToast } from '@/src/store/toast';

import { setDraftText } from '../draftStore';
import { collapseColumnPadding, isEditableText } from '../draftText';

/** Returns the actions that replace the draft. A source that fails leaves the draft unchanged. */
export function useTextSources() {
  const { files } = useServices();

  async function pasteFromClipboard() {
    try {
      replaceDraft(await getStringAsync(), 'There is no text on the clipboard');
    } catch {
      showToast('Couldn’t read the clipboard. Paste into the field instead.', { tone: 'error' });
    }
  }

  async function openFile() {
    try {
      const file = await files.pickFile();
      if (file === null) {
        return;
      }
      if (file.sizeBytes > MAX_XYZ_TEXT_LENGTH) {
        showToast(`That file is larger than ${MAX_XYZ_MEGABYTES} MB`, { tone: 'error' });
        return;
      }
      replaceDraft(await file.readText(), 'That file is empty');
    } catch {
      showToast('Couldn’t open that file. Choose an XYZ, MOL, SDF or PDB file.', { tone: 'error' });
    }
  }

  return { pasteFromClipboard, openFile };
}

function replaceDraft(text: string, emptyMessage: string): void {
  if (text.trim() === '') {
    showToast(emptyMessage);
  } else {
    setDraftText(isEditableText(text) ? collapseColumnPadding(text) : text);
  }
}
