"""The model's input: structures concatenated into arrays of a fixed size."""

from collections.abc import Sequence
from typing import NamedTuple

import jax
import jax.numpy as jnp
import numpy as np
from jax import Array
from numpy.typing import ArrayLike, NDArray

from bondfire_training.model.architecture import CUTOFF_RADII


class Capacity(NamedTuple):
    """Array sizes of a graph. Its last structure and its last atom are always padding."""

    structure_count: int
    atom_count: int
    pair_count: int


class Topology(NamedTuple):
    """Everything about one structure but its positions. `pairs` has one row per unordered pair."""

    elements: NDArray[np.int32]
    pairs: NDArray[np.intp]
    charge: int
    level: int


class Graph(NamedTuple):
    """Concatenated topologies. A padding pair joins the last atom to itself."""

    elements: Array
    structure_indices: Array
    first_atoms: Array
    second_atoms: Array
    charges: Array
    levels: Array


def create_topology(
    elements: NDArray[np.int32], positions: NDArray[np.float32], charge: int = 0, level: int = 0
) -> Topology:
    """Find the pairs within their cutoff. Level 0 is the output head that ships."""
    distances = np.linalg.norm(positions[:, None] - positions, axis=-1)
    radii = CUTOFF_RADII[elements]
    pairs = np.argwhere(distances < radii[:, None] + radii)
    return Topology(elements, pairs[pairs[:, 0] < pairs[:, 1]], charge, level)


def pad_rows(rows: ArrayLike, row_count: int, value: float = 0) -> Array:
    """Append rows of `value` until there are `row_count`."""
    array = np.asarray(rows)
    padded = np.full((row_count, *array.shape[1:]), value, dtype=array.dtype)
    padded[: len(array)] = array
    return jnp.asarray(padded)


def build_graph(topologies: Sequence[Topology], capacity: Capacity) -> Graph:
    """Concatenate `topologies` and pad them to `capacity`."""
    elements, local_pairs, charges, levels = zip(*topologies, strict=True)
    atom_counts = [len(structure_elements) for structure_elements in elements]
    atom_offsets = np.cumsum(atom_counts) - atom_counts
    pairs = np.concatenate(
        [pairs + offset for pairs, offset in zip(local_pairs, atom_offsets, strict=True)]
    )
    structure_indices = np.repeat(np.arange(len(topologies)), atom_counts)
    last_atom = capacity.atom_count - 1
    last_structure = capacity.structure_count - 1
    return Graph(
        elements=pad_rows(np.concatenate(elements), capacity.atom_count),
        structure_indices=pad_rows(structure_indices, capacity.atom_count, last_structure),
        first_atoms=pad_rows(pairs[:, 0], capacity.pair_count, last_atom),
        second_atoms=pad_rows(pairs[:, 1], capacity.pair_count, last_atom),
        charges=pad_rows(charges, capacity.structure_count),
        levels=pad_rows(levels, capacity.structure_count),
    )


def sum_per_structure(atom_values: Array, graph: Graph) -> Array:
    """Sum `atom_values` over the atoms of each structure."""
    return jax.ops.segment_sum(atom_values, graph.structure_indices, len(graph.charges))


def sum_per_atom(first_values: Array, second_values: Array, graph: Graph) -> Array:
    """Add each pair's `first_values` to its first atom and `second_values` to its second."""
    totals = jnp.zeros((len(graph.elements), *first_values.shape[1:]))
    return totals.at[graph.first_atoms].add(first_values).at[graph.second_atoms].add(second_values)


def gather_per_pair(
    element_table: Array | NDArray[np.float64], graph: Graph
) -> tuple[Array, Array]:
    """Look up `element_table` for the first and for the second atom of each pair."""
    table = jnp.asarray(element_table)
    return table[graph.elements[graph.first_atoms]], table[graph.elements[graph.second_atoms]]
