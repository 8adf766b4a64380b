"""Scans: consecutive labels of one system that differ only in a distance or an angle.

Their energy differences are far smaller than the error of a total energy, so the loss has a term
for them, and a batch takes two frames of a scan at a time.
"""

import numpy as np

from bondfire_training.fitting.dataset import Structures
from bondfire_training.model.arrays import IndexArray

SCAN_CONFIG_TYPES = (
    "complexes",
    "dimers",
    "halogen-bonds",
    "hydrogen-bonds",
    "inversions",
    "ion-pairs",
    "organic-torsions",
    "relaxed-dimers",
    "torsions",
)


def find_scan_indices(structures: Structures) -> IndexArray:
    """Return the ascending index of each structure's scan. Any other structure has its own."""
    config_types = structures.config_types
    continues_scan = (
        np.isin(config_types[1:], SCAN_CONFIG_TYPES)
        & (config_types[1:] == config_types[:-1])
        & (np.diff(structures.charges) == 0)
        & np.all(np.diff(structures.count_elements(), axis=0) == 0, axis=1)
    )
    return np.cumulative_sum(~continues_scan, include_initial=True)


def draw_scan_partners(
    scan_indices: IndexArray, indices: IndexArray, generator: np.random.Generator
) -> IndexArray:
    """Return another frame of the scan of each of `indices`, or the index itself if it has none."""
    starts = np.searchsorted(scan_indices, scan_indices[indices], "left")
    lengths = np.searchsorted(scan_indices, scan_indices[indices], "right") - starts
    shifts = generator.integers(1, np.maximum(lengths, 2))
    return np.asarray(starts + (indices - starts + shifts) % lengths)
