import { useState } from 'react';

import type { EditRefusal } from '@/src/chemistry/editing';
import { pasteContent, type PasteMode } from '@/src/chemistry/editing/paste';
import type { TextContent } from '@/src/chemistry/formats';
import { applyEdit, type EditRule } from '@/src/store/applyEdit';
import { applyLoad } from '@/src/store/history';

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
    const rule: EditRule = system =>
      pasteContent({ ...system, ...override }, { ...content, settings }, mode);
    const result =
      mode === 'replace'
        ? applyLoad(rule, 'Paste XYZ')
        : applyEdit(rule, { label: 'Append XYZ', transition: 'load' });
    if (!result.ok) {
      setLastRefused({ content, request, refusal: result.refusal });
      return;
    }
    setDraftText('');
    onImported();
  }

  return { importXyz, refusedImport: lastRefused?.content === content ? lastRefused : null };
}
