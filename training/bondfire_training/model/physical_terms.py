"""Energy terms with a fixed functional form. Energies are in eV per atom."""

from typing import NamedTuple

import numpy as np

from bondfire_training.model.architecture import (
    ATOMIC_NUMBERS,
    COULOMB_DAMPING_ANGSTROM,
    COULOMB_EV_ANGSTROM,
    DISPERSION_STRENGTHS,
    DISPERSION_VOLUMES,
    HARDNESS_EV,
    SCREENING_RATES,
)
from bondfire_training.model.arrays import Array
from bondfire_training.model.graph import Graph, sum_by_index
from bondfire_training.model.pair_geometry import Pairs

# The universal screening function of Ziegler, Biersack and Littmark.
ZBL_WEIGHTS = np.array([0.18175, 0.50986, 0.28022, 0.02817], np.float32)
ZBL_RATES = np.array([3.1998, 0.94229, 0.4029, 0.20162], np.float32)


class LongRangeTerms(NamedTuple):
    """Atomic energies, and the energy's derivatives by charge and by pair displacement."""

    energies: Array
    charge_gradients: Array
    displacement_gradients: Array


def compute_repulsion(pairs: Pairs, graph: Graph) -> Array:
    """Screened nuclear repulsion, faded to zero at the sum of the covalent radii.

    Adds its derivative to `pairs.distance_gradients`.
    """
    indices = np.flatnonzero(pairs.distances < pairs.bond_lengths)
    distances, bond_lengths = pairs.distances[indices], pairs.bond_lengths[indices]
    first = graph.elements[pairs.first_atoms[indices]]
    second = graph.elements[pairs.second_atoms[indices]]

    rates = ZBL_RATES[:, None] * (SCREENING_RATES[first] + SCREENING_RATES[second])
    exponentials = np.exp(-rates * distances)
    unscreened = COULOMB_EV_ANGSTROM * ATOMIC_NUMBERS[first] * ATOMIC_NUMBERS[second] / distances
    screened = unscreened * (ZBL_WEIGHTS @ exponentials)
    screened_slopes = -screened / distances - unscreened * (ZBL_WEIGHTS @ (rates * exponentials))
    envelope = 1 - (distances / bond_lengths) ** 2
    pairs.distance_gradients[indices] += envelope**2 * (
        screened_slopes * envelope - 6 * screened * distances / bond_lengths**2
    )
    return sum_by_index(screened * envelope**3, pairs.first_atoms[indices], len(graph.elements))


def compute_long_range(displacements: Array, charges: Array, graph: Graph) -> LongRangeTerms:
    """Damped Coulomb and dispersion energies, with hardness η. The double sum includes i = j.

    E = 1/2 Σ_i η q[i]² + 1/2 Σ_ij k q[i] q[j] (r⁴ + a⁴)^(−1/4) − c[i] c[j] / (r⁶ + v[i] v[j])
    """
    first, second = graph.first_atoms, graph.second_atoms
    atom_count = len(charges)
    r2 = np.sum(displacements**2, axis=0)
    r4 = r2 * r2

    coulomb_denominators = r4 + COULOMB_DAMPING_ANGSTROM**4
    couplings = COULOMB_EV_ANGSTROM / np.sqrt(np.sqrt(coulomb_denominators))
    first_charges, second_charges = charges[first], charges[second]
    electric_potentials = (
        (HARDNESS_EV + COULOMB_EV_ANGSTROM / COULOMB_DAMPING_ANGSTROM) * charges
        + sum_by_index(couplings * second_charges, first, atom_count)
        + sum_by_index(couplings * first_charges, second, atom_count)
    )

    strengths, volumes = DISPERSION_STRENGTHS[graph.elements], DISPERSION_VOLUMES[graph.elements]
    dispersion_denominators = r4 * r2 + volumes[first] * volumes[second]
    attractions = strengths[first] * strengths[second] / dispersion_denominators
    dispersion = -0.5 * (strengths / volumes) ** 2 - sum_by_index(attractions, first, atom_count)

    # (dE/dr) / r
    slopes = (
        6 * attractions * r4 / dispersion_denominators
        - couplings * first_charges * second_charges * r2 / coulomb_denominators
    )
    energies = 0.5 * charges * electric_potentials + dispersion
    return LongRangeTerms(energies, electric_potentials, slopes * displacements)
