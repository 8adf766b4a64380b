"""Terms with a fixed functional form. Energies are in eV per atom, and k is Coulomb's constant."""

import jax
import jax.numpy as jnp
import numpy as np

from bondfire_training.model.architecture import (
    ATOMIC_NUMBERS,
    COULOMB_DAMPING_ANGSTROM,
    COULOMB_EV_ANGSTROM,
    COVALENT_RADII,
    DISPERSION_STRENGTHS,
    DISPERSION_VOLUMES,
    FIELD_DAMPING_ANGSTROM,
    POTENTIAL_DAMPING_ANGSTROM,
    SCREENING_RATES,
    SELF_COUPLING_EV,
)
from bondfire_training.model.graph import Graph
from bondfire_training.model.pairs import Pairs

# The universal screening function of Ziegler, Biersack and Littmark.
ZBL_WEIGHTS = np.array([0.18175, 0.50986, 0.28022, 0.02817])
ZBL_RATES = np.array([3.1998, 0.94229, 0.4029, 0.20162])


def assign_to_first_atoms(pair_energies: jax.Array, pairs: Pairs, graph: Graph) -> jax.Array:
    """Return the energies of the pairs that are not padding, summed per atom."""
    energies = pair_energies * (pairs.first != pairs.second)
    return jax.ops.segment_sum(energies, pairs.first, len(graph.elements))


def compute_repulsion(pairs: Pairs, graph: Graph) -> jax.Array:
    """Return the screened nuclear repulsion, faded to zero at the sum of the covalent radii."""
    r = pairs.distances
    rates = jnp.add(*pairs.get_element_values(SCREENING_RATES, graph))
    charge_products = jnp.multiply(*pairs.get_element_values(ATOMIC_NUMBERS, graph))
    bond_lengths = jnp.add(*pairs.get_element_values(COVALENT_RADII, graph))
    screenings = jnp.exp(-(rates * r)[:, None] * ZBL_RATES) @ ZBL_WEIGHTS
    envelopes = jax.nn.relu(1 - (r / bond_lengths) ** 2) ** 3
    energies = COULOMB_EV_ANGSTROM * charge_products / r * screenings * envelopes
    return assign_to_first_atoms(energies, pairs, graph)


def compute_charge_transfer(
    electronegativities: jax.Array, pairs: Pairs, graph: Graph
) -> jax.Array:
    """T[i] = Σ_j (χ[j] − χ[i]) (1 − t)⁴ + 4 (χ′[j] − χ′[i]) (1 − t)⁸, with χ and χ′ as columns.

    It moves charge only between neighbours, so it leaves the charge of a separate molecule whole.
    """
    long_range, short_range = (
        electronegativities[pairs.second] - electronegativities[pairs.first]
    ).T
    overlaps = (1 - pairs.reduced_distances) ** 4
    transfers = (long_range + 4 * short_range * overlaps) * overlaps
    return pairs.sum_per_atom(transfers, -transfers, graph)


def compute_fields(charges: jax.Array, pairs: Pairs, graph: Graph) -> tuple[jax.Array, jax.Array]:
    """Return the potential φ in V and the field F in V/Å at each atom, both faded at short range.

    φ[i] = k Σ_j q[j] r⁵ / (r⁶ + a⁶),  F[i] = k Σ_j q[j] (x[i] − x[j]) r³ / (r⁶ + b⁶)
    """
    r = pairs.distances
    factors = COULOMB_EV_ANGSTROM * (pairs.first != pairs.second)
    first, second = factors * charges[pairs.first], factors * charges[pairs.second]
    couplings = r**5 / (r**6 + POTENTIAL_DAMPING_ANGSTROM**6)
    vectors = pairs.displacements * (r**3 / (r**6 + FIELD_DAMPING_ANGSTROM**6))[:, None]
    return (
        pairs.sum_per_atom(second * couplings, first * couplings, graph),
        pairs.sum_per_atom(-second[:, None] * vectors, first[:, None] * vectors, graph),
    )


def compute_long_range(charges: jax.Array, pairs: Pairs, graph: Graph) -> jax.Array:
    """Return the damped Coulomb and dispersion energies.

    E = ½ Σ_i J q[i]² + Σ_i<j k q[i] q[j] (r⁴ + a⁴)^(−1/4) − c[i] c[j] / (r⁶ + v[i] v[j])
    """
    r = pairs.distances
    couplings = COULOMB_EV_ANGSTROM * jax.lax.rsqrt(jnp.sqrt(r**4 + COULOMB_DAMPING_ANGSTROM**4))
    strengths = jnp.multiply(*pairs.get_element_values(DISPERSION_STRENGTHS, graph))
    volumes = jnp.multiply(*pairs.get_element_values(DISPERSION_VOLUMES, graph))
    energies = couplings * charges[pairs.first] * charges[pairs.second] - strengths / (
        r**6 + volumes
    )
    return SELF_COUPLING_EV / 2 * charges**2 + assign_to_first_atoms(energies, pairs, graph)
