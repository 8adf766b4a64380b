import type { Box } from '@/src/chemistry/system';

import type { Particles } from './Particles';

/**
 * Atoms turn around this far (Å) before a wall. A force that presses a slow atom outward still
 * moves it by ½·a·Δt² in a step, which is about 0.01 Å for H at 8 eV/Å.
 */
const WALL_MARGIN = 0.05;

/**
 * Reverses each outward velocity component that would take its atom through a wall in the next
 * step. Positions never change here, because moving an atom would change the potential energy.
 * `incidentVelocities` receives the former value of each reversed component, and 0 elsewhere.
 */
export function reflectAtWalls(
  { positions, velocities }: Particles,
  box: Box,
  timestepPs: number,
  incidentVelocities: Float64Array
): void {
  if (!box.boxEnabled) {
    return;
  }
  const maxCoordinate = box.boxLength / 2 - WALL_MARGIN;
  for (let index = 0; index < positions.length; index++) {
    const velocity = velocities[index];
    const nextCoordinate = positions[index] + velocity * timestepPs;
    incidentVelocities[index] = 0;
    if (Math.abs(nextCoordinate) > maxCoordinate && nextCoordinate * velocity > 0) {
      incidentVelocities[index] = velocity;
      velocities[index] = -velocity;
    }
  }
}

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

/** Returns the index of each coordinate that its force presses against a wall. */
export function findBlockedCoordinates({ positions, result }: Particles, box: Box): number[] {
  const maxCoordinate = box.boxEnabled ? box.boxLength / 2 : Infinity;
  const indices: number[] = [];
  for (let index = 0; index < positions.length; index++) {
    const coordinate = positions[index];
    if (Math.abs(coordinate) >= maxCoordinate && coordinate * result.forces[index] > 0) {
      indices.push(index);
    }
  }
  return indices;
}
