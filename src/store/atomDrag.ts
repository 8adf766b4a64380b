import { moveAtom } from '@/src/chemistry/editing';
import type { Vector3 } from '@/src/chemistry/vector';

import { getEngineRun, stopRun, syncSystem } from './run';
import { publishSystem, resetTrajectory } from './systemPublisher';
import {
  getNewestEntry,
  getRunState,
  getSystem,
  recordUndoEntry,
  useWorkspaceStore,
} from './workspace';

/** One drag of the Move tool, which is one undo entry. */
export interface AtomMove {
  /** `target` is in Å. */
  moveTo(target: Vector3): void;
  releaseAtom(): void;
}

/** During dynamics a spring pulls the atom toward the target. Otherwise it is placed there. */
export function beginAtomMove(atomIndex: number): AtomMove {
  const usesSpring = beginAtomChange('Move', atomIndex);
  const entry = getNewestEntry(useWorkspaceStore.getState().undoStack);

  /** A second finger can press Undo, Clear, Run or Pause in the middle of the drag. */
  function isOutdated(): boolean {
    const { undoStack, run } = useWorkspaceStore.getState();
    return getNewestEntry(undoStack) !== entry || (run.status === 'running') !== usesSpring;
  }

  return {
    moveTo(target) {
      if (isOutdated()) {
        return;
      }
      if (usesSpring) {
        getEngineRun()?.setDrag({ atomIndex, target });
      } else {
        publishSystem(moveAtom(getSystem(), atomIndex, target), 0, 'edit');
        resetTrajectory();
      }
    },
    releaseAtom() {
      getEngineRun()?.setDrag(null);
    },
  };
}

/** Sets one atom's velocity in Å/ps, as one undoable step. Dynamics continues. */
export function pushAtom(atomIndex: number, velocity: Vector3): void {
  if (beginAtomChange('Push', atomIndex)) {
    getEngineRun()?.pushAtom(atomIndex, velocity);
    return;
  }
  const { system, run, molecules } = useWorkspaceStore.getState();
  const [vx, vy, vz] = velocity;
  const atoms = system.atoms.map((atom, index) =>
    index === atomIndex ? { ...atom, vx, vy, vz } : atom
  );
  publishSystem({ ...system, atoms }, run.step, 'edit', molecules);
}

/** Records the undo entry and stops anything but running dynamics. Returns whether that runs. */
function beginAtomChange(verb: string, atomIndex: number): boolean {
  const isRunning = getRunState().status === 'running';
  if (isRunning) {
    syncSystem();
  } else {
    stopRun();
  }
  recordUndoEntry(`${verb} ${getSystem().atoms[atomIndex].element}`, 'edit');
  return isRunning;
}
