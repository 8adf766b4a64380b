"""Pieces of the rock-salt lattice, from cold to molten."""

from collections.abc import Sequence
from functools import partial

import numpy as np
from ase import Atoms
from numpy.random import Generator

from bondfire_training.geometry import create_frame, replace_positions
from bondfire_training.labelling import ionic
from bondfire_training.sampling.draws import draw_item, get_cyclic_item
from bondfire_training.sampling.dynamics import integrate_langevin, run_dynamics
from bondfire_training.sampling.edits import mark_closed_shells

Salt = tuple[str, str]
Shape = tuple[int, int, int]

# Nearest-neighbour distances of the bulk crystals, in Å.
LATTICE_SPACINGS: dict[Salt, float] = {
    ("Na", "Cl"): 2.82, ("Li", "Cl"): 2.57, ("Na", "F"): 2.32, ("Li", "F"): 2.01,
    ("Na", "Br"): 2.99, ("Li", "Br"): 2.75, ("Na", "I"): 3.24, ("Li", "I"): 3.00,
    ("Na", "H"): 2.44, ("Li", "H"): 2.04,
}  # fmt: skip
SALTS = (*LATTICE_SPACINGS, ("Na", "Cl"), ("Na", "Cl"))
HALIDES = [salt for salt in SALTS if "H" not in salt]
SMALL_SHAPES = (
    *((1, 1, 3), (1, 2, 2), (1, 2, 2), (1, 2, 3), (1, 2, 3)),
    *((2, 2, 2), (2, 2, 2), (1, 3, 3), (2, 2, 3)),
)
# Bounds the time of a DFT label to about a minute.
SMALL_CRYSTAL_ELECTRON_LIMIT = 260
# Small clusters have shorter bonds than the bulk.
SPACING_FACTOR_RANGE = (0.86, 1.04)
COMPRESSED_FACTOR_RANGE = (0.66, 0.86)
MOLECULE_SPACING_FACTOR = 0.81
# Standard deviations of each coordinate, as fractions of the spacing.
DISPLACEMENT_FRACTIONS = (0.01, 0.03, 0.05, 0.08)
MELT_PROBABILITY = 0.3
MELT_TEMPERATURE_RANGE_K = (1000, 2500)
MELT_STEP_COUNT = 120
LARGE_SHAPES = (
    (2, 2, 2),
    (2, 2, 4),
    (2, 3, 3),
    (3, 3, 3),
    (2, 4, 4),
    (3, 3, 4),
    (3, 4, 4),
    (4, 4, 4),
)
# A block melts and freezes again.
HEATING_TEMPERATURES_K = (100, 300, 700, 1200, 2200, 1600, 1200, 800, 300)
HEATING_STEP_COUNT = 100
STRAINED_FRAME_COUNT = 6


def build_crystal(salt: Salt, shape: Shape, spacing: float) -> Atoms:
    """Return a block of `shape` ions. With an odd count, the first of `salt` is in excess."""
    sites = np.array(list(np.ndindex(*shape)))
    symbols = [salt[parity] for parity in sites.sum(axis=1) % 2]
    charge = sum(1 if symbol in ("Li", "Na") else -1 for symbol in symbols)
    return create_frame(symbols, spacing * sites, charge)


def draw_crystal(
    salt: Salt,
    shapes: Sequence[Shape],
    rng: Generator,
    spacing_factor_range: tuple[float, float] = SPACING_FACTOR_RANGE,
) -> Atoms:
    """Return a strained block of one of `shapes` with displaced ions."""
    spacing = LATTICE_SPACINGS[salt] * rng.uniform(*spacing_factor_range)
    crystal = build_crystal(draw_item((salt, salt[::-1]), rng), draw_item(shapes, rng), spacing)
    deviation = spacing * draw_item(DISPLACEMENT_FRACTIONS, rng)
    return replace_positions(crystal, rng.normal(crystal.positions, deviation))


def sample_small_crystal(index: int, rng: Generator) -> list[Atoms]:
    """Return one solid or molten cluster that is small enough for DFT."""
    while True:
        frame = draw_crystal(get_cyclic_item(SALTS, index), SMALL_SHAPES, rng)
        if frame.numbers.sum() <= SMALL_CRYSTAL_ELECTRON_LIMIT:
            break
    if rng.random() < MELT_PROBABILITY:
        frame = run_dynamics(frame, rng.uniform(*MELT_TEMPERATURE_RANGE_K), MELT_STEP_COUNT, rng)
    return mark_closed_shells([frame])


def sample_large_crystal(index: int, rng: Generator) -> list[Atoms]:
    """Return strained blocks, and one block at each of `HEATING_TEMPERATURES_K` in turn."""
    salt = get_cyclic_item(HALIDES, index)
    frames = [draw_crystal(salt, LARGE_SHAPES, rng) for _ in range(STRAINED_FRAME_COUNT)]
    frames.append(build_crystal(salt, draw_item(LARGE_SHAPES, rng), LATTICE_SPACINGS[salt]))
    evaluate_positions = partial(ionic.compute_label, ionic.get_ion_indices(frames[-1]))
    for temperature_k in HEATING_TEMPERATURES_K:
        frames.append(
            integrate_langevin(
                frames[-1], evaluate_positions, temperature_k, HEATING_STEP_COUNT, rng
            )
        )
    return frames


def sample_compressed_crystal(index: int, rng: Generator) -> list[Atoms]:
    """Return a block that is far denser than its crystal, as a pasted or hand-built one can be."""
    salt = get_cyclic_item(HALIDES, index)
    return [draw_crystal(salt, LARGE_SHAPES, rng, COMPRESSED_FACTOR_RANGE)]


def sample_salt_molecule(index: int, _rng: Generator) -> list[Atoms]:
    """Return one alkali halide molecule near its bond length."""
    salt = get_cyclic_item(HALIDES, index)
    return [build_crystal(salt, (1, 1, 2), MOLECULE_SPACING_FACTOR * LATTICE_SPACINGS[salt])]
