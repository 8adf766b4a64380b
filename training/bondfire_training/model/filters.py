"""Radial filters: cubic B-splines of the reduced distance, one set for each pair of elements.

filter[pair](t) = splines(t) · control_points · diag(pair_scales[pair]) · channels

All pairs share the control points, so that rare pairs learn from common ones.
"""

import jax
import jax.numpy as jnp
import numpy as np

from bondfire_training.model.architecture import (
    ELEMENT_COUNT,
    GAUSSIAN_COUNT,
    SPLINE_INTERVAL_COUNT,
)
from bondfire_training.model.arrays import Parameters, Tensor
from bondfire_training.model.pairs import Pairs

# How many atoms of each element (column) an unordered pair of elements (row) has.
PAIR_COMPOSITIONS = np.eye(ELEMENT_COUNT)[np.array(np.tril_indices(ELEMENT_COUNT))].sum(axis=0)
# No label is as compressed as the control points before this one. They are constant, which leaves
# that range to the nuclear repulsion.
FIRST_VARIABLE_INDEX = 4


def evaluate_splines(pairs: Pairs, interval_count: int) -> jax.Array:
    """Return the B-splines (columns) that are zero beyond `interval_count` intervals."""
    centres = np.arange(interval_count) - 1
    offsets = jnp.abs(SPLINE_INTERVAL_COUNT * pairs.reduced_distances[:, None] - centres)
    return (jax.nn.relu(2 - offsets) ** 3 - 4 * jax.nn.relu(1 - offsets) ** 3) / 6


def compute_control_points(parameters: Parameters, interval_count: int) -> jax.Array:
    """Return sums of Gaussians that widen with distance and fade towards the filter's end."""
    indices = np.maximum(np.arange(interval_count), FIRST_VARIABLE_INDEX)
    knots = np.sqrt(indices / interval_count)[:, None]
    centres, width = np.linspace(0.42, 0.97, GAUSSIAN_COUNT, retstep=True)
    gaussians = np.exp(-0.5 * ((knots - centres) / width) ** 2) * (1 - knots**12) ** 2
    return jnp.dot(gaussians, parameters["radial_basis"])


def compute_pair_scales(parameters: Parameters) -> jax.Array:
    """Return each pair of elements' factor for each shared radial function."""
    element_terms = jnp.dot(PAIR_COMPOSITIONS, parameters["element_factors"])
    return 1 + element_terms + parameters["pair_factors"]


def compute_radial_functions(
    parameters: Parameters, splines: jax.Array, element_pairs: Tensor
) -> jax.Array:
    """Return the filter before its product with `channels`, with shape (pair, rank)."""
    control_points = compute_control_points(parameters, splines.shape[1])
    return splines @ control_points * compute_pair_scales(parameters)[element_pairs]
