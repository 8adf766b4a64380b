"""The form of most loss terms: quadratic in small errors, and linear in large ones."""

from typing import NamedTuple

import jax
import jax.numpy as jnp

from bondfire_training.model.arrays import Tensor


class LossTerm(NamedTuple):
    """`delta` is the error at which the term turns linear, in the unit of its labels."""

    weight: float
    delta: float

    def sum_errors(
        self, values: jax.Array, labels: Tensor, row_weights: Tensor | float
    ) -> jax.Array:
        """Return the weighted sum over rows of √(mean error² + δ²) − δ. NaN labels count as met."""
        errors = jnp.where(jnp.isnan(labels), 0, values - jnp.nan_to_num(labels))
        mean_squares = jnp.mean(errors.reshape(len(errors), -1) ** 2, axis=1)
        row_losses = jnp.sqrt(mean_squares + self.delta**2) - self.delta
        return self.weight * jnp.sum(row_losses * row_weights)
