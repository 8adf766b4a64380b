import { computeMean } from '@/src/simulation/statistics';

/** A mean absolute error, and the Markdown that explains it. */
export interface Score {
  error: number;
  report: string;
}

export function computeMeanAbsolute(errors: readonly number[]): number {
  return computeMean(errors.map(Math.abs));
}

/** Formats a line such as "Converged: 9 of 10 (failed: HLi)." */
export function formatPassCount(check: string, totalCount: number, failures: string[]): string {
  const failureList = failures.length > 0 ? ` (failed: ${failures.join(', ')})` : '';
  return `${check}: ${totalCount - failures.length} of ${totalCount}${failureList}.`;
}
