import { scaleProgress, type Task } from '../../task';
import type { SurfacePoint } from '../EnergySurface';
import { connectDownhill, connectThroughSaddle, type ConnectedPath } from './connectPath';
import { findMidpoints } from './midpoints';
import { PoseSampler } from './PoseSampler';
import type { BondOrderSegment, ReactionPlan } from './ReactionPlan';
import { relaxString } from './reactionString';
import { findSaddlePoint } from './saddleSearch';

/** Half-made bonds come first. Looser and then tighter ones follow while there is no path. */
const MIDPOINT_BOND_ORDERS = [0.45, 0.25, 0.7];
const MAX_MIDPOINT_COUNT = 4;
/** Once there is a path, the search for a lower one goes on to this many midpoints times atoms. */
const COMPARISON_BUDGET = 50;
/** Without a path, each bond order gets this many midpoints times atoms. */
const SEARCH_BUDGET = 80;
const MAX_PEAK_COUNT = 2;
/** Saddle points this close in energy count as the same. */
const ENERGY_RESOLUTION_EV = 0.002;
/** The number of stages is not known in advance, so each takes this share of the remaining progress. */
const STAGE_PROGRESS_SHARE = 0.35;

/** Searches from several midpoints for the lowest path, preferring one to the expected products. */
export class PathSearch {
  private bestPath: ConnectedPath | null = null;
  private readonly saddleEnergiesEv: number[] = [];
  private progress = 0;

  constructor(private readonly plan: ReactionPlan) {}

  /** Starts from `pose`, or else from random ones. */
  *findPath(pose?: Float64Array): Task<ConnectedPath | null> {
    const { plan } = this;
    const sampler = new PoseSampler(plan);
    const atomCount = plan.surface.elements.length;
    const midpointCount = Math.min(MAX_MIDPOINT_COUNT, Math.round(SEARCH_BUDGET / atomCount));
    const comparisonCount = Math.floor(COMPARISON_BUDGET / atomCount);
    for (const bondOrder of MIDPOINT_BOND_ORDERS) {
      const poses = pose ? [pose] : yield* sampler.drawPoses();
      const midpoints = yield* this.runStage(findMidpoints(plan, poses, bondOrder));
      for (const [index, midpoint] of midpoints.slice(0, midpointCount).entries()) {
        if (index < comparisonCount || !this.bestPath?.hasExpectedProducts) {
          yield* this.searchString(yield* this.runStage(relaxString(plan, midpoint.positions)));
        }
      }
      if (this.bestPath?.hasExpectedProducts) {
        break;
      }
    }
    return this.bestPath;
  }

  private *searchString(images: SurfacePoint[]): Task<void> {
    for (const peakIndex of findPeakIndices(images).slice(0, MAX_PEAK_COUNT)) {
      this.recordPath(yield* this.runStage(this.searchPeak(images, peakIndex)));
      if (this.bestPath?.hasExpectedProducts) {
        break;
      }
    }
    this.recordPath(yield* connectDownhill(this.plan, images, 'reactants'));
    this.recordPath(yield* connectDownhill(this.plan, images, 'products'));
  }

  private *searchPeak(images: SurfacePoint[], peakIndex: number): Task<ConnectedPath | null> {
    const { plan, saddleEnergiesEv } = this;
    const tangent: BondOrderSegment = [
      plan.measureBondOrders(images[peakIndex - 1].positions),
      plan.measureBondOrders(images[peakIndex + 1].positions),
    ];
    const saddle = yield* findSaddlePoint(plan.surface, images[peakIndex].positions, positions =>
      plan.computeReactionDirection(positions, tangent)
    );
    if (
      !saddle ||
      saddleEnergiesEv.some(energyEv => Math.abs(energyEv - saddle.energyEv) < ENERGY_RESOLUTION_EV)
    ) {
      return null;
    }
    saddleEnergiesEv.push(saddle.energyEv);
    return yield* connectThroughSaddle(plan, saddle);
  }

  private recordPath(path: ConnectedPath | null): void {
    if (path && (!this.bestPath || isBetterPath(path, this.bestPath))) {
      this.bestPath = path;
    }
  }

  private runStage<Result>(stage: Task<Result>): Task<Result> {
    const start = this.progress;
    this.progress += STAGE_PROGRESS_SHARE * (1 - start);
    return scaleProgress(stage, start, this.progress);
  }
}

/** Returns the inner images that lie above both neighbours, the highest first. */
function findPeakIndices(images: SurfacePoint[]): number[] {
  const energies = images.map(image => image.energyEv);
  return [...energies.keys()]
    .slice(1, -1)
    .filter(index => energies[index] > Math.max(energies[index - 1], energies[index + 1]))
    .sort((a, b) => energies[b] - energies[a]);
}

function isBetterPath(path: ConnectedPath, other: ConnectedPath): boolean {
  const getSaddleEnergy = ({ saddle }: ConnectedPath) => saddle?.energyEv ?? -Infinity;
  return path.hasExpectedProducts === other.hasExpectedProducts
    ? getSaddleEnergy(path) < getSaddleEnergy(other)
    : path.hasExpectedProducts;
}
