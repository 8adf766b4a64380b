import fc from 'fast-check';

import type { EditResult } from '@/src/chemistry/editing';
import { ELEMENT_SYMBOLS } from '@/src/chemistry/elements';
import { createStructure, type AtomRow, type Structure } from '@/src/chemistry/structure';
import { createSystem, type SystemSettings, type SystemState } from '@/src/chemistry/system';

/** Makes a property test repeatable. */
export const SEEDED = { seed: 20270109 };

export function buildSystem(rows: AtomRow[], settings: Partial<SystemSettings> = {}): SystemState {
  return createSystem(createStructure(rows), settings);
}

/** Returns hydrogen atoms on a cubic lattice that starts at the origin, `spacing` Å apart. */
export function createLatticeRows(atomCount: number, spacing = 2): AtomRow[] {
  const edgeCount = Math.ceil(Math.cbrt(atomCount));
  return Array.from({ length: atomCount }, (_, index) => [
    'H',
    spacing * (index % edgeCount),
    spacing * (Math.floor(index / edgeCount) % edgeCount),
    spacing * Math.floor(index / edgeCount ** 2),
  ]);
}

export function unwrapEdit(result: EditResult): SystemState {
  if (!result.ok) {
    throw new Error(`result must be an accepted edit, got refusal "${result.refusal}"`);
  }
  return result.system;
}

/** Converts flat index pairs to sorted `a-b` strings, for a comparison that ignores their order. */
export function formatPairs(pairs: ArrayLike<number>): string[] {
  return Array.from(
    { length: pairs.length / 2 },
    (_, index) => `${pairs[2 * index]}-${pairs[2 * index + 1]}`
  ).sort();
}

/** Generates atoms anywhere within ±`halfWidth` Å, with 6 decimals. They may overlap. */
export function generateStructures(
  maxAtomCount: number,
  halfWidth: number
): fc.Arbitrary<Structure> {
  const coordinate = fc
    .noBias(fc.integer({ min: -halfWidth * 1e6, max: halfWidth * 1e6 }))
    .map(value => value / 1e6);
  const row = fc.tuple(fc.constantFrom(...ELEMENT_SYMBOLS), coordinate, coordinate, coordinate);
  return fc.array(row, { minLength: 1, maxLength: maxAtomCount, size: 'max' }).map(createStructure);
}
