import { listNeighbors } from '../bonds';
import { ELEMENTS, type ElementSymbol } from '../elements';
import { formatComposition } from '../equation';
import { MAX_ATOM_COUNT, MIN_ATOM_DISTANCE } from '../limits';
import { groupBySpecies } from '../species';
import { getAtomPosition, type SystemState } from '../system';
import { listAtomIndices, type Molecule } from '../topology';
import {
  addScaledVector,
  computeSquaredDistance,
  normalizeVector,
  subtractVectors,
  type Vector3,
} from '../vector';
import { appendAnchoredAtoms } from './atoms';
import type { AtomSite } from './atomSite';
import { listBondArrangements, listConeDirections, TETRAHEDRAL, TRIGONAL } from './bondDirections';
import { isInsideBox } from './box';
import { findMinimum } from './findMinimum';
import { findIntendedBonds } from './intendedBonds';
import { refuseEdit, type EditResult } from './result';

/** Atoms within this distance in Å of the heavy atom influence where its hydrogens go. */
const OBSTACLE_RADIUS = 2.8;

/** The cost of a site is the sum of 1/r⁴ over the obstacles, with r in Å. */
const OVERLAP_COST = 1 / MIN_ATOM_DISTANCE ** 4;
const OUTSIDE_BOX_COST = 1;

/** A hydrogen whose ideal site is occupied deviates from it by this angle. */
const DEVIATION_RADIANS = Math.PI / 4;

/** A longer equation would not fit in a toast. */
const MAX_LISTED_SPECIES_COUNT = 3;

/** Adds hydrogens until every heavy atom has as many bonded neighbours as its usual valence. */
export function addHydrogens(system: SystemState): EditResult {
  const { atoms } = system;
  const neighbors = listNeighbors(atoms.length, findIntendedBonds(atoms));
  const missingCounts = atoms.map(({ element }, atomIndex) =>
    element === 'H' ? 0 : Math.max(0, ELEMENTS[element].valence - neighbors[atomIndex].length)
  );
  const addedCount = missingCounts.reduce((sum, count) => sum + count, 0);
  if (addedCount === 0) {
    return refuseEdit('valencesFilled');
  }
  if (atoms.length + addedCount > MAX_ATOM_COUNT) {
    return refuseEdit('tooManyAtoms');
  }

  // Each hydrogen joins `positions`, so the later ones avoid it.
  const positions = atoms.map(getAtomPosition);
  const sites: AtomSite[] = [];
  missingCounts.forEach((missingCount, anchorIndex) => {
    if (missingCount > 0) {
      const addedPositions = findHydrogenSites(
        system,
        anchorIndex,
        neighbors[anchorIndex],
        positions
      );
      positions.push(...addedPositions);
      sites.push(...addedPositions.map(position => ({ anchorIndex, position })));
    }
  });
  return appendAnchoredAtoms(system, 'H', sites);
}

/** Returns a message such as `Added 6 H: C₂O → C₂H₅OH`, with only the molecules that changed. */
export function describeAddedHydrogens(before: Molecule[], after: Molecule[]): string {
  const previousAtomCount = listAtomIndices(before).length;
  const products = after.filter(({ atomIndices }) =>
    atomIndices.some(atomIndex => atomIndex >= previousAtomCount)
  );
  const productAtoms = listAtomIndices(products);
  const reactants = before.filter(({ atomIndices }) => productAtoms.includes(atomIndices[0]));
  const summary = `Added ${listAtomIndices(after).length - previousAtomCount} H`;
  return groupBySpecies(reactants).length > MAX_LISTED_SPECIES_COUNT
    ? `${summary} to ${reactants.length} molecules`
    : `${summary}: ${formatComposition(reactants)} → ${formatComposition(products)}`;
}

/** Returns the least crowded positions that complete the valence of one heavy atom. */
function findHydrogenSites(
  system: SystemState,
  atomIndex: number,
  neighborIndices: readonly number[],
  positions: readonly Vector3[]
): Vector3[] {
  const { element } = system.atoms[atomIndex];
  const center = positions[atomIndex];
  const bondLength = getHydrogenBondLength(element);
  const obstacles = findObstacles(center, positions);
  const computeSite = (direction: Vector3) => addScaledVector(center, direction, bondLength);
  const computeCost = (direction: Vector3) =>
    computeSiteCost(computeSite(direction), obstacles, system);

  const arrangements = listBondArrangements(
    neighborIndices.map(index => normalizeVector(subtractVectors(positions[index], center))),
    ELEMENTS[element].valence - neighborIndices.length,
    element === 'B' ? TRIGONAL : TETRAHEDRAL
  );
  const directions = findMinimum(arrangements, arrangement =>
    arrangement.reduce((sum, direction) => sum + computeCost(direction), 0)
  );
  return directions
    .map(direction =>
      computeCost(direction) < OVERLAP_COST
        ? direction
        : findMinimum(listConeDirections(direction, DEVIATION_RADIANS), computeCost)
    )
    .map(computeSite);
}

function findObstacles(center: Vector3, positions: readonly Vector3[]): Vector3[] {
  // Comparing x first spares most of the distance calls, which are slow on Hermes.
  const minX = center[0] - OBSTACLE_RADIUS;
  const maxX = center[0] + OBSTACLE_RADIUS;
  return positions.filter(
    position =>
      position[0] > minX &&
      position[0] < maxX &&
      position !== center &&
      computeSquaredDistance(position, center) < OBSTACLE_RADIUS * OBSTACLE_RADIUS
  );
}

/** Returns a starting length within 1.0–1.1 Å for every element; Relax or Run finds the true one. */
function getHydrogenBondLength(element: ElementSymbol): number {
  return element === 'N' || element === 'O' || element === 'F' ? 1.01 : 1.09;
}

function computeSiteCost(site: Vector3, obstacles: readonly Vector3[], system: SystemState) {
  let cost = isInsideBox(site, system) ? 0 : OUTSIDE_BOX_COST;
  for (const obstacle of obstacles) {
    const squaredDistance = computeSquaredDistance(site, obstacle);
    cost += 1 / (squaredDistance * squaredDistance);
  }
  return cost;
}
