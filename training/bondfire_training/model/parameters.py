"""The trainable arrays and their initial values."""

import jax.numpy as jnp
import numpy as np
from jax import Array

from bondfire_training.model.architecture import (
    CHANNEL_COUNT,
    DEGREE_COUNT,
    ELEMENT_COUNT,
    EXPERT_COUNT,
    FEATURE_COUNT,
    GAUSSIAN_COUNT,
    LAYER_COUNT,
    RADIAL_RANK,
    READOUT_HIDDEN_COUNT,
    UPDATE_HIDDEN_COUNT,
    UPDATE_INPUT_COUNT,
)

Parameters = dict[str, Array]

# Anions use row 0 of a charge parameter and cations row 1.
CHARGE_SIGN_COUNT = 2


def create_parameters(level_count: int, generator: np.random.Generator) -> Parameters:
    """Return random parameters with one output head per level of theory."""

    def sample_normal(deviation: float, *shape: int) -> Array:
        return jnp.asarray(generator.normal(0, deviation, shape))

    def sample_dense(*shape: int) -> Array:
        return sample_normal(shape[-2] ** -0.5, *shape)

    parameters = {
        "embedding": sample_normal(1, ELEMENT_COUNT, FEATURE_COUNT),
        "expert_mixing": sample_normal(EXPERT_COUNT**-0.5, ELEMENT_COUNT, EXPERT_COUNT),
        "radial_basis": sample_normal(0.6, GAUSSIAN_COUNT, RADIAL_RANK),
        "radial_element_factors": sample_normal(0.2, ELEMENT_COUNT, RADIAL_RANK),
        "radial_pair_factors": jnp.zeros((ELEMENT_COUNT, ELEMENT_COUNT, RADIAL_RANK)),
        "readout_hidden": sample_dense(FEATURE_COUNT, READOUT_HIDDEN_COUNT),
        "readout_bias": jnp.zeros((ELEMENT_COUNT, READOUT_HIDDEN_COUNT)),
        "energy_head": jnp.tile(sample_normal(0.1, READOUT_HIDDEN_COUNT), (ELEMENT_COUNT, 1)),
        "electronegativity_head": jnp.zeros((ELEMENT_COUNT, READOUT_HIDDEN_COUNT)),
        # Corrections from level 0 to each other level. They do not ship.
        "level_heads": jnp.zeros((level_count, ELEMENT_COUNT, READOUT_HIDDEN_COUNT)),
        "level_atom_offsets": jnp.zeros((level_count, ELEMENT_COUNT)),
        "level_charge_offsets": jnp.zeros(level_count),
    }
    for layer_index in range(LAYER_COUNT):
        layer = {
            "source": sample_dense(FEATURE_COUNT, CHANNEL_COUNT),
            "filter": sample_dense(RADIAL_RANK, DEGREE_COUNT * CHANNEL_COUNT),
            "dipole_mixing": sample_dense(CHANNEL_COUNT, CHANNEL_COUNT),
            "quadrupole_mixing": sample_dense(CHANNEL_COUNT, CHANNEL_COUNT),
            "hidden": sample_dense(EXPERT_COUNT, UPDATE_INPUT_COUNT, UPDATE_HIDDEN_COUNT),
            "hidden_bias": jnp.zeros((ELEMENT_COUNT, UPDATE_HIDDEN_COUNT)),
            "output": 0.5 * sample_dense(EXPERT_COUNT, UPDATE_HIDDEN_COUNT, FEATURE_COUNT),
            "charge_affinity": jnp.zeros((CHARGE_SIGN_COUNT, FEATURE_COUNT)),
            "charge_embedding": sample_normal(0.5, CHARGE_SIGN_COUNT, FEATURE_COUNT),
        }
        parameters |= {f"layer{layer_index}.{name}": array for name, array in layer.items()}
    return parameters


def get_layer_parameters(parameters: Parameters, layer_index: int) -> Parameters:
    """Return the arrays of one message-passing layer, without their name prefix."""
    prefix = f"layer{layer_index}."
    return {
        name.removeprefix(prefix): array
        for name, array in parameters.items()
        if name.startswith(prefix)
    }
