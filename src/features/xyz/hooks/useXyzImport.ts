import { useState } from 'react';

import type { EditRefusal } from '@/src/chemistry/editing';
import { pasteContent, type PasteMode } from '@/src/chemistry/editing/paste';
import type { TextContent } from '@/src/chemistry/formats';
import { applyEdit } from '@/src/store/applyEdit';
import { showNote } from '@/src/store/note';

import { setDraftText } from '../draftStore';

export interface ImportRequest {
  mode: PasteMode;
  /** Turns the box off as part of the same undoable edit. */
  disableBox?: boolean;
}

export interface RefusedImport {
  content: TextContent;
  request: ImportRequest;
  refusal: EditRefusal;
}

/** Applies `content` to the Workspace. A refusal is reported until `content` changes. */
export function useXyzImport(content: TextContent | null, onImported: () => void) {
  const [lastRefused, setLastRefused] = useState<RefusedImport | null>(null);

  function importXyz(request: ImportRequest) {
    if (content === null) {
      return;
    }
    const { mode, disableBox } = request;
    const override = disableBox ? { boxEnabled: false } : {};
    const settings = { ...content.settings, ...override };
    const result = applyEdit(
      system => pasteContent({ ...system, ...override }, { ...content, settings }, mode),
      {
        label: mode === 'replace' ? 'Paste XYZ' : 'Append XYZ',
        transition: 'load',
        restoresOptions: mode === 'replace',
      }
    );
    if (!result.ok) {
      setLastRefused({ content, request, refusal: result.refusal });
      return;
    }
    if (mode === 'replace') {
      showNote();
    }
    setDraftText('');
    onImported();
  }

  return { importXyz, refusedImport: lastRefused?.content === content ? lastRefused : null };
}
