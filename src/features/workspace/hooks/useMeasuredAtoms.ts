import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { toggleMeasuredAtom } from '@/src/chemistry/measurement';
import { getSystem, useWorkspaceStore } from '@/src/store/workspace';

/** Selects atoms by id, so that a selection survives a run or an undo but not a deleted atom. */
export function useMeasuredAtoms() {
  const [atomIds, setAtomIds] = useState<readonly string[]>([]);
  const atomIndices = useWorkspaceStore(
    useShallow(({ system }) =>
      atomIds.map(id => system.atoms.findIndex(atom => atom.id === id)).filter(index => index >= 0)
    )
  );

  function toggleAtom(atomIndex: number): void {
    const { atoms } = getSystem();
    const existingIds = atomIndices.map(index => atoms[index].id);
    setAtomIds(toggleMeasuredAtom(existingIds, atoms[atomIndex].id));
  }

  return { atomIndices, toggleAtom, clearSelection: () => setAtomIds([]) };
}
