import { listNeighbors } from '@/src/chemistry/bonds';
import { getPosition } from '@/src/chemistry/structure';
import { computeTripleProduct, subtractVectors } from '@/src/chemistry/vector';

import { mapTasks, type Task } from '../../task';
import type { SurfacePoint } from '../EnergySurface';
import type { ReactionPlan } from './ReactionPlan';

/** Springs first bring the reactants to these bond orders, at which they keep their shapes. */
const APPROACH_BOND_ORDERS = { form: 0.25, break: 0.7 };
/** In eV/Å. It turns single bonds, but no double bond. */
const MAX_APPROACH_FORCE = 3;
const APPROACH_RELAXATION = { forceTolerance: 0.2, maxStepCount: 30 };
const MIDPOINT_RELAXATION = { forceTolerance: 0.05, maxStepCount: 50 };
/** Midpoints this close in energy count as the same. */
const ENERGY_RESOLUTION_EV = 0.02;

/** Returns distinct geometries in which every guided bond has `bondOrder`, the lowest first. */
export function* findMidpoints(
  plan: ReactionPlan,
  poses: readonly Float64Array[],
  bondOrder: number
): Task<SurfacePoint[]> {
  const approachSurface = plan.restrainSurface(
    plan
      .createSprings(plan.guidedBonds.map(bond => APPROACH_BOND_ORDERS[bond.kind]))
      .map(spring => ({ ...spring, maxForce: MAX_APPROACH_FORCE }))
  );
  const guardedSurface = plan.restrainSurface([]);
  const constraints = plan.createConstraints(plan.guidedBonds.map(() => bondOrder));
  const midpoints = yield* mapTasks(poses, function* (pose) {
    const { positions } = yield* approachSurface.relaxPositions(pose, APPROACH_RELAXATION);
    return yield* guardedSurface.relaxPositions(positions, { ...MIDPOINT_RELAXATION, constraints });
  });
  return midpoints
    .filter(midpoint => !hasInvertedAtom(plan, midpoint.positions))
    .sort((a, b) => a.energyEv - b.energyEv)
    .filter(
      (midpoint, index, sorted) =>
        index === 0 || midpoint.energyEv - sorted[index - 1].energyEv > ENERGY_RESOLUTION_EV
    );
}

/** Whether a tetrahedral atom has become its mirror image, so the path would start elsewhere. */
function hasInvertedAtom(plan: ReactionPlan, positions: Float64Array): boolean {
  const computeVolume = (geometry: Float64Array, cornerIndices: number[]) => {
    const [origin, ...corners] = cornerIndices.map(index => getPosition(geometry, index));
    const [a, b, c] = corners.map(corner => subtractVectors(corner, origin));
    return computeTripleProduct(a, b, c);
  };
  return listNeighbors(plan.surface.elements.length, plan.bondedPairs.reactants.flat())
    .filter(neighbors => neighbors.length === 4)
    .some(
      neighbors =>
        computeVolume(positions, neighbors) * computeVolume(plan.reactants.positions, neighbors) < 0
    );
}
