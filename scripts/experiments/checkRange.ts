import type { CheckResult } from '../cli/checkResults';

export function checkRange(
  figure: string,
  value: number,
  min: number,
  max = Infinity
): CheckResult {
  return {
    row: {
      Figure: figure,
      Measured: value.toFixed(1),
      Target: max === Infinity ? `≥ ${min}` : `${min} to ${max}`,
    },
    hasPassed: value >= min && value <= max,
  };
}
