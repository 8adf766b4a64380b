import type { Box } from '@/src/chemistry/system';

import type { Particles } from './Particles';
import { BAR_PER_EV_PER_CUBIC_ANGSTROM, TIMESTEP_PS } from './units';

/** In Å/ps, of each wall. It is below the thermal speed of N₂, so compression makes no shock wave. */
const WALL_SPEED = 2;

/**
 * Atoms turn around this far (Å) before a wall. A force that presses a slow atom outward still
 * moves it by ½·a·Δt² in a step, which is about 0.01 Å for H at 8 eV/Å.
 */
const WALL_MARGIN = 0.05;

/** The six walls of the box in dynamics. They move, reflect atoms and measure the pressure. */
export class Piston implements Box {
  readonly boxEnabled: boolean;
  boxLength: number;
  /** In Å. The walls move at WALL_SPEED until the box has this length. */
  targetLength: number;
  /** The mean over the last step. */
  pressureBar = 0;
  /** In Å/ps, outward. */
  private wallVelocity = 0;

  constructor({ boxEnabled, boxLength }: Box, targetLength = boxLength) {
    this.boxEnabled = boxEnabled;
    this.boxLength = boxLength;
    this.targetLength = targetLength;
  }

  isMoving(): boolean {
    return this.wallVelocity !== 0;
  }

  /** Call at the start of a step. Moves the walls to where they are at its end. */
  advanceWalls(): void {
    const { boxLength, targetLength } = this;
    const maxChange = 2 * WALL_SPEED * TIMESTEP_PS;
    const nextLength = boxLength + Math.sign(targetLength - boxLength) * maxChange;
    // A pause stores the length and shows it in XYZ, so it is kept to three decimals.
    this.boxLength =
      Math.abs(targetLength - boxLength) <= maxChange
        ? targetLength
        : Math.round(1000 * nextLength) / 1000;
    this.wallVelocity = (this.boxLength - boxLength) / (2 * TIMESTEP_PS);
    this.pressureBar = 0;
  }

  /**
   * Reverses, relative to the wall, each velocity component that would take its atom through that
   * wall within `timestepPs`. Positions never change here, because moving an atom would change the
   * potential energy. `incidentVelocities` receives each reversed relative velocity, and 0 elsewhere.
   */
  reflectAtoms(particles: Particles, timestepPs: number, incidentVelocities: Float64Array): void {
    if (!this.boxEnabled) {
      return;
    }
    const { positions, velocities, masses } = particles;
    const maxCoordinate = this.boxLength / 2 - WALL_MARGIN;
    let impulse = 0;
    for (let index = 0; index < positions.length; index++) {
      const nextCoordinate = positions[index] + velocities[index] * timestepPs;
      const relativeVelocity = velocities[index] - Math.sign(nextCoordinate) * this.wallVelocity;
      incidentVelocities[index] = 0;
      if (Math.abs(nextCoordinate) > maxCoordinate && nextCoordinate * relativeVelocity > 0) {
        incidentVelocities[index] = relativeVelocity;
        velocities[index] -= 2 * relativeVelocity;
        impulse += 2 * masses[Math.floor(index / 3)] * Math.abs(relativeVelocity);
      }
    }
    const wallArea = 6 * this.boxLength ** 2;
    this.pressureBar += (BAR_PER_EV_PER_CUBIC_ANGSTROM * impulse) / (wallArea * TIMESTEP_PS);
  }
}
