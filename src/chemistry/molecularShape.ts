import { computeAngleDegrees } from './geometry';
import { sumValues } from './sum';
import type { Molecule } from './topology';

/** By the number of bonded atoms, and then by the number of nonbonding domains. */
const SHAPE_NAMES: Partial<Record<number, readonly string[]>> = {
  2: ['Linear', 'Bent', 'Bent', 'Linear'],
  3: ['Trigonal planar', 'Trigonal pyramidal', 'T-shaped'],
  4: ['Tetrahedral', 'Seesaw', 'Square planar'],
  5: ['Trigonal bipyramidal', 'Square pyramidal', 'Pentagonal planar'],
  6: ['Octahedral'],
  7: ['Pentagonal bipyramidal'],
};

/** Angles that differ by less count as equal. */
const ANGLE_TOLERANCE_DEGREES = 1.5;
/** Among three or more bonds, a wider angle lies between opposite ones. */
const MAX_ADJACENT_ANGLE_DEGREES = 140;

export interface MolecularShape {
  name: string;
  centerIndex: number;
  bondedAtomCount: number;
  lonePairCount: number;
  /** The distinct angles between adjacent bonds, ascending. */
  anglesDegrees: number[];
}

/**
 * Returns the VSEPR shape of `molecule` with the angles of `positions`, or null unless all its other
 * atoms are bonded to one centre.
 */
export function findMolecularShape(
  molecule: Molecule,
  positions: ArrayLike<number>
): MolecularShape | null {
  const { atomIndices, bonds } = molecule;
  const centerIndex = atomIndices.find(index => bonds.every(bond => bond.atoms.includes(index)));
  const bondedAtomCount = atomIndices.length - 1;
  if (
    centerIndex === undefined ||
    bonds.length !== bondedAtomCount ||
    !molecule.hasLewisStructure
  ) {
    return null;
  }
  const outerIndices = atomIndices.filter(index => index !== centerIndex);
  const angles = outerIndices
    .flatMap((a, index) =>
      outerIndices.slice(0, index).map(b => computeAngleDegrees(positions, a, centerIndex, b))
    )
    .filter(angle => bondedAtomCount === 2 || angle < MAX_ADJACENT_ANGLE_DEGREES);

  // VSEPR does not say whether an odd electron is a domain: NO₂ is bent, and CH₃ is planar.
  const isRadical = molecule.unpairedElectronCounts.some(count => count > 0);
  const flatAngleSum = bondedAtomCount === 2 ? 180 : 360;
  const isFlat = flatAngleSum - sumValues(angles) < angles.length * ANGLE_TOLERANCE_DEGREES;
  const oddDomainCount = isRadical && bondedAtomCount <= 3 && !isFlat ? 1 : 0;
  const lonePairCount = molecule.lonePairCounts[atomIndices.indexOf(centerIndex)];
  const name = SHAPE_NAMES[bondedAtomCount]?.[Math.max(lonePairCount, oddDomainCount)];
  return name === undefined
    ? null
    : { name, centerIndex, bondedAtomCount, lonePairCount, anglesDegrees: mergeAngles(angles) };
}

function mergeAngles(angles: readonly number[]): number[] {
  const groups: number[][] = [];
  for (const angle of [...angles].sort((a, b) => a - b)) {
    const group = groups.find(([smallest]) => angle - smallest < ANGLE_TOLERANCE_DEGREES);
    if (group) {
      group.push(angle);
    } else {
      groups.push([angle]);
    }
  }
  return groups.map(group => sumValues(group) / group.length);
}
