"""Ideal VSEPR shapes with five to seven electron pairs, which distance geometry cannot embed."""

from math import cos, sin, tau

import numpy as np
from ase import Atoms
from ase.constraints import FixAtoms, FixedLine
from ase.data import covalent_radii
from rdkit import Chem

from bondfire_training.library.graphs import get_symbols

Direction = tuple[float, float, float]


def create_equatorial_directions(count: int) -> list[Direction]:
    """Return `count` evenly spaced unit vectors in the xy plane."""
    return [(cos(tau * index / count), sin(tau * index / count), 0.0) for index in range(count)]


AXIAL_DIRECTIONS: list[Direction] = [(0.0, 0.0, 1.0), (0.0, 0.0, -1.0)]
# Lone pairs take the first directions.
DIRECTIONS_BY_STERIC_NUMBER = {
    5: create_equatorial_directions(3) + AXIAL_DIRECTIONS,
    6: AXIAL_DIRECTIONS + create_equatorial_directions(4),
    7: AXIAL_DIRECTIONS + create_equatorial_directions(5),
}


def count_lone_pairs(atom: Chem.Atom) -> int:
    """Return the number of nonbonding electron pairs of `atom`."""
    valence_electron_count = Chem.GetPeriodicTable().GetNOuterElecs(atom.GetAtomicNum())
    return int(valence_electron_count - atom.GetFormalCharge() - atom.GetTotalValence()) // 2


def find_hypervalent_centre(graph: Chem.Mol) -> Chem.Atom | None:
    """Return the atom of `graph` whose steric number is above 4, if there is one."""
    for atom in graph.GetAtoms():
        if atom.GetDegree() + count_lone_pairs(atom) in DIRECTIONS_BY_STERIC_NUMBER:
            return atom
    return None


def build_ideal_shape(graph: Chem.Mol, centre: Chem.Atom) -> Atoms:
    """Return `centre` and its terminal ligands, constrained so that only bond lengths relax."""
    lone_pair_count = count_lone_pairs(centre)
    directions = DIRECTIONS_BY_STERIC_NUMBER[centre.GetDegree() + lone_pair_count]
    frame = Atoms(get_symbols(graph))
    constraints = [FixAtoms([centre.GetIdx()])]
    for ligand, direction in zip(centre.GetNeighbors(), directions[lone_pair_count:], strict=True):
        bond_length = covalent_radii[[centre.GetAtomicNum(), ligand.GetAtomicNum()]].sum()
        frame.positions[ligand.GetIdx()] = bond_length * np.array(direction)
        constraints.append(FixedLine(ligand.GetIdx(), direction))
    frame.set_constraint(constraints)
    return frame
