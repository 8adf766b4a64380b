"""Random batches of a fixed size, so that the training step compiles once."""

from collections.abc import Iterable, Iterator, Sequence
from typing import NamedTuple

import numpy as np
from jax import Array

from bondfire_training.fitting.dataset import LabelledStructure
from bondfire_training.fitting.sources import SOURCES
from bondfire_training.model.architecture import ELEMENT_COUNT
from bondfire_training.model.graph import (
    Capacity,
    Graph,
    Topology,
    build_graph,
    create_topology,
    pad_rows,
)
from bondfire_training.model.potential import FREE_ATOM_POSITIONS, FREE_ATOM_TOPOLOGIES

BATCH_CAPACITY = Capacity(structure_count=56, atom_count=256, pair_count=896)


class Batch(NamedTuple):
    """Inputs and labels. `loss_weights` is 0 for the free atoms and for padding."""

    graph: Graph
    positions: Array
    forces: Array
    partial_charges: Array
    energies: Array
    loss_weights: Array


def build_batch(structures: Sequence[LabelledStructure], topologies: Sequence[Topology]) -> Batch:
    """Concatenate the free atoms and `structures`."""
    free_atom_zeros = np.zeros(ELEMENT_COUNT, np.float32)
    positions = [FREE_ATOM_POSITIONS, *(structure.positions for structure in structures)]
    forces = [np.zeros_like(FREE_ATOM_POSITIONS), *(structure.forces for structure in structures)]
    partial_charges = [free_atom_zeros, *(structure.partial_charges for structure in structures)]
    energies = [*free_atom_zeros, *(structure.energy for structure in structures)]
    weights = [*free_atom_zeros, *(SOURCES[topology.level].loss_weight for topology in topologies)]
    return Batch(
        graph=build_graph([*FREE_ATOM_TOPOLOGIES, *topologies], BATCH_CAPACITY),
        positions=pad_rows(np.concatenate(positions), BATCH_CAPACITY.atom_count),
        forces=pad_rows(np.concatenate(forces), BATCH_CAPACITY.atom_count),
        partial_charges=pad_rows(np.concatenate(partial_charges), BATCH_CAPACITY.atom_count),
        energies=pad_rows(energies, BATCH_CAPACITY.structure_count),
        loss_weights=pad_rows(weights, BATCH_CAPACITY.structure_count),
    )


def pack_batches(samples: Iterable[tuple[int, LabelledStructure]]) -> Iterator[Batch]:
    """Fill batches, in order, from (level, structure) `samples`."""
    initial_size = np.array(Capacity(ELEMENT_COUNT, ELEMENT_COUNT, pair_count=0))
    batch_size = initial_size
    structures: list[LabelledStructure] = []
    topologies: list[Topology] = []
    for level, structure in samples:
        topology = create_topology(structure.elements, structure.positions, structure.charge, level)
        structure_size = np.array(Capacity(1, len(topology.elements), len(topology.pairs)))
        if np.any(batch_size + structure_size >= BATCH_CAPACITY):
            yield build_batch(structures, topologies)
            batch_size, structures, topologies = initial_size, [], []
        batch_size = batch_size + structure_size
        structures.append(structure)
        topologies.append(topology)
    if structures:
        yield build_batch(structures, topologies)


def sample_structures(
    structures_by_level: Sequence[Sequence[LabelledStructure]], generator: np.random.Generator
) -> Iterator[tuple[int, LabelledStructure]]:
    """Draw (level, structure) samples forever, with replacement."""
    weights = np.array([source.sampling_weight for source in SOURCES])
    while True:
        for level in generator.choice(len(SOURCES), size=1024, p=weights / weights.sum()).tolist():
            structures = structures_by_level[level]
            yield level, structures[int(generator.integers(len(structures)))]
