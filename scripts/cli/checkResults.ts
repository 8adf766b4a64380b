import { formatTable, type TableRow } from '../bench/table';

export interface CheckResult {
  row: TableRow;
  hasPassed: boolean;
}

/** Passes when `successCount` is at least the fraction `minRate` of `totalCount`. */
export function checkSuccessRate(
  figure: string,
  successCount: number,
  totalCount: number,
  minRate = 1
): CheckResult {
  const minCount = Math.ceil(minRate * totalCount);
  return {
    row: {
      Figure: figure,
      Measured: `${successCount} of ${totalCount}`,
      Target: minCount === totalCount ? 'all' : `≥ ${minCount}`,
    },
    hasPassed: successCount >= minCount,
  };
}

/** Prints `results` as a Markdown table, and sets the exit code to 1 if any failed. */
export function printCheckResults(results: readonly CheckResult[]): void {
  const rows = results.map(({ row, hasPassed }) => ({
    ...row,
    Result: hasPassed ? 'pass' : 'FAIL',
  }));
  console.log(formatTable(rows));
  process.exitCode = results.every(result => result.hasPassed) ? 0 : 1;
}
