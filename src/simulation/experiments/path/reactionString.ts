// The string method, with the guided bonds' orders as its coordinates: each image relaxes across the
// string but not along it, and the images are then spaced evenly again.

import { listNeighbors } from '@/src/chemistry/bonds';

import { moveOntoConstraints } from '../../constraints';
import { FireMinimizer } from '../../FireMinimizer';
import type { Task } from '../../task';
import {
  combineArrays,
  computeMaxNorm,
  createOrthonormalBasis,
  removeProjections,
} from '../../vectorArrays';
import { findComponentsByAtom, includesPair } from '../bondGraph';
import type { SurfacePoint } from '../EnergySurface';
import type { PairRestraint } from '../pairRestraints';
import { computeArcFractions } from './arcLength';
import type { BondOrderSegment, ReactionPlan, ReactionSide } from './ReactionPlan';

const SEGMENT_COUNT = 14;
const SWEEP_COUNT = 5;
const IMAGE_RELAXATION = { forceTolerance: 0.08, maxStepCount: 15 };
/** In eV/Å². Springs slow an image's sideways drift. Stiffer ones would upset the minimiser. */
const STIFFNESS_PER_BOND_ORDER = 12;
const END_RELAXATION = { forceTolerance: 0.05, maxStepCount: 40 };
/** The order that stands for an absent bond, at 1.8 Å beyond its length. */
const ABSENT_BOND_ORDER = 0.04;
/** The highest order of an absent bond within one molecule, whose frame may hold the atoms close. */
const MAX_INTRAMOLECULAR_ORDER = 0.25;

/** Returns images from the reactants to the products, in the valley that holds `midpoint`. */
export function* relaxString(plan: ReactionPlan, midpoint: Float64Array): Task<SurfacePoint[]> {
  let images = [
    ...(yield* growString(plan, midpoint, 'reactants')).reverse(),
    midpoint,
    ...(yield* growString(plan, midpoint, 'products')),
  ];
  for (let sweepIndex = 0; sweepIndex < SWEEP_COUNT; sweepIndex++) {
    yield (sweepIndex + 1) / (SWEEP_COUNT + 1);
    images = yield* sweepString(plan, images);
  }
  return images.map(positions => plan.surface.createPoint(positions));
}

/** Returns the guided bonds' orders on `side`. */
function* findStringEnd(
  plan: ReactionPlan,
  midpoint: Float64Array,
  side: ReactionSide
): Task<Float64Array> {
  const pairs = plan.bondedPairs[side];
  const atomCount = plan.surface.elements.length;
  const neighbors = listNeighbors(atomCount, pairs.flat());
  const molecules = findComponentsByAtom(atomCount, pairs);
  const createSprings = (isUnbounded: (a: number, b: number) => boolean): PairRestraint[] => {
    const orders = plan.guidedBonds.map(({ atoms }) => {
      if (includesPair(pairs, atoms)) {
        return 1;
      }
      return isUnbounded(...atoms) ? MAX_INTRAMOLECULAR_ORDER : ABSENT_BOND_ORDER;
    });
    return plan
      .createSprings(orders)
      .map((spring, index) =>
        orders[index] === MAX_INTRAMOLECULAR_ORDER ? { ...spring, maxDistance: Infinity } : spring
      );
  };
  // The first stage opens a ring wide enough to stay open, and the second removes that strain.
  const stages = [
    createSprings((a, b) => neighbors[a].some(index => neighbors[b].includes(index))),
    createSprings((a, b) => molecules[a] === molecules[b]),
  ];
  let positions = midpoint;
  for (const springs of stages) {
    ({ positions } = yield* plan
      .restrainSurface(springs)
      .relaxPositions(positions, END_RELAXATION));
  }
  return plan.measureBondOrders(positions);
}

/** Returns the images from after `midpoint` to `side`, each relaxed from the previous one. */
export function* growString(
  plan: ReactionPlan,
  midpoint: Float64Array,
  side: ReactionSide
): Task<Float64Array[]> {
  const endOrders = yield* findStringEnd(plan, midpoint, side);
  const midpointOrders = plan.measureBondOrders(midpoint);
  const images = [midpoint];
  for (let index = 1; index <= SEGMENT_COUNT / 2; index++) {
    const fraction = (2 * index) / SEGMENT_COUNT;
    const orders = combineArrays([midpointOrders, endOrders], [1 - fraction, fraction]);
    images.push(yield* relaxImage(plan, images[index - 1], orders, [midpointOrders, endOrders]));
  }
  return images.slice(1);
}

/** Spaces the inner images evenly in bond order, and relaxes each. */
function* sweepString(plan: ReactionPlan, images: Float64Array[]): Task<Float64Array[]> {
  const orders = images.map(positions => plan.measureBondOrders(positions));
  const arcFractions = computeArcFractions(orders);
  const nextImages = [...images];
  for (let index = 1; index < SEGMENT_COUNT; index++) {
    const target = index / SEGMENT_COUNT;
    const upper = arcFractions.findIndex(fraction => fraction >= target);
    const lower = upper - 1;
    const weight = (target - arcFractions[lower]) / (arcFractions[upper] - arcFractions[lower]);
    const targetOrders = combineArrays([orders[lower], orders[upper]], [1 - weight, weight]);
    nextImages[index] = yield* relaxImage(
      plan,
      images[weight < 0.5 ? lower : upper],
      targetOrders,
      [orders[lower], orders[upper]]
    );
  }
  return nextImages;
}

/** Moves to `bondOrders`, and relaxes in every direction but that of `tangent`. */
function* relaxImage(
  plan: ReactionPlan,
  initialPositions: Float64Array,
  bondOrders: Float64Array,
  tangent: BondOrderSegment
): Task<Float64Array> {
  const surface = plan.restrainSurface(
    plan.createSprings(bondOrders).map((spring, index) => ({
      ...spring,
      stiffness: STIFFNESS_PER_BOND_ORDER * bondOrders[index],
    }))
  );
  const positions = initialPositions.slice();
  moveOntoConstraints(
    { elements: surface.elements, positions },
    plan.createConstraints(bondOrders)
  );
  const minimizer = new FireMinimizer(surface.elements);
  for (let stepIndex = 0; stepIndex < IMAGE_RELAXATION.maxStepCount; stepIndex++) {
    const direction = plan.computeReactionDirection(positions, tangent);
    const excludedDirections = createOrthonormalBasis([direction]);
    const { forces } = surface.evaluatePositions(positions);
    removeProjections(forces, excludedDirections);
    if (computeMaxNorm(forces) < IMAGE_RELAXATION.forceTolerance) {
      break;
    }
    minimizer.advancePositions(positions, forces, { excludedDirections });
    yield;
  }
  return positions;
}
