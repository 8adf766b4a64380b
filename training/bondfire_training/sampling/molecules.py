"""Single molecules, radicals and ions, from near equilibrium to dissociation."""

from ase import Atoms
from numpy.random import Generator
from rdkit import Chem

from bondfire_training.elements import ELEMENT_SYMBOLS
from bondfire_training.geometry import BONDED_STRETCH_LIMIT, compute_maximum_stretch
from bondfire_training.sampling import compounds
from bondfire_training.sampling.draws import draw_item, draw_weighted
from bondfire_training.sampling.edits import (
    add_atom,
    add_proton,
    draw_bond,
    remove_terminal_atom,
    stretch_bond,
)
from bondfire_training.sampling.errors import SamplingError
from bondfire_training.sampling.graphs import (
    build_compound,
    build_conformer,
    draw_building_block,
    embed_graph,
    grow_graph,
    parse_smiles,
)
from bondfire_training.sampling.harmonic import displace_thermally
from bondfire_training.sampling.mixtures import build_mixture
from bondfire_training.sampling.relaxation import relax_frame
from bondfire_training.split import is_test_formula

NONMETAL_WEIGHTS = {
    "C": 5.0, "N": 2.0, "O": 3.0, "F": 1.8, "P": 1.2, "S": 1.5,
    "Cl": 1.6, "Br": 0.9, "I": 0.8, "B": 1.2, "Si": 1.2,
}  # fmt: skip
# The public data covers carbon well, and bromine and iodine triple the cost of a DFT label.
SMALL_MOLECULE_WEIGHTS = {
    "C": 2.0, "N": 1.8, "O": 3.0, "F": 2.2, "P": 1.2, "S": 1.5, "Cl": 1.8,
    "Br": 0.45, "I": 0.45, "B": 1.3, "Si": 1.2, "Li": 1.1, "Na": 1.0,
}  # fmt: skip
ORGANIC_WEIGHTS = {"C": 14.0, "N": 1.5, "O": 3.0, "F": 0.6, "S": 0.8, "Cl": 0.6}
CENTRAL_SYMBOLS = ("B", "Si", "P", "S", "C", "N", "O")
SMALL_MOLECULE_ATOM_LIMIT = 7
SMALL_MOLECULE_HEAVY_ATOM_LIMIT = 4
CARBON_RADICAL_ATOM_LIMIT = 8
MOLECULE_ATOM_LIMIT = 16
ORGANIC_ATOM_LIMIT = 26
ORGANIC_TEMPERATURES_K = (60, 700)
RING_PROBABILITY = 0.12
TEMPERATURE_RANGES_K = ((20, 300), (300, 900), (900, 1500), (1500, 2500))
DISSOCIATION_FACTORS = (1.45, 1.8, 2.2)
COLD_TEMPERATURE_K = 150
HOT_TEMPERATURE_K = 1500
RELAXATION_STEP_COUNT = 4
SMALL_MOLECULE_RELAXATION_STEP_COUNT = 12


def draw_thermal_frames(frame: Atoms, rng: Generator) -> list[Atoms]:
    """Return one displaced copy of `frame` for each temperature range."""
    return [displace_thermally(frame, rng.uniform(*limits), rng) for limits in TEMPERATURE_RANGES_K]


def draw_warm_frame(frame: Atoms, rng: Generator) -> list[Atoms]:
    """Relax a small `frame` and return one displaced copy."""
    relaxed_frame = relax_frame(frame, SMALL_MOLECULE_RELAXATION_STEP_COUNT)
    temperature_k = rng.uniform(*draw_item(TEMPERATURE_RANGES_K, rng))
    return [displace_thermally(relaxed_frame, temperature_k, rng)]


def draw_small_graph(central_symbol: str, rng: Generator) -> Chem.Mol:
    """Return a molecule of any elements that is small enough for DFT."""
    block = draw_building_block(central_symbol, rng)
    while True:
        substituent_count = draw_weighted({1: 5, 2: 4, 3: 1}, rng)
        graph = grow_graph(
            block, substituent_count, SMALL_MOLECULE_ATOM_LIMIT, SMALL_MOLECULE_WEIGHTS, rng
        )
        if graph.GetNumHeavyAtoms() <= SMALL_MOLECULE_HEAVY_ATOM_LIMIT:
            return graph


