"""The SOAP optimiser (Vyas et al., arXiv:2409.11321): Adam in Shampoo's eigenbasis.

Each parameter array has one gradient covariance, and so one eigenbasis, per axis.
"""

from typing import NamedTuple

import jax.numpy as jnp
from jax import Array

MOMENTUM_DECAY = 0.95
VARIANCE_DECAY = 0.99
COVARIANCE_DECAY = 0.99
EPSILON = 1e-8


class SoapState(NamedTuple):
    """State for one parameter array. `variance` is in the eigenbasis and `momentum` is not."""

    momentum: Array
    variance: Array
    covariances: list[Array]
    eigenbases: list[Array]


def create_state(parameter: Array) -> SoapState:
    """Return the state before the first step."""
    return SoapState(
        momentum=jnp.zeros_like(parameter),
        variance=jnp.zeros_like(parameter),
        covariances=[jnp.zeros((size, size)) for size in parameter.shape],
        eigenbases=[jnp.eye(size) for size in parameter.shape],
    )


def transform_axes(array: Array, matrices: list[Array]) -> Array:
    """Multiply each axis of `array` by its matrix."""
    for matrix in matrices:
        array = jnp.tensordot(array, matrix, axes=(0, 0))
    return array


def compute_axis_covariance(gradient: Array, axis: int) -> Array:
    """Contract `gradient` with itself over every axis but `axis`."""
    other_axes = [index for index in range(gradient.ndim) if index != axis]
    return jnp.tensordot(gradient, gradient, axes=(other_axes, other_axes))


def compute_direction(gradient: Array, state: SoapState, step: Array) -> tuple[Array, SoapState]:
    """Return the preconditioned gradient and the next state. `step` counts from 1."""
    momentum = MOMENTUM_DECAY * state.momentum + (1 - MOMENTUM_DECAY) * gradient
    rotated_gradient = transform_axes(gradient, state.eigenbases)
    variance = VARIANCE_DECAY * state.variance + (1 - VARIANCE_DECAY) * rotated_gradient**2
    covariances = [
        COVARIANCE_DECAY * covariance + compute_axis_covariance(gradient, axis)
        for axis, covariance in enumerate(state.covariances)
    ]

    mean = transform_axes(momentum, state.eigenbases) / (1 - MOMENTUM_DECAY**step)
    deviation = jnp.sqrt(variance / (1 - VARIANCE_DECAY**step)) + EPSILON
    direction = transform_axes(mean / deviation, [basis.T for basis in state.eigenbases])
    return direction, SoapState(momentum, variance, covariances, state.eigenbases)


def update_eigenbases(state: SoapState) -> SoapState:
    """Diagonalise the covariances and carry `variance` over to the new bases."""
    eigenbases = [
        jnp.linalg.eigh(covariance / (jnp.trace(covariance) + EPSILON**2))[1]
        for covariance in state.covariances
    ]
    overlaps = [(old.T @ new) ** 2 for old, new in zip(state.eigenbases, eigenbases, strict=True)]
    return state._replace(variance=transform_axes(state.variance, overlaps), eigenbases=eigenbases)
