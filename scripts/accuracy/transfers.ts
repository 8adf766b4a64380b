import { sumValues } from '@/src/chemistry/sum';
import { createSystem } from '@/src/chemistry/system';
import type { Potential } from '@/src/potential/potential';
import { Simulation } from '@/src/simulation/Simulation';
import { convertPsToSteps } from '@/src/simulation/units';

import { checkSuccessRate } from '../cli/checkResults';
import { createRunConfig } from '../cli/runConfig';
import { readFragment, separateFragments } from './fragments';
import { checkErrorLimit, type Score } from './score';

/** The first of each pair takes a proton from the second, or gives it an electron. */
const COLLISIONS = [
  ['[OH-]', '[OH3+]'],
  ['N', '[OH3+]'],
  ['[OH-]', 'Cl'],
  ['CC(=O)[O-]', 'Br'],
  ['[Na]', '[Cl]'],
  ['[Li]', '[F]'],
  ['[Na]', '[OH]'],
  ['[Na]', 'ClCl'],
] as const;
const START_DISTANCE_ANGSTROM = 11;
/** In Å/ps. */
const APPROACH_SPEED = 8;
const DURATION_PS = 2;
/** In e, gained by the atoms of the first fragment. */
const MIN_TRANSFERRED_CHARGE = 0.4;
const MAX_DRIFT_EV = 0.1;

interface Collision {
  transferredCharge: number;
  driftEv: number;
}

/** Checks that an insulated run conserves its energy while a proton or an electron moves. */
export function scoreTransfers(potential: Potential): Score {
  const collisions = COLLISIONS.map(([first, second]) => runCollision(potential, first, second));
  const transfers = collisions.filter(item => item.transferredCharge >= MIN_TRANSFERRED_CHARGE);
  const drifts = collisions.map(({ driftEv }) => driftEv);
  const entries = COLLISIONS.map(
    (pair, index) => `\`${pair.join('.')}\` ${drifts[index].toFixed(3)}`
  );
  return {
    results: [
      checkSuccessRate(
        'Collisions that transfer a proton or an electron',
        transfers.length,
        collisions.length
      ),
      checkErrorLimit('Their largest energy drift, eV', Math.max(...drifts), MAX_DRIFT_EV),
    ],
    details: [`Energy drift in eV: ${entries.join(', ')}.`],
  };
}

/** Sends the second fragment at the first, along the z axis. */
function runCollision(potential: Potential, firstSmiles: string, secondSmiles: string): Collision {
  const [target, projectile] = [firstSmiles, secondSmiles].map(readFragment);
  const { structure, charge } = separateFragments(target, projectile, START_DISTANCE_ANGSTROM);
  const system = createSystem(structure, { charge });
  const velocities = Float64Array.from([
    ...target.structure.elements.flatMap(() => [0, 0, APPROACH_SPEED / 2]),
    ...projectile.structure.elements.flatMap(() => [0, 0, -APPROACH_SPEED / 2]),
  ]);
  const simulation = new Simulation(potential, {
    ...createRunConfig(system, 'dynamics', false),
    velocities,
    endStep: convertPsToSteps(DURATION_PS),
  });

  const { state } = simulation;
  const getEnergy = () => state.potentialEnergyEv + state.kineticEnergyEv;
  const getTargetCharge = () =>
    sumValues([...state.partialCharges.subarray(0, target.structure.elements.length)]);
  const [initialEnergy, initialCharge] = [getEnergy(), getTargetCharge()];
  let transferredCharge = 0;
  while (simulation.status === 'running') {
    simulation.advanceStep();
    transferredCharge = Math.max(transferredCharge, getTargetCharge() - initialCharge);
  }
  const isStable = simulation.status !== 'unstable';
  return { transferredCharge, driftEv: isStable ? Math.abs(getEnergy() - initialEnergy) : NaN };
}
