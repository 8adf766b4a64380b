"""The message-passing layers."""

import jax
import jax.numpy as jnp
from jax import Array

from bondfire_training.model.architecture import CHANNEL_COUNT, DEGREE_COUNT, LAYER_COUNT
from bondfire_training.model.graph import Graph, sum_per_atom, sum_per_structure
from bondfire_training.model.pair_geometry import PairGeometry, compute_radial_functions
from bondfire_training.model.parameters import Parameters, get_layer_parameters

MINIMUM_CHARGE_AFFINITY = 1e-6


def apply_activation(values: Array) -> Array:
    """SiLU with an algebraic sigmoid, since WebAssembly has a vector square root but no exp."""
    return values * (0.5 + 0.5 * values * jax.lax.rsqrt(2 + values**2))


def apply_experts(inputs: Array, experts: Array, mixing: Array) -> Array:
    """Multiply each atom's `inputs` by its element's linear combination of `experts`."""
    mixed_inputs = (mixing[:, :, None] * inputs[:, None, :]).reshape(len(inputs), -1)
    return mixed_inputs @ experts.reshape(-1, experts.shape[-1])


def compute_moments(
    layer: Parameters, features: Array, radial: Array, geometry: PairGeometry, graph: Graph
) -> list[Array]:
    """M[i, l, m, c] = Σ_j filter[l, c](r_ij) Y[l, m](u_ij) source[j, c], one array per l."""
    sources = (features @ layer["source"])[:, None, :]
    first_sources, second_sources = sources[graph.first_atoms], sources[graph.second_atoms]
    moments = []
    for degree, filter_weights in enumerate(jnp.split(layer["filter"], DEGREE_COUNT, axis=1)):
        couplings = (radial @ filter_weights)[:, None, :] * geometry.harmonics[degree][:, :, None]
        reversed_sources = (-1) ** degree * first_sources
        moments.append(
            sum_per_atom(couplings * second_sources, couplings * reversed_sources, graph)
        )
    return moments


def normalize_moments(moments: list[Array]) -> list[Array]:
    """Bound each atom's moments, so that crowded atoms stay within the trained range."""
    squared_norms = sum(jnp.sum(moment**2, axis=(1, 2), keepdims=True) for moment in moments)
    scales = jax.lax.rsqrt(1 + squared_norms / (DEGREE_COUNT * CHANNEL_COUNT))
    return [moment * scales for moment in moments]


def distribute_charge(layer: Parameters, features: Array, graph: Graph) -> tuple[Array, Array]:
    """Split the total charge by learned affinities. Return the new features and the shares."""
    total_charges = graph.charges[graph.structure_indices]
    sign_indices = (total_charges > 0).astype(int)
    logits = jnp.sum(features * layer["charge_affinity"][sign_indices], axis=1)
    affinities = jax.nn.sigmoid(logits) + MINIMUM_CHARGE_AFFINITY
    affinity_sums = sum_per_structure(affinities, graph)[graph.structure_indices]
    shares = total_charges * affinities / affinity_sums
    return features + shares[:, None] * layer["charge_embedding"][sign_indices], shares


def compute_features(
    parameters: Parameters, geometry: PairGeometry, graph: Graph
) -> tuple[Array, Array]:
    """Return each atom's final features and its share of the total charge."""
    radial = compute_radial_functions(parameters, geometry, graph)
    mixing = parameters["expert_mixing"][graph.elements]
    features = parameters["embedding"][graph.elements]
    dipoles = quadrupoles = jnp.zeros(())
    for layer_index in range(LAYER_COUNT):
        layer = get_layer_parameters(parameters, layer_index)
        moments = normalize_moments(compute_moments(layer, features, radial, geometry, graph))
        dipoles += moments[1] @ layer["dipole_mixing"]
        quadrupoles += moments[2] @ layer["quadrupole_mixing"]
        invariants = [moments[0][:, 0], (dipoles**2).sum(axis=1), (quadrupoles**2).sum(axis=1)]

        inputs = jnp.concatenate([features, *invariants], axis=1)
        biases = layer["hidden_bias"][graph.elements]
        hidden = apply_activation(apply_experts(inputs, layer["hidden"], mixing) + biases)
        features += apply_experts(hidden, layer["output"], mixing)
        features, charge_shares = distribute_charge(layer, features, graph)
    return features, charge_shares
