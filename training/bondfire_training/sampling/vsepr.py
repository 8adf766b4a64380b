"""Halides, oxides and oxoanions with one central atom, most of which RDKit cannot embed."""

from math import sqrt

import numpy as np
from ase import Atoms
from ase.formula import Formula
from numpy.random import Generator

from bondfire_training.elements import get_covalent_radius
from bondfire_training.geometry import create_frame, normalise_vector
from bondfire_training.labelling.xtb import VALENCE_ELECTRON_COUNTS
from bondfire_training.sampling.draws import get_cyclic_item
from bondfire_training.sampling.harmonic import COLD_TEMPERATURE_K, displace_thermally
from bondfire_training.sampling.relaxation import relax_frame

# The first atom of each formula is its centre.
FORMULAS_BY_CHARGE = {
    0: """
        ClF3 BrF3 IF3 ClF5 BrF5 IF5 ICl3 ClO2F ClO3F SF6 SOCl2 SOF4 SO2Cl2 POCl3 PCl2F3 NOF3 NCl3
        PCl5
    """,
    1: "ClF2 ClO2 SF3 NF4 PF4",
    -1: "ClO2 ClO3 ClO4 BrO3 BrO4 IO3 IO4 ClF2 Cl3 ICl2 ClF4 BrF4 IF4 SF5 PF4 PF6 SiF5",
    -2: "SO3 SiO3",
    -3: "PO4",
}
COMPOUNDS = [
    (formula, charge)
    for charge, formulas in FORMULAS_BY_CHARGE.items()
    for formula in formulas.split()
]
TRIANGLE = ((2, 0, 0), (-1, sqrt(3), 0), (-1, -sqrt(3), 0))
Z_AXIS = ((0, 0, 1), (0, 0, -1))
# Lone pairs take the first directions, which have the most room.
DIRECTIONS_BY_STERIC_NUMBER = {
    3: TRIANGLE,
    4: ((1, 1, 1), (1, -1, -1), (-1, 1, -1), (-1, -1, 1)),
    5: (*TRIANGLE, *Z_AXIS),
    6: (*Z_AXIS, (1, 0, 0), (-1, 0, 0), (0, 1, 0), (0, -1, 0)),
}
RELAXATION_STEP_COUNT = 8
HOT_TEMPERATURE_RANGE_K = (500, 2500)


def build_vsepr_frame(formula: str, charge: int) -> Atoms:
    """Return the closed shell `formula` with the ideal angles of electron-pair repulsion."""
    centre, *ligands = Formula(formula)
    bonding_electron_count = len(ligands) + ligands.count("O")
    lone_pair_count = (VALENCE_ELECTRON_COUNTS[centre] - charge - bonding_electron_count) // 2
    directions = np.array(DIRECTIONS_BY_STERIC_NUMBER[lone_pair_count + len(ligands)])
    positions = [
        (get_covalent_radius(centre) + get_covalent_radius(ligand)) * normalise_vector(direction)
        for ligand, direction in zip(ligands, directions[lone_pair_count:], strict=True)
    ]
    return create_frame([centre, *ligands], [np.zeros(3), *positions], charge)


def sample_vsepr_compound(index: int, rng: Generator) -> list[Atoms]:
    """Return one of `COMPOUNDS`: near equilibrium on the first pass over them, then hot."""
    frame = relax_frame(
        build_vsepr_frame(*get_cyclic_item(COMPOUNDS, index)), RELAXATION_STEP_COUNT
    )
    is_cold = index < len(COMPOUNDS)
    temperature_k = COLD_TEMPERATURE_K if is_cold else rng.uniform(*HOT_TEMPERATURE_RANGE_K)
    return [displace_thermally(frame, temperature_k, rng)]
