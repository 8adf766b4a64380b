import { isInRange, type NumericRange } from '@/src/chemistry/limits';
import type { Structure } from '@/src/chemistry/structure';
import { createSystem } from '@/src/chemistry/system';
import { parseTrustedXyz } from '@/src/chemistry/xyz';
import { computeEnergyCurve } from '@/src/features/reactions/energyCurve';
import type { GuidedReaction } from '@/src/features/reactions/guidedReaction';
import { getReactionSettings } from '@/src/features/reactions/stepConfig';
import type { Potential } from '@/src/potential/potential';

import { computeMedian } from '../bench/statistics';
import { simulateSystem } from '../simulate/simulateSystem';
import type { CheckContext, CheckResult } from './checkCommand';
import { countSuccessfulRuns, MIN_EXAMPLE_SUCCESS_RATE } from './checkExample';
import { CLAIMS } from './claims';
import { isPyramidInverted } from './measurements';
import { hasProducts, runGuidedReaction } from './runGuidedReaction';

const MIN_GUIDED_SUCCESS_RATE = 0.95;
const DIELS_ALDER_BARRIER_EV = { min: 0.7, max: 1.3 };
const DIELS_ALDER_REACTION_ENERGY_EV = { min: -2.3, max: -1.6 };

/** Returns one result for each figure of `reaction`. */
export function checkReaction(reaction: GuidedReaction, context: CheckContext): CheckResult[] {
  const { potential, seeds, recordFrame } = context;
  const { id } = reaction.example;
  const runs = seeds.map(seed => ({
    seed,
    ...runGuidedReaction(potential, reaction, seed, recordFrame),
  }));
  for (const { seed, failure } of runs.filter(run => run.failure !== null)) {
    console.error(`  seed ${seed}, ${failure}`);
  }
  const completedRuns = runs.filter(run => run.failure === null);
  const stableRuns = completedRuns.filter(run =>
    areProductsStable(potential, reaction, run.state.structure, run.seed)
  );
  const curves = completedRuns.map(run =>
    computeEnergyCurve(run.state.energiesEv).map(point => point.energyEv)
  );
  const isDielsAlder = id === 'diels-alder';

  const results = [
    reportCount('Ends in the products', completedRuns.length, seeds.length),
    reportCount('Products survive Relax and 1 ps at 300 K', stableRuns.length, seeds.length),
    reportEnergy(
      'Highest point, eV',
      curves.map(curve => Math.max(...curve)),
      isDielsAlder ? DIELS_ALDER_BARRIER_EV : undefined
    ),
    reportEnergy(
      'Reaction energy, eV',
      curves.map(curve => curve[curve.length - 1]),
      isDielsAlder ? DIELS_ALDER_REACTION_ENERGY_EV : undefined
    ),
  ];
  if (id === 'sn2') {
    const reactants = parseTrustedXyz(reaction.xyz);
    const invertedRuns = completedRuns.filter(run =>
      isPyramidInverted(run.state.structure, reactants)
    );
    results.push(reportCount('The carbon is inverted', invertedRuns.length, seeds.length));
  }
  const claim = CLAIMS[id];
  if (claim) {
    const successCount = countSuccessfulRuns(reaction.example, claim, {
      ...context,
      recordFrame: () => {},
    });
    const label = `Unguided, within ${claim.durationPs} ps: ${claim.statement}`;
    results.push(reportCount(label, successCount, seeds.length, MIN_EXAMPLE_SUCCESS_RATE));
  }
  return results.map(result => ({ ...result, row: { Reaction: id, ...result.row } }));
}

function areProductsStable(
  potential: Potential,
  reaction: GuidedReaction,
  products: Structure,
  seed: number
): boolean {
  const system = createSystem(products, {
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

function reportCount(
  label: string,
  successCount: number,
  seedCount: number,
  minRate = MIN_GUIDED_SUCCESS_RATE
): CheckResult {
  const minCount = Math.ceil(minRate * seedCount);
  return {
    row: { Figure: label, Measured: `${successCount} of ${seedCount}`, Target: `≥ ${minCount}` },
    hasPassed: successCount >= minCount,
  };
}

/** Reports the median and the range over the seeds, and compares the median with `target`. */
function reportEnergy(label: string, energiesEv: number[], target?: NumericRange): CheckResult {
  const targetText = target ? formatRange(target) : '';
  if (energiesEv.length === 0) {
    return {
      row: { Figure: label, Measured: 'no run completed', Target: targetText },
      hasPassed: false,
    };
  }
  const medianEv = computeMedian(energiesEv);
  const range = formatRange({ min: Math.min(...energiesEv), max: Math.max(...energiesEv) });
  return {
    row: { Figure: label, Measured: `${medianEv.toFixed(2)} (${range})`, Target: targetText },
    hasPassed: target === undefined || isInRange(medianEv, target),
  };
}

function formatRange({ min, max }: NumericRange): string {
  return `${min.toFixed(2)} to ${max.toFixed(2)}`;
}
