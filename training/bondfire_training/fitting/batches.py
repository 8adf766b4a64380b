"""Batches of a fixed size, and the weighted draw that fills them."""

from dataclasses import dataclass
from functools import cached_property
from typing import NamedTuple

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray

from bondfire_training.elements import ELEMENT_SYMBOLS
from bondfire_training.fitting.dataset import Structures, concatenate_structures, create_unlabelled
from bondfire_training.fitting.differences import Differences
from bondfire_training.model.architecture import ELEMENT_COUNT
from bondfire_training.model.arrays import Array, IndexArray, Tensor
from bondfire_training.model.graph import Capacity, Graph, pad_rows, sort_atom_values

STRUCTURE_CAPACITY = Capacity(104, 672, 1664, 2944, 5632)
DIFFERENCE_CAPACITY = Capacity(64, 512, 1472, 2688, 5120)
# Every batch of structures ends with these, whose energies define zero.
FREE_ATOMS = create_unlabelled(
    [[symbol] for symbol in ELEMENT_SYMBOLS], np.zeros((ELEMENT_COUNT, 3)), [0] * ELEMENT_COUNT
)


class StructureBatch(NamedTuple):
    """Inputs, and the labels of `Structures` in the order of `graph`. Padding has NaN labels."""

    graph: Graph
    forces: Tensor
    partial_charges: Tensor
    ionic_charges: Tensor
    energies: Tensor
    dipoles: Tensor
    frontier_levels: Tensor
    has_lewis_structure: Tensor
    element_counts: Tensor
    loss_weights: Tensor
    free_atom_indices: Tensor


class DifferenceBatch(NamedTuple):
    """`coefficients` has shape (difference, structure). Padding has NaN `energies`."""

    graph: Graph
    coefficients: Tensor
    energies: Tensor
    loss_weights: Tensor


@dataclass(frozen=True)
class Pool:
    """What a draw needs to know about each structure or difference."""

    sizes: IndexArray
    source_names: NDArray[np.str_]
    heads: IndexArray
    loss_weights: Array
    # 0 in the test split.
    sampling_weights: Array
    is_test: NDArray[np.bool_]

    @cached_property
    def _cumulative_weights(self) -> Array:
        return np.cumsum(self.sampling_weights)

    def select_fitting(self, candidates: IndexArray, capacity: IndexArray) -> IndexArray:
        """Return each of `candidates` in turn that still fits `capacity`."""
        indices = []
        for index in candidates:
            if (self.sizes[index] <= capacity).all():
                indices.append(index)
                capacity = capacity - self.sizes[index]
        return np.array(indices, int)

    def draw_indices(self, capacity: IndexArray, rng: Generator) -> IndexArray:
        """Draw one candidate from each of as many equal strata as `capacity` has structures."""
        count = capacity[0]
        quantiles = (rng.permutation(count) + rng.random(count)) / count
        thresholds = quantiles * self._cumulative_weights[-1]
        candidates = np.searchsorted(self._cumulative_weights, thresholds, "right")
        return self.select_fitting(candidates, capacity)


def build_structure_batch(
    structures: Structures, free_atoms: Structures, pool: Pool, indices: IndexArray
) -> StructureBatch:
    """Return the `structures` at `indices`, followed by `free_atoms`."""
    members = concatenate_structures([structures.select_structures(indices), free_atoms])
    graph = members.build_graph(pool.heads[indices], STRUCTURE_CAPACITY)
    row_count = STRUCTURE_CAPACITY.structure_count
    return StructureBatch(
        graph=graph,
        forces=sort_atom_values(members.forces, graph.input_indices, np.nan),
        partial_charges=sort_atom_values(members.partial_charges, graph.input_indices, np.nan),
        ionic_charges=sort_atom_values(members.ionic_charges, graph.input_indices, np.nan),
        energies=pad_rows(members.energies, row_count, np.nan),
        dipoles=pad_rows(members.dipoles, row_count, np.nan),
        frontier_levels=pad_rows(members.frontier_levels, row_count, np.nan),
        has_lewis_structure=pad_rows(members.has_lewis_structure, row_count),
        element_counts=pad_rows(members.count_elements(), row_count),
        loss_weights=pad_rows(pool.loss_weights[indices], row_count),
        free_atom_indices=len(indices) + np.arange(ELEMENT_COUNT),
    )


def build_difference_batch(
    differences: Differences, pool: Pool, indices: IndexArray
) -> DifferenceBatch:
    """Return the `differences` at `indices`, with one structure for each of their terms."""
    terms = differences.coefficients[indices].tocoo()
    members = differences.structures.select_structures(terms.col)
    row_count = DIFFERENCE_CAPACITY.structure_count
    coefficients = np.zeros((row_count, row_count), np.float32)
    coefficients[terms.row, np.arange(terms.nnz)] = terms.data
    return DifferenceBatch(
        graph=members.build_graph(pool.heads[indices][terms.row], DIFFERENCE_CAPACITY),
        coefficients=coefficients,
        energies=pad_rows(differences.energies[indices], row_count, np.nan),
        loss_weights=pad_rows(pool.loss_weights[indices], row_count),
    )
