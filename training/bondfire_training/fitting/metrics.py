"""Errors per source, for the progress output."""

from collections.abc import Sequence

import numpy as np

from bondfire_training.fitting.batches import pack_batches
from bondfire_training.fitting.dataset import LabelledStructure
from bondfire_training.fitting.sources import SOURCES, SplitData
from bondfire_training.model.parameters import Parameters
from bondfire_training.model.potential import predict_forces

SAMPLE_COUNT = 300


def format_errors(
    parameters: Parameters, level: int, structures: Sequence[LabelledStructure]
) -> str:
    """Format the mean absolute errors of about SAMPLE_COUNT evenly spaced `structures`."""
    if not structures:
        return "none"
    samples = structures[:: max(1, len(structures) // SAMPLE_COUNT)]
    energy_errors, force_errors = [], []
    for batch in pack_batches((level, structure) for structure in samples):
        forces, prediction = predict_forces(parameters, batch.positions, batch.graph)
        is_labelled = np.asarray(batch.loss_weights) > 0
        is_labelled_atom = is_labelled[batch.graph.structure_indices]
        energy_errors.append(np.abs(prediction.energies - batch.energies)[is_labelled])
        force_errors.append(np.abs(forces - batch.forces)[is_labelled_atom])
    energy_error = np.concatenate(energy_errors).mean()
    force_error = np.concatenate(force_errors).mean()
    return f"{energy_error:.3f} eV, {force_error:.3f} eV/Å"


def print_errors(parameters: Parameters, data: SplitData) -> None:
    """Print one line per source."""
    for level, source in enumerate(SOURCES):
        training_errors = format_errors(parameters, level, data.training[level])
        test_errors = format_errors(parameters, level, data.test[level])
        label = f"{source.name} ({len(data.training[level])})"
        print(f"  {label:32} training {training_errors}; test {test_errors}", flush=True)
