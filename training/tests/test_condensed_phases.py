import numpy as np
import pytest

from bondfire_training.labelling.ionic import label_frames
from bondfire_training.sampling.clusters import CONTACT_GAP_RANGE, pack_molecules
from bondfire_training.sampling.crystals import HALIDES, LATTICE_SPACINGS, build_crystal
from bondfire_training.sampling.solutions import cut_cluster, shift_proton


def build_acid_drop():
    smiles_list = ["[OH3+]", *["O"] * 8, "[Cl-]"]
    return pack_molecules(smiles_list, CONTACT_GAP_RANGE, np.random.default_rng(0))


def test_a_cluster_keeps_both_ions_and_the_requested_waters():
    assert cut_cluster(build_acid_drop(), 2).get_chemical_formula() == "H7ClO3"


def test_a_proton_shift_moves_one_hydrogen():
    drop = build_acid_drop()

    shifted_drop = shift_proton(drop, np.random.default_rng(0))

    assert list(drop.symbols[(shifted_drop.positions != drop.positions).any(axis=1)]) == ["H"]


def test_a_block_with_an_extra_anion_is_charged():
    assert build_crystal(("Cl", "Na"), (3, 3, 3), 2.8).info["charge"] == -1


@pytest.mark.parametrize("salt", sorted(set(HALIDES)))
def test_the_ion_model_gives_a_cube_nearly_the_spacing_of_the_bulk(salt):
    factors = np.linspace(0.85, 1.15, 31)
    cubes = [build_crystal(salt, (4, 4, 4), factor * LATTICE_SPACINGS[salt]) for factor in factors]

    energies = [label.energy for label in label_frames(cubes)]

    assert factors[np.argmin(energies)] == pytest.approx(1, abs=0.05)
