import numpy as np
import pytest
from scipy.spatial.distance import cdist

from bondfire_training.geometry import create_frame, get_covalent_radii
from bondfire_training.sampling.edits import add_proton, attach_molecule
from bondfire_training.sampling.graphs import build_compound
from bondfire_training.sampling.molecules import sample_small_molecule
from bondfire_training.sampling.pairs import create_diatomic, sample_dense_curve
from bondfire_training.sampling.reaction_templates import create_transfer
from bondfire_training.sampling.reactions import trace_reaction
from bondfire_training.select import Candidate, extract_small_fragments, select_candidates


def test_curves_cover_all_105_element_pairs() -> None:
    rng = np.random.default_rng(0)

    formulas = {sample_dense_curve(index, rng)[0].get_chemical_formula() for index in range(105)}

    assert len(formulas) == 105


def test_the_same_seed_gives_the_same_molecule() -> None:
    [first], [second] = (sample_small_molecule(0, np.random.default_rng(1)) for _ in range(2))

    assert first.positions == pytest.approx(second.positions, abs=1e-4)


def test_protonating_ammonia_gives_ammonium() -> None:
    ion = add_proton(build_compound("N"), np.random.default_rng(0))

    assert (ion.get_chemical_formula(), ion.info["charge"]) == ("H4N", 1)


def test_an_attached_molecule_stops_at_the_requested_gap() -> None:
    water = build_compound("O")
    radii = get_covalent_radii(water)

    dimer = attach_molecule(water, water, 1.2, np.random.default_rng(0))

    gaps = cdist(dimer.positions[:3], dimer.positions[3:]) - np.add.outer(radii, radii)
    assert gaps.min() == pytest.approx(1.2)


def test_a_transfer_path_ends_with_the_new_bond() -> None:
    path = trace_reaction(create_transfer("[H:1].[H:2][Cl:3]"), np.random.default_rng(0))

    assert path[-1].get_distance(0, 1) == pytest.approx(0.76, abs=0.06)


def test_selection_keeps_the_largest_disagreement_of_each_formula() -> None:
    hydrogen, oxygen = create_diatomic(("H", "H"), 0.7), create_diatomic(("O", "O"), 1.2)
    candidates = [Candidate(hydrogen, 2.0), Candidate(hydrogen, 3.0), Candidate(oxygen, 1.0)]

    selection = select_candidates(candidates, count=2)

    assert [candidate.disagreement for candidate in selection] == [3.0, 1.0]


@pytest.mark.parametrize(("charge", "expected_formulas"), [(0, ["H2O"]), (1, [])])
def test_extracts_fragments_only_where_their_charge_is_known(
    charge: int, expected_formulas: list[str]
) -> None:
    frame = create_frame("OHHN", [[0, 0, 0], [1, 0, 0], [0, 1, 0], [0, 0, 9]], charge)

    formulas = [fragment.get_chemical_formula() for fragment in extract_small_fragments(frame)]

    assert formulas == expected_formulas
