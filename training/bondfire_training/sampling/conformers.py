"""Conformers of flexible molecules: chains, polyols, rings, sugars and peptides."""

from ase import Atoms
from numpy.random import Generator
from rdkit import Chem
from rdkit.Chem import rdDistGeom, rdForceFieldHelpers, rdMolTransforms

from bondfire_training.geometry import replace_positions
from bondfire_training.sampling.draws import draw_item, get_cyclic_item
from bondfire_training.sampling.graphs import (
    attach_conformer,
    build_conformer,
    embed_graph,
    parse_smiles,
    relax_with_force_field,
)
from bondfire_training.sampling.harmonic import displace_thermally

# Each R becomes a random side chain, and each X a random link.
SKELETONS = """
    CC(R)XXC(R)C CXXC(C)XC OC(R)XC(C)CO OCC(O)C(O)XR C1C(R)CXCC1R C1XC(R)CC1 C1CXCC(R)CC1
    OC1OC(R)C(O)C(O)C1R OC1OC(CO)C(O)C1R O=CNC(R)C(=O)N NC(R)C(=O)NC(R)C(=O)O NC(R)XC(=O)O
    O=CNC(R)C(=O)NCC(=O)OC CC(=O)OC(R)XR CC(C)(R)C(C)(R)C c1ccccc1XXR C1CC2CCC1(R)X2
""".split()
CHAINS = "CCCCR CCCXC CXC(R)C OCC(R)X CC(C)CC CCCXCR CCXCR NCCX CCCC(C)R OCCXR CC(=O)XC".split()
DIHEDRAL_PATTERN = Chem.MolFromSmarts("[!#1]~[!#1]-!@[!#1]~[!#1]")
DIHEDRAL_ANGLES_DEGREES = (180, 120, 65, 30, 0)
# In kcal/mol per degree².
DIHEDRAL_STIFFNESS = 100.0
SIDE_CHAINS = """
    [H] [H] [H] C C C CC C(C)C CO CO CS CCSC CC(N)=O CC(=O)O CN CF CCl Cc3ccccc3 Cc3cnc[nH]3
""".split()
LINKS = "C C C C C C O N S C(=O) C(O)".split()
CONFORMER_COUNT = 4
FORCE_FIELD_STEP_COUNT = 120
TEMPERATURE_K = 30


def fill_placeholders(skeleton: str, rng: Generator) -> str:
    """Return the SMILES `skeleton` with a random group for each R and X."""
    choices = {"R": SIDE_CHAINS, "X": LINKS}
    return "".join(draw_item(choices.get(character, [character]), rng) for character in skeleton)


def sample_conformers(index: int, rng: Generator) -> list[Atoms]:
    """Return cold frames of random conformers and stereoisomers of one molecule."""
    graph = parse_smiles(fill_placeholders(get_cyclic_item(SKELETONS, index), rng))
    starts = [embed_graph(graph, rng, rdDistGeom.ETKDGv3()) for _ in range(CONFORMER_COUNT)]
    minima = [relax_with_force_field(frame, graph, FORCE_FIELD_STEP_COUNT) for frame in starts]
    return [displace_thermally(frame, TEMPERATURE_K, rng) for frame in minima]


def sample_relaxed_torsion(index: int, rng: Generator) -> list[Atoms]:
    """Return one of `CHAINS`, relaxed at each of `DIHEDRAL_ANGLES_DEGREES` of its heavy atoms."""
    graph = parse_smiles(fill_placeholders(get_cyclic_item(CHAINS, index), rng))
    dihedral = draw_item(graph.GetSubstructMatches(DIHEDRAL_PATTERN), rng)
    frame = build_conformer(graph, rng)
    molecule = attach_conformer(graph, frame)
    properties = rdForceFieldHelpers.MMFFGetMoleculeProperties(molecule)
    frames = []
    for angle in DIHEDRAL_ANGLES_DEGREES:
        rdMolTransforms.SetDihedralDeg(molecule.GetConformer(), *dihedral, angle)
        force_field = rdForceFieldHelpers.MMFFGetMoleculeForceField(molecule, properties)
        force_field.MMFFAddTorsionConstraint(*dihedral, False, angle, angle, DIHEDRAL_STIFFNESS)
        force_field.Minimize(FORCE_FIELD_STEP_COUNT)
        frames.append(replace_positions(frame, molecule.GetConformer().GetPositions()))
    return frames
