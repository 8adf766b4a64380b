"""Energies, forces and partial charges."""

from typing import NamedTuple

import jax
import jax.numpy as jnp
import numpy as np
from jax import Array

from bondfire_training.model.architecture import ELEMENT_COUNT
from bondfire_training.model.graph import Graph, create_topology, sum_per_atom, sum_per_structure
from bondfire_training.model.network import apply_activation, compute_features
from bondfire_training.model.pair_geometry import PairGeometry, compute_pair_geometry
from bondfire_training.model.parameters import Parameters
from bondfire_training.model.physical_terms import compute_long_range, compute_repulsion

# Every graph starts with these structures, whose energies define zero.
FREE_ATOM_POSITIONS = np.zeros((ELEMENT_COUNT, 3), dtype=np.float32)
FREE_ATOM_TOPOLOGIES = [
    create_topology(np.array([element], dtype=np.int32), FREE_ATOM_POSITIONS[:1])
    for element in range(ELEMENT_COUNT)
]


class Prediction(NamedTuple):
    """`energies` (eV, per structure) already have `free_atom_energies` subtracted."""

    energies: Array
    partial_charges: Array
    free_atom_energies: Array


def compute_charge_transfer(
    electronegativities: Array, geometry: PairGeometry, graph: Graph
) -> Array:
    """Move charge along pairs, so that a molecule out of every other's reach stays neutral."""
    differences = electronegativities[graph.second_atoms] - electronegativities[graph.first_atoms]
    transfers = differences * (1 - geometry.reduced_distances**2) ** 2
    return sum_per_atom(transfers, -transfers, graph)


def compute_level_corrections(parameters: Parameters, hidden: Array, graph: Graph) -> Array:
    """Return each structure's energy at its own level of theory minus that at level 0."""
    indices = graph.levels[graph.structure_indices], graph.elements
    atom_corrections = jnp.sum(hidden * parameters["level_heads"][indices], axis=1)
    atom_corrections += parameters["level_atom_offsets"][indices]
    charge_corrections = graph.charges * parameters["level_charge_offsets"][graph.levels]
    return (sum_per_structure(atom_corrections, graph) + charge_corrections) * (graph.levels > 0)


def predict_energies(parameters: Parameters, positions: Array, graph: Graph) -> Prediction:
    """Evaluate a `graph` that starts with FREE_ATOM_TOPOLOGIES."""
    elements = graph.elements
    geometry = compute_pair_geometry(positions, graph)
    features, charge_shares = compute_features(parameters, geometry, graph)
    hidden = apply_activation(
        features @ parameters["readout_hidden"] + parameters["readout_bias"][elements]
    )
    electronegativities = jnp.sum(hidden * parameters["electronegativity_head"][elements], axis=1)
    partial_charges = charge_shares + compute_charge_transfer(electronegativities, geometry, graph)
    atom_energies = (
        jnp.sum(hidden * parameters["energy_head"][elements], axis=1)
        + compute_repulsion(geometry.distances, graph)
        + compute_long_range(positions, partial_charges, graph)
    )

    free_atom_energies = atom_energies[:ELEMENT_COUNT]
    energies = sum_per_structure(atom_energies - free_atom_energies[elements], graph)
    energies += compute_level_corrections(parameters, hidden, graph)
    return Prediction(energies, partial_charges, free_atom_energies)


@jax.jit
def predict_forces(
    parameters: Parameters, positions: Array, graph: Graph
) -> tuple[Array, Prediction]:
    """Return the forces in eV/Å, with the prediction that they derive from."""

    def compute_total_energy(displaced_positions: Array) -> tuple[Array, Prediction]:
        prediction = predict_energies(parameters, displaced_positions, graph)
        return prediction.energies.sum(), prediction

    gradient, prediction = jax.grad(compute_total_energy, has_aux=True)(positions)
    return -gradient, prediction
