"""Single precision, which halves the cost of the large matrix products in DFT."""

import numpy as np

from bondfire_training.geometry import FloatArray

NEGLIGIBLE_OFFSET = 1e-11


def convert_to_single(values: FloatArray, offset: float = NEGLIGIBLE_OFFSET) -> FloatArray:
    """Return `values` plus `offset`, which keeps their products from being slow subnormals."""
    return np.add(values, offset, out=np.empty(values.shape, np.float32))
