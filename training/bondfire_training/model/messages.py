"""moment[i, m, c] = Σ_j f[c](r_ij) · Y[m](u_ij) · source[j, c], for one degree l at a time.

A pair serves both of its atoms: the filter f is symmetric, and Y changes by (−1)^l with u.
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
def sum_messages(
    degree: int, splines: Array, sources: Array, pairs: Pairs, pair_indices: IndexArray
) -> Array:
    """Sum the messages along the pairs in `pair_indices`."""
    channel_count = splines.shape[1]
    parity = np.float32((-1) ** degree)
    moments = np.zeros((len(sources), 2 * degree + 1, channel_count), np.float32)
    for pair in pair_indices:
        first, second = pairs.first_atoms[pair], pairs.second_atoms[pair]
        row = pairs.spline_rows[pair]
        for channel in range(0, channel_count, LANE_COUNT):
            filters = evaluate_spline(splines, row, channel, pairs.spline_weights, pair)
            to_first = filters * load_vector(sources, (second, channel))
            to_second = filters * load_vector(sources, (first, channel)) * parity
            for component in range(2 * degree + 1):
                harmonic = pairs.harmonics[degree * degree + component, pair]
                add_vector(moments, (first, component, channel), to_first * harmonic)
                add_vector(moments, (second, component, channel), to_second * harmonic)
    return moments


@compile_function
def backpropagate_messages(
    degree: int,
    splines: Array,
    sources: Array,
    pairs: Pairs,
    pair_indices: IndexArray,
    moment_gradients: Array,
    source_gradients: Array,
) -> Array:
    """Add to `source_gradients` and the gradients in `pairs`. Return ∂E/∂f of each pair."""
    channel_count = splines.shape[1]
    parity = np.float32((-1) ** degree)
    filter_gradients = np.empty((len(pair_indices), channel_count), np.float32)
    for index, pair in enumerate(pair_indices):
        first, second = pairs.first_atoms[pair], pairs.second_atoms[pair]
        row = pairs.spline_rows[pair]
        distance_gradient = splat(0.0)
        for channel in range(0, channel_count, LANE_COUNT):
            filters = evaluate_spline(splines, row, channel, pairs.spline_weights, pair)
            slopes = evaluate_spline(splines, row, channel, pairs.spline_slopes, pair)
            first_source = load_vector(sources, (first, channel))
            second_source = load_vector(sources, (second, channel))

            # projection = Σ_m ∂E/∂moment[m] · Y[m]
            first_projection = second_projection = splat(0.0)
            for component in range(2 * degree + 1):
                harmonic_index = (degree * degree + component, pair)
                first_gradient = load_vector(moment_gradients, (first, component, channel))
                second_gradient = load_vector(moment_gradients, (second, component, channel))
                second_gradient = second_gradient * parity
                first_projection += first_gradient * pairs.harmonics[harmonic_index]
                second_projection += second_gradient * pairs.harmonics[harmonic_index]
                coupling_gradient = first_gradient * second_source + second_gradient * first_source
                pairs.harmonic_gradients[harmonic_index] += sum_lanes(coupling_gradient * filters)

            add_vector(source_gradients, (second, channel), filters * first_projection)
            add_vector(source_gradients, (first, channel), filters * second_projection)
            filter_gradient = first_projection * second_source + second_projection * first_source
            store_vector(filter_gradients, (index, channel), filter_gradient)
            distance_gradient += filter_gradient * slopes
        pairs.distance_gradients[pair] += sum_lanes(distance_gradient)
    return filter_gradients
