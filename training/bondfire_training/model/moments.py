"""The normalised sums of the messages that each atom receives.

moment ← s · moment with s = (1 + |moment|² / FILTER_COUNT)^(−1/2), so that crowded atoms stay
within the trained range.
"""

from functools import partial

import numpy as np

from bondfire_training.model.architecture import FILTER_COUNT
from bondfire_training.model.arrays import (
    Array,
    GradientFunctions,
    NamedArrays,
    compute_row_products,
    scale_atoms,
)
from bondfire_training.model.dense import compute_weight_gradients
from bondfire_training.model.filters import FILTER_NAMES, TENSOR_FILTER_NAMES, get_filter_shapes
from bondfire_training.model.messages import backpropagate_messages, sum_messages
from bondfire_training.model.pair_geometry import Pairs
from bondfire_training.model.splines import compute_spline_gradients
from bondfire_training.model.tensor_messages import (
    add_tensor_messages,
    backpropagate_tensor_messages,
)


def compute_mean_products(left: list[Array], right: list[Array]) -> Array:
    """Return each atom's dot product over all degrees, divided by FILTER_COUNT."""
    products = [
        compute_row_products(a.reshape(len(a), -1), b.reshape(len(b), -1))
        for a, b in zip(left, right, strict=True)
    ]
    return np.asarray(sum(products) / FILTER_COUNT)


class Moments:
    """Computes `values`: for each degree an array with shape (atom, component, channel)."""

    def __init__(
        self,
        weights: NamedArrays,
        pairs: Pairs,
        layer_index: int,
        features: Array,
        tensors: list[Array],
    ) -> None:
        self._weights = weights
        self._features = features
        self._tensors = tensors
        self._sources = features @ weights["source"]
        self._selections = {
            name: (pairs, np.flatnonzero(pairs.spline_intervals < shape.interval_count))
            for name, shape in get_filter_shapes(layer_index).items()
        }
        sums = [
            sum_messages(degree, weights[name], self._sources, *self._selections[name])
            for degree, name in enumerate(FILTER_NAMES)
        ]
        for index, tensor in enumerate(tensors):
            name = TENSOR_FILTER_NAMES[index]
            add_tensor_messages(weights[name], tensor, *self._selections[name], sums[index + 1])
        self._scales = 1 / np.sqrt(1 + compute_mean_products(sums, sums))
        self.values = [scale_atoms(moment, self._scales) for moment in sums]

    def backpropagate(
        self, gradients: list[Array], functions: GradientFunctions
    ) -> tuple[Array, list[Array]]:
        """Return the gradients of the features and tensors, and add the weights' `functions`."""
        projections = self._scales * compute_mean_products(gradients, self.values)
        by_sums = [
            scale_atoms(gradient, self._scales) - scale_atoms(moment, projections)
            for gradient, moment in zip(gradients, self.values, strict=True)
        ]

        by_sources = np.zeros_like(self._sources)
        for degree, name in enumerate(FILTER_NAMES):
            splines = self._weights[name]
            by_filters = backpropagate_messages(
                degree, splines, self._sources, *self._selections[name], by_sums[degree], by_sources
            )
            functions[name] = partial(
                compute_spline_gradients, len(splines), *self._selections[name], by_filters
            )
        functions["source"] = partial(compute_weight_gradients, self._features, by_sources)

        by_tensors = [np.zeros_like(tensor) for tensor in self._tensors]
        for index, tensor in enumerate(self._tensors):
            name = TENSOR_FILTER_NAMES[index]
            splines = self._weights[name]
            by_filters = backpropagate_tensor_messages(
                splines, tensor, *self._selections[name], by_sums[index + 1], by_tensors[index]
            )
            functions[name] = partial(
                compute_spline_gradients, len(splines), *self._selections[name], by_filters
            )
        return by_sources @ self._weights["source"].T, by_tensors
