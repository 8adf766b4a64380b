"""One round of message passing."""

from typing import NamedTuple

from bondfire_training.model.arrays import Array, GradientFunctions, NamedArrays
from bondfire_training.model.charge_sharing import ChargeSharing
from bondfire_training.model.feature_update import FeatureUpdate
from bondfire_training.model.graph import Graph
from bondfire_training.model.invariants import Invariants
from bondfire_training.model.moments import Moments
from bondfire_training.model.pair_geometry import Pairs


class AtomState(NamedTuple):
    """What a layer outputs for each atom, or the energy's gradient with respect to that."""

    features: Array
    # Of degree 1 and 2. Empty before the first layer, and in the gradient after the last.
    tensors: list[Array]
    charge_shares: Array


class Layer:
    """Computes the `output` state. Like each stage, it keeps what its backward pass needs."""

    def __init__(
        self,
        weights: NamedArrays,
        graph: Graph,
        pairs: Pairs,
        layer_index: int,
        state: AtomState,
    ) -> None:
        self._moments = Moments(weights, pairs, layer_index, state.features, state.tensors)
        self._invariants = Invariants(weights, self._moments.values, state.tensors)
        self._update = FeatureUpdate(weights, graph, state.features, self._invariants.values)
        self._sharing = ChargeSharing(weights, graph, self._update.features)
        self.output = AtomState(
            self._sharing.features, self._invariants.tensors, self._sharing.shares
        )

    def backpropagate(self, gradients: AtomState, functions: GradientFunctions) -> AtomState:
        """Return the gradient of the input state, and add the weights' `functions`."""
        by_features = self._sharing.backpropagate(
            gradients.features, gradients.charge_shares, functions
        )
        by_features, by_invariants = self._update.backpropagate(by_features, functions)
        by_moments, by_tensors = self._invariants.backpropagate(
            by_invariants, gradients.tensors, functions
        )
        by_sent_features, by_sent_tensors = self._moments.backpropagate(by_moments, functions)
        by_tensors = [sent + by_tensors[index] for index, sent in enumerate(by_sent_tensors)]
        # A layer does not read the charge shares of its input.
        return AtomState(by_features + by_sent_features, by_tensors, 0 * gradients.charge_shares)
