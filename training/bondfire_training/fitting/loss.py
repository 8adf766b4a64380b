"""The training objective."""

import jax.numpy as jnp
from jax import Array

from bondfire_training.fitting.batches import Batch
from bondfire_training.fitting.sources import SOURCES
from bondfire_training.model.graph import sum_per_structure
from bondfire_training.model.parameters import Parameters
from bondfire_training.model.potential import predict_forces

FORCE_DELTA_EV_PER_ANGSTROM = 0.03
ENERGY_DELTA_EV = 0.01
CHARGE_DELTA = 0.05
# Relative to the force term of one atom.
ENERGY_WEIGHT = 10.0
CHARGE_WEIGHT = 0.5
PAIR_FACTOR_PENALTY = 1e-4
WEIGHT_PENALTY = 2e-7


def compute_pseudo_huber(squared_errors: Array, delta: float) -> Array:
    """Quadratic in an error below `delta` and linear above it."""
    return jnp.sqrt(squared_errors + delta**2) - delta


def compute_penalty(parameters: Parameters) -> Array:
    """Keep the heads near level 0, rare element pairs near the shared fit, and weights bounded."""
    head_penalties = jnp.array([source.head_penalty for source in SOURCES])
    weights = [array for name, array in parameters.items() if not name.startswith("level_")]
    return (
        head_penalties @ jnp.sum(parameters["level_heads"] ** 2, axis=(1, 2))
        + PAIR_FACTOR_PENALTY * jnp.sum(parameters["radial_pair_factors"] ** 2)
        + WEIGHT_PENALTY * sum(jnp.sum(array**2) for array in weights)
    )


def compute_loss(parameters: Parameters, batch: Batch) -> Array:
    """Sum the force, energy and partial charge terms of `batch`, per atom slot."""
    graph = batch.graph
    forces, prediction = predict_forces(parameters, batch.positions, graph)
    force_losses = compute_pseudo_huber(
        jnp.mean((forces - batch.forces) ** 2, axis=1), FORCE_DELTA_EV_PER_ANGSTROM
    )
    charge_errors = jnp.where(
        jnp.isnan(batch.partial_charges), 0, prediction.partial_charges - batch.partial_charges
    )
    charge_losses = CHARGE_WEIGHT * compute_pseudo_huber(charge_errors**2, CHARGE_DELTA)
    atom_counts = jnp.maximum(sum_per_structure(jnp.ones(len(graph.elements)), graph), 1)
    energy_losses = ENERGY_WEIGHT * compute_pseudo_huber(
        (prediction.energies - batch.energies) ** 2 / atom_counts, ENERGY_DELTA_EV
    )
    structure_losses = sum_per_structure(force_losses + charge_losses, graph) + energy_losses
    return batch.loss_weights @ structure_losses / len(graph.elements) + compute_penalty(parameters)
