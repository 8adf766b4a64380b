import { BAR_PER_EV_PER_CUBIC_ANGSTROM, BOLTZMANN_EV_PER_K } from './units';

/** Returns N·k·T/V in bar, for a cube of `boxLength` Å. */
export function computeIdealPressure(
  moleculeCount: number,
  temperatureK: number,
  boxLength: number
): number {
  const energyEv = moleculeCount * BOLTZMANN_EV_PER_K * temperatureK;
  return (BAR_PER_EV_PER_CUBIC_ANGSTROM * energyEv) / boxLength ** 3;
}

/** Returns √(2·k·T/m) in Å/ps. `mass` is in eV·ps²/Å². */
export function computeMostProbableSpeed(mass: number, temperatureK: number): number {
  return Math.sqrt((2 * BOLTZMANN_EV_PER_K * temperatureK) / mass);
}

/** Returns the Maxwell–Boltzmann probability density, per unit of the two speeds. */
export function computeSpeedDensity(speed: number, mostProbableSpeed: number): number {
  const squaredRatio = (speed / mostProbableSpeed) ** 2;
  return (4 * squaredRatio * Math.exp(-squaredRatio)) / (Math.sqrt(Math.PI) * mostProbableSpeed);
}

/** Returns the speed in Å/ps of the centre of mass of `atomIndices`. */
export function computeMoleculeSpeed(
  velocities: ArrayLike<number>,
  masses: Float64Array,
  atomIndices: readonly number[]
): number {
  let totalMass = 0;
  const momentum = [0, 0, 0];
  for (const atomIndex of atomIndices) {
    totalMass += masses[atomIndex];
    for (let axis = 0; axis < 3; axis++) {
      momentum[axis] += masses[atomIndex] * velocities[3 * atomIndex + axis];
    }
  }
  return Math.hypot(momentum[0], momentum[1], momentum[2]) / totalMass;
}
