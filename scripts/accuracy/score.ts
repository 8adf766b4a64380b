import type { ModelAccuracy } from '@/src/features/about/accuracy';
import { computeMean } from '@/src/simulation/statistics';

import type { CheckResult } from '../cli/checkResults';

/** The outcome of one section of the accuracy report. */
export interface Score {
  /** One for each target. */
  results: CheckResult[];
  /** Markdown paragraphs and tables. */
  details: string[];
  summary?: Partial<ModelAccuracy>;
}

/** Returns NaN when `errors` is empty or holds NaN. */
export function computeMeanAbsolute(errors: readonly number[]): number {
  return computeMean(errors.map(Math.abs));
}

export function formatError(error: number, decimalCount: number): string {
  return Number.isNaN(error) ? 'n/a' : error.toFixed(decimalCount);
}

/** Compares the unrounded `error` with `limit`. NaN fails. */
export function checkErrorLimit(figure: string, error: number, limit: number): CheckResult {
  return {
    row: { Figure: figure, Measured: error.toPrecision(3), Target: `≤ ${limit}` },
    hasPassed: error <= limit,
  };
}
