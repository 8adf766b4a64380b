import { BOND_FACTOR, findCovalentPairs, listNeighbors } from '../bonds';
import type { ElementSymbol } from '../elements';
import type { Structure } from '../structure';

/** An atom other than hydrogen, with the hydrogens that are written beside it. */
interface AtomGroup {
  element: ElementSymbol;
  hydrogenCount: number;
}

/**
 * Whether `writtenElements` is a condensed formula of `structure`, as `CH3CH2OH` is of ethanol and
 * not of dimethyl ether. Such a formula lists the atom groups in a depth-first order of the bonds.
 * Both parameters must have the same Hill formula.
 */
export function matchesCondensedFormula(
  structure: Structure,
  writtenElements: readonly ElementSymbol[]
): boolean {
  const { elements } = structure;
  const neighbors = listNeighbors(elements.length, findCovalentPairs(structure, BOND_FACTOR));
  const groups = groupHydrogens(writtenElements);
  const isHydrogen = (atomIndex: number) => elements[atomIndex] === 'H';

  function canContinueAt(atomIndex: number, previousIndices: readonly number[]): boolean {
    const { element, hydrogenCount } = groups[previousIndices.length];
    if (
      elements[atomIndex] !== element ||
      neighbors[atomIndex].filter(isHydrogen).length !== hydrogenCount
    ) {
      return false;
    }
    // The search continues from the latest atom that has an unvisited neighbour.
    const visitedIndices = [atomIndex, ...previousIndices];
    const isUnvisited = (index: number) => !isHydrogen(index) && !visitedIndices.includes(index);
    const parentIndex = visitedIndices.find(index => neighbors[index].some(isUnvisited));
    return parentIndex === undefined
      ? visitedIndices.length === groups.length
      : neighbors[parentIndex]
          .filter(isUnvisited)
          .some(index => canContinueAt(index, visitedIndices));
  }

  return groups.length > 0 && elements.some((_, atomIndex) => canContinueAt(atomIndex, []));
}

/** A hydrogen belongs to the preceding atom. Leading hydrogens belong to the first, as in `HOCl`. */
function groupHydrogens(elements: readonly ElementSymbol[]): AtomGroup[] {
  const centerIndices = [...elements.keys()].filter(index => elements[index] !== 'H');
  return centerIndices.map((centerIndex, groupIndex) => {
    const startIndex = groupIndex === 0 ? 0 : centerIndex;
    const endIndex = centerIndices[groupIndex + 1] ?? elements.length;
    return { element: elements[centerIndex], hydrogenCount: endIndex - startIndex - 1 };
  });
}
