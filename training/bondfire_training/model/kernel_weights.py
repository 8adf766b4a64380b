"""The layout of assets/model/weights.bin, which src/potential/kernel/weights.ts reads."""

import numpy as np

from bondfire_training.model import architecture
from bondfire_training.model.architecture import ELEMENT_COUNT, FEATURE_COUNT
from bondfire_training.model.arrays import Array, NamedArrays
from bondfire_training.model.expansion import Expansion, LayerExpansion
from bondfire_training.model.graph import build_graph
from bondfire_training.model.pair_geometry import SPLINE_POLYNOMIALS
from bondfire_training.model.parameters import get_group
from bondfire_training.model.potential import evaluate_potential


def compute_free_atom_energies(weights: NamedArrays) -> Array:
    """Return the raw energy of each element's neutral atom, which the kernel subtracts."""
    zeros = np.zeros(ELEMENT_COUNT, np.intp)
    graph = build_graph(np.arange(ELEMENT_COUNT), zeros + 1, charges=zeros, levels=zeros)
    return evaluate_potential(weights, graph, np.zeros((ELEMENT_COUNT, 3))).energies


def convert_to_polynomials(control_points: Array) -> Array:
    """Return the coefficients of the B-splines with shape (interval, power, function)."""
    windows = np.lib.stride_tricks.sliding_window_view(control_points, len(SPLINE_POLYNOMIALS), 0)
    return np.asarray(windows @ SPLINE_POLYNOMIALS).swapaxes(1, 2)


def list_layer_arrays(
    parameters: NamedArrays, layer_index: int, expansion: LayerExpansion
) -> list[Array]:
    """Return the arrays of one layer."""
    layer = get_group(parameters, f"layer{layer_index}")
    hidden_bias = layer["hidden_bias"]
    feature_input, invariant_input = np.split(layer["hidden"], [FEATURE_COUNT], axis=1)
    input_arrays = [feature_input, invariant_input]
    if layer_index == 0:
        # The first layer's features are constants, so the kernel takes their term from the bias.
        feature_weights = expansion.weights["hidden"][:, :FEATURE_COUNT]
        hidden_bias = hidden_bias + np.vecmat(parameters["embedding"], feature_weights)
        input_arrays = [invariant_input]

    arrays = [
        layer["source"],
        layer["dipole_mixing"],
        layer["quadrupole_mixing"],
        layer["expert_mixing"],
        *input_arrays,
        hidden_bias,
        layer["output"],
        layer["charge_affinity"],
        layer["charge_embedding"],
    ]
    for factors in expansion.filters.values():
        arrays += [
            convert_to_polynomials(factors.control_points),
            factors.pair_scales,
            factors.channels,
        ]
    return arrays


def list_kernel_arrays(parameters: NamedArrays) -> list[Array]:
    """Return every array of the file, in order."""
    expansion = Expansion(parameters)
    arrays: list[Array] = [
        architecture.ATOMIC_NUMBERS,
        architecture.SCREENING_RATES,
        architecture.COVALENT_RADII,
        architecture.CUTOFF_RADII,
        architecture.DISPERSION_STRENGTHS,
        architecture.DISPERSION_VOLUMES,
        compute_free_atom_energies(expansion.weights),
        parameters["embedding"],
        parameters["readout_hidden"],
        parameters["readout_bias"],
        parameters["energy_head"],
        parameters["electronegativity_head"],
    ]
    for layer_index, layer_expansion in enumerate(expansion.layers):
        arrays += list_layer_arrays(parameters, layer_index, layer_expansion)
    return arrays
