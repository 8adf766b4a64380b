import type { Structure } from '@/src/chemistry/structure';
import type { SystemSettings } from '@/src/chemistry/system';
import { scaleVector, subtractVectors } from '@/src/chemistry/vector';
import { createPotentialResult, type Potential } from '@/src/potential/potential';

import type { Task } from '../task';
import type { RigidBody } from './RigidBody';

const STEP_COUNT = 80;
/** In eV/Å². A minimum is denser than a liquid, so a spring holds each molecule near its start. */
const TETHER_STIFFNESS = 0.3;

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
  const anchors = solventBodies.map(body => body.center);
  for (let step = 0; step < STEP_COUNT; step++) {
    potential.evaluate(elements, positions, settings.charge, result);
    if (!result.forces.every(Number.isFinite)) {
      return;
    }
    for (const [index, body] of solventBodies.entries()) {
      const offset = subtractVectors(anchors[index], body.center);
      body.advanceStep(result.forces, scaleVector(offset, TETHER_STIFFNESS));
      body.moveIntoBox(settings);
    }
    yield step / STEP_COUNT;
  }
}
