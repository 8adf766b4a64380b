import { computeExtent } from '../geometry';
import type { Structure } from '../structure';
import type { SystemState } from '../system';
import { appendInFreeSpace } from './placement';
import type { EditResult } from './result';

/** Replaces the atoms at `atomIndices` with `replacement`, moved clear of the others and the walls. */
export function replaceAtoms(
  system: SystemState,
  atomIndices: readonly number[],
  replacement: Structure
): EditResult {
  const atoms = system.atoms.filter((_, index) => !atomIndices.includes(index));
  const { center } = computeExtent(replacement.positions);
  return appendInFreeSpace({ ...system, atoms }, replacement, center);
}
