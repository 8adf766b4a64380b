"""Scans of the large-amplitude motions that thermal displacements do not reach."""

from collections.abc import Sequence

import numpy as np
from ase import Atoms
from numpy.random import Generator
from rdkit import Chem
from scipy.spatial.transform import Rotation

from bondfire_training.geometry import normalise_vector, replace_positions
from bondfire_training.sampling.draws import draw_item, get_cyclic_item
from bondfire_training.sampling.edits import mark_closed_shells
from bondfire_training.sampling.errors import SamplingError
from bondfire_training.sampling.graphs import (
    build_compound,
    build_conformer,
    grow_graph,
    parse_smiles,
)
from bondfire_training.sampling.harmonic import COLD_TEMPERATURE_K, displace_thermally
from bondfire_training.sampling.molecules import NONMETAL_WEIGHTS, draw_graph, draw_organic_graph
from bondfire_training.sampling.relaxation import relax_frame
from bondfire_training.split import is_test_formula

ROTATABLE_BOND_PATTERN = Chem.MolFromSmarts("[!D1]-!@[!D1]")
TORSION_ANGLES_DEGREES = (0, 35, 70, 120, 180)
METHYL_BOND_PATTERN = Chem.MolFromSmarts("[!D1]-[CH3]")
ROTOR_WEIGHTS = {**NONMETAL_WEIGHTS, "C": 12.0, "Br": 0.3, "I": 0.2}
ROTOR_ATOM_LIMIT = 11
ROTOR_RELAXATION_STEP_COUNT = 15
DOUBLE_BOND_PATTERN = Chem.MolFromSmarts("C=C")
ALKENES = """
    C=C=C C=C CC=CC C=CC C=C=CC FC=C=C ClC=CCl C=CO CC=C=CC C=CC=O CC=CF C=C=CCl C=C(C)C
""".split()
TWIST_ANGLES_DEGREES = (0, 40, 65, 85)
INVERTING_CENTRE_PATTERN = Chem.MolFromSmarts("[R0;$([#7,#15,#16;X3;+0]),$([#7,#8,#16;X2;+0])]")
BENDING_FACTORS = (0.0, 0.0, 0.3, 0.6, 1.0, 1.25)
# The first atom of each is bonded to the other three.
INVERTING_COMPOUNDS = "N N [OH3+] [CH3-] [CH3+] P B FB(F)F FN(F)F [SH3+]".split()
INVERSION_ANGLES_DEGREES = (0, 7, 14, 21, 28, 36)


def sample_torsion_scan(_index: int, rng: Generator, is_organic: bool = False) -> list[Atoms]:
    """Return a random molecule with one side rotated rigidly about a single bond."""
    graph = draw_organic_graph(rng) if is_organic else draw_graph(rng)
    bonds = graph.GetSubstructMatches(ROTATABLE_BOND_PATTERN)
    if not bonds:
        raise SamplingError(f"{Chem.MolToSmiles(graph)} has no rotatable bond")
    bond = draw_item(bonds, rng)
    return rotate_about_bond(build_conformer(graph, rng), graph, bond, TORSION_ANGLES_DEGREES)


def sample_methyl_rotor(index: int, rng: Generator, is_test: bool = False) -> list[Atoms]:
    """Return a small molecule at a minimum, and with one methyl group turned by 60°."""
    required_symbol = get_cyclic_item(list(ROTOR_WEIGHTS), index)
    while True:
        substituent_count = int(rng.integers(1, 4))
        graph = grow_graph(
            parse_smiles("C"), substituent_count, ROTOR_ATOM_LIMIT, ROTOR_WEIGHTS, rng
        )
        bonds = graph.GetSubstructMatches(METHYL_BOND_PATTERN)
        symbols = [atom.GetSymbol() for atom in graph.GetAtoms()]
        if bonds and required_symbol in symbols and is_test_formula(symbols) == is_test:
            frame = relax_frame(build_conformer(graph, rng), ROTOR_RELAXATION_STEP_COUNT)
            return mark_closed_shells(rotate_about_bond(frame, graph, bonds[0], (0, 60)))


