"""Distances, spherical harmonics and radial functions of the pairs within their cutoff."""

from typing import NamedTuple

import jax.numpy as jnp
import numpy as np
from jax import Array

from bondfire_training.model.architecture import (
    CONTROL_POINT_COUNT,
    COVALENT_RADII,
    CUTOFF_RADII,
    GAUSSIAN_COUNT,
    SPLINE_INTERVAL_COUNT,
)
from bondfire_training.model.graph import Graph, gather_per_pair
from bondfire_training.model.parameters import Parameters

PADDING_DISPLACEMENT_ANGSTROM = 10.0
GAUSSIAN_CENTERS = np.linspace(0.4, 0.97, GAUSSIAN_COUNT)


class PairGeometry(NamedTuple):
    """`harmonics[l]` has 2l + 1 columns, for the direction from the first atom to the second."""

    distances: Array
    reduced_distances: Array
    harmonics: list[Array]


def compute_pair_geometry(positions: Array, graph: Graph) -> PairGeometry:
    """The reduced distance is r / (r + b) for covalent radius sum b, scaled to 1 at the cutoff."""
    displacements = jnp.where(
        (graph.first_atoms == graph.second_atoms)[:, None],
        PADDING_DISPLACEMENT_ANGSTROM,
        positions[graph.second_atoms] - positions[graph.first_atoms],
    )
    distances = jnp.linalg.norm(displacements, axis=1)
    bond_lengths = jnp.add(*gather_per_pair(COVALENT_RADII, graph))
    cutoffs = jnp.add(*gather_per_pair(CUTOFF_RADII, graph))
    reduced_distances = distances / (distances + bond_lengths) * (1 + bond_lengths / cutoffs)
    harmonics = compute_harmonics(displacements / distances[:, None])
    return PairGeometry(distances, jnp.minimum(reduced_distances, 1), harmonics)


def compute_harmonics(directions: Array) -> list[Array]:
    """Return the real spherical harmonics of degree 0, 1 and 2, each with unit norm."""
    x, y, z = directions.T
    root3 = np.sqrt(3)
    quadrupoles = [
        root3 * x * y,
        root3 * y * z,
        root3 * x * z,
        root3 / 2 * (x * x - y * y),
        1.5 * z * z - 0.5,
    ]
    return [jnp.ones((len(directions), 1)), directions, jnp.stack(quadrupoles, axis=1)]


def compute_control_points(parameters: Parameters) -> Array:
    """Sample smooth functions at the spline knots. The last three rows are zero."""
    knots = np.minimum(np.arange(CONTROL_POINT_COUNT) / SPLINE_INTERVAL_COUNT, 1)[:, None]
    width = GAUSSIAN_CENTERS[1] - GAUSSIAN_CENTERS[0]
    gaussians = np.exp(-0.5 * ((knots - GAUSSIAN_CENTERS) / width) ** 2)
    envelope = (1 - knots**8) ** 2
    return jnp.asarray(gaussians * envelope) @ parameters["radial_basis"]


def compute_pair_factors(parameters: Parameters) -> Array:
    """Return the symmetric scale of each radial function for each pair of elements."""
    ordered_factors = parameters["radial_element_factors"] + parameters["radial_pair_factors"]
    return 1 + ordered_factors + ordered_factors.swapaxes(0, 1)


def compute_radial_functions(parameters: Parameters, geometry: PairGeometry, graph: Graph) -> Array:
    """Evaluate uniform cubic B-splines of the reduced distance."""
    knot_positions = geometry.reduced_distances[:, None] * SPLINE_INTERVAL_COUNT + 1
    offsets = jnp.abs(knot_positions - np.arange(CONTROL_POINT_COUNT))
    basis = (jnp.maximum(2 - offsets, 0) ** 3 - 4 * jnp.maximum(1 - offsets, 0) ** 3) / 6
    pair_elements = graph.elements[graph.first_atoms], graph.elements[graph.second_atoms]
    factors = compute_pair_factors(parameters)[pair_elements]
    return basis @ compute_control_points(parameters) * factors
