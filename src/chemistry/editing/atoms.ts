import { findOverlaps } from '../contacts';
import type { ElementSymbol } from '../elements';
import { MAX_ATOM_COUNT } from '../limits';
import { createStructure, type Structure } from '../structure';
import { createAtoms, extractStructure, type Atom, type SystemState } from '../system';
import type { Vector3 } from '../vector';
import { findAtomSite, type AtomSite } from './atomSite';
import { fitInBox } from './box';
import { clampCharge } from './charge';
import { refuseEdit, type EditResult } from './result';

export interface PlacementTarget {
  /** `null` when the system is empty. */
  nearestAtomIndex: number | null;
  /** The tap in Å, or the view centre when the system is empty. */
  position: Vector3;
  /** The unit vector from the tap toward the camera. Default +z. */
  viewDirection?: Vector3;
  /** The screen's unit normal. Default `viewDirection`. */
  screenNormal?: Vector3;
}

/** Adds the atoms of `addition` at rest, within the atom limit, minimum distance and box. */
export function appendStructure(system: SystemState, addition: Structure): EditResult {
  return appendAtoms(system, createAtoms(addition));
}

function appendAtoms(system: SystemState, addedAtoms: readonly Atom[]): EditResult {
  const existingCount = system.atoms.length;
  if (existingCount + addedAtoms.length > MAX_ATOM_COUNT) {
    return refuseEdit('tooManyAtoms');
  }
  const atoms = system.atoms.concat(addedAtoms);
  // A run can leave two existing atoms very close, which must not block an unrelated edit.
  const overlappingIndices = findOverlaps(extractStructure(atoms).positions);
  if (overlappingIndices.some(atomIndex => atomIndex >= existingCount)) {
    return refuseEdit('overlap');
  }
  return fitInBox(clampCharge({ ...system, atoms }));
}

/** Adds an atom beside the nearest atom toward the target, or at the target in an empty system. */
export function addAtom(
  system: SystemState,
  element: ElementSymbol,
  target: PlacementTarget
): EditResult {
  const {
    nearestAtomIndex,
    position,
    viewDirection = [0, 0, 1],
    screenNormal = viewDirection,
  } = target;
  if (nearestAtomIndex === null) {
    return appendStructure(system, createStructure([[element, ...position]]));
  }
  const site = findAtomSite(system, element, {
    nearestAtomIndex,
    position,
    viewDirection,
    screenNormal,
  });
  return appendAnchoredAtoms(system, element, [site]);
}

/** Adds one atom of `element` at each site, as a new atom that is bonded to the site's anchor. */
export function appendAnchoredAtoms(
  system: SystemState,
  element: ElementSymbol,
  sites: readonly AtomSite[]
): EditResult {
  const structure = createStructure(sites.map(({ position }) => [element, ...position]));
  const addedAtoms = createAtoms(structure).map((atom, index) => ({
    ...atom,
    anchorId: system.atoms[sites[index].anchorIndex].id,
  }));
  return appendAtoms(system, addedAtoms);
}

export function deleteAtom(system: SystemState, atomIndex: number): SystemState {
  return clampCharge({ ...system, atoms: system.atoms.filter((_, index) => index !== atomIndex) });
}
