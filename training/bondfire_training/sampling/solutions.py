"""Acids, bases, salts and ions in water.

The shipped potential equilibrates a drop, and each level of theory labels the part that it affords.
"""

from collections.abc import Sequence

import numpy as np
from ase import Atoms
from numpy.random import Generator
from scipy.spatial.distance import cdist

from bondfire_training.app_scripts import record_trajectory
from bondfire_training.elements import PROTON_ACCEPTOR_SYMBOLS
from bondfire_training.geometry import get_covalent_radii, normalise_vector, replace_positions
from bondfire_training.sampling.clusters import pack_molecules
from bondfire_training.sampling.draws import draw_item, draw_weighted, get_cyclic_item
from bondfire_training.sampling.dynamics import run_dynamics
from bondfire_training.sampling.edits import mark_closed_shells
from bondfire_training.sampling.relaxation import relax_frame

# A dot separates the species of one solution. Repeats raise the share of the labels.
SMALL_ACIDS_AND_BASES = """
    Cl [OH3+].[Cl-] F [OH3+].[F-] OS(=O)(=O)O [OH3+].[O-]S(=O)(=O)O OC=O [OH3+].[O-]C=O N
    [NH4+].[OH-] Cl [OH3+].[Cl-] [OH3+].[OH-] [NH4+].[Cl-] O[N+](=O)[O-] [OH3+].[Br-] [NH4+]
    [NH3+]CC(=O)[O-] F [OH3+].[Cl-] [OH3+].[O-][N+](=O)[O-] OC(=O)O [NH4+].[O-]C=O Br S CC(=O)O
    [OH3+].[I-] OP(=O)(O)O [O-]S(=O)(=O)O C#N [O-]C(=O)[O-] O=C=O.[OH-] O=S=O OCl I
""".split()
SMALL_SALTS = """
    [Na+].[Cl-] [Na+] [Cl-] [Na+].[OH-] [Li+].[Cl-] [Li+] [Na+].[Cl-] [Li+].[OH-] [Na+].[F-]
    [Li+].[F-] [Na+].[Br-] [Na+].[O-]C=O [Li+].[Br-] [Na+].[I-] [Li+].[I-] [Na+].[OH-]
    [Na+].[O-][N+](=O)[O-] [Na+].[Cl-].[Na+] [Cl-].[Na+].[Cl-] [Na+].[O-]C(=O)O [Na+].[Na+]
    [Na+].[Cl-].Cl [Na+].[O-]S(=O)(=O)[O-] [Na+].[SH-]
""".split()
NONMETAL_SOLUTES = (
    SMALL_ACIDS_AND_BASES
    + """
    O O O O O O [OH3+] [OH3+] [OH-] [OH-] [Cl-] [F-] [Br-] [I-] CO CCO C CC(C)=O NC(N)=O c1ccccc1
    NCC(=O)O [NH3+]CC(=O)[O-] [NH3+]C(C)C(=O)[O-] [NH3+]CCC(=O)[O-] [NH3+]C(CO)C(=O)[O-] CN OO
    C[NH3+].[O-]C(C)=O C[N+](C)(C)C.[Cl-] [O-]C(C)=O [OH3+].[O-]C(C)=O [O-]S(=O)(=O)[O-] OCCO
    [O-]P(=O)(O)[O-] NC(N)=[NH2+] [O-]c1ccccc1 c1cc[nH+]cc1 [NH3+]CCS(=O)(=O)[O-] CC(=O)OC
    """.split()
)
PACKING_GAP_RANGE = (0.7, 1.1)
DROP_TEMPERATURE_RANGE_K = (280, 550)
CLUSTER_TEMPERATURE_RANGE_K = (100, 500)
DROP_DURATION_PS = 0.4
# In steps of the app's dynamics.
FRAME_INTERVAL = 100
# Of the distance from a proton's own bond to a bond with its acceptor.
PROTON_SHIFT_RANGE = (0.15, 1.0)
PROTON_SHIFT_PROBABILITY = 0.4
# A hydrogen bond is drawn with weight exp(−gap / this), in Å, so mostly among the shortest.
PROTON_GAP_SCALE = 0.08
PROTIC_IONS = "[OH3+] [OH-] [OH3+] C[OH2+] [OH3+] [NH4+] [OH3+] [F-]".split()
FRAGMENT_WATER_COUNTS = range(3, 11)
CLUSTER_RELAXATION_STEP_COUNT = 25
CLUSTER_DYNAMICS_STEP_COUNT = 25


def equilibrate_drop(solution: str, water_count: int, rng: Generator) -> list[Atoms]:
    """Return frames of the species of `solution`, in contact or some waters apart, in a drop."""
    first, *others = solution.split(".")
    smiles_list = [first] + ["O"] * water_count
    for smiles in others:
        smiles_list.insert(1 + int(rng.triangular(0, 0, water_count)), smiles)
    options = [
        *("--relax", "--duration", str(DROP_DURATION_PS)),
        *("--temperature", f"{rng.uniform(*DROP_TEMPERATURE_RANGE_K):.0f}"),
        *("--trajectory-interval", str(FRAME_INTERVAL)),
    ]
    return record_trajectory(pack_molecules(smiles_list, PACKING_GAP_RANGE, rng), options)


