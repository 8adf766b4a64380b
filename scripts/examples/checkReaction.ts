import { isInRange, type NumericRange } from '@/src/chemistry/limits';
import { createSystem } from '@/src/chemistry/system';
import { parseTrustedXyz } from '@/src/chemistry/xyz';
import { computeEnergyCurve } from '@/src/features/reactions/energyCurve';
import type { GuidedReaction } from '@/src/features/reactions/guidedReaction';
import { getReactionSettings } from '@/src/features/reactions/stepConfig';
import type { Potential } from '@/src/potential/potential';
import { computeMedian } from '@/src/simulation/statistics';

import { checkSuccessRate, type CheckResult } from '../cli/checkResults';
import { simulateSystem } from '../simulate/simulateSystem';
import type { CheckContext } from './checkContext';
import { countSuccessfulRuns, MIN_EXAMPLE_SUCCESS_RATE } from './checkExample';
import { CLAIMS } from './claims';
import { isPyramidInverted } from './measurements';
import { hasProducts, runGuidedReaction, type GuidedRun } from './runGuidedReaction';

const MIN_GUIDED_SUCCESS_RATE = 0.95;

/** By example id, in eV. */
const ENERGY_TARGETS: Partial<Record<string, { barrier: NumericRange; reaction: NumericRange }>> = {
  'diels-alder': { barrier: { min: 0.7, max: 1.3 }, reaction: { min: -2.3, max: -1.6 } },
};

/** Returns one result for each figure of `reaction`. */
export function checkReaction(reaction: GuidedReaction, context: CheckContext): CheckResult[] {
  return [...checkGuidedRuns(reaction, context), ...checkUnguidedRuns(reaction, context)].map(
    result => ({ ...result, row: { Reaction: reaction.example.id, ...result.row } })
  );
}

function checkGuidedRuns(reaction: GuidedReaction, context: CheckContext): CheckResult[] {
  const { potential, seeds, recordFrame } = context;
  const { id } = reaction.example;
  const runs = seeds.map(seed => runGuidedReaction(potential, reaction, seed, recordFrame));
  for (const { seed, failure } of runs.filter(run => run.failure !== null)) {
    console.error(`${id}, seed ${seed}, ${failure}`);
  }
  const completedRuns = runs.filter(run => run.failure === null);
  const stableRuns = completedRuns.filter(run => areProductsStable(potential, reaction, run));
  const curves = completedRuns.map(run =>
    computeEnergyCurve(run.state.energiesEv).map(point => point.energyEv)
  );
  const highestEnergiesEv = curves.map(curve => Math.max(...curve));
  const finalEnergiesEv = curves.map(curve => curve[curve.length - 1]);

  const checkRunCount = (figure: string, successfulRuns: GuidedRun[]) =>
    checkSuccessRate(figure, successfulRuns.length, seeds.length, MIN_GUIDED_SUCCESS_RATE);
  const results = [
    checkRunCount('Ends in the products', completedRuns),
    checkRunCount('Products survive Relax and 1 ps at 300 K', stableRuns),
    checkEnergy('Highest point, eV', highestEnergiesEv, ENERGY_TARGETS[id]?.barrier),
    checkEnergy('Reaction energy, eV', finalEnergiesEv, ENERGY_TARGETS[id]?.reaction),
  ];
  if (id === 'sn2') {
    const reactants = parseTrustedXyz(reaction.xyz);
    const invertedRuns = completedRuns.filter(run =>
      isPyramidInverted(run.state.structure, reactants)
    );
    results.push(checkRunCount('The carbon is inverted', invertedRuns));
  }
  return results;
}

/** Returns no result for a reaction whose card claims nothing about a free run. */
function checkUnguidedRuns({ example }: GuidedReaction, context: CheckContext): CheckResult[] {
  const claim = CLAIMS[example.id];
  if (!claim) {
    return [];
  }
  const successCount = countSuccessfulRuns(example, claim, { ...context, recordFrame: () => {} });
  const figure = `Unguided, within ${claim.durationPs} ps: ${claim.statement}`;
  return [checkSuccessRate(figure, successCount, context.seeds.length, MIN_EXAMPLE_SUCCESS_RATE)];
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

/** Reports the median and the range over the seeds, and compares the median with `target`. */
function checkEnergy(figure: string, energiesEv: number[], target?: NumericRange): CheckResult {
  const targetText = target ? formatRange(target) : '';
  if (energiesEv.length === 0) {
    return {
      row: { Figure: figure, Measured: 'no run completed', Target: targetText },
      hasPassed: false,
    };
  }
  const medianEv = computeMedian(energiesEv);
  const range = formatRange({ min: Math.min(...energiesEv), max: Math.max(...energiesEv) });
  return {
    row: { Figure: figure, Measured: `${medianEv.toFixed(2)} (${range})`, Target: targetText },
    hasPassed: target === undefined || isInRange(medianEv, target),
  };
}

function formatRange({ min, max }: NumericRange): string {
  return `${min.toFixed(2)} to ${max.toFixed(2)}`;
}
