"""The model's input: several structures, padded to fixed sizes so that JAX compiles only once."""

from functools import cache
from typing import NamedTuple

import jax
import jax.numpy as jnp
import numpy as np

from bondfire_training.model.architecture import (
    CUTOFF_RADII,
    ELEMENT_COUNT,
    NEAR_INTERVAL_COUNT,
    SPLINE_INTERVAL_COUNT,
)
from bondfire_training.model.arrays import Array, IndexArray, Tensor

# Atoms are sorted into blocks of one element, so that a block is one matrix product.
BLOCK_SIZE = 8
PADDING_DISTANCE_ANGSTROM = 10.0


class Capacity(NamedTuple):
    """The sizes of a graph. The far pairs include the near pairs, and all pairs include both."""

    structure_count: int
    atom_count: int
    near_pair_count: int
    far_pair_count: int
    pair_count: int


class Graph(NamedTuple):
    """Padding atoms are in no structure and no pair. A padding pair joins atom 0 to itself."""

    # Per atom. `input_indices` is the atom's index before sorting, and −1 for padding.
    positions: Tensor
    elements: Tensor
    structure_indices: Tensor
    input_indices: Tensor
    # Zeros that are added to each atom's levels, so that the energy has a derivative by them.
    level_offsets: Tensor
    # Every unordered pair within one structure, with shape (2, pair), by ascending r / cutoff.
    pairs: Tensor
    # The index of the pair of elements, for the leading pairs that can be near or far.
    near_element_pairs: Tensor
    far_element_pairs: Tensor
    # Per structure. Head 0 is the one that ships.
    charges: Tensor
    heads: Tensor


@cache
def list_pairs(atom_count: int) -> IndexArray:
    """Return the unordered pairs of `atom_count` atoms, with shape (2, pair)."""
    return np.array(np.tril_indices(atom_count, -1))


def find_pairs(
    elements: IndexArray, positions: Array, atom_counts: IndexArray
) -> tuple[IndexArray, Array]:
    """Return the pairs of each structure in turn, and their distances over their cutoffs."""
    pairs = np.hstack([list_pairs(count) for count in atom_counts.tolist()])
    pairs += np.repeat(np.cumsum(atom_counts) - atom_counts, atom_counts * (atom_counts - 1) // 2)
    distances = np.linalg.norm(positions.take(pairs[1], 0) - positions.take(pairs[0], 0), axis=1)
    return pairs, distances / CUTOFF_RADII[elements][pairs].sum(axis=0)


def measure_sizes(elements: IndexArray, positions: Array, atom_counts: IndexArray) -> IndexArray:
    """Return the `Capacity` that each structure needs, with shape (structure, field)."""
    _, reduced_distances = find_pairs(elements, positions, atom_counts)
    pair_counts = atom_counts * (atom_counts - 1) // 2
    pair_structures = np.repeat(np.arange(len(atom_counts)), pair_counts)
    near_counts, far_counts = (
        np.bincount(pair_structures[reduced_distances < limit], minlength=len(atom_counts))
        for limit in (NEAR_INTERVAL_COUNT / SPLINE_INTERVAL_COUNT, 1)
    )
    ones = np.ones_like(atom_counts)
    return np.column_stack([ones, atom_counts, near_counts, far_counts, pair_counts])


def sort_into_blocks(elements: IndexArray, row_count: int) -> tuple[IndexArray, IndexArray]:
    """Return the row of each atom, and the element of each of `row_count` rows."""
    counts = np.bincount(elements, minlength=ELEMENT_COUNT)
    paddings = -counts % BLOCK_SIZE
    ranks = np.argsort(np.argsort(elements, kind="stable"))
    row_elements = np.repeat(np.arange(ELEMENT_COUNT), counts + paddings)
    return ranks + (np.cumsum(paddings) - paddings)[elements], pad_rows(row_elements, row_count)


def pad_rows(values: Tensor, row_count: int, padding: float = 0) -> np.ndarray:
    """Return `values` followed by rows of `padding`."""
    rows = np.full((row_count, *values.shape[1:]), padding, values.dtype)
    rows[: len(values)] = values
    return rows


def sort_atom_values(values: Tensor, input_indices: Tensor, padding: float) -> np.ndarray:
    """Return the per-atom `values` in the order of a graph."""
    return pad_rows(values, len(values) + 1, padding).take(input_indices, axis=0)


def build_graph(
    elements: IndexArray,
    positions: Array,
    atom_counts: IndexArray,
    charges: IndexArray,
    heads: IndexArray,
    capacity: Capacity,
) -> Graph:
    """`elements` and `positions` list the atoms of each structure in turn."""
    row_count = BLOCK_SIZE * (
        (capacity.atom_count + ELEMENT_COUNT * (BLOCK_SIZE - 1)) // BLOCK_SIZE
    )
    rows, row_elements = sort_into_blocks(elements, row_count)
    input_indices = np.full(row_count, -1)
    input_indices[rows] = np.arange(len(elements))
    structure_indices = np.repeat(np.arange(len(atom_counts)), atom_counts)

    input_pairs, reduced_distances = find_pairs(elements, positions, atom_counts)
    pairs = pad_rows(rows[input_pairs].T[np.argsort(reduced_distances)], capacity.pair_count).T
    smaller, larger = np.sort(row_elements[pairs[:, : capacity.far_pair_count]], axis=0)
    element_pairs = larger * (larger + 1) // 2 + smaller
    return Graph(
        positions=sort_atom_values(positions.astype(np.float32), input_indices, 0),
        elements=row_elements,
        structure_indices=sort_atom_values(
            structure_indices, input_indices, capacity.structure_count
        ),
        input_indices=input_indices,
        level_offsets=np.zeros(row_count, np.float32),
        pairs=pairs,
        near_element_pairs=element_pairs[: capacity.near_pair_count],
        far_element_pairs=element_pairs,
        charges=pad_rows(charges.astype(np.float32), capacity.structure_count),
        heads=pad_rows(heads, capacity.structure_count),
    )


def sum_structures(atom_values: jax.Array, graph: Graph) -> jax.Array:
    """Return the sum of `atom_values` in each structure."""
    return jax.ops.segment_sum(atom_values, graph.structure_indices, len(graph.charges))


def broadcast_to_atoms(structure_values: Tensor, graph: Graph) -> jax.Array:
    """Return the value of each atom's structure, and 0 for padding."""
    return jnp.take(structure_values, graph.structure_indices, axis=0, fill_value=0)
