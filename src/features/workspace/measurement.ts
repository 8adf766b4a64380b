import { computeAngleDegrees, computeDistance } from '@/src/chemistry/geometry';
import { extractStructure, type Atom } from '@/src/chemistry/system';

const MAX_MEASURED_COUNT = 3;

/** Deselects a selected atom and selects any other. A fourth atom starts a new measurement. */
export function toggleMeasuredAtom(atomIds: readonly string[], atomId: string): string[] {
  if (atomIds.includes(atomId)) {
    return atomIds.filter(id => id !== atomId);
  }
  return atomIds.length < MAX_MEASURED_COUNT ? [...atomIds, atomId] : [atomId];
}

/** Describes the distance between two atoms, or the angle at the second of three. */
export function describeMeasurement(atoms: readonly Atom[]): string {
  const { elements, positions } = extractStructure(atoms);
  const symbols = elements.join('–');
  switch (atoms.length) {
    case 2:
      return `${symbols} ${computeDistance(positions, 0, 1).toFixed(2)} Å`;
    case 3:
      return `${symbols} ${computeAngleDegrees(positions, 0, 1, 2).toFixed(1)}°`;
    default:
      return `${symbols} · tap another atom`;
  }
}
