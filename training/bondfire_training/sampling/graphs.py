"""Random valence-correct molecular graphs and their embedding in three dimensions."""

from collections.abc import Mapping
from functools import cache

import numpy as np
from ase import Atoms
from numpy.random import Generator
from rdkit import Chem, rdBase
from rdkit.Chem import rdDistGeom, rdForceFieldHelpers

from bondfire_training.geometry import create_frame, replace_positions
from bondfire_training.sampling.draws import draw_item, draw_weighted
from bondfire_training.sampling.errors import SamplingError
from bondfire_training.sampling.relaxation import relax_frame

# RDKit warns about every hypervalent atom that its force field has no type for.
rdBase.DisableLog("rdApp.*")

# Hydrides that are joined by removing one hydrogen from each. Repeats raise the probability.
BUILDING_BLOCKS = {
    "C": "C C C C C=C C=C C=O C=O C#C C#N",
    "N": "N N N N N=C N=N N=O [NH+](=O)[O-]",
    "O": "O O O O O OC=O",
    "P": "P P P O=[PH3] O=[PH3] S=[PH3] F[PH3]F P=C P=O",
    "S": "S S S S O=[SH2] O=[SH2]=O S=C F[SH2]F",
    "B": "B B B B B [BH3-][NH3+] B=O",
    "Si": "[SiH4] [SiH4] [SiH4] [SiH4] [SiH4] [SiH4] [SiH2]=C [SiH2]=O",
    "F": "F",
    "Cl": "Cl",
    "Br": "Br",
    "I": "I",
    "Li": "[LiH]",
    "Na": "[NaH]",
}
RING_CLOSURE_PROBABILITY = 0.3
COMPOUND_RELAXATION_STEP_COUNT = 40
CONFORMER_RELAXATION_STEP_COUNT = 2
FORCE_FIELD_STEP_COUNT = 50


@cache
def parse_smiles(smiles: str) -> Chem.Mol:
    """Return the graph of `smiles` with explicit hydrogens, keeping their atom map numbers."""
    parameters = Chem.SmilesParserParams()
    parameters.removeHs = False
    return Chem.AddHs(Chem.MolFromSmiles(smiles, parameters))


def list_hydrogens(graph: Chem.Mol) -> list[int]:
    """Return the indices of the hydrogen atoms that no reaction template has mapped."""
    hydrogens = (atom for atom in graph.GetAtoms() if atom.GetSymbol() == "H")
    return [atom.GetIdx() for atom in hydrogens if atom.GetAtomMapNum() == 0]


def replace_hydrogens_with_bond(graph: Chem.Mol, hydrogen_indices: tuple[int, int]) -> Chem.Mol:
    """Remove two hydrogens and bond the atoms that carried them."""
    edited_graph = Chem.RWMol(graph)
    first, second = (graph.GetAtomWithIdx(i).GetNeighbors()[0].GetIdx() for i in hydrogen_indices)
    edited_graph.AddBond(first, second, Chem.BondType.SINGLE)
    for index in sorted(hydrogen_indices, reverse=True):
        edited_graph.RemoveAtom(index)
    Chem.SanitizeMol(edited_graph)
    return edited_graph.GetMol()


def close_ring(graph: Chem.Mol, rng: Generator) -> Chem.Mol:
    """Close a ring of three to six atoms, or return `graph` if no hydrogens allow one."""
    hydrogens = list_hydrogens(graph)
    ring_sizes = Chem.GetDistanceMatrix(graph) - 1
    candidates = [(i, j) for i in hydrogens for j in hydrogens if 3 <= ring_sizes[i, j] <= 6]
    return replace_hydrogens_with_bond(graph, draw_item(candidates, rng)) if candidates else graph


def draw_building_block(symbol: str, rng: Generator) -> Chem.Mol:
    """Return a building block that contains the element `symbol`."""
    return parse_smiles(draw_item(BUILDING_BLOCKS[symbol].split(), rng))


def grow_graph(
    graph: Chem.Mol,
    substituent_count: int,
    maximum_atom_count: int,
    element_weights: Mapping[str, float],
    rng: Generator,
) -> Chem.Mol:
    """Replace up to `substituent_count` hydrogens of `graph` with random building blocks."""
    for _ in range(substituent_count):
        block = draw_building_block(draw_weighted(element_weights, rng), rng)
        hydrogens = list_hydrogens(graph)
        if hydrogens and graph.GetNumAtoms() + block.GetNumAtoms() - 2 <= maximum_atom_count:
            block_hydrogen = graph.GetNumAtoms() + draw_item(list_hydrogens(block), rng)
            graph = replace_hydrogens_with_bond(
                Chem.CombineMols(graph, block), (draw_item(hydrogens, rng), block_hydrogen)
            )
    return close_ring(graph, rng) if rng.random() < RING_CLOSURE_PROBABILITY else graph


def embed_graph(
    graph: Chem.Mol, rng: Generator, parameters: rdDistGeom.EmbedParameters | None = None
) -> Atoms:
    """Return a random conformer of `graph` by distance geometry."""
    conformer_graph = Chem.Mol(graph)
    parameters = parameters or rdDistGeom.KDG()
    parameters.randomSeed = int(rng.integers(2**31))
    parameters.maxIterations = 10
    if rdDistGeom.EmbedMolecule(conformer_graph, parameters) < 0:
        raise SamplingError(f"embedding failed for {Chem.MolToSmiles(graph)}")
    symbols = [atom.GetSymbol() for atom in graph.GetAtoms()]
    # Noise lets a later relaxation leave planar and linear saddle points.
    noise = rng.normal(scale=0.02, size=(len(symbols), 3))
    positions = conformer_graph.GetConformer().GetPositions() + noise
    return create_frame(symbols, positions, Chem.GetFormalCharge(graph))


def attach_conformer(graph: Chem.Mol, frame: Atoms) -> Chem.Mol:
    """Return a copy of `graph` that has the positions of `frame`."""
    conformer = Chem.Conformer(len(frame))
    conformer.SetPositions(frame.positions)
    conformer_graph = Chem.Mol(graph)
    conformer_graph.AddConformer(conformer)
    return conformer_graph


def relax_with_force_field(frame: Atoms, graph: Chem.Mol, step_count: int) -> Atoms:
    """Relax `frame` by MMFF94, or briefly by GFN2-xTB if MMFF94 has no parameters for `graph`."""
    conformer_graph = attach_conformer(graph, frame)
    if not rdForceFieldHelpers.MMFFHasAllMoleculeParams(conformer_graph):
        return relax_frame(frame, CONFORMER_RELAXATION_STEP_COUNT)
    rdForceFieldHelpers.MMFFOptimizeMolecule(
        conformer_graph, maxIters=step_count, ignoreInterfragInteractions=False
    )
    return replace_positions(frame, conformer_graph.GetConformer().GetPositions())


def build_conformer(graph: Chem.Mol, rng: Generator) -> Atoms:
    """Return a roughly relaxed random conformer."""
    return relax_with_force_field(embed_graph(graph, rng), graph, FORCE_FIELD_STEP_COUNT)


@cache
def build_compound(smiles: str) -> Atoms:
    """Return one relaxed conformer of `smiles`. The result is shared and must not be modified."""
    frame = embed_graph(parse_smiles(smiles), np.random.default_rng(0))
    return frame if len(frame) == 1 else relax_frame(frame, COMPOUND_RELAXATION_STEP_COUNT)
