import { ELECTRONEGATIVITIES } from '../elements';
import { sumValues } from '../sum';
import { PiBondPlacements } from './piBonds';
import { findDelocalizedEdges } from './resonance';
import type { LewisStructure, MolecularGraph } from './types';
import {
  canExpandOctet,
  computeFormalCharge,
  computeShellPenalty,
  countValenceElectrons,
  fillShells,
  getClosedShellSize,
  type ValenceShell,
} from './valenceShells';

interface Solution {
  bondOrders: number[];
  shells: ValenceShell[];
  penalty: number;
}

/** Finds the best Lewis structure of one graph at any charge. Earlier edges win ties for π bonds. */
export class LewisSolver {
  private readonly placements: PiBondPlacements;
  private readonly solutionsByCharge = new Map<number, Solution | null>();

  constructor(readonly graph: MolecularGraph) {
    this.placements = new PiBondPlacements(graph);
  }

  /** Returns 0 for full octets without formal charges, and null without a Lewis structure. */
  getPenalty(charge: number): number | null {
    return this.getSolution(charge)?.penalty ?? null;
  }

  /** Without a Lewis structure, the result has single bonds and no nonbonding electrons. */
  createStructure(charge: number): LewisStructure {
    const { graph } = this;
    const solution = this.getSolution(charge);
    if (!solution) {
      return createPlainStructure(graph, charge);
    }
    const { bondOrders, shells } = solution;
    const delocalizedEdges = findDelocalizedEdges(graph, bondOrders, shells);
    return {
      bonds: graph.edges.map((atoms, edgeIndex) => ({
        atoms,
        order: bondOrders[edgeIndex],
        isDelocalized: delocalizedEdges.has(edgeIndex),
      })),
      formalCharges: shells.map(computeFormalCharge),
      lonePairCounts: shells.map(
        shell => (shell.nonbondingCount - countUnpairedElectrons(shell)) / 2
      ),
      unpairedElectronCounts: shells.map(countUnpairedElectrons),
    };
  }

  private getSolution(charge: number): Solution | null {
    let solution = this.solutionsByCharge.get(charge);
    if (solution === undefined) {
      solution = this.findSolution(charge);
      this.solutionsByCharge.set(charge, solution);
    }
    return solution;
  }

  /** The octet rule gives the number of π bonds. Each expanded octet allows more. */
  private findSolution(charge: number): Solution | null {
    const { graph, placements } = this;
    const electronCount = countValenceElectrons(graph.elements) - charge;
    const closedShellSizes = graph.elements.map((element, atomIndex) =>
      getClosedShellSize(element, graph.neighbors[atomIndex].length)
    );
    const sharedPairCount = Math.floor((sumValues(closedShellSizes) - electronCount) / 2);
    const maxCount = placements.maxPiBondCount;
    const minCount = Math.min(Math.max(0, sharedPairCount - graph.edges.length), maxCount);

    let best: Solution | null = null;
    for (let piBondCount = minCount; piBondCount <= maxCount; piBondCount++) {
      const bondOrders = placements.getBondOrders(piBondCount);
      const shells = fillShells(graph, bondOrders, electronCount);
      if (!shells) {
        break;
      }
      expandOctets(graph, bondOrders, shells);
      const penalty = sumValues(shells.map(computeShellPenalty));
      if (!best || penalty < best.penalty) {
        best = { bondOrders, shells, penalty };
      }
    }
    return best;
  }
}

/** Rewrites S⁺–O⁻ as S=O in place, and likewise for every atom that can exceed an octet. */
function expandOctets(graph: MolecularGraph, bondOrders: number[], shells: ValenceShell[]): void {
  const candidates = graph.edges
    .flatMap(([a, b], edgeIndex) => [
      { edgeIndex, center: shells[a], ligand: shells[b] },
      { edgeIndex, center: shells[b], ligand: shells[a] },
    ])
    .filter(({ center }) => canExpandOctet(center.element))
    .sort((a, b) => ELECTRONEGATIVITIES[b.ligand.element] - ELECTRONEGATIVITIES[a.ligand.element]);
  for (const { edgeIndex, center, ligand } of candidates) {
    const isPolarized = () => computeFormalCharge(center) > 0 && computeFormalCharge(ligand) < 0;
    while (isPolarized() && ligand.nonbondingCount >= 2 && bondOrders[edgeIndex] < 3) {
      bondOrders[edgeIndex]++;
      center.bondOrderSum++;
      ligand.bondOrderSum++;
      ligand.nonbondingCount -= 2;
    }
  }
}

/** A lone atom fills its three p orbitals by Hund's rule. A bonded atom pairs what it can. */
function countUnpairedElectrons({ bondOrderSum, nonbondingCount }: ValenceShell): number {
  const pElectronCount = nonbondingCount - 2;
  return bondOrderSum === 0 && pElectronCount > 0
    ? Math.min(pElectronCount, 6 - pElectronCount)
    : nonbondingCount % 2;
}

/** The atom with the most neighbours carries the charge. */
function createPlainStructure(graph: MolecularGraph, charge: number): LewisStructure {
  const degrees = graph.neighbors.map(adjacent => adjacent.length);
  const centerIndex = degrees.indexOf(Math.max(...degrees));
  return {
    bonds: graph.edges.map(atoms => ({ atoms, order: 1, isDelocalized: false })),
    formalCharges: degrees.map((_, atomIndex) => (atomIndex === centerIndex ? charge : 0)),
    lonePairCounts: degrees.map(() => 0),
    unpairedElectronCounts: degrees.map(() => 0),
  };
}
