import { appendFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { program } from 'commander';

import { describeRefusal, setBox } from '@/src/chemistry/editing';
import { BOX_LENGTH_RANGE } from '@/src/chemistry/limits';
import type { SystemState } from '@/src/chemistry/system';
import type { SimulationFrame } from '@/src/engine/protocol';
import { formatTrajectoryFrame } from '@/src/engine/recording/trajectoryXyz';
import { getExample } from '@/src/features/examples/catalog';
import { createExampleSystem } from '@/src/features/examples/example';
import { createNeuralPotential } from '@/src/potential/neuralPotential';

import { printJsonLine } from './cli/jsonOutput';
import { createNumberParser, parseSeed } from './cli/numberOptions';
import { readSystem, type SystemInput } from './cli/xyzInput';
import { simulateSystem, type SimulationPlan } from './simulate/simulateSystem';

interface Options {
  example?: string;
  relax?: boolean;
  duration?: number;
  temperature?: number;
  boxLength?: number;
  seed: number;
  thermostat: boolean;
  trajectory?: string;
  trajectoryInterval: number;
}

const parseDuration = createNumberParser({ min: 0, max: 1e6 });
// Sampling for active learning goes beyond the app's temperature range.
const parseTemperature = createNumberParser({ min: 0, max: 100_000 });
const parseBoxLength = createNumberParser(BOX_LENGTH_RANGE);
const parseInterval = createNumberParser({ min: 1, max: 10_000 }, { isInteger: true });

function loadInputs(filePaths: string[], exampleId: string | undefined): SystemInput[] {
  const hasFiles = filePaths.length > 0;
  if (hasFiles === (exampleId !== undefined)) {
    throw new Error(`give either files or --example, got ${hasFiles ? 'both' : 'neither'}`);
  }
  return exampleId === undefined
    ? filePaths.map(readSystem)
    : [{ system: createExampleSystem(getExample(exampleId)) }];
}

function applySettings(input: SystemInput, { temperature, boxLength }: Options): SystemInput {
  if ('errors' in input) {
    return input;
  }
  const targetTemperature = temperature ?? input.system.targetTemperature;
  const system = { ...input.system, targetTemperature };
  if (boxLength === undefined) {
    return { system };
  }
  const result = setBox(system, true, boxLength);
  return result.ok ? result : { errors: [{ line: 0, message: describeRefusal(result.refusal) }] };
}

function createPlan(system: SystemState, options: Options): SimulationPlan {
  return {
    relax: options.relax ?? false,
    durationPs: options.duration,
    seed: options.seed,
    thermostatEnabled: options.thermostat && !system.isInsulated,
    frameIntervalSteps: options.trajectoryInterval,
    onFrame: options.trajectory ? createFrameWriter(options.trajectory, system) : undefined,
  };
}

function createTrajectoryFile(filePath: string, inputPaths: string[]): void {
  if (inputPaths.some(inputPath => path.resolve(inputPath) === path.resolve(filePath))) {
    throw new Error(`--trajectory must not be one of the input files, got ${filePath}`);
  }
  writeFileSync(filePath, '');
}

function createFrameWriter(filePath: string, system: SystemState) {
  const elements = system.atoms.map(atom => atom.element);
  return (frame: SimulationFrame) =>
    appendFileSync(filePath, formatTrajectoryFrame(elements, frame, system));
}

function simulateInputs(filePaths: string[], options: Options): void {
  const inputs = loadInputs(filePaths, options.example);
  if (options.trajectory) {
    createTrajectoryFile(options.trajectory, filePaths);
  }
  const potential = createNeuralPotential();
  for (const input of inputs.map(original => applySettings(original, options))) {
    printJsonLine(
      'errors' in input
        ? input
        : simulateSystem(potential, input.system, createPlan(input.system, options))
    );
  }
}

program
  .name('simulate')
  .description('Relaxes each input, runs dynamics on it, or both, and prints one JSON line for it.')
  .argument('[files...]', 'files in any format of docs/formats.md')
  .option('--example <id>', 'a bundled example, whose settings are the defaults')
  .option('--relax', 'relax first')
  .option('--duration <ps>', 'run dynamics for this time', parseDuration)
  .option('--temperature <K>', 'the target temperature', parseTemperature)
  .option('--box-length <Å>', 'turn the box on, with this edge length', parseBoxLength)
  .option('--seed <n>', 'the random seed', parseSeed, 0)
  .option('--no-thermostat', 'conserve the total energy')
  .option('--trajectory <file>', 'write the dynamics of all inputs as extended XYZ')
  .option('--trajectory-interval <steps>', 'steps between trajectory frames', parseInterval, 20)
  .action(simulateInputs)
  .parseAsync()
  .catch(error => program.error(String(error)));
