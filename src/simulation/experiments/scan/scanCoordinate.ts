import type { ChargedStructure } from '@/src/chemistry/structure';
import type { Potential } from '@/src/potential/potential';

import type { Task } from '../../task';
import { EnergySurface } from '../EnergySurface';
import {
  checkAtomCount,
  checkAtomIndices,
  createFailure,
  MAX_SCAN_ATOM_COUNT,
  type ExperimentResult,
} from '../limits';
import { isDihedralDefined } from '../rotors';
import { CoordinateScanner, type Scan } from './CoordinateScanner';
import type { ScanKind } from './scanGrid';

const KINDS_BY_ATOM_COUNT: Partial<Record<number, ScanKind>> = {
  2: 'distance',
  3: 'angle',
  4: 'dihedral',
};

export interface ScanInput extends ChargedStructure {
  /** Two atoms for a distance, three for an angle or four for a dihedral angle. */
  atomIndices: readonly number[];
}

/** Relaxes the structure, and then all its other coordinates at each value of the scanned one. */
export function* scanCoordinate(
  potential: Potential,
  { structure, charge, atomIndices }: ScanInput
): Task<ExperimentResult<Scan>> {
  const atomCount = structure.elements.length;
  const kind = KINDS_BY_ATOM_COUNT[atomIndices.length];
  const failure =
    checkAtomCount(atomCount, MAX_SCAN_ATOM_COUNT) ?? checkAtomIndices(atomIndices, atomCount);
  if (failure || !kind) {
    return failure ?? createFailure('Choose two, three or four atoms.');
  }

  const surface = new EnergySurface(potential, structure.elements, charge);
  const start = yield* surface.findMinimum(structure.positions);
  if (kind === 'dihedral' && !isDihedralDefined(start.positions, atomIndices)) {
    return createFailure('Three of these atoms are in a straight line, so there is no twist.');
  }
  const scanner = new CoordinateScanner(surface, start, atomIndices, kind);
  return { ok: true, ...(yield* scanner.runScan()) };
}
