"""Batches of labelled structures."""

from typing import NamedTuple

import numpy as np

from bondfire_training.fitting.dataset import Structures, concatenate_structures
from bondfire_training.model.architecture import ELEMENT_COUNT
from bondfire_training.model.arrays import Array, IndexArray
from bondfire_training.model.graph import Graph, build_graph

# Every batch starts with these structures, whose energies define zero.
FREE_ATOMS = Structures(
    elements=np.arange(ELEMENT_COUNT),
    positions=np.zeros((ELEMENT_COUNT, 3), np.float32),
    forces=np.zeros((ELEMENT_COUNT, 3), np.float32),
    partial_charges=np.zeros(ELEMENT_COUNT, np.float32),
    atom_counts=np.ones(ELEMENT_COUNT, np.intp),
    energies=np.zeros(ELEMENT_COUNT),
    charges=np.zeros(ELEMENT_COUNT, np.intp),
    config_types=np.full(ELEMENT_COUNT, "atoms"),
)


class Batch(NamedTuple):
    """Inputs and labels. Atoms are in the order of `graph`."""

    graph: Graph
    positions: Array
    forces: Array
    partial_charges: Array
    energies: Array
    element_counts: IndexArray
    # The structures that belong to the same scan as the next one.
    scan_frames: IndexArray


def build_batch(structures: Structures, levels: IndexArray, scan_indices: IndexArray) -> Batch:
    """Concatenate FREE_ATOMS, at level 0, and `structures`."""
    members = concatenate_structures([FREE_ATOMS, structures])
    member_levels = np.concatenate([np.zeros(ELEMENT_COUNT, np.intp), levels])
    graph = build_graph(members.elements, members.atom_counts, members.charges, member_levels)
    return Batch(
        graph=graph,
        positions=members.positions[graph.input_indices].astype(np.float64),
        forces=members.forces[graph.input_indices],
        partial_charges=members.partial_charges[graph.input_indices],
        energies=members.energies,
        element_counts=members.count_elements(),
        scan_frames=ELEMENT_COUNT + np.flatnonzero(np.diff(scan_indices) == 0),
    )
