import { findMinimum } from '@/src/chemistry/editing/findMinimum';
import type { NumericRange } from '@/src/chemistry/limits';
import type { ProfilePoint } from '@/src/simulation/experiments/profile';

/** As fractions of the profile's range. */
const SNAP_DISTANCE = 0.015;
const PEAK_SNAP_DISTANCE = 0.025;

export function getValueRange(points: readonly ProfilePoint[]): NumericRange {
  return { min: points[0].value, max: points[points.length - 1].value };
}

/** Returns the value of a computed point near `value`, if any. `peak` attracts from farther away. */
export function snapToPoint(
  points: readonly ProfilePoint[],
  value: number,
  peak?: ProfilePoint
): number {
  const { min, max } = getValueRange(points);
  if (peak && Math.abs(peak.value - value) <= PEAK_SNAP_DISTANCE * (max - min)) {
    return peak.value;
  }
  const nearestValue = findMinimum(points, point => Math.abs(point.value - value)).value;
  return Math.abs(nearestValue - value) <= SNAP_DISTANCE * (max - min) ? nearestValue : value;
}

/** Interpolates linearly at `value`, which must be in range. The topology is the nearest point's. */
export function interpolateProfile(points: readonly ProfilePoint[], value: number): ProfilePoint {
  const endIndex = points.findIndex((point, index) => index > 0 && point.value >= value);
  const [start, end] = [points[endIndex - 1], points[endIndex]];
  const fraction = (value - start.value) / (end.value - start.value);
  const interpolate = (a: number, b: number) => a + fraction * (b - a);
  return {
    value,
    energyKjPerMol: interpolate(start.energyKjPerMol, end.energyKjPerMol),
    positions: start.positions.map((position, index) =>
      interpolate(position, end.positions[index])
    ),
    topology: (fraction < 0.5 ? start : end).topology,
  };
}
