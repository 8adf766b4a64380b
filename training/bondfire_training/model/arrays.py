"""Array types, and compiled operations on arrays that have one row per atom."""

from collections.abc import Callable
from typing import Any

import numpy as np
from numpy.typing import NDArray

from bondfire_training.model.simd import (
    LANE_COUNT,
    add_vector,
    compile_function,
    load_vector,
    splat,
    store_vector,
    sum_lanes,
)

Array = NDArray[np.floating[Any]]
IndexArray = NDArray[np.intp]
NamedArrays = dict[str, Array]
# For each weight array W, the function from `atom_scales` to Σ_s scale[s] ∂E[s]/∂W over the
# structures s. The backward pass cannot sum this itself: the scales depend on its forces.
GradientFunctions = dict[str, Callable[[Array], Array]]

# Below, the column count of every two-dimensional array is a multiple of LANE_COUNT.


@compile_function
def scale_rows(rows: Array, scales: Array) -> Array:
    """Return rows[i] · scales[i]."""
    scaled = np.empty_like(rows)
    for row in range(rows.shape[0]):
        for column in range(0, rows.shape[1], LANE_COUNT):
            store_vector(scaled, (row, column), load_vector(rows, (row, column)) * scales[row])
    return scaled


def scale_atoms(values: Array, scales: Array) -> Array:
    """Return values[i] · scales[i], for any number of axes after the atom's."""
    return scale_rows(values.reshape(len(values), -1), scales).reshape(values.shape)


@compile_function
def compute_row_products(left: Array, right: Array) -> Array:
    """Return the dot product of left[i] and right[i]."""
    products = np.empty(len(left), np.float32)
    for row in range(left.shape[0]):
        total = splat(0.0)
        for column in range(0, left.shape[1], LANE_COUNT):
            total += load_vector(left, (row, column)) * load_vector(right, (row, column))
        products[row] = sum_lanes(total)
    return products


@compile_function
def sum_rows_by_group(rows: Array, groups: IndexArray, group_count: int, scales: Array) -> Array:
    """Return Σ rows[i] · scales[i] for each value of groups[i]."""
    totals = np.zeros((group_count, rows.shape[1]), np.float32)
    for row in range(rows.shape[0]):
        for column in range(0, rows.shape[1], LANE_COUNT):
            term = load_vector(rows, (row, column)) * scales[row]
            add_vector(totals, (groups[row], column), term)
    return totals
