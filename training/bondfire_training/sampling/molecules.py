"""Closed-shell molecules and ions of the elements that AIMNet2 supports."""

from ase import Atoms
from numpy.random import Generator
from rdkit import Chem

from bondfire_training.sampling import compounds
from bondfire_training.sampling.draws import draw_item, draw_weighted, get_cyclic_item
from bondfire_training.sampling.edits import (
    add_atom,
    add_proton,
    remove_terminal_atom,
)
from bondfire_training.sampling.graphs import (
    build_conformer,
    draw_building_block,
    embed_graph,
    grow_graph,
    parse_smiles,
)
from bondfire_training.sampling.harmonic import draw_thermal_frames
from bondfire_training.sampling.relaxation import relax_frame

NONMETAL_WEIGHTS = {
    "C": 5.0, "N": 2.0, "O": 3.0, "F": 1.8, "P": 1.2, "S": 1.5,
    "Cl": 1.6, "Br": 0.9, "I": 0.8, "B": 1.2, "Si": 1.2,
}  # fmt: skip
HETEROATOM_WEIGHTS = {**NONMETAL_WEIGHTS, "C": 2.0, "F": 2.2, "Br": 1.2, "I": 1.2}
ORGANIC_WEIGHTS = {"C": 14.0, "N": 1.5, "O": 3.0, "F": 0.6, "S": 0.8, "Cl": 0.6}
CENTRAL_SYMBOLS = ("B", "Si", "P", "S", "C", "N", "O")
HOT_MOLECULE_ATOM_LIMIT = 8
# Building a molecule costs as much as labelling about five frames of it.
HOT_MOLECULE_TEMPERATURES_K = (200, 700, 1200, 1500, 1800, 2000, 2200, 2400, 2700, 3000)
MOLECULE_ATOM_LIMIT = 16
ORGANIC_ATOM_LIMIT = 26
ORGANIC_TEMPERATURES_K = (60, 700)
RING_PROBABILITY = 0.12
TEMPERATURE_RANGES_K = ((20, 300), (300, 900), (900, 1500), (1500, 2500))
RELAXATION_STEP_COUNT = 4


def draw_warming_frames(frame: Atoms, rng: Generator) -> list[Atoms]:
    """Return one displaced copy of `frame` for each temperature range."""
    return draw_thermal_frames(
        frame, [rng.uniform(*limits) for limits in TEMPERATURE_RANGES_K], rng
    )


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


def sample_closed_shell_compound(index: int, rng: Generator) -> list[Atoms]:
    """Return thermal frames of a random conformer of a textbook compound."""
    smiles_list = compounds.SMALL_CLOSED_SHELL_COMPOUNDS + compounds.LARGE_COMPOUNDS
    frame = embed_graph(parse_smiles(get_cyclic_item(smiles_list, index)), rng)
    relaxed_frame = relax_frame(frame, 2 * RELAXATION_STEP_COUNT)
    return draw_warming_frames(relaxed_frame, rng) + draw_warming_frames(relaxed_frame, rng)


def sample_molecule(_index: int, rng: Generator) -> list[Atoms]:
    """Return thermal frames of a random closed-shell molecule."""
    return draw_warming_frames(build_conformer(draw_graph(rng), rng), rng)


def sample_hot_molecule(index: int, rng: Generator) -> list[Atoms]:
    """Return many frames of a small closed-shell molecule or, for every fifth `index`, an ion."""
    block = draw_building_block(draw_item(CENTRAL_SYMBOLS, rng), rng)
    substituent_count = int(rng.integers(1, 5))
    graph = grow_graph(block, substituent_count, HOT_MOLECULE_ATOM_LIMIT, HETEROATOM_WEIGHTS, rng)
    frame = embed_graph(graph, rng)
    if index % 5 == 0:
        frame = convert_to_ion(frame, rng)
    relaxed_frame = relax_frame(frame, RELAXATION_STEP_COUNT)
    return draw_thermal_frames(relaxed_frame, HOT_MOLECULE_TEMPERATURES_K, rng)


def draw_organic_graph(rng: Generator) -> Chem.Mol:
    """Return a larger, often branched or cyclic, organic molecule."""
    graph = draw_building_block("C", rng)
    if rng.random() < RING_PROBABILITY:
        graph = parse_smiles(draw_item(compounds.RINGS, rng))
    for _ in range(2):
        graph = grow_graph(graph, int(rng.integers(1, 4)), ORGANIC_ATOM_LIMIT, ORGANIC_WEIGHTS, rng)
    return graph


def sample_organic_molecule(_index: int, rng: Generator) -> list[Atoms]:
    """Return a cold and a warm frame of an organic molecule."""
    conformer = build_conformer(draw_organic_graph(rng), rng)
    return draw_thermal_frames(conformer, ORGANIC_TEMPERATURES_K, rng)


def sample_protonated_molecule(_index: int, rng: Generator) -> list[Atoms]:
    """Return an organic molecule, then a cold and a warm frame of its conjugate acid."""
    base = build_conformer(draw_organic_graph(rng), rng)
    acid = relax_frame(add_proton(base, rng), 2 * RELAXATION_STEP_COUNT)
    return [base, *draw_thermal_frames(acid, ORGANIC_TEMPERATURES_K, rng)]


def sample_ion(_index: int, rng: Generator) -> list[Atoms]:
    """Return thermal frames of a random closed-shell ion."""
    ion = convert_to_ion(embed_graph(draw_graph(rng), rng), rng)
    return draw_warming_frames(relax_frame(ion, RELAXATION_STEP_COUNT), rng)
