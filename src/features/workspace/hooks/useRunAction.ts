import { useEngineStatus } from '@/src/context/useEngineStatus';
import { pauseRun, startRun } from '@/src/store/run';
import { useWorkspaceStore } from '@/src/store/workspace';

export function useCanSimulate(): boolean {
  const hasAtoms = useWorkspaceStore(state => state.system.atoms.length > 0);
  return useEngineStatus().state !== 'unavailable' && hasAtoms;
}

/** Returns the props of the button that starts and pauses a run. */
export function useRunAction() {
  const status = useWorkspaceStore(state => state.run.status);
  const disabled = !useCanSimulate() || status === 'relaxing';

  return status === 'running'
    ? ({ label: 'Pause', icon: 'pause', disabled, onPress: pauseRun } as const)
    : ({ label: 'Run MD', icon: 'play', disabled, onPress: startRun } as const);
}
