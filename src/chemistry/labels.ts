/** Returns `1 atom` or `12 atoms`. */
export function formatAtomCount(atomCount: number): string {
  return atomCount === 1 ? '1 atom' : `${atomCount} atoms`;
}

/** Returns `+1`, `0` or `−2`, with a typographic minus sign. */
export function formatCharge(charge: number): string {
  if (charge === 0) {
    return '0';
  }
  return charge > 0 ? `+${charge}` : `−${-charge}`;
}

/** Returns `350 bar`, or `4.2 bar` below 10. */
export function formatPressure(pressureBar: number): string {
  return `${pressureBar.toFixed(pressureBar < 10 ? 1 : 0)} bar`;
}
