import { moveAtom } from '@/src/chemistry/editing';
import { acceptEdit } from '@/src/chemistry/editing/result';
import type { SystemState } from '@/src/chemistry/system';
import type { Vector3 } from '@/src/chemistry/vector';

import { getEngineRun } from './activeRun';
import { applyEdit, canMergeEdit } from './applyEdit';
import { getRunState, getSystem } from './workspace';

/** One drag of the Move tool, which is one undo entry. */
export interface AtomMove {
  /** `target` is in Å. */
  moveTo(target: Vector3): void;
  releaseAtom(): void;
}

/** During dynamics a spring pulls the atom toward the target. Otherwise it is placed there. */
export function beginAtomMove(atomIndex: number): AtomMove {
  const label = `Move ${getSystem().atoms[atomIndex].element}`;
  const mergeKey = Symbol('atomMove');
  const usesSpring = isRunning();
  applyEdit(acceptEdit, { label, mergeKey, scope: usesSpring ? 'controls' : 'run' });

  /** A second finger can press Undo, Clear, Run or Pause in the middle of the drag. */
  function isOutdated(): boolean {
    return !canMergeEdit(mergeKey) || isRunning() !== usesSpring;
  }

  return {
    moveTo(target) {
      if (isOutdated()) {
        return;
      }
      if (usesSpring) {
        getEngineRun()?.setDrag({ atomIndex, target });
      } else {
        applyEdit(system => acceptEdit(moveAtom(system, atomIndex, target)), { label, mergeKey });
      }
    },
    releaseAtom() {
      getEngineRun()?.setDrag(null);
    },
  };
}

/** Sets one atom's velocity in Å/ps, as one undoable step. Dynamics continues. */
export function pushAtom(atomIndex: number, velocity: Vector3): void {
  const label = `Push ${getSystem().atoms[atomIndex].element}`;
  if (isRunning()) {
    applyEdit(acceptEdit, { label, scope: 'controls' });
    getEngineRun()?.pushAtom(atomIndex, velocity);
  } else {
    applyEdit(system => acceptEdit(setVelocity(system, atomIndex, velocity)), {
      label,
      scope: 'run',
    });
  }
}

function setVelocity(system: SystemState, atomIndex: number, [vx, vy, vz]: Vector3): SystemState {
  const atoms = system.atoms.map((atom, index) =>
    index === atomIndex ? { ...atom, vx, vy, vz } : atom
  );
  return { ...system, atoms };
}

function isRunning(): boolean {
  return getRunState().status === 'running';
}
