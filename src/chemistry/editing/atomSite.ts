import { listNeighbors } from '../bonds';
import { ELEMENTS, type ElementSymbol } from '../elements';
import { getAtomPosition, type SystemState } from '../system';
import {
  addScaledVector,
  computeCrossProduct,
  computeDotProduct,
  computeLength,
  normalizeVector,
  subtractVectors,
  type Vector3,
} from '../vector';
import { findPerpendicular, rotateToward } from './bondDirections';
import { isInsideBox } from './box';
import { findMinimum } from './findMinimum';
import { findIntendedBonds, MAX_NEW_BOND_LENGTH, MAX_TRIANGLE_BOND_LENGTH } from './intendedBonds';

// Lengths are in Å.
const PLACEMENT_DISTANCE = 1.5;
/** Atoms within this distance of the anchor influence the site. */
const OBSTACLE_RADIUS = 4.5;
/** A tap this near to the anchor's centre on screen has no direction. */
const CENTER_TAP_RADIUS = 0.3;
/** Two atoms that are nearer than this on screen hide each other. */
const MIN_SCREEN_SEPARATION = 0.6;
/** A terminal atom is the anchor only when it is this much nearer to the tap than its neighbour. */
const TERMINAL_ATOM_MARGIN = 0.3;
const MIN_RING_BOND_LENGTH = 1;

/** Out of the screen plane. At ±55° the new atom still appears 0.86 Å from its anchor. */
const TILTS_RADIANS = [0, 20, -20, 35, -35, 45, -45, 55, -55].map(
  degrees => (degrees * Math.PI) / 180
);
const AZIMUTHS_RADIANS = Array.from({ length: 12 }, (_, index) => (index * Math.PI) / 6);

// The terms of a site's cost. A bond angle of 90° costs 0.11.
const TILT_COST = 0.1;
const CONTACT_COST = 1;
const RING_CLOSURE_COST = -1;
const HIDDEN_COST = 1;
const OUTSIDE_BOX_COST = 10;
const IDEAL_ANGLE_COSINE = -1 / 3;

/** A tap near an existing atom. */
export interface AtomTap {
  /** The atom nearest to the tap on screen. */
  nearestAtomIndex: number;
  position: Vector3;
  /** The unit vector from the tap toward the camera. */
  viewDirection: Vector3;
  screenNormal: Vector3;
}

export interface AtomSite {
  anchorIndex: number;
  position: Vector3;
}

/**
 * Returns the site PLACEMENT_DISTANCE from its anchor in the tap's direction on screen, at the depth
 * where the atom is visible and clear of the anchor's other bonds.
 */
export function findAtomSite(system: SystemState, element: ElementSymbol, tap: AtomTap): AtomSite {
  const neighbors = listNeighbors(system.atoms.length, findIntendedBonds(system.atoms));
  const anchorIndex = selectAnchor(system, neighbors, tap);
  const anchor = getAtomPosition(system.atoms[anchorIndex]);
  const toTap = projectOntoScreen(subtractVectors(tap.position, anchor), tap);
  const hasDirection = computeLength(toTap) >= CENTER_TAP_RADIUS;
  const canJoinRing = hasDirection && ELEMENTS[element].valence > 1;
  const obstacles = listObstacles(system, neighbors, anchorIndex, canJoinRing);
  const computeSite = (direction: Vector3) =>
    addScaledVector(anchor, direction, PLACEMENT_DISTANCE);
  const bestDirection = findMinimum(
    listDirections(toTap, tap, hasDirection ? [0] : AZIMUTHS_RADIANS),
    direction =>
      computeAngleCost(direction, obstacles) +
      computeContactCost(direction, obstacles) +
      computeViewCost(direction, obstacles, tap) +
      (isInsideBox(computeSite(direction), system) ? 0 : OUTSIDE_BOX_COST)
  );
  return { anchorIndex, position: computeSite(bestDirection) };
}

/** A ligand that points at the camera appears nearer to a tap beside its central atom than it is. */
function selectAnchor({ atoms }: SystemState, neighbors: number[][], tap: AtomTap): number {
  const { nearestAtomIndex } = tap;
  const isTerminal = (atomIndex: number) => ELEMENTS[atoms[atomIndex].element].valence === 1;
  if (neighbors[nearestAtomIndex].length !== 1) {
    return nearestAtomIndex;
  }
  const [centerIndex] = neighbors[nearestAtomIndex];
  if (
    !isTerminal(nearestAtomIndex) ||
    atoms[centerIndex].element === atoms[nearestAtomIndex].element
  ) {
    return nearestAtomIndex;
  }
  const center = getAtomPosition(atoms[centerIndex]);
  const toTap = projectOntoScreen(subtractVectors(tap.position, center), tap);
  const toLigand = subtractVectors(getAtomPosition(atoms[nearestAtomIndex]), center);
  const ligandDistance = computeLength(subtractVectors(toTap, toLigand));
  return ligandDistance + TERMINAL_ATOM_MARGIN < computeLength(toTap)
    ? nearestAtomIndex
    : centerIndex;
}

