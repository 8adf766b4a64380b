"""moment[i, m, c] += Σ_j g[c](r_ij) · tensor[j, m, c], with the previous layer's tensors.

These messages tell an atom how its neighbours' bonds are oriented.
"""

import numpy as np

from bondfire_training.model.arrays import Array, IndexArray
from bondfire_training.model.pair_geometry import Pairs
from bondfire_training.model.simd import (
    LANE_COUNT,
    add_vector,
    compile_function,
    load_vector,
    splat,
    store_vector,
    sum_lanes,
)
from bondfire_training.model.splines import evaluate_spline


@compile_function
def add_tensor_messages(
    splines: Array, tensors: Array, pairs: Pairs, pair_indices: IndexArray, moments: Array
) -> None:
    """Add the messages along the pairs in `pair_indices` to `moments`."""
    _, component_count, channel_count = tensors.shape
    for pair in pair_indices:
        first, second = pairs.first_atoms[pair], pairs.second_atoms[pair]
        row = pairs.spline_rows[pair]
        for channel in range(0, channel_count, LANE_COUNT):
            filters = evaluate_spline(splines, row, channel, pairs.spline_weights, pair)
            for component in range(component_count):
                at_first, at_second = (first, component, channel), (second, component, channel)
                add_vector(moments, at_first, filters * load_vector(tensors, at_second))
                add_vector(moments, at_second, filters * load_vector(tensors, at_first))


@compile_function
def backpropagate_tensor_messages(
    splines: Array,
    tensors: Array,
    pairs: Pairs,
    pair_indices: IndexArray,
    moment_gradients: Array,
    tensor_gradients: Array,
) -> Array:
    """Add to `tensor_gradients` and `pairs.distance_gradients`. Return ∂E/∂g of each pair."""
    _, component_count, channel_count = tensors.shape
    filter_gradients = np.empty((len(pair_indices), channel_count), np.float32)
    for index, pair in enumerate(pair_indices):
        first, second = pairs.first_atoms[pair], pairs.second_atoms[pair]
        row = pairs.spline_rows[pair]
        for channel in range(0, channel_count, LANE_COUNT):
            filters = evaluate_spline(splines, row, channel, pairs.spline_weights, pair)
            slopes = evaluate_spline(splines, row, channel, pairs.spline_slopes, pair)
            filter_gradient = splat(0.0)
            for component in range(component_count):
                at_first, at_second = (first, component, channel), (second, component, channel)
                first_gradient = load_vector(moment_gradients, at_first)
                second_gradient = load_vector(moment_gradients, at_second)
                add_vector(tensor_gradients, at_second, filters * first_gradient)
                add_vector(tensor_gradients, at_first, filters * second_gradient)
                filter_gradient += first_gradient * load_vector(tensors, at_second)
                filter_gradient += second_gradient * load_vector(tensors, at_first)
            store_vector(filter_gradients, (index, channel), filter_gradient)
            pairs.distance_gradients[pair] += sum_lanes(filter_gradient * slopes)
    return filter_gradients
