import { STRETCHED_BOND_FACTOR } from '../bonds';
import { ELEMENTS, type ElementSymbol } from '../elements';

/** Added in Å to each atom's stretched-bond radius, so that a placed molecule is clearly separate. */
const CLEARANCE_MARGIN = 0.25;

/** The summed clearance spheres of a water molecule, divided by its volume at 1 g/cm³. */
const LIQUID_PACKING_FRACTION = 0.487;

/** Returns the radius in Å of a sphere that no other molecule's sphere should enter. */
export function getClearanceRadius(element: ElementSymbol): number {
  return STRETCHED_BOND_FACTOR * ELEMENTS[element].covalentRadius + CLEARANCE_MARGIN;
}

/** Estimates the volume in Å³ of these atoms in a liquid, with `padding` Å added to each radius. */
export function computeLiquidVolume(elements: readonly ElementSymbol[], padding = 0): number {
  const cubedRadiusSum = elements.reduce(
    (sum, element) => sum + (getClearanceRadius(element) + padding) ** 3,
    0
  );
  return ((4 / 3) * Math.PI * cubedRadiusSum) / LIQUID_PACKING_FRACTION;
}
