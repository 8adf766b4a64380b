"""Sodium and lithium with water, on the way to hydroxide and hydrogen."""

import numpy as np
from ase import Atoms
from numpy.random import Generator

from bondfire_training.elements import ALKALI_SYMBOLS
from bondfire_training.geometry import count_electrons
from bondfire_training.sampling.clusters import pack_molecules
from bondfire_training.sampling.draws import draw_item, get_cyclic_item
from bondfire_training.sampling.harmonic import displace_thermally
from bondfire_training.sampling.relaxation import Restraints, relax_frame, relax_restrained
from bondfire_training.sampling.solutions import find_waters

# Reactants, intermediates and products. M stands for the metal.
MIXTURES = """
    [M] [M][M] [M][M] [M][M].[M] [M][M].[M][M] [MH] [M]O.[MH] [M]O.[M] [M]O.[H] [M]O.[M][M]
    [M]O.[H][H] [M] [M][M]
""".split()
METALS = ("Na", "Na", "Na", "Li")
WATER_COUNTS = (1, 1, 2, 2, 3)
PACKING_GAP_RANGE = (0.1, 0.9)
# The length of the breaking O–H bond, and that of the forming H–H bond at both ends, in Å.
BREAKING_LENGTH_RANGE = (1.05, 1.9)
FORMING_LENGTH_RANGE = (1.25, 0.72)
TEMPERATURE_RANGE_K = (100, 1200)
RELAXATION_STEP_COUNT = 15


def draw_splitting_restraints(frame: Atoms, rng: Generator) -> Restraints:
    """Stretch an O–H bond of the water nearest to the metal, towards a hydride if there is one."""
    distances = frame.get_all_distances()
    is_metal = np.isin(list(frame.symbols), ALKALI_SYMBOLS)
    oxygen_distances = distances[:, frame.symbols == "O"].min(axis=1)
    hydrides = np.flatnonzero((frame.numbers == 1) & (oxygen_distances > BREAKING_LENGTH_RANGE[1]))
    targets = hydrides if len(hydrides) == 1 else np.flatnonzero(is_metal)
    bonds = [(water[0], proton) for water in find_waters(frame) for proton in water[1:]]
    if not bonds:
        return {}
    oxygen, proton = min(bonds, key=lambda bond: distances[bond[1], targets].min())
    progress = rng.triangular(0, 0.2, 1)
    restraints = {(oxygen, proton): float(np.interp(progress, (0, 1), BREAKING_LENGTH_RANGE))}
    if len(hydrides) == 1:
        restraints[proton, hydrides[0]] = float(np.interp(progress, (0, 0.6), FORMING_LENGTH_RANGE))
    return restraints


def sample_alkali_with_water(index: int, rng: Generator) -> list[Atoms]:
    """Return one of `MIXTURES` with water. In two of three, an O–H bond is breaking."""
    species = get_cyclic_item(MIXTURES, index).replace("M", draw_item(METALS, rng)).split(".")
    frame = pack_molecules(species + ["O"] * draw_item(WATER_COUNTS, rng), PACKING_GAP_RANGE, rng)
    frame = relax_frame(frame, int(rng.integers(3, RELAXATION_STEP_COUNT)))
    if index % 3:
        restraints = draw_splitting_restraints(frame, rng)
        unpaired_count = count_electrons(frame) % 2
        frame = relax_restrained(frame, RELAXATION_STEP_COUNT, restraints, unpaired_count).frame
    return [displace_thermally(frame, rng.uniform(*TEMPERATURE_RANGE_K), rng)]
