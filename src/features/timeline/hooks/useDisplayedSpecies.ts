import { useMemo } from 'react';

import { useWorkspaceStore } from '@/src/store/workspace';

import { selectReadoutStep, usePlaybackStore } from '../playbackStore';
import { listSpecies, type Species } from '../speciesList';

/** Returns the species in the 3D view: those of the live system, or of the recorded frame. */
export function useDisplayedSpecies(): Species[] {
  const liveMolecules = useWorkspaceStore(state => state.molecules);
  const initialSpecies = useWorkspaceStore(
    state => state.recording?.checkpoints[0].amounts ?? null
  );
  const track = usePlaybackStore(state => state.track);
  const step = usePlaybackStore(selectReadoutStep);

  return useMemo(() => {
    const isLive = track === null || step === null;
    const molecules = isLive ? liveMolecules : track.getFrame(step).topology.molecules;
    return listSpecies(molecules, initialSpecies);
  }, [liveMolecules, initialSpecies, track, step]);
}
