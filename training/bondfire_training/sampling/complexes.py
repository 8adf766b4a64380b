"""Molecules and ions that meet at chosen atoms, such as the two ends of a hydrogen bond."""

from collections.abc import Collection
from itertools import compress, product

from ase import Atoms
from numpy.random import Generator

from bondfire_training.geometry import compute_maximum_stretch
from bondfire_training.sampling import compounds
from bondfire_training.sampling.clusters import CONTACT_GAP_RANGE, scan_dimer
from bondfire_training.sampling.draws import draw_item, get_cyclic_item
from bondfire_training.sampling.edits import dock_molecule, mark_closed_shells
from bondfire_training.sampling.errors import SamplingError
from bondfire_training.sampling.graphs import build_compound
from bondfire_training.sampling.harmonic import COLD_TEMPERATURE_K, displace_thermally
from bondfire_training.sampling.relaxation import relax_frame

SMALL_COMPLEX_ATOM_LIMIT = 9
# AIMNet2 lets the charges of distant ions leak into each other.
ION_PAIR_STRETCH_LIMIT = 2.2
# A scan starts with the frames around its minimum.
BOUND_FRAME_COUNT = 3
CATION_GAP_TRIANGLE = (-0.3, 0.2, 2.5)
CATION_RELAXATION_STEP_COUNT = 30


def draw_atom_index(frame: Atoms, symbols: Collection[str], rng: Generator) -> int:
    """Return the index of a random atom of one of `symbols`."""
    return draw_item([index for index, item in enumerate(frame.symbols) if item in symbols], rng)


def scan_contact(
    donor_smiles: str, donor_symbols: Collection[str], acceptor_smiles: str, rng: Generator
) -> list[Atoms]:
    """Return the scan of an acceptor's first atom towards a donor atom of `donor_symbols`."""
    donor, acceptor = build_compound(donor_smiles), build_compound(acceptor_smiles)
    contact = (draw_atom_index(donor, donor_symbols, rng), 0)
    dimer = dock_molecule(donor, acceptor, contact, rng.uniform(*CONTACT_GAP_RANGE), rng)
    return scan_dimer(dimer, donor, rng)


def sample_ion_pair(_index: int, rng: Generator) -> list[Atoms]:
    """Return a molecular cation with an anion at one of its hydrogens."""
    cation = draw_item(compounds.MOLECULAR_CATIONS, rng)
    frames = scan_contact(cation, {"H"}, draw_item(compounds.COUNTER_ANIONS, rng), rng)
    is_in_contact = [compute_maximum_stretch(frame) < ION_PAIR_STRETCH_LIMIT for frame in frames]
    if not all(is_in_contact[:BOUND_FRAME_COUNT]):
        raise SamplingError(f"{frames[0].symbols} relaxed to separate ions")
    return list(compress(frames, is_in_contact))


def sample_hydrogen_bond(_index: int, rng: Generator) -> list[Atoms]:
    """Return a neutral hydrogen-bond donor with a base or an anion."""
    acceptor = draw_item(compounds.LEWIS_BASES + compounds.COUNTER_ANIONS, rng)
    return scan_contact(draw_item(compounds.HYDROGEN_BOND_DONORS, rng), {"H"}, acceptor, rng)


def sample_halogen_bond(_index: int, rng: Generator) -> list[Atoms]:
    """Return a base on the extension of a bond to chlorine, bromine or iodine."""
    donor = draw_item(compounds.HALOGEN_BOND_DONORS, rng)
    return scan_contact(donor, {"Cl", "Br", "I"}, draw_item(compounds.LEWIS_BASES, rng), rng)


def sample_small_complex(index: int, rng: Generator) -> list[Atoms]:
    """Return one bound frame of an ion pair, hydrogen bond or halogen bond that suits DFT."""
    sample_scan = get_cyclic_item(
        (sample_ion_pair, sample_hydrogen_bond, sample_halogen_bond), index
    )
    while True:
        frame = draw_item(sample_scan(index, rng)[:BOUND_FRAME_COUNT], rng)
        if len(frame) <= SMALL_COMPLEX_ATOM_LIMIT:
            return mark_closed_shells([displace_thermally(frame, COLD_TEMPERATURE_K, rng)])


def sample_cation_complex(index: int, rng: Generator) -> list[Atoms]:
    """Return an alkali cation at a ligand: relaxed on the first pass, then at any distance."""
    pairs = list(product(compounds.CATION_LIGANDS, compounds.ALKALI_CATIONS))
    ligand, cation = map(build_compound, get_cyclic_item(pairs, index))
    frame = dock_molecule(ligand, cation, (0, 0), rng.triangular(*CATION_GAP_TRIANGLE), rng)
    if index < len(pairs):
        frame = relax_frame(frame, CATION_RELAXATION_STEP_COUNT)
    return mark_closed_shells([displace_thermally(frame, COLD_TEMPERATURE_K, rng)])
