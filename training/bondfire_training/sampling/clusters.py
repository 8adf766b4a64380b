"""Dimers, solvated molecules and ions, dense gases and salts."""

import numpy as np
from ase import Atoms
from numpy.random import Generator
from rdkit import Chem

from bondfire_training.geometry import (
    compute_maximum_stretch,
    get_covalent_radii,
    normalise_vector,
    replace_charge,
    replace_positions,
)
from bondfire_training.sampling import compounds
from bondfire_training.sampling.draws import draw_item, get_cyclic_item
from bondfire_training.sampling.edits import attach_molecule
from bondfire_training.sampling.errors import SamplingError
from bondfire_training.sampling.graphs import build_compound, parse_smiles, relax_with_force_field
from bondfire_training.sampling.harmonic import displace_thermally, draw_thermal_frames
from bondfire_training.sampling.relaxation import relax_frame, relax_restrained

# Gaps are in Å between covalent spheres: 0.9 is a hydrogen bond, 1.8 a van der Waals contact.
CONTACT_GAP_RANGE = (0.9, 1.5)
COLLISION_GAP_RANGE = (0.6, 2.0)
IONIC_GAP_RANGE = (0.2, 0.8)
DIMER_SEPARATIONS = (-0.4, 0.0, 0.4, 1.0, 2.0, 6.0)
# Distances as multiples of the sum of the covalent radii.
CONTACT_STRETCH_LIMIT = 4.5
BRIDGED_STRETCH_RATIO = 1.1
CLUSTER_TEMPERATURES_K = (50, 200, 400, 800)
STAGE_STEP_COUNT = 8
DIMER_FORCE_FIELD_STEP_COUNT = 400
ALKALI_UNIT_LIMIT = 6
SMALL_CLUSTER_ATOM_COUNTS = range(3, 13)


def pack_molecules(smiles_list: list[str], gap_range: tuple[float, float], rng: Generator) -> Atoms:
    """Return the compounds in random orientations, each in contact with the preceding ones."""
    cluster = build_compound(smiles_list[0])
    for smiles in smiles_list[1:]:
        cluster = attach_molecule(cluster, build_compound(smiles), rng.uniform(*gap_range), rng)
    return cluster


def draw_relaxing_frames(cluster: Atoms, stage_count: int, rng: Generator) -> list[Atoms]:
    """Return thermal frames after each of `stage_count` partial relaxations."""
    frames = []
    for _ in range(stage_count):
        cluster = relax_frame(cluster, STAGE_STEP_COUNT)
        frames += draw_thermal_frames(cluster, CLUSTER_TEMPERATURES_K, rng)
    return frames


def separate_dimer(dimer: Atoms, host_atom_count: int) -> list[Atoms]:
    """Return `dimer` with its centres moved apart by each of `DIMER_SEPARATIONS`."""
    is_guest = np.arange(len(dimer)) >= host_atom_count
    axis = dimer.positions[is_guest].mean(axis=0) - dimer.positions[~is_guest].mean(axis=0)
    unit_shift = np.outer(is_guest, normalise_vector(axis))
    return [replace_positions(dimer, dimer.positions + s * unit_shift) for s in DIMER_SEPARATIONS]


def scan_dimer(packed_dimer: Atoms, host: Atoms, rng: Generator) -> list[Atoms]:
    """Return the separation of the relaxed dimer, two thermal frames and the monomers."""
    dimer = relax_frame(packed_dimer, 3 * STAGE_STEP_COUNT)
    if compute_maximum_stretch(dimer) > CONTACT_STRETCH_LIMIT:
        raise SamplingError(f"{dimer.symbols} relaxed to separate molecules")
    thermal_frames = [displace_thermally(frame, 300, rng) for frame in (packed_dimer, dimer)]
    guest_charge = dimer.info["charge"] - host.info["charge"]
    parts = (
        replace_charge(dimer[: len(host)], host.info["charge"]),
        replace_charge(dimer[len(host) :], guest_charge),
    )
    monomers = [part for part in parts if len(part) > 1]
    scan = separate_dimer(dimer, len(host))
    # The last frame would isolate a monatomic ion, on which AIMNet2 is off by up to 0.7 eV.
    if len(monomers) < len(parts):
        scan.pop()
    return scan + thermal_frames + monomers


def scan_random_contact(smiles_list: list[str], rng: Generator) -> list[Atoms]:
    """Return the scan of two compounds that start in random orientations."""
    packed_dimer = pack_molecules(smiles_list, CONTACT_GAP_RANGE, rng)
    return scan_dimer(packed_dimer, build_compound(smiles_list[0]), rng)


def sample_dimer(_index: int, rng: Generator) -> list[Atoms]:
    """Return the scan of two neutral molecules."""
    return scan_random_contact([draw_item(compounds.DIMER_PARTNERS, rng) for _ in range(2)], rng)


def sample_relaxed_dimer(_index: int, rng: Generator) -> list[Atoms]:
    """Return a scan from a true minimum, which a stacked dimer takes hundreds of steps to reach."""
    smiles_list = [draw_item(compounds.ORGANIC_DIMER_PARTNERS, rng) for _ in range(2)]
    packed_dimer = pack_molecules(smiles_list, CONTACT_GAP_RANGE, rng)
    graph = parse_smiles(".".join(smiles_list))
    # `graph` lists both molecules' heavy atoms before any hydrogen.
    atom_order = [index for fragment in Chem.GetMolFrags(graph) for index in fragment]
    graph = Chem.RenumberAtoms(graph, atom_order)
    dimer = relax_with_force_field(packed_dimer, graph, DIMER_FORCE_FIELD_STEP_COUNT)
    return separate_dimer(dimer, len(build_compound(smiles_list[0])))


