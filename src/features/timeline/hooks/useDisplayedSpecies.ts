import { useMemo } from 'react';

import { useWorkspaceStore } from '@/src/store/workspace';

import { selectReadoutStep, usePlaybackStore } from '../playbackStore';
import { useRecordingStore } from '../recordingStore';
import { listSpecies, type Species } from '../speciesList';

/** Returns the species in the 3D view: those of the live system, or of the recorded frame. */
export function useDisplayedSpecies(): Species[] {
  const atoms = useWorkspaceStore(state => state.system.atoms);
  const liveMolecules = useWorkspaceStore(state => state.molecules);
  const initialSpecies = useRecordingStore(
    state => state.snapshot?.recording.initialSpecies ?? null
  );
  const track = usePlaybackStore(state => state.track);
  const step = usePlaybackStore(selectReadoutStep);

  return useMemo(() => {
    if (track === null || step === null) {
      const elements = atoms.map(atom => atom.element);
      return listSpecies(elements, liveMolecules, initialSpecies);
    }
    return listSpecies(track.getFrame(step).elements, track.getMolecules(step), initialSpecies);
  }, [atoms, liveMolecules, initialSpecies, track, step]);
}
