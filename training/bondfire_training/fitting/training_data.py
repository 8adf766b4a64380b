"""Loads every source, with energies relative to each level of theory's free atoms."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from pathlib import Path

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray

from bondfire_training.elements import ELEMENT_SYMBOLS
from bondfire_training.fitting import batches
from bondfire_training.fitting.atomic_labels import find_atom_energies, label_free_atoms
from bondfire_training.fitting.batches import DifferenceBatch, Pool, StructureBatch
from bondfire_training.fitting.benchmark_overlap import BENCHMARK_SUBSETS, find_benchmark_systems
from bondfire_training.fitting.compression import compress_crystals
from bondfire_training.fitting.dataset import Structures, concatenate_structures, load_structures
from bondfire_training.fitting.differences import (
    Differences,
    concatenate_differences,
    extract_ionisations,
    extract_scan_differences,
    load_differences,
)
from bondfire_training.fitting.manifest import find_public_set
from bondfire_training.fitting.pair_curves import interpolate_pair_curves
from bondfire_training.fitting.sources import DIFFERENCE_SOURCES, STRUCTURE_SOURCES, Source
from bondfire_training.model.architecture import ELEMENT_COUNT
from bondfire_training.model.arrays import IndexArray
from bondfire_training.paths import LABEL_DIRECTORIES, OZONE_LABEL_PATH

# Channels of h2-combustion whose spin state is not the lowest.
EXCITED_STATE_PREFIXES = ("rxn01_", "rxn06a_", "rxn11_", "rxn12a_irc_q")
# DFT describes cyclic O₃ well, in which all three distances are below this.
RING_BOND_LIMIT_ANGSTROM = 1.8
HEAD_INDICES = {source.name: index for index, source in enumerate(STRUCTURE_SOURCES)}
FREE_STRUCTURE_CAPACITY = batches.STRUCTURE_CAPACITY - batches.FREE_ATOMS.sizes.sum(axis=0)
FREE_DIFFERENCE_CAPACITY = np.array(batches.DIFFERENCE_CAPACITY)


@dataclass(frozen=True)
class TrainingData:
    """Both kinds of label, each with its pool."""

    structures: Structures
    free_atoms: Structures
    structure_pool: Pool
    differences: Differences
    difference_pool: Pool

    def draw_batches(self, rng: Generator) -> tuple[StructureBatch, DifferenceBatch]:
        """Return one batch of each kind from the training split."""
        structure_indices = self.structure_pool.draw_indices(FREE_STRUCTURE_CAPACITY, rng)
        difference_indices = self.difference_pool.draw_indices(FREE_DIFFERENCE_CAPACITY, rng)
        return (
            batches.build_structure_batch(
                self.structures, self.free_atoms, self.structure_pool, structure_indices
            ),
            batches.build_difference_batch(
                self.differences, self.difference_pool, difference_indices
            ),
        )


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
    structures = load_structures(find_public_set(name, data_directory), has_known_spins=False)
    is_excited = np.strings.startswith(structures.config_types[:, None], EXCITED_STATE_PREFIXES)
    return structures.select_structures(np.flatnonzero(~is_excited.any(axis=1)))


def remove_ozone_energies(labels: Structures) -> Structures:
    """Return `labels` without the energies of open-chain O₃, which `label_ozone` replaces."""
    oxygen_counts = labels.count_elements()[:, ELEMENT_SYMBOLS.index("O")]
    is_ozone = (labels.atom_counts == 3) & (oxygen_counts == 3) & (labels.charges == 0)
    indices = np.flatnonzero(is_ozone)
    positions = labels.select_structures(indices).positions.reshape(-1, 3, 3)
    distances = np.linalg.norm(positions - np.roll(positions, 1, axis=1), axis=2)
    energies = labels.energies.copy()
    energies[indices[distances.max(axis=1) > RING_BOND_LIMIT_ANGSTROM]] = np.nan
    return replace(labels, energies=energies)


def load_structure_sets(data_directory: Path) -> dict[str, Structures]:
    """Return each of STRUCTURE_SOURCES by name."""
    sets = {source.name: load_source(source.name, data_directory) for source in STRUCTURE_SOURCES}
    # The other all-electron sets start from our DFT atoms, and training fits the remainder.
    dft_references = find_atom_energies(sets["dft"], charge=0)
    own_references = {
        "xtb": find_atom_energies(sets["xtb"], charge=0),
        "sn2": np.zeros(ELEMENT_COUNT),
    }
    for name, structures in sets.items():
        references = structures.count_elements() @ own_references.get(name, dft_references)
        sets[name] = replace(structures, energies=structures.energies - references)
    dft_labels = remove_ozone_energies(sets["dft"])
    return sets | {
        "dft": concatenate_structures([dft_labels, interpolate_pair_curves(dft_labels)]),
        "ionic": concatenate_structures([sets["ionic"], compress_crystals(sets["ionic"])]),
    }


def load_difference_source(
    name: str, structure_sets: dict[str, Structures], data_directory: Path
) -> Differences:
    """Return the source of DIFFERENCE_SOURCES called `name`."""
    if name == "ionisations":
        return extract_ionisations(structure_sets["xtb"])
    if name == "ozone":
        return extract_scan_differences(load_structures(OZONE_LABEL_PATH))
    if name in structure_sets:
        return extract_scan_differences(structure_sets[name])
    return load_differences(find_public_set(name, data_directory))


def create_pool(
    source: Source, sizes: IndexArray, subsets: NDArray[np.str_], is_test: NDArray[np.bool_]
) -> Pool:
    """Divide `source.sampling_weight` among its training split."""
    weights = np.where(is_test | np.isin(subsets, BENCHMARK_SUBSETS), 0.0, 1.0)
    for subset, factor in source.subset_weights.items():
        weights[subsets == subset] *= factor
    return Pool(
        sizes=sizes,
        source_names=np.full(len(sizes), source.name),
        heads=np.full(len(sizes), HEAD_INDICES.get(source.name, 0)),
        loss_weights=np.full(len(sizes), source.loss_weight),
        sampling_weights=source.sampling_weight * weights / weights.sum(),
        is_test=is_test,
    )


def concatenate_pools(pools: Sequence[Pool]) -> Pool:
    """Return the rows of all `pools`."""
    names = Pool.__dataclass_fields__
    return Pool(**{name: np.concatenate([getattr(pool, name) for pool in pools]) for name in names})


def load_data(data_directory: Path) -> TrainingData:
    """Read every source and hold the test formulas out of each."""
    sets = load_structure_sets(data_directory)
    structure_pools = [
        create_pool(source, part.sizes, part.config_types, part.find_test_structures())
        for source, part in zip(STRUCTURE_SOURCES, sets.values(), strict=True)
    ]
    difference_sets, difference_pools = [], []
    for source in DIFFERENCE_SOURCES:
        part = load_difference_source(source.name, sets, data_directory)
        sizes = part.sum_terms(part.structures.sizes)
        is_test = part.sum_terms(part.structures.find_test_structures())
        difference_sets.append(part)
        difference_pools.append(create_pool(source, sizes, part.subsets, is_test))
    return TrainingData(
        concatenate_structures(list(sets.values())),
        label_free_atoms(sets["dft"]),
        concatenate_pools(structure_pools),
        concatenate_differences(difference_sets),
        concatenate_pools(difference_pools),
    )
