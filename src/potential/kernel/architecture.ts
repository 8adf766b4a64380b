// Dimensions of the network. training/bondfire_training/model/architecture.py has the same ones.

export const ELEMENT_COUNT = 14;
export const ELEMENT_PAIR_COUNT = (ELEMENT_COUNT * (ELEMENT_COUNT + 1)) / 2;
export const FEATURE_COUNT = 32;
export const UPDATE_HIDDEN_COUNT = 40;
export const READOUT_HIDDEN_COUNT = 32;
export const EXPERT_COUNT = 6;
export const CHARGE_SIGN_COUNT = 2;

export const RADIAL_RANK = 24;
export const SPLINE_INTERVAL_COUNT = 16;
export const SPLINE_ORDER = 4;
export const SPLINE_ROW_COUNT = SPLINE_INTERVAL_COUNT * SPLINE_ORDER;
/** Most filters are zero beyond this many intervals. */
export const NEAR_INTERVAL_COUNT = 13;
export const LAYER_COUNT = 3;
/** The one layer whose messages of degree 0 and 1 reach to the cutoff. */
export const FAR_LAYER_INDEX = 1;

/** The channels of a source, and of the messages of degree 0 and 1. */
export const CHANNEL_COUNT = 16;
export const QUADRUPOLE_CHANNEL_COUNT = 8;
/** One filter, and one invariant, for each channel of each degree. */
export const FILTER_COUNT = 2 * CHANNEL_COUNT + QUADRUPOLE_CHANNEL_COUNT;
/** Spherical harmonics of degree 0, 1 and 2 have 1, 3 and 5 components. */
export const MOMENT_COUNT = (1 + 3) * CHANNEL_COUNT + 5 * QUADRUPOLE_CHANNEL_COUNT;

export const COULOMB_EV_ANGSTROM: f32 = 14.399645;

/** A multiple of the SIMD lane count. */
export const MAX_ATOM_COUNT = 300;
export const MAX_PAIR_COUNT = (MAX_ATOM_COUNT * (MAX_ATOM_COUNT - 1)) / 2;
