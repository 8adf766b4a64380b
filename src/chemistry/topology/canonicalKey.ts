import { ELEMENTS } from '../elements';
import { getPosition } from '../structure';
import {
  computeCrossProduct,
  computeDotProduct,
  computeTripleProduct,
  subtractVectors,
} from '../vector';
import { isSmallRingBond } from './rings';
import type { Bond, MolecularGraph } from './types';

/** Four atoms whose arrangement tells stereoisomers apart. */
export interface StereoUnit {
  /** A `center` lists its four neighbours. A `doubleBond` lists a chain a–b=c–d without H. */
  kind: 'center' | 'doubleBond';
  atoms: number[];
  /** The same for units that the graph's symmetry exchanges. */
  invariant: number;
}

/** Returns a 32-bit hash of `values` that does not depend on their order. */
function hashMultiset(values: readonly number[]): number {
  return mixBits(values.reduce((sum, value) => (sum + mixBits(value)) | 0, values.length));
}

/** The finaliser of MurmurHash3. */
function mixBits(value: number): number {
  const first = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  const second = Math.imul(first ^ (first >>> 13), 0xc2b2ae35);
  return (second ^ (second >>> 16)) >>> 0;
}

/**
 * Returns a hash of each atom's surroundings that does not depend on the atom order. Colour
 * refinement alone confuses ring systems such as decalin and bicyclopentyl, so it starts from each
 * atom's graph distances to all others.
 */
export function computeAtomInvariants(graph: MolecularGraph): number[] {
  let invariants = graph.elements.map((element, atom) =>
    graph.neighbors[atom].length > 1 ? hashDistances(graph, atom) : ELEMENTS[element].atomicNumber
  );
  let classCount = 0;
  while (new Set(invariants).size > classCount) {
    const previous = invariants;
    classCount = new Set(previous).size;
    invariants = graph.neighbors.map((adjacent, atom) =>
      mixBits(previous[atom] + hashMultiset(adjacent.map(neighbor => previous[neighbor])))
    );
  }
  return invariants;
}

function hashDistances({ elements, neighbors }: MolecularGraph, startAtom: number): number {
  const distances = new Int16Array(elements.length).fill(-1);
  distances[startAtom] = 0;
  const queue = [startAtom];
  for (let queueIndex = 0; queueIndex < queue.length; queueIndex++) {
    const atom = queue[queueIndex];
    for (const neighbor of neighbors[atom]) {
      if (distances[neighbor] < 0) {
        distances[neighbor] = distances[atom] + 1;
        queue.push(neighbor);
      }
    }
  }
  return hashMultiset(
    queue.map(atom => (distances[atom] << 8) | ELEMENTS[elements[atom]].atomicNumber)
  );
}

/** Returns the part of a key that identifies which atoms are bonded. */
export function formatConstitutionKey(invariants: readonly number[]): string {
  return hashMultiset(invariants).toString(36);
}

export function findStereoUnits(
  { elements, neighbors }: MolecularGraph,
  bonds: readonly Bond[],
  invariants: readonly number[]
): StereoUnit[] {
  /** Returns `atoms` in canonical order, or nothing when two of them are equivalent. */
  function rankAtoms(atoms: readonly number[]): number[] {
    const areDistinct = new Set(atoms.map(atom => invariants[atom])).size === atoms.length;
    return areDistinct ? [...atoms].sort((a, b) => invariants[a] - invariants[b]) : [];
  }

  /** Only a trigonal C and a bent N keep a configuration. The H of an imine changes sides. */
  function findReferenceAtom(atom: number, partner: number): number | undefined {
    const others = neighbors[atom].filter(neighbor => neighbor !== partner);
    const isTrigonalCarbon = elements[atom] === 'C' && others.length === 2;
    const isBentNitrogen =
      elements[atom] === 'N' &&
      others.length === 1 &&
      elements[others[0]] !== 'H' &&
      bonds.some(bond => bond.order === 1 && bond.atoms.includes(atom));
    const substituents = isTrigonalCarbon || isBentNitrogen ? rankAtoms(others) : [];
    return substituents.find(substituent => elements[substituent] !== 'H');
  }

  const units: StereoUnit[] = [];
  elements.forEach((element, atom) => {
    const atoms = element === 'C' ? rankAtoms(neighbors[atom]) : [];
    if (atoms.length === 4) {
      units.push({ kind: 'center', atoms, invariant: invariants[atom] });
    }
  });
  for (const bond of bonds.filter(({ order, isDelocalized }) => order === 2 && !isDelocalized)) {
    const [b, c] = bond.atoms;
    const a = findReferenceAtom(b, c);
    const d = findReferenceAtom(c, b);
    if (a !== undefined && d !== undefined && !isSmallRingBond(neighbors, b, c)) {
      const invariant = hashMultiset([invariants[b], invariants[c]]);
      units.push({ kind: 'doubleBond', atoms: [a, b, c, d], invariant });
    }
  }
  return units;
}

/**
 * Returns the part of a key that tells cis from trans and one diastereomer from another, given the
 * `measureStereoSign` of each unit. It is the same for mirror images.
 */
export function formatStereoKey(units: readonly StereoUnit[], signs: readonly number[]): string {
  if (units.length === 0) {
    return '';
  }
  const hashImage = (handedness: number) =>
    hashMultiset(
      units.map(
        ({ kind, invariant }, index) =>
          invariant + signs[index] * (kind === 'center' ? handedness : 1)
      )
    );
  return `/${Math.min(hashImage(1), hashImage(-1)).toString(36)}`;
}

/**
 * Returns 1 for a cis or right-handed unit, and otherwise −1. `atomIndices` maps the unit's atoms to
 * those of `positions`.
 */
export function measureStereoSign(
  { kind, atoms }: StereoUnit,
  atomIndices: readonly number[],
  positions: Float64Array
): number {
  const [a, b, c, d] = atoms.map(atom => getPosition(positions, atomIndices[atom]));
  const ab = subtractVectors(b, a);
  const bc = subtractVectors(c, b);
  const cd = subtractVectors(d, c);
  const value =
    kind === 'center'
      ? computeTripleProduct(ab, bc, cd)
      : computeDotProduct(computeCrossProduct(ab, bc), computeCrossProduct(bc, cd));
  return value < 0 ? -1 : 1;
}
