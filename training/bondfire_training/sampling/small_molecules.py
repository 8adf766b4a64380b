"""Molecules, radicals and ions of all elements that are small enough for DFT."""

from collections.abc import Sequence

from ase import Atoms
from numpy.random import Generator
from rdkit import Chem

from bondfire_training.elements import ALKALI_SYMBOLS, ELEMENT_SYMBOLS
from bondfire_training.geometry import BONDED_STRETCH_LIMIT, compute_maximum_stretch
from bondfire_training.sampling import compounds
from bondfire_training.sampling.draws import draw_item, draw_weighted, get_cyclic_item
from bondfire_training.sampling.dynamics import run_dynamics
from bondfire_training.sampling.edits import (
    add_proton,
    draw_bond,
    remove_terminal_atom,
    stretch_bond,
)
from bondfire_training.sampling.errors import SamplingError
from bondfire_training.sampling.graphs import (
    build_compound,
    draw_building_block,
    embed_graph,
    grow_graph,
    parse_smiles,
)
from bondfire_training.sampling.harmonic import (
    COLD_TEMPERATURE_K,
    displace_thermally,
    draw_thermal_frames,
)
from bondfire_training.sampling.mixtures import build_mixture
from bondfire_training.sampling.molecules import (
    CENTRAL_SYMBOLS,
    HOT_MOLECULE_TEMPERATURES_K,
    NONMETAL_WEIGHTS,
    TEMPERATURE_RANGES_K,
    convert_to_ion,
)
from bondfire_training.sampling.relaxation import relax_frame
from bondfire_training.split import is_test_formula

# The public data covers carbon well, and bromine and iodine triple the cost of a DFT label.
ELEMENT_WEIGHTS = {
    "C": 2.0, "N": 1.8, "O": 3.0, "F": 2.2, "P": 1.2, "S": 1.5, "Cl": 1.8,
    "Br": 0.45, "I": 0.45, "B": 1.3, "Si": 1.2, "Li": 1.1, "Na": 1.0,
}  # fmt: skip
# Consecutive molecules must contain these elements. Repeats make up for rarity in the test split,
# and for the lack of AIMNet2 labels in the training split.
TEST_MOLECULE_SYMBOLS = (*ELEMENT_WEIGHTS, "Br", "I")
TRAINING_MOLECULE_SYMBOLS = (*ELEMENT_WEIGHTS, *ALKALI_SYMBOLS * 4)
DYNAMICS_MOLECULE_SYMBOLS = (*ELEMENT_WEIGHTS, *ALKALI_SYMBOLS * 2, "N", "S", "Si", "P")
# SMARTS of the groups on which AIMNet2 is least accurate.
UNSATURATED_PATTERNS = ("*=,#*",)
NITROGEN_PATTERNS = ("[#7]=,#*", "[#7]~[#7,#8]~[!#1]", "[!#1]~[#7]~[!#1]", "[#7]=,#*~[!#1]")
RING_PATTERNS = ("[R]",)
# The metal of these groups moves to an electronegative neighbour as they relax.
MIGRATING_ALKALI_PATTERNS = ("[Li,Na]~[#15;X5]", "[Li,Na]~[#14,#15,#16]=*", "[Li,Na]~*~[F,Cl,O]")
ATOM_LIMIT = 7
HEAVY_ATOM_LIMIT = 4
CARBON_RADICAL_ATOM_LIMIT = 8
DISSOCIATION_FACTORS = (1.45, 1.8, 2.2)
HOT_TEMPERATURE_K = 2000
RELAXATION_STEP_COUNT = 12
DYNAMICS_STEP_COUNT = 80


def draw_warm_frame(frame: Atoms, rng: Generator) -> list[Atoms]:
    """Relax `frame` and return one displaced copy."""
    relaxed_frame = relax_frame(frame, RELAXATION_STEP_COUNT)
    temperature_k = rng.uniform(*draw_item(TEMPERATURE_RANGES_K, rng))
    return [displace_thermally(relaxed_frame, temperature_k, rng)]


