import { useEffect, useState } from 'react';

import { workspaceSceneStore } from '@/src/store/scene';
import { subscribeToTrajectoryReset } from '@/src/store/trajectoryReset';

import { usePlaybackStore } from '../playbackStore';
import type { Species } from '../speciesList';

/** Highlights one species in the 3D view, until it is used up, the atoms are edited or a replay starts. */
export function useSpeciesHighlight(speciesList: readonly Species[]) {
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const selectedSpecies = speciesList.find(species => species.key === selectedKey);
  if (selectedKey !== null && selectedSpecies === undefined) {
    setSelectedKey(null);
  }

  useEffect(() => subscribeToTrajectoryReset(() => setSelectedKey(null)), []);

  useEffect(
    () =>
      usePlaybackStore.subscribe(({ track }, previous) => {
        if (track?.event && track !== previous.track) {
          setSelectedKey(null);
        }
      }),
    []
  );

  useEffect(() => {
    workspaceSceneStore.setState({ highlightedAtoms: selectedSpecies?.atomIndices ?? [] });
    return () => workspaceSceneStore.setState({ highlightedAtoms: [] });
  }, [selectedSpecies]);

  function toggleSpecies({ key }: Species): void {
    setSelectedKey(key === selectedKey ? null : key);
  }

  return { selectedSpecies, toggleSpecies };
}
