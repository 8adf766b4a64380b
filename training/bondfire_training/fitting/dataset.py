"""Labelled structures as flat arrays, cached on disk because parsing XYZ takes minutes."""

import hashlib
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from pathlib import Path

import numpy as np
from ase import Atoms
from numpy.typing import NDArray

from bondfire_training.elements import ELEMENT_SYMBOLS
from bondfire_training.fitting.checkpoint import save_arrays
from bondfire_training.model.architecture import ELEMENT_COUNT
from bondfire_training.model.arrays import Array, IndexArray
from bondfire_training.paths import WORK_DIRECTORY
from bondfire_training.structure_io import read_frames

CACHE_DIRECTORY = WORK_DIRECTORY / "cache"
ATOM_FIELDS = ("elements", "positions", "forces", "partial_charges")
STRUCTURE_FIELDS = ("atom_counts", "energies", "charges", "config_types")
FIELDS = ATOM_FIELDS + STRUCTURE_FIELDS


@dataclass(frozen=True)
class Structures:
    """The atoms of each structure in turn. `partial_charges` is NaN where a source has none."""

    elements: IndexArray
    positions: Array
    forces: Array
    partial_charges: Array
    atom_counts: IndexArray
    energies: Array
    charges: IndexArray
    config_types: NDArray[np.str_]

    def __len__(self) -> int:
        return len(self.atom_counts)

    @cached_property
    def atom_ends(self) -> IndexArray:
        """The index after each structure's last atom."""
        return np.cumsum(self.atom_counts)

    def count_elements(self) -> IndexArray:
        """Return the number of atoms with shape (structure, element)."""
        rows = np.repeat(np.arange(len(self)), self.atom_counts)
        cells = rows * ELEMENT_COUNT + self.elements
        return np.bincount(cells, minlength=len(self) * ELEMENT_COUNT).reshape(-1, ELEMENT_COUNT)

    def select_structures(self, indices: IndexArray) -> "Structures":
        """Return the structures at `indices`, in that order."""
        atom_counts = self.atom_counts[indices]
        shifts = self.atom_ends[indices] - np.cumsum(atom_counts)
        atom_indices = np.arange(atom_counts.sum()) + np.repeat(shifts, atom_counts)
        return Structures(
            **{name: getattr(self, name)[atom_indices] for name in ATOM_FIELDS},
            **{name: getattr(self, name)[indices] for name in STRUCTURE_FIELDS},
        )


def concatenate_structures(parts: Sequence[Structures]) -> Structures:
    """Return the structures of all `parts`."""
    return Structures(
        **{name: np.concatenate([getattr(part, name) for part in parts]) for name in FIELDS}
    )


def convert_frames(frames: Sequence[Atoms]) -> Structures:
    """Concatenate labelled `frames`."""
    partial_charges = [
        frame.arrays.get("partial_charges", np.full(len(frame), np.nan)) for frame in frames
    ]
    elements = [ELEMENT_SYMBOLS.index(symbol) for frame in frames for symbol in frame.symbols]
    return Structures(
        elements=np.array(elements),
        positions=np.concatenate([frame.positions for frame in frames], dtype=np.float32),
        forces=np.concatenate([frame.arrays["forces"] for frame in frames], dtype=np.float32),
        partial_charges=np.concatenate(partial_charges, dtype=np.float32),
        atom_counts=np.array([len(frame) for frame in frames]),
        energies=np.array([frame.info["energy"] for frame in frames]),
        charges=np.array([int(frame.info["charge"]) for frame in frames]),
        config_types=np.array([str(frame.info.get("config_type", "")) for frame in frames]),
    )


def load_structures(path: Path) -> Structures:
    """Read the gzipped extended XYZ file at `path`, through a cache keyed by its content."""
    cache_path = CACHE_DIRECTORY / f"{hashlib.sha256(path.read_bytes()).hexdigest()}.npz"
    if not cache_path.exists():
        structures = convert_frames(read_frames(path))
        save_arrays(cache_path, {name: getattr(structures, name) for name in FIELDS})
    with np.load(cache_path) as arrays:
        return Structures(**arrays)
