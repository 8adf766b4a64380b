"""features += a([features, invariants] · hidden[element] + bias[element]) · output[element]"""

from functools import partial

import numpy as np

from bondfire_training.model.architecture import ELEMENT_COUNT
from bondfire_training.model.arrays import Array, GradientFunctions, NamedArrays, sum_rows_by_group
from bondfire_training.model.dense import (
    apply_activation,
    backpropagate_by_element,
    compute_element_weight_gradients,
    multiply_by_element,
)
from bondfire_training.model.graph import Graph


class FeatureUpdate:
    """Computes the new `features`."""

    def __init__(
        self, weights: NamedArrays, graph: Graph, features: Array, invariants: list[Array]
    ) -> None:
        self._weights = weights
        self._graph = graph
        self._input_ends = np.cumsum([part.shape[1] for part in (features, *invariants)])
        self._inputs = np.concatenate([features, *invariants], axis=1)
        sums = multiply_by_element(self._inputs, weights["hidden"], graph.element_starts)
        sums += weights["hidden_bias"].take(graph.elements, axis=0)
        self._hidden, self._slopes = apply_activation(sums)
        self.features = multiply_by_element(self._hidden, weights["output"], graph.element_starts)
        self.features += features

    def backpropagate(
        self, feature_gradients: Array, functions: GradientFunctions
    ) -> tuple[Array, list[Array]]:
        """Return the gradients of both inputs, and add the weights' `functions`."""
        starts = self._graph.element_starts
        gradients = backpropagate_by_element(feature_gradients, self._weights["output"], starts)
        gradients *= self._slopes
        functions["output"] = partial(
            compute_element_weight_gradients, self._hidden, feature_gradients, starts
        )
        functions["hidden"] = partial(
            compute_element_weight_gradients, self._inputs, gradients, starts
        )
        functions["hidden_bias"] = partial(
            sum_rows_by_group, gradients, self._graph.elements, ELEMENT_COUNT
        )
        input_gradients = backpropagate_by_element(gradients, self._weights["hidden"], starts)
        by_features, *by_invariants = np.split(input_gradients, self._input_ends[:-1], axis=1)
        return feature_gradients + by_features, [part.copy() for part in by_invariants]