def find_waters(frame: Atoms) -> list[list[int]]:
    """Return the atom indices of each intact water molecule, oxygen first."""
    distances = frame.get_all_distances()
    is_hydrogen = frame.numbers == 1
    is_covalent = np.isin(list(frame.symbols), ("H", "Li", "Na"), invert=True)
    is_bonded = distances < 1.3 * np.add.outer(*[get_covalent_radii(frame)] * 2)
    waters = []
    for oxygen in np.flatnonzero(frame.symbols == "O"):
        members = [oxygen, *np.flatnonzero(is_bonded[oxygen] & is_hydrogen)]
        if len(members) == 3 and is_bonded[members][:, is_covalent].any(axis=0).sum() == 1:
            waters.append([int(index) for index in members])
    return waters


def cut_cluster(frame: Atoms, water_count: int) -> Atoms:
    """Return the solutes of `frame`, or its first water, with the nearest `water_count` waters."""
    waters = find_waters(frame)
    solute_indices = sorted(set(range(len(frame))).difference(*waters))
    centres = frame.positions[solute_indices or waters[0]]

    def compute_proximity(water: list[int]) -> float:
        return float(np.sum(1 / (1 + cdist(frame.positions[water[:1]], centres) ** 4)))

    nearest_waters = sorted(waters, key=compute_proximity, reverse=True)[:water_count]
    return frame[solute_indices + [index for water in nearest_waters for index in water]]


def shift_proton(frame: Atoms, rng: Generator) -> Atoms:
    """Move one proton part of the way along a short hydrogen bond."""
    radii = get_covalent_radii(frame)
    gaps = frame.get_all_distances() - np.add.outer(radii, radii)
    acceptors = np.flatnonzero(np.isin(list(frame.symbols), PROTON_ACCEPTOR_SYMBOLS))
    weights = {}
    for proton in np.flatnonzero(frame.numbers == 1):
        acceptor = acceptors[np.argsort(gaps[proton, acceptors])[1]]
        weights[proton, acceptor] = np.exp(-gaps[proton, acceptor] / PROTON_GAP_SCALE)
    proton, acceptor = draw_weighted(weights, rng)
    positions = frame.get_positions()
    direction = normalise_vector(positions[acceptor] - positions[proton])
    positions[proton] += rng.uniform(*PROTON_SHIFT_RANGE) * gaps[proton, acceptor] * direction
    return replace_positions(frame, positions)


def shift_some_protons(frames: list[Atoms], rng: Generator) -> list[Atoms]:
    """Apply `shift_proton` to a fraction `PROTON_SHIFT_PROBABILITY` of `frames`."""
    return [
        shift_proton(frame, rng) if rng.random() < PROTON_SHIFT_PROBABILITY else frame
        for frame in frames
    ]


def sample_solution(
    solutions: Sequence[str], water_counts: Sequence[int], index: int, rng: Generator
) -> list[Atoms]:
    """Return one cluster of any of `water_counts` from each frame of a drop."""
    frames = equilibrate_drop(get_cyclic_item(solutions, index), max(water_counts), rng)
    clusters = [cut_cluster(frame, draw_item(water_counts, rng)) for frame in frames]
    return shift_some_protons(clusters, rng)


def sample_hydrated_fragment(index: int, rng: Generator) -> list[Atoms]:
    """Return clusters around one of `PROTIC_IONS`, as in the liquid and relaxed.

    A shared proton spreads the ion's site over several atoms, which all need the ion's level.
    """
    clusters = sample_solution(PROTIC_IONS, FRAGMENT_WATER_COUNTS, index, rng)
    return clusters + [relax_frame(frame, CLUSTER_RELAXATION_STEP_COUNT) for frame in clusters]


def sample_small_solution(
    solutions: Sequence[str], atom_counts: Sequence[int], index: int, rng: Generator
) -> list[Atoms]:
    """Return two clusters of about `atom_counts` atoms: as in the liquid, and as in the gas."""
    frames = equilibrate_drop(get_cyclic_item(solutions, index), max(atom_counts) // 2, rng)
    clusters = []
    for frame in (frames[-1], draw_item(frames, rng)):
        solute_atom_count = len(cut_cluster(frame, 0))
        water_count = max(1, (draw_item(atom_counts, rng) - solute_atom_count) // 3)
        clusters.append(cut_cluster(frame, water_count))
    liquid_cluster, gas_cluster = clusters
    gas_cluster = run_dynamics(
        relax_frame(gas_cluster, CLUSTER_RELAXATION_STEP_COUNT),
        rng.uniform(*CLUSTER_TEMPERATURE_RANGE_K),
        CLUSTER_DYNAMICS_STEP_COUNT,
        rng,
    )
    return mark_closed_shells(shift_some_protons([liquid_cluster, gas_cluster], rng))
