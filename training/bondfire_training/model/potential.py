"""Energies, forces and partial charges: the order of the stages, forward and then backward."""

from functools import partial
from typing import NamedTuple

import numpy as np

from bondfire_training.model.architecture import ELEMENT_COUNT, LAYER_COUNT
from bondfire_training.model.arrays import Array, GradientFunctions, NamedArrays, sum_rows_by_group
from bondfire_training.model.charge_transfer import (
    backpropagate_charge_transfer,
    compute_charge_transfer,
)
from bondfire_training.model.graph import Graph, compute_displacements, compute_forces
from bondfire_training.model.layer import AtomState, Layer
from bondfire_training.model.pair_geometry import compute_displacement_gradients, find_pairs
from bondfire_training.model.parameters import add_prefix, get_group
from bondfire_training.model.physical_terms import compute_long_range, compute_repulsion
from bondfire_training.model.readout import Readout


class Evaluation(NamedTuple):
    """`energies` are per structure, in eV from an arbitrary zero for each element."""

    energies: Array
    forces: Array
    partial_charges: Array
    gradient_functions: GradientFunctions


def evaluate_potential(
    weights: NamedArrays, graph: Graph, positions: Array, external_potentials: Array | float = 0
) -> Evaluation:
    """Evaluate the expanded `weights`. Atoms are in the order of `graph`.

    The forces and gradients are those of E + Σ_i external_potentials[i] · partial_charges[i].
    """
    displacements = compute_displacements(positions, graph)
    pairs = find_pairs(displacements, graph)
    embeddings = weights["embedding"].take(graph.elements, axis=0)
    state = AtomState(embeddings, [], np.zeros(len(positions), np.float32))
    layers = []
    for index in range(LAYER_COUNT):
        layers.append(Layer(get_group(weights, f"layer{index}"), graph, pairs, index, state))
        state = layers[-1].output
    readout = Readout(weights, graph, state.features)
    charges = state.charge_shares + compute_charge_transfer(readout.electronegativities, pairs)
    long_range = compute_long_range(displacements, charges, graph)
    atom_energies = readout.energies + long_range.energies + compute_repulsion(pairs, graph)

    functions: GradientFunctions = {}
    by_charges = long_range.charge_gradients + external_potentials
    by_electronegativities = backpropagate_charge_transfer(
        readout.electronegativities, by_charges, pairs
    )
    by_features = readout.backpropagate(by_electronegativities, functions)
    gradients = AtomState(by_features, [], by_charges)
    for index in reversed(range(LAYER_COUNT)):
        layer_functions: GradientFunctions = {}
        gradients = layers[index].backpropagate(gradients, layer_functions)
        functions |= add_prefix(layer_functions, f"layer{index}")
    functions["embedding"] = partial(
        sum_rows_by_group, gradients.features, graph.elements, ELEMENT_COUNT
    )
    by_displacements = long_range.displacement_gradients
    for axis, axis_gradients in enumerate(compute_displacement_gradients(pairs)):
        by_displacements[axis][pairs.graph_indices] += axis_gradients

    energies = np.bincount(graph.structure_indices, atom_energies).astype(np.float64)
    return Evaluation(energies, compute_forces(by_displacements, graph), charges, functions)
