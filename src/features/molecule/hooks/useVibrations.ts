import { useMemo } from 'react';

import type { PerceivedStructure, Subsystem } from '@/src/chemistry/subsystem';

import { useExperiment } from './useExperiment';

/** Analyses `subsystem` while `isEnabled` is set. `scene` is relaxed once there is a result. */
export function useVibrations(subsystem: Subsystem, isEnabled = true) {
  const { structure, charge } = subsystem;
  const input = useMemo(() => ({ structure, charge }), [structure, charge]);
  const state = useExperiment('analyzeVibrations', isEnabled ? input : null);
  const { result } = state;
  const relaxedScene = useMemo<PerceivedStructure | undefined>(
    () =>
      result && {
        structure: { elements: structure.elements, positions: result.positions },
        topology: result.topology,
      },
    [result, structure]
  );
  return { state, scene: relaxedScene ?? subsystem };
}