/** Without a tilt, a direction is parallel to the screen, so a drawn ring is exactly planar. */
function listDirections(
  toTap: Vector3,
  { viewDirection, screenNormal }: AtomTap,
  azimuths: readonly number[]
): Vector3[] {
  const tapDirection = normalizeVector(toTap, findPerpendicular(screenNormal));
  const sideDirection = computeCrossProduct(screenNormal, tapDirection);
  return azimuths
    .map(azimuth => rotateToward(tapDirection, sideDirection, azimuth))
    .flatMap(direction =>
      TILTS_RADIANS.map(tilt => normalizeVector(rotateToward(direction, viewDirection, tilt)))
    );
}

interface Obstacle {
  /** From the anchor. */
  offset: Vector3;
  isBondedToAnchor: boolean;
  /** Whether it and the new atom both have a free valence, and it is not one of several ligands. */
  canCloseRing: boolean;
}

function listObstacles(
  { atoms }: SystemState,
  neighbors: number[][],
  anchorIndex: number,
  canJoinRing: boolean
): Obstacle[] {
  const anchor = getAtomPosition(atoms[anchorIndex]);
  return atoms.flatMap((atom, atomIndex) => {
    const offset = subtractVectors(getAtomPosition(atom), anchor);
    if (atomIndex === anchorIndex || computeLength(offset) > OBSTACLE_RADIUS) {
      return [];
    }
    const hasFreeValence = neighbors[atomIndex].length < ELEMENTS[atom.element].valence;
    const isBondedToAnchor = neighbors[anchorIndex].includes(atomIndex);
    const isLigand = isBondedToAnchor && neighbors[anchorIndex].length > 1;
    const canCloseRing = canJoinRing && hasFreeValence && !isLigand;
    return { offset, isBondedToAnchor, canCloseRing };
  });
}

/** A second bond may be straight, which keeps a chain or a ring in the plane where it is drawn. */
function computeAngleCost(direction: Vector3, obstacles: readonly Obstacle[]): number {
  const deviations = obstacles
    .filter(obstacle => obstacle.isBondedToAnchor)
    .map(
      ({ offset }) => computeDotProduct(direction, normalizeVector(offset)) - IDEAL_ANGLE_COSINE
    );
  return deviations
    .filter(deviation => deviation > 0 || deviations.length > 1)
    .reduce((sum, deviation) => sum + deviation ** 2, 0);
}

function computeContactCost(direction: Vector3, obstacles: readonly Obstacle[]): number {
  let cost = 0;
  let closesRing = false;
  for (const { offset, isBondedToAnchor, canCloseRing } of obstacles) {
    const distance = computeLength(addScaledVector(offset, direction, -PLACEMENT_DISTANCE));
    if (!canCloseRing || distance < MIN_RING_BOND_LENGTH) {
      cost += CONTACT_COST * (PLACEMENT_DISTANCE / distance) ** 6;
    } else if (distance < (isBondedToAnchor ? MAX_TRIANGLE_BOND_LENGTH : MAX_NEW_BOND_LENGTH)) {
      closesRing = true;
    }
  }
  return closesRing ? cost + RING_CLOSURE_COST : cost;
}

function computeViewCost(direction: Vector3, obstacles: readonly Obstacle[], tap: AtomTap): number {
  const isHidden = obstacles.some(({ offset }) => {
    const separation = addScaledVector(offset, direction, -PLACEMENT_DISTANCE);
    return computeLength(projectOntoScreen(separation, tap)) < MIN_SCREEN_SEPARATION;
  });
  return (
    TILT_COST * computeDotProduct(direction, tap.screenNormal) ** 2 + (isHidden ? HIDDEN_COST : 0)
  );
}

/** Projects along the line of sight. */
function projectOntoScreen(vector: Vector3, { viewDirection, screenNormal }: AtomTap): Vector3 {
  const depth =
    computeDotProduct(vector, screenNormal) / computeDotProduct(viewDirection, screenNormal);
  return addScaledVector(vector, viewDirection, -depth);
}
