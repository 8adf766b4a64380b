import { ELEMENTS, type ElementSymbol } from '@/src/chemistry/elements';
import type { Scene } from '@/src/store/scene';

import type { DisplayOptions } from '../types';

/** In Å. */
export const STICK_RADIUS = 0.115;

/** In Å, from the surface of the ball to the end of a lone pair's lobe. */
export const LOBE_LENGTH = 0.62;

/** In Å. */
// prettier-ignore
const VAN_DER_WAALS_RADII: Record<ElementSymbol, number> = {
  H: 1.2, C: 1.7, N: 1.55, O: 1.52, F: 1.47, P: 1.8, S: 1.8,
  Cl: 1.75, Br: 1.85, I: 1.98, B: 1.92, Si: 2.1, Li: 1.82, Na: 2.27,
};
const CATION_RADII: Partial<Record<ElementSymbol, number>> = { Li: 0.76, Na: 1.02 };

/** In Å. Smaller than chlorine's ball, but large enough to see inside a hydration shell. */
const CATION_BALL_RADII: Partial<Record<ElementSymbol, number>> = { Li: 0.4, Na: 0.45 };

/**
 * Returns the drawn radius in Å at an atom scale of 1. It grows more slowly than the covalent
 * radius, so that H stays easy to see and Na does not hide its bonds.
 */
export function getBallRadius(element: ElementSymbol, formalCharge = 0): number {
  const cationRadius = formalCharge > 0 ? CATION_BALL_RADII[element] : undefined;
  return cationRadius ?? 0.14 + 0.37 * ELEMENTS[element].covalentRadius;
}

/** Returns the radius in Å with which `options` draw an atom of `scene`. */
export function getDrawnRadius(scene: Scene, atomIndex: number, options: DisplayOptions): number {
  const element = scene.structure.elements[atomIndex];
  const formalCharge = scene.topology.formalCharges[atomIndex];
  if (options.representation === 'ballAndStick') {
    return options.atomScale * getBallRadius(element, formalCharge);
  }
  const cationRadius = formalCharge > 0 ? CATION_RADII[element] : undefined;
  return cationRadius ?? VAN_DER_WAALS_RADII[element];
}

/** Returns how far in Å the drawing of a typical large atom reaches from its centre. */
export function getAtomPadding({ representation, showLonePairs }: DisplayOptions): number {
  const radius = representation === 'ballAndStick' ? getBallRadius('Cl') : VAN_DER_WAALS_RADII.Cl;
  return showLonePairs ? radius + LOBE_LENGTH : radius;
}
