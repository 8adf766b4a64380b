import type { Box } from '@/src/chemistry/system';

import type { Particles } from './Particles';

/**
 * Moves each coordinate outside the box onto its wall. In dynamics this affects only an atom that a
 * steady force presses outward, which gains a little distance at every reflection while it is cooled.
 */
export function clampToWalls({ positions }: Particles, box: Box): void {
  if (!box.boxEnabled) {
    return;
  }
  const maxCoordinate = box.boxLength / 2;
  for (let index = 0; index < positions.length; index++) {
    if (Math.abs(positions[index]) > maxCoordinate) {
      positions[index] = Math.sign(positions[index]) * maxCoordinate;
    }
  }
}

export function getMaxCoordinate(box: Box): number {
  return box.boxEnabled ? box.boxLength / 2 : Infinity;
}

/** Returns the index of each coordinate that its force presses against a wall. */
export function findBlockedCoordinates({ positions, result }: Particles, box: Box): number[] {
  const maxCoordinate = getMaxCoordinate(box);
  const indices: number[] = [];
  for (let index = 0; index < positions.length; index++) {
    const coordinate = positions[index];
    if (Math.abs(coordinate) >= maxCoordinate && coordinate * result.forces[index] > 0) {
      indices.push(index);
    }
  }
  return indices;
}
