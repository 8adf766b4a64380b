"""The radial filters that each layer has."""

from typing import NamedTuple

from bondfire_training.model.architecture import (
    CHANNEL_COUNTS,
    FAR_LAYER_INDEX,
    NEAR_INTERVAL_COUNT,
    SPLINE_INTERVAL_COUNT,
)

# The filters of the messages of degree 0, 1 and 2.
FILTER_NAMES = ("scalar_filter", "dipole_filter", "quadrupole_filter")
# The filters of the tensor messages of degree 1 and 2. The first layer has none.
TENSOR_FILTER_NAMES = ("dipole_tensor_filter", "quadrupole_tensor_filter")


class FilterShape(NamedTuple):
    """A filter is zero beyond `interval_count` spline intervals."""

    channel_count: int
    interval_count: int


def get_filter_shapes(layer_index: int) -> dict[str, FilterShape]:
    """Return the filters of one layer by name."""
    shapes = {}
    for degree, name in enumerate(FILTER_NAMES):
        is_far = layer_index == FAR_LAYER_INDEX and degree < 2
        interval_count = SPLINE_INTERVAL_COUNT if is_far else NEAR_INTERVAL_COUNT
        shapes[name] = FilterShape(CHANNEL_COUNTS[degree], interval_count)
    if layer_index > 0:
        for degree, name in enumerate(TENSOR_FILTER_NAMES, start=1):
            shapes[name] = FilterShape(CHANNEL_COUNTS[degree], NEAR_INTERVAL_COUNT)
    return shapes
