"""Splits the total charge Q over the atoms, with separate weights for anions and cations.

affinity[i] = sigmoid(features[i] · charge_affinity) + MINIMUM_AFFINITY
share[i] = Q · affinity[i] / Σ affinity
features[i] += share[i] · charge_embedding
"""

from functools import partial

import numpy as np
from scipy.special import expit

from bondfire_training.model.arrays import (
    Array,
    GradientFunctions,
    NamedArrays,
    compute_row_products,
    scale_rows,
    sum_rows_by_group,
)
from bondfire_training.model.graph import Graph, sum_within_structures

MINIMUM_AFFINITY = 1e-6
# Anions use row 0 of each weight array and cations row 1.
CHARGE_SIGN_COUNT = 2


class ChargeSharing:
    """Computes `shares` and the new `features`."""

    def __init__(self, weights: NamedArrays, graph: Graph, features: Array) -> None:
        self._graph = graph
        self._inputs = features
        total_charges = graph.charges[graph.structure_indices]
        self._signs = (total_charges > 0).astype(np.intp)
        self._affinity_weights = weights["charge_affinity"].take(self._signs, axis=0)
        self._embeddings = weights["charge_embedding"].take(self._signs, axis=0)

        sigmoids = expit(compute_row_products(features, self._affinity_weights))
        affinity_sums = sum_within_structures(sigmoids + MINIMUM_AFFINITY, graph)
        self._fractions = (sigmoids + MINIMUM_AFFINITY) / affinity_sums
        self._slopes = total_charges * sigmoids * (1 - sigmoids) / affinity_sums
        self.shares: Array = total_charges * self._fractions
        self.features: Array = features + scale_rows(self._embeddings, self.shares)

    def backpropagate(
        self, feature_gradients: Array, share_gradients: Array, functions: GradientFunctions
    ) -> Array:
        """Return the gradient of the input features, and add the weights' `functions`."""
        gradients = share_gradients + compute_row_products(feature_gradients, self._embeddings)
        mean_gradients = sum_within_structures(gradients * self._fractions, self._graph)
        logit_gradients = self._slopes * (gradients - mean_gradients)
        affinity_gradients = scale_rows(self._inputs, logit_gradients)
        embedding_gradients = scale_rows(feature_gradients, self.shares)
        groups = self._signs, CHARGE_SIGN_COUNT
        functions["charge_embedding"] = partial(sum_rows_by_group, embedding_gradients, *groups)
        functions["charge_affinity"] = partial(sum_rows_by_group, affinity_gradients, *groups)
        return feature_gradients + scale_rows(self._affinity_weights, logit_gradients)
