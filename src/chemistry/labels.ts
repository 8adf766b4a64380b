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

/** Returns `4.2 bar`, `350 bar` or `26,900 bar`. Further digits would be sampling noise. */
export function formatPressure(pressureBar: number): string {
  if (pressureBar < 10) {
    return `${pressureBar.toFixed(1)} bar`;
  }
  const roundedBar = Number(Math.round(pressureBar).toPrecision(3));
  return `${roundedBar.toLocaleString('en-GB')} bar`;
}

/** A side of an equation with this many characters fits on one line wherever it is shown. */
const MAX_UNBROKEN_SIDE_LENGTH = 14;

/** Returns `equation` with no line break after a coefficient, or inside a short side. */
export function insertNoBreakSpaces(equation: string): string {
  return equation
    .split(' → ')
    .map(side =>
      side.replace(side.length > MAX_UNBROKEN_SIDE_LENGTH ? /(\d) /g : /(\S) /g, '$1\u00A0')
    )
    .join(' → ');
}
