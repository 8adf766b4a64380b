"""Dense dissociation curves, interpolated between the DFT labels of each neutral diatomic.

Without them the model is free to have a false well between two labelled distances.
"""

import numpy as np
from scipy.interpolate import CubicHermiteSpline

from bondfire_training.fitting.dataset import Structures, concatenate_structures
from bondfire_training.model.architecture import CUTOFF_RADII
from bondfire_training.model.arrays import Array, IndexArray

CONFIG_TYPE = "pair-curves"
POINT_COUNT = 40
# Closer labels would turn their noise into oscillations.
MINIMUM_SPACING_ANGSTROM = 0.03
# The model's energy is 0 at the cutoff, where an ion pair is still bound. A curve therefore
# ignores the labels beyond this fraction of the cutoff, and ends in a smooth tail.
TAIL_START = 0.8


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


def sample_curve(curve: CubicHermiteSpline, pair: IndexArray, cutoff: float) -> Structures:
    """Return POINT_COUNT diatomics along the z axis, from the first label to `cutoff`."""
    distances = np.geomspace(curve.x[0], cutoff, POINT_COUNT, endpoint=False)
    curve_distances = np.minimum(distances, curve.x[-1])
    positions, forces = np.zeros((2, POINT_COUNT, 2, 3), np.float32)
    positions[:, 1, 2] = distances
    forces[:, :, 2] = np.outer(curve(curve_distances, nu=1), [1, -1])
    return Structures(
        elements=np.tile(pair, POINT_COUNT),
        positions=positions.reshape(-1, 3),
        forces=forces.reshape(-1, 3),
        partial_charges=np.full(2 * POINT_COUNT, np.nan, np.float32),
        atom_counts=np.full(POINT_COUNT, 2),
        energies=curve(curve_distances),
        charges=np.zeros(POINT_COUNT, np.intp),
        config_types=np.full(POINT_COUNT, CONFIG_TYPE),
    )


def interpolate_pair_curves(labels: Structures) -> Structures:
    """Return the curve of each pair in `labels`, whose energies are relative to the free atoms."""
    is_diatomic = (labels.atom_counts == 2) & (labels.charges == 0)
    diatomics = labels.select_structures(np.flatnonzero(is_diatomic))
    pairs = np.sort(diatomics.elements.reshape(-1, 2))
    bonds = diatomics.positions[1::2] - diatomics.positions[::2]
    distances = np.linalg.norm(bonds, axis=1)
    slopes = np.vecdot(diatomics.forces[::2] - diatomics.forces[1::2], bonds) / (2 * distances)

    curves = []
    for pair in np.unique(pairs, axis=0):
        mask = np.all(pairs == pair, axis=1)
        cutoff = float(CUTOFF_RADII[pair].sum())
        curve = fit_curve(distances[mask], diatomics.energies[mask], slopes[mask], cutoff)
        curves.append(sample_curve(curve, pair, cutoff))
    return concatenate_structures(curves)
