"""Dense dissociation curves, interpolated between the DFT labels of each neutral diatomic.

Without them the model is free to have a false well between two labelled distances.
"""

from dataclasses import replace

import numpy as np
from scipy.interpolate import CubicHermiteSpline

from bondfire_training.elements import ELEMENT_SYMBOLS
from bondfire_training.fitting.atomic_labels import compute_atomic_levels
from bondfire_training.fitting.compression import PAIR_FACTORS, compress_structures
from bondfire_training.fitting.dataset import Structures, concatenate_structures, create_unlabelled
from bondfire_training.model.architecture import COULOMB_EV_ANGSTROM, CUTOFF_RADII
from bondfire_training.model.arrays import Array, IndexArray

CONFIG_TYPE = "pair-curves"
# These curves weigh more. In a shallow well, a small force error moves the minimum far, and an ion
# pair easily gets a barrier where it turns into two atoms.
SENSITIVE_CONFIG_TYPE = "sensitive-pair-curves"
SHALLOW_DEPTH_EV = 1.3
POINT_COUNT = 40
# Of those, how many lie within WELL_RANGE, in multiples of the bond length.
WELL_POINT_COUNT = 12
WELL_RANGE = (0.95, 1.08)
# Closer labels would turn their noise into oscillations.
MINIMUM_SPACING_ANGSTROM = 0.03
# A curve ignores the labels beyond this fraction of its range, and ends in a smooth tail.
TAIL_START = 0.75
# An ion pair's range, as a multiple of the distance at which the neutral atoms become lower.
CROSSING_RANGE_FACTOR = 1.15


def fit_curve(
    distances: Array, energies: Array, slopes: Array, cutoff: float
) -> CubicHermiteSpline:
    """Interpolate the labels, and continue from the last attractive one to 0 eV at `cutoff`."""
    order = np.argsort(distances)
    order = order[np.diff(distances[order], prepend=0) > MINIMUM_SPACING_ANGSTROM]
    can_start_tail = (distances < TAIL_START * cutoff) & (energies < 0) & (slopes > 0)
    if not can_start_tail[order].any():
        raise ValueError(f"distances must include one on the attractive side, got {distances}")
    order = order[: np.flatnonzero(can_start_tail[order])[-1] + 1]
    last = order[-1]
    # A cubic that is longer than this would overshoot 0 eV.
    tail_end = min(cutoff, distances[last] - 3 * energies[last] / slopes[last])
    return CubicHermiteSpline(
        [*distances[order], tail_end], [*energies[order], 0], [*slopes[order], 0]
    )


def add_ionic_point(points: Array, transfer_energy: float, distance: float) -> Array:
    """Extend the (distance, energy, slope) rows by two ions at a larger `distance`."""
    if distance < points[:, 0].max():
        return points
    attraction = COULOMB_EV_ANGSTROM / distance
    return np.vstack([points, [distance, transfer_energy - attraction, attraction / distance]])


def sample_curve(curve: CubicHermiteSpline, pair: IndexArray, cutoff: float) -> Structures:
    """Return POINT_COUNT diatomics along the z axis, from the first label to `cutoff`."""
    spread = np.geomspace(curve.x[0], cutoff, POINT_COUNT - WELL_POINT_COUNT, endpoint=False)
    bond_length = spread[np.argmin(curve(np.minimum(spread, curve.x[-1])))]
    distances = np.append(spread, bond_length * np.linspace(*WELL_RANGE, WELL_POINT_COUNT))
    curve_distances = np.minimum(distances, curve.x[-1])
    is_sensitive = curve(bond_length) > -SHALLOW_DEPTH_EV or cutoff > CUTOFF_RADII[pair].sum()
    positions, forces = np.zeros((2, POINT_COUNT, 2, 3), np.float32)
    positions[:, 1, 2] = distances
    forces[:, :, 2] = np.outer(curve(curve_distances, nu=1), [1, -1])
    symbols = [[ELEMENT_SYMBOLS[element] for element in pair]] * POINT_COUNT
    return replace(
        create_unlabelled(symbols, positions.reshape(-1, 3), [0] * POINT_COUNT),
        forces=forces.reshape(-1, 3),
        energies=curve(curve_distances),
        config_types=np.full(POINT_COUNT, SENSITIVE_CONFIG_TYPE if is_sensitive else CONFIG_TYPE),
    )


def interpolate_pair_curves(labels: Structures) -> Structures:
    """Return the curve of each pair in `labels`, whose energies are relative to the free atoms."""
    is_diatomic = (labels.atom_counts == 2) & (labels.charges == 0)
    diatomics = labels.select_structures(np.flatnonzero(is_diatomic))
    pairs = np.sort(diatomics.elements.reshape(-1, 2))
    bonds = diatomics.positions[1::2] - diatomics.positions[::2]
    distances = np.linalg.norm(bonds, axis=1)
    slopes = np.vecdot(diatomics.forces[::2] - diatomics.forces[1::2], bonds) / (2 * distances)
    all_points = np.column_stack([distances, diatomics.energies, slopes])
    ionisation_energies, affinities = compute_atomic_levels(labels).T

    curves = []
    for pair in np.unique(pairs, axis=0):
        indices = np.flatnonzero(np.all(pairs == pair, axis=1))
        points = all_points[indices]
        cutoff = float(CUTOFF_RADII[pair].sum())
        transfer_energy = float(np.min(ionisation_energies[pair] - affinities[pair[::-1]]))
        ionic_range = CROSSING_RANGE_FACTOR * COULOMB_EV_ANGSTROM / transfer_energy
        if ionic_range > cutoff:
            cutoff = ionic_range
            tail_start = TAIL_START * cutoff - MINIMUM_SPACING_ANGSTROM
            points = add_ionic_point(points, transfer_energy, tail_start)
        curve = fit_curve(points[:, 0], points[:, 1], points[:, 2], cutoff)
        curves.append(sample_curve(curve, pair, cutoff))
        curves.append(
            compress_structures(diatomics, indices[[distances[indices].argmin()]], PAIR_FACTORS)
        )
    return concatenate_structures(curves)
