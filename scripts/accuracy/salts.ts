import type { ElementSymbol } from '@/src/chemistry/elements';
import { computeDistance } from '@/src/chemistry/geometry';
import { findContacts } from '@/src/chemistry/contacts';
import { createStructure, type AtomRow, type Structure } from '@/src/chemistry/structure';
import { createSystem } from '@/src/chemistry/system';
import type { Potential } from '@/src/potential/potential';

import { checkSuccessRate } from '../cli/checkResults';
import { simulateSystem } from '../simulate/simulateSystem';
import { countClusters } from './observeRun';
import { checkErrorLimit, type Score } from './score';

type Salt = readonly [cation: ElementSymbol, anion: ElementSymbol, spacingAngstrom: number];

const SODIUM_CHLORIDE: Salt = ['Na', 'Cl', 2.82];
const SALTS: readonly Salt[] = [
  SODIUM_CHLORIDE,
  ['Na', 'F', 2.32],
  ['Na', 'Br', 2.99],
  ['Na', 'I', 3.24],
  ['Li', 'F', 2.01],
  ['Li', 'Cl', 2.57],
  ['Li', 'Br', 2.75],
  ['Li', 'I', 3.0],
];
const EDGE_ION_COUNT = 4;
const RUN_PLAN = { relax: true, seed: 0, thermostatEnabled: true, frameIntervalSteps: 1000 };
const CRYSTAL_RUN = { temperatureK: 300, durationPs: 3 };
const MELT_RUN = { temperatureK: 1300, durationPs: 15 };
/** Two lattice neighbours are still neighbours within this fraction of the spacing. */
const SPACING_TOLERANCE = 0.2;
/** Fractions of the lattice neighbours that remain. */
const MIN_CRYSTAL_FRACTION = 0.95;
const MAX_MELT_FRACTION = 0.5;

/** Checks that 64-ion cubes keep their lattice when cold, and that hot NaCl melts into one drop. */
export function scoreSalts(potential: Potential): Score {
  const fractions = SALTS.map(salt => heatCube(potential, salt, CRYSTAL_RUN).neighborFraction);
  const melt = heatCube(potential, SODIUM_CHLORIDE, MELT_RUN);
  const crystalCount = fractions.filter(fraction => fraction >= MIN_CRYSTAL_FRACTION).length;
  const entries = SALTS.map(
    ([cation, anion], index) => `${cation}${anion} ${fractions[index].toFixed(2)}`
  );
  return {
    results: [
      checkSuccessRate('Salt cubes that keep their lattice at 300 K', crystalCount, SALTS.length),
      checkErrorLimit(
        'Fraction of lattice neighbours left in NaCl at 1300 K',
        melt.neighborFraction,
        MAX_MELT_FRACTION
      ),
      checkErrorLimit('Drops of that melt', melt.clusterCount, 1),
    ],
    details: [`Fraction of lattice neighbours left at 300 K: ${entries.join(', ')}.`],
  };
}

function createCube([cation, anion, spacing]: Salt): Structure {
  const rows = Array.from({ length: EDGE_ION_COUNT ** 3 }, (_, index): AtomRow => {
    const [x, y, z] = [0, 1, 2].map(
      axis => Math.floor(index / EDGE_ION_COUNT ** axis) % EDGE_ION_COUNT
    );
    return [(x + y + z) % 2 === 0 ? cation : anion, x * spacing, y * spacing, z * spacing];
  });
  return createStructure(rows);
}

/** Both figures are NaN for an unstable run, which stops with its lattice still in place. */
function heatCube(
  potential: Potential,
  salt: Salt,
  { temperatureK, durationPs }: typeof MELT_RUN
): { neighborFraction: number; clusterCount: number } {
  const [, , spacing] = salt;
  const cube = createCube(salt);
  const system = createSystem(cube, { targetTemperature: temperatureK });
  const result = simulateSystem(potential, system, { ...RUN_PLAN, durationPs });
  if (result.status === 'unstable') {
    return { neighborFraction: NaN, clusterCount: NaN };
  }
  const positions = new Float64Array(result.positions.flat());

  const neighbors = findContacts(
    cube.positions,
    cube.elements.map(() => (spacing * (1 + SPACING_TOLERANCE)) / 2)
  );
  let keptCount = 0;
  for (let offset = 0; offset < neighbors.length; offset += 2) {
    const distance = computeDistance(positions, neighbors[offset], neighbors[offset + 1]);
    keptCount += Number(Math.abs(distance / spacing - 1) < SPACING_TOLERANCE);
  }
  return {
    neighborFraction: (2 * keptCount) / neighbors.length,
    clusterCount: countClusters({ ...cube, positions }),
  };
}
