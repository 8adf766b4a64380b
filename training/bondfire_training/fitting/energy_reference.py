"""The zero of energy: the free atoms, plus each level's offsets per atom, charge and charge²."""

import numpy as np

from bondfire_training.fitting.batches import Batch
from bondfire_training.model.architecture import ELEMENT_COUNT
from bondfire_training.model.arrays import Array


def get_offset_factors(batch: Batch, level_offsets: Array) -> Array:
    """Return the multiple of each entry of `level_offsets` in each structure's energy."""
    is_at_level = batch.graph.levels[:, None] == 1 + np.arange(len(level_offsets))
    amounts = np.column_stack([batch.element_counts, batch.graph.charges, batch.graph.charges**2])
    return np.asarray(is_at_level[:, :, None] * amounts[:, None, :])


def subtract_reference(raw_energies: Array, batch: Batch, level_offsets: Array) -> Array:
    """Convert the energies of an `Evaluation` to the zero of `batch.energies`."""
    offsets = np.tensordot(get_offset_factors(batch, level_offsets), level_offsets)
    return np.asarray(raw_energies - batch.element_counts @ raw_energies[:ELEMENT_COUNT] + offsets)


def backpropagate_reference(
    energy_gradients: Array, batch: Batch, level_offsets: Array
) -> tuple[Array, Array]:
    """Return the gradients of the raw energies and of `level_offsets`."""
    raw_gradients = energy_gradients.copy()
    raw_gradients[:ELEMENT_COUNT] -= energy_gradients @ batch.element_counts
    factors = get_offset_factors(batch, level_offsets)
    return raw_gradients, np.tensordot(energy_gradients, factors, 1).astype(np.float32)