def build_small_molecule(index: int, rng: Generator) -> Atoms:
    """Return an unrelaxed small molecule. Consecutive indices cycle its central element."""
    return embed_graph(draw_small_graph(CENTRAL_SYMBOLS[index % len(CENTRAL_SYMBOLS)], rng), rng)


def draw_graph(rng: Generator) -> Chem.Mol:
    """Return a closed-shell molecule of the elements that AIMNet2 supports."""
    if rng.random() < RING_PROBABILITY:
        block = parse_smiles(draw_item(compounds.RINGS, rng))
    else:
        block = draw_building_block(draw_item(CENTRAL_SYMBOLS, rng), rng)
    # Favouring one element gives compounds such as SiCl₄ that independent draws rarely reach.
    weights = {**NONMETAL_WEIGHTS, draw_weighted(NONMETAL_WEIGHTS, rng): 12.0}
    return grow_graph(block, int(rng.integers(1, 6)), MOLECULE_ATOM_LIMIT, weights, rng)


def convert_to_ion(frame: Atoms, rng: Generator) -> Atoms:
    """Add or remove a proton or a closed-shell anion."""
    acceptors = [index for index, symbol in enumerate(frame.symbols) if symbol in ("B", "Si")]
    draw = rng.random()
    if draw < 0.4:
        return add_proton(frame, rng)
    if draw < 0.52:
        halogens = {"F", "Cl", "Br", "I"} & set(frame.symbols)
        return remove_terminal_atom(frame, halogens or {"H"}, -1, rng)
    if draw < 0.7 and acceptors:
        return add_atom(frame, draw_item(acceptors, rng), draw_item(("H", "F", "Cl"), rng), -1, rng)
    return remove_terminal_atom(frame, {"H"}, 1, rng)


def sample_small_molecule(index: int, rng: Generator) -> list[Atoms]:
    """Return one warm frame of a small valence-correct molecule."""
    return draw_warm_frame(build_small_molecule(index, rng), rng)


def sample_test_molecule(index: int, rng: Generator) -> list[Atoms]:
    """Return a hot molecule of the test split. Consecutive indices cover every element."""
    required_symbol = ELEMENT_SYMBOLS[index % len(ELEMENT_SYMBOLS)]
    while True:
        graph = draw_small_graph(draw_item(CENTRAL_SYMBOLS, rng), rng)
        symbols = [atom.GetSymbol() for atom in graph.GetAtoms()]
        if required_symbol in symbols and is_test_formula(symbols):
            frame = relax_frame(embed_graph(graph, rng), SMALL_MOLECULE_RELAXATION_STEP_COUNT)
            return [displace_thermally(frame, HOT_TEMPERATURE_K, rng)]


def sample_small_ion(index: int, rng: Generator) -> list[Atoms]:
    """Return one warm frame of a small singly charged ion."""
    return draw_warm_frame(convert_to_ion(build_small_molecule(index, rng), rng), rng)


def sample_radical(index: int, rng: Generator) -> list[Atoms]:
    """Return one warm frame of a small molecule that has lost one to three terminal atoms."""
    frame = build_small_molecule(index, rng)
    if len(frame) <= 3:
        raise SamplingError(f"{frame.symbols} would leave a diatomic")
    for _ in range(min(draw_weighted({1: 5, 2: 3, 3: 2}, rng), len(frame) - 3)):
        frame = remove_terminal_atom(frame, ELEMENT_SYMBOLS, 0, rng)
    return draw_warm_frame(frame, rng)


def sample_carbon_radical(_index: int, rng: Generator) -> list[Atoms]:
    """Return a substituted methyl radical near equilibrium."""
    graph = grow_graph(parse_smiles("[CH3]"), 1, CARBON_RADICAL_ATOM_LIMIT, NONMETAL_WEIGHTS, rng)
    frame = relax_frame(embed_graph(graph, rng), 2 * SMALL_MOLECULE_RELAXATION_STEP_COUNT)
    return [displace_thermally(frame, COLD_TEMPERATURE_K, rng)]


