"""Errors per source, for the progress output."""

import numpy as np

from bondfire_training.fitting.energy_reference import subtract_reference
from bondfire_training.fitting.sources import SOURCES
from bondfire_training.fitting.training_data import TrainingData
from bondfire_training.model.architecture import ELEMENT_COUNT
from bondfire_training.model.arrays import IndexArray, NamedArrays
from bondfire_training.model.expansion import Expansion
from bondfire_training.model.potential import evaluate_potential

SAMPLE_COUNT = 1000


def compute_errors(
    parameters: NamedArrays, data: TrainingData, indices: IndexArray
) -> tuple[float, float]:
    """Return the mean absolute energy and force errors of about SAMPLE_COUNT of `indices`."""
    batch = data.select_batch(indices[:: max(1, len(indices) // SAMPLE_COUNT)])
    evaluation = evaluate_potential(Expansion(parameters).weights, batch.graph, batch.positions)
    energies = subtract_reference(evaluation.energies, batch, parameters["level_offsets"])
    is_labelled_atom = batch.graph.structure_indices >= ELEMENT_COUNT
    return (
        float(np.abs(energies - batch.energies)[ELEMENT_COUNT:].mean()),
        float(np.abs(evaluation.forces - batch.forces)[is_labelled_atom].mean()),
    )


def print_errors(parameters: NamedArrays, data: TrainingData) -> None:
    """Print one line per source."""
    for level, source in enumerate(SOURCES):
        line = f"  {source.name:24}"
        for split_name, mask in (("training", ~data.is_test), ("test", data.is_test)):
            indices = np.flatnonzero(mask & (data.levels == level))
            if len(indices) > 0:
                energy_error, force_error = compute_errors(parameters, data, indices)
                line += f" {split_name} ({len(indices)}): {energy_error:.3f} eV"
                line += f" {force_error:.3f} eV/Å"
        print(line, flush=True)
