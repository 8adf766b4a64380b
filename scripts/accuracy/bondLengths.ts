import { findBonds } from '@/src/chemistry/bonds';
import { computeDistance } from '@/src/chemistry/geometry';
import { createSystem } from '@/src/chemistry/system';
import { SimulationDriver } from '@/src/engine/SimulationDriver';
import type { Potential } from '@/src/potential/potential';

import { createRunConfig } from '../cli/runConfig';
import type { Benchmark } from './benchmarkFiles';
import { checkErrorLimit, computeMeanAbsolute, type Score } from './score';

const MAX_ERROR_ANGSTROM = 0.015;
/** Lengthens a bond by about 0.04 Å, so that a model without forces fails. */
const START_SCALE = 1.03;

/** Relaxes each enlarged reference geometry as the app does, and compares the lengths of its bonds. */
export function scoreBondLengths(potential: Potential, { species }: Benchmark): Score {
  const errors: number[] = [];
  for (const { charge, ...reference } of Object.values(species)) {
    const start = { ...reference, positions: reference.positions.map(x => START_SCALE * x) };
    const config = createRunConfig(createSystem(start, { charge }), 'relaxation');
    const { positions } = new SimulationDriver(potential, config).advance(Infinity);
    const { bonds } = findBonds(reference);
    for (let offset = 0; offset < bonds.length; offset += 2) {
      const [first, second] = bonds.subarray(offset, offset + 2);
      errors.push(
        computeDistance(positions, first, second) -
          computeDistance(reference.positions, first, second)
      );
    }
  }
  const error = computeMeanAbsolute(errors);
  const figure = `Error of ${errors.length} relaxed bond lengths, Å`;
  return {
    results: [checkErrorLimit(figure, error, MAX_ERROR_ANGSTROM)],
    details: [],
    summary: { bondLengthErrorAngstrom: Number(error.toFixed(3)) },
  };
}
