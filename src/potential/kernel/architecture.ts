// Dimensions of the network. training/bondfire_training/model/architecture.py has the same ones.

export const ELEMENT_COUNT = 14;
export const LAYER_COUNT = 3;
export const FEATURE_COUNT = 32;
export const CHANNEL_COUNT = 16;
export const UPDATE_HIDDEN_COUNT = 48;
export const READOUT_HIDDEN_COUNT = 32;
export const EXPERT_COUNT = 4;
export const CHARGE_SIGN_COUNT = 2;
export const RADIAL_RANK = 24;
export const SPLINE_INTERVAL_COUNT = 32;
export const CONTROL_POINT_COUNT = SPLINE_INTERVAL_COUNT + 3;

/** Spherical harmonics of degree 0, 1 and 2 have 1 + 3 + 5 components. */
export const DEGREE_COUNT = 3;
export const COMPONENT_COUNT = 9;

export const FILTER_COUNT = DEGREE_COUNT * CHANNEL_COUNT;
export const MOMENT_COUNT = COMPONENT_COUNT * CHANNEL_COUNT;
export const UPDATE_INPUT_COUNT = FEATURE_COUNT + DEGREE_COUNT * CHANNEL_COUNT;

export const COULOMB_EV_ANGSTROM: f32 = 14.399645;

/** A multiple of the SIMD lane count. */
export const MAX_ATOM_COUNT = 300;
export const MAX_PAIR_COUNT = (MAX_ATOM_COUNT * (MAX_ATOM_COUNT - 1)) / 2;
