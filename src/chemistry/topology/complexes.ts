import { isHalogen, isMetal, type ElementSymbol } from '../elements';
import type { Molecule } from './types';

/**
 * Returns whether `products` are only `reactants` in collision: one of them has no Lewis structure
 * or is a bare proton. Neutral non-metals also make no radical ion and no positive halogen, so two
 * I₂ that touch are not I₃⁺ and I⁻.
 */
export function includesComplex(
  elements: readonly ElementSymbol[],
  reactants: readonly Molecule[],
  products: readonly Molecule[]
): boolean {
  if (products.some(product => !product.hasLewisStructure || isProton(product))) {
    return true;
  }
  const areNeutralNonMetals = reactants.every(
    ({ charge, atomIndices }) => charge === 0 && !atomIndices.some(atom => isMetal(elements[atom]))
  );
  return (
    areNeutralNonMetals &&
    products.some(product => isRadicalIon(product) || hasPositiveHalogen(elements, product))
  );
}

function isProton({ formula, charge }: Molecule): boolean {
  return formula === 'H' && charge > 0;
}

function isRadicalIon({ charge, unpairedElectronCounts }: Molecule): boolean {
  return charge !== 0 && unpairedElectronCounts.some(count => count > 0);
}

function hasPositiveHalogen(
  elements: readonly ElementSymbol[],
  { atomIndices, formalCharges }: Molecule
): boolean {
  return atomIndices.some((atom, index) => isHalogen(elements[atom]) && formalCharges[index] > 0);
}
