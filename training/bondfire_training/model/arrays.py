"""Array types, and the grouping of named arrays."""

from typing import Any, TypeVar

import jax
import numpy as np
from numpy.typing import NDArray

Array = NDArray[np.floating]
IndexArray = NDArray[np.integer]
# Built with NumPy, and traced by JAX inside a compiled function.
Tensor = jax.Array | NDArray[Any]
Parameters = dict[str, jax.Array]
NamedArrays = dict[str, Array]

Value = TypeVar("Value")


def add_prefix(values: dict[str, Value], group: str) -> dict[str, Value]:
    """Name the `values` of a stage as they are named outside that `group`."""
    return {f"{group}.{name}": value for name, value in values.items()}


def get_group(values: dict[str, Value], group: str) -> dict[str, Value]:
    """Return the values of one stage, without their prefix."""
    prefix = f"{group}."
    return {
        name.removeprefix(prefix): value
        for name, value in values.items()
        if name.startswith(prefix)
    }
