"""Encounters of atoms and radicals with each other and with molecules."""

from collections.abc import Sequence
from itertools import product

import numpy as np
from ase import Atoms
from numpy.random import Generator

from bondfire_training.geometry import create_frame, replace_charge
from bondfire_training.sampling.draws import draw_item, draw_weighted, get_cyclic_item
from bondfire_training.sampling.edits import attach_molecule, dock_molecule
from bondfire_training.sampling.graphs import build_compound
from bondfire_training.sampling.harmonic import displace_thermally
from bondfire_training.sampling.reaction_paths import HYDROGEN_BOND_LENGTH, compute_bond_length
from bondfire_training.sampling.small_molecules import ELEMENT_WEIGHTS

# The collisions in the app's examples: each species on the left meets each on the right.
# The most frequent ones are listed several times, which raises their share of the labels.
EXAMPLE_COLLISIONS = tuple(
    pair
    for targets, projectiles in (
        ("[H][H] [OH] O=O", "[O] [H] [OH]"),
        ("[H][H] Cl ClCl", "[Cl] [H]"),
        ("[H][H] O O[O] OO", "[H] [O] [OH] O=O"),
        ("[H][H] F FF", "[F] [H]"),
        ("C [CH3] C=O [CH]=O [C-]#[O+] [CH2]", "[H] [O] [OH] O=O"),
        ("ClCl [Na]Cl [Na][Na]", "[Na] [Cl]"),
        ("[H][H] [H][H] [OH]", "[O]"),
        ("[H][H] Cl ClCl", "[Cl]"),
        ("C [CH3] FF", "[F] [CH3]"),
        ("ClCl", "[H][H] [H]"),
    )
    for pair in product(targets.split(), projectiles.split())
)
COMMON_MOLECULES = """
    [H][H] [H][H] O O N C F Cl S N#N O=O [C-]#[O+] ClCl FF C#C C=O Br [LiH] [Na]Cl
""".split()
# The first atom of each carries the unpaired electrons.
RADICALS = """
    [CH3] [CH3] [OH] [OH] [NH2] [SH] [CH2] [NH] [CH] [BH2] [SiH3] [PH2] [O]O [N]=O
""".split()
# Gaps are in Å between covalent spheres.
COLLISION_GAP_TRIANGLE = (-0.1, 0.35, 1.9)
RECOMBINATION_GAP_RANGE = (0.6, 2.6)
COLLISION_TEMPERATURE_RANGE_K = (300, 3000)
RECOMBINATION_TEMPERATURE_K = 300
# In Å. These are the inner turning points of H₂ with 4 to 0.4 eV of vibrational energy.
COMPRESSED_HYDROGEN_LENGTH_RANGE = (0.43, 0.62)
COMPRESSED_HYDROGEN_CHARGES = (0, 0, -1, -1, 1)


def draw_atom(rng: Generator) -> Atoms:
    """Return a free atom of a random element."""
    return create_frame([draw_weighted({**ELEMENT_WEIGHTS, "H": 4.0}, rng)], [[0, 0, 0]])


def collide_species(target: Atoms, projectile: Atoms, rng: Generator) -> list[Atoms]:
    """Return the two vibrating species in contact, in random orientations."""
    temperature_k = rng.uniform(*COLLISION_TEMPERATURE_RANGE_K)
    first, second = (displace_thermally(item, temperature_k, rng) for item in (target, projectile))
    return [attach_molecule(first, second, rng.triangular(*COLLISION_GAP_TRIANGLE), rng)]


def sample_example_collision(index: int, rng: Generator) -> list[Atoms]:
    """Return one of `EXAMPLE_COLLISIONS`."""
    target, projectile = map(build_compound, get_cyclic_item(EXAMPLE_COLLISIONS, index))
    return collide_species(target, projectile, rng)


def sample_atom_collision(_index: int, rng: Generator) -> list[Atoms]:
    """Return an atom of any element that hits a common molecule."""
    return collide_species(build_compound(draw_item(COMMON_MOLECULES, rng)), draw_atom(rng), rng)


def sample_compressed_hydrogen(index: int, rng: Generator) -> list[Atoms]:
    """Return H₂ at the inner turning point of a strong vibration, beside another species."""
    length = rng.uniform(*COMPRESSED_HYDROGEN_LENGTH_RANGE)
    hydrogen = create_frame("HH", [[0, 0, 0], [length, 0, 0]])
    smiles = draw_item(COMMON_MOLECULES + RADICALS, rng)
    target = build_compound(smiles) if index % 3 else draw_atom(rng)
    frame = attach_molecule(target, hydrogen, rng.triangular(*COLLISION_GAP_TRIANGLE), rng)
    return [replace_charge(frame, get_cyclic_item(COMPRESSED_HYDROGEN_CHARGES, index))]


def sample_recombination(index: int, rng: Generator) -> list[Atoms]:
    """Return a radical that faces an atom or, for every third `index`, another radical."""
    radical = build_compound(draw_item(RADICALS, rng))
    partner = draw_atom(rng) if index % 3 else build_compound(draw_item(RADICALS, rng))
    pair = dock_molecule(radical, partner, (0, 0), rng.uniform(*RECOMBINATION_GAP_RANGE), rng)
    return [displace_thermally(pair, RECOMBINATION_TEMPERATURE_K, rng)]


def create_triatomic(
    symbols: Sequence[str], first_length: float, second_length: float, angle_degrees: float
) -> Atoms:
    """Return three atoms, of which the second is at the vertex."""
    angle = np.radians(angle_degrees)
    last_position = [second_length * np.cos(angle), second_length * np.sin(angle), 0]
    return create_frame(symbols, [[first_length, 0, 0], [0, 0, 0], last_position])


def sample_hydrogen_exchange(index: int, rng: Generator) -> list[Atoms]:
    """Return H + H₂ near the exchange path, alternately near-collinear and bent."""
    order = 0.5 * 2 ** -rng.triangular(0, 0, 7)
    lengths = [compute_bond_length(HYDROGEN_BOND_LENGTH, 0.19, n) for n in (order, 1 - order)]
    angle_degrees = rng.uniform(160, 180) if index % 2 == 0 else rng.uniform(55, 160)
    first_length, second_length = rng.normal(lengths, 0.05, size=2)
    return [create_triatomic("HHH", first_length, second_length, angle_degrees)]


def sample_chain_branching(index: int, rng: Generator) -> list[Atoms]:
    """Return HO₂, alternately on its way to H + O₂ and to OH + O."""
    if index % 2 == 0:
        hydrogen_distance = rng.triangular(0.85, 1.2, 2.8)
        oxygen_distance = float(np.interp(hydrogen_distance, (1.0, 1.8), (1.33, 1.21)))
        oxygen_distance += rng.normal(0, 0.05)
    else:
        hydrogen_distance = rng.normal(0.98, 0.06)
        oxygen_distance = rng.triangular(1.25, 1.7, 3.2)
    angle_degrees = rng.triangular(40, 108, 180)
    return [create_triatomic("HOO", hydrogen_distance, oxygen_distance, angle_degrees)]
