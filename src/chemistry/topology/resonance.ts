import type { MolecularGraph } from './types';
import { computeFormalCharge, type ValenceShell } from './valenceShells';

/** In bonds, up to a porphyrin's. The short searches leave few bonds for the costly long ones. */
const RING_SEARCH_LENGTHS = [6, 10, 18];

/** In bonds: how far a charge or an unpaired electron is followed. */
const MAX_SHIFT_LENGTH = 10;

/** The change of a bond's order when electron pairs shift along a path. */
type OrderChange = 1 | -1;

/**
 * Returns the indices of the edges that have another order in an equivalent resonance form. Such a
 * form shifts electron pairs around a ring of 4n + 2 atoms (benzene), or moves a charge or an
 * unpaired electron to another atom of the same element and degree (carboxylate, allyl).
 */
export function findDelocalizedEdges(
  graph: MolecularGraph,
  bondOrders: readonly number[],
  shells: readonly ValenceShell[]
): Set<number> {
  const edgesByAtom = graph.elements.map((): number[] => []);
  graph.edges.forEach((atoms, edge) => atoms.forEach(atom => edgesByAtom[atom].push(edge)));
  const delocalizedEdges = new Set<number>();
  const pathEdges: number[] = [];
  const isBlocked = graph.elements.map(() => false);

  /** Depth-first search over the paths whose bonds alternately gain and lose an order. */
  function extendPath(
    startAtom: number,
    atom: number,
    change: OrderChange,
    maxLength: number
  ): void {
    isBlocked[atom] = true;
    for (const edge of edgesByAtom[atom]) {
      const order = bondOrders[edge] + change;
      if (order < 1 || order > 3) {
        continue;
      }
      const nextAtom = graph.edges[edge][0] + graph.edges[edge][1] - atom;
      const pathLength = pathEdges.push(edge);
      const isEquivalentForm = isBlocked[nextAtom]
        ? nextAtom === startAtom && pathLength > 2 && pathLength % 4 === 2
        : pathLength % 2 === 0 &&
          graph.neighbors[startAtom].length === graph.neighbors[nextAtom].length &&
          canSwapShells(shells[startAtom], shells[nextAtom], change);
      if (isEquivalentForm) {
        pathEdges.forEach(pathEdge => delocalizedEdges.add(pathEdge));
      }
      if (!isBlocked[nextAtom] && pathLength < maxLength) {
        extendPath(startAtom, nextAtom, change === 1 ? -1 : 1, maxLength);
      }
      pathEdges.pop();
    }
    isBlocked[atom] = false;
  }

  shells.forEach((shell, atom) => {
    if (isChargedOrRadical(shell)) {
      extendPath(atom, atom, 1, MAX_SHIFT_LENGTH);
      extendPath(atom, atom, -1, MAX_SHIFT_LENGTH);
    }
  });
  const isRingCandidate = (atom: number) =>
    !isBlocked[atom] && edgesByAtom[atom].some(edge => bondOrders[edge] > 1);
  for (const maxLength of RING_SEARCH_LENGTHS) {
    isBlocked.fill(false);
    graph.edges.forEach(([a, b], edge) => {
      if (!delocalizedEdges.has(edge) && isRingCandidate(a) && isRingCandidate(b)) {
        extendPath(a, a, -1, maxLength);
        // Every ring through `a` is now known, so the later searches skip it.
        isBlocked[a] = true;
      }
    });
  }
  return delocalizedEdges;
}

function isChargedOrRadical(shell: ValenceShell): boolean {
  return computeFormalCharge(shell) !== 0 || shell.nonbondingCount % 2 === 1;
}

function canSwapShells(start: ValenceShell, end: ValenceShell, endChange: OrderChange): boolean {
  return (
    start.element === end.element &&
    end.bondOrderSum + endChange === start.bondOrderSum &&
    isChargedOrRadical(start) &&
    !isChargedOrRadical(end)
  );
}
