import type { ElementSymbol } from '@/src/chemistry/elements';
import type { PerceivedStructure } from '@/src/chemistry/subsystem';
import type { Topology } from '@/src/chemistry/topology';
import type { AtomPair } from '@/src/chemistry/topology/types';
import { includesPair, listBondedPairs, removePairs } from '@/src/simulation/experiments/bondGraph';
import type { GuidedBond } from '@/src/simulation/experiments/path/ReactionPlan';

/** The most covalent neighbours, also in ions such as NH₄⁺. Heavier elements can be hypervalent. */
const MAX_NEIGHBOR_COUNTS: Partial<Record<ElementSymbol, number>> = {
  H: 1,
  B: 4,
  C: 4,
  N: 4,
  O: 3,
  F: 2,
};

function listGuidedPairs(bonds: readonly GuidedBond[], kind: GuidedBond['kind']): AtomPair[] {
  return bonds.filter(bond => bond.kind === kind).map(bond => bond.atoms);
}

/** Returns a hint if `guidedBonds` exceed a valence or break a multiple bond, or else null. */
export function findSelectionHint(
  guidedBonds: readonly GuidedBond[],
  { structure, topology }: PerceivedStructure
): string | null {
  const bonds = topology.molecules.flatMap(molecule => molecule.bonds);
  const formingPairs = listGuidedPairs(guidedBonds, 'form');
  const breakingPairs = listGuidedPairs(guidedBonds, 'break');
  const reactantPairs = bonds.map(bond => bond.atoms);
  const productPairs = [...removePairs(reactantPairs, breakingPairs), ...formingPairs];
  const bondingAtoms = formingPairs.flat();

  for (const atomIndex of bondingAtoms) {
    const element = structure.elements[atomIndex];
    const neighborCount = productPairs.filter(pair => pair.includes(atomIndex)).length;
    if (neighborCount > (MAX_NEIGHBOR_COUNTS[element] ?? Infinity)) {
      return `${element} would have ${neighborCount} bonds. Break one too.`;
    }
  }

  // In an addition both atoms gain a bond, and the sigma bond between them remains.
  const additionSite = bonds.find(
    ({ order, atoms }) =>
      order > 1 &&
      includesPair(breakingPairs, atoms) &&
      atoms.every(atomIndex => bondingAtoms.includes(atomIndex))
  );
  return additionSite
    ? `No need to break the ${additionSite.order === 2 ? 'double' : 'triple'} bond.`
    : null;
}

/** Returns how `products` differ from what `guidedBonds` specify, such as `Br–H broke too.` */
export function describeUnexpectedChanges(
  guidedBonds: readonly GuidedBond[],
  reactants: PerceivedStructure,
  products: Topology
): string {
  const reactantPairs = listBondedPairs(reactants.topology);
  const productPairs = listBondedPairs(products);
  const formedPairs = removePairs(productPairs, reactantPairs);
  const brokenPairs = removePairs(reactantPairs, productPairs);
  const formingPairs = listGuidedPairs(guidedBonds, 'form');
  const breakingPairs = listGuidedPairs(guidedBonds, 'break');
  const formatPair = (pair: AtomPair) =>
    pair.map(index => reactants.structure.elements[index]).join('–');

  const sentences = [
    ...removePairs(formingPairs, formedPairs).map(pair => `${formatPair(pair)} did not form.`),
    ...removePairs(breakingPairs, brokenPairs).map(pair => `${formatPair(pair)} stayed joined.`),
    ...removePairs(formedPairs, formingPairs).map(pair => `${formatPair(pair)} formed too.`),
    ...removePairs(brokenPairs, breakingPairs).map(pair => `${formatPair(pair)} broke too.`),
  ];
  return [...new Set(sentences)].join(' ');
}
