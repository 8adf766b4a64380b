"""Energy terms with a fixed functional form. Each function returns eV per atom."""

import jax
import jax.numpy as jnp
from jax import Array

from bondfire_training.model.architecture import (
    ATOMIC_NUMBERS,
    COULOMB_DAMPING_ANGSTROM,
    COULOMB_EV_ANGSTROM,
    COVALENT_RADII,
    DISPERSION_STRENGTHS,
    DISPERSION_VOLUMES,
    SCREENING_RATES,
)
from bondfire_training.model.graph import Graph, gather_per_pair, sum_per_atom

# The universal screening function of Ziegler, Biersack and Littmark, as (weight, decay rate).
ZBL_TERMS = ((0.18175, 3.1998), (0.50986, 0.94229), (0.28022, 0.4029), (0.02817, 0.20162))


def compute_repulsion(distances: Array, graph: Graph) -> Array:
    """Screened nuclear repulsion, faded to zero at the sum of the covalent radii."""
    first_numbers, second_numbers = gather_per_pair(ATOMIC_NUMBERS, graph)
    scaled_distances = distances * jnp.add(*gather_per_pair(SCREENING_RATES, graph))
    screening = sum(weight * jnp.exp(-rate * scaled_distances) for weight, rate in ZBL_TERMS)
    bond_lengths = jnp.add(*gather_per_pair(COVALENT_RADII, graph))
    envelope = jnp.maximum(1 - (distances / bond_lengths) ** 2, 0) ** 3
    unscreened = COULOMB_EV_ANGSTROM * first_numbers * second_numbers / distances
    half_energies = 0.5 * unscreened * screening * envelope
    return sum_per_atom(half_energies, half_energies, graph)


def compute_long_range(positions: Array, partial_charges: Array, graph: Graph) -> Array:
    """Damped Coulomb and dispersion energies of all atoms i and j of a structure, i = j too."""
    squared_distances = sum((axis[:, None] - axis) ** 2 for axis in positions.T)
    coulomb = jnp.outer(partial_charges, COULOMB_EV_ANGSTROM * partial_charges) * jax.lax.rsqrt(
        jnp.sqrt(squared_distances**2 + COULOMB_DAMPING_ANGSTROM**4)
    )
    strengths = jnp.asarray(DISPERSION_STRENGTHS)[graph.elements]
    volumes = jnp.asarray(DISPERSION_VOLUMES)[graph.elements]
    dispersion = jnp.outer(strengths, strengths) / (
        squared_distances**3 + jnp.outer(volumes, volumes)
    )
    is_same_structure = graph.structure_indices[:, None] == graph.structure_indices
    return 0.5 * jnp.sum((coulomb - dispersion) * is_same_structure, axis=0)
