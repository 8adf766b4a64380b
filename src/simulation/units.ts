// Lengths are in Å, times in ps, energies in eV, masses in u and temperatures in K.

const STEPS_PER_PS = 2000;
export const TIMESTEP_PS = 1 / STEPS_PER_PS;
export const BOLTZMANN_EV_PER_K = 8.617e-5;
export const BAR_PER_EV_PER_CUBIC_ANGSTROM = 1.602177e6;

/** 1 u in eV·ps²/Å². With masses in this unit, F = m·a and E = ½·m·v² need no other factor. */
export const ATOMIC_MASS_UNIT = 1.0364269e-4;

export function convertStepsToPs(stepCount: number): number {
  return stepCount / STEPS_PER_PS;
}

export function convertPsToSteps(timePs: number): number {
  return Math.round(timePs * STEPS_PER_PS);
}