def draw_graph(central_symbol: str, rng: Generator) -> Chem.Mol:
    """Return a valence-correct molecule around `central_symbol`."""
    block = draw_building_block(central_symbol, rng)
    while True:
        substituent_count = draw_weighted({1: 5, 2: 4, 3: 1}, rng)
        graph = grow_graph(block, substituent_count, ATOM_LIMIT, ELEMENT_WEIGHTS, rng)
        if graph.GetNumHeavyAtoms() <= HEAVY_ATOM_LIMIT:
            return graph


def build_molecule(index: int, rng: Generator) -> Atoms:
    """Return an unrelaxed molecule. Consecutive indices cycle its central element."""
    return embed_graph(draw_graph(get_cyclic_item(CENTRAL_SYMBOLS, index), rng), rng)


def build_split_molecule(required_symbol: str, is_test: bool, rng: Generator) -> Atoms:
    """Return a relaxed molecule with `required_symbol` from the test or the training split."""
    while True:
        graph = draw_graph(draw_item(CENTRAL_SYMBOLS, rng), rng)
        symbols = [atom.GetSymbol() for atom in graph.GetAtoms()]
        if required_symbol in symbols and is_test_formula(symbols) == is_test:
            return relax_frame(embed_graph(graph, rng), RELAXATION_STEP_COUNT)


def sample_molecule(index: int, rng: Generator) -> list[Atoms]:
    """Return one warm frame of a molecule."""
    return draw_warm_frame(build_molecule(index, rng), rng)


def sample_hot_molecule(index: int, rng: Generator, is_test: bool = False) -> list[Atoms]:
    """Return one frame at `HOT_TEMPERATURE_K`."""
    symbols = TEST_MOLECULE_SYMBOLS if is_test else TRAINING_MOLECULE_SYMBOLS
    frame = build_split_molecule(get_cyclic_item(symbols, index), is_test, rng)
    return [displace_thermally(frame, HOT_TEMPERATURE_K, rng)]


def sample_hot_dynamics(index: int, rng: Generator, is_test: bool = False) -> list[Atoms]:
    """Return the last frame of a trajectory at `HOT_TEMPERATURE_K`."""
    symbols = TEST_MOLECULE_SYMBOLS if is_test else DYNAMICS_MOLECULE_SYMBOLS
    frame = build_split_molecule(get_cyclic_item(symbols, index), is_test, rng)
    return [run_dynamics(frame, HOT_TEMPERATURE_K, DYNAMICS_STEP_COUNT, rng)]


def sample_hot_substructure(patterns: Sequence[str], index: int, rng: Generator) -> list[Atoms]:
    """Return one hot frame of a molecule that matches one of the SMARTS `patterns`."""
    pattern = Chem.MolFromSmarts(get_cyclic_item(patterns, index))
    while True:
        graph = draw_graph(draw_item(CENTRAL_SYMBOLS, rng), rng)
        if graph.HasSubstructMatch(pattern):
            frame = relax_frame(embed_graph(graph, rng), RELAXATION_STEP_COUNT)
            return [displace_thermally(frame, HOT_TEMPERATURE_K, rng)]


def sample_alkali_molecule(index: int, rng: Generator) -> list[Atoms]:
    """Return many frames of a molecule with lithium or sodium."""
    symbol = get_cyclic_item(ALKALI_SYMBOLS, index)
    frame = build_split_molecule(symbol, is_test=False, rng=rng)
    return draw_thermal_frames(frame, HOT_MOLECULE_TEMPERATURES_K, rng)


def sample_hot_alkali_molecule(index: int, rng: Generator) -> list[Atoms]:
    """Return one frame of a molecule with lithium or sodium at `HOT_TEMPERATURE_K`."""
    frame = build_split_molecule(get_cyclic_item(ALKALI_SYMBOLS, index), is_test=False, rng=rng)
    return [displace_thermally(frame, HOT_TEMPERATURE_K, rng)]