def sample_complex(_index: int, rng: Generator) -> list[Atoms]:
    """Return the scan of an ionic, halogen-bonded or donor-acceptor complex."""
    partner_lists = (compounds.COMPLEX_PARTNERS, compounds.SMALL_BASES)
    return scan_random_contact([draw_item(partners, rng) for partners in partner_lists], rng)


def sample_water_cluster(_index: int, rng: Generator) -> list[Atoms]:
    """Return a molecule or an ion with one to nine water molecules."""
    water_count = int(rng.triangular(1, 1, 10))
    smiles_list = [draw_item(compounds.SOLUTES, rng)] + ["O"] * water_count
    return draw_relaxing_frames(pack_molecules(smiles_list, CONTACT_GAP_RANGE, rng), 3, rng)


def sample_dense_gas(_index: int, rng: Generator) -> list[Atoms]:
    """Return two to six hot closed-shell molecules in collision."""
    gases = [draw_item(compounds.GASES, rng) for _ in range(2)]
    smiles_list = [draw_item(gases, rng) for _ in range(rng.integers(2, 7))]
    cluster = pack_molecules(smiles_list, COLLISION_GAP_RANGE, rng)
    return [displace_thermally(cluster, rng.uniform(200, 1500), rng)]


def pack_salt(ion_count: int, ligand_count: int, rng: Generator) -> Atoms:
    """Return alternating alkali cations and anions, surrounded by neutral ligands."""
    ion_kinds = (compounds.ALKALI_CATIONS, compounds.ANIONS)
    ions = [draw_item(ion_kinds[index % 2], rng) for index in range(ion_count)]
    ligands = [draw_item(compounds.LIGANDS, rng) for _ in range(ligand_count)]
    return pack_molecules(ions + ligands, IONIC_GAP_RANGE, rng)


def sample_salt(_index: int, rng: Generator) -> list[Atoms]:
    """Return a dry salt cluster, or a solvated alkali ion or ion pair."""
    if rng.random() < 0.4:
        return draw_relaxing_frames(pack_salt(int(rng.integers(3, 11)), 0, rng), 2, rng)
    cluster = pack_salt(int(rng.integers(1, 3)), int(rng.integers(1, 7)), rng)
    if cluster.info["charge"] > 0 and rng.random() < 0.5:
        anion = build_compound(draw_item(compounds.ANIONS, rng))
        cluster = attach_molecule(cluster, anion, rng.uniform(*CONTACT_GAP_RANGE), rng)
    return draw_relaxing_frames(cluster, 2, rng)


def draw_warm_cluster(cluster: Atoms, rng: Generator) -> list[Atoms]:
    """Return one warm frame of `cluster` after a relaxation of random length."""
    relaxed_cluster = relax_frame(cluster, int(rng.integers(1, 5)) * STAGE_STEP_COUNT)
    return [displace_thermally(relaxed_cluster, draw_item(CLUSTER_TEMPERATURES_K, rng), rng)]


def sample_small_salt(index: int, rng: Generator) -> list[Atoms]:
    """Return one frame of a salt cluster or solvated ion that is small enough for DFT."""
    sizes = ((1, 1), (2, 1), (3, 0), (1, 2), (2, 2), (4, 0), (1, 1), (2, 1), (1, 3), (2, 3), (1, 4))
    return draw_warm_cluster(pack_salt(*get_cyclic_item(sizes, index), rng), rng)


def sample_small_water_cluster(index: int, rng: Generator) -> list[Atoms]:
    """Return one frame of a molecule or an ion with one or two water molecules."""
    solute = get_cyclic_item(compounds.SOLUTES, index)
    smiles_list = [solute] + ["O"] * draw_item((1, 1, 2), rng)
    return draw_warm_cluster(pack_molecules(smiles_list, CONTACT_GAP_RANGE, rng), rng)


def sample_borane_dimer(index: int, rng: Generator) -> list[Atoms]:
    """Return one frame of borane as it forms hydrogen bridges to another hydride."""
    partner = get_cyclic_item(compounds.BRIDGING_HYDRIDES, index)
    dimer = pack_molecules(["B", partner], IONIC_GAP_RANGE, rng)
    centres = (0, len(build_compound("B")))
    distance = BRIDGED_STRETCH_RATIO * get_covalent_radii(dimer)[list(centres)].sum()
    # From a random orientation, a free relaxation rarely finds the bridges.
    bridged = relax_restrained(dimer, 2 * STAGE_STEP_COUNT, {centres: distance}, unpaired_count=0)
    return draw_warm_cluster(bridged.frame, rng)


def build_alkali_cluster(rng: Generator) -> Atoms:
    """Return alkali atoms or compounds in contact: mostly of one kind, sometimes with a ligand."""
    unit = draw_item(compounds.ALKALI_CLUSTER_UNITS, rng)
    last_units = ([unit], [unit], compounds.ALKALI_CLUSTER_UNITS, compounds.CATION_LIGANDS)
    smiles_list = [unit] * int(rng.integers(1, ALKALI_UNIT_LIMIT))
    smiles_list.append(draw_item(draw_item(last_units, rng), rng))
    return pack_molecules(smiles_list, IONIC_GAP_RANGE, rng)


def sample_alkali_cluster(_index: int, rng: Generator) -> list[Atoms]:
    """Return thermal frames of an alkali cluster."""
    return draw_relaxing_frames(build_alkali_cluster(rng), 2, rng)


def sample_small_alkali_cluster(_index: int, rng: Generator) -> list[Atoms]:
    """Return one frame of a cluster that is small enough for DFT."""
    while True:
        cluster = build_alkali_cluster(rng)
        if len(cluster) in SMALL_CLUSTER_ATOM_COUNTS:
            return draw_warm_cluster(cluster, rng)
