import { formatEquation } from '@/src/chemistry/equation';

import type { Task } from '../../task';
import type { SurfacePoint } from '../EnergySurface';
import { createProfilePoints, type ProfilePoint, type ProfileSample } from '../profile';
import { computeArcFractions } from './arcLength';
import { findLowerConformer, rotateToConformer } from './conformerChange';
import type { ConnectedPath } from './connectPath';
import type { ReactionPlan } from './ReactionPlan';

/** The least spacing of the profile's points, as a fraction of the path. */
const MIN_POINT_SPACING = 0.012;
/** In Å. The move between contact and isolation counts as no longer than this. */
const MAX_SEGMENT_LENGTH = 2;

export interface PathProfile {
  /** False when the path leads to other bonds than the guided ones. */
  hasExpectedProducts: boolean;
  /** Of the molecules of the first and the last point. */
  equation: string;
  /**
   * `value` runs from 0 to 1. The ends are the isolated molecules, and the first has the energy 0.
   * Positions can be interpolated linearly between points.
   */
  points: ProfilePoint[];
  /** Null when there is no barrier. */
  transitionState: {
    pointIndex: number;
    /** The point from which the activation energy is measured. */
    baselineIndex: number;
    /** The magnitude, in cm⁻¹. */
    imaginaryWavenumber: number;
  } | null;
  /** The climb to the transition state, or to the products when they lie higher. At least 0. */
  activationEnergyKjPerMol: number;
  reactionEnergyKjPerMol: number;
}

export function* createPathProfile(plan: ReactionPlan, path: ConnectedPath): Task<PathProfile> {
  const { reactants, products, saddle } = path;
  const lowerProducts = yield* findLowerConformer(plan, products);
  const allPoints = [
    ...(yield* rotateToConformer(plan.surface, reactants, plan.reactants)).reverse(),
    reactants,
    ...path.points,
    products,
    ...(yield* rotateToConformer(plan.surface, products, lowerProducts)),
  ];
  const requiredPoints = [path.points[0], saddle, ...path.points.slice(-1), ...allPoints.slice(-1)];
  const samples = samplePoints(plan, allPoints, requiredPoints);
  const points = yield* createProfilePoints(plan.surface, samples, allPoints[0].energyEv);
  const reactionEnergyKjPerMol = points[points.length - 1].energyKjPerMol;
  const profile = {
    hasExpectedProducts: path.hasExpectedProducts,
    equation: formatEquation({
      reactants: reactants.topology.molecules,
      products: products.topology.molecules,
    }),
    points,
    reactionEnergyKjPerMol,
  };
  if (!saddle) {
    const activationEnergyKjPerMol = Math.max(0, reactionEnergyKjPerMol);
    return { ...profile, transitionState: null, activationEnergyKjPerMol };
  }
  const pointIndex = samples.findIndex(({ point }) => point === saddle);
  const baselineIndex = findBaselineIndex(points.slice(0, pointIndex + 1));
  return {
    ...profile,
    transitionState: { pointIndex, baselineIndex, imaginaryWavenumber: saddle.imaginaryWavenumber },
    activationEnergyKjPerMol:
      Math.max(points[pointIndex].energyKjPerMol, reactionEnergyKjPerMol) -
      points[baselineIndex].energyKjPerMol,
  };
}

/**
 * `ascent` ends at the transition state. Its baseline is the isolated reactants, unless they first
 * settle into a complex: one that holds an ion, or one from which the barrier stays below them.
 */
function findBaselineIndex(ascent: ProfilePoint[]): number {
  const energies = ascent.map(point => point.energyKjPerMol);
  const hasIon = ascent[0].topology.molecules.some(molecule => molecule.charge !== 0);
  const isSubmerged = energies[energies.length - 1] < 0;
  return hasIon || isSubmerged ? energies.indexOf(Math.min(...energies)) : 0;
}

/**
 * Gives each point its fraction of the path, and drops those that crowd. The fraction weighs the
 * change of the guided bonds like all other motion together, so a slow drift does not squeeze the peak.
 */
function samplePoints(
  plan: ReactionPlan,
  points: SurfacePoint[],
  requiredPoints: (SurfacePoint | null)[]
): ProfileSample[] {
  const geometries = points.map(point => point.positions);
  const motionFractions = computeArcFractions(geometries, MAX_SEGMENT_LENGTH);
  const bondFractions = computeArcFractions(geometries.map(item => plan.measureBondOrders(item)));
  const samples = [{ value: 0, point: points[0] }];
  points.forEach((point, index) => {
    const value = (motionFractions[index] + bondFractions[index]) / 2;
    const minSpacing = requiredPoints.includes(point) ? 0 : MIN_POINT_SPACING;
    if (value - samples[samples.length - 1].value > minSpacing) {
      samples.push({ value, point });
    }
  });
  return samples;
}
