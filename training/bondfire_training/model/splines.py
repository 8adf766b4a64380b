"""Radial filters: cubic B-splines with one row per control point and one column per channel."""

from typing import Any

import numpy as np

from bondfire_training.model.arrays import Array, IndexArray
from bondfire_training.model.pair_geometry import Pairs
from bondfire_training.model.simd import (
    LANE_COUNT,
    add_vector,
    compile_function,
    load_vector,
    splat,
)

SPLINE_ORDER = 4


@compile_function
def evaluate_spline(splines: Array, row: int, channel: int, weights: Array, pair: int) -> Any:
    """Return one vector of channels: Σ_k weights[k, pair] · splines[row + k]."""
    total = splat(0.0)
    for point in range(SPLINE_ORDER):
        total += load_vector(splines, (row + point, channel)) * weights[point, pair]
    return total


@compile_function
def compute_spline_gradients(
    row_count: int,
    pairs: Pairs,
    pair_indices: IndexArray,
    filter_gradients: Array,
    atom_scales: Array,
) -> Array:
    """Sum the scaled `filter_gradients` into the control points that they came from."""
    channel_count = filter_gradients.shape[1]
    gradients = np.zeros((row_count, channel_count), np.float32)
    for index, pair in enumerate(pair_indices):
        row = pairs.spline_rows[pair]
        scale = atom_scales[pairs.first_atoms[pair]]
        for channel in range(0, channel_count, LANE_COUNT):
            gradient = load_vector(filter_gradients, (index, channel)) * scale
            for point in range(SPLINE_ORDER):
                weight = pairs.spline_weights[point, pair]
                add_vector(gradients, (row + point, channel), gradient * weight)
    return gradients
