"""The trainable arrays and their initial values."""

from typing import TypeVar

import numpy as np

from bondfire_training.model.architecture import (
    CHANNEL_COUNTS,
    ELEMENT_COUNT,
    EXPERT_COUNT,
    FEATURE_COUNT,
    FILTER_COUNT,
    GAUSSIAN_COUNT,
    LAYER_COUNT,
    RADIAL_RANK,
    READOUT_HIDDEN_COUNT,
    SOURCE_COUNT,
    UPDATE_HIDDEN_COUNT,
)
from bondfire_training.model.arrays import Array, NamedArrays
from bondfire_training.model.charge_sharing import CHARGE_SIGN_COUNT
from bondfire_training.model.filters import get_filter_shapes

ELEMENT_PAIR_COUNT = ELEMENT_COUNT * (ELEMENT_COUNT + 1) // 2
UPDATE_INPUT_COUNT = FEATURE_COUNT + FILTER_COUNT

Value = TypeVar("Value")


def create_parameters(level_count: int, generator: np.random.Generator) -> NamedArrays:
    """Return random parameters with one output head per level of theory."""

    def sample_normal(deviation: float, *shape: int) -> Array:
        return generator.normal(0, deviation, shape)

    def sample_dense(*shape: int) -> Array:
        return sample_normal(shape[-2] ** -0.5, *shape)

    def sample_filter(channel_count: int) -> NamedArrays:
        return {
            "radial_basis": sample_normal(0.6, GAUSSIAN_COUNT, RADIAL_RANK),
            "element_factors": sample_normal(0.2, ELEMENT_COUNT, RADIAL_RANK),
            "pair_factors": np.zeros((ELEMENT_PAIR_COUNT, RADIAL_RANK)),
            "channels": 0.5 * sample_dense(RADIAL_RANK, channel_count),
        }

    parameters = {
        "embedding": sample_normal(1, ELEMENT_COUNT, FEATURE_COUNT),
        "readout_hidden": sample_dense(FEATURE_COUNT, READOUT_HIDDEN_COUNT),
        "readout_bias": np.zeros((ELEMENT_COUNT, READOUT_HIDDEN_COUNT)),
        "energy_head": np.tile(sample_normal(0.1, READOUT_HIDDEN_COUNT), (ELEMENT_COUNT, 1)),
        "electronegativity_head": np.zeros((ELEMENT_COUNT, READOUT_HIDDEN_COUNT)),
        # Corrections from level 0 to each other level, which do not ship. The offsets are per
        # atom of each element, and per unit of the total charge and of its square.
        "level_heads": np.zeros((level_count - 1, ELEMENT_COUNT, READOUT_HIDDEN_COUNT)),
        "level_offsets": np.zeros((level_count - 1, ELEMENT_COUNT + 2)),
    }
    _, dipole_count, quadrupole_count = CHANNEL_COUNTS
    for layer_index in range(LAYER_COUNT):
        layer = {
            "source": sample_dense(FEATURE_COUNT, SOURCE_COUNT),
            "dipole_mixing": sample_dense(dipole_count, dipole_count),
            "quadrupole_mixing": sample_dense(quadrupole_count, quadrupole_count),
            "expert_mixing": sample_normal(0.15, ELEMENT_COUNT, EXPERT_COUNT) + EXPERT_COUNT**-0.5,
            "hidden": sample_dense(EXPERT_COUNT, UPDATE_INPUT_COUNT, UPDATE_HIDDEN_COUNT),
            "hidden_bias": np.zeros((ELEMENT_COUNT, UPDATE_HIDDEN_COUNT)),
            "output": 0.5 * sample_dense(EXPERT_COUNT, UPDATE_HIDDEN_COUNT, FEATURE_COUNT),
            "charge_affinity": np.zeros((CHARGE_SIGN_COUNT, FEATURE_COUNT)),
            "charge_embedding": sample_normal(0.5, CHARGE_SIGN_COUNT, FEATURE_COUNT),
        }
        for name, shape in get_filter_shapes(layer_index).items():
            layer |= add_prefix(sample_filter(shape.channel_count), name)
        parameters |= add_prefix(layer, f"layer{layer_index}")
    return {name: array.astype(np.float32) for name, array in parameters.items()}


def add_prefix(values: dict[str, Value], group: str) -> dict[str, Value]:
    """Name the `values` of a layer or filter as they are named outside that `group`."""
    return {f"{group}.{name}": value for name, value in values.items()}


def get_group(arrays: NamedArrays, group: str) -> NamedArrays:
    """Return the arrays of one layer or filter, without their prefix."""
    prefix = f"{group}."
    return {
        name.removeprefix(prefix): array
        for name, array in arrays.items()
        if name.startswith(prefix)
    }
