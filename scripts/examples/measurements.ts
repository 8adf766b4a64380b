import type { ElementSymbol } from '@/src/chemistry/elements';
import {
  computeAngleDegrees,
  computeDihedralDegrees,
  computeDistance,
} from '@/src/chemistry/geometry';
import { getPosition, type Structure } from '@/src/chemistry/structure';
import type { Molecule } from '@/src/chemistry/topology';
import {
  computeLength,
  computeTripleProduct,
  subtractVectors,
  type Vector3,
} from '@/src/chemistry/vector';
import { computeMean } from '@/src/simulation/statistics';

/** The largest distance in Å between adjacent Na and Cl, and between two hydrogen-bonded O. */
const CONTACT_LENGTH = 3.5;

export function listAtoms({ elements }: Structure, element: ElementSymbol): number[] {
  return [...elements.keys()].filter(atomIndex => elements[atomIndex] === element);
}

/** Returns the other atoms of `element` within `radius` Å of atom `centerIndex`. */
export function listAtomsNear(
  structure: Structure,
  centerIndex: number,
  element: ElementSymbol,
  radius: number
): number[] {
  return listAtoms(structure, element).filter(
    index =>
      index !== centerIndex && computeDistance(structure.positions, centerIndex, index) < radius
  );
}

/** Returns the largest distance in Å of an atom from the origin. */
export function computeRadius({ elements, positions }: Structure): number {
  return Math.max(...elements.map((_, index) => computeLength(getPosition(positions, index))));
}

function listContacts(
  structure: Structure,
  [first, second]: [ElementSymbol, ElementSymbol]
): number[][] {
  return listAtoms(structure, first).flatMap(a =>
    listAtomsNear(structure, a, second, CONTACT_LENGTH).map(b => [a, b])
  );
}

/** Returns the number of contacts between two elements in `structure`, over that in `initial`. */
export function computeContactRatio(
  structure: Structure,
  initial: Structure,
  elements: [ElementSymbol, ElementSymbol]
): number {
  return listContacts(structure, elements).length / listContacts(initial, elements).length;
}

/** Returns the fraction of the contacts between two elements in `initial` that `structure` has. */
export function computeKeptContactFraction(
  structure: Structure,
  initial: Structure,
  elements: [ElementSymbol, ElementSymbol]
): number {
  const isContactKept = listContacts(initial, elements).map(
    ([a, b]) => computeDistance(structure.positions, a, b) < CONTACT_LENGTH
  );
  return computeMean(isContactKept.map(Number));
}

/** Returns the angle in degrees between every two bonds of `molecule` that share an atom. */
export function listBondAngles(
  { positions }: Structure,
  { atomIndices, bonds }: Molecule
): number[] {
  return atomIndices.flatMap(center => {
    const neighbors = bonds
      .filter(bond => bond.atoms.includes(center))
      .map(({ atoms: [a, b] }) => (a === center ? b : a));
    return neighbors.flatMap((a, index) =>
      neighbors.slice(0, index).map(b => computeAngleDegrees(positions, a, center, b))
    );
  });
}

export function computeSpan(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

function listDihedrals(run: Structure[], atomIndices: number[]): number[] {
  return run.map(({ positions }) => computeDihedralDegrees(positions, atomIndices));
}

/** Each of `dihedrals` is four atom indices. */
export function isPlanarOnAverage(run: Structure[], dihedrals: number[][]): boolean {
  return dihedrals.every(dihedral => Math.abs(computeMean(listDihedrals(run, dihedral))) < 3);
}

/** Magnitudes have no jump at ±180°, and never overstate a rotation. */
export function hasBondTurned(
  run: Structure[],
  dihedrals: number[][],
  minDegrees: number
): boolean {
  return dihedrals.some(
    dihedral => computeSpan(listDihedrals(run, dihedral).map(Math.abs)) > minDegrees
  );
}

/** Returns whether atom 0 has crossed the plane of the three H atoms, to half the initial volume. */
export function isPyramidInverted(structure: Structure, initial: Structure): boolean {
  return computePyramidVolume(structure) / computePyramidVolume(initial) < -0.5;
}

/** Of atom 0 and the three H atoms, in Å³. The sign gives the pyramid's handedness. */
export function computePyramidVolume(structure: Structure): number {
  const [a, b, c] = listAtoms(structure, 'H').map(index => computeOffset(structure, 0, index));
  return computeTripleProduct(a, b, c) / 6;
}

function computeOffset({ positions }: Structure, fromIndex: number, toIndex: number): Vector3 {
  return subtractVectors(getPosition(positions, toIndex), getPosition(positions, fromIndex));
}
