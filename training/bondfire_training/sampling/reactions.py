"""Frames on and around reaction paths."""

from collections.abc import Sequence
from dataclasses import replace

from ase import Atoms
from numpy.random import Generator
from rdkit import Chem

from bondfire_training.sampling.draws import draw_item, get_cyclic_item
from bondfire_training.sampling.edits import mark_closed_shells
from bondfire_training.sampling.graphs import grow_graph, parse_smiles
from bondfire_training.sampling.harmonic import (
    COLD_TEMPERATURE_K,
    displace_thermally,
    draw_thermal_frames,
)
from bondfire_training.sampling.mechanisms import Reaction
from bondfire_training.sampling.molecules import NONMETAL_WEIGHTS
from bondfire_training.sampling.reaction_paths import find_midpoint, trace_reaction
from bondfire_training.sampling.reaction_templates import RADICAL_REACTIONS

SUBSTITUTED_ATOM_LIMIT = 20
SUBSTITUTION_PROBABILITY = 0.6
MIDPOINT_PROGRESS_RANGE = (0.38, 0.6)
PATH_TEMPERATURES_K = (30, 300, 700, 1200)


def add_substituent(reaction: Reaction, rng: Generator) -> Reaction:
    """Replace a hydrogen that does not react with a random group."""
    graph = parse_smiles(reaction.reactants)
    graph = grow_graph(graph, 1, SUBSTITUTED_ATOM_LIMIT, NONMETAL_WEIGHTS, rng)
    return replace(reaction, reactants=Chem.MolToSmiles(graph))


def sample_thermal_path(reactions: Sequence[Reaction], index: int, rng: Generator) -> list[Atoms]:
    """Return one path at several temperatures, often with a substituent after the first pass."""
    reaction = get_cyclic_item(reactions, index)
    if index >= len(reactions) and rng.random() < SUBSTITUTION_PROBABILITY:
        reaction = add_substituent(reaction, rng)
    path = trace_reaction(reaction, rng)
    return [frame for item in path for frame in draw_thermal_frames(item, PATH_TEMPERATURES_K, rng)]


def sample_concerted_path(reactions: Sequence[Reaction], index: int, rng: Generator) -> list[Atoms]:
    """Return every second frame of a path that keeps its closed shell."""
    path = trace_reaction(get_cyclic_item(reactions, index), rng)[::2]
    return mark_closed_shells([displace_thermally(item, COLD_TEMPERATURE_K, rng) for item in path])


def sample_midpoint(reactions: Sequence[Reaction], index: int, rng: Generator) -> list[Atoms]:
    """Return one frame near a transition state."""
    progress = rng.uniform(*MIDPOINT_PROGRESS_RANGE)
    midpoint = find_midpoint(get_cyclic_item(reactions, index), progress, rng)
    return [displace_thermally(midpoint, COLD_TEMPERATURE_K, rng)]


def sample_concerted_midpoint(
    reactions: Sequence[Reaction], index: int, rng: Generator
) -> list[Atoms]:
    """Return one frame near a closed-shell transition state."""
    return mark_closed_shells(sample_midpoint(reactions, index, rng))


def sample_abstraction(index: int, rng: Generator) -> list[Atoms]:
    """Return a frame before, near and after the midpoint of an atom transfer to a radical."""
    path = trace_reaction(get_cyclic_item(RADICAL_REACTIONS, index), rng)
    frames = [draw_item(section, rng) for section in (path[1:3], path[3:6], path[6:8])]
    return [displace_thermally(frame, COLD_TEMPERATURE_K, rng) for frame in frames]