def sample_hypovalent_molecule(index: int, rng: Generator) -> list[Atoms]:
    """Return three or four random atoms near the minimum that they relax to, such as S₃ or HBO."""
    weights = {**SMALL_MOLECULE_WEIGHTS, "H": 6.0}
    symbols = [CENTRAL_SYMBOLS[index % len(CENTRAL_SYMBOLS)]]
    symbols += [draw_weighted(weights, rng) for _ in range(draw_item((2, 2, 3), rng))]
    frame = relax_frame(build_mixture(symbols, 0, rng), 3 * SMALL_MOLECULE_RELAXATION_STEP_COUNT)
    if compute_maximum_stretch(frame) > BONDED_STRETCH_LIMIT:
        raise SamplingError(f"{frame.symbols} relaxed to separate fragments")
    return [displace_thermally(frame, rng.uniform(100, 1200), rng)]


def sample_stretched_molecule(index: int, rng: Generator) -> list[Atoms]:
    """Return a small molecule with one bond partly broken."""
    [frame] = sample_small_molecule(index, rng)
    return [stretch_bond(frame, draw_bond(frame, rng), rng.uniform(1.25, 2.1))]


def sample_dissociation(index: int, rng: Generator) -> list[Atoms]:
    """Return a common bond at the lengths where its two fragments first attract each other."""
    smiles_list = compounds.DISSOCIATING_COMPOUNDS
    compound = build_compound(smiles_list[index % len(smiles_list)])
    return [
        stretch_bond(displace_thermally(compound, COLD_TEMPERATURE_K, rng), (0, 1), factor)
        for factor in DISSOCIATION_FACTORS
    ]


def sample_small_compound(index: int, rng: Generator) -> list[Atoms]:
    """Return a textbook compound: near equilibrium on the first pass over them, then hot."""
    smiles_list = compounds.SMALL_CLOSED_SHELL_COMPOUNDS + compounds.OPEN_SHELL_AND_ALKALI_COMPOUNDS
    pass_index, compound_index = divmod(index, len(smiles_list))
    temperature_k = COLD_TEMPERATURE_K if pass_index == 0 else HOT_TEMPERATURE_K
    return [displace_thermally(build_compound(smiles_list[compound_index]), temperature_k, rng)]


def sample_closed_shell_compound(index: int, rng: Generator) -> list[Atoms]:
    """Return thermal frames of a random conformer of a textbook compound."""
    smiles_list = compounds.SMALL_CLOSED_SHELL_COMPOUNDS + compounds.LARGE_COMPOUNDS
    frame = embed_graph(parse_smiles(smiles_list[index % len(smiles_list)]), rng)
    relaxed_frame = relax_frame(frame, 2 * RELAXATION_STEP_COUNT)
    return draw_thermal_frames(relaxed_frame, rng) + draw_thermal_frames(relaxed_frame, rng)


def sample_molecule(_index: int, rng: Generator) -> list[Atoms]:
    """Return thermal frames of a random closed-shell molecule."""
    return draw_thermal_frames(build_conformer(draw_graph(rng), rng), rng)


def sample_organic_molecule(_index: int, rng: Generator) -> list[Atoms]:
    """Return a cold and a warm frame of a larger, often branched or cyclic, organic molecule."""
    graph = draw_building_block("C", rng)
    if rng.random() < RING_PROBABILITY:
        graph = parse_smiles(draw_item(compounds.RINGS, rng))
    for _ in range(2):
        graph = grow_graph(graph, int(rng.integers(1, 4)), ORGANIC_ATOM_LIMIT, ORGANIC_WEIGHTS, rng)
    conformer = build_conformer(graph, rng)
    return [displace_thermally(conformer, kelvin, rng) for kelvin in ORGANIC_TEMPERATURES_K]


def sample_ion(_index: int, rng: Generator) -> list[Atoms]:
    """Return thermal frames of a random closed-shell ion."""
    ion = convert_to_ion(embed_graph(draw_graph(rng), rng), rng)
    return draw_thermal_frames(relax_frame(ion, RELAXATION_STEP_COUNT), rng)
