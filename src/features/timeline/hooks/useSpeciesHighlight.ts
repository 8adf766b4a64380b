import { useEffect, useState } from 'react';

import { subscribeToRecordingReset } from '@/src/store/recording';
import { workspaceSceneStore } from '@/src/store/scene';

import type { Species } from '../speciesList';

/** Highlights one species in the 3D view, until it is used up or the atoms are edited. */
export function useSpeciesHighlight(speciesList: readonly Species[]) {
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const selectedSpecies = speciesList.find(species => species.key === selectedKey);
  if (selectedKey !== null && selectedSpecies === undefined) {
    setSelectedKey(null);
  }

  useEffect(() => subscribeToRecordingReset(() => setSelectedKey(null)), []);

  useEffect(() => {
    workspaceSceneStore.setState({ highlightedAtoms: selectedSpecies?.atomIndices ?? [] });
  }, [selectedSpecies]);

  function toggleSpecies({ key }: Species): void {
    setSelectedKey(key === selectedKey ? null : key);
  }

  return { selectedSpecies, toggleSpecies };
}
