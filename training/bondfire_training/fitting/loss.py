"""The training objective and its gradient."""

from typing import NamedTuple

import numpy as np

from bondfire_training.fitting.batches import Batch
from bondfire_training.fitting.energy_reference import backpropagate_reference, subtract_reference
from bondfire_training.fitting.sources import SOURCES
from bondfire_training.model.arrays import Array, NamedArrays
from bondfire_training.model.expansion import Expansion
from bondfire_training.model.potential import Evaluation, evaluate_potential

FORCE_DELTA_EV_PER_ANGSTROM = 0.03
ENERGY_DELTA_EV = 0.015
SCAN_DELTA_EV = 0.01
CHARGE_DELTA = 0.05
# Relative to the force term of one atom.
ENERGY_WEIGHT = 8.0
SCAN_WEIGHT = 8.0
CHARGE_WEIGHT = 0.5
LEVEL_WEIGHTS = np.array([source.loss_weight for source in SOURCES])
DIFFERENCE_STEP_ANGSTROM = 2e-3


class Loss(NamedTuple):
    """The sum over a batch, and its derivatives by the predictions."""

    value: float
    energy_gradients: Array
    force_gradients: Array
    charge_gradients: Array


def compute_pseudo_huber(errors: Array, delta: float, weights: Array) -> tuple[float, Array]:
    """Return the weighted sum over the rows of `errors`, and its gradient.

    A row's term is quadratic in its RMS error below `delta` and linear above it.
    """
    rows = errors if errors.ndim == 2 else errors[:, None]
    roots = np.sqrt(np.vecdot(rows, rows) / rows.shape[1] + delta**2)
    gradients = rows * (weights / (roots * rows.shape[1]))[:, None]
    return float(weights @ (roots - delta)), gradients.reshape(errors.shape)


def compute_loss(evaluation: Evaluation, batch: Batch, level_offsets: Array) -> Loss:
    """Sum the terms of the forces, partial charges, energies divided by √N, and scans."""
    structure_weights = LEVEL_WEIGHTS[batch.graph.levels]
    atom_weights = structure_weights[batch.graph.structure_indices]
    force_loss, force_gradients = compute_pseudo_huber(
        evaluation.forces - batch.forces, FORCE_DELTA_EV_PER_ANGSTROM, atom_weights
    )
    charge_errors = np.nan_to_num(evaluation.partial_charges - batch.partial_charges)
    charge_loss, charge_gradients = compute_pseudo_huber(
        charge_errors, CHARGE_DELTA, CHARGE_WEIGHT * atom_weights
    )
    energy_errors = subtract_reference(evaluation.energies, batch, level_offsets) - batch.energies
    size_factors = batch.element_counts.sum(axis=1) ** -0.5
    energy_loss, energy_gradients = compute_pseudo_huber(
        size_factors * energy_errors, ENERGY_DELTA_EV, ENERGY_WEIGHT * structure_weights
    )
    energy_gradients *= size_factors

    frames = batch.scan_frames
    scan_loss, scan_gradients = compute_pseudo_huber(
        np.diff(energy_errors)[frames], SCAN_DELTA_EV, SCAN_WEIGHT * structure_weights[frames]
    )
    energy_gradients[frames + 1] += scan_gradients
    energy_gradients[frames] -= scan_gradients
    value = force_loss + charge_loss + energy_loss + scan_loss
    return Loss(value, energy_gradients, force_gradients, charge_gradients)


def compute_loss_gradients(parameters: NamedArrays, batch: Batch) -> tuple[float, NamedArrays]:
    """Return the loss of `batch` and its gradient.

    With v = ∂L/∂forces and u = ∂L/∂charges, the chain rule needs the gradient of v·F + u·q. That is
    a finite difference of energies, so it takes one more evaluation and no second derivatives:

        v·F + u·q ≈ (E(x) − [E − h u·q](x + h v)) / h

    The sign of h alternates between structures, so that the first-order error averages to zero.
    """
    graph = batch.graph
    expansion = Expansion(parameters)
    evaluation = evaluate_potential(expansion.weights, graph, batch.positions)
    loss = compute_loss(evaluation, batch, parameters["level_offsets"])
    energy_gradients, offset_gradients = backpropagate_reference(
        loss.energy_gradients, batch, parameters["level_offsets"]
    )

    steps = DIFFERENCE_STEP_ANGSTROM * np.where(graph.structure_indices % 2, -1, 1)
    displaced = evaluate_potential(
        expansion.weights,
        graph,
        batch.positions + steps[:, None] * loss.force_gradients,
        external_potentials=(-steps * loss.charge_gradients).astype(np.float32),
    )
    scales = (energy_gradients[graph.structure_indices] + 1 / steps).astype(np.float32)
    displaced_scales = (-1 / steps).astype(np.float32)
    weight_gradients: NamedArrays = {
        name: compute_gradient(scales) + displaced.gradient_functions[name](displaced_scales)
        for name, compute_gradient in evaluation.gradient_functions.items()
    }
    weight_gradients["level_offsets"] = offset_gradients
    return loss.value, expansion.backpropagate(weight_gradients)
