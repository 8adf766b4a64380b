export interface NumericRange {
  min: number;
  max: number;
}

export const MAX_ATOM_COUNT = 300;

/** No edit may bring two atoms closer than this distance in Å. */
export const MIN_ATOM_DISTANCE = 0.5;

/** Edge length in Å of the cubic box, which is centred on the origin. */
export const BOX_LENGTH_RANGE: NumericRange = { min: 5, max: 100 };
export const DEFAULT_BOX_LENGTH = 20;

/** Total charge in elementary charges. */
export const CHARGE_RANGE: NumericRange = { min: -5, max: 5 };

export const TEMPERATURE_RANGE_K: NumericRange = { min: 0, max: 3000 };
export const TEMPERATURE_STEP_K = 10;
export const DEFAULT_TEMPERATURE_K = 300;

/** The length limit of a set-up's note, in UTF-16 code units. */
export const MAX_NOTE_LENGTH = 500;

/** Both bounds are inclusive. NaN is in no range. */
export function isInRange(value: number, range: NumericRange): boolean {
  return value >= range.min && value <= range.max;
}

export function clampToRange(value: number, range: NumericRange): number {
  return Math.min(range.max, Math.max(range.min, value));
}

export function isValidCharge(charge: number): boolean {
  return Number.isInteger(charge) && isInRange(charge, CHARGE_RANGE);
}
