"""Reaction paths, traced by relaxing with restraints on the bonds that form and break."""

import numpy as np
from ase import Atoms
from numpy.random import Generator
from rdkit import Chem, DistanceGeometry
from rdkit.Chem import rdDistGeom

from bondfire_training.elements import get_covalent_radius
from bondfire_training.geometry import BONDED_STRETCH_LIMIT, compute_stretch_ratios
from bondfire_training.sampling.errors import SamplingError
from bondfire_training.sampling.graphs import embed_graph, parse_smiles
from bondfire_training.sampling.mechanisms import Reaction
from bondfire_training.sampling.relaxation import Restraints, relax_restrained

# Progress is the order of the forming bonds. Both branches start at the transition state.
TRANSITION_PROGRESS = 0.5
PROGRESS_BRANCHES = ((0.4, 0.3, 0.18, 0.0), (0.6, 0.72, 0.88, 1.0))
HYDROGEN_ELONGATION = 0.25
HYDROGEN_BOND_LENGTH = 0.74
BROKEN_BOND_ORDER = 0.02
MAXIMUM_TARGET_LENGTH = 3.6
TARGET_NOISE = 0.05
EMBEDDING_COUNT = 3
HYDROGEN_CONTACT_RADIUS = 0.85
HEAVY_CONTACT_RADIUS = 1.4
TRANSITION_STEP_COUNT = 14
BRANCH_STEP_COUNT = 7


def compute_bond_length(single_bond_length: float, elongation: float, order: float) -> float:
    """Return Pauling's length for a fractional bond `order`; order ½ adds `elongation`."""
    return float(single_bond_length - elongation * np.log2(order))


def draw_restraints(reaction: Reaction, progress: float, rng: Generator) -> Restraints:
    """Return noisy target lengths of the changing bonds that are not fully formed."""
    atoms = {atom.GetAtomMapNum(): atom for atom in parse_smiles(reaction.reactants).GetAtoms()}
    orders = dict.fromkeys(reaction.forming_bonds, progress)
    orders |= dict.fromkeys(reaction.breaking_bonds, 1 - progress)
    restraints = {}
    for (first, second), order in orders.items():
        if order == 1:
            continue
        symbols = (atoms[first].GetSymbol(), atoms[second].GetSymbol())
        single_bond_length = max(sum(map(get_covalent_radius, symbols)), HYDROGEN_BOND_LENGTH)
        elongation = HYDROGEN_ELONGATION if "H" in symbols else reaction.elongation
        length = compute_bond_length(single_bond_length, elongation, max(order, BROKEN_BOND_ORDER))
        length = min(length, MAXIMUM_TARGET_LENGTH)
        restraints[atoms[first].GetIdx(), atoms[second].GetIdx()] = rng.normal(length, TARGET_NOISE)
    return restraints


def embed_reactants(graph: Chem.Mol, restraints: Restraints, rng: Generator) -> Atoms:
    """Return a conformer in which the atoms of each forming bond are close."""
    # Upper bounds are above the diagonal and lower bounds below it.
    bounds = rdDistGeom.GetMoleculeBoundsMatrix(graph, doTriangleSmoothing=False)
    is_remote = np.tril(Chem.GetDistanceMatrix(graph) >= 3)
    is_hydrogen = [atom.GetSymbol() == "H" for atom in graph.GetAtoms()]
    radii = np.where(is_hydrogen, HYDROGEN_CONTACT_RADIUS, HEAVY_CONTACT_RADIUS)
    bounds[is_remote] = np.minimum(bounds, np.add.outer(radii, radii))[is_remote]
    for pair, length in restraints.items():
        if graph.GetBondBetweenAtoms(*pair) is None:
            bounds[min(pair), max(pair)] = length + 0.8
            bounds[max(pair), min(pair)] = length
    if not DistanceGeometry.DoTriangleSmoothing(bounds):
        raise SamplingError(f"restraints {restraints} are inconsistent")
    parameters = rdDistGeom.EmbedParameters()
    parameters.SetBoundsMat(bounds)
    parameters.embedFragmentsSeparately = False
    parameters.useRandomCoords = True
    return embed_graph(graph, rng, parameters)


def has_side_reaction(frame: Atoms, graph: Chem.Mol, restraints: Restraints) -> bool:
    """Return whether any bond outside `restraints` differs between `frame` and `graph`."""
    is_bonded = compute_stretch_ratios(frame) < BONDED_STRETCH_LIMIT
    changed_pairs = np.argwhere(is_bonded != (Chem.GetDistanceMatrix(graph) <= 1)).tolist()
    return any((i, j) not in restraints and (j, i) not in restraints for i, j in changed_pairs)


def count_unpaired(graph: Chem.Mol) -> int:
    """Return the unpaired electron count of `graph`, taking carbenes and silylenes as singlets."""
    radical_counts = [
        (atom.GetNumRadicalElectrons(), atom.GetDegree()) for atom in graph.GetAtoms()
    ]
    return sum(count if degree == 0 else count % 2 for count, degree in radical_counts)


def find_midpoint(reaction: Reaction, progress: float, rng: Generator) -> Atoms:
    """Return the lowest of several conformers whose forming bonds have the order `progress`."""
    graph = parse_smiles(reaction.reactants)
    restraints = draw_restraints(reaction, progress, rng)
    unpaired_count = count_unpaired(graph)
    candidates = []
    for _ in range(EMBEDDING_COUNT):
        conformer = embed_reactants(graph, restraints, rng)
        relaxation = relax_restrained(conformer, TRANSITION_STEP_COUNT, restraints, unpaired_count)
        if not has_side_reaction(relaxation.frame, graph, restraints):
            candidates.append(relaxation)
    if not candidates:
        raise SamplingError(f"every conformer of {reaction.reactants} had a side reaction")
    lowest_frame = min(candidates, key=lambda relaxation: relaxation.energy).frame
    return relax_restrained(lowest_frame, TRANSITION_STEP_COUNT, restraints, unpaired_count).frame


def trace_reaction(reaction: Reaction, rng: Generator) -> list[Atoms]:
    """Return nine frames from the reactants through the transition state to the products."""
    unpaired_count = count_unpaired(parse_smiles(reaction.reactants))
    frames = {TRANSITION_PROGRESS: find_midpoint(reaction, TRANSITION_PROGRESS, rng)}
    for branch in PROGRESS_BRANCHES:
        frame = frames[TRANSITION_PROGRESS]
        for progress in branch:
            restraints = draw_restraints(reaction, progress, rng)
            frame = relax_restrained(frame, BRANCH_STEP_COUNT, restraints, unpaired_count).frame
            frames[progress] = frame
    return [frames[progress] for progress in sorted(frames)]
