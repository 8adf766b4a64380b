import { getPosition } from '../structure';
import {
  computeCrossProduct,
  computeDotProduct,
  computeTripleProduct,
  subtractVectors,
} from '../vector';
import { hashMultiset } from './canonicalKey';
import { isSmallRingBond } from './rings';
import type { Bond, MolecularGraph } from './types';

/** Four atoms whose arrangement tells stereoisomers apart. */
export interface StereoUnit {
  /** A `center` lists its four neighbours. `cisTrans` lists a, b, c and d of a–b=c–d. */
  kind: 'center' | 'cisTrans';
  atoms: number[];
  /** The same for units that the graph's symmetry exchanges. */
  invariant: number;
}

/** `invariants` are those of `computeAtomInvariants`. */
export function findStereoUnits(
  graph: MolecularGraph,
  bonds: readonly Bond[],
  invariants: readonly number[]
): StereoUnit[] {
  const centers = graph.elements.flatMap((element, atom): StereoUnit[] => {
    const atoms = element === 'C' ? rankUniqueAtoms(graph.neighbors[atom], invariants) : [];
    return atoms.length === 4 ? [{ kind: 'center', atoms, invariant: invariants[atom] }] : [];
  });
  const chains = [
    ...findDoubleBondChains(graph, bonds, invariants),
    ...findRingChains(graph, invariants),
  ];
  return centers.concat(
    chains.map(atoms => ({
      kind: 'cisTrans',
      atoms,
      invariant: hashMultiset([invariants[atoms[1]], invariants[atoms[2]]]),
    }))
  );
}

/** Returns those of `atoms` that are equivalent to none of the others, in canonical order. */
function rankUniqueAtoms(atoms: readonly number[], invariants: readonly number[]): number[] {
  return atoms
    .filter(atom => atoms.every(other => other === atom || invariants[other] !== invariants[atom]))
    .sort((a, b) => invariants[a] - invariants[b]);
}

/** Returns a chain a–b=c–d without H for each double bond that has a configuration. */
function findDoubleBondChains(
  { elements, neighbors }: MolecularGraph,
  bonds: readonly Bond[],
  invariants: readonly number[]
): number[][] {
  /** Only a trigonal C and a bent N keep a configuration. The H of an imine changes sides. */
  function findReferenceAtom(atom: number, partner: number): number | undefined {
    const others = neighbors[atom].filter(neighbor => neighbor !== partner);
    const isTrigonalCarbon = elements[atom] === 'C' && others.length === 2;
    const isBentNitrogen =
      elements[atom] === 'N' &&
      others.length === 1 &&
      bonds.some(bond => bond.order === 1 && bond.atoms.includes(atom));
    const substituents =
      isTrigonalCarbon || isBentNitrogen ? rankUniqueAtoms(others, invariants) : [];
    return substituents.find(substituent => elements[substituent] !== 'H');
  }

  return bonds
    .filter(({ order, isDelocalized }) => order === 2 && !isDelocalized)
    .flatMap(({ atoms: [b, c] }) => {
      const a = findReferenceAtom(b, c);
      const d = findReferenceAtom(c, b);
      return a === undefined || d === undefined || isSmallRingBond(neighbors, b, c)
        ? []
        : [[a, b, c, d]];
    });
}

/**
 * A ring carbon with two equivalent ring neighbours is no stereocentre, yet two of them are cis or
 * trans to each other, as in decalin and 1,4-dimethylcyclohexane. Returns their chain, if any.
 */
function findRingChains(
  { elements, neighbors }: MolecularGraph,
  invariants: readonly number[]
): number[][] {
  const ends = elements.flatMap((element, atom) => {
    const isTetrahedral = element === 'C' && neighbors[atom].length === 4;
    const substituents = isTetrahedral ? rankUniqueAtoms(neighbors[atom], invariants) : [];
    const twins = neighbors[atom].filter(neighbor => !substituents.includes(neighbor));
    const isEnd = substituents.length === 2 && isSmallRingBond(neighbors, atom, twins[0]);
    return isEnd ? [{ atom, substituents, twins }] : [];
  });
  if (ends.length !== 2) {
    return [];
  }
  const [first, second] = ends;
  const shareRing = first.twins.some(
    twin => second.twins.includes(twin) || neighbors[twin].some(atom => second.twins.includes(atom))
  );
  const areFused =
    first.substituents.includes(second.atom) && isSmallRingBond(neighbors, first.atom, second.atom);
  const [a] = first.substituents.filter(atom => atom !== second.atom);
  const [d] = second.substituents.filter(atom => atom !== first.atom);
  return shareRing || areFused ? [[a, first.atom, second.atom, d]] : [];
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
