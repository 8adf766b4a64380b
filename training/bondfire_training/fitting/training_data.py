"""Loads every source into one set, with energies relative to each level's free atoms."""

from dataclasses import dataclass, replace
from functools import cached_property
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from bondfire_training.elements import ELEMENT_SYMBOLS
from bondfire_training.fitting.batches import Batch, build_batch
from bondfire_training.fitting.benchmark_overlap import find_benchmark_systems
from bondfire_training.fitting.dataset import Structures, concatenate_structures, load_structures
from bondfire_training.fitting.pair_curves import interpolate_pair_curves
from bondfire_training.fitting.scans import draw_scan_partners, find_scan_indices
from bondfire_training.fitting.sources import CONFIG_TYPE_WEIGHTS, SOURCES, Source
from bondfire_training.model.architecture import ELEMENT_COUNT
from bondfire_training.model.arrays import Array, IndexArray
from bondfire_training.paths import LABEL_DIRECTORIES
from bondfire_training.split import is_test_formula

# Channels of h2-combustion whose spin state is not the lowest.
EXCITED_STATE_PREFIXES = ("rxn01_", "rxn06a_", "rxn11_", "rxn12a_irc_q")


@dataclass(frozen=True)
class TrainingData:
    """The arrays have one value per structure. A test structure has sampling weight 0."""

    structures: Structures
    levels: IndexArray
    scan_indices: IndexArray
    is_test: NDArray[np.bool_]
    sampling_weights: Array

    @cached_property
    def _cumulative_weights(self) -> Array:
        return np.cumsum(self.sampling_weights)

    def select_batch(self, indices: IndexArray) -> Batch:
        """Return the structures at `indices`."""
        structures = self.structures.select_structures(indices)
        return build_batch(structures, self.levels[indices], self.scan_indices[indices])

    def sample_batch(self, structure_count: int, generator: np.random.Generator) -> Batch:
        """Draw one structure, and its scan partner, from each of `structure_count` equal strata."""
        quantiles = (
            np.arange(structure_count) + generator.random(structure_count)
        ) / structure_count
        thresholds = quantiles * self._cumulative_weights[-1]
        indices = np.searchsorted(self._cumulative_weights, thresholds, "right")
        partners = draw_scan_partners(self.scan_indices, indices, generator)
        return self.select_batch(np.union1d(indices, partners))


def load_labels(method: str) -> Structures:
    """Read what the label stage computed with `method`."""
    paths = sorted(LABEL_DIRECTORIES[method].glob("*.extxyz.gz"))
    if not paths:
        raise FileNotFoundError(f"no labels in {LABEL_DIRECTORIES[method]}: run the label stage")
    return concatenate_structures([load_structures(path) for path in paths])


def load_source(name: str, data_directory: Path) -> Structures:
    """Read our own labels called `name`, or the public set of that name in `data_directory`."""
    if name in LABEL_DIRECTORIES:
        labels = load_labels(name)
        return labels.select_structures(np.flatnonzero(~find_benchmark_systems(labels)))
    structures = load_structures(data_directory / f"{name}.extxyz.gz")
    is_excited = np.strings.startswith(structures.config_types[:, None], EXCITED_STATE_PREFIXES)
    return structures.select_structures(np.flatnonzero(~is_excited.any(axis=1)))


def find_free_atom_energies(structures: Structures) -> Array:
    """Return the energy of each element's neutral atom among `structures`."""
    is_free_atom = (structures.atom_counts == 1) & (structures.charges == 0)
    atoms = structures.select_structures(np.flatnonzero(is_free_atom))
    energies = dict(zip(atoms.elements, atoms.energies, strict=True))
    return np.array([energies[element] for element in np.arange(ELEMENT_COUNT)])


def list_symbols(element_counts: IndexArray) -> list[str]:
    """Return one symbol per atom of a formula."""
    return [str(symbol) for symbol in np.repeat(ELEMENT_SYMBOLS, element_counts)]


def find_test_structures(structures: Structures) -> NDArray[np.bool_]:
    """Return whether each structure's formula is held out."""
    formulas = [tuple(counts) for counts in structures.count_elements().tolist()]
    test_formulas = {row for row in set(formulas) if is_test_formula(list_symbols(np.array(row)))}
    return np.array([formula in test_formulas for formula in formulas])


def compute_sampling_weights(
    source: Source, structures: Structures, is_test: NDArray[np.bool_]
) -> Array:
    """Divide `source.sampling_weight` among its training structures."""
    weights = np.where(is_test, 0.0, 1.0)
    for config_type, factor in CONFIG_TYPE_WEIGHTS.get(source.name, {}).items():
        weights[structures.config_types == config_type] *= factor
    return np.asarray(source.sampling_weight * weights / weights.sum())


def load_data(data_directory: Path) -> TrainingData:
    """Read every source and hold the test formulas out of each."""
    sets = {source.name: load_source(source.name, data_directory) for source in SOURCES}
    # The other all-electron sets start from our DFT atoms, and training fits the remainder.
    dft_references = find_free_atom_energies(sets["dft"])
    own_references = {"xtb": find_free_atom_energies(sets["xtb"]), "sn2": np.zeros(ELEMENT_COUNT)}
    for name, structures in sets.items():
        references = structures.count_elements() @ own_references.get(name, dft_references)
        sets[name] = replace(structures, energies=structures.energies - references)
    sets["dft"] = concatenate_structures([sets["dft"], interpolate_pair_curves(sets["dft"])])

    parts = list(sets.values())
    test_masks = [find_test_structures(part) for part in parts]
    all_structures = concatenate_structures(parts)
    return TrainingData(
        structures=all_structures,
        levels=np.repeat(np.arange(len(parts)), [len(part) for part in parts]),
        scan_indices=find_scan_indices(all_structures),
        is_test=np.concatenate(test_masks),
        sampling_weights=np.concatenate(
            list(map(compute_sampling_weights, SOURCES, parts, test_masks))
        ),
    )
