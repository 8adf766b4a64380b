"""Errors per source, for the progress output."""

from collections.abc import Iterator

import jax
import numpy as np

from bondfire_training.fitting.batches import (
    Pool,
    StructureBatch,
    build_difference_batch,
    build_structure_batch,
)
from bondfire_training.fitting.loss import predict_differences, subtract_reference
from bondfire_training.fitting.training_data import (
    FREE_DIFFERENCE_CAPACITY,
    FREE_STRUCTURE_CAPACITY,
    TrainingData,
)
from bondfire_training.model.arrays import IndexArray, NamedArrays, Parameters
from bondfire_training.model.potential import predict_forces

SAMPLE_COUNT = 300


@jax.jit
def compute_residuals(parameters: Parameters, batch: StructureBatch) -> tuple[jax.Array, jax.Array]:
    """Return the errors of the energies and the forces, NaN where there is no label."""
    forces, prediction = predict_forces(parameters, batch.graph)
    energies = subtract_reference(parameters, prediction, batch)
    return energies - batch.energies, forces.on_positions - batch.forces


def split_into_batches(
    pool: Pool, indices: IndexArray, capacity: IndexArray
) -> Iterator[IndexArray]:
    """Yield about SAMPLE_COUNT of `indices`, in groups that fit `capacity`."""
    remaining = indices[:: max(1, len(indices) // SAMPLE_COUNT)]
    while len(group := pool.select_fitting(remaining, capacity)) > 0:
        yield group
        remaining = np.setdiff1d(remaining, group)


def format_structure_errors(
    parameters: NamedArrays, data: TrainingData, indices: IndexArray
) -> str:
    """Return the mean absolute errors of the energies and the force components."""
    pool = data.structure_pool
    residuals = [
        compute_residuals(
            parameters, build_structure_batch(data.structures, data.free_atoms, pool, group)
        )
        for group in split_into_batches(pool, indices, FREE_STRUCTURE_CAPACITY)
    ]
    energy_error, force_error = (np.nanmean(np.abs(item)) for item in zip(*residuals, strict=True))
    return f"{energy_error:.3f} eV {force_error:.3f} eV/Å"


def format_difference_error(
    parameters: NamedArrays, data: TrainingData, indices: IndexArray
) -> str:
    """Return the mean absolute error of the differences."""
    pool = data.difference_pool
    groups = split_into_batches(pool, indices, FREE_DIFFERENCE_CAPACITY)
    batches = (build_difference_batch(data.differences, pool, group) for group in groups)
    errors = [jax.jit(predict_differences)(parameters, batch) - batch.energies for batch in batches]
    return f"{np.nanmean(np.abs(errors)):.3f} eV"


def print_errors(parameters: NamedArrays, data: TrainingData) -> None:
    """Print one line per source of structures, then one per source of differences."""
    for pool, format_errors in (
        (data.structure_pool, format_structure_errors),
        (data.difference_pool, format_difference_error),
    ):
        for name in np.unique(pool.source_names):
            line = f"  {name:24}"
            for split_name, mask in (
                ("training", pool.sampling_weights > 0),
                ("test", pool.is_test),
            ):
                if len(indices := np.flatnonzero(mask & (pool.source_names == name))) > 0:
                    errors = format_errors(parameters, data, indices)
                    line += f" {split_name} ({len(indices)}): {errors}"
            print(line, flush=True)
