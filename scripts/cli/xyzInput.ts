import { readFileSync } from 'node:fs';

import { createSystem, type SystemState } from '@/src/chemistry/system';
import { describeXyzError, parseXyz } from '@/src/chemistry/xyz';

/** `line` is 1-based, or 0 when the error concerns the whole input. */
export interface InputError {
  line: number;
  message: string;
}

export type SystemInput = { system: SystemState } | { errors: InputError[] };

/** Reads an XYZ file with the app's parser. The settings other than charge are the defaults. */
export function readSystem(filePath: string): SystemInput {
  let text: string;
  try {
    text = readFileSync(filePath, 'utf8');
  } catch (error) {
    return { errors: [{ line: 0, message: `Cannot read ${filePath}. ${String(error)}` }] };
  }
  const result = parseXyz(text);
  if (!result.ok) {
    return {
      errors: result.errors.map(error => ({
        line: error.line,
        message: describeXyzError(error).message,
      })),
    };
  }
  return { system: createSystem(result.structure, { charge: result.charge ?? 0 }) };
}
