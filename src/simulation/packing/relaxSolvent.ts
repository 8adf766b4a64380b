import type { Structure } from '@/src/chemistry/structure';
import type { SystemSettings } from '@/src/chemistry/system';
import { createPotentialResult, type Potential } from '@/src/potential/potential';

import type { Task } from '../task';
import type { RigidBody } from './RigidBody';

const STEP_COUNT = 80;

/**
 * Moves `solventBodies` downhill on the model's surface, so that a run does not release the heat of
 * forming their hydrogen bonds. They are rigid and all other atoms are fixed, so nothing reacts.
 */
export function* relaxSolvent(
  potential: Potential,
  { elements, positions }: Structure,
  solventBodies: readonly RigidBody[],
  settings: SystemSettings
): Task<void> {
  const result = createPotentialResult(elements.length);
  for (let step = 0; step < STEP_COUNT; step++) {
    potential.evaluate(elements, positions, settings.charge, result);
    if (!result.forces.every(Number.isFinite)) {
      return;
    }
    for (const body of solventBodies) {
      body.advanceStep(result.forces);
      body.moveIntoBox(settings);
    }
    yield step / STEP_COUNT;
  }
}
