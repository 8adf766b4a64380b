"""Copies of labelled structures, compressed far beyond the range of any level of theory.

They keep only their ionic charges as labels. Otherwise electrons jump inside the repulsive wall,
which leaves wells there and turns a squeezed salt into metal and halogen.
"""

from dataclasses import replace

import numpy as np

from bondfire_training.elements import ELEMENT_SYMBOLS
from bondfire_training.fitting.dataset import Structures, create_unlabelled
from bondfire_training.model.arrays import IndexArray

CONFIG_TYPE = "compressed"
PAIR_FACTORS = (0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9)
CRYSTAL_FACTORS = (0.5, 0.58, 0.66)
# A larger crystal has too many pairs for a batch, once it is compressed.
CRYSTAL_ATOM_COUNTS = range(16, 37)


def compress_structures(
    labels: Structures, indices: IndexArray, factors: tuple[float, ...]
) -> Structures:
    """Return each of the `labels` at `indices`, scaled by each of `factors`."""
    copies = labels.select_structures(np.repeat(indices, len(factors)))
    atom_factors = np.repeat(np.tile(factors, len(indices)), copies.atom_counts)
    symbols = np.split(np.array(ELEMENT_SYMBOLS)[copies.elements], copies.atom_ends[:-1])
    unlabelled = create_unlabelled(
        [row.tolist() for row in symbols],
        copies.positions * atom_factors[:, None],
        copies.charges.tolist(),
    )
    return replace(
        unlabelled,
        ionic_charges=copies.ionic_charges,
        has_lewis_structure=copies.has_lewis_structure,
        config_types=np.full(len(copies), CONFIG_TYPE),
    )


def compress_crystals(labels: Structures) -> Structures:
    """Return compressed copies of the small crystals among `labels`."""
    is_small = np.isin(labels.atom_counts, CRYSTAL_ATOM_COUNTS)
    is_usable = is_small & labels.has_lewis_structure & (labels.config_types == "crystals")
    return compress_structures(labels, np.flatnonzero(is_usable), CRYSTAL_FACTORS)
