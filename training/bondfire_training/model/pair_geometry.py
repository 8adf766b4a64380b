"""Distances, spherical harmonics and spline weights of the pairs within their cutoff."""

from typing import NamedTuple

import numpy as np

from bondfire_training.model.architecture import (
    CONTROL_POINT_COUNT,
    COVALENT_RADII,
    CUTOFF_RADII,
    SPLINE_INTERVAL_COUNT,
)
from bondfire_training.model.arrays import Array, IndexArray
from bondfire_training.model.graph import Graph

ROOT_3 = 3**0.5
# Row k has the coefficients of 1, s, s² and s³ in the weight of a cubic B-spline's k-th point.
SPLINE_POLYNOMIALS = (
    np.array([[1, -3, 3, -1], [4, 0, -6, 3], [1, 3, 3, -3], [0, 0, 0, 1]], np.float32) / 6
)
SPLINE_SLOPE_POLYNOMIALS = SPLINE_POLYNOMIALS[:, 1:] * np.array([1, 2, 3], np.float32)


class Pairs(NamedTuple):
    """The last axis of each array is the pair."""

    # The pair's index among all pairs of the graph.
    graph_indices: IndexArray
    first_atoms: IndexArray
    second_atoms: IndexArray
    distances: Array
    # The sum b of the covalent radii.
    bond_lengths: Array
    # t = (r / (r + b))², scaled to 1 at the cutoff, and dt/dr.
    reduced_distances: Array
    reduced_distance_slopes: Array
    spline_intervals: IndexArray
    # The first of the four control points around t, their weights and the derivatives by r.
    spline_rows: IndexArray
    spline_weights: Array
    spline_slopes: Array
    # For the direction from the first atom to the second. Degree l starts at row l².
    harmonics: Array
    # The stages add their derivatives of the energy to these.
    distance_gradients: Array
    harmonic_gradients: Array


def find_pairs(displacements: Array, graph: Graph) -> Pairs:
    """Select the pairs of `graph` that are within their cutoff."""
    all_distances = np.sqrt(np.sum(displacements**2, axis=0))
    cutoff_radii = CUTOFF_RADII[graph.elements]
    all_cutoffs = cutoff_radii[graph.first_atoms] + cutoff_radii[graph.second_atoms]
    indices = np.flatnonzero(all_distances < all_cutoffs)
    first_atoms, second_atoms = graph.first_atoms[indices], graph.second_atoms[indices]
    first_elements, second_elements = graph.elements[first_atoms], graph.elements[second_atoms]

    distances = all_distances[indices]
    bond_lengths = COVALENT_RADII[first_elements] + COVALENT_RADII[second_elements]
    scales = (1 + bond_lengths / all_cutoffs[indices]) / (distances + bond_lengths)
    reduced_distances = (scales * distances) ** 2
    slopes = 2 * reduced_distances * bond_lengths / (distances * (distances + bond_lengths))

    knot_positions = reduced_distances * SPLINE_INTERVAL_COUNT
    interval_starts = np.minimum(np.floor(knot_positions), SPLINE_INTERVAL_COUNT - 1)
    intervals = interval_starts.astype(np.intp)
    s = knot_positions - interval_starts
    powers = np.stack([np.ones_like(s), s, s * s, s * s * s])
    element_pairs = get_element_pair_indices(first_elements, second_elements)
    harmonics = compute_harmonics(displacements.take(indices, axis=1) / distances)
    return Pairs(
        graph_indices=indices,
        first_atoms=first_atoms,
        second_atoms=second_atoms,
        distances=distances,
        bond_lengths=bond_lengths,
        reduced_distances=reduced_distances,
        reduced_distance_slopes=slopes,
        spline_intervals=intervals,
        spline_rows=element_pairs * CONTROL_POINT_COUNT + intervals,
        spline_weights=SPLINE_POLYNOMIALS @ powers,
        spline_slopes=SPLINE_SLOPE_POLYNOMIALS @ powers[:3] * (slopes * SPLINE_INTERVAL_COUNT),
        harmonics=harmonics,
        distance_gradients=np.zeros_like(distances),
        harmonic_gradients=np.zeros_like(harmonics),
    )


def get_element_pair_indices(first: IndexArray, second: IndexArray) -> IndexArray:
    """Number the unordered pairs of elements in the order of `np.tril_indices`."""
    larger = np.maximum(first, second)
    return np.asarray(larger * (larger + 1) // 2 + np.minimum(first, second))


def compute_harmonics(directions: Array) -> Array:
    """Return the real spherical harmonics of degree 0, 1 and 2. Each degree has unit norm."""
    x, y, z = directions
    quadrupoles = [
        ROOT_3 * x * y,
        ROOT_3 * y * z,
        ROOT_3 * x * z,
        ROOT_3 / 2 * (x * x - y * y),
        1.5 * z * z - 0.5,
    ]
    return np.stack([np.ones_like(x), x, y, z, *quadrupoles])


def compute_displacement_gradients(pairs: Pairs) -> Array:
    """With direction u and g = ∂E/∂u, ∂E/∂displacement = u ∂E/∂r + (g − u (u·g)) / r."""
    directions = pairs.harmonics[1:4]
    x, y, z = directions
    by_xy, by_yz, by_xz, by_xx_minus_yy, by_zz = ROOT_3 * pairs.harmonic_gradients[4:]
    direction_gradients = pairs.harmonic_gradients[1:4] + [
        by_xy * y + by_xz * z + by_xx_minus_yy * x,
        by_xy * x + by_yz * z - by_xx_minus_yy * y,
        by_yz * y + by_xz * x + ROOT_3 * by_zz * z,
    ]
    tangential = direction_gradients - directions * np.sum(direction_gradients * directions, axis=0)
    return np.asarray(directions * pairs.distance_gradients + tangential / pairs.distances)
