"""Molecular graphs, and their comparison with coordinates."""

import numpy as np
from ase import Atoms
from ase.data import covalent_radii
from rdkit import Chem
from rdkit.Chem import rdCIPLabeler

METAL_SYMBOLS = ("Li", "Na")
# In Å, beyond the sum of the covalent radii.
BOND_TOLERANCE = 0.4
# RDKit's valence rules refuse ClF₃ and B₂H₆, and its clean-up rewrites the halogen oxoanions.
SANITIZE_OPERATIONS = (
    Chem.SANITIZE_ALL
    ^ Chem.SANITIZE_PROPERTIES
    ^ Chem.SANITIZE_CLEANUP
    ^ Chem.SANITIZE_CLEANUP_ORGANOMETALLICS
)


def parse_smiles(smiles: str) -> Chem.Mol:
    """Return the graph of `smiles`: its atoms in order, then its implicit hydrogens."""
    graph = Chem.MolFromSmiles(smiles, sanitize=False)
    if graph is None:
        raise ValueError(f"smiles is not valid: {smiles}")
    graph.UpdatePropertyCache(strict=False)
    Chem.SanitizeMol(graph, SANITIZE_OPERATIONS)
    Chem.AssignStereochemistry(graph, cleanIt=True)
    return Chem.AddHs(graph)


def split_fragments(graph: Chem.Mol) -> list[Chem.Mol]:
    """Return the connected components of `graph`."""
    fragments = list(Chem.GetMolFrags(graph, asMols=True, sanitizeFrags=False))
    for fragment in fragments:
        Chem.SanitizeMol(fragment, SANITIZE_OPERATIONS)
    return fragments


def get_symbols(graph: Chem.Mol) -> list[str]:
    """Return the element of each atom."""
    return [atom.GetSymbol() for atom in graph.GetAtoms()]


def compute_cip_labels(graph: Chem.Mol) -> dict[int, str]:
    """Return R, S, E or Z by index into the atoms of `graph` followed by its bonds."""
    labelled_graph = Chem.Mol(graph)
    rdCIPLabeler.AssignCIPLabels(labelled_graph)
    items = [*labelled_graph.GetAtoms(), *labelled_graph.GetBonds()]
    return {
        index: item.GetProp("_CIPCode")
        for index, item in enumerate(items)
        if item.HasProp("_CIPCode")
    }


def has_stereochemistry_of(frame: Atoms, graph: Chem.Mol) -> bool:
    """Return whether the coordinates of `frame` give every CIP label that `graph` specifies."""
    expected_labels = compute_cip_labels(graph)
    if not expected_labels:
        return True
    conformer = Chem.Conformer(len(frame))
    conformer.SetPositions(frame.positions)
    perceived_graph = Chem.Mol(graph)
    perceived_graph.RemoveAllConformers()
    perceived_graph.AddConformer(conformer)
    Chem.RemoveStereochemistry(perceived_graph)
    Chem.AssignStereochemistryFrom3D(perceived_graph)
    return expected_labels.items() <= compute_cip_labels(perceived_graph).items()


def has_bonds_of(frame: Atoms, graph: Chem.Mol) -> bool:
    """Return whether exactly the nonmetal pairs that `graph` bonds are in bonding distance.

    Two atoms with a common neighbour may be at any distance, as the borons of B₂H₆ are.
    """
    radii = covalent_radii[frame.numbers]
    is_bonded = frame.get_all_distances() < np.add.outer(radii, radii) + BOND_TOLERANCE
    np.fill_diagonal(is_bonded, False)
    is_nonmetal = ~np.isin(frame.get_chemical_symbols(), METAL_SYMBOLS)
    adjacency = Chem.GetAdjacencyMatrix(graph).astype(bool)
    is_valid = np.where(adjacency, is_bonded, ~is_bonded | (adjacency @ adjacency))
    return bool(is_valid[np.ix_(is_nonmetal, is_nonmetal)].all())
