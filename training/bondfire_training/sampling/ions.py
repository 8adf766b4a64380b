"""Families of molecular ions, and the fragments whose ionisation energies train the levels."""

from ase import Atoms
from numpy.random import Generator

from bondfire_training.sampling import compounds, molecules, small_molecules
from bondfire_training.sampling.clusters import CONTACT_GAP_RANGE, pack_molecules, pack_salt
from bondfire_training.sampling.draws import draw_item, get_cyclic_item
from bondfire_training.sampling.edits import attach_molecule
from bondfire_training.sampling.graphs import (
    build_compound,
    build_conformer,
    grow_graph,
    parse_smiles,
)
from bondfire_training.sampling.harmonic import displace_thermally, draw_thermal_frames
from bondfire_training.sampling.relaxation import relax_frame
from bondfire_training.sampling.vsepr import sample_vsepr_compound

# Substituents replace the hydrogens of these.
PARENT_IONS = """
    [NH4+] C[NH3+] C[NH2+]C C[NH+](C)C C[N+](C)(C)C C[OH2+] C[OH+]C C[SH+]C C[PH3+] C=[NH2+]
    NC(N)=[NH2+] NC=[NH2+] c1cc[nH+]cc1 C[n+]1ccccc1 c1c[nH+]c[nH]1 C[CH+]C C[C+](C)C C=C[CH2+]
    CC#[O+] CC=[OH+] CC#[NH+] C[N+]#N [CH2+]c1ccccc1 [NH3+]c1ccccc1 OC=[OH+] N[NH3+] C[S+](C)C
    C[O-] CC[O-] C[S-] [O-]C=O CC(=O)[O-] CC(=O)[O-] CS(=O)(=O)[O-] OS(=O)(=O)[O-] OS(=O)[O-]
    OP(=O)(O)[O-] OP(=O)([O-])[O-] [O-]c1ccccc1 C=C[O-] C#[C-] [CH2-]C#N C[NH-] [NH-]C=O [BH4-]
    O[B-](O)(O)O F[BH-](F)F c1cc[n-]c1 c1cc[cH-]c1 OC(=O)[O-] O[O-] O[Si](O)(O)[O-]
    [O-]C(=O)CC(=O)[O-] [NH3+]CC[NH3+]
""".split()
INORGANIC_IONS = """
    [Li+] [Li+] [Na+] [Na+] [Na+] [NH4+] [OH3+] [OH3+] [F-] [Cl-] [Cl-] [Br-] [I-] [OH-] [OH-]
    [SH-] [C-]#N [O-]N=O [O-][N+](=O)[O-] [O-]Cl [O-][Cl+][O-] [O-][Cl+2]([O-])[O-] N#C[S-]
    [O-][Cl+3]([O-])([O-])[O-] [O-][Br+2]([O-])[O-] [O-]I(=O)=O F[B-](F)(F)F [N-]=[N+]=[N-]
    N#C[O-] [O-]S(=O)(=O)[O-] [O-]C(=O)[O-] [O-]S(=O)[O-] [O+]#N O=[N+]=O [NH2-] [PH4+] [SH3+]
    [CH3+] [CH3-] [BH4-] [O][O-]
""".split()
ATOMIC_IONS = "[Na+] [Na+] [Li+] [F-] [Cl-] [Cl-] [Br-] [I-]".split()
POLAR_MOLECULES = "O N P S Cl O=S=O O=S=O O=C=O C=O C#N CO CCl O=S(=O)=O CS(C)=O".split()
ION_GAP_RANGE = (0.6, 1.35)
ION_ATOM_LIMIT = 20
ION_TEMPERATURES_K = (60, 400, 1200)
ION_TEMPERATURE_RANGE_K = (300, 2500)
FRAGMENT_TEMPERATURE_RANGE_K = (20, 700)
WATER_COUNTS = (0, 0, 0, 1, 2, 3, 4, 6)
RELAXATION_STEP_COUNT = 6


def build_organic_ion(index: int, rng: Generator) -> Atoms:
    """Return one of `PARENT_IONS` with up to two substituents, roughly relaxed."""
    parent = parse_smiles(get_cyclic_item(PARENT_IONS, index))
    substituent_count = int(rng.integers(3))
    graph = grow_graph(parent, substituent_count, ION_ATOM_LIMIT, molecules.ORGANIC_WEIGHTS, rng)
    return relax_frame(build_conformer(graph, rng), RELAXATION_STEP_COUNT)


def sample_organic_ion(index: int, rng: Generator) -> list[Atoms]:
    """Return thermal frames of a molecular ion."""
    return draw_thermal_frames(build_organic_ion(index, rng), ION_TEMPERATURES_K, rng)


def build_hydrated_ion(index: int, rng: Generator) -> Atoms:
    """Return one of `INORGANIC_IONS`, bare or with a few water molecules."""
    frame = build_compound(get_cyclic_item(INORGANIC_IONS, index))
    # A bare atom has DFT labels.
    for _ in range(max(draw_item(WATER_COUNTS, rng), len(frame) == 1)):
        frame = attach_molecule(frame, build_compound("O"), CONTACT_GAP_RANGE[0], rng)
    return relax_frame(frame, 3 * RELAXATION_STEP_COUNT)


def sample_molecules_among_ions(index: int, rng: Generator) -> list[Atoms]:
    """Return two warm molecules in contact with a few atomic ions of either sign."""
    species = [get_cyclic_item(POLAR_MOLECULES, index), draw_item(POLAR_MOLECULES, rng)]
    species += [draw_item(ATOMIC_IONS, rng) for _ in range(rng.integers(2, 5))]
    frame = pack_molecules(species, ION_GAP_RANGE, rng)
    return [displace_thermally(frame, rng.uniform(*ION_TEMPERATURE_RANGE_K), rng)]


def sample_fragment(index: int, rng: Generator) -> list[Atoms]:
    """Return an ion, a molecule, a radical or a salt, each kind in turn."""
    builders = (
        build_organic_ion,
        build_hydrated_ion,
        lambda _, rng: build_conformer(molecules.draw_graph(rng), rng),
        build_organic_ion,
        build_hydrated_ion,
        lambda index, _: build_compound(get_cyclic_item(compounds.COMMON_FRAGMENTS, index)),
        lambda index, rng: small_molecules.sample_radical(index, rng)[0],
        lambda index, rng: sample_vsepr_compound(index, rng)[0],
        lambda _, rng: relax_frame(pack_salt(int(rng.integers(2, 6)), 0, rng), 20),
    )
    kind_index, builder_index = divmod(index, len(builders))
    frame = builders[builder_index](kind_index, rng)
    return [displace_thermally(frame, rng.uniform(*FRAGMENT_TEMPERATURE_RANGE_K), rng)]
