import { findBonds, STRETCHED_BOND_FACTOR, type BondLists } from '../bonds';
import { findContacts } from '../contacts';
import { ELEMENTS, type ElementSymbol } from '../elements';
import { computeSquaredAtomDistance } from '../geometry';
import type { Structure } from '../structure';

/** The pairs of atoms that are close, by geometry alone. */
export interface Proximity extends BondLists {
  /** Flat pairs of a polar hydrogen and an electronegative atom at which it points. */
  hydrogenContacts: number[];
}

/** The elements whose hydrogens are polar, and which accept a hydrogen bond when neutral. */
export const HYDROGEN_BONDING_ELEMENTS: readonly ElementSymbol[] = ['N', 'O', 'F'];

/** In Å, from the hydrogen to each element that can accept it. */
// prettier-ignore
const MAX_HYDROGEN_BOND_LENGTHS: Partial<Record<ElementSymbol, number>> =
  { N: 2.45, O: 2.4, F: 2.3, S: 2.7, Cl: 2.7, Br: 2.9, I: 3.1 };

/** The angle donor–H–acceptor is at least 130°. */
const MAX_HYDROGEN_BOND_COSINE = Math.cos((130 * Math.PI) / 180);

/** In Å. Two atoms can be in a `Proximity` only within the sum of their search radii. */
export function getSearchRadius(element: ElementSymbol): number {
  const getStretchedRadius = (symbol: ElementSymbol) =>
    STRETCHED_BOND_FACTOR * ELEMENTS[symbol].covalentRadius;
  const acceptorRadius = (MAX_HYDROGEN_BOND_LENGTHS[element] ?? 0) - getStretchedRadius('H');
  return Math.max(getStretchedRadius(element), acceptorRadius);
}

/** `candidatePairs` must include every pair within the sum of its search radii. */
export function measureProximity(
  structure: Structure,
  candidatePairs = findContacts(structure.positions, structure.elements.map(getSearchRadius))
): Proximity {
  const bondLists = findBonds(structure, candidatePairs);
  const hydrogenContacts = findHydrogenContacts(structure, bondLists.bonds, candidatePairs);
  return { ...bondLists, hydrogenContacts };
}

function findHydrogenContacts(
  { elements, positions }: Structure,
  bonds: Uint16Array,
  candidatePairs: readonly number[]
): number[] {
  const donors = findDonors(elements, bonds);
  const maxLengths = elements.map(element => MAX_HYDROGEN_BOND_LENGTHS[element] ?? 0);
  const contacts: number[] = [];
  for (let index = 0; index < candidatePairs.length; index += 2) {
    const isHydrogenFirst = donors[candidatePairs[index]] >= 0;
    const hydrogen = candidatePairs[isHydrogenFirst ? index : index + 1];
    const acceptor = candidatePairs[isHydrogenFirst ? index + 1 : index];
    if (
      donors[hydrogen] >= 0 &&
      maxLengths[acceptor] > 0 &&
      computeSquaredAtomDistance(positions, hydrogen, acceptor) < maxLengths[acceptor] ** 2 &&
      computeAngleCosine(positions, donors[hydrogen], hydrogen, acceptor) < MAX_HYDROGEN_BOND_COSINE
    ) {
      contacts.push(hydrogen, acceptor);
    }
  }
  return contacts;
}

/** Returns, for each polar hydrogen, the atom that it is bonded to, and −1 for all other atoms. */
function findDonors(elements: readonly ElementSymbol[], bonds: Uint16Array): Int16Array {
  const donors = new Int16Array(elements.length).fill(-1);
  for (let index = 0; index < bonds.length; index += 2) {
    const isHydrogenFirst = elements[bonds[index]] === 'H';
    const hydrogen = bonds[isHydrogenFirst ? index : index + 1];
    const donor = bonds[isHydrogenFirst ? index + 1 : index];
    if (elements[hydrogen] === 'H' && HYDROGEN_BONDING_ELEMENTS.includes(elements[donor])) {
      donors[hydrogen] = donor;
    }
  }
  return donors;
}

/** By the law of cosines, which allocates no vectors. */
function computeAngleCosine(positions: Float64Array, a: number, vertex: number, b: number): number {
  const squaredA = computeSquaredAtomDistance(positions, vertex, a);
  const squaredB = computeSquaredAtomDistance(positions, vertex, b);
  const squaredOpposite = computeSquaredAtomDistance(positions, a, b);
  return (squaredA + squaredB - squaredOpposite) / (2 * Math.sqrt(squaredA * squaredB));
}
