import re
from itertools import combinations

import pytest

from bondfire_training.library.geometries import generate_geometry
from bondfire_training.library.graphs import (
    compute_cip_labels,
    has_bonds_of,
    has_stereochemistry_of,
    parse_smiles,
)
from bondfire_training.library.tables import read_entries, read_geometries

ENTRIES = read_entries()
GEOMETRIES = read_geometries()
SMILES_BY_NAME = {entry.names[0]: entry.smiles for entry in ENTRIES}


def list_mismatches(is_match):
    return [
        smiles for smiles, frame in GEOMETRIES.items() if not is_match(frame, parse_smiles(smiles))
    ]


def test_committed_geometries_have_the_bonds_of_their_smiles():
    assert list_mismatches(has_bonds_of) == []


def test_committed_geometries_have_the_stereochemistry_of_their_smiles():
    assert list_mismatches(has_stereochemistry_of) == []


def test_a_mirror_image_has_other_stereochemistry():
    frame = GEOMETRIES[SMILES_BY_NAME["Alanine"]].copy()
    frame.positions *= -1

    assert not has_stereochemistry_of(frame, parse_smiles(SMILES_BY_NAME["Alanine"]))


def test_cip_labels_in_names_are_those_of_the_smiles():
    mismatched_names = [
        name
        for entry in ENTRIES
        for name in entry.names
        if (labels := re.findall(r"[(,](?:\d+a?)?([RSEZ])(?=[,)])", name))
        and sorted(labels) != sorted(compute_cip_labels(parse_smiles(entry.smiles)).values())
    ]

    assert mismatched_names == []


@pytest.mark.parametrize(
    ("name", "expected_angles"),
    [
        ("Carbon dioxide", [180]),
        ("Triiodide", [180]),
        ("Water", [104.5]),
        ("Sulfur dioxide", [119]),
        ("Boron trifluoride", [120] * 3),
        ("Ammonia", [107] * 3),
        ("Sulfite", [106] * 3),
        ("Chlorine trifluoride", [90, 90, 180]),
        ("Sulfate", [109.5] * 6),
        ("Sulfur tetrafluoride", [90] * 4 + [120, 180]),
        ("Tetrachloroiodate", [90] * 4 + [180] * 2),
        ("Phosphorus pentachloride", [90] * 6 + [120] * 3 + [180]),
        ("Bromine pentafluoride", [90] * 8 + [180] * 2),
        ("Sulfur hexafluoride", [90] * 12 + [180] * 3),
    ],
)
def test_vsepr_species_has_its_shape(name, expected_angles):
    frame = GEOMETRIES[SMILES_BY_NAME[name]]
    centre, *ligands = frame.get_all_distances().sum(axis=0).argsort()

    angles = [frame.get_angle(first, centre, last) for first, last in combinations(ligands, 2)]

    assert sorted(angles) == pytest.approx(expected_angles, abs=5)


def test_a_long_alkane_is_generated_all_anti():
    frame = generate_geometry("CCCCCCCC")

    dihedrals = [frame.get_dihedral(*range(first, first + 4)) for first in range(5)]

    assert dihedrals == pytest.approx([180] * 5, abs=2)


def test_a_salt_is_generated_as_a_contact_ion_pair():
    assert generate_geometry("[Na+].[Cl-]").get_distance(0, 1) == pytest.approx(2.36, abs=0.15)


def test_hydrogen_peroxide_is_skewed():
    dihedral = GEOMETRIES[SMILES_BY_NAME["Hydrogen peroxide"]].get_dihedral(2, 0, 1, 3)

    assert 100 < min(dihedral, 360 - dihedral) < 135
