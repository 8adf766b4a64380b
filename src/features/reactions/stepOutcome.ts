import { findBonds } from '@/src/chemistry/bonds';
import { computeDistance } from '@/src/chemistry/geometry';
import { parseTrustedXyz } from '@/src/chemistry/xyz';
import type { SimulationFrame } from '@/src/engine/protocol';
import type { AtomPair } from '@/src/features/viewer/types';

import type { GuidedReaction, SteeredBond } from './guidedReaction';

/** In Å. */
const LENGTH_TOLERANCE = 0.25;

/**
 * - `incomplete`: a bond of the step did not reach its last target length.
 * - `sideReaction`: another bond formed or broke.
 */
export type StepFailure = 'incomplete' | 'sideReaction' | 'unstable';

type FinalFrame = Pick<SimulationFrame, 'status' | 'positions' | 'topology'>;

/** Returns why step `stepIndex` failed, or null when its last `frame` completes it. */
export function findStepFailure(
  reaction: GuidedReaction,
  stepIndex: number,
  frame: FinalFrame
): StepFailure | null {
  if (frame.status === 'unstable') {
    return 'unstable';
  }
  const { changes } = reaction.steps[stepIndex];
  const changingBonds = changes.map(change => createBondKey(change.atomIndices));
  if (
    findBondMismatches(reaction, stepIndex, frame.topology.bonds).some(
      bond => !changingBonds.includes(bond)
    )
  ) {
    return 'sideReaction';
  }
  return changes.every(change => isChangeComplete(change, frame.positions)) ? null : 'incomplete';
}

/**
 * Compares the flat index pairs in `bonds` with the reactants' bonds after the changes of the first
 * `stepCount` steps. Returns the missing and the surplus bonds as keys such as `0-4`.
 */
export function findBondMismatches(
  reaction: GuidedReaction,
  stepCount: number,
  bonds: Uint16Array
): string[] {
  const expected = createBondSet(findBonds(parseTrustedXyz(reaction.xyz)).bonds);
  for (const change of reaction.steps.slice(0, stepCount).flatMap(step => step.changes)) {
    if (change.kind === 'forming') {
      expected.add(createBondKey(change.atomIndices));
    } else {
      expected.delete(createBondKey(change.atomIndices));
    }
  }
  const actual = createBondSet(bonds);
  return [...expected, ...actual].filter(bond => expected.has(bond) !== actual.has(bond));
}

function isChangeComplete(change: SteeredBond, positions: Float64Array): boolean {
  const length = computeDistance(positions, ...change.atomIndices);
  const finalLength = change.targetLengths[change.targetLengths.length - 1];
  return Math.abs(length - finalLength) < LENGTH_TOLERANCE;
}

function createBondKey([a, b]: AtomPair): string {
  return `${Math.min(a, b)}-${Math.max(a, b)}`;
}

function createBondSet(bonds: Uint16Array): Set<string> {
  const keys = new Set<string>();
  for (let index = 0; index < bonds.length; index += 2) {
    keys.add(createBondKey([bonds[index], bonds[index + 1]]));
  }
  return keys;
}
