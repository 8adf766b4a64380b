"""The arrays and constants that src/potential/kernel reads by name."""

import numpy as np

from bondfire_training.model import architecture
from bondfire_training.model.architecture import (
    FEATURE_COUNT,
    LAYER_COUNT,
    NEAR_INTERVAL_COUNT,
    SPLINE_INTERVAL_COUNT,
)
from bondfire_training.model.arrays import Array, Parameters, Tensor, add_prefix, get_group
from bondfire_training.model.charge_stage import LEVEL_OUTPUT_SCALE, OUTPUT_NAMES
from bondfire_training.model.filters import compute_control_points, compute_pair_scales

LANE_COUNT = 4
FILTER_INTERVAL_COUNTS = {
    "near_filter": NEAR_INTERVAL_COUNT,
    "tensor_filter": NEAR_INTERVAL_COUNT,
    "far_filter": SPLINE_INTERVAL_COUNT,
}
# Row k has the coefficients of 1, s, s² and s³ in the weight of a cubic B-spline's k-th point.
SPLINE_POLYNOMIALS = np.array([[1, -3, 3, -1], [4, 0, -6, 3], [1, 3, 3, -3], [0, 0, 0, 1]]) / 6


def convert_filter(parameters: Parameters, interval_count: int) -> dict[str, Tensor]:
    """Return a filter with its shared functions as (interval, power, function) coefficients."""
    control_points = np.pad(compute_control_points(parameters, interval_count), ((0, 3), (0, 0)))
    windows = np.lib.stride_tricks.sliding_window_view(control_points, len(SPLINE_POLYNOMIALS), 0)
    return {
        "polynomials": (windows @ SPLINE_POLYNOMIALS).swapaxes(1, 2),
        "pair_scales": compute_pair_scales(parameters),
        "channels": parameters["channels"],
    }


def convert_layer(parameters: Parameters, layer_index: int) -> dict[str, Tensor]:
    """Return one layer, with the two inputs of its update apart."""
    layer = get_group(parameters, f"layer{layer_index}")
    arrays: dict[str, Tensor] = {name: array for name, array in layer.items() if "." not in name}
    feature_input, arrays["invariant_input"] = np.split(arrays.pop("hidden"), [FEATURE_COUNT], 1)
    if layer_index == 0:
        # The first layer's features are constants, so the kernel takes their term from the bias.
        operands = layer["expert_mixing"], parameters["embedding"], feature_input
        arrays["hidden_bias"] = layer["hidden_bias"] + np.einsum("zk,zi,kio->zo", *operands)
    else:
        arrays["feature_input"] = feature_input
    for name, interval_count in FILTER_INTERVAL_COUNTS.items():
        if group := get_group(layer, name):
            arrays |= add_prefix(convert_filter(group, interval_count), name)
    return arrays


def convert_head(head: Parameters, weights: Tensor, biases: Tensor) -> dict[str, Tensor]:
    """Return a head whose outputs are those of `weights`, padding and the electronegativities."""
    electronegativities = head["electronegativity_head"]
    element_weights = np.broadcast_to(weights, (*electronegativities.shape[:2], weights.shape[-1]))
    padding_count = -(weights.shape[-1] + electronegativities.shape[2]) % LANE_COUNT
    last_columns = np.pad(electronegativities, ((0, 0), (0, 0), (padding_count, 0)))
    return {
        "hidden": head["hidden"],
        "hidden_bias": head["hidden_bias"],
        "output": np.concatenate([element_weights, last_columns], axis=2),
        "output_bias": np.pad(biases, ((0, 0), (0, last_columns.shape[2]))),
    }


def convert_charge_stage(stage: Parameters) -> dict[str, Tensor]:
    """Return the charge stage, with its levels in eV."""
    weights, biases = (
        LEVEL_OUTPUT_SCALE * np.hstack([stage[f"{name}_{kind}"] for name in OUTPUT_NAMES])
        for kind in ("head", "bias")
    )
    return convert_head(stage, weights, biases) | {
        "overflow_levels": LEVEL_OUTPUT_SCALE * stage["overflow_levels"],
        "polarisabilities": np.exp(stage["log_polarisability"])[:, None],
        "response": np.hstack([stage["donor_response"], stage["acceptor_response"]]),
        "response_bias": np.hstack([stage["donor_embedding"], stage["acceptor_embedding"]]),
        "field_response": stage["field_response"],
    }


def convert_parameters(parameters: Parameters, free_atom_energies: Array) -> dict[str, Array]:
    """Return every array in float32. The readout's bias subtracts `free_atom_energies`."""
    arrays: dict[str, Tensor] = {
        "atomic_numbers": architecture.ATOMIC_NUMBERS[:, None],
        "screening_rates": architecture.SCREENING_RATES[:, None],
        "covalent_radii": architecture.COVALENT_RADII[:, None],
        "cutoff_radii": architecture.CUTOFF_RADII[:, None],
        "dispersion_strengths": architecture.DISPERSION_STRENGTHS[:, None],
        "dispersion_volumes": architecture.DISPERSION_VOLUMES[:, None],
        "embedding": parameters["embedding"],
    }
    for index in range(LAYER_COUNT):
        arrays |= add_prefix(convert_layer(parameters, index), f"layer{index}")
    arrays |= add_prefix(convert_charge_stage(get_group(parameters, "charge")), "charge")
    readout = get_group(parameters, "readout")
    head = convert_head(readout, readout["energy_head"][:, :, None], -free_atom_energies[:, None])
    arrays |= add_prefix(head, "readout")
    return {name: np.ascontiguousarray(array, np.float32) for name, array in arrays.items()}


def list_constants() -> dict[str, str]:
    """Return the numbers of architecture.py as text."""
    values = vars(architecture) | {
        f"DEGREE_{degree}_CHANNEL_COUNT": channel_count
        for degree, channel_count in enumerate(architecture.CHANNEL_COUNTS)
    }
    return {name: str(value) for name, value in values.items() if isinstance(value, int | float)}
