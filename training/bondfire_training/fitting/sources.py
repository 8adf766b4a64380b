"""The training sets. Each is one level of theory, and level 0 is our own DFT."""

from pathlib import Path
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from bondfire_training.elements import ELEMENT_SYMBOLS
from bondfire_training.fitting.dataset import LabelledStructure, load_structures
from bondfire_training.paths import LABEL_DIRECTORIES
from bondfire_training.split import is_test_formula


class Source(NamedTuple):
    """`head_penalty` ties a source's output head to level 0: more for a more accurate level."""

    name: str
    sampling_weight: float
    loss_weight: float
    head_penalty: float


SOURCES = (
    Source("dft", sampling_weight=14, loss_weight=1.5, head_penalty=0),
    Source("aimnet2", sampling_weight=34, loss_weight=1, head_penalty=3e-2),
    Source("xtb", sampling_weight=14, loss_weight=0.25, head_penalty=1e-4),
    Source("pyseqm-reactive", sampling_weight=18, loss_weight=1, head_penalty=1e-2),
    Source("h2-combustion", sampling_weight=6, loss_weight=1, head_penalty=1e-2),
    Source("sn2", sampling_weight=6, loss_weight=0.7, head_penalty=3e-3),
    Source("coll", sampling_weight=6, loss_weight=0.5, head_penalty=3e-4),
    Source("transition1x-stationary", sampling_weight=4, loss_weight=1, head_penalty=1e-3),
    Source("comp6-gdb07to09", sampling_weight=2, loss_weight=1, head_penalty=1e-3),
    Source("homonuclear-diatomics", sampling_weight=1, loss_weight=0.5, head_penalty=1e-3),
)

# Kinds of model label that are few but central to the app are drawn this many times as often.
REPEAT_COUNT = 3
REPEATED_CONFIG_TYPES = {
    "aimnet2": {"diels-alder", "esterification", "inversions", "pericyclic", "proton-transfer"},
    "xtb": {"active-learning", "pairs"},
}

# Channels of h2-combustion whose spin state is not the lowest.
EXCITED_STATE_PREFIXES = ("rxn01_", "rxn06a_", "rxn11_", "rxn12a_irc_q")


class SplitData(NamedTuple):
    """Structures per level, with energies relative to the level's free atoms."""

    training: list[list[LabelledStructure]]
    test: list[list[LabelledStructure]]


def load_labels(method: str) -> list[LabelledStructure]:
    """Read what the label stage computed with `method`."""
    paths = sorted(LABEL_DIRECTORIES[method].glob("*.extxyz.gz"))
    if not paths:
        raise FileNotFoundError(f"no labels in {LABEL_DIRECTORIES[method]}: run the label stage")
    return [structure for path in paths for structure in load_structures(path)]


def load_source(name: str, data_directory: Path) -> list[LabelledStructure]:
    """Read our own labels called `name`, or the public set of that name in `data_directory`."""
    if name in LABEL_DIRECTORIES:
        return load_labels(name)
    return [
        structure
        for structure in load_structures(data_directory / f"{name}.extxyz.gz")
        if not structure.config_type.startswith(EXCITED_STATE_PREFIXES)
    ]


def find_free_atom_energies(structures: list[LabelledStructure]) -> NDArray[np.float64]:
    """Return the energy of each element's neutral atom among `structures`."""
    energies = {
        int(structure.elements[0]): structure.energy
        for structure in structures
        if len(structure.elements) == 1 and structure.charge == 0
    }
    return np.array([energies[element] for element in range(len(ELEMENT_SYMBOLS))])


def find_dissociation_limits(diatomics: list[LabelledStructure]) -> NDArray[np.float64]:
    """Return the energy per atom of each element's most stretched homonuclear diatomic."""
    energies = np.zeros(len(ELEMENT_SYMBOLS))
    for diatomic in sorted(diatomics, key=lambda item: float(item.positions.var(axis=0).sum())):
        energies[diatomic.elements[0]] = diatomic.energy / 2
    return energies


def load_data(data_directory: Path) -> SplitData:
    """Read every source and hold the test formulas out of each."""
    structures = {source.name: load_source(source.name, data_directory) for source in SOURCES}
    # The other all-electron sets start from our DFT atoms, and training fits the remainder.
    dft_references = find_free_atom_energies(structures["dft"])
    own_references = {
        "xtb": find_free_atom_energies(structures["xtb"]),
        "sn2": np.zeros(len(ELEMENT_SYMBOLS)),
        "homonuclear-diatomics": find_dissociation_limits(structures["homonuclear-diatomics"]),
    }

    data = SplitData(training=[[] for _ in SOURCES], test=[[] for _ in SOURCES])
    for level, source in enumerate(SOURCES):
        references = own_references.get(source.name, dft_references)
        repeated_types = REPEATED_CONFIG_TYPES.get(source.name, set())
        for structure in structures[source.name]:
            split = data.test if is_test_formula(structure.get_symbols()) else data.training
            energy = structure.energy - float(references[structure.elements].sum())
            repeat_count = REPEAT_COUNT if structure.config_type in repeated_types else 1
            split[level] += [structure._replace(energy=energy)] * repeat_count
    return data
