"""Free atoms, their ions and the dissociation curves of all element pairs."""

from functools import cache
from itertools import combinations_with_replacement

import numpy as np
from ase import Atoms
from numpy.random import Generator

from bondfire_training.elements import ELEMENT_SYMBOLS, get_covalent_radius
from bondfire_training.geometry import create_frame, rotate_randomly
from bondfire_training.labelling.xtb import find_lowest_label
from bondfire_training.sampling.draws import get_cyclic_item

ELEMENT_PAIRS = tuple(combinations_with_replacement(ELEMENT_SYMBOLS, 2))
ATOM_STATES = tuple(
    (symbol, charge)
    for charge in (0, 1, -1, 2, -2)
    for symbol in ELEMENT_SYMBOLS
    if (symbol, charge) != ("H", 2)
)
# Multiples of the bond length, the most informative first.
SPARSE_CURVE_FACTORS = (1.0, 1.17, 0.87, 1.45, 1.85, 0.74, 2.4, 1.63)
CURVE_POINT_COUNT = len(SPARSE_CURVE_FACTORS) * len(ELEMENT_PAIRS)
# The diatomics of the app's examples, which collide at thousands of kelvin.
COMMON_PAIRS = (("H", "H"), ("H", "O"), ("O", "O"), ("H", "Cl"), ("H", "F"))
COMMON_CURVE_FACTORS = (0.55, 0.62, 0.7, 0.76, 0.82, 0.93, 1.07, 1.3, 1.63, 2.1, 2.5, 3.0)
DENSE_CURVE_POINT_COUNT = 40
DENSE_CURVE_MINIMUM_FACTOR = 0.45
MAXIMUM_DISTANCE = 6.0


def create_diatomic(pair: tuple[str, str], distance: float) -> Atoms:
    """Return a neutral diatomic with the given `distance` in Å."""
    return create_frame(pair, [[0, 0, 0], [0, 0, distance]])


@cache
def estimate_bond_length(pair: tuple[str, str]) -> float:
    """Return the position of the GFN2-xTB minimum in Å, to about 2%."""
    radius_sum = sum(get_covalent_radius(symbol) for symbol in pair)
    energies_and_distances = [
        (label.energy, float(distance))
        for distance in radius_sum * np.geomspace(0.72, 1.28, 17)
        if (label := find_lowest_label(create_diatomic(pair, distance)))
    ]
    return min(energies_and_distances)[1]


def sample_atom(index: int, _rng: Generator) -> list[Atoms]:
    """Return one free atom or atomic ion."""
    symbol, charge = get_cyclic_item(ATOM_STATES, index)
    return [create_frame([symbol], [[0, 0, 0]], charge)]


def sample_curve_point(index: int, rng: Generator) -> list[Atoms]:
    """Return one diatomic. Consecutive indices cover every pair before the next distance."""
    factor_index, pair_index = divmod(index, len(ELEMENT_PAIRS))
    pair = ELEMENT_PAIRS[pair_index]
    factor = get_cyclic_item(SPARSE_CURVE_FACTORS, factor_index)
    distance = min(estimate_bond_length(pair) * factor * rng.uniform(0.99, 1.01), MAXIMUM_DISTANCE)
    return [rotate_randomly(create_diatomic(pair, distance), rng)]


def sample_common_curve(index: int, _rng: Generator) -> list[Atoms]:
    """Return further points on the curve of one of `COMMON_PAIRS`."""
    pair = get_cyclic_item(COMMON_PAIRS, index)
    return [create_diatomic(pair, estimate_bond_length(pair) * f) for f in COMMON_CURVE_FACTORS]


def sample_dense_curve(index: int, rng: Generator) -> list[Atoms]:
    """Return one pair's curve from the repulsive wall to dissociation."""
    pair = get_cyclic_item(ELEMENT_PAIRS, index)
    distances = rng.uniform(0.97, 1.03) * np.geomspace(
        DENSE_CURVE_MINIMUM_FACTOR * estimate_bond_length(pair),
        MAXIMUM_DISTANCE,
        DENSE_CURVE_POINT_COUNT,
    )
    return [create_diatomic(pair, distance) for distance in distances]
