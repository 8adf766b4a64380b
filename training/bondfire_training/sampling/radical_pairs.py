"""Two radicals along the whole path from their new bond to first contact."""

from collections.abc import Sequence

import numpy as np
from ase import Atoms
from numpy.random import Generator

from bondfire_training.geometry import count_electrons, normalise_vector
from bondfire_training.sampling.draws import draw_item, get_cyclic_item
from bondfire_training.sampling.edits import dock_molecule
from bondfire_training.sampling.graphs import build_compound
from bondfire_training.sampling.harmonic import COLD_TEMPERATURE_K, displace_thermally
from bondfire_training.sampling.relaxation import relax_restrained

# The first atom of each forms the bond.
RADICALS = """
    [H] [O] [F] [Cl] [Br] [OH] [OH] [CH3] [CH3] [NH2] [SH] [O]O O=O [N]=O [N+](=O)[O-] [C]#N
    [CH]=O [O]C [O]Cl [O]N=O [SiH3] [C](F)(F)F [CH]=C [S](=O)=O
""".split()
# Repeats raise the share of the labels.
POLYATOMIC_RADICALS = """
    [N+](=O)[O-] [N+](=O)[O-] [N+](=O)[O-] [N+](=O)[O-] [O]O [O]O [CH3] [NH2] [CH]=O [O]C [CH2]O
    [O][N+](=O)[O-] [O]OC [CH]=C [O]OO O=[C]O
""".split()
# The pairs of a course's equilibria: 2 NO₂ ⇌ N₂O₄, 2 NO + O₂ → 2 NO₂, and O + O₂ ⇌ O₃.
COURSE_PAIRS = """
    [N+](=O)[O-].[N+](=O)[O-] [N+](=O)[O-].[N+](=O)[O-] [N+](=O)[O-].[O]N=O [O].O=O [O].O=O
    [N+](=O)[O-].[N+](=O)[O-] [O]N=O.[O]N=O [N]=O.[N+](=O)[O-] [N]=O.O=O O=O.O=O
""".split()
# Pairs in which a model easily has a false barrier: their partial charges repel, or an electron
# moves on the way.
SCANNED_PAIRS = """
    [N+](=O)[O-].[N+](=O)[O-] [CH3].[N+](=O)[O-] [N]=O.[N+](=O)[O-] [N+](=O)[O-].[N+](=O)[O-]
    [OH].[N+](=O)[O-] [NH2].[N+](=O)[O-] [CH]=O.[CH]=O [CH3].[N]=O [CH3].[CH]=O [O].O=O
    [Cl].[N+](=O)[O-] [CH3].O=O [Na].[OH] [Li].[OH] [Na].[NH2] [Na].[OH] [Na].[CH3] [Na].[SH]
    [Li].[NH2] [Na].[O]O
""".split()
# In Å between covalent spheres.
SCAN_GAPS = (0.15, 0.55, 0.9, 1.25, 1.65, 2.2)
GAP_TRIANGLE = (-0.15, 0.7, 2.4)
# Below this gap the radicals' own shapes change, so the pair is relaxed at its distance.
BONDED_GAP_LIMIT = 0.6
RELAXATION_STEP_COUNT = 10
TEMPERATURE_RANGE_K = (100, 800)
FRAGMENT_TEMPERATURE_RANGE_K = (100, 2000)


def relax_at_distance(frame: Atoms, contact: tuple[int, int]) -> Atoms:
    """Relax `frame` with the atoms of `contact` held at their distance."""
    restraints = {contact: frame.get_distance(*contact)}
    unpaired_count = count_electrons(frame) % 2
    return relax_restrained(frame, RELAXATION_STEP_COUNT, restraints, unpaired_count).frame


def join_radicals(smiles_pair: Sequence[str], rng: Generator) -> list[Atoms]:
    """Return one frame in which the first atoms of both radicals face each other."""
    gap = rng.triangular(*GAP_TRIANGLE)
    first, second = map(build_compound, smiles_pair)
    frame = dock_molecule(first, second, (0, 0), gap, rng)
    if gap < BONDED_GAP_LIMIT:
        frame = relax_at_distance(frame, (0, len(first)))
    return [displace_thermally(frame, rng.uniform(*TEMPERATURE_RANGE_K), rng)]


def sample_radical_pair(index: int, rng: Generator) -> list[Atoms]:
    """Return one of `COURSE_PAIRS` for every third `index`, and otherwise any two radicals."""
    if index % 3 == 0:
        return join_radicals(get_cyclic_item(COURSE_PAIRS, index // 3).split("."), rng)
    return join_radicals([draw_item(RADICALS, rng) for _ in range(2)], rng)


def sample_association_scan(index: int, rng: Generator) -> list[Atoms]:
    """Return one of `SCANNED_PAIRS`, relaxed at each of `SCAN_GAPS`."""
    first, second = map(build_compound, get_cyclic_item(SCANNED_PAIRS, index).split("."))
    contact = (0, len(first))
    frames = [relax_at_distance(dock_molecule(first, second, (0, 0), SCAN_GAPS[0], rng), contact)]
    for increment in np.diff(SCAN_GAPS):
        frame = frames[-1].copy()
        direction = normalise_vector(frame.get_distance(*contact, vector=True))
        frame.positions[len(first) :] += increment * direction
        frames.append(relax_at_distance(frame, contact))
    return [displace_thermally(frame, COLD_TEMPERATURE_K, rng) for frame in frames]


def sample_radical_fragment(index: int, rng: Generator) -> list[Atoms]:
    """Return a warm radical or, for every third `index`, a pair of them."""
    if index % 3 == 0:
        return sample_radical_pair(3 * (index // 6) + index % 2, rng)
    radical = build_compound(draw_item(POLYATOMIC_RADICALS, rng))
    return [displace_thermally(radical, rng.uniform(*FRAGMENT_TEMPERATURE_RANGE_K), rng)]
