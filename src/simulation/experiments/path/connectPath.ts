// A string only suggests a path. These functions accept one when free descents confirm its ends.

import { findMinimum } from '@/src/chemistry/editing/findMinimum';

import type { Task } from '../../task';
import { combineArrays } from '../../vectorArrays';
import type { SurfacePoint } from '../EnergySurface';
import { DESCENT_STEP_LENGTH, descendToMinimum } from './descent';
import type { ReactionPlan, ReactionSide } from './ReactionPlan';
import { growString } from './reactionString';
import type { SaddlePoint } from './saddleSearch';
import { hasSameSpecies, separateMolecules, type SeparatedState } from './separation';

/** A rise of up to about kT at room temperature is no barrier. */
const BARRIER_TOLERANCE_EV = 0.03;
/** About 20 kJ/mol, which holds a molecule for under a nanosecond at room temperature. */
const MAX_SHALLOW_WELL_DEPTH_EV = 0.2;
/** The attraction can be too weak to start a descent at the first images of a string. */
const MAX_APPROACH_IMAGE_COUNT = 4;

export interface ConnectedPath {
  reactants: SeparatedState;
  /** From the reactants in contact to the products in contact. */
  points: SurfacePoint[];
  products: SeparatedState;
  /** One of `points`, or null when there is no barrier. */
  saddle: SaddlePoint | null;
  hasExpectedProducts: boolean;
}

/** Descends on both sides of `saddle`. Returns null unless that joins the reactants to products. */
export function* connectThroughSaddle(
  plan: ReactionPlan,
  saddle: SaddlePoint
): Task<ConnectedPath | null> {
  const descendAlongMode = (step: number) =>
    descendToMinimum(plan.surface, combineArrays([saddle.positions, saddle.direction], [1, step]));
  const first = yield* descendAlongMode(-DESCENT_STEP_LENGTH);
  const second = yield* descendAlongMode(DESCENT_STEP_LENGTH);
  const measureExtent = (branch: SurfacePoint[]) =>
    plan.measureExtent(findFarthestPoint(plan, branch).positions);
  const [backward, forward] = [first, second].sort((a, b) => measureExtent(a) - measureExtent(b));
  backward.push(...(yield* leaveShallowWell(plan, getEnd(backward), 'reactants', saddle)));
  const productBranch = yield* extendToProducts(plan, forward, saddle);
  return yield* completePath(plan, [...backward.reverse(), saddle, ...productBranch], saddle);
}

/** Returns the point of `branch` at which the reaction has advanced most. */
function findFarthestPoint(plan: ReactionPlan, branch: SurfacePoint[]): SurfacePoint {
  return findMinimum(branch, point => -plan.measureExtent(point.positions));
}

/**
 * Returns `branch` with the way out of its shallow well, if there is one. A relaxation can leave such
 * a well toward the reactants, and the way out then starts where it turned.
 */
function* extendToProducts(
  plan: ReactionPlan,
  branch: SurfacePoint[],
  saddle: SaddlePoint
): Task<SurfacePoint[]> {
  const hasTurnedBack = isOnSide(plan, getEnd(branch), 'reactants');
  const well = hasTurnedBack ? findFarthestPoint(plan, branch) : getEnd(branch);
  const exit = yield* leaveShallowWell(plan, well, 'products', saddle);
  return exit.length > 0 ? [...branch.slice(0, branch.indexOf(well) + 1), ...exit] : branch;
}

/**
 * A descent can stop in a well that is too shallow to be a product, such as a π complex. Returns the
 * points from there to `side`, or none when `minimum` is on that side or the way is too high.
 */
function* leaveShallowWell(
  plan: ReactionPlan,
  minimum: SurfacePoint,
  side: ReactionSide,
  saddle: SaddlePoint
): Task<SurfacePoint[]> {
  if (isOnSide(plan, minimum, side)) {
    return [];
  }
  const maxEnergyEv = Math.min(saddle.energyEv, minimum.energyEv + MAX_SHALLOW_WELL_DEPTH_EV);
  const ascent: SurfacePoint[] = [];
  for (const positions of yield* growString(plan, minimum.positions, side)) {
    const image = plan.surface.createPoint(positions);
    if (image.energyEv > maxEnergyEv) {
      break;
    }
    const descent = yield* descendToMinimum(plan.surface, positions);
    if (isOnSide(plan, getEnd(descent), side)) {
      return [...ascent, ...descent];
    }
    ascent.push(image);
  }
  return [];
}

