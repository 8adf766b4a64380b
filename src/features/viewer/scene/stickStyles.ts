import { STICK_RADIUS } from './radii';

export const STICK_PATTERNS = { solid: 0, dashed: 1, dotted: 2 } as const;

/** Lengths are in Å at an atom scale of 1. */
export interface StickStyle {
  radius: number;
  /** From the bond's axis, in the molecule's plane. Positive is toward the plane atom. */
  offset: number;
  /** A value of STICK_PATTERNS. */
  pattern: number;
}

function createStyle(radius: number, offset = 0, pattern: number = STICK_PATTERNS.solid) {
  return { radius, offset, pattern };
}

/** The parallel sticks that draw each kind of bond. */
export const STICK_STYLES = {
  single: [createStyle(STICK_RADIUS)],
  double: [createStyle(0.082, -0.13), createStyle(0.082, 0.13)],
  triple: [createStyle(0.064, -0.185), createStyle(0.064), createStyle(0.064, 0.185)],
  delocalized: [createStyle(0.095), createStyle(0.056, 0.25, STICK_PATTERNS.dashed)],
  stretched: [createStyle(0.052, 0, STICK_PATTERNS.dashed)],
  ionic: [createStyle(0.036)],
  hydrogen: [createStyle(0.042, 0, STICK_PATTERNS.dotted)],
} satisfies Record<string, StickStyle[]>;

const STYLES_BY_ORDER = [STICK_STYLES.single, STICK_STYLES.double, STICK_STYLES.triple];

/** Returns the sticks of a covalent bond whose `order` is 1 to 3. */
export function getBondStyles(order: number, isDelocalized: boolean): readonly StickStyle[] {
  return isDelocalized && order < 3 ? STICK_STYLES.delocalized : STYLES_BY_ORDER[order - 1];
}
