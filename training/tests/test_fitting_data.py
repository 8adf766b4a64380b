from dataclasses import replace

import numpy as np
import pytest
from ase import Atoms

from bondfire_training.fitting.benchmark_overlap import find_benchmark_systems
from bondfire_training.fitting.compression import compress_structures
from bondfire_training.fitting.dataset import convert_frames, load_structures
from bondfire_training.fitting.differences import extract_ionisations, extract_scan_differences
from bondfire_training.fitting.manifest import find_public_set
from bondfire_training.fitting.pair_curves import fit_curve
from bondfire_training.fitting.sources import STRUCTURE_SOURCES
from bondfire_training.fitting.training_data import (
    FREE_STRUCTURE_CAPACITY,
    create_pool,
    remove_ozone_energies,
)
from bondfire_training.paths import LABEL_DIRECTORIES
from bondfire_training.sampling.collisions import create_triatomic
from bondfire_training.sampling.pairs import create_diatomic

CUTOFF = 4.4


def create_structures(formulas, config_type="molecules"):
    frames = []
    for index, formula in enumerate(formulas):
        frame = Atoms(formula, info={"energy": index, "charge": 0, "config_type": config_type})
        frame.arrays["forces"] = np.full((len(frame), 3), index)
        frames.append(frame)
    return convert_frames(frames)


def compute_morse_curve(distances):
    decay = np.exp(-2 * (distances - 1.2))
    return 5 * (decay**2 - 2 * decay), 20 * (decay - decay**2)


def fit_morse_curve():
    distances = np.array([0.9, 1.05, 1.2, 1.4, 1.75, 2.2])
    return fit_curve(distances, *compute_morse_curve(distances), CUTOFF)


def test_selected_structures_keep_their_own_atoms():
    selection = create_structures(["H2", "CH4", "H2O"]).select_structures(np.array([2, 0]))

    assert selection.forces[:, 0].tolist() == [2, 2, 2, 0, 0]


def draw_indices(structures, is_test):
    pool = create_pool(
        STRUCTURE_SOURCES[0], structures.sizes, structures.config_types, np.array(is_test)
    )
    return pool.draw_indices(FREE_STRUCTURE_CAPACITY, np.random.default_rng(0))


def test_a_batch_never_holds_a_test_structure():
    structures = create_structures(["H2", "CH4", "H2O"])

    assert set(draw_indices(structures, [False, True, False])) == {0, 2}


@pytest.mark.parametrize("config_type", ["test-dynamics", "test-molecules", "test-rotors"])
def test_every_label_of_a_test_sampler_is_held_out(config_type):
    labels = load_structures(LABEL_DIRECTORIES["dft"] / f"{config_type}.extxyz.gz")

    assert set(labels.find_test_structures()) == {True}


def test_a_batch_never_exceeds_its_capacity():
    structures = create_structures(["H2", "C20H20"])

    sizes = structures.sizes[draw_indices(structures, [False, False])]

    assert np.all(sizes.sum(axis=0) <= FREE_STRUCTURE_CAPACITY)


def test_a_public_set_with_another_checksum_is_rejected(tmp_path):
    (tmp_path / "sn2.extxyz.gz").write_bytes(b"truncated")

    with pytest.raises(ValueError, match="SHA-256"):
        find_public_set("sn2", tmp_path)


@pytest.mark.parametrize(
    ("formula", "config_type", "expected"),
    [
        ("C7H10", "pericyclic", True),
        ("C12H12", "relaxed-dimers", True),
        ("C7H10", "molecules", False),
        ("H4O2", "dimers", False),
    ],
)
def test_benchmark_systems_are_recognised_by_formula_and_type(formula, config_type, expected):
    assert find_benchmark_systems(create_structures([formula], config_type)).tolist() == [expected]


def test_a_scan_ends_where_the_formula_changes():
    structures = create_structures(["H4O2", "H4O2", "H6N2", "H6N2"], "dimers")

    coefficients = extract_scan_differences(structures).coefficients

    assert coefficients.toarray().tolist() == [[-1, 1, 0, 0], [0, 0, -1, 1]]


def test_other_config_types_form_no_scan():
    assert len(extract_scan_differences(create_structures(["H2O", "H2O"]))) == 0


def test_a_scan_gives_the_difference_of_every_two_frames():
    differences = extract_scan_differences(create_structures(["H4O2"] * 3, "dimers"))

    assert differences.energies.tolist() == [1, 2, 1]


def list_ionisations(formula, frontier_levels):
    """Return each difference of a neutral molecule as ({charge: coefficient}, energy)."""
    labels = replace(create_structures([formula]), frontier_levels=np.array([frontier_levels]))
    differences = extract_ionisations(labels)
    charges = differences.structures.charges
    return [
        ({charges[column]: row[column] for column in np.flatnonzero(row)}, energy)
        for row, energy in zip(
            differences.coefficients.toarray(), differences.energies, strict=True
        )
    ]


def test_an_ionisation_energy_leads_from_the_molecule_to_its_cation():
    assert list_ionisations("C6H6", [9.2, np.nan]) == [({0: -1, 1: 1}, 9.2)]


def test_an_electron_affinity_leads_from_the_anion_to_the_molecule():
    assert list_ionisations("C6H4O2", [np.nan, 1.9]) == [({-1: -1, 0: 1}, 1.9)]


def test_levels_outside_the_ionisation_range_give_no_difference():
    assert list_ionisations("SF6", [15.7, 0.4]) == []


def test_a_molecule_small_enough_for_dft_gives_no_ionisation():
    assert list_ionisations("NO2", [11.2, 2.3]) == []


def test_a_pair_curve_interpolates_between_its_labels():
    distances = np.linspace(0.9, 2.2)

    assert fit_morse_curve()(distances) == pytest.approx(
        compute_morse_curve(distances)[0], abs=0.02
    )


def test_a_pair_curve_rises_monotonically_to_zero():
    curve = fit_morse_curve()

    energies = curve(np.linspace(1.2, curve.x[-1]))

    assert np.all(np.diff(energies) > 0)
    assert energies[-1] == pytest.approx(0)


def compress_salt_molecule():
    frame = create_diatomic(("Na", "Cl"), 2.4)
    frame.info |= {"energy": -4.2, "multiplicity": 1}
    return compress_structures(convert_frames([frame]), np.array([0]), (0.5, 0.25))


def test_compression_scales_each_copy_by_its_factor():
    positions = compress_salt_molecule().positions

    assert np.linalg.norm(positions[1::2] - positions[::2], axis=1) == pytest.approx([1.2, 0.6])


def test_a_compressed_copy_keeps_its_ionic_charges():
    assert compress_salt_molecule().ionic_charges.tolist() == [1, -1, 1, -1]


def test_a_compressed_copy_has_no_energy_label():
    assert np.isnan(compress_salt_molecule().energies).all()


@pytest.mark.parametrize(
    ("angle_degrees", "charge", "keeps_energy"), [(117, 0, False), (117, -1, True), (60, 0, True)]
)
def test_only_neutral_open_ozone_loses_its_dft_energy(angle_degrees, charge, keeps_energy):
    frame = create_triatomic("OOO", 1.3, 1.3, angle_degrees)
    frame.info.update(charge=charge, energy=1.0)

    [energy] = remove_ozone_energies(convert_frames([frame])).energies

    assert np.isfinite(energy) == keeps_energy
