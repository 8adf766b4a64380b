import { sumCovalentRadii } from '@/src/chemistry/bonds';
import { findConnectedComponents } from '@/src/chemistry/connectedComponents';
import { isMetal, type ElementSymbol } from '@/src/chemistry/elements';
import { computeDistance } from '@/src/chemistry/geometry';
import type { StereoGraph } from '@/src/chemistry/notation/stereoGraph';

import type { DistanceTerm } from './forceField';

/** In Å. Two van der Waals radii exceed the two covalent radii by about this much. */
const CONTACT_MARGIN = 1.7;
const CONTACT_WEIGHT = 3;

/** In Å, from the hydrogen to the acceptor. */
const HYDROGEN_BOND_RANGE = { min: 1.8, max: 2.6 };
const HYDROGEN_BOND_ENERGY = -1;

/** In Å: the length that each bond adds to a zigzag chain. */
const CHAIN_RISE = 1.3;
const EXTENSION_WEIGHT = 4;

/** In Å. */
const LIKE_CHARGE_DISTANCE = 4;
const COHESION_WEIGHT = 1;

/** Two atoms that are at least three bonds apart. */
interface NonbondedPair {
  first: number;
  second: number;
  /** The number of bonds between them; `Infinity` when they are in different molecules. */
  pathLength: number;
}

export function listNonbondedPairs({ neighbors }: StereoGraph): NonbondedPair[] {
  return neighbors.flatMap((_, first) => {
    const pathLengths = neighbors.map(() => Infinity);
    pathLengths[first] = 0;
    // Breadth-first search: the loop also visits the atoms that it appends.
    const queue = [first];
    for (const atomIndex of queue) {
      for (const neighbor of neighbors[atomIndex]) {
        if (pathLengths[neighbor] === Infinity) {
          pathLengths[neighbor] = pathLengths[atomIndex] + 1;
          queue.push(neighbor);
        }
      }
    }
    return pathLengths
      .map((pathLength, second) => ({ first, second, pathLength }))
      .filter(({ second, pathLength }) => first < second && pathLength >= 3);
  });
}

/** Keeps atoms from passing into each other. */
export function listContacts(graph: StereoGraph): DistanceTerm[] {
  const { elements } = graph;
  return listNonbondedPairs(graph).map(({ first, second }) => {
    const min = canHydrogenBond(graph, first, second)
      ? HYDROGEN_BOND_RANGE.min
      : computeContactDistance(elements[first], elements[second]);
    return { first, second, min, max: Infinity, weight: CONTACT_WEIGHT };
  });
}

/** Returns the energy of a conformer's hydrogen bonds, which the force field leaves out. */
export function computeHydrogenBondEnergy(graph: StereoGraph, positions: Float64Array): number {
  const hydrogenBonds = listNonbondedPairs(graph).filter(
    ({ first, second, pathLength }) =>
      pathLength > 3 &&
      canHydrogenBond(graph, first, second) &&
      computeDistance(positions, first, second) < HYDROGEN_BOND_RANGE.max
  );
  return HYDROGEN_BOND_ENERGY * hydrogenBonds.length;
}

function canHydrogenBond({ elements, neighbors }: StereoGraph, a: number, b: number): boolean {
  const isPolar = (index: number) => elements[index] === 'N' || elements[index] === 'O';
  const isDonated = (index: number) => elements[index] === 'H' && neighbors[index].some(isPolar);
  return (isDonated(a) && isPolar(b)) || (isDonated(b) && isPolar(a));
}

/** Stretches each molecule, which untangles it and favours anti chains and equatorial groups. */
export function listExtensions(graph: StereoGraph): DistanceTerm[] {
  const { elements } = graph;
  return listNonbondedPairs(graph)
    .filter(({ first, second }) => elements[first] !== 'H' && elements[second] !== 'H')
    .filter(({ pathLength }) => pathLength < Infinity)
    .map(({ first, second, pathLength }) => ({
      first,
      second,
      min: CHAIN_RISE * pathLength,
      max: Infinity,
      weight: EXTENSION_WEIGHT / pathLength ** 2,
    }));
}

/** Pulls separate molecules into contact, ions at their charged atoms, and keeps like charges apart. */
export function listCohesions(graph: StereoGraph): DistanceTerm[] {
  const { elements, formalCharges, neighbors } = graph;
  const sites = findConnectedComponents(neighbors).flatMap((atomIndices, moleculeIndex) => {
    const sign = Math.sign(atomIndices.reduce((sum, index) => sum + formalCharges[index], 0));
    const siteIndices =
      sign === 0 ? [atomIndices[0]] : atomIndices.filter(index => formalCharges[index] * sign > 0);
    return siteIndices.map(atomIndex => ({ atomIndex, moleculeIndex, sign }));
  });

  return sites.flatMap(site =>
    sites
      .filter(other => site.moleculeIndex < other.moleculeIndex)
      .map(other => {
        const [first, second] = [site.atomIndex, other.atomIndex];
        const distance =
          site.sign * other.sign > 0
            ? LIKE_CHARGE_DISTANCE
            : computeContactDistance(elements[first], elements[second]);
        return {
          first,
          second,
          min: distance,
          max: distance,
          weight: COHESION_WEIGHT / sites.length,
        };
      })
  );
}

/** A metal ion touches an atom that has lone pairs at about their covalent distance. */
function computeContactDistance(first: ElementSymbol, second: ElementSymbol): number {
  const pair = [first, second];
  const isIonic = pair.some(isMetal) && !pair.includes('H') && !pair.includes('C');
  const margin = pair.some(isMetal) ? CONTACT_MARGIN / 3 : CONTACT_MARGIN;
  return sumCovalentRadii(first, second) + (isIonic ? 0 : margin);
}
