"""The trainable arrays and their initial values."""

import numpy as np
from numpy.random import Generator

from bondfire_training.elements import ELEMENT_SYMBOLS
from bondfire_training.model.architecture import (
    CHANNEL_COUNTS,
    ELEMENT_COUNT,
    EXPERT_COUNT,
    FAR_DEGREE_COUNT,
    FAR_LAYER_INDEX,
    FEATURE_COUNT,
    GAUSSIAN_COUNT,
    HEAD_HIDDEN_COUNT,
    LAYER_COUNT,
    RADIAL_RANK,
    UPDATE_HIDDEN_COUNT,
)
from bondfire_training.model.arrays import Array, NamedArrays, add_prefix
from bondfire_training.model.charge_stage import LEVEL_OUTPUT_SCALE, OUTPUT_NAMES
from bondfire_training.model.filters import PAIR_COMPOSITIONS

# Rough values for the free atoms, as (donor, acceptor) pairs: the energies in eV of the site,
# valence and overflow levels, and the sites' logits. Last is a bonded atom's polarisability in Å³.
INITIAL_ATOM_PROPERTIES = {
    "H": ((13.6, 0.6), (13.6, -4), (40, -10), (-6, -5), 0.3),
    "C": ((5, 1.5), (11.3, 0), (24, -6), (-6, -5), 1.0),
    "N": ((3, 2), (14.5, -1), (30, -7), (-6, -5), 1.0),
    "O": ((3, 2), (13.6, 0), (35, -7), (-6, -5), 0.9),
    "F": ((4, 3.4), (17.4, -4), (35, -10), (-6, 0), 0.8),
    "P": ((4, 2), (10.5, 0), (20, -5), (-6, -5), 2.5),
    "S": ((4, 2.5), (10.4, 0), (23, -5), (-6, -5), 2.7),
    "Cl": ((4, 3.6), (13.0, -2), (24, -8), (-6, 0), 2.6),
    "Br": ((4, 3.4), (11.8, -2), (22, -8), (-6, 0), 3.6),
    "I": ((4, 3.1), (10.5, -2), (19, -8), (-6, 0), 5.4),
    "B": ((6, 3), (9.5, -1), (25, -6), (-6, -5), 1.2),
    "Si": ((6, 2), (9.0, 0), (16, -5), (-6, -5), 2.4),
    "Li": ((5.4, 0.6), (75.6, -1), (122, -4), (8, -5), 0.1),
    "Na": ((5.1, 0.5), (47.3, -1), (72, -4), (8, -5), 0.2),
}


def sample_dense(rng: Generator, *shape: int) -> Array:
    """Return weights that keep the variance of their inputs."""
    return rng.normal(0, shape[-2] ** -0.5, shape)


def create_filter(channel_count: int, rng: Generator) -> NamedArrays:
    """Return the factors of one radial filter."""
    return {
        "radial_basis": rng.normal(0, 0.6, (GAUSSIAN_COUNT, RADIAL_RANK)),
        "element_factors": rng.normal(0, 0.2, (ELEMENT_COUNT, RADIAL_RANK)),
        "pair_factors": np.zeros((len(PAIR_COMPOSITIONS), RADIAL_RANK)),
        "channels": 0.5 * sample_dense(rng, RADIAL_RANK, channel_count),
    }


