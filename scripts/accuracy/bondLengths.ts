import { findBonds } from '@/src/chemistry/bonds';
import { computeDistance } from '@/src/chemistry/geometry';
import { createSystem } from '@/src/chemistry/system';
import type { Potential } from '@/src/potential/potential';

import type { Benchmark } from './benchmarkFiles';
import { relaxSystem } from './relaxSystem';
import { computeMeanAbsolute, type Score } from './score';

/** Relaxes each reference geometry as the app does, and compares the lengths of its bonds. */
export function scoreBondLengths(potential: Potential, { species }: Benchmark): Score {
  const errors: number[] = [];
  for (const { charge, ...reference } of Object.values(species)) {
    const { positions } = relaxSystem(potential, createSystem(reference, { charge }));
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
  return { error, report: `Bond length error: ${error.toFixed(3)} Å over ${errors.length} bonds.` };
}
