import numpy as np
import pytest

from bondfire_training.fitting.formal_charges import estimate_formal_charges
from bondfire_training.fitting.lewis import assign_formal_charges
from bondfire_training.geometry import create_frame
from bondfire_training.sampling.graphs import build_compound
from bondfire_training.sampling.pairs import create_diatomic


def list_charged_atoms(smiles):
    frame = build_compound(smiles)
    charges = estimate_formal_charges(frame)
    return [(frame.symbols[index], charges[index]) for index in np.flatnonzero(charges)]


@pytest.mark.parametrize(
    ("smiles", "expected"),
    [
        ("c1cc[nH+]cc1", [("N", 1)]),
        ("CC[O-]", [("O", -1)]),
        ("F[B-](F)(F)F", [("B", -1)]),
        ("[Na]Cl", [("Na", 1), ("Cl", -1)]),
    ],
)
def test_an_ion_has_its_textbook_charge(smiles, expected):
    assert list_charged_atoms(smiles) == expected


@pytest.mark.parametrize(
    ("smiles", "expected"),
    [("[O-]C=O", ("C", -1)), ("NC(N)=[NH2+]", ("C", 1)), ("[O-]S(=O)(=O)[O-]", ("S", -2))],
)
def test_a_resonant_ion_has_its_charge_on_the_central_atom(smiles, expected):
    assert list_charged_atoms(smiles) == [expected]


@pytest.mark.parametrize("smiles", ["C[N+](=O)[O-]", "[C-]#[O+]", "[BH3-][NH3+]"])
def test_bonded_opposite_charges_cancel(smiles):
    assert list_charged_atoms(smiles) == []


def test_a_central_proton_splits_the_charge():
    bifluoride = create_frame("FHF", [[0, 0, -1.14], [0, 0, 0], [0, 0, 1.14]], charge=-1)

    assert estimate_formal_charges(bifluoride) == pytest.approx([-0.5, 0, -0.5])


def test_distant_atoms_are_no_ion_pair():
    assert estimate_formal_charges(create_diatomic(("Na", "H"), 6.0)) is None


def test_stretched_dinitrogen_tetroxide_is_no_ion_pair():
    frame = build_compound("[O-][N+](=O)[N+](=O)[O-]")
    frame.set_distance(1, 3, 2.2, fix=0, indices=[3, 4, 5])

    assert estimate_formal_charges(frame) is None


def test_a_zwitterion_keeps_both_charges():
    assert list_charged_atoms("C[N+](C)(C)CC(=O)[O-]") == [("N", 1), ("C", -1)]


def test_ammonium_and_chloride_are_an_ion_pair():
    bonds = tuple((hydrogen, 0) for hydrogen in range(1, 5))

    charges = assign_formal_charges(("N", "H", "H", "H", "H", "Cl"), bonds, 0)

    assert charges.tolist() == [1, 0, 0, 0, 0, -1]