def create_layer(layer_index: int, rng: Generator) -> NamedArrays:
    """Return one layer. The first has no tensors to send."""
    input_count = FEATURE_COUNT + sum(CHANNEL_COUNTS)
    layer = {
        "source": sample_dense(rng, FEATURE_COUNT, CHANNEL_COUNTS[0]),
        "expert_mixing": rng.normal(EXPERT_COUNT**-0.5, 0.15, (ELEMENT_COUNT, EXPERT_COUNT)),
        "hidden": sample_dense(rng, EXPERT_COUNT, input_count, UPDATE_HIDDEN_COUNT),
        "hidden_bias": np.zeros((ELEMENT_COUNT, UPDATE_HIDDEN_COUNT)),
        "output": 0.5 * sample_dense(rng, EXPERT_COUNT, UPDATE_HIDDEN_COUNT, FEATURE_COUNT),
    }
    for degree, channel_count in enumerate(CHANNEL_COUNTS[1:], start=1):
        layer[f"mixing{degree}"] = sample_dense(rng, channel_count, channel_count)
    layer |= add_prefix(create_filter(sum(CHANNEL_COUNTS), rng), "near_filter")
    if layer_index == FAR_LAYER_INDEX:
        layer |= add_prefix(
            create_filter(sum(CHANNEL_COUNTS[:FAR_DEGREE_COUNT]), rng), "far_filter"
        )
    if layer_index > 0:
        layer |= add_prefix(create_filter(sum(CHANNEL_COUNTS[1:]), rng), "tensor_filter")
    return layer


def create_head(rng: Generator) -> NamedArrays:
    """Return the hidden layer and the electronegativities of the charge stage or the readout."""
    return {
        "hidden": sample_dense(rng, FEATURE_COUNT, HEAD_HIDDEN_COUNT),
        "hidden_bias": np.zeros((ELEMENT_COUNT, HEAD_HIDDEN_COUNT)),
        "electronegativity_head": np.zeros((ELEMENT_COUNT, HEAD_HIDDEN_COUNT, 2)),
    }


def create_charge_stage(rng: Generator) -> NamedArrays:
    """Return a charge stage that gives every atom the levels of its free atom."""
    rows = (INITIAL_ATOM_PROPERTIES[symbol] for symbol in ELEMENT_SYMBOLS)
    sites, valences, overflows, logits, polarisabilities = map(np.array, zip(*rows, strict=True))
    levels = np.hstack([sites, valences])
    stage = create_head(rng)
    for name, bias in zip(OUTPUT_NAMES, (levels, levels, logits), strict=True):
        stage[f"{name}_head"] = np.zeros((HEAD_HIDDEN_COUNT, bias.shape[1]))
        stage[f"{name}_bias"] = bias / LEVEL_OUTPUT_SCALE
    return stage | {
        "overflow_levels": overflows / LEVEL_OUTPUT_SCALE,
        "log_polarisability": np.log(polarisabilities),
        "donor_embedding": np.zeros(FEATURE_COUNT),
        "donor_response": np.zeros((HEAD_HIDDEN_COUNT, FEATURE_COUNT)),
        "acceptor_embedding": np.zeros(FEATURE_COUNT),
        "acceptor_response": np.zeros((HEAD_HIDDEN_COUNT, FEATURE_COUNT)),
        "field_response": np.zeros(CHANNEL_COUNTS[1]),
    }


def create_parameters(head_count: int, rng: Generator) -> NamedArrays:
    """Return random parameters with `head_count` output heads, one per level of theory."""
    readout = create_head(rng) | {
        "energy_head": np.tile(rng.normal(0, 0.1, HEAD_HIDDEN_COUNT), (ELEMENT_COUNT, 1)),
        # From head 0 to each other head. These and the offsets do not ship.
        "head_corrections": np.zeros((head_count - 1, ELEMENT_COUNT, HEAD_HIDDEN_COUNT)),
    }
    parameters = {
        "embedding": rng.normal(0, 1, (ELEMENT_COUNT, FEATURE_COUNT)),
        # In eV per atom of each element, and per unit of the total charge.
        "head_offsets": np.zeros((head_count - 1, ELEMENT_COUNT + 1)),
        **add_prefix(create_charge_stage(rng), "charge"),
        **add_prefix(readout, "readout"),
    }
    for index in range(LAYER_COUNT):
        parameters |= add_prefix(create_layer(index, rng), f"layer{index}")
    return {name: array.astype(np.float32) for name, array in parameters.items()}
