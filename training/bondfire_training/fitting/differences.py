"""Labelled sums of energies: interaction energies, conformers, and the steps of a scan.

They are far smaller than the error of a total energy, so the loss has a term of their own.
"""

import gzip
import json
from collections.abc import Sequence
from dataclasses import asdict, dataclass, replace
from itertools import combinations
from pathlib import Path

import numpy as np
from ase import units
from numpy.typing import NDArray
from scipy import sparse

from bondfire_training.fitting.dataset import (
    Structures,
    concatenate_structures,
    create_unlabelled,
    load_through_cache,
)
from bondfire_training.model.arrays import Array, IndexArray

# Samplers whose consecutive frames of one formula differ only in a few internal coordinates.
SCAN_CONFIG_TYPES = """
    associations complexes conformers dimers halogen-bonds hydrogen-bonds inversions ion-pairs
    organic-torsions ozone relaxed-dimers relaxed-torsions rotors test-rotors torsions
    twisted-alkenes
""".split()
# Outside this range, GFN2-xTB's values are those of unbound or of core electrons.
IONISATION_RANGE_EV = (1.0, 14.0)
MINIMUM_IONISATION_ATOM_COUNT = 7


@dataclass(frozen=True)
class Differences:
    """`energies` is in eV, and equals `coefficients` times the energies of `structures`."""

    structures: Structures
    coefficients: sparse.csr_array
    energies: Array
    subsets: NDArray[np.str_]

    def __len__(self) -> int:
        return len(self.energies)

    def sum_terms(self, structure_values: np.ndarray) -> np.ndarray:
        """Return the sum of `structure_values` over the structures of each difference."""
        return np.asarray((self.coefficients != 0) @ structure_values)


def concatenate_differences(parts: Sequence[Differences]) -> Differences:
    """Return the differences of all `parts`."""
    return Differences(
        concatenate_structures([part.structures for part in parts]),
        sparse.block_diag([part.coefficients for part in parts], format="csr"),
        np.concatenate([part.energies for part in parts]),
        np.concatenate([part.subsets for part in parts]),
    )


def find_scans(structures: Structures) -> list[IndexArray]:
    """Return the indices of the frames of each scan."""
    config_types = structures.config_types
    starts_scan = (
        (config_types[1:] != config_types[:-1])
        | (np.diff(structures.charges) != 0)
        | np.diff(structures.count_elements(), axis=0).any(axis=1)
    )
    return np.split(np.arange(len(structures)), 1 + np.flatnonzero(starts_scan))


def extract_scan_differences(labels: Structures) -> Differences:
    """Return the difference of every two frames of each scan among `labels`."""
    frames = labels.select_structures(
        np.flatnonzero(np.isin(labels.config_types, SCAN_CONFIG_TYPES))
    )
    pairs = [pair for scan in find_scans(frames) for pair in combinations(scan, 2)]
    first, second = np.array(pairs, int).reshape(-1, 2).T
    identity = sparse.eye_array(len(frames), format="csr")
    coefficients = identity[second] - identity[first]
    return Differences(
        frames, coefficients, coefficients @ frames.energies, frames.config_types[first]
    )


def extract_ionisations(labels: Structures) -> Differences:
    """Return the frontier levels among `labels` as the energies of removing an electron.

    They are the only energies of radical ions that are too large for DFT.
    """
    lowest, highest = IONISATION_RANGE_EV
    is_usable = (labels.frontier_levels > lowest) & (labels.frontier_levels < highest)
    is_large = labels.atom_counts >= MINIMUM_IONISATION_ATOM_COUNT
    indices, columns = np.nonzero(is_usable & is_large[:, None])
    frames = labels.select_structures(indices)
    # Column 1, the electron affinity, is the ionisation energy at one charge less.
    reduced = replace(frames, charges=frames.charges - columns)
    oxidised = replace(frames, charges=reduced.charges + 1)
    identity = sparse.eye_array(len(frames))
    return Differences(
        concatenate_structures([reduced, oxidised]),
        sparse.hstack([-identity, identity], format="csr"),
        labels.frontier_levels[indices, columns],
        frames.config_types,
    )


def parse_reactions(path: Path) -> dict[str, np.ndarray]:
    """Parse gzipped JSON in the format of scripts/accuracy/benchmarkFiles.ts."""
    document = json.loads(gzip.decompress(path.read_bytes()))
    species, reactions = list(document["species"].values()), document["reactions"]
    structures = create_unlabelled(
        [item["elements"] for item in species],
        np.array([position for item in species for position in item["positions"]]),
        [item["charge"] for item in species],
    )
    columns = {name: column for column, name in enumerate(document["species"])}
    terms = [
        (term["coefficient"], row, columns[term["species"]])
        for row, reaction in enumerate(reactions)
        for term in reaction["terms"]
    ]
    return asdict(structures) | {
        "terms": np.array(terms),
        "references": np.array([reaction["referenceKcalPerMol"] for reaction in reactions]),
        "subsets": np.array([reaction["subset"] for reaction in reactions]),
    }


def load_differences(path: Path) -> Differences:
    """Read a public set of reaction energies."""
    arrays = load_through_cache(path, parse_reactions)
    values, rows, columns = arrays.pop("terms").T
    energies, subsets = arrays.pop("references") * units.kcal / units.mol, arrays.pop("subsets")
    structures = Structures(**arrays)
    coefficients = sparse.csr_array((values, (rows, columns)), (len(energies), len(structures)))
    return Differences(structures, coefficients, energies, subsets)
