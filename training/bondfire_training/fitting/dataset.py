"""Labelled structures as flat arrays, cached on disk because parsing XYZ takes minutes."""

import hashlib
from collections.abc import Sequence
from pathlib import Path
from typing import NamedTuple

import numpy as np
from ase import Atoms
from numpy.typing import NDArray

from bondfire_training.elements import ELEMENT_SYMBOLS
from bondfire_training.paths import WORK_DIRECTORY
from bondfire_training.structure_io import read_frames

CACHE_DIRECTORY = WORK_DIRECTORY / "cache"


class LabelledStructure(NamedTuple):
    """One structure. `partial_charges` is NaN where the source has none."""

    elements: NDArray[np.int32]
    positions: NDArray[np.float32]
    forces: NDArray[np.float32]
    partial_charges: NDArray[np.float32]
    energy: float
    charge: int
    config_type: str

    def get_symbols(self) -> list[str]:
        """Return the element symbol of each atom."""
        return [ELEMENT_SYMBOLS[element] for element in self.elements.tolist()]


def convert_to_columns(frames: Sequence[Atoms]) -> dict[str, NDArray[np.generic]]:
    """Concatenate `frames` into one array per field."""
    partial_charges = [
        frame.arrays.get("partial_charges", np.full(len(frame), np.nan)) for frame in frames
    ]
    elements = [ELEMENT_SYMBOLS.index(symbol) for frame in frames for symbol in frame.symbols]
    return {
        "atom_counts": np.array([len(frame) for frame in frames]),
        "elements": np.array(elements, dtype=np.int32),
        "positions": np.concatenate([frame.positions for frame in frames], dtype=np.float32),
        "forces": np.concatenate([frame.arrays["forces"] for frame in frames], dtype=np.float32),
        "partial_charges": np.concatenate(partial_charges, dtype=np.float32),
        "energy": np.array([frame.info["energy"] for frame in frames]),
        "charge": np.array([int(frame.info["charge"]) for frame in frames]),
        "config_type": np.array([str(frame.info.get("config_type", "")) for frame in frames]),
    }


def load_structures(path: Path) -> list[LabelledStructure]:
    """Read the gzipped extended XYZ file at `path`, through a cache keyed by its content."""
    cache_path = CACHE_DIRECTORY / f"{hashlib.sha256(path.read_bytes()).hexdigest()}.npz"
    if not cache_path.exists():
        CACHE_DIRECTORY.mkdir(parents=True, exist_ok=True)
        np.savez(cache_path, allow_pickle=False, **convert_to_columns(read_frames(path)))

    with np.load(cache_path) as columns:
        boundaries = np.cumsum(columns["atom_counts"])[:-1]
        atom_fields = ("elements", "positions", "forces", "partial_charges")
        structure_fields = ("energy", "charge", "config_type")
        rows = zip(
            *(np.split(columns[name], boundaries) for name in atom_fields),
            *(columns[name].tolist() for name in structure_fields),
            strict=True,
        )
        return [LabelledStructure(*row) for row in rows]
