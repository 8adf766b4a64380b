"""The tab-separated files of assets/library."""

import csv
from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from ase import Atoms

from bondfire_training.paths import REPOSITORY_DIRECTORY

ENTRIES_PATH = REPOSITORY_DIRECTORY / "assets" / "library" / "molecules.tsv"
GEOMETRIES_PATH = ENTRIES_PATH.with_name("geometries.tsv")
MILLIANGSTROMS_PER_ANGSTROM = 1000


@dataclass(frozen=True)
class Entry:
    """A row of molecules.tsv. The first name is the one that the app shows."""

    names: list[str]
    smiles: str


def read_rows(path: Path) -> list[dict[str, str]]:
    """Return the rows of `path` by column name."""
    with path.open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file, delimiter="\t"))


def read_entries() -> list[Entry]:
    """Return the entries in table order."""
    return [Entry(row["names"].split("; "), row["smiles"]) for row in read_rows(ENTRIES_PATH)]


def read_geometries() -> dict[str, Atoms]:
    """Return the geometries by SMILES, with atoms in the order of `parse_smiles`."""
    return {
        row["smiles"]: Atoms(
            row["elements"].split(),
            np.array(row["milliangstroms"].split(), dtype=float).reshape(-1, 3)
            / MILLIANGSTROMS_PER_ANGSTROM,
            info={"charge": int(row["charge"])},
        )
        for row in read_rows(GEOMETRIES_PATH)
    }


def write_geometries(geometries: Mapping[str, Atoms]) -> None:
    """Replace geometries.tsv with `geometries`, which are keyed by SMILES."""
    with GEOMETRIES_PATH.open("w", encoding="utf-8", newline="") as file:
        writer = csv.writer(file, delimiter="\t", lineterminator="\n")
        writer.writerow(["smiles", "charge", "elements", "milliangstroms"])
        for smiles, frame in geometries.items():
            coordinates = np.rint(frame.positions * MILLIANGSTROMS_PER_ANGSTROM).astype(int)
            writer.writerow(
                [
                    smiles,
                    frame.info["charge"],
                    " ".join(frame.symbols),
                    " ".join(map(str, coordinates.flat)),
                ]
            )
