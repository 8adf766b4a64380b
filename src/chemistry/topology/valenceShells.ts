import {
  ELECTRONEGATIVITIES,
  ELEMENTS,
  isMetal,
  VALENCE_ELECTRON_COUNTS,
  type ElementSymbol,
} from '../elements';
import { sumValues } from '../sum';
import type { MolecularGraph } from './types';

/** The valence electrons of one atom in a Lewis structure. */
export interface ValenceShell {
  element: ElementSymbol;
  bondOrderSum: number;
  nonbondingCount: number;
  maxNonbondingCount: number;
}

const OCTET = 8;
/** As in IF₇. */
const MAX_EXPANDED_SHELL_SIZE = 14;

// Penalties rank Lewis structures by the textbook's rules: full octets first, then few formal
// charges, then negative ones on electronegative atoms. They have no unit.
const MISSING_ELECTRON_PENALTY_PER_ELECTRONEGATIVITY = 0.8;
const UNPAIRED_ELECTRON_PENALTY = 0.5;
const LINEAR_CHARGE_PENALTY = 0.75;
const QUADRATIC_CHARGE_PENALTY = 0.25;
const CHARGE_PENALTY_PER_ELECTRONEGATIVITY = 0.5;

export function canExpandOctet(element: ElementSymbol): boolean {
  return ELEMENTS[element].atomicNumber >= ELEMENTS.Si.atomicNumber;
}

/** Returns the number of electrons that complete the shell of an atom with `degree` neighbours. */
export function getClosedShellSize(element: ElementSymbol, degree: number): number {
  if (isMetal(element)) {
    return 2 * degree;
  }
  if (element === 'H') {
    return 2;
  }
  return element === 'B' && degree <= 3 ? 6 : OCTET;
}

export function computeFormalCharge(shell: ValenceShell): number {
  return VALENCE_ELECTRON_COUNTS[shell.element] - shell.bondOrderSum - shell.nonbondingCount;
}

export function computeShellPenalty(shell: ValenceShell): number {
  const { element, bondOrderSum, nonbondingCount } = shell;
  const electronegativity = ELECTRONEGATIVITIES[element];
  const charge = computeFormalCharge(shell);
  const shellSize = 2 * bondOrderSum + nonbondingCount;
  const unpairedCount = nonbondingCount % 2;
  // An unpaired electron lacks its partner in an expanded octet too.
  const minMissingCount = canExpandOctet(element) ? unpairedCount : 0;
  const missingCount = Math.max(
    minMissingCount,
    getClosedShellSize(element, bondOrderSum) - shellSize
  );
  return (
    MISSING_ELECTRON_PENALTY_PER_ELECTRONEGATIVITY * electronegativity * missingCount +
    UNPAIRED_ELECTRON_PENALTY * unpairedCount +
    LINEAR_CHARGE_PENALTY * Math.abs(charge) +
    QUADRATIC_CHARGE_PENALTY * charge * charge +
    CHARGE_PENALTY_PER_ELECTRONEGATIVITY * (electronegativity - ELECTRONEGATIVITIES.C) * charge
  );
}

/**
 * Distributes the `electronCount` valence electrons of `graph`, whose edges have `bondOrders`.
 * Returns null when the bonds need more electrons, or the shells cannot hold them all.
 */
export function fillShells(
  graph: MolecularGraph,
  bondOrders: readonly number[],
  electronCount: number
): ValenceShell[] | null {
  const shells = createClosedShells(graph, bondOrders, electronCount);
  if (shells.some(shell => shell.maxNonbondingCount < 0)) {
    return null;
  }
  let surplus =
    electronCount - sumValues(shells.map(shell => shell.bondOrderSum + shell.nonbondingCount));
  while (surplus !== 0) {
    const transfer = findCheapestTransfer(shells, surplus);
    if (!transfer) {
      return null;
    }
    transfer.shell.nonbondingCount += transfer.count;
    surplus -= transfer.count;
  }
  return shells;
}

export function countValenceElectrons(elements: readonly ElementSymbol[]): number {
  return sumValues(elements.map(element => VALENCE_ELECTRON_COUNTS[element]));
}

function createClosedShells(
  graph: MolecularGraph,
  bondOrders: readonly number[],
  electronCount: number
): ValenceShell[] {
  const bondOrderSums = graph.elements.map(() => 0);
  graph.edges.forEach(([a, b], edgeIndex) => {
    bondOrderSums[a] += bondOrders[edgeIndex];
    bondOrderSums[b] += bondOrders[edgeIndex];
  });
  const isAnion = electronCount > countValenceElectrons(graph.elements);
  return graph.elements.map((element, atomIndex) => {
    const bondOrderSum = bondOrderSums[atomIndex];
    const closedSize = getClosedShellSize(element, bondOrderSum);
    const maxSize = isHypervalentCenter(graph, atomIndex, isAnion)
      ? MAX_EXPANDED_SHELL_SIZE
      : Math.max(2, closedSize);
    return {
      element,
      bondOrderSum,
      nonbondingCount: Math.max(0, closedSize - 2 * bondOrderSum),
      maxNonbondingCount: maxSize - 2 * bondOrderSum,
    };
  });
}

/** An expanded octet needs two ligands that draw electrons away, as in SF₄, or in the anion I₃⁻. */
function isHypervalentCenter(graph: MolecularGraph, atomIndex: number, isAnion: boolean): boolean {
  const element = graph.elements[atomIndex];
  if (!canExpandOctet(element)) {
    return false;
  }
  const ligands = graph.neighbors[atomIndex]
    .map(neighbor => graph.elements[neighbor])
    .filter(
      ligand =>
        ELECTRONEGATIVITIES[ligand] > ELECTRONEGATIVITIES[element] ||
        (isAnion && ligand === element)
    );
  return ligands.length >= 2;
}

/** Finds the shell that takes (`surplus` > 0) or gives one or two electrons at the least penalty. */
function findCheapestTransfer(
  shells: readonly ValenceShell[],
  surplus: number
): { shell: ValenceShell; count: number } | null {
  const counts = Math.abs(surplus) === 1 ? [surplus] : [2 * Math.sign(surplus), Math.sign(surplus)];
  let cheapestTransfer = null;
  let minPenalty = Infinity;
  for (const shell of shells) {
    const currentPenalty = computeShellPenalty(shell);
    for (const count of counts) {
      const nonbondingCount = shell.nonbondingCount + count;
      if (nonbondingCount < 0 || nonbondingCount > shell.maxNonbondingCount) {
        continue;
      }
      const change = computeShellPenalty({ ...shell, nonbondingCount }) - currentPenalty;
      const penaltyPerElectron = change / Math.abs(count);
      if (penaltyPerElectron < minPenalty) {
        minPenalty = penaltyPerElectron;
        cheapestTransfer = { shell, count };
      }
    }
  }
  return cheapestTransfer;
}
