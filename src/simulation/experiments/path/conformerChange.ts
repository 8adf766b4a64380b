// A path can start or end in a strained conformer, such as butadiene's s-cis form. Rotations about
// single bonds join it to a lower one.

import type { Constraint } from '../../constraints';
import { computeCoordinate, computeCoordinateDeviation } from '../../internalCoordinates';
import type { Task } from '../../task';
import type { EnergySurface } from '../EnergySurface';
import { findRotors, isDihedralDefined, turnRotor, type Rotor } from '../rotors';
import type { ReactionPlan } from './ReactionPlan';
import { hasSameSpecies, separateMolecules, type SeparatedState } from './separation';

/** About 2 kJ/mol. Conformers this close in energy need no rotation. */
const ENERGY_TOLERANCE_EV = 0.02;
const ROTATION_STEP_COUNT = 8;
const LOOSE_RELAXATION = { forceTolerance: 0.03, maxStepCount: 50, minimumCheckEnabled: false };
const TRIAL_ROTATIONS_RADIANS = [(2 * Math.PI) / 3, (-2 * Math.PI) / 3];

/** Turns each single bond near the guided ones in turn, and returns the lowest conformer found. */
export function* findLowerConformer(
  { surface, guidedBonds }: ReactionPlan,
  start: SeparatedState
): Task<SeparatedState> {
  const guidedIndices = guidedBonds.flatMap(bond => bond.atoms);
  const rotors = listConformerRotors(surface, start).filter(({ dihedralIndices }) =>
    dihedralIndices.some(index => guidedIndices.includes(index))
  );
  let lowest = start;
  for (const rotor of rotors) {
    const basePositions = lowest.positions;
    for (const angleRadians of TRIAL_ROTATIONS_RADIANS) {
      const positions = basePositions.slice();
      turnRotor(positions, rotor, angleRadians);
      const trial = yield* separateMolecules(
        surface,
        positions,
        start.topology.molecules,
        LOOSE_RELAXATION
      );
      lowest = isLowerConformer(trial, lowest) ? trial : lowest;
    }
  }
  return lowest;
}

/** Returns the states after `start` that lead to the conformer `target`, or none unless it is lower. */
export function* rotateToConformer(
  surface: EnergySurface,
  start: SeparatedState,
  target: SeparatedState
): Task<SeparatedState[]> {
  if (!isLowerConformer(target, start)) {
    return [];
  }
  const rotors = listConformerRotors(surface, start);
  const createConstraints = (fraction: number): Constraint[] =>
    rotors.map(({ dihedralIndices: atomIndices }) => {
      const startValue = computeCoordinate(start.positions, atomIndices);
      const rotation = computeCoordinateDeviation(target.positions, atomIndices, startValue);
      return { atomIndices, value: startValue + fraction * rotation };
    });
  const states = [start];
  for (let index = 1; index <= ROTATION_STEP_COUNT; index++) {
    const options =
      index < ROTATION_STEP_COUNT
        ? { ...LOOSE_RELAXATION, constraints: createConstraints(index / ROTATION_STEP_COUNT) }
        : {};
    const { positions } = states[index - 1];
    states.push(yield* separateMolecules(surface, positions, start.topology.molecules, options));
  }
  return isLowerConformer(states[ROTATION_STEP_COUNT], start) ? states.slice(1) : [];
}

function isLowerConformer(state: SeparatedState, other: SeparatedState): boolean {
  return hasSameSpecies(state, other) && state.energyEv < other.energyEv - ENERGY_TOLERANCE_EV;
}

/** Turning a methyl group or a linear one gives the same conformer again. */
function listConformerRotors({ elements }: EnergySurface, state: SeparatedState): Rotor[] {
  const isMethyl = (side: number[]) =>
    side.length === 4 && side.filter(index => elements[index] === 'H').length === 3;
  return findRotors(state.topology).filter(
    ({ sides, dihedralIndices }) =>
      !sides.some(isMethyl) && isDihedralDefined(state.positions, dihedralIndices)
  );
}
