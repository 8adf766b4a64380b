import { BOND_FACTOR, findCovalentPairs, listNeighbors } from '@/src/chemistry/bonds';
import { findOverlaps } from '@/src/chemistry/contacts';
import { isMetal } from '@/src/chemistry/elements';
import { computeDihedralDegrees } from '@/src/chemistry/geometry';
import type { StereoGraph } from '@/src/chemistry/notation/stereoGraph';

import { computeSignedVolume } from './forceField';

/** Whether `positions` shows the bonds and the stereochemistry of `graph`. */
export function matchesGraph(positions: Float64Array, graph: StereoGraph): boolean {
  return (
    findOverlaps(positions).length === 0 &&
    matchesBonds(positions, graph) &&
    graph.chiralQuads.every(atoms => computeSignedVolume(positions, atoms) > 0) &&
    graph.cisTransConfigurations.every(({ atoms, isCis }) => {
      const degrees = Math.abs(computeDihedralDegrees(positions, atoms));
      return isCis ? degrees < 90 : degrees > 90;
    })
  );
}

/** A metal's contacts are not new bonds, and neither is the diagonal of a strained ring. */
function matchesBonds(positions: Float64Array, { elements, neighbors }: StereoGraph): boolean {
  const pairs = findCovalentPairs({ elements, positions }, BOND_FACTOR);
  return listNeighbors(elements.length, pairs).every((actual, atomIndex) => {
    const expected = neighbors[atomIndex];
    const isAllowed = (other: number) =>
      expected.includes(other) ||
      isMetal(elements[atomIndex]) ||
      isMetal(elements[other]) ||
      neighbors[other].some(index => expected.includes(index));
    return expected.every(other => actual.includes(other)) && actual.every(isAllowed);
  });
}