def sample_ion(index: int, rng: Generator) -> list[Atoms]:
    """Return one warm frame of a singly charged ion."""
    return draw_warm_frame(convert_to_ion(build_molecule(index, rng), rng), rng)


def sample_radical(index: int, rng: Generator) -> list[Atoms]:
    """Return one warm frame of a molecule that has lost one to three terminal atoms."""
    frame = build_molecule(index, rng)
    if len(frame) <= 3:
        raise SamplingError(f"{frame.symbols} would leave a diatomic")
    for _ in range(min(draw_weighted({1: 5, 2: 3, 3: 2}, rng), len(frame) - 3)):
        frame = remove_terminal_atom(frame, ELEMENT_SYMBOLS, 0, rng)
    return draw_warm_frame(frame, rng)


def sample_carbon_radical(_index: int, rng: Generator) -> list[Atoms]:
    """Return a substituted methyl radical near equilibrium."""
    graph = grow_graph(parse_smiles("[CH3]"), 1, CARBON_RADICAL_ATOM_LIMIT, NONMETAL_WEIGHTS, rng)
    frame = relax_frame(embed_graph(graph, rng), 2 * RELAXATION_STEP_COUNT)
    return [displace_thermally(frame, COLD_TEMPERATURE_K, rng)]


def sample_hypovalent_molecule(index: int, rng: Generator) -> list[Atoms]:
    """Return three or four random atoms near the minimum that they relax to, such as S₃ or HBO."""
    weights = {**ELEMENT_WEIGHTS, "H": 6.0}
    symbols = [get_cyclic_item(CENTRAL_SYMBOLS, index)]
    symbols += [draw_weighted(weights, rng) for _ in range(draw_item((2, 2, 3), rng))]
    frame = relax_frame(build_mixture(symbols, 0, rng), 3 * RELAXATION_STEP_COUNT)
    if compute_maximum_stretch(frame) > BONDED_STRETCH_LIMIT:
        raise SamplingError(f"{frame.symbols} relaxed to separate fragments")
    return [displace_thermally(frame, rng.uniform(100, 1200), rng)]


def sample_stretched_molecule(index: int, rng: Generator) -> list[Atoms]:
    """Return a molecule with one bond partly broken."""
    [frame] = sample_molecule(index, rng)
    return [stretch_bond(frame, draw_bond(frame, rng), rng.uniform(1.25, 2.1))]


def sample_dissociation(index: int, rng: Generator) -> list[Atoms]:
    """Return a common bond at the lengths where its two fragments first attract each other."""
    compound = build_compound(get_cyclic_item(compounds.DISSOCIATING_COMPOUNDS, index))
    return [
        stretch_bond(displace_thermally(compound, COLD_TEMPERATURE_K, rng), (0, 1), factor)
        for factor in DISSOCIATION_FACTORS
    ]


def sample_compound(smiles_list: Sequence[str], index: int, rng: Generator) -> list[Atoms]:
    """Return one of `smiles_list`: near equilibrium on the first pass over them, then hot."""
    compound = build_compound(get_cyclic_item(smiles_list, index))
    temperature_k = COLD_TEMPERATURE_K if index < len(smiles_list) else HOT_TEMPERATURE_K
    return [displace_thermally(compound, temperature_k, rng)]


def sample_protonated_compound(index: int, rng: Generator) -> list[Atoms]:
    """Return the conjugate acid of a common base near equilibrium."""
    acid = add_proton(build_compound(get_cyclic_item(compounds.PROTON_ACCEPTORS, index)), rng)
    relaxed_acid = relax_frame(acid, 2 * RELAXATION_STEP_COUNT)
    return [displace_thermally(relaxed_acid, COLD_TEMPERATURE_K, rng)]
