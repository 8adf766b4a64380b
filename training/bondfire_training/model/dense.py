"""Linear maps and the activation function."""

import jax

from bondfire_training.model.arrays import Parameters
from bondfire_training.model.graph import BLOCK_SIZE, Graph


def apply_activation(x: jax.Array) -> jax.Array:
    """Return SiLU with an algebraic sigmoid, since WebAssembly has a vector root but no exp."""
    return x * (0.5 + 0.5 * x * jax.lax.rsqrt(2 + x * x))


def multiply_by_element(inputs: jax.Array, weights: jax.Array, graph: Graph) -> jax.Array:
    """Return inputs[i] · weights[element of i]."""
    blocks = inputs.reshape(-1, BLOCK_SIZE, inputs.shape[1])
    return (blocks @ weights[graph.elements[::BLOCK_SIZE]]).reshape(len(inputs), -1)


def compute_hidden(parameters: Parameters, features: jax.Array, graph: Graph) -> jax.Array:
    """Return a(features · hidden + hidden_bias[element])."""
    biases = parameters["hidden_bias"][graph.elements]
    return apply_activation(features @ parameters["hidden"] + biases)
