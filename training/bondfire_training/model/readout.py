"""hidden = a(features · readout_hidden + bias[element]), and two linear heads per element."""

from functools import partial

from bondfire_training.model.architecture import ELEMENT_COUNT
from bondfire_training.model.arrays import (
    Array,
    GradientFunctions,
    NamedArrays,
    compute_row_products,
    scale_rows,
    sum_rows_by_group,
)
from bondfire_training.model.dense import apply_activation, compute_weight_gradients
from bondfire_training.model.graph import Graph


class Readout:
    """Computes each atom's `energies`, at its structure's level, and `electronegativities`."""

    def __init__(self, weights: NamedArrays, graph: Graph, features: Array) -> None:
        self._weights = weights
        self._elements = graph.elements
        self._features = features
        self._head_rows = graph.levels[graph.structure_indices] * ELEMENT_COUNT + graph.elements
        self._energy_heads = weights["energy_head"].take(self._head_rows, axis=0)
        self._charge_heads = weights["electronegativity_head"].take(graph.elements, axis=0)

        biases = weights["readout_bias"].take(graph.elements, axis=0)
        self._hidden, self._slopes = apply_activation(features @ weights["readout_hidden"] + biases)
        self.energies = compute_row_products(self._hidden, self._energy_heads)
        self.electronegativities = compute_row_products(self._hidden, self._charge_heads)

    def backpropagate(
        self, electronegativity_gradients: Array, functions: GradientFunctions
    ) -> Array:
        """Return the gradient of the features, and add the weights' `functions`."""
        gradients = self._energy_heads + scale_rows(self._charge_heads, electronegativity_gradients)
        gradients *= self._slopes
        groups = self._elements, ELEMENT_COUNT
        functions["energy_head"] = partial(
            sum_rows_by_group, self._hidden, self._head_rows, len(self._weights["energy_head"])
        )
        functions["electronegativity_head"] = partial(
            sum_rows_by_group, scale_rows(self._hidden, electronegativity_gradients), *groups
        )
        functions["readout_bias"] = partial(sum_rows_by_group, gradients, *groups)
        functions["readout_hidden"] = partial(compute_weight_gradients, self._features, gradients)
        return gradients @ self._weights["readout_hidden"].T
