"""Labelled structures as flat arrays, cached on disk because parsing XYZ takes minutes."""

import hashlib
from collections.abc import Callable, Sequence
from dataclasses import asdict, dataclass, replace
from functools import cached_property
from pathlib import Path

import numpy as np
from ase import Atoms
from numpy.typing import NDArray

from bondfire_training.elements import ALKALI_SYMBOLS, ELEMENT_SYMBOLS
from bondfire_training.fitting.checkpoint import save_arrays
from bondfire_training.fitting.formal_charges import estimate_formal_charges
from bondfire_training.model.architecture import ELEMENT_COUNT
from bondfire_training.model.arrays import Array, IndexArray
from bondfire_training.model.graph import Capacity, Graph, build_graph, measure_sizes
from bondfire_training.paths import WORK_DIRECTORY
from bondfire_training.split import is_test_formula
from bondfire_training.structure_io import read_frames

CACHE_DIRECTORY = WORK_DIRECTORY / "cache"
# Fewer atoms cannot stabilise an ion pair without a metal.
SOLUTION_ATOM_COUNT = 8
ATOM_FIELDS = ("elements", "positions", "forces", "partial_charges", "ionic_charges")


@dataclass(frozen=True)
class Structures:
    """The atoms of each structure in turn. A label that a structure lacks is NaN."""

    elements: IndexArray
    positions: Array
    forces: Array
    partial_charges: Array
    ionic_charges: Array
    # The other fields are per structure.
    atom_counts: IndexArray
    charges: IndexArray
    energies: Array
    dipoles: Array
    # The vertical ionisation energy and electron affinity.
    frontier_levels: Array
    # Whether `ionic_charges` are formal charges, which also mark every site.
    has_lewis_structure: NDArray[np.bool_]
    config_types: NDArray[np.str_]

    def __len__(self) -> int:
        return len(self.atom_counts)

    @cached_property
    def atom_ends(self) -> IndexArray:
        """The index after each structure's last atom."""
        return np.cumsum(self.atom_counts)

    @cached_property
    def sizes(self) -> IndexArray:
        """The `Capacity` that each structure needs, with shape (structure, field)."""
        return measure_sizes(self.elements, self.positions, self.atom_counts)

    def count_elements(self) -> IndexArray:
        """Return the number of atoms with shape (structure, element)."""
        rows = np.repeat(np.arange(len(self)), self.atom_counts)
        cells = rows * ELEMENT_COUNT + self.elements
        return np.bincount(cells, minlength=len(self) * ELEMENT_COUNT).reshape(-1, ELEMENT_COUNT)

    def find_test_structures(self) -> NDArray[np.bool_]:
        """Return whether each structure's formula is held out."""
        formulas = [tuple(counts) for counts in self.count_elements().tolist()]
        held_out = {row for row in set(formulas) if is_test_formula(list_symbols(np.array(row)))}
        return np.array([formula in held_out for formula in formulas])

    def select_structures(self, indices: IndexArray) -> "Structures":
        """Return the structures at `indices`, in that order."""
        atom_counts = self.atom_counts[indices]
        shifts = self.atom_ends[indices] - np.cumsum(atom_counts)
        atom_indices = np.arange(atom_counts.sum()) + np.repeat(shifts, atom_counts)
        return Structures(
            **{
                name: getattr(self, name)[atom_indices if name in ATOM_FIELDS else indices]
                for name in Structures.__dataclass_fields__
            }
        )

    def build_graph(self, heads: IndexArray, capacity: Capacity) -> Graph:
        """Return the model's input."""
        return build_graph(
            self.elements, self.positions, self.atom_counts, self.charges, heads, capacity
        )


def list_symbols(element_counts: IndexArray) -> list[str]:
    """Return one symbol per atom of a formula."""
    return [str(symbol) for symbol in np.repeat(ELEMENT_SYMBOLS, element_counts)]


