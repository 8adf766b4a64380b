import { BALL_SHADING, ELEMENT_COLORS } from '@/constants/ViewerColors';
import type { ElementSymbol } from '@/src/chemistry/elements';

import { formatColor, mixColors, parseHexColor } from '../scene/colors';

/** Returns the element's fill, from full shadow at a `lightness` of -1 to full highlight at 1. */
export function getElementShade(element: ElementSymbol, lightness: number): string {
  const fill = parseHexColor(ELEMENT_COLORS[element].fill);
  const limit = parseHexColor(lightness > 0 ? BALL_SHADING.highlight : BALL_SHADING.shadow);
  return formatColor(mixColors(fill, limit, Math.abs(lightness)));
}
