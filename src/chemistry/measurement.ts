import { computeAngleDegrees, computeDihedralDegrees, computeDistance } from './geometry';
import { extractStructure, type Atom } from './system';

const MAX_MEASURED_COUNT = 4;

/** Deselects a selected atom and selects any other. A fifth atom starts a new measurement. */
export function toggleMeasuredAtom<Id>(atomIds: readonly Id[], atomId: Id): Id[] {
  if (atomIds.includes(atomId)) {
    return atomIds.filter(id => id !== atomId);
  }
  return atomIds.length < MAX_MEASURED_COUNT ? [...atomIds, atomId] : [atomId];
}

/** 0° and 180° have no sign. */
function formatDegrees(degrees: number): string {
  const magnitude = Math.abs(degrees).toFixed(1);
  return degrees < 0 && Number(magnitude) % 180 !== 0 ? `−${magnitude}°` : `${magnitude}°`;
}

/** Describes the distance of two atoms, the angle at the second of three, or the dihedral of four. */
export function describeMeasurement(atoms: readonly Atom[]): string {
  const { elements, positions } = extractStructure(atoms);
  const symbols = elements.join('–');
  switch (atoms.length) {
    case 2:
      return `${symbols} ${computeDistance(positions, 0, 1).toFixed(2)} Å`;
    case 3:
      return `${symbols} ${formatDegrees(computeAngleDegrees(positions, 0, 1, 2))}`;
    case 4:
      return `${symbols} ${formatDegrees(computeDihedralDegrees(positions, [0, 1, 2, 3]))}`;
    default:
      return `${symbols} · tap another atom`;
  }
}