def concatenate_structures(parts: Sequence[Structures]) -> Structures:
    """Return the structures of all `parts`."""
    return Structures(
        **{
            name: np.concatenate([getattr(part, name) for part in parts])
            for name in Structures.__dataclass_fields__
        }
    )


def create_unlabelled(
    symbols: Sequence[Sequence[str]], positions: Array, charges: Sequence[int]
) -> Structures:
    """Return one structure for each of `symbols`. `positions` has a row for each of their atoms."""
    elements = np.array([ELEMENT_SYMBOLS.index(symbol) for row in symbols for symbol in row])
    return Structures(
        elements=elements,
        positions=positions.astype(np.float32),
        forces=np.full(positions.shape, np.nan, np.float32),
        partial_charges=np.full(len(elements), np.nan, np.float32),
        ionic_charges=np.full(len(elements), np.nan, np.float32),
        atom_counts=np.array([len(row) for row in symbols]),
        charges=np.array(charges),
        energies=np.full(len(symbols), np.nan),
        dipoles=np.full((len(symbols), 3), np.nan, np.float32),
        frontier_levels=np.full((len(symbols), 2), np.nan, np.float32),
        has_lewis_structure=np.zeros(len(symbols), bool),
        config_types=np.full(len(symbols), ""),
    )


def has_only_radicals(frame: Atoms) -> bool:
    """Return whether a `frame` that has no Lewis structure surely holds no ions."""
    has_metal = not set(ALKALI_SYMBOLS).isdisjoint(frame.symbols)
    may_be_solution = frame.info.get("multiplicity") == 1 and len(frame) >= SOLUTION_ATOM_COUNT
    return frame.info["charge"] == 0 and not has_metal and not may_be_solution


def convert_frames(frames: Sequence[Atoms]) -> Structures:
    """Concatenate `frames` with the labels that they have."""
    symbols = [frame.get_chemical_symbols() for frame in frames]
    positions = np.concatenate([frame.positions for frame in frames])
    structures = create_unlabelled(symbols, positions, [frame.info["charge"] for frame in frames])
    for index, (frame, end) in enumerate(zip(frames, structures.atom_ends, strict=True)):
        atoms = slice(end - len(frame), end)
        structures.forces[atoms] = frame.arrays.get("forces", np.nan)
        structures.partial_charges[atoms] = frame.arrays.get("partial_charges", np.nan)
        structures.energies[index] = frame.info.get("energy", np.nan)
        structures.dipoles[index] = frame.info.get("dipole", np.nan)
        structures.frontier_levels[index] = frame.info.get("frontier_levels", np.nan)
        is_singlet = frame.info.get("multiplicity") == 1
        if is_singlet and (formal_charges := estimate_formal_charges(frame)) is not None:
            structures.ionic_charges[atoms] = formal_charges
            structures.has_lewis_structure[index] = True
        elif has_only_radicals(frame):
            structures.ionic_charges[atoms] = 0
    config_types = np.array([str(frame.info.get("config_type", "")) for frame in frames])
    return replace(structures, config_types=config_types)


def load_through_cache(
    path: Path, parse_file: Callable[[Path], dict[str, np.ndarray]]
) -> dict[str, np.ndarray]:
    """Return `parse_file(path)`, which is called only once for the same content."""
    cache_path = CACHE_DIRECTORY / f"{hashlib.sha256(path.read_bytes()).hexdigest()}.npz"
    if not cache_path.exists():
        save_arrays(cache_path, parse_file(path))
    with np.load(cache_path) as arrays:
        return dict(arrays)


def load_structures(path: Path, has_known_spins: bool = True) -> Structures:
    """Read a gzipped extended XYZ file. Only `has_known_spins` gives it formal charges."""

    def parse_file(path: Path) -> dict[str, np.ndarray]:
        frames = read_frames(path)
        if not has_known_spins:
            for frame in frames:
                frame.info.pop("multiplicity", None)
        return asdict(convert_frames(frames))

    return Structures(**load_through_cache(path, parse_file))
