"""Dimensions and fixed constants. src/potential/kernel/architecture.ts has the same dimensions."""

import numpy as np
from ase import units
from ase.data import atomic_numbers

from bondfire_training.elements import ELEMENT_SYMBOLS, get_covalent_radius

ELEMENT_COUNT = len(ELEMENT_SYMBOLS)
FEATURE_COUNT = 32
SOURCE_COUNT = 16
# Message channels of degree 0, 1 and 2. Each degree uses the first of the sources.
CHANNEL_COUNTS = (16, 16, 8)
FILTER_COUNT = sum(CHANNEL_COUNTS)
UPDATE_HIDDEN_COUNT = 40
READOUT_HIDDEN_COUNT = 32
EXPERT_COUNT = 6
RADIAL_RANK = 24
GAUSSIAN_COUNT = 12
SPLINE_INTERVAL_COUNT = 16
CONTROL_POINT_COUNT = SPLINE_INTERVAL_COUNT + 3
# Most filters are zero beyond this many intervals, which leaves a third of the pairs in a liquid.
NEAR_INTERVAL_COUNT = 13
LAYER_COUNT = 3
# The one layer whose messages of degree 0 and 1 reach to the cutoff.
FAR_LAYER_INDEX = 1

COULOMB_EV_ANGSTROM = 14.399645
COULOMB_DAMPING_ANGSTROM = 1.5
# Keeps the Coulomb matrix positive definite. Without it, charges diverge in a compressed crystal.
HARDNESS_EV = 3.0

# Two atoms exchange messages within the sum of their radii, in Å. Hydrogen's small radius removes
# most H-H pairs, which are the majority in a liquid.
CUTOFF_RADIUS_BY_SYMBOL = {
    "H": 1.6, "C": 2.2, "N": 2.2, "O": 2.2, "F": 2.2, "P": 2.5, "S": 2.5,
    "Cl": 2.5, "Br": 2.7, "I": 2.8, "B": 2.3, "Si": 2.5, "Li": 2.9, "Na": 3.1,
}  # fmt: skip

# Effective homonuclear C6 of a bonded atom in hartree·bohr⁶, enlarged to stand in for C8 too.
DISPERSION_C6_BY_SYMBOL = {
    "H": 4, "C": 30, "N": 21, "O": 15, "F": 10, "P": 210, "S": 175,
    "Cl": 125, "Br": 240, "I": 500, "B": 42, "Si": 210, "Li": 10, "Na": 25,
}  # fmt: skip

ATOMIC_NUMBERS = np.array([atomic_numbers[symbol] for symbol in ELEMENT_SYMBOLS], np.float32)
# Each element's term of the inverse ZBL screening length, in 1/Å.
SCREENING_RATES = ATOMIC_NUMBERS**0.23 / 0.4685
COVALENT_RADII = np.array([get_covalent_radius(symbol) for symbol in ELEMENT_SYMBOLS], np.float32)
CUTOFF_RADII = np.array([CUTOFF_RADIUS_BY_SYMBOL[symbol] for symbol in ELEMENT_SYMBOLS], np.float32)
DISPERSION_STRENGTHS = np.sqrt(
    [DISPERSION_C6_BY_SYMBOL[symbol] * units.Hartree * units.Bohr**6 for symbol in ELEMENT_SYMBOLS],
    dtype=np.float32,
)
# Dispersion levels off below 85% of the pair's cutoff, where the network takes over.
DISPERSION_VOLUMES = (0.85 * 2 * CUTOFF_RADII) ** 3
