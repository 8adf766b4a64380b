"""Linear maps and the activation function."""

import numpy as np

from bondfire_training.model.arrays import Array, IndexArray, scale_atoms, scale_rows
from bondfire_training.model.simd import compile_function


@compile_function
def apply_activation(inputs: Array) -> tuple[Array, Array]:
    """Return a(x) and a′(x) for a(x) = x σ(x), with σ(x) = 1/2 + x / (2 √(2 + x²)).

    This is SiLU with an algebraic sigmoid, since WebAssembly has a vector square root but no exp.
    """
    half, one, two = np.float32(0.5), np.float32(1), np.float32(2)
    flat_inputs = inputs.ravel()
    values, slopes = np.empty_like(flat_inputs), np.empty_like(flat_inputs)
    for index in range(inputs.size):
        x = flat_inputs[index]
        inverse_root = one / np.sqrt(two + x * x)
        sigmoid = half + half * x * inverse_root
        values[index] = x * sigmoid
        slopes[index] = sigmoid + x * inverse_root * inverse_root * inverse_root
    return values.reshape(inputs.shape), slopes.reshape(inputs.shape)


def multiply_last_axis(inputs: Array, weights: Array) -> Array:
    """Return `inputs @ weights`, as one matrix product for any number of leading axes."""
    return (inputs.reshape(-1, len(weights)) @ weights).reshape(*inputs.shape[:-1], -1)


def compute_weight_gradients(inputs: Array, output_gradients: Array, atom_scales: Array) -> Array:
    """Return the gradient of the weights of `multiply_last_axis`. Axis 0 is the atom."""
    scaled = scale_atoms(output_gradients, atom_scales)
    return inputs.reshape(-1, inputs.shape[-1]).T @ scaled.reshape(-1, output_gradients.shape[-1])


@compile_function
def multiply_by_element(inputs: Array, weights: Array, element_starts: IndexArray) -> Array:
    """Return inputs[i] @ weights[element of i]."""
    outputs = np.empty((len(inputs), weights.shape[2]), np.float32)
    for element in range(len(weights)):
        start, end = element_starts[element], element_starts[element + 1]
        np.dot(inputs[start:end], weights[element], outputs[start:end])
    return outputs


@compile_function
def backpropagate_by_element(gradients: Array, weights: Array, element_starts: IndexArray) -> Array:
    """Return the gradient of the inputs of `multiply_by_element`."""
    input_gradients = np.empty((len(gradients), weights.shape[1]), np.float32)
    for element in range(len(weights)):
        start, end = element_starts[element], element_starts[element + 1]
        np.dot(gradients[start:end], weights[element].T, input_gradients[start:end])
    return input_gradients


@compile_function
def compute_element_weight_gradients(
    inputs: Array, output_gradients: Array, element_starts: IndexArray, atom_scales: Array
) -> Array:
    """Return the gradient of the weights of `multiply_by_element`."""
    scaled = scale_rows(output_gradients, atom_scales)
    gradients = np.empty((len(element_starts) - 1, inputs.shape[1], scaled.shape[1]), np.float32)
    for element in range(len(gradients)):
        start, end = element_starts[element], element_starts[element + 1]
        np.dot(inputs[start:end].T, scaled[start:end], gradients[element])
    return gradients
