import { readFileSync } from 'node:fs';

import {
  completeContent,
  describeFormatError,
  parseText,
  type ReadResult,
} from '@/src/chemistry/formats';
import { createSystem, type SystemState } from '@/src/chemistry/system';
import { createNeuralPotential } from '@/src/potential/neuralPotential';
import { buildMolecule } from '@/src/simulation/conformer/buildMolecule';
import { runTask } from '@/src/simulation/task';

/** `line` is 1-based, or 0 when the error concerns the whole input. */
export interface InputError {
  line: number;
  message: string;
}

export type SystemInput = { system: SystemState } | { errors: InputError[] };

/** Reads a file as the Paste tab does. The settings that it does not hold are the defaults. */
export function readSystem(filePath: string): SystemInput {
  let text: string;
  try {
    text = readFileSync(filePath, 'utf8');
  } catch (error) {
    return { errors: [{ line: 0, message: `Cannot read ${filePath}. ${String(error)}` }] };
  }
  const result = readText(text);
  if (!result.ok) {
    return {
      errors: result.errors.map(error => ({
        line: error.line,
        message: describeFormatError(error).message,
      })),
    };
  }
  return { system: createSystem(result.structure, { ...result.settings, charge: result.charge }) };
}

/** Runs on this thread what the app leaves to the engine. */
export function readText(text: string): ReadResult {
  const parsed = parseText(text);
  return 'notation' in parsed
    ? completeContent(parsed, runTask(buildMolecule(createNeuralPotential(), parsed.notation)))
    : parsed;
}
