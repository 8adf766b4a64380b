"""The formal charges of the best Lewis structure on a given set of bonds."""

from functools import cache
from typing import NamedTuple

import numpy as np
from scipy.optimize import Bounds, LinearConstraint, milp

from bondfire_training.elements import ALKALI_SYMBOLS
from bondfire_training.model.arrays import Array, IndexArray

Bond = tuple[int, int]


class ValenceState(NamedTuple):
    """`valence` is the sum of the bond orders. The best structure has the lowest total `cost`."""

    valence: int
    charge: int
    cost: float


TETREL = ((4, 0, 0), (3, 1, 2.5), (3, -1, 2.5))
PNICTOGEN = ((3, 0, 0), (4, 1, 1), (2, -1, 1.5), (1, -2, 4))
CHALCOGEN = ((2, 0, 0), (3, 1, 1.5), (1, -1, 1), (0, -2, 3))
HALOGEN = ((1, 0, 0), (0, -1, 0.8), (2, 1, 3))
HEAVY_HALOGEN = (*HALOGEN, (3, 0, 0.1), (5, 0, 0.2), (7, 0, 0.3), (2, -1, 1.5), (4, -1, 1.6))
# The first state of each element is its usual one. Alkali metals form no covalent bonds.
VALENCE_STATES: dict[str, tuple[tuple[int, int, float], ...]] = {
    "H": ((1, 0, 0), (0, -1, 3), (0, 1, 4)),
    "Li": ((0, 1, 0),),
    "Na": ((0, 1, 0),),
    "B": ((3, 0, 0), (4, -1, 1), (2, 1, 3)),
    "C": TETREL,
    "Si": (*TETREL, (5, -1, 1.2), (6, -2, 2.4)),
    "N": PNICTOGEN,
    "P": (*PNICTOGEN, (5, 0, 0.1), (6, -1, 1.5)),
    "O": CHALCOGEN,
    "S": (*CHALCOGEN, (4, 0, 0.1), (6, 0, 0.2), (5, -1, 1.5)),
    "F": HALOGEN,
    "Cl": HEAVY_HALOGEN,
    "Br": HEAVY_HALOGEN,
    "I": HEAVY_HALOGEN,
}
# An anion at least this costly, such as H⁻ or CH₃⁻, exists only beside a metal.
UNSTABLE_ANION_COST = 2.5


def solve_structure(
    symbols: tuple[str, ...], bonds: tuple[Bond, ...], total_charge: int
) -> tuple[list[ValenceState], IndexArray] | None:
    """Return each atom's state and each bond's order, by integer programming."""
    options = [
        (atom, ValenceState(*state))
        for atom, symbol in enumerate(symbols)
        for state in VALENCE_STATES[symbol]
    ]
    atoms, states = zip(*options, strict=True)
    # The variables are one binary choice per option, then one order per bond.
    valences, charges, costs = np.pad(np.array(states).T, ((0, 0), (0, len(bonds))))
    choices, bond_ends = np.zeros((2, len(symbols), len(costs)))
    choices[atoms, np.arange(len(options))] = 1
    for index, bond in enumerate(bonds, start=len(options)):
        bond_ends[bond, index] = 1
    matrix = np.vstack([choices, choices * valences - bond_ends, charges])
    totals = [1] * len(symbols) + [0] * len(symbols) + [total_charge]
    is_order = np.arange(len(costs)) >= len(options)
    constraint = LinearConstraint(matrix, totals, totals)
    bounds = Bounds(1 * is_order, 1 + 2 * is_order)
    result = milp(costs, integrality=1, bounds=bounds, constraints=constraint)
    if not result.success:
        return None
    values = result.x.round().astype(int)
    return [states[index] for index in np.flatnonzero(values[~is_order])], values[is_order]


def cancel_bonded_charges(charges: IndexArray, bonds: tuple[Bond, ...]) -> None:
    """Remove opposite charges on bonded atoms, as in a nitro group."""
    for first, second in bonds:
        if charges[first] * charges[second] < 0:
            charges[[first, second]] -= np.sign(charges[[first, second]])


def is_onium(atom: int, symbols: tuple[str, ...], order_matrix: IndexArray) -> bool:
    """Return whether the cation `atom` is protonated N or O, or a quaternary N."""
    neighbours = [symbols[index] for index in np.flatnonzero(order_matrix[atom])]
    return symbols[atom] in ("N", "O") and ("H" in neighbours or len(neighbours) == 4)


def may_be_radical_pair(
    symbols: tuple[str, ...], charges: IndexArray, costs: Array, order_matrix: IndexArray
) -> bool:
    """Return whether opposite `charges` may only stand for a stretched bond that splits evenly.

    Stretched N₂O₄ has the closed-shell structure NO₂⁺ NO₂⁻, but is two radicals. As a label, the
    ions would close the gap between the levels of NO₂.
    """
    cations = [
        atom
        for atom, symbol in enumerate(symbols)
        if charges[atom] > 0 and symbol not in ALKALI_SYMBOLS
    ]
    if not cations or charges.min() >= 0:
        return False
    has_unstable_anion = costs[charges < 0].max() >= UNSTABLE_ANION_COST
    return has_unstable_anion or not all(is_onium(atom, symbols, order_matrix) for atom in cations)


def centre_resonant_charges(
    charges: IndexArray, symbols: tuple[str, ...], order_matrix: IndexArray
) -> IndexArray:
    """Move a charge that equivalent atoms share, as in a carboxylate, to the atom between them."""
    kinds = list(zip(symbols, np.count_nonzero(order_matrix, axis=1), strict=True))
    centred_charges = np.zeros_like(charges)
    for atom in np.flatnonzero(charges):
        centres = [
            centre
            for centre in np.flatnonzero(order_matrix[atom])
            for twin in np.flatnonzero(order_matrix[centre])
            if kinds[twin] == kinds[atom]
            and order_matrix[centre, twin] != order_matrix[centre, atom]
        ]
        centred_charges[centres[0] if centres else atom] += charges[atom]
    return centred_charges


@cache
def assign_formal_charges(
    symbols: tuple[str, ...], bonds: tuple[Bond, ...], total_charge: int
) -> IndexArray | None:
    """Return one whole charge per ionic group, or None if there is no closed-shell structure."""
    usual_valences, usual_charges = np.array([VALENCE_STATES[item][0][:2] for item in symbols]).T
    degrees = np.bincount(np.array(bonds, int).ravel(), minlength=len(symbols))
    if np.array_equal(degrees, usual_valences) and usual_charges.sum() == total_charge:
        return np.asarray(usual_charges)
    if (structure := solve_structure(symbols, bonds, total_charge)) is None:
        return None
    states, orders = structure
    charges = np.array([state.charge for state in states])
    cancel_bonded_charges(charges, bonds)
    order_matrix = np.zeros((len(symbols), len(symbols)), int)
    for (first, second), order in zip(bonds, orders, strict=True):
        order_matrix[first, second] = order_matrix[second, first] = order
    costs = np.array([state.cost for state in states])
    if may_be_radical_pair(symbols, charges, costs, order_matrix):
        return None
    return centre_resonant_charges(charges, symbols, order_matrix)
