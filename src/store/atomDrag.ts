import * as editing from '@/src/chemistry/editing';
import { acceptEdit } from '@/src/chemistry/editing/result';
import type { Vector3 } from '@/src/chemistry/vector';

import { getEngineRun, isDynamicsRunning } from './activeRun';
import { applyEdit, canMergeEdit } from './applyEdit';
import { getRunState, getSystem } from './workspace';

/** One drag of the Move tool, which is one undo entry. */
export interface AtomMove {
  /** `target` is in Å. During dynamics, a `cleavageDirection` pulls the atom off its molecule. */
  moveTo(target: Vector3, cleavageDirection?: Vector3): void;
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
    moveTo(target, cleavageDirection) {
      if (isOutdated()) {
        return;
      }
      if (usesSpring) {
        getEngineRun()?.setDrag({ atomIndex, target, cleavageDirection });
      } else {
        applyEdit(system => acceptEdit(editing.moveAtom(system, atomIndex, target)), {
          label,
          mergeKey,
        });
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
  if (isDynamicsRunning()) {
    applyEdit(acceptEdit, { label, scope: 'controls' });
    getEngineRun()?.pushAtom(atomIndex, velocity);
  } else {
    applyEdit(system => acceptEdit(editing.pushAtom(system, atomIndex, velocity)), {
      label,
      scope: 'run',
    });
  }
}

function isRunning(): boolean {
  return getRunState().status === 'running';
}
