import type { Molecule } from '@/src/chemistry/topology';
import { getPosition } from '@/src/chemistry/structure';
import type { Vector3 } from '@/src/chemistry/vector';

/** Splits a flat 3N array into `[x, y, z]` rows. */
export function splitIntoRows(vectors: Float64Array): Vector3[] {
  return Array.from({ length: vectors.length / 3 }, (_, index) => getPosition(vectors, index));
}

export function printJsonLine(value: object): void {
  console.log(JSON.stringify(value));
}

/** Returns the fields of each molecule that the scripts print. */
export function describeMolecules(
  molecules: readonly Molecule[]
): Pick<Molecule, 'formula' | 'charge' | 'label' | 'atomIndices'>[] {
  return molecules.map(({ formula, charge, label, atomIndices }) => ({
    formula,
    charge,
    label,
    atomIndices,
  }));
}
