"""The rotation-invariant inputs of the feature update.

invariant[0, c] = moment[0, c]
invariant[l, c] = Σ_m tensor[l, m, c]², with tensor[l, m] = previous[l, m] + moment[l, m] · W[l]
"""

from functools import partial

import numpy as np

from bondfire_training.model.arrays import Array, GradientFunctions, NamedArrays
from bondfire_training.model.dense import compute_weight_gradients, multiply_last_axis
from bondfire_training.model.simd import (
    LANE_COUNT,
    add_vector,
    compile_function,
    load_vector,
    store_vector,
)

# W[1] and W[2].
MIXING_NAMES = ("dipole_mixing", "quadrupole_mixing")


class Invariants:
    """Computes the `values` of each degree, and the `tensors` of degree 1 and 2."""

    def __init__(
        self, weights: NamedArrays, moments: list[Array], previous_tensors: list[Array]
    ) -> None:
        self._weights = weights
        scalars, *self._moments = moments
        self.tensors: list[Array] = [
            multiply_last_axis(moment, weights[name])
            for name, moment in zip(MIXING_NAMES, self._moments, strict=True)
        ]
        add_tensors(self.tensors, previous_tensors)
        self.values: list[Array] = [scalars[:, 0], *map(sum_squares, self.tensors)]

    def backpropagate(
        self, gradients: list[Array], later_gradients: list[Array], functions: GradientFunctions
    ) -> tuple[list[Array], list[Array]]:
        """Return the gradients of both inputs, and add the weights' `functions`.

        `gradients` belong to `values`, and `later_gradients` to `tensors` in the later layers.
        """
        tensor_gradients = list(map(backpropagate_squares, self.tensors, gradients[1:]))
        add_tensors(tensor_gradients, later_gradients)
        moment_gradients = [gradients[0][:, None]]
        for name, moment, gradient in zip(
            MIXING_NAMES, self._moments, tensor_gradients, strict=True
        ):
            functions[name] = partial(compute_weight_gradients, moment, gradient)
            moment_gradients.append(multiply_last_axis(gradient, self._weights[name].T))
        return moment_gradients, tensor_gradients


def add_tensors(totals: list[Array], terms: list[Array]) -> None:
    """Add each of `terms`, which may be empty, to the total of the same degree."""
    for index, term in enumerate(terms):
        totals[index] += term


@compile_function
def sum_squares(tensor: Array) -> Array:
    """Return Σ_m tensor[i, m, c]²."""
    atom_count, component_count, channel_count = tensor.shape
    sums = np.zeros((atom_count, channel_count), np.float32)
    for atom, component in np.ndindex(atom_count, component_count):
        for channel in range(0, channel_count, LANE_COUNT):
            values = load_vector(tensor, (atom, component, channel))
            add_vector(sums, (atom, channel), values * values)
    return sums


@compile_function
def backpropagate_squares(tensor: Array, sum_gradients: Array) -> Array:
    """Return the gradient of the input of `sum_squares`."""
    atom_count, component_count, channel_count = tensor.shape
    gradients = np.empty_like(tensor)
    for atom, component in np.ndindex(atom_count, component_count):
        for channel in range(0, channel_count, LANE_COUNT):
            index = (atom, component, channel)
            factors = load_vector(sum_gradients, (atom, channel)) * 2.0
            store_vector(gradients, index, load_vector(tensor, index) * factors)
    return gradients
