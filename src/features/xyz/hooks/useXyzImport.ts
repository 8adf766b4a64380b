import { useState } from 'react';

import {
  appendStructure,
  placeBeside,
  replaceStructure,
  type EditRefusal,
  type EditResult,
} from '@/src/chemistry/editing';
import type { SystemState } from '@/src/chemistry/system';
import type { ParsedXyz, XyzResult } from '@/src/chemistry/xyz';
import { loadSystem } from '@/src/store/history';
import { getSystem } from '@/src/store/workspace';

import { setDraftText } from '../draftStore';

export interface ImportRequest {
  mode: 'replace' | 'append' | 'placeBeside';
  /** Turns the box off as part of the same undoable edit. */
  disableBox?: boolean;
}

export interface RefusedImport {
  parsed: ParsedXyz;
  request: ImportRequest;
  refusal: EditRefusal;
}

/** Applies `result` to the Workspace. A refusal is reported until `result` changes. */
export function useXyzImport(result: XyzResult | null, onImported: () => void) {
  const [lastRefused, setLastRefused] = useState<RefusedImport | null>(null);

  function importXyz(request: ImportRequest) {
    if (!result?.ok) {
      return;
    }
    const system = request.disableBox ? { ...getSystem(), boxEnabled: false } : getSystem();
    const edit = computeEdit(system, result, request.mode);
    if (!edit.ok) {
      setLastRefused({ parsed: result, request, refusal: edit.refusal });
      return;
    }
    loadSystem(edit.system, request.mode === 'replace' ? 'Paste XYZ' : 'Append XYZ');
    setDraftText('');
    onImported();
  }

  return { importXyz, refusedImport: lastRefused?.parsed === result ? lastRefused : null };
}

function computeEdit(
  system: SystemState,
  { structure, charge }: ParsedXyz,
  mode: ImportRequest['mode']
): EditResult {
  switch (mode) {
    case 'replace':
      return replaceStructure(system, structure, charge);
    case 'append':
      return appendStructure(system, structure);
    case 'placeBeside':
      return placeBeside(system, structure);
  }
}
