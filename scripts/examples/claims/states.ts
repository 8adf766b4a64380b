import type { ElementSymbol } from '@/src/chemistry/elements';
import { groupBySpecies } from '@/src/chemistry/species';
import { computeMoleculeSpeed } from '@/src/simulation/idealGas';
import { createMasses } from '@/src/simulation/kinetics';
import { computeMean } from '@/src/simulation/statistics';

import {
  requireIntactRun,
  requireLasting,
  requireThroughout,
  type Claim,
  type RunPredicate,
} from '../claim';
import { createMixtureControl, createTemperatureControl } from '../controls';
import {
  computeContactRatio,
  computeKeptContactFraction,
  listAtoms,
  listAtomsNear,
} from '../measurements';
import type { Snapshot } from '../snapshots';

/** A liquid has new contacts for most that it has lost, and a vapour does not. */
const MIN_LIQUID_CONTACT_RATIO = 0.6;

/** Holds once a liquid keeps under `maxKeptFraction` of the solid's contacts between `elements`. */
function requireMelting(
  elements: [ElementSymbol, ElementSymbol],
  maxKeptFraction: number
): RunPredicate {
  return requireLasting(
    (snapshot, initial) =>
      computeKeptContactFraction(snapshot, initial, elements) < maxKeptFraction &&
      computeContactRatio(snapshot, initial, elements) > MIN_LIQUID_CONTACT_RATIO
  );
}

/** Returns the number of O atoms that have no other within `radius` Å. */
function countIsolatedOxygens(snapshot: Snapshot, radius: number): number {
  return listAtoms(snapshot, 'O').filter(
    oxygen => listAtomsNear(snapshot, oxygen, 'O', radius).length === 0
  ).length;
}

/** Compares the last 45% of `run`, when the piston has stopped, with its first half. */
function computePressureRatio(run: Snapshot[]): number {
  const pressuresBar = run.map(snapshot => snapshot.meanPressureBar);
  return (
    computeMean(pressuresBar.slice(0.55 * run.length)) /
    computeMean(pressuresBar.slice(0, 0.5 * run.length))
  );
}

/** Returns the mean speed of the first species over that of the second. */
function computeSpeedRatio({ elements, velocities, molecules }: Snapshot): number {
  const masses = createMasses(elements);
  const [first, second] = groupBySpecies(molecules).map(species =>
    computeMean(
      species.map(({ atomIndices }) => computeMoleculeSpeed(velocities, masses, atomIndices))
    )
  );
  return first / second;
}

export const STATE_CLAIMS: Record<string, Claim> = {
  'melting-ice': {
    statement: 'Over 40% of the initial O–O contacts give way to new ones',
    durationPs: 5,
    isSatisfied: requireMelting(['O', 'O'], 0.6),
    control: createTemperatureControl(50),
  },
  'evaporating-drop': {
    statement: 'Three intact H₂O are over 5 Å from all others',
    durationPs: 5,
    isSatisfied: requireLasting(
      (snapshot, initial) =>
        snapshot.species.H2O === initial.species.H2O && countIsolatedOxygens(snapshot, 5) >= 3
    ),
    control: createTemperatureControl(200),
  },
  'melting-salt': {
    statement: 'Half of the initial Na–Cl contacts give way to new ones',
    durationPs: 15,
    isSatisfied: requireMelting(['Na', 'Cl'], 0.5),
    control: createTemperatureControl(300),
  },
  'water-drop': {
    statement: 'Every H₂O keeps a neighbour within 4 Å',
    durationPs: 2,
    isSatisfied: requireThroughout(snapshot => countIsolatedOxygens(snapshot, 4) === 0),
    control: createTemperatureControl(3000),
  },
  'boyles-law': {
    statement: 'Half the volume gives 1.5 to 3 times the pressure',
    durationPs: 30,
    pistonLength: 19,
    isSatisfied: requireIntactRun(run => {
      const ratio = computePressureRatio(run);
      return ratio > 1.5 && ratio < 3;
    }),
    control: {
      description: 'Same volume',
      modifyPlan: plan => ({ ...plan, pistonLength: undefined }),
    },
  },
  'light-and-heavy-gases': {
    statement: 'The first gas is over twice as fast as the second',
    durationPs: 2,
    isSatisfied: requireIntactRun(run => computeMean(run.map(computeSpeedRatio)) > 2),
    control: createMixtureControl(['oxygen', 'nitrogen'], 8),
  },
};
