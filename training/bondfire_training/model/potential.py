"""The forward pass. Forces and parameter gradients come from automatic differentiation."""

from typing import NamedTuple

import jax
import jax.numpy as jnp

from bondfire_training.model.architecture import (
    CHANNEL_COUNTS,
    FAR_DEGREE_COUNT,
    FAR_LAYER_INDEX,
    LAYER_COUNT,
    NEAR_INTERVAL_COUNT,
    SPLINE_INTERVAL_COUNT,
)
from bondfire_training.model.arrays import Parameters, Tensor, get_group
from bondfire_training.model.charge_stage import ChargeState, apply_charge_stage
from bondfire_training.model.dense import compute_hidden, multiply_by_element
from bondfire_training.model.graph import Graph, broadcast_to_atoms, sum_structures
from bondfire_training.model.layer import (
    TENSOR_COLUMNS,
    AtomState,
    compute_moments,
    find_neighbours,
    update_state,
)
from bondfire_training.model.pairs import measure_pairs
from bondfire_training.model.physical_terms import (
    compute_charge_transfer,
    compute_long_range,
    compute_repulsion,
)


class Prediction(NamedTuple):
    """`energies` are per structure, in eV from an arbitrary zero for each element."""

    energies: jax.Array
    partial_charges: jax.Array
    charge_state: ChargeState


class Forces(NamedTuple):
    """Per atom, in the order of the graph. `on_positions` is in eV/Å, and `on_levels` in eV/eV."""

    on_positions: jax.Array
    on_levels: jax.Array


def compute_readout(
    parameters: Parameters, features: jax.Array, graph: Graph
) -> tuple[jax.Array, jax.Array]:
    """Return each atom's energy, from its structure's head, and its two electronegativities."""
    hidden = compute_hidden(parameters, features, graph)
    corrections = jnp.pad(parameters["head_corrections"], ((1, 0), (0, 0), (0, 0)))
    heads = parameters["energy_head"] + corrections
    energies = jnp.sum(hidden * heads[broadcast_to_atoms(graph.heads, graph), graph.elements], 1)
    return energies, multiply_by_element(hidden, parameters["electronegativity_head"], graph)


def predict_energies(parameters: Parameters, graph: Graph) -> Prediction:
    """Evaluate the model."""
    pairs = measure_pairs(jnp.asarray(graph.positions), graph)
    near = find_neighbours(
        pairs, graph.near_element_pairs, NEAR_INTERVAL_COUNT, len(CHANNEL_COUNTS)
    )
    far = find_neighbours(pairs, graph.far_element_pairs, SPLINE_INTERVAL_COUNT, FAR_DEGREE_COUNT)

    tensors = jnp.zeros((len(graph.elements), TENSOR_COLUMNS.shape[1]))
    state = AtomState(parameters["embedding"][graph.elements], tensors)
    for index in range(LAYER_COUNT):
        layer = get_group(parameters, f"layer{index}")
        state = update_state(layer, state, compute_moments(layer, state, near, far, graph), graph)
        if index == FAR_LAYER_INDEX:
            stage = get_group(parameters, "charge")
            state, charge_state = apply_charge_stage(stage, state, far.pairs, pairs, graph)

    energies, electronegativities = compute_readout(
        get_group(parameters, "readout"), state.features, graph
    )
    transfers = compute_charge_transfer(electronegativities, far.pairs, graph)
    partial_charges = charge_state.ionic_charges + transfers
    energies += charge_state.energies + compute_repulsion(near.pairs, graph)
    energies += compute_long_range(partial_charges, pairs, graph)
    return Prediction(sum_structures(energies, graph), partial_charges, charge_state)


def predict_forces(parameters: Parameters, graph: Graph) -> tuple[Forces, Prediction]:
    """Return the energy's negative gradients, and the rest of the prediction."""

    def compute_negative_energy(positions: Tensor, offsets: Tensor) -> tuple[jax.Array, Prediction]:
        inputs = graph._replace(positions=positions, level_offsets=offsets)
        prediction = predict_energies(parameters, inputs)
        return -prediction.energies.sum(), prediction

    differentiate = jax.grad(compute_negative_energy, argnums=(0, 1), has_aux=True)
    gradients, prediction = differentiate(graph.positions, graph.level_offsets)
    return Forces(*gradients), prediction
