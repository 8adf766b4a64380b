"""Dimensions and fixed constants. The export writes them beside the weights for the kernel."""

import numpy as np
from ase import units
from ase.data import atomic_numbers
from numpy.typing import NDArray

from bondfire_training.elements import ELEMENT_SYMBOLS, get_covalent_radius

ELEMENT_COUNT = len(ELEMENT_SYMBOLS)
FEATURE_COUNT = 32
# Message channels of each degree from 0. A degree uses the first of the sources.
CHANNEL_COUNTS = (16, 16, 8, 4)
UPDATE_HIDDEN_COUNT = 40
HEAD_HIDDEN_COUNT = 32
EXPERT_COUNT = 9
RADIAL_RANK = 48
GAUSSIAN_COUNT = 14
SPLINE_INTERVAL_COUNT = 24
# Most filters are zero beyond this many intervals, which leaves a third of the pairs in a liquid.
NEAR_INTERVAL_COUNT = 16
LAYER_COUNT = 3
# In this layer the first FAR_DEGREE_COUNT degrees reach to the cutoff. The charge stage follows it.
FAR_LAYER_INDEX = 1
FAR_DEGREE_COUNT = 2
# The squared norm at which an atom's summed messages start to saturate.
MOMENT_NORM_SCALE = 40.0

COULOMB_EV_ANGSTROM = 14.399645
COULOMB_DAMPING_ANGSTROM = 1.5
# Keeps the Coulomb matrix positive definite. Without it, charges diverge in a compressed crystal.
HARDNESS_EV = 3.0
# The diagonal of the Coulomb matrix.
SELF_COUPLING_EV = HARDNESS_EV + COULOMB_EV_ANGSTROM / COULOMB_DAMPING_ANGSTROM
POTENTIAL_DAMPING_ANGSTROM = 3.5
FIELD_DAMPING_ANGSTROM = 2.0

# τ, κ and μ₀ of level_filling.py.
LEVEL_WIDTH_EV = 0.25
# Narrower, so that NaCl is an ion pair at 6 Å and two neutral atoms at 15 Å.
SITE_LEVEL_WIDTH_EV = 0.125
RESERVOIR_SOFTNESS_PER_EV = 0.025
RESERVOIR_LEVEL_EV = 4.5
# The reservoir saturates this far from μ₀, so that it never holds a whole charge.
RESERVOIR_RANGE_EV = 16.0
SEARCH_RADIUS_EV = 160.0
OVERFLOW_CAPACITY = 6.0
# Lets a full level take a share of the residual when no level is partly filled.
FULL_LEVEL_WEIGHT = 0.002
MINIMUM_WEIGHT_SUM = 1e-6
# A site's capacity is exactly 0 or 1 beyond this logit.
SITE_LOGIT_RANGE = 2.7
# The trial filling moves every level this far towards ionisation, as a counter-ion would.
TRIAL_SHIFT_EV = 1.5


def tabulate_elements(values: dict[str, float]) -> NDArray[np.float32]:
    """Return `values` by element index."""
    return np.array([values[symbol] for symbol in ELEMENT_SYMBOLS], np.float32)


ATOMIC_NUMBERS = tabulate_elements(atomic_numbers)
# Each element's term of the inverse ZBL screening length, in 1/Å.
SCREENING_RATES = ATOMIC_NUMBERS**0.23 / 0.4685
COVALENT_RADII = tabulate_elements({item: get_covalent_radius(item) for item in ELEMENT_SYMBOLS})
# Two atoms exchange messages within the sum of their radii, in Å. Hydrogen's small radius removes
# most H–H pairs, which are the majority in a liquid.
CUTOFF_RADII = tabulate_elements({
    "H": 1.75, "C": 2.4, "N": 2.35, "O": 2.3, "F": 2.3, "P": 2.8, "S": 2.8,
    "Cl": 2.75, "Br": 2.95, "I": 3.15, "B": 2.5, "Si": 2.8, "Li": 3.1, "Na": 3.4,
})  # fmt: skip
# Effective homonuclear C6 of a bonded atom in hartree·bohr⁶, enlarged to stand in for C8 too.
DISPERSION_C6 = tabulate_elements({
    "H": 4, "C": 30, "N": 21, "O": 15, "F": 10, "P": 210, "S": 175,
    "Cl": 125, "Br": 240, "I": 500, "B": 42, "Si": 210, "Li": 10, "Na": 25,
})  # fmt: skip
DISPERSION_STRENGTHS = np.sqrt(DISPERSION_C6 * units.Hartree * units.Bohr**6)
# Dispersion levels off below 77% of the pair's cutoff, where the network takes over.
DISPERSION_VOLUMES = (0.77 * 2 * CUTOFF_RADII) ** 3
