"""The training objective. The force term is per atom, and the energy terms per structure."""

import jax
import jax.numpy as jnp

from bondfire_training.fitting.batches import DifferenceBatch, StructureBatch
from bondfire_training.fitting.charge_loss import compute_charge_terms
from bondfire_training.fitting.pseudo_huber import LossTerm
from bondfire_training.model.arrays import Parameters
from bondfire_training.model.graph import broadcast_to_atoms
from bondfire_training.model.potential import Prediction, predict_energies, predict_forces

FORCE_TERM = LossTerm(weight=1.4, delta=0.03)
# An electron that moves between two levels at the chemical potential changes no true energy.
# Without this term, such a transfer can be a step in the energy that dynamics cannot integrate.
STATIONARITY_TERM = LossTerm(weight=1, delta=0.5)
# Of the energy divided by √N.
ENERGY_TERM = LossTerm(weight=13, delta=0.015)
DIFFERENCE_TERM = LossTerm(weight=64, delta=0.015)
# A difference of this many eV counts half as much as a small one.
LARGE_DIFFERENCE_EV = 1.0


def subtract_reference(
    parameters: Parameters, prediction: Prediction, batch: StructureBatch
) -> jax.Array:
    """Return the energies relative to the free atoms, plus the offsets of each structure's head."""
    offsets = jnp.pad(parameters["head_offsets"], ((1, 0), (0, 0)))[batch.graph.heads]
    element_energies = offsets[:, :-1] - prediction.energies[batch.free_atom_indices]
    references = jnp.sum(element_energies * batch.element_counts, axis=1)
    return prediction.energies + references + offsets[:, -1] * batch.graph.charges


def compute_structure_terms(parameters: Parameters, batch: StructureBatch) -> dict[str, jax.Array]:
    """Return each term, summed over `batch`."""
    forces, prediction = predict_forces(parameters, batch.graph)
    energies = subtract_reference(parameters, prediction, batch)
    size_factors = jnp.maximum(batch.element_counts.sum(axis=1), 1) ** -0.5
    atom_weights = broadcast_to_atoms(batch.loss_weights, batch.graph)
    return {
        "forces": FORCE_TERM.sum_errors(forces.on_positions, batch.forces, atom_weights),
        "stationarity": STATIONARITY_TERM.sum_errors(
            forces.on_levels, jnp.zeros_like(forces.on_levels), 1
        ),
        "energies": ENERGY_TERM.sum_errors(
            size_factors * energies, size_factors * batch.energies, batch.loss_weights
        ),
        **compute_charge_terms(prediction, batch),
    }


def predict_differences(parameters: Parameters, batch: DifferenceBatch) -> jax.Array:
    """Return the sums of energies. Each is balanced, so it needs no reference."""
    return jnp.dot(batch.coefficients, predict_energies(parameters, batch.graph).energies)


def compute_loss(
    parameters: Parameters, structures: StructureBatch, differences: DifferenceBatch
) -> tuple[jax.Array, dict[str, jax.Array]]:
    """Return the loss per row of `structures`, and its terms."""
    magnitudes = jnp.abs(jnp.nan_to_num(differences.energies)) / LARGE_DIFFERENCE_EV
    sums = compute_structure_terms(parameters, structures)
    sums["differences"] = DIFFERENCE_TERM.sum_errors(
        predict_differences(parameters, differences),
        differences.energies,
        differences.loss_weights / (1 + magnitudes),
    )
    terms = {name: value / len(structures.energies) for name, value in sums.items()}
    return jnp.stack(list(terms.values())).sum(), terms
