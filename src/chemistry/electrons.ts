import { ELEMENTS, type ElementSymbol } from './elements';
import type { SystemState } from './system';

type ChargedAtoms = Pick<SystemState, 'atoms' | 'charge'>;

/** Beyond this absolute charge, extra electrons are unbound and results are only qualitative. */
const MAX_QUANTITATIVE_CHARGE = 2;

/** Returns the total nuclear charge. */
export function sumAtomicNumbers(elements: readonly ElementSymbol[]): number {
  return elements.reduce((sum, element) => sum + ELEMENTS[element].atomicNumber, 0);
}

/** The result is negative when `charge` exceeds the total nuclear charge. */
export function countElectrons({ atoms, charge }: ChargedAtoms): number {
  return sumAtomicNumbers(atoms.map(atom => atom.element)) - charge;
}

/** An odd electron count leaves one electron unpaired. A system without atoms has none. */
export function isOpenShell(system: ChargedAtoms): boolean {
  return system.atoms.length > 0 && countElectrons(system) % 2 === 1;
}

export function isChargeQualitative(charge: number): boolean {
  return Math.abs(charge) > MAX_QUANTITATIVE_CHARGE;
}
