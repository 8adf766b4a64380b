import { isInRange, type NumericRange } from '@/src/chemistry/limits';
import { createSystem } from '@/src/chemistry/system';
import { computeEnergyCurve } from '@/src/features/reactions/energyCurve';
import type { GuidedReaction } from '@/src/features/reactions/guidedReaction';
import { getReactionSettings } from '@/src/features/reactions/stepConfig';
import { computeBounds } from '@/src/features/viewer/camera/bounds';
import type { Potential } from '@/src/potential/potential';
import { computeMedian } from '@/src/simulation/statistics';

import { checkSuccessRate, type CheckResult } from '../cli/checkResults';
import type { CheckContext } from '../examples/checkContext';
import { simulateSystem } from '../simulate/simulateSystem';
import { findModelBarrierEv, measureGuidedBarrier, type StepRange } from './barriers';
import { getExpectation } from './expectations';
import { hasProducts, runGuidedReaction, type GuidedRun } from './runGuidedReaction';

const MIN_SUCCESS_RATE = 0.95;
const BARRIER_TOLERANCE_EV = 0.3;
/** In Å. The camera frames every atom, and they then also fit the Workspace's default box. */
const MAX_SCENE_RADIUS = 8;

/** Returns one result for each figure of `reaction`. */
export function checkReaction(reaction: GuidedReaction, context: CheckContext): CheckResult[] {
  const { potential, seeds, recordFrame } = context;
  const { id } = reaction.example;
  const { elementarySteps, reactionEnergyEv, claims = [] } = getExpectation(id);
  const allRuns = seeds.map(seed => runGuidedReaction(potential, reaction, seed, recordFrame));
  for (const { seed, failure } of allRuns.filter(run => run.failure !== null)) {
    console.error(`${id}, seed ${seed}, ${failure}`);
  }
  const runs = allRuns.filter(run => run.failure === null);
  const checkRuns = (figure: string, isSatisfied: (run: GuidedRun) => boolean) =>
    checkSuccessRate(figure, runs.filter(isSatisfied).length, seeds.length, MIN_SUCCESS_RATE);

  const results = [checkRuns('Ends in the products', () => true)];
  if (runs.length > 0) {
    results.push(
      checkRuns('Products survive Relax and 1 ps at 300 K', run =>
        areProductsStable(potential, reaction, run)
      ),
      checkRuns(`All atoms stay within ${MAX_SCENE_RADIUS} Å of their centre`, isSceneCompact),
      ...claims.map(claim => checkRuns(claim.statement, claim.isSatisfied)),
      ...elementarySteps.map(steps => checkBarrier(potential, reaction, runs, steps)),
      checkEnergies('Reaction energy, eV', runs.map(getFinalEnergyEv), reactionEnergyEv)
    );
  }
  return results.map(result => ({ ...result, row: { Reaction: id, ...result.row } }));
}

function areProductsStable(
  potential: Potential,
  reaction: GuidedReaction,
  { state, seed }: GuidedRun
): boolean {
  const system = createSystem(state.structure, {
    ...getReactionSettings(reaction),
    targetTemperature: 300,
  });
  const plan = {
    relax: true,
    durationPs: 1,
    seed,
    thermostatEnabled: true,
    frameIntervalSteps: 1000,
  };
  const { status, elements, positions } = simulateSystem(potential, system, plan);
  return (
    status === 'completed' &&
    hasProducts(reaction, { elements, positions: new Float64Array(positions.flat()) })
  );
}

function isSceneCompact({ stepFrames, state }: GuidedRun): boolean {
  const atomIndices = [...state.structure.elements.keys()];
  return stepFrames
    .flat()
    .every(frame => computeBounds(frame.positions, atomIndices).radius <= MAX_SCENE_RADIUS);
}

function getFinalEnergyEv({ state }: GuidedRun): number {
  const curve = computeEnergyCurve(state.energiesEv);
  return curve[curve.length - 1].energyEv;
}

/** The path search starts from the first of `runs`, and its barrier is the target of them all. */
function checkBarrier(
  potential: Potential,
  { example: { charge } }: GuidedReaction,
  runs: GuidedRun[],
  steps: StepRange
): CheckResult {
  const figure = `Barrier in step ${[...new Set(steps)].join(' to ')}, eV`;
  const heightsEv = runs.map(run => measureGuidedBarrier(run, steps, charge).heightEv);
  const modelEv = findModelBarrierEv(potential, runs[0], steps, charge);
  if (modelEv === null) {
    const row = { Figure: figure, Measured: formatEnergies(heightsEv), Target: 'no path found' };
    return { row, hasPassed: false };
  }
  const range = { min: modelEv - BARRIER_TOLERANCE_EV, max: modelEv + BARRIER_TOLERANCE_EV };
  return checkEnergies(figure, heightsEv, range, `${modelEv.toFixed(2)} ± ${BARRIER_TOLERANCE_EV}`);
}

function checkEnergies(
  figure: string,
  energiesEv: number[],
  target: NumericRange,
  targetText = formatRange(target)
): CheckResult {
  const successCount = energiesEv.filter(energyEv => isInRange(energyEv, target)).length;
  return {
    row: { Figure: figure, Measured: formatEnergies(energiesEv), Target: targetText },
    hasPassed: successCount >= MIN_SUCCESS_RATE * energiesEv.length,
  };
}

/** Returns the median and the range. */
function formatEnergies(energiesEv: number[]): string {
  const range = formatRange({ min: Math.min(...energiesEv), max: Math.max(...energiesEv) });
  return `${computeMedian(energiesEv).toFixed(2)} (${range})`;
}

function formatRange({ min, max }: NumericRange): string {
  return `${min.toFixed(2)} to ${max.toFixed(2)}`;
}
