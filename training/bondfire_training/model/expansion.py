"""From the factorised parameters to the weights of each element, pair of elements and level.

The factors let rare elements learn from common ones, and cost nothing per atom once expanded.

spline[pair] = control_points · diag(pair_scales[pair]) · channels
W[element] = Σ_k expert_mixing[element, k] · W[k]
energy_head[level] = energy_head + level_heads[level]
"""

from functools import cache

import numpy as np

from bondfire_training.model.architecture import (
    CONTROL_POINT_COUNT,
    ELEMENT_COUNT,
    GAUSSIAN_COUNT,
    LAYER_COUNT,
    RADIAL_RANK,
)
from bondfire_training.model.arrays import Array, NamedArrays
from bondfire_training.model.filters import get_filter_shapes
from bondfire_training.model.parameters import add_prefix, get_group

EXPERT_NAMES = ("hidden", "output")
# How many atoms of each element (column) an unordered pair of elements (row) has.
PAIR_COMPOSITIONS = np.eye(ELEMENT_COUNT, dtype=np.float32)[
    np.array(np.tril_indices(ELEMENT_COUNT))
].sum(axis=0)


@cache
def sample_gaussians(interval_count: int) -> Array:
    """Return smooth functions (columns) at the control points. Rows from `interval_count` are 0."""
    knots = np.sqrt(np.minimum(np.arange(CONTROL_POINT_COUNT) / interval_count, 1))[:, None]
    centers, width = np.linspace(0.4, 0.97, GAUSSIAN_COUNT, retstep=True)
    gaussians = np.exp(-0.5 * ((knots - centers) / width) ** 2)
    return np.asarray(gaussians * (1 - knots**10) ** 2, np.float32)


class FilterExpansion:
    """Computes the `splines` of one filter: CONTROL_POINT_COUNT rows for each pair of elements."""

    def __init__(self, parameters: NamedArrays, interval_count: int) -> None:
        self._gaussians = sample_gaussians(interval_count)
        self.channels = parameters["channels"]
        self.control_points: Array = self._gaussians @ parameters["radial_basis"]
        self.pair_scales: Array = (
            1 + PAIR_COMPOSITIONS @ parameters["element_factors"] + parameters["pair_factors"]
        )
        terms = self.control_points.T[:, :, None] * self.channels[:, None]
        self._terms = terms.reshape(RADIAL_RANK, -1)
        self.splines: Array = (self.pair_scales @ self._terms).reshape(-1, self.channels.shape[1])

    def backpropagate(self, spline_gradients: Array) -> NamedArrays:
        """Return the gradients of the parameters."""
        by_pair = spline_gradients.reshape(len(self.pair_scales), -1)
        by_scales = by_pair @ self._terms.T
        by_terms = (self.pair_scales.T @ by_pair).reshape(RADIAL_RANK, CONTROL_POINT_COUNT, -1)
        return {
            "radial_basis": self._gaussians.T @ np.einsum("rkc,rc->kr", by_terms, self.channels),
            "element_factors": PAIR_COMPOSITIONS.T @ by_scales,
            "pair_factors": by_scales,
            "channels": np.einsum("rkc,kr->rc", by_terms, self.control_points),
        }


class LayerExpansion:
    """Computes the `weights` of one layer that differ from its parameters."""

    def __init__(self, parameters: NamedArrays, layer_index: int) -> None:
        self._parameters = parameters
        self.filters = {
            name: FilterExpansion(get_group(parameters, name), shape.interval_count)
            for name, shape in get_filter_shapes(layer_index).items()
        }
        self.weights = {name: expansion.splines for name, expansion in self.filters.items()}
        for name in EXPERT_NAMES:
            self.weights[name] = np.tensordot(parameters["expert_mixing"], parameters[name], 1)

    def backpropagate(self, weight_gradients: NamedArrays) -> NamedArrays:
        """Return the gradients of the parameters that `weights` depend on."""
        mixing = self._parameters["expert_mixing"]
        gradients = {"expert_mixing": np.zeros_like(mixing)}
        for name in EXPERT_NAMES:
            experts = self._parameters[name]
            by_element = weight_gradients[name].reshape(ELEMENT_COUNT, -1)
            gradients[name] = (mixing.T @ by_element).reshape(experts.shape)
            gradients["expert_mixing"] += by_element @ experts.reshape(len(experts), -1).T
        for name, expansion in self.filters.items():
            gradients |= add_prefix(expansion.backpropagate(weight_gradients[name]), name)
        return gradients


class Expansion:
    """Computes the `weights` that `evaluate_potential` reads."""

    def __init__(self, parameters: NamedArrays) -> None:
        self._parameter_names = list(parameters)
        self.layers = [
            LayerExpansion(get_group(parameters, f"layer{index}"), index)
            for index in range(LAYER_COUNT)
        ]
        head = parameters["energy_head"]
        heads = np.concatenate([head, *(head + parameters["level_heads"])])
        self.weights = parameters | {"energy_head": heads}
        for index, layer in enumerate(self.layers):
            self.weights |= add_prefix(layer.weights, f"layer{index}")

    def backpropagate(self, weight_gradients: NamedArrays) -> NamedArrays:
        """Turn the gradients of `weights` into those of the parameters."""
        by_heads = weight_gradients["energy_head"]
        by_levels = by_heads.reshape(-1, ELEMENT_COUNT, by_heads.shape[1])
        gradients = weight_gradients | {
            "energy_head": by_levels.sum(axis=0),
            "level_heads": by_levels[1:],
        }
        for index, layer in enumerate(self.layers):
            layer_gradients = layer.backpropagate(get_group(weight_gradients, f"layer{index}"))
            gradients |= add_prefix(layer_gradients, f"layer{index}")
        return {name: gradients[name] for name in self._parameter_names}
