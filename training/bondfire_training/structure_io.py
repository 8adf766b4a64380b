"""Extended XYZ input and output. Positions are in Å, energies in eV and forces in eV/Å."""

import fcntl
import gzip
import io
from collections.abc import Iterable
from pathlib import Path

import ase.io
import numpy as np
from ase import Atoms

from bondfire_training.geometry import create_frame

ARRAY_DECIMALS = 4
ENERGY_DECIMALS = 5
LABEL_COLUMN_COUNTS = {"forces": 3, "partial_charges": 1}


def format_value(value: object) -> str:
    """Serialise one value of the comment line."""
    if isinstance(value, np.ndarray):
        return '"' + " ".join(f"{component:.{ARRAY_DECIMALS}f}" for component in value) + '"'
    return f"{value:.{ENERGY_DECIMALS}f}" if isinstance(value, float) else str(value)


def format_frame(frame: Atoms) -> str:
    """Serialise `frame` without the padding and the eight decimals of ASE's writer."""
    array_names = [name for name in LABEL_COLUMN_COUNTS if name in frame.arrays]
    properties = "".join(f":{name}:R:{LABEL_COLUMN_COUNTS[name]}" for name in array_names)
    fields = [f"{key}={format_value(value)}" for key, value in frame.info.items()]
    table = np.column_stack([frame.positions, *(frame.arrays[name] for name in array_names)])
    rows = [
        " ".join([symbol, *(f"{value:.{ARRAY_DECIMALS}f}" for value in row)])
        for symbol, row in zip(frame.symbols, table.tolist(), strict=True)
    ]
    header = " ".join([f"Properties=species:S:1:pos:R:3{properties}", *fields])
    return "\n".join([str(len(frame)), header, *rows]) + "\n"


def format_frames(frames: Iterable[Atoms]) -> str:
    """Serialise `frames` as one extended XYZ document."""
    return "".join(format_frame(frame) for frame in frames)


def parse_frames(text: str) -> list[Atoms]:
    """Parse extended XYZ. Per-atom labels are returned in `arrays`, and the others in `info`."""
    frames = list(ase.io.iread(io.StringIO(text), format="extxyz"))
    for frame in frames:
        if frame.calc is not None:
            for name, value in frame.calc.results.items():
                (frame.arrays if name in LABEL_COLUMN_COUNTS else frame.info)[name] = value
            frame.calc = None
    return frames


def read_frames(path: Path) -> list[Atoms]:
    """Read a gzipped extended XYZ file."""
    return parse_frames(gzip.decompress(path.read_bytes()).decode())


def read_directory(directory: Path) -> list[Atoms]:
    """Read every gzipped extended XYZ file in `directory`."""
    return [frame for path in sorted(directory.glob("*.extxyz.gz")) for frame in read_frames(path)]


def read_trajectory(path: Path) -> list[Atoms]:
    """Read only the atoms and the charge of each frame of a plain XYZ file."""
    return [
        create_frame(frame.symbols, frame.positions, frame.info.get("charge", 0))
        for frame in ase.io.iread(path, format="extxyz")
    ]


def append_frames(path: Path, frames: Iterable[Atoms]) -> None:
    """Append to a gzipped file atomically, so that other processes can read or append too."""
    path.parent.mkdir(parents=True, exist_ok=True)
    with (path.parent / ".lock").open("w") as lock_file:
        fcntl.flock(lock_file, fcntl.LOCK_EX)
        existing_bytes = path.read_bytes() if path.exists() else b""
        temporary_path = path.parent / ".temporary"
        temporary_path.write_bytes(existing_bytes + gzip.compress(format_frames(frames).encode()))
        temporary_path.replace(path)
