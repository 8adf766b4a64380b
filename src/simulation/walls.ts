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
  positions: Float64Array,
  velocities: Float64Array,
  boxLength: number,
  timestepPs: number,
  incidentVelocities: Float64Array
): void {
  const maxCoordinate = boxLength / 2 - WALL_MARGIN;
  incidentVelocities.fill(0);
  for (let index = 0; index < positions.length; index++) {
    const nextCoordinate = positions[index] + velocities[index] * timestepPs;
    if (Math.abs(nextCoordinate) > maxCoordinate && nextCoordinate * velocities[index] > 0) {
      incidentVelocities[index] = velocities[index];
      velocities[index] = -velocities[index];
    }
  }
}

/**
 * Moves each coordinate outside the box onto its wall. In dynamics this affects only an atom that a
 * steady force presses outward, which gains a little distance at every reflection while it is cooled.
 */
export function clampToWalls(positions: Float64Array, boxLength: number): void {
  for (let index = 0; index < positions.length; index++) {
    positions[index] = Math.min(boxLength / 2, Math.max(-boxLength / 2, positions[index]));
  }
}

/** For minimisation: zeroes each force component that a wall balances. */
export function cancelForcesAtWalls(
  positions: Float64Array,
  forces: Float64Array,
  boxLength: number
): void {
  for (let index = 0; index < positions.length; index++) {
    if (Math.abs(positions[index]) >= boxLength / 2 && positions[index] * forces[index] > 0) {
      forces[index] = 0;
    }
  }
}
