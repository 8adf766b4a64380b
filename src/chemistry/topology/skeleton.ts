import { ELEMENTS, type ElementSymbol } from '../elements';
import { joinElementCounts } from '../formula';
import { sumValues } from '../sum';
import type { LewisStructure, MolecularGraph } from './types';

/** One term of a condensed formula: an atom with its terminal atoms, or a benzene ring. */
export interface SkeletonGroup {
  element: ElementSymbol;
  /** With plain digits, such as `CH3`, `CO`, `NO2` or `C6H5`. */
  text: string;
  /** How it is written at the start of a formula, such as `HO` for `OH`. */
  leadingText: string;
  links: { group: SkeletonGroup; isCarbonDoubleBond: boolean }[];
}

/** The order of terminal atoms, as in COCl, CCl₂F₂, OCN and SCN. */
// prettier-ignore
const TERMINAL_ORDER: readonly ElementSymbol[] =
  ['B', 'Si', 'C', 'O', 'S', 'Br', 'Cl', 'F', 'I', 'N', 'P'];

const BENZENE_RING_SIZE = 6;

/** Returns the groups of a molecule, or null when they do not form a tree. */
export function buildSkeleton(
  graph: MolecularGraph,
  lewisStructure: LewisStructure
): SkeletonGroup[] | null {
  const { elements, neighbors } = graph;
  const charges = listZwitterionCharges(graph, lewisStructure);
  const groupsByAtom = new Map<number, SkeletonGroup>();
  elements.forEach((element, atom) => {
    if (neighbors[atom].length > 1 && !groupsByAtom.has(atom)) {
      const atoms = findBenzeneRing(graph, [atom]) ?? [atom];
      const group = { element, ...formatGroup(graph, atoms, charges), links: [] };
      atoms.forEach(member => groupsByAtom.set(member, group));
    }
  });

  for (const { atoms, order, isDelocalized } of lewisStructure.bonds) {
    const [first, second] = atoms.map(atom => groupsByAtom.get(atom));
    if (first && second && first !== second) {
      const isCarbonDoubleBond =
        order === 2 && !isDelocalized && atoms.every(atom => elements[atom] === 'C');
      first.links.push({ group: second, isCarbonDoubleBond });
      second.links.push({ group: first, isCarbonDoubleBond });
    }
  }
  const groups = [...new Set(groupsByAtom.values())];
  const linkCount = sumValues(groups.map(group => group.links.length)) / 2;
  return linkCount === groups.length - 1 ? groups : null;
}

/** Extends `path` to a ring of six carbons that have three neighbours each. */
function findBenzeneRing(graph: MolecularGraph, path: number[]): number[] | undefined {
  const atom = path[path.length - 1];
  const neighbors = graph.neighbors[atom];
  if (graph.elements[atom] !== 'C' || neighbors.length !== 3) {
    return undefined;
  }
  if (path.length === BENZENE_RING_SIZE) {
    return neighbors.includes(path[0]) ? path : undefined;
  }
  return neighbors
    .filter(neighbor => !path.includes(neighbor))
    .map(neighbor => findBenzeneRing(graph, [...path, neighbor]))
    .find(ring => ring !== undefined);
}

/** Returns the formal charges of a neutral molecule, apart from adjacent pairs as in a nitro group. */
function listZwitterionCharges(graph: MolecularGraph, { formalCharges }: LewisStructure): number[] {
  const separatedCharges = formalCharges.map((charge, atom) =>
    graph.neighbors[atom].some(neighbor => formalCharges[neighbor] * charge < 0) ? 0 : charge
  );
  const isNeutral = sumValues(formalCharges) === 0 && sumValues(separatedCharges) === 0;
  return separatedCharges.map(charge => (isNeutral ? charge : 0));
}

function formatGroup(
  { elements, neighbors }: MolecularGraph,
  atoms: readonly number[],
  charges: readonly number[]
): Pick<SkeletonGroup, 'text' | 'leadingText'> {
  const terminalAtoms = atoms.flatMap(atom =>
    neighbors[atom].filter(neighbor => neighbors[neighbor].length === 1)
  );
  const terminals = terminalAtoms.map(atom => elements[atom]);
  const element = elements[atoms[0]];
  const degree = neighbors[atoms[0]].length;
  const center = atoms.length === 1 ? element : element + atoms.length;
  const hydrogens = joinElementCounts(terminals, ['H']);
  const others = joinElementCounts(terminals, TERMINAL_ORDER);
  const charge = sumValues([...atoms, ...terminalAtoms].map(atom => charges[atom]));
  const ending =
    (center === 'C' && others === 'O2' ? 'OO' : others) +
    (charge > 0 ? '⁺' : '⁻').repeat(Math.abs(charge));
  const text = center + hydrogens + ending;

  const monovalentCount = terminals.filter(symbol => ELEMENTS[symbol].valence === 1).length;
  if (hydrogens === 'H' && monovalentCount === 1 && atoms.length === 1) {
    return { text, leadingText: hydrogens + center + ending };
  }
  const ends = TERMINAL_ORDER.filter(symbol => terminals.includes(symbol));
  const isTriatomicChain = degree === 2 && ends.length === 2;
  return { text, leadingText: isTriatomicChain ? ends.join(center) : text };
}
