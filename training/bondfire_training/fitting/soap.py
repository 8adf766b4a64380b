"""The SOAP optimiser (Vyas et al., arXiv:2409.11321): Adam in Shampoo's eigenbasis.

Each parameter array has one gradient covariance, and so one eigenbasis, per axis.
"""

from collections.abc import Sequence

import numpy as np

from bondfire_training.model.arrays import Array

MOMENTUM_DECAY = 0.93
VARIANCE_DECAY = 0.99
COVARIANCE_DECAY = 0.98
# In steps. The covariances and their eigenvectors change slowly and are costly to compute.
COVARIANCE_INTERVAL = 2
EIGENBASIS_INTERVAL = 30
EPSILON = 1e-8


def transform_axes(array: Array, matrices: Sequence[Array]) -> Array:
    """Multiply each axis of `array` by its square matrix."""
    result = array
    for matrix in matrices:
        # Contracts the first axis and makes it the last.
        result = result.reshape(len(matrix), -1).T @ matrix
    return result.reshape(array.shape)


class Soap:
    """The state for one parameter array. The momentum and the variance are in the eigenbasis."""

    def __init__(self, shape: tuple[int, ...]) -> None:
        self._step = 0
        self._momentum: Array = np.zeros(shape, np.float32)
        self._variance: Array = np.zeros(shape, np.float32)
        self._covariances = [np.zeros((size, size)) for size in shape]
        self._eigenbases: list[Array] = [np.eye(size, dtype=np.float32) for size in shape]

    def compute_direction(self, gradient: Array) -> Array:
        """Advance by one step and return the preconditioned gradient."""
        rotated = transform_axes(gradient, self._eigenbases)
        self._momentum += (1 - MOMENTUM_DECAY) * (rotated - self._momentum)
        self._variance += (1 - VARIANCE_DECAY) * (rotated * rotated - self._variance)
        if self._step % COVARIANCE_INTERVAL == 0:
            self._update_covariances(gradient)
        if self._step % EIGENBASIS_INTERVAL == 0:
            self._update_eigenbases()
        self._step += 1

        correction = (1 - VARIANCE_DECAY**self._step) ** 0.5 / (1 - MOMENTUM_DECAY**self._step)
        direction = correction * self._momentum / (np.sqrt(self._variance) + EPSILON)
        return transform_axes(direction, [basis.T for basis in self._eigenbases])

    def _update_covariances(self, gradient: Array) -> None:
        for axis, covariance in enumerate(self._covariances):
            rows = gradient.swapaxes(0, axis).reshape(len(covariance), -1)
            covariance *= COVARIANCE_DECAY
            covariance += rows @ rows.T

    def _update_eigenbases(self) -> None:
        """Diagonalise the covariances and carry both moments over to the new bases."""
        bases: list[Array] = [
            np.linalg.eigh(covariance).eigenvectors.astype(np.float32)
            for covariance in self._covariances
        ]
        overlaps = [old.T @ new for old, new in zip(self._eigenbases, bases, strict=True)]
        self._momentum = transform_axes(self._momentum, overlaps)
        self._variance = transform_axes(self._variance, [overlap**2 for overlap in overlaps])
        self._eigenbases = bases
