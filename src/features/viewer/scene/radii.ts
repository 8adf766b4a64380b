import { ELEMENTS, type ElementSymbol } from '@/src/chemistry/elements';

/** In Å. */
export const STICK_RADIUS = 0.115;

/**
 * Returns the drawn radius in Å at an atom scale of 1. It grows more slowly than the covalent
 * radius, so that H stays easy to see and Na does not hide its bonds.
 */
export function getBallRadius(element: ElementSymbol): number {
  return 0.14 + 0.37 * ELEMENTS[element].covalentRadius;
}
