"""Two radicals along the whole path from their new bond to first contact."""

from collections.abc import Sequence

from ase import Atoms
from numpy.random import Generator

from bondfire_training.geometry import count_electrons
from bondfire_training.sampling.draws import draw_item, get_cyclic_item
from bondfire_training.sampling.edits import dock_molecule
from bondfire_training.sampling.graphs import build_compound
from bondfire_training.sampling.harmonic import displace_thermally
from bondfire_training.sampling.relaxation import relax_restrained

# The first atom of each forms the bond.
RADICALS = """
    [H] [O] [F] [Cl] [Br] [OH] [OH] [CH3] [CH3] [NH2] [SH] [O]O O=O [N]=O [N+](=O)[O-] [C]#N
    [CH]=O [O]C [O]Cl [O]N=O [SiH3] [C](F)(F)F [CH]=C [S](=O)=O
""".split()
# The pairs of a course's equilibria: 2 NO₂ ⇌ N₂O₄, 2 NO + O₂ → 2 NO₂, and O + O₂ ⇌ O₃.
COURSE_PAIRS = """
    [N+](=O)[O-].[N+](=O)[O-] [N+](=O)[O-].[N+](=O)[O-] [N+](=O)[O-].[O]N=O [O].O=O [O].O=O
    [N+](=O)[O-].[N+](=O)[O-] [O]N=O.[O]N=O [N]=O.[N+](=O)[O-] [N]=O.O=O O=O.O=O
""".split()
# In Å between covalent spheres.
GAP_TRIANGLE = (-0.15, 0.7, 2.4)
# Below this gap the radicals' own shapes change, so the pair is relaxed at its distance.
BONDED_GAP_LIMIT = 0.6
RELAXATION_STEP_COUNT = 10
TEMPERATURE_RANGE_K = (100, 800)


def join_radicals(smiles_pair: Sequence[str], rng: Generator) -> list[Atoms]:
    """Return one frame in which the first atoms of both radicals face each other."""
    gap = rng.triangular(*GAP_TRIANGLE)
    first, second = map(build_compound, smiles_pair)
    frame = dock_molecule(first, second, (0, 0), gap, rng)
    if gap < BONDED_GAP_LIMIT:
        restraints = {(0, len(first)): frame.get_distance(0, len(first))}
        unpaired_count = count_electrons(frame) % 2
        frame = relax_restrained(frame, RELAXATION_STEP_COUNT, restraints, unpaired_count).frame
    return [displace_thermally(frame, rng.uniform(*TEMPERATURE_RANGE_K), rng)]


def sample_radical_pair(index: int, rng: Generator) -> list[Atoms]:
    """Return one of `COURSE_PAIRS` for every third `index`, and otherwise any two radicals."""
    if index % 3 == 0:
        return join_radicals(get_cyclic_item(COURSE_PAIRS, index // 3).split("."), rng)
    return join_radicals([draw_item(RADICALS, rng) for _ in range(2)], rng)
