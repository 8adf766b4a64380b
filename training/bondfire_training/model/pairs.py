"""The geometry of pairs of atoms, and sums over them."""

from typing import NamedTuple

import jax
import jax.numpy as jnp

from bondfire_training.model.architecture import CUTOFF_RADII
from bondfire_training.model.arrays import Tensor
from bondfire_training.model.graph import PADDING_DISTANCE_ANGSTROM, Graph


class Pairs(NamedTuple):
    """Each array has one row per pair."""

    first: jax.Array
    second: jax.Array
    # From the first atom to the second, in Å.
    displacements: jax.Array
    distances: jax.Array
    # t = r / cutoff, at most 1.
    reduced_distances: jax.Array

    def take_leading(self, pair_count: int) -> "Pairs":
        """Return the first `pair_count` pairs, which have the smallest reduced distances."""
        return Pairs(*(values[:pair_count] for values in self))

    def sum_per_atom(self, to_first: jax.Array, to_second: jax.Array, graph: Graph) -> jax.Array:
        """Return the sum of what each atom receives from its pairs."""
        sums = jnp.zeros((len(graph.elements), *to_first.shape[1:]))
        return sums.at[self.first].add(to_first).at[self.second].add(to_second)

    def get_element_values(self, table: Tensor, graph: Graph) -> tuple[jax.Array, jax.Array]:
        """Return the entries of the per-element `table` for the first and the second atoms."""
        atom_values = jnp.asarray(table)[graph.elements]
        return atom_values[self.first], atom_values[self.second]


def measure_pairs(positions: jax.Array, graph: Graph) -> Pairs:
    """Return all pairs of `graph`. Padding pairs are out of every cutoff."""
    first, second = jnp.asarray(graph.pairs)
    padding = PADDING_DISTANCE_ANGSTROM * (first == second)[:, None]
    displacements = positions[second] - positions[first] + padding
    distances = jnp.linalg.norm(displacements, axis=1)
    radii = jnp.asarray(CUTOFF_RADII)[graph.elements]
    reduced_distances = jnp.minimum(distances / (radii[first] + radii[second]), 1)
    return Pairs(first, second, displacements, distances, reduced_distances)


def compute_harmonics(pairs: Pairs, degree_count: int) -> jax.Array:
    """Return the real spherical harmonics of `degree_count` degrees, each of unit norm."""
    x, y, z = pairs.displacements.T / pairs.distances
    harmonics = [
        *(jnp.ones_like(x), x, y, z),
        *(3**0.5 * x * y, 3**0.5 * y * z, 3**0.5 * x * z),
        *(0.75**0.5 * (x * x - y * y), 1.5 * z * z - 0.5),
        *(15**0.5 * x * y * z, x * (2.5 * x * x - 1.5), y * (2.5 * y * y - 1.5)),
        *(z * (2.5 * z * z - 1.5), 3.75**0.5 * x * (y * y - z * z)),
        *(3.75**0.5 * y * (z * z - x * x), 3.75**0.5 * z * (x * x - y * y)),
    ]
    return jnp.stack(harmonics[: degree_count**2], axis=1)
