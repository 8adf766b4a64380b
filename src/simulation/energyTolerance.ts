/** In a system up to this size, one hot bond decides the integration error. */
const SMALL_ATOM_COUNT = 36;

/** Scales a small system's tolerance to `atomCount`. The errors of many bonds add in quadrature. */
export function scaleTolerance(toleranceEv: number, atomCount: number): number {
  return toleranceEv * Math.sqrt(Math.max(1, atomCount / SMALL_ATOM_COUNT));
}
