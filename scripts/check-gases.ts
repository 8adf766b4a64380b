import { Argument, Command } from 'commander';

import { createNeuralPotential } from '@/src/potential/neuralPotential';
import { computeMean } from '@/src/simulation/statistics';

import { checkSuccessRate, printCheckResults, type CheckResult } from './cli/checkResults';
import { runEquilibriumStages } from './gases/equilibrium';
import { measureCompressibility, measureSpeedRatios } from './gases/gasLaws';
import { measureIgnitionTime } from './gases/ignition';
import { createMixture } from './gases/mixture';

const SEEDS = [...Array(10).keys()];
const MIN_IGNITION_RATE = 0.9;
/** Each box has 42 to 57 Å³ per molecule. */
const FLAME_MIXTURES = {
  'CH₄ + 2 O₂': { names: ['methane', 'oxygen', 'oxygen'], repeatCount: 1, boxLength: 5 },
  '2 H₂ + O₂': { names: ['hydrogen', 'hydrogen', 'oxygen'], repeatCount: 1, boxLength: 5.5 },
  '3 CH₄ + 6 O₂': { names: ['methane', 'oxygen', 'oxygen'], repeatCount: 3, boxLength: 8 },
  '8 H₂ + 4 O₂': { names: ['hydrogen', 'hydrogen', 'oxygen'], repeatCount: 4, boxLength: 8 },
};
/** Dilute, compressed, then heated. NO₂ pairs up within picoseconds only at a liquid's density. */
const EQUILIBRIUM_STAGES = [
  { boxLength: 12, targetTemperature: 1000, durationPs: 10 },
  { boxLength: 5, targetTemperature: 1000, durationPs: 80 },
  { boxLength: 5, targetTemperature: 2000, durationPs: 6 },
];
const DIMER_EQUATIONS = ['N₂O₄ → 2 NO₂•', '2 NO₂• → N₂O₄'];
/** A shift must exceed this many standard errors of its mean over the seeds. */
const MIN_STANDARD_ERROR_COUNT = 2;

const potential = createNeuralPotential();

function checkRatio(figure: string, ratio: number, tolerance: number): CheckResult {
  return {
    row: { Figure: figure, Measured: ratio.toFixed(2), Target: `1 ± ${tolerance}` },
    hasPassed: Math.abs(ratio - 1) <= tolerance,
  };
}

function checkPressure(): CheckResult[] {
  return [35, 50].flatMap(boxLength =>
    [300, 900].map(targetTemperature => {
      const system = createMixture(['nitrogen'], 27, { boxLength, targetTemperature });
      const figure = `PV/NkT of 27 N₂ in ${boxLength} Å at ${targetTemperature} K`;
      return checkRatio(figure, measureCompressibility(potential, system), 0.15);
    })
  );
}

function checkSpeeds(): CheckResult[] {
  return measureSpeedRatios(
    potential,
    createMixture(['hydrogen', 'nitrogen'], 13, { boxLength: 20, targetTemperature: 600 })
  ).map(([formula, ratio]) => checkRatio(`Rms speed of ${formula} over √(3kT/m)`, ratio, 0.1));
}

function checkIgnition(): CheckResult[] {
  return Object.entries(FLAME_MIXTURES).map(([name, { names, repeatCount, boxLength }]) => {
    const system = createMixture(names, repeatCount, { boxLength, targetTemperature: 3000 });
    const successCount = SEEDS.filter(
      seed => measureIgnitionTime(potential, system, seed) !== null
    ).length;
    return checkSuccessRate(`Sparked ${name} burns`, successCount, SEEDS.length, MIN_IGNITION_RATE);
  });
}

/** `shifts` has one value per seed. Their mean must be positive beyond its noise. */
function checkShift(figure: string, shifts: number[]): CheckResult {
  const mean = computeMean(shifts);
  const variance = computeMean(shifts.map(shift => (shift - mean) ** 2));
  const minMean = MIN_STANDARD_ERROR_COUNT * Math.sqrt(variance / (shifts.length - 1));
  return {
    row: { Figure: figure, Measured: mean.toFixed(2), Target: `> ${minMean.toFixed(2)}` },
    hasPassed: mean > minMean,
  };
}

function checkEquilibrium(): CheckResult[] {
  const system = createMixture(['nitrogen dioxide'], 8, EQUILIBRIUM_STAGES[0]);
  const runs = SEEDS.map(seed => runEquilibriumStages(potential, system, EQUILIBRIUM_STAGES, seed));
  const counts = runs.map(run => run.dimerCounts);
  const reversibleRuns = runs.filter(run =>
    DIMER_EQUATIONS.every(equation => run.equations.has(equation))
  );
  return [
    checkSuccessRate(
      `Runs that log ${DIMER_EQUATIONS.join(' and ')}`,
      reversibleRuns.length,
      runs.length,
      0.5
    ),
    checkShift(
      'N₂O₄ gained on compression',
      counts.map(([dilute, compressed]) => compressed - dilute)
    ),
    checkShift(
      'N₂O₄ lost on heating',
      counts.map(([, compressed, heated]) => compressed - heated)
    ),
  ];
}

const SECTIONS = {
  pressure: checkPressure,
  speeds: checkSpeeds,
  ignition: checkIgnition,
  equilibrium: checkEquilibrium,
};
const SECTION_NAMES = Object.keys(SECTIONS);

new Command('check:gases')
  .description('Runs gases with the real model, and checks gas laws, ignition and an equilibrium.')
  .addArgument(new Argument('[sections...]').choices(SECTION_NAMES).default(SECTION_NAMES, 'all'))
  .action((names: (keyof typeof SECTIONS)[]) =>
    printCheckResults(names.flatMap(name => SECTIONS[name]()))
  )
  .parse();
