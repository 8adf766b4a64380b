import type { ElementSymbol } from '../elements';
import { computeExtent } from '../geometry';
import { BOX_LENGTH_RANGE, isValidCharge, MAX_ATOM_COUNT } from '../limits';
import type { ChargedStructure, Structure } from '../structure';
import { extractStructure, type SystemState } from '../system';
import type { Vector3 } from '../vector';
import { fitInBox } from './box';
import { computeTotalCharge } from './charge';
import { computeLiquidVolume } from './clearance';
import { appendInFreeSpace } from './placement';
import { refuseEdit, type EditResult } from './result';

const WATER_ELEMENTS: readonly ElementSymbol[] = ['O', 'H', 'H'];
const MIN_WATER_COUNT = 30;
const DEFAULT_WATER_COUNT = 32;
/** A solute's hydration shell takes this many waters, plus WATERS_PER_SOLUTE_ATOM for each atom. */
const WATERS_PER_SOLUTE = 8;
const WATERS_PER_SOLUTE_ATOM = 2;
/** In Å, between a box's length and that of a molecule that is added to it. */
const BOX_MARGIN = 1;

export interface AdditionOptions {
  count: number;
  isInBox: boolean;
  isInWater: boolean;
}

/** What adding molecules would do, known before they are packed. */
export interface AdditionPlan {
  count: number;
  waterCount: number;
  /** Includes the water. */
  addedAtomCount: number;
  /** The system's charge afterwards. */
  charge: number;
  /** In Å. A box grows to hold its contents, and never shrinks. */
  boxLength: number;
  /** The existing atoms with the new box and charge, or the limit that the addition would pass. */
  preparation: EditResult;
}

/** Adds one molecule at `position`, or at the nearest position where it touches no other atom. */
export function addMolecule(
  system: SystemState,
  molecule: ChargedStructure,
  position: Vector3
): EditResult {
  const charge = computeTotalCharge(system, molecule.charge);
  return isValidCharge(charge)
    ? appendInFreeSpace({ ...system, charge }, molecule.structure, position)
    : refuseEdit('chargeOutOfRange');
}

export function planAddition(
  system: SystemState,
  molecule: ChargedStructure,
  { count, isInBox, isInWater }: AdditionOptions
): AdditionPlan {
  const { elements } = molecule.structure;
  const freeAtomCount = MAX_ATOM_COUNT - system.atoms.length;
  const waterCount = isInWater ? chooseWaterCount(count, elements.length, freeAtomCount) : 0;
  const addedAtomCount = count * elements.length + waterCount * WATER_ELEMENTS.length;
  const addedVolume =
    count * computeLiquidVolume(elements) + waterCount * computeLiquidVolume(WATER_ELEMENTS);
  const charge = computeTotalCharge(system, count * molecule.charge);
  const boxLength = isInBox
    ? chooseBoxLength(system, molecule.structure, addedVolume)
    : system.boxLength;

  const figures = { count, waterCount, addedAtomCount, charge, boxLength };
  if (addedAtomCount > freeAtomCount) {
    return { ...figures, preparation: refuseEdit('tooManyAtoms') };
  }
  if (!isValidCharge(charge)) {
    return { ...figures, preparation: refuseEdit('chargeOutOfRange') };
  }
  const preparation = fitInBox({ ...system, charge, boxEnabled: isInBox, boxLength });
  return { ...figures, preparation };
}

/** The atom limit can shrink a drop, but not below MIN_WATER_COUNT. */
function chooseWaterCount(soluteCount: number, soluteAtomCount: number, freeAtomCount: number) {
  const shellCount = soluteCount * (WATERS_PER_SOLUTE + WATERS_PER_SOLUTE_ATOM * soluteAtomCount);
  const maxCount = (freeAtomCount - soluteCount * soluteAtomCount) / WATER_ELEMENTS.length;
  const preferredCount = Math.max(DEFAULT_WATER_COUNT, shellCount);
  return Math.max(MIN_WATER_COUNT, Math.min(preferredCount, Math.floor(maxCount)));
}

function chooseBoxLength(system: SystemState, molecule: Structure, addedVolume: number): number {
  const existing = extractStructure(system.atoms);
  const minLength = Math.max(
    Math.cbrt(computeLiquidVolume(existing.elements) + addedVolume),
    Math.max(...computeExtent(molecule.positions).size) + BOX_MARGIN,
    ...computeExtent(existing.positions).size
  );
  return minLength <= system.boxLength
    ? system.boxLength
    : Math.min(Math.ceil(minLength), BOX_LENGTH_RANGE.max);
}