def sample_twisted_alkene(index: int, rng: Generator) -> list[Atoms]:
    """Return one of `ALKENES` on its way from cis to trans, where its π bond breaks."""
    smiles = get_cyclic_item(ALKENES, index)
    graph = parse_smiles(smiles)
    first, second = graph.GetSubstructMatch(DOUBLE_BOND_PATTERN)
    frames = rotate_about_bond(build_compound(smiles), graph, (second, first), TWIST_ANGLES_DEGREES)
    return [displace_thermally(frame, COLD_TEMPERATURE_K, rng) for frame in frames]


def rotate_about_bond(
    frame: Atoms, graph: Chem.Mol, bond: tuple[int, int], angles_degrees: Sequence[float]
) -> list[Atoms]:
    """Return `frame` with the side of the second atom of `bond` turned by each angle."""
    first, second = bond
    path_lengths = Chem.GetDistanceMatrix(graph)
    is_rotating = path_lengths[second] < path_lengths[first]
    positions = frame.positions - frame.positions[first]
    axis = positions[second] / np.linalg.norm(positions[second])
    rotations = Rotation.from_rotvec(np.outer(angles_degrees, axis), degrees=True)
    return [
        replace_positions(frame, np.where(is_rotating[:, None], rotated_positions, positions))
        for rotated_positions in (rotation.apply(positions) for rotation in rotations)
    ]


def bend_substituents(frame: Atoms, graph: Chem.Mol, centre: int, factor: float) -> Atoms:
    """Scale the elevation of each substituent of atom `centre`; `factor` 0 is planar or linear."""
    neighbours = [atom.GetIdx() for atom in graph.GetAtomWithIdx(centre).GetNeighbors()]
    path_lengths = Chem.GetDistanceMatrix(graph)
    positions = frame.positions - frame.positions[centre]
    directions = [normalise_vector(positions[neighbour]) for neighbour in neighbours]
    axis = normalise_vector(np.linalg.pinv(directions).sum(axis=1))
    for neighbour, direction in zip(neighbours, directions, strict=True):
        angle = (1 - factor) * np.arcsin(direction @ axis)
        rotation = Rotation.from_rotvec(angle * normalise_vector(np.cross(axis, direction)))
        is_moving = path_lengths[neighbour] < path_lengths[centre]
        positions[is_moving] = rotation.apply(positions[is_moving])
    return replace_positions(frame, positions)


def sample_bending_scan(_index: int, rng: Generator) -> list[Atoms]:
    """Return a random molecule on its way through a planar or linear centre."""
    graph = draw_graph(rng)
    centres = graph.GetSubstructMatches(INVERTING_CENTRE_PATTERN)
    if not centres:
        raise SamplingError(f"{Chem.MolToSmiles(graph)} has no pyramidal or bent centre")
    [centre] = draw_item(centres, rng)
    conformer = build_conformer(graph, rng)
    frames = [bend_substituents(conformer, graph, centre, factor) for factor in BENDING_FACTORS]
    return [displace_thermally(frame, COLD_TEMPERATURE_K, rng) for frame in frames]


def sample_inversion_scan(index: int, rng: Generator) -> list[Atoms]:
    """Return an AX₃ molecule from planar to strongly pyramidal."""
    compound = build_compound(get_cyclic_item(INVERTING_COMPOUNDS, index))
    bond_vector = [compound.get_distance(0, 1), 0, 0]
    frames = []
    for elevation in INVERSION_ANGLES_DEGREES:
        angles = [(elevation, azimuth) for azimuth in (0, 120, 240)]
        ligand_positions = Rotation.from_euler("yz", angles, degrees=True).apply(bond_vector)
        frame = replace_positions(compound, np.vstack([np.zeros(3), ligand_positions]))
        frames.append(displace_thermally(frame, COLD_TEMPERATURE_K, rng))
    return frames
