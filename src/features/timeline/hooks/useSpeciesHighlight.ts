import { useEffect, useState } from 'react';

import { subscribeToRecordingReset } from '@/src/store/recording';
import { workspaceSceneStore } from '@/src/store/scene';

import type { Species } from '../speciesList';

/** Highlights one species in the 3D view, until it is used up or the atoms are edited. */
export function useSpeciesHighlight(speciesList: readonly Species[]) {
  const [selectedFormula, setSelectedFormula] = useState<string | null>(null);
  const selectedSpecies = speciesList.find(species => species.formula === selectedFormula);
  if (selectedFormula !== null && selectedSpecies === undefined) {
    setSelectedFormula(null);
  }

  useEffect(() => subscribeToRecordingReset(() => setSelectedFormula(null)), []);

  useEffect(() => {
    workspaceSceneStore.setState({ highlightedAtoms: selectedSpecies?.atomIndices ?? [] });
  }, [selectedSpecies]);

  function toggleSpecies({ formula }: Species): void {
    setSelectedFormula(formula === selectedFormula ? null : formula);
  }

  return { selectedSpecies, toggleSpecies };
}
