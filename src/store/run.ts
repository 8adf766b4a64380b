import { acceptEdit, type EditResult } from '@/src/chemistry/editing/result';
import type { SystemState } from '@/src/chemistry/system';

import { canStartSimulation, launchDynamics, launchRelaxation } from './activeRun';
import { applyEdit } from './applyEdit';

export { pauseRun } from './activeRun';

/** Starts or resumes dynamics, as one undoable step. */
export function startRun(): void {
  if (canStartSimulation()) {
    applyEdit(acceptEdit, { label: 'Run MD', scope: 'controls', transition: 'load' });
    launchDynamics();
  }
}

/** Starts a geometry optimisation, as one undoable step. */
export function startRelax(): void {
  if (canStartSimulation()) {
    applyEdit(zeroVelocities, { label: 'Relax' });
    launchRelaxation();
  }
}

function zeroVelocities(system: SystemState): EditResult {
  const atoms = system.atoms.map(atom => ({ ...atom, vx: 0, vy: 0, vz: 0 }));
  return acceptEdit({ ...system, atoms });
}
