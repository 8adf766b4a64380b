// Sizes that follow from the constants in the weights file, which ../generated/layout.ts lists.

import {
  DEGREE_0_CHANNEL_COUNT,
  DEGREE_1_CHANNEL_COUNT,
  DEGREE_2_CHANNEL_COUNT,
  DEGREE_3_CHANNEL_COUNT,
  ELEMENT_COUNT,
} from '../generated/layout';

export * from '../generated/layout';

export const ELEMENT_PAIR_COUNT = (ELEMENT_COUNT * (ELEMENT_COUNT + 1)) / 2;
export const SPLINE_ORDER = 4;

/** Each degree uses the first of the sources, and degree 0 uses all. */
export const SOURCE_COUNT = DEGREE_0_CHANNEL_COUNT;
/** One filter, and one invariant, for each channel of each degree. */
export const FILTER_COUNT =
  SOURCE_COUNT + DEGREE_1_CHANNEL_COUNT + DEGREE_2_CHANNEL_COUNT + DEGREE_3_CHANNEL_COUNT;
export const TENSOR_COUNT =
  3 * DEGREE_1_CHANNEL_COUNT + 5 * DEGREE_2_CHANNEL_COUNT + 7 * DEGREE_3_CHANNEL_COUNT;
/** Padded with zeros to a multiple of 16. */
export const MOMENT_COUNT = ((SOURCE_COUNT + TENSOR_COUNT + 15) / 16) * 16;

/** A multiple of the SIMD lane count. */
export const MAX_ATOM_COUNT = 300;
export const MAX_PAIR_COUNT = (MAX_ATOM_COUNT * (MAX_ATOM_COUNT - 1)) / 2;
