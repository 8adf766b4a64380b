from itertools import combinations

import numpy as np
import pytest
from scipy.spatial.distance import cdist

from bondfire_training.geometry import compute_maximum_stretch, get_covalent_radii
from bondfire_training.sampling.clusters import sample_borane_dimer, scan_random_contact
from bondfire_training.sampling.complexes import (
    ION_PAIR_STRETCH_LIMIT,
    sample_ion_pair,
    scan_contact,
)
from bondfire_training.sampling.conformers import CHAINS, sample_relaxed_torsion
from bondfire_training.sampling.edits import add_proton, attach_molecule, dock_molecule
from bondfire_training.sampling.errors import SamplingError
from bondfire_training.sampling.graphs import build_compound, parse_smiles
from bondfire_training.sampling.ionised_molecules import sample_radical_ion
from bondfire_training.sampling.mechanisms import create_proton_relay, create_transfer
from bondfire_training.sampling.pairs import sample_dense_curve
from bondfire_training.sampling.reaction_paths import trace_reaction
from bondfire_training.sampling.scans import ALKENES, bend_substituents, sample_twisted_alkene
from bondfire_training.sampling.small_molecules import (
    sample_hot_molecule,
    sample_hot_substructure,
    sample_molecule,
)
from bondfire_training.sampling.vsepr import build_vsepr_frame
from bondfire_training.split import is_test_formula


def test_curves_cover_all_105_element_pairs() -> None:
    rng = np.random.default_rng(0)

    formulas = {sample_dense_curve(index, rng)[0].get_chemical_formula() for index in range(105)}

    assert len(formulas) == 105


def test_the_same_seed_gives_the_same_molecule() -> None:
    [first], [second] = (sample_molecule(0, np.random.default_rng(1)) for _ in range(2))

    assert first.positions == pytest.approx(second.positions, abs=1e-4)


def test_a_substructure_sample_has_the_atoms_of_the_pattern_at_its_index() -> None:
    [frame] = sample_hot_substructure(["[Cl]", "[#7]=[#8]"], 1, np.random.default_rng(0))

    assert {"N", "O"} <= set(frame.symbols)


def test_protonating_ammonia_gives_ammonium() -> None:
    ion = add_proton(build_compound("N"), np.random.default_rng(0))

    assert (ion.get_chemical_formula(), ion.info["charge"]) == ("H4N", 1)


def test_an_attached_molecule_stops_at_the_requested_gap() -> None:
    water = build_compound("O")
    radii = get_covalent_radii(water)

    dimer = attach_molecule(water, water, 1.2, np.random.default_rng(0))

    gaps = cdist(dimer.positions[:3], dimer.positions[3:]) - np.add.outer(radii, radii)
    assert gaps.min() == pytest.approx(1.2)


def test_the_monomers_of_an_ion_pair_keep_their_own_charges() -> None:
    frames = scan_contact("[NH4+]", {"H"}, "[O-]C=O", np.random.default_rng(0))

    charges = {frame.get_chemical_formula(): frame.info["charge"] for frame in frames}

    assert charges == {"CH5NO2": 0, "H4N": 1, "CHO2": -1}


def test_two_anions_have_no_scan() -> None:
    with pytest.raises(SamplingError, match="separate molecules"):
        scan_random_contact(["[F-]", "[Cl-]"], np.random.default_rng(0))


def test_the_ions_of_an_ion_pair_stay_in_contact() -> None:
    frames = sample_ion_pair(0, np.random.default_rng(0))

    assert max(map(compute_maximum_stretch, frames)) < ION_PAIR_STRETCH_LIMIT


def test_two_boranes_form_two_hydrogen_bridges() -> None:
    [frame] = sample_borane_dimer(0, np.random.default_rng(0))

    distances = frame.get_all_distances()[frame.symbols == "H"][:, frame.symbols == "B"]

    assert np.count_nonzero(distances.max(axis=1) < 1.6) == 2


def test_the_first_water_anion_has_both_of_its_bonds() -> None:
    [frame] = sample_radical_ion(1, np.random.default_rng(0))

    assert (frame.get_chemical_formula(), frame.info["charge"]) == ("H2O", -1)
    assert compute_maximum_stretch(frame) < 1.1


@pytest.mark.parametrize(
    ("formula", "charge", "expected_angles"),
    [
        ("ClF3", 0, [90, 90, 180]),
        ("ICl2", -1, [180]),
        ("BrF4", -1, [90, 90, 90, 90, 180, 180]),
        ("ClO3", -1, [109.5, 109.5, 109.5]),
    ],
)
def test_lone_pairs_shape_a_vsepr_frame(
    formula: str, charge: int, expected_angles: list[float]
) -> None:
    frame = build_vsepr_frame(formula, charge)

    angles = frame.get_angles([(a, 0, b) for a, b in combinations(range(1, len(frame)), 2)])

    assert sorted(angles) == pytest.approx(expected_angles, abs=0.1)


def test_a_transfer_path_ends_with_the_new_bond() -> None:
    path = trace_reaction(create_transfer("[H:1].[H:2][Cl:3]"), np.random.default_rng(0))

    assert path[-1].get_distance(0, 1) == pytest.approx(0.76, abs=0.06)


def test_docking_points_a_lone_pair_along_the_bond() -> None:
    chlorine, ammonia = build_compound("ClCl"), build_compound("N")

    dimer = dock_molecule(chlorine, ammonia, (0, 0), 1.0, np.random.default_rng(0))

    assert dimer.get_angle(1, 0, 2) > 150
    assert min(dimer.get_distances(0, [3, 4, 5])) > dimer.get_distance(0, 2)


def test_bending_by_a_factor_of_zero_flattens_an_amine() -> None:
    amine = bend_substituents(build_compound("NC"), parse_smiles("NC"), centre=0, factor=0)

    angle_sum = amine.get_angles([(1, 0, 2), (2, 0, 3), (3, 0, 1)]).sum()

    assert angle_sum == pytest.approx(360)


def test_a_proton_relay_without_an_acceptor_closes_a_ring() -> None:
    relay = create_proton_relay("[H:2][F:3]", ["OH"])

    assert relay.forming_bonds == ((2, 5), (4, 3))


@pytest.mark.parametrize("is_test", [True, False])
def test_a_hot_molecule_comes_from_the_requested_split(is_test: bool) -> None:
    [frame] = sample_hot_molecule(0, np.random.default_rng(0), is_test)

    assert is_test_formula(frame.symbols) == is_test


def test_a_twisted_alkene_turns_about_its_double_bond() -> None:
    *_, frame = sample_twisted_alkene(ALKENES.index("CC=CC"), np.random.default_rng(0))

    assert abs(np.sin(np.radians(frame.get_dihedral(0, 1, 2, 3)))) > 0.95


def test_a_relaxed_torsion_of_a_chain_ends_eclipsed() -> None:
    *_, frame = sample_relaxed_torsion(CHAINS.index("CC(C)CC"), np.random.default_rng(0))

    angles = np.radians(frame.get_dihedrals([(0, 1, 3, 4), (2, 1, 3, 4)]))

    assert np.cos(angles).max() == pytest.approx(1, abs=0.01)
