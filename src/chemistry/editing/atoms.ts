import { findOverlaps } from '../contacts';
import type { ElementSymbol } from '../elements';
import { MAX_ATOM_COUNT } from '../limits';
import { createStructure, type Structure } from '../structure';
import { createAtoms, extractStructure, getAtomPosition, type SystemState } from '../system';
import { addScaledVector, normalizeVector, subtractVectors, type Vector3 } from '../vector';
import { fitInBox } from './box';
import { clampCharge } from './charge';
import { refuseEdit, type EditResult } from './result';

/** Distance in Å between an added atom and the atom nearest to the tap. */
const PLACEMENT_DISTANCE = 1.5;

export interface PlacementTarget {
  /** `null` when the system is empty. */
  nearestAtomIndex: number | null;
  /** The tap in Å, or the view centre when the system is empty. */
  position: Vector3;
}

/** Adds the atoms of `addition` at rest, within the atom limit, minimum distance and box. */
export function appendStructure(system: SystemState, addition: Structure): EditResult {
  const existingCount = system.atoms.length;
  if (existingCount + addition.elements.length > MAX_ATOM_COUNT) {
    return refuseEdit('tooManyAtoms');
  }
  const atoms = system.atoms.concat(createAtoms(addition));
  // A run can leave two existing atoms very close, which must not block an unrelated edit.
  const overlappingIndices = findOverlaps(extractStructure(atoms).positions);
  if (overlappingIndices.some(atomIndex => atomIndex >= existingCount)) {
    return refuseEdit('overlap');
  }
  return fitInBox(clampCharge({ ...system, atoms }));
}

/** Replaces every atom and keeps the settings. A `charge` of `null` keeps the charge too. */
export function replaceStructure(
  system: SystemState,
  structure: Structure,
  charge: number | null = null
): EditResult {
  return appendStructure({ ...system, atoms: [], charge: charge ?? system.charge }, structure);
}

/** Adds an atom PLACEMENT_DISTANCE from the nearest atom toward the target, or at the target. */
export function addAtom(
  system: SystemState,
  element: ElementSymbol,
  target: PlacementTarget
): EditResult {
  const position = computeAddedPosition(system, target);
  return appendStructure(system, createStructure([[element, ...position]]));
}

export function deleteAtom(system: SystemState, atomIndex: number): SystemState {
  return clampCharge({ ...system, atoms: system.atoms.filter((_, index) => index !== atomIndex) });
}

function computeAddedPosition(system: SystemState, target: PlacementTarget): Vector3 {
  if (target.nearestAtomIndex === null) {
    return target.position;
  }
  const anchor = getAtomPosition(system.atoms[target.nearestAtomIndex]);
  const direction = normalizeVector(subtractVectors(target.position, anchor));
  return addScaledVector(anchor, direction, PLACEMENT_DISTANCE);
}
