"""One round of message passing.

A row of moments or tensors has one column for each degree l, component m and channel c. The 0/1
matrices below copy values to those columns, which XLA does faster than it broadcasts.
"""

from typing import NamedTuple

import jax
import jax.numpy as jnp
import numpy as np
from jax.scipy.linalg import block_diag

from bondfire_training.model.architecture import CHANNEL_COUNTS, MOMENT_NORM_SCALE
from bondfire_training.model.arrays import Parameters, Tensor, get_group
from bondfire_training.model.dense import apply_activation, multiply_by_element
from bondfire_training.model.filters import compute_radial_functions, evaluate_splines
from bondfire_training.model.graph import Graph
from bondfire_training.model.pairs import Pairs, compute_harmonics

DEGREES, COMPONENTS, CHANNELS = np.array(
    [
        (degree, component, channel)
        for degree, channel_count in enumerate(CHANNEL_COUNTS)
        for component, channel in np.ndindex(2 * degree + 1, channel_count)
    ]
).T
SCALAR_COUNT = CHANNEL_COUNTS[0]
# The factor by which a harmonic changes when its direction reverses.
PARITIES = (-1.0) ** DEGREES
SOURCE_COLUMNS = np.eye(SCALAR_COUNT)[:, CHANNELS]
HARMONIC_COLUMNS = np.eye(len(CHANNEL_COUNTS) ** 2)[:, DEGREES**2 + COMPONENTS]
# There is one filter, and one invariant, for each channel of each degree.
FILTER_COLUMNS = np.eye(sum(CHANNEL_COUNTS))[:, np.cumsum((0, *CHANNEL_COUNTS))[DEGREES] + CHANNELS]
# Tensors have the degrees from 1.
TENSOR_COLUMNS = FILTER_COLUMNS[SCALAR_COUNT:, SCALAR_COUNT:]


class Neighbours(NamedTuple):
    """The near or the far pairs, with the functions of their geometry that all layers share."""

    pairs: Pairs
    element_pairs: Tensor
    splines: jax.Array
    # In the columns of a row of moments.
    harmonics: jax.Array


class AtomState(NamedTuple):
    """What a layer outputs for each atom."""

    features: jax.Array
    tensors: jax.Array


def find_neighbours(
    all_pairs: Pairs, element_pairs: Tensor, interval_count: int, degree_count: int
) -> Neighbours:
    """Return the leading pairs that `element_pairs` lists."""
    pairs = all_pairs.take_leading(len(element_pairs))
    columns = HARMONIC_COLUMNS[: degree_count**2, degree_count > DEGREES]
    harmonics = compute_harmonics(pairs, degree_count) @ columns
    return Neighbours(pairs, element_pairs, evaluate_splines(pairs, interval_count), harmonics)


def compute_filter(parameters: Parameters, neighbours: Neighbours, columns: Tensor) -> jax.Array:
    """Return the filter of each pair, copied to `columns`."""
    functions = compute_radial_functions(parameters, neighbours.splines, neighbours.element_pairs)
    return functions @ (parameters["channels"] @ columns)


def sum_messages(
    parameters: Parameters, sources: jax.Array, neighbours: Neighbours, graph: Graph
) -> jax.Array:
    """moment[i, l, m, c] = Σ_j f[l, c](r_ij) · Y[l, m](u_ij) · source[j, c]"""
    pairs, _, _, harmonics = neighbours
    filter_count, column_count = parameters["channels"].shape[1], harmonics.shape[1]
    columns = FILTER_COLUMNS[:filter_count, :column_count]
    couplings = compute_filter(parameters, neighbours, columns) * harmonics
    to_first = sources @ SOURCE_COLUMNS[:, :column_count]
    to_second = to_first * PARITIES[:column_count]
    return pairs.sum_per_atom(
        couplings * to_first[pairs.second], couplings * to_second[pairs.first], graph
    )


def sum_tensor_messages(
    parameters: Parameters, tensors: jax.Array, neighbours: Neighbours, graph: Graph
) -> jax.Array:
    """moment[i, l, m, c] = Σ_j g[l, c](r_ij) · tensor[j, l, m, c]

    These messages tell an atom how its neighbours' bonds are oriented.
    """
    pairs = neighbours.pairs
    filters = compute_filter(parameters, neighbours, TENSOR_COLUMNS)
    return pairs.sum_per_atom(
        filters * tensors[pairs.second], filters * tensors[pairs.first], graph
    )


def compute_moments(
    parameters: Parameters, state: AtomState, near: Neighbours, far: Neighbours, graph: Graph
) -> jax.Array:
    """Sum the messages that the layer has filters for, scaled to keep crowded atoms in range."""
    sources = state.features @ parameters["source"]
    moments = sum_messages(get_group(parameters, "near_filter"), sources, near, graph)
    if far_filter := get_group(parameters, "far_filter"):
        far_moments = sum_messages(far_filter, sources, far, graph)
        moments += jnp.pad(far_moments, ((0, 0), (0, len(DEGREES) - far_moments.shape[1])))
    if tensor_filter := get_group(parameters, "tensor_filter"):
        tensor_moments = sum_tensor_messages(tensor_filter, state.tensors, near, graph)
        moments += jnp.pad(tensor_moments, ((0, 0), (SCALAR_COUNT, 0)))
    squared_norms = jnp.sum(moments**2, axis=1, keepdims=True)
    return moments * jax.lax.rsqrt(1 + squared_norms / MOMENT_NORM_SCALE)


def mix_experts(parameters: Parameters, name: str) -> jax.Array:
    """Return W[element] = Σ_k expert_mixing[element, k] · W[k], so that elements share weights."""
    return jnp.tensordot(parameters["expert_mixing"], parameters[name], 1)


def update_state(
    parameters: Parameters, state: AtomState, moments: jax.Array, graph: Graph
) -> AtomState:
    """tensor[l, m] += moment[l, m] · mixing[l]

    features += a([features, moment[0], Σ_m tensor[l, m]²] · hidden[Z] + hidden_bias[Z]) · output[Z]
    """
    mixings = [
        parameters[f"mixing{degree}"]
        for degree in range(1, len(CHANNEL_COUNTS))
        for _ in range(2 * degree + 1)
    ]
    tensors = state.tensors + moments[:, SCALAR_COUNT:] @ block_diag(*mixings)
    inputs = jnp.hstack([state.features, moments[:, :SCALAR_COUNT], tensors**2 @ TENSOR_COLUMNS.T])
    sums = multiply_by_element(inputs, mix_experts(parameters, "hidden"), graph)
    hidden = apply_activation(sums + parameters["hidden_bias"][graph.elements])
    updates = multiply_by_element(hidden, mix_experts(parameters, "output"), graph)
    return AtomState(state.features + updates, tensors)
