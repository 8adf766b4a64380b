"""Conformers of flexible molecules: chains, polyols, rings, sugars and peptides."""

from ase import Atoms
from numpy.random import Generator
from rdkit.Chem import rdDistGeom

from bondfire_training.sampling.draws import draw_item, get_cyclic_item
from bondfire_training.sampling.graphs import embed_graph, parse_smiles, relax_with_force_field
from bondfire_training.sampling.harmonic import displace_thermally

# Each R becomes a random side chain, and each X a random link.
SKELETONS = """
    CC(R)XXC(R)C CXXC(C)XC OC(R)XC(C)CO OCC(O)C(O)XR C1C(R)CXCC1R C1XC(R)CC1 C1CXCC(R)CC1
    OC1OC(R)C(O)C(O)C1R OC1OC(CO)C(O)C1R O=CNC(R)C(=O)N NC(R)C(=O)NC(R)C(=O)O NC(R)XC(=O)O
    O=CNC(R)C(=O)NCC(=O)OC CC(=O)OC(R)XR CC(C)(R)C(C)(R)C c1ccccc1XXR C1CC2CCC1(R)X2
""".split()
SIDE_CHAINS = """
    [H] [H] [H] C C C CC C(C)C CO CO CS CCSC CC(N)=O CC(=O)O CN CF CCl Cc3ccccc3 Cc3cnc[nH]3
""".split()
LINKS = "C C C C C C O N S C(=O) C(O)".split()
CONFORMER_COUNT = 4
FORCE_FIELD_STEP_COUNT = 120
TEMPERATURE_K = 30


def draw_flexible_smiles(index: int, rng: Generator) -> str:
    """Return one of `SKELETONS` with its placeholders filled."""
    choices = {"R": SIDE_CHAINS, "X": LINKS}
    return "".join(
        draw_item(choices.get(character, [character]), rng)
        for character in get_cyclic_item(SKELETONS, index)
    )


def sample_conformers(index: int, rng: Generator) -> list[Atoms]:
    """Return cold frames of random conformers and stereoisomers of one molecule."""
    graph = parse_smiles(draw_flexible_smiles(index, rng))
    starts = [embed_graph(graph, rng, rdDistGeom.ETKDGv3()) for _ in range(CONFORMER_COUNT)]
    minima = [relax_with_force_field(frame, graph, FORCE_FIELD_STEP_COUNT) for frame in starts]
    return [displace_thermally(frame, TEMPERATURE_K, rng) for frame in minima]
