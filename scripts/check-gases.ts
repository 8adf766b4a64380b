// Runs gases on the model, and checks the gas laws and that a spark ignites a fuel.

import { createNeuralPotential } from '@/src/potential/neuralPotential';

import { checkSuccessRate, printCheckResults, type CheckResult } from './cli/checkResults';
import { measureCompressibility, measureSpeedRatios } from './gases/gasLaws';
import { measureIgnitionTime } from './gases/ignition';
import { createMixture } from './gases/mixture';

const IGNITION_SEEDS = [...Array(10).keys()];
const MIN_IGNITION_RATE = 0.9;
const FLAME_SETTINGS = { boxLength: 8, targetTemperature: 3000 };

const potential = createNeuralPotential();

function checkRatio(figure: string, ratio: number, tolerance: number): CheckResult {
  return {
    row: { Figure: figure, Measured: ratio.toFixed(2), Target: `1 ± ${tolerance}` },
    hasPassed: Math.abs(ratio - 1) <= tolerance,
  };
}

const pressureResults = [35, 50].flatMap(boxLength =>
  [300, 900].map(targetTemperature => {
    const system = createMixture(['nitrogen'], 27, { boxLength, targetTemperature });
    const figure = `PV/NkT of 27 N₂ in ${boxLength} Å at ${targetTemperature} K`;
    return checkRatio(figure, measureCompressibility(potential, system), 0.15);
  })
);

const speedResults = measureSpeedRatios(
  potential,
  createMixture(['hydrogen', 'nitrogen'], 13, { boxLength: 20, targetTemperature: 600 })
).map(([formula, ratio]) => checkRatio(`Rms speed of ${formula} over √(3kT/m)`, ratio, 0.1));

const ignitionResults = Object.entries({
  '3 CH₄ + 6 O₂': createMixture(['methane', 'oxygen', 'oxygen'], 3, FLAME_SETTINGS),
  '8 H₂ + 4 O₂': createMixture(['hydrogen', 'hydrogen', 'oxygen'], 4, FLAME_SETTINGS),
}).map(([name, system]) => {
  const timesPs = IGNITION_SEEDS.map(seed => measureIgnitionTime(potential, system, seed));
  const successCount = timesPs.filter(timePs => timePs !== null).length;
  return checkSuccessRate(`Sparked ${name} burns`, successCount, timesPs.length, MIN_IGNITION_RATE);
});

printCheckResults([...pressureResults, ...speedResults, ...ignitionResults]);
