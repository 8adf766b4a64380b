import type { Particles } from './Particles';

/** v += (F/m)·Δt/2 */
export function advanceVelocitiesHalfStep(particles: Particles, timestepPs: number): void {
  const { velocities, masses } = particles;
  const { forces } = particles.result;
  for (let atomIndex = 0; atomIndex < masses.length; atomIndex++) {
    const factor = timestepPs / (2 * masses[atomIndex]);
    const offset = 3 * atomIndex;
    velocities[offset] += factor * forces[offset];
    velocities[offset + 1] += factor * forces[offset + 1];
    velocities[offset + 2] += factor * forces[offset + 2];
  }
}

/** x += v·Δt */
export function advancePositions({ positions, velocities }: Particles, timestepPs: number): void {
  for (let index = 0; index < positions.length; index++) {
    positions[index] += velocities[index] * timestepPs;
  }
}
