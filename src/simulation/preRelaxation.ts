import { findAnchorIndices } from '@/src/chemistry/editing/intendedBonds';
import type { Atom } from '@/src/chemistry/system';

import type { SimulationConfig } from './types';

/** Under 2 s at one step per display frame. */
const STEP_LIMIT = 100;

/**
 * Returns the options of the relaxation that precedes the first run after Add or Add H, or null
 * when no atom is new. Those edits use one distance for all elements, which strains large atoms
 * enough to dissociate them. Only the new atoms move.
 */
export function createPreRelaxationOptions(
  atoms: readonly Atom[]
): Pick<SimulationConfig, 'fixedAtomIndices' | 'endStep'> | null {
  const anchorIndices = findAnchorIndices(atoms);
  const fixedAtomIndices = [...atoms.keys()].filter(atomIndex => anchorIndices[atomIndex] === null);
  return fixedAtomIndices.length < atoms.length ? { fixedAtomIndices, endStep: STEP_LIMIT } : null;
}
