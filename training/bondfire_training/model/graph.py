"""The model's input: the atoms of several structures, sorted by element."""

from typing import NamedTuple

import numpy as np

from bondfire_training.model.architecture import ELEMENT_COUNT
from bondfire_training.model.arrays import Array, IndexArray
from bondfire_training.model.simd import compile_function


class Graph(NamedTuple):
    """Everything about the structures but their positions."""

    # Per atom. `input_indices` is the atom's index before sorting.
    elements: IndexArray
    structure_indices: IndexArray
    input_indices: IndexArray
    # The atoms of element e are element_starts[e]:element_starts[e + 1].
    element_starts: IndexArray
    # Every unordered pair of atoms within one structure.
    first_atoms: IndexArray
    second_atoms: IndexArray
    # Per structure. Level 0 is the output head that ships.
    charges: Array
    levels: IndexArray


def build_graph(
    elements: IndexArray, atom_counts: IndexArray, charges: IndexArray, levels: IndexArray
) -> Graph:
    """`elements` lists the atoms of each structure in turn."""
    input_indices = np.argsort(elements, kind="stable")
    sorted_elements = elements[input_indices].astype(np.intp)
    first_atoms, second_atoms = np.argsort(input_indices)[list_pairs(atom_counts)]
    return Graph(
        elements=sorted_elements,
        structure_indices=np.repeat(np.arange(len(atom_counts)), atom_counts)[input_indices],
        input_indices=input_indices,
        element_starts=np.searchsorted(sorted_elements, np.arange(ELEMENT_COUNT + 1)),
        first_atoms=first_atoms,
        second_atoms=second_atoms,
        charges=charges.astype(np.float32),
        levels=levels,
    )


@compile_function
def list_pairs(atom_counts: IndexArray) -> IndexArray:
    """Return the pairs within consecutive groups of `atom_counts` atoms, with shape (2, pair)."""
    pairs = np.empty((2, np.sum(atom_counts * (atom_counts - 1) // 2)), np.intp)
    pair = start = 0
    for atom_count in atom_counts:
        for first in range(start, start + atom_count):
            for second in range(start, first):
                pairs[0, pair], pairs[1, pair] = first, second
                pair += 1
        start += atom_count
    return pairs


def sum_by_index(values: Array, indices: IndexArray, count: int) -> Array:
    """Return the float32 sum of the `values` that have each index below `count`."""
    return np.bincount(indices, values, count).astype(np.float32)


def sum_within_structures(atom_values: Array, graph: Graph) -> Array:
    """Return, for each atom, the sum of `atom_values` over its structure."""
    totals = sum_by_index(atom_values, graph.structure_indices, len(graph.charges))
    return totals[graph.structure_indices]


@compile_function
def compute_displacements(positions: Array, graph: Graph) -> Array:
    """Return the vector from the first atom of each pair to the second, with shape (3, pair)."""
    displacements = np.empty((3, len(graph.first_atoms)), np.float32)
    for pair in range(len(graph.first_atoms)):
        first, second = graph.first_atoms[pair], graph.second_atoms[pair]
        for axis in range(3):
            displacements[axis, pair] = positions[second, axis] - positions[first, axis]
    return displacements


@compile_function
def compute_forces(displacement_gradients: Array, graph: Graph) -> Array:
    """Turn ∂E/∂displacement into the force on each atom."""
    forces = np.zeros((len(graph.elements), 3), np.float32)
    for pair in range(len(graph.first_atoms)):
        for axis in range(3):
            forces[graph.first_atoms[pair], axis] += displacement_gradients[axis, pair]
            forces[graph.second_atoms[pair], axis] -= displacement_gradients[axis, pair]
    return forces
