import type { ElementSymbol } from '@/src/chemistry/elements';
import { findMoleculeNames } from '@/src/chemistry/library';
import type { MolecularShape } from '@/src/chemistry/molecularShape';
import type { Molecule } from '@/src/chemistry/topology';
import { formatChartValue } from '@/src/components/ui/chartScale';

/** Returns the library's name for `molecule`, or else its formula. */
export function getMoleculeName({ key, label }: Molecule): string {
  return findMoleculeNames(key)?.name ?? label;
}

export function formatMolarEnergy(energyKjPerMol: number, isSigned = false): string {
  const decimalCount = Math.abs(energyKjPerMol) < 10 ? 1 : 0;
  return `${formatChartValue(energyKjPerMol, decimalCount, isSigned)} kJ/mol`;
}

/** Returns `104.5°`, `90°, 120°`, or a range such as `108–112°` for more than two angles. */
export function formatBondAngles(anglesDegrees: readonly number[]): string {
  if (anglesDegrees.length === 1) {
    return `${anglesDegrees[0].toFixed(1)}°`;
  }
  const angles = anglesDegrees.map(Math.round);
  return angles.length === 2
    ? `${angles[0]}°, ${angles[1]}°`
    : `${Math.min(...angles)}–${Math.max(...angles)}°`;
}

/** Returns a text such as `O has 2 bonded atoms and 2 lone pairs`. */
export function describeElectronDomains(
  { centerIndex, bondedAtomCount, lonePairCount }: MolecularShape,
  elements: readonly ElementSymbol[]
): string {
  const lonePairs = lonePairCount === 1 ? '1 lone pair' : `${lonePairCount || 'no'} lone pairs`;
  return `${elements[centerIndex]} has ${bondedAtomCount} bonded atoms and ${lonePairs}`;
}