/** Returns the path on which the molecules of `side` react by themselves, or null. */
export function* connectDownhill(
  plan: ReactionPlan,
  images: readonly SurfacePoint[],
  side: ReactionSide
): Task<ConnectedPath | null> {
  const orderedImages = side === 'reactants' ? images : [...images].reverse();
  // Ions of opposite charge can overcome the bond guards, and react within the outermost image.
  const startIndex = Math.max(
    0,
    orderedImages.findIndex(image => isOnSide(plan, image, side))
  );
  const approachImages = orderedImages.slice(startIndex, startIndex + MAX_APPROACH_IMAGE_COUNT);
  for (const [index, image] of approachImages.entries()) {
    const approach = approachImages.slice(0, index);
    if (approach.some(point => image.energyEv - point.energyEv > BARRIER_TOLERANCE_EV)) {
      return null;
    }
    const descent = yield* descendToMinimum(plan.surface, image.positions);
    if (!isOnSide(plan, getEnd(descent), side)) {
      const path = yield* completePath(plan, [...approach, ...descent], null);
      return path && !risesAboveEnds(path) ? path : null;
    }
  }
  return null;
}

function risesAboveEnds({ reactants, points, products }: ConnectedPath): boolean {
  const maxEnergyEv = Math.max(reactants.energyEv, products.energyEv) + BARRIER_TOLERANCE_EV;
  return points.some(point => point.energyEv > maxEnergyEv);
}

/** Separates the molecules at both ends of `points`, which may run in either direction. */
function* completePath(
  plan: ReactionPlan,
  points: SurfacePoint[],
  saddle: SaddlePoint | null
): Task<ConnectedPath | null> {
  const first = yield* separateEnd(plan, points[0], saddle !== null);
  const last = yield* separateEnd(plan, getEnd(points), saddle !== null);
  const isReversed = isReactantState(plan, last);
  const [reactants, products] = isReversed ? [last, first] : [first, last];
  const hasExpectedProducts = plan.hasExpectedProducts(products.topology);
  const isRelevant = hasExpectedProducts || plan.hasChangedBond(products.topology);
  if (!isReactantState(plan, reactants) || !isRelevant) {
    return null;
  }
  return {
    reactants,
    points: isReversed ? [...points].reverse() : points,
    products,
    saddle,
    hasExpectedProducts,
  };
}

/** Product ions that attract each other stay together as a salt when they are at a minimum. */
function separateEnd(
  plan: ReactionPlan,
  { positions }: SurfacePoint,
  isMinimum: boolean
): Task<SeparatedState> {
  const { surface } = plan;
  const topology = surface.perceiveTopology(positions);
  if (plan.matchesSide(topology, 'reactants')) {
    return separateMolecules(surface, positions, plan.reactants.topology.molecules);
  }
  const charges = topology.molecules.map(molecule => molecule.charge);
  const isIonPair = isMinimum && Math.min(...charges) < 0 && Math.max(...charges) > 0;
  const wholeSystem = { atomIndices: [...surface.elements.keys()], charge: surface.charge };
  return separateMolecules(surface, positions, isIonPair ? [wholeSystem] : topology.molecules);
}

function getEnd(points: readonly SurfacePoint[]): SurfacePoint {
  return points[points.length - 1];
}

function isOnSide(plan: ReactionPlan, { positions }: SurfacePoint, side: ReactionSide): boolean {
  return plan.matchesSide(plan.surface.perceiveTopology(positions), side);
}

function isReactantState(plan: ReactionPlan, state: SeparatedState): boolean {
  return plan.matchesSide(state.topology, 'reactants') && hasSameSpecies(state, plan.reactants);
}
