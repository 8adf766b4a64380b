import { convertStepsToPs } from '@/src/simulation/units';

/** Returns a time such as `4.25 ps`. */
export function formatTime(step: number, decimalCount = 2): string {
  return `${convertStepsToPs(step).toFixed(decimalCount)} ps`;
}

export function convertStepsToFs(stepCount: number): number {
  return Math.round(1000 * convertStepsToPs(stepCount));
}
