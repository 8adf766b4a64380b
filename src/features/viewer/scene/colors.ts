/** Red, green and blue from 0 to 1, in sRGB. */
export type Rgb = readonly [number, number, number];

/** The speed in Å/ps at the top of the speed ramp. */
export const MAX_RAMP_SPEED = 100;

/** The partial charge in elementary charges at either end of the charge ramp. */
export const MAX_RAMP_CHARGE = 0.5;

/** Parses `#RRGGBB`. */
export function parseHexColor(color: string): Rgb {
  const parseChannel = (offset: number) => parseInt(color.slice(offset, offset + 2), 16) / 255;
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

export function formatColor(color: Rgb): string {
  return `rgb(${color.map(channel => Math.round(255 * channel)).join(', ')})`;
}

export function mixColors(start: Rgb, end: Rgb, fraction: number): Rgb {
  const mixChannel = (index: number) => start[index] + fraction * (end[index] - start[index]);
  return [mixChannel(0), mixChannel(1), mixChannel(2)];
}

/** Returns `sampleCount` evenly spaced colours along the evenly spaced hexadecimal `stops`. */
export function sampleRamp(stops: readonly string[], sampleCount: number): Rgb[] {
  const colors = stops.map(parseHexColor);
  return Array.from({ length: sampleCount }, (_, sampleIndex) => {
    const position = (sampleIndex / (sampleCount - 1)) * (colors.length - 1);
    const stopIndex = Math.min(Math.floor(position), colors.length - 2);
    return mixColors(colors[stopIndex], colors[stopIndex + 1], position - stopIndex);
  });
}

/** A square-root scale separates heavy atoms at 300 K (7 Å/ps) and H at 2500 K (80 Å/ps) alike. */
export function getSpeedFraction(speed: number): number {
  return speed < MAX_RAMP_SPEED ? Math.sqrt(speed / MAX_RAMP_SPEED) : 1;
}

export function getChargeFraction(partialCharge: number): number {
  if (Math.abs(partialCharge) < MAX_RAMP_CHARGE) {
    return 0.5 + partialCharge / (2 * MAX_RAMP_CHARGE);
  }
  return partialCharge < 0 ? 0 : 1;
}
