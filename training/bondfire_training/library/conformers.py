"""Conformer search by distance geometry and the MMFF94 force field."""

from contextlib import suppress

from ase import Atoms
from rdkit import Chem
from rdkit.Chem import rdDistGeom, rdForceFieldHelpers, rdMolDescriptors, rdMolTransforms

from bondfire_training.library.graphs import get_symbols

RANDOM_SEED = 1
CONFORMERS_PER_DEGREE_OF_FREEDOM = 6
MAXIMUM_CONFORMER_COUNT = 40
MAXIMUM_EMBEDDING_ATTEMPTS = 20
MAXIMUM_MMFF_ITERATIONS = 2000
ROTOR_PATTERN = Chem.MolFromSmarts("[!D1;!$([CH3])]-!@[!D1;!$([CH3])]")
CHAIN_TORSION_PATTERN = Chem.MolFromSmarts("[!#1][CH2X4,OX2]-!@[CH2X4][!#1]")


def choose_conformer_count(graph: Chem.Mol) -> int:
    """Return a sample size that grows with the rotors and the flexible rings of `graph`."""
    rotor_count = len(graph.GetSubstructMatches(ROTOR_PATTERN))
    ring_count = int(rdMolDescriptors.CalcNumAliphaticRings(graph))
    sample_size = 1 + CONFORMERS_PER_DEGREE_OF_FREEDOM * (rotor_count + 2 * ring_count)
    return min(sample_size, MAXIMUM_CONFORMER_COUNT)


def embed_conformers(graph: Chem.Mol) -> Chem.Mol:
    """Return a copy of `graph` with random conformers."""
    embedded_graph = Chem.Mol(graph)
    # ETKDG keeps aromatic rings flat, so a fullerene needs plain distance geometry.
    for parameters in (rdDistGeom.srETKDGv3(), rdDistGeom.EmbedParameters()):
        parameters.randomSeed = RANDOM_SEED
        parameters.maxIterations = MAXIMUM_EMBEDDING_ATTEMPTS
        # Splitting into fragments would apply RDKit's valence rules.
        parameters.embedFragmentsSeparately = False
        # RDKit's line search can fail on a symmetric ring.
        with suppress(RuntimeError):
            rdDistGeom.EmbedMultipleConfs(embedded_graph, choose_conformer_count(graph), parameters)
        if embedded_graph.GetNumConformers() > 0:
            return embedded_graph
    raise ValueError(f"graph cannot be embedded: {Chem.MolToSmiles(graph)}")


def add_extended_conformer(graph: Chem.Mol, source: Chem.Conformer) -> int:
    """Add a copy of `source` with all-anti chains, which random sampling misses. Return its id."""
    conformer = Chem.Conformer(source)
    for torsion in graph.GetSubstructMatches(CHAIN_TORSION_PATTERN):
        rdMolTransforms.SetDihedralDeg(conformer, *torsion, 180.0)
    return int(graph.AddConformer(conformer, assignId=True))


def minimise_conformer(graph: Chem.Mol, conformer_id: int) -> float:
    """Minimise a conformer in place, and return its MMFF94 energy in kcal/mol."""
    properties = rdForceFieldHelpers.MMFFGetMoleculeProperties(graph)
    force_field = rdForceFieldHelpers.MMFFGetMoleculeForceField(
        graph, properties, confId=conformer_id
    )
    force_field.Minimize(maxIts=MAXIMUM_MMFF_ITERATIONS)
    return float(force_field.CalcEnergy())


def extract_frame(graph: Chem.Mol, conformer_id: int) -> Atoms:
    """Return one conformer of `graph`."""
    return Atoms(get_symbols(graph), graph.GetConformer(conformer_id).GetPositions())


def search_conformers(graph: Chem.Mol) -> list[Atoms]:
    """Return MMFF94 minima of `graph`, lowest first."""
    embedded_graph = embed_conformers(graph)
    energies = {
        conformer_id: minimise_conformer(embedded_graph, conformer_id)
        for conformer_id in range(embedded_graph.GetNumConformers())
    }
    lowest_conformer = embedded_graph.GetConformer(min(energies, key=energies.__getitem__))
    extended_id = add_extended_conformer(embedded_graph, lowest_conformer)
    energies[extended_id] = minimise_conformer(embedded_graph, extended_id)
    return [
        extract_frame(embedded_graph, conformer_id)
        for conformer_id in sorted(energies, key=energies.__getitem__)
    ]
