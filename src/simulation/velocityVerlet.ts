/** v += (F/m)·Δt/2 */
export function advanceVelocitiesHalfStep(
  velocities: Float64Array,
  forces: Float64Array,
  masses: Float64Array,
  timestepPs: number
): void {
  for (let atomIndex = 0; atomIndex < masses.length; atomIndex++) {
    const factor = timestepPs / (2 * masses[atomIndex]);
    for (let index = 3 * atomIndex; index < 3 * atomIndex + 3; index++) {
      velocities[index] += factor * forces[index];
    }
  }
}

/** x += v·Δt */
export function advancePositions(
  positions: Float64Array,
  velocities: Float64Array,
  timestepPs: number
): void {
  for (let index = 0; index < positions.length; index++) {
    positions[index] += velocities[index] * timestepPs;
  }
}
