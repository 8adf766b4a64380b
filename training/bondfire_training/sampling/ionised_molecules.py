"""Molecules that have gained or lost electrons, as the app's Charge control leaves them."""

from itertools import combinations, combinations_with_replacement, product

from ase import Atoms
from numpy.random import Generator

from bondfire_training.elements import ELEMENT_SYMBOLS
from bondfire_training.geometry import replace_charge, replace_positions
from bondfire_training.sampling import compounds
from bondfire_training.sampling.draws import draw_item, get_cyclic_item
from bondfire_training.sampling.edits import mark_closed_shells
from bondfire_training.sampling.graphs import build_compound
from bondfire_training.sampling.harmonic import displace_thermally
from bondfire_training.sampling.mixtures import build_mixture
from bondfire_training.sampling.pairs import create_diatomic, estimate_bond_length
from bondfire_training.sampling.relaxation import relax_frame
from bondfire_training.split import HALOGEN_SYMBOLS

CHARGES = (1, -1)
PAIRS = (
    *((symbol, symbol) for symbol in ELEMENT_SYMBOLS),
    *combinations(("H", "C", "N", "O", "F", "Cl"), 2),
)
# Multiples of the neutral bond length, the most informative first.
CURVE_FACTORS = (1.08, 1.35, 0.92, 1.75)
CURVE_POINTS = tuple(product(CURVE_FACTORS, PAIRS, CHARGES))
HALIDE_POINTS = tuple(
    product((1.42, 1.27, 1.58, 1.75), combinations_with_replacement(HALOGEN_SYMBOLS, 2))
)
IONISED_COMPOUNDS = tuple(product(compounds.IONISABLE_MOLECULES, CHARGES))
TEMPERATURE_RANGE_K = (100, 2000)
RELAXATION_STEP_LIMIT = 15
HIGH_CHARGES = (2, 3, 4, 5, 5, -2, -3)
EXPANSION_FACTOR_TRIANGLE = (0.85, 1.05, 2.2)


def draw_warm_molecule(smiles: str, rng: Generator) -> Atoms:
    """Return one warm frame of a neutral compound."""
    return displace_thermally(build_compound(smiles), rng.uniform(*TEMPERATURE_RANGE_K), rng)


def draw_partly_relaxed_ion(frame: Atoms, rng: Generator) -> list[Atoms]:
    """Return one warm frame from a random point of the relaxation of `frame`."""
    relaxed_frame = relax_frame(frame, int(rng.integers(1, RELAXATION_STEP_LIMIT)))
    return [displace_thermally(relaxed_frame, rng.uniform(*TEMPERATURE_RANGE_K), rng)]


def sample_diatomic_ion(index: int, _rng: Generator) -> list[Atoms]:
    """Return one of `CURVE_POINTS`."""
    factor, pair, charge = get_cyclic_item(CURVE_POINTS, index)
    return [replace_charge(create_diatomic(pair, factor * estimate_bond_length(pair)), charge)]


def sample_halide_pair(index: int, _rng: Generator) -> list[Atoms]:
    """Return two halide ions at one of `HALIDE_POINTS`. They repel at every distance."""
    factor, pair = get_cyclic_item(HALIDE_POINTS, index)
    frame = create_diatomic(pair, factor * estimate_bond_length(pair))
    return mark_closed_shells([replace_charge(frame, -2)])


def sample_radical_ion(index: int, rng: Generator) -> list[Atoms]:
    """Return one of `IONISED_COMPOUNDS`: at the neutral geometry on the first pass only."""
    smiles, charge = get_cyclic_item(IONISED_COMPOUNDS, index)
    molecule = draw_warm_molecule(smiles, rng)
    ion = replace_charge(molecule, charge)
    return [ion] if index < len(IONISED_COMPOUNDS) else draw_partly_relaxed_ion(ion, rng)


def sample_hydrogen_ion(index: int, rng: Generator) -> list[Atoms]:
    """Return a singly charged cluster of three to five hydrogen atoms."""
    symbols = ["H"] * draw_item((3, 3, 3, 4, 5), rng)
    return draw_partly_relaxed_ion(
        build_mixture(symbols, get_cyclic_item(CHARGES, index), rng), rng
    )


def sample_multiple_ion(index: int, rng: Generator) -> list[Atoms]:
    """Return a small molecule with one of `HIGH_CHARGES`, on its way to a Coulomb explosion."""
    smiles = get_cyclic_item(compounds.IONISABLE_MOLECULES, index)
    molecule = draw_warm_molecule(smiles, rng)
    positions = molecule.positions * rng.triangular(*EXPANSION_FACTOR_TRIANGLE)
    return [replace_charge(replace_positions(molecule, positions), draw_item(HIGH_CHARGES, rng))]
