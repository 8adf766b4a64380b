export type ScanKind = 'distance' | 'angle' | 'dihedral';

/** In Å. */
const DISTANCE_STEP = 0.06;
/** Each step outward is this much longer than the previous one, as the curve flattens. */
const DISTANCE_STEP_GROWTH = 1.09;
const STRETCH_STEP_COUNT = 26;
/** The shortest distance, relative to the sum of the covalent radii. */
const MIN_DISTANCE_FACTOR = 0.5;
const ANGLE_STEP_DEGREES = 5;
const MIN_ANGLE_DEGREES = 60;
/** A straight angle has no direction in which to bend. */
const MAX_ANGLE_DEGREES = 179;
const DIHEDRAL_STEP_DEGREES = 10;

/** The values to visit from the start of a scan, in each direction. */
export type ScanSweeps = [downward: number[], upward: number[]];

/** The steps are shortest at `bondLength`, and the sweeps leave from `startDistance`. */
export function createDistanceSweeps(
  startDistance: number,
  bondLength: number,
  radiusSum: number
): ScanSweeps {
  const distances: number[] = [];
  for (let value = bondLength; value > MIN_DISTANCE_FACTOR * radiusSum; value -= DISTANCE_STEP) {
    distances.unshift(value);
  }
  for (let index = 0; index < STRETCH_STEP_COUNT; index++) {
    distances.push(distances[distances.length - 1] + DISTANCE_STEP * DISTANCE_STEP_GROWTH ** index);
  }
  return splitGrid(distances, startDistance);
}

export function createAngleSweeps(startDegrees: number): ScanSweeps {
  const angles = [...listSteps(MIN_ANGLE_DEGREES, 180, ANGLE_STEP_DEGREES), MAX_ANGLE_DEGREES];
  return splitGrid(
    angles.filter(angle => Math.abs(angle - startDegrees) > 1),
    startDegrees
  );
}

/** Each sweep is a whole turn, so every angle is approached from both sides. */
export function createDihedralSweeps(startDegrees: number): ScanSweeps {
  const [downward, upward] = splitGrid(listSteps(-180, 180, DIHEDRAL_STEP_DEGREES), startDegrees);
  return [
    [...downward, ...[...upward].reverse()],
    [...upward, ...[...downward].reverse()],
  ];
}

function splitGrid(values: number[], startValue: number): ScanSweeps {
  return [
    values.filter(value => value < startValue).reverse(),
    values.filter(value => value >= startValue),
  ];
}

/** `end` is excluded. */
function listSteps(start: number, end: number, step: number): number[] {
  return Array.from({ length: (end - start) / step }, (_, index) => start + index * step);
}
