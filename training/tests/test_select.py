import numpy as np
import pytest

from bondfire_training.candidate_ranking import Candidate, select_candidates
from bondfire_training.geometry import create_frame
from bondfire_training.sampling.collisions import create_triatomic
from bondfire_training.select import draw_start_frame, extract_small_fragments

WATER = create_triatomic("HOH", 0.96, 0.96, 104)
OXYGEN_AT_HYDROGEN = create_triatomic("OHH", 1.3, 0.85, 180)


def test_prefers_the_larger_disagreement() -> None:
    candidates = [Candidate(WATER, 0.5), Candidate(OXYGEN_AT_HYDROGEN, 1.0)]

    assert select_candidates(candidates, [], count=1) == [candidates[1]]


def test_avoids_a_geometry_that_has_a_label_in_another_atom_order() -> None:
    candidates = [Candidate(WATER, 1.0), Candidate(OXYGEN_AT_HYDROGEN, 0.5)]

    assert select_candidates(candidates, [WATER[[1, 0, 2]]], count=1) == [candidates[1]]


def test_avoids_selecting_a_geometry_twice() -> None:
    candidates = [Candidate(WATER, 1.0), Candidate(WATER, 0.9), Candidate(OXYGEN_AT_HYDROGEN, 0.5)]

    assert select_candidates(candidates, [], count=2) == [candidates[0], candidates[2]]


@pytest.mark.parametrize(("charge", "expected_formulas"), [(0, ["H2O"]), (1, [])])
def test_extracts_fragments_only_where_their_charge_is_known(
    charge: int, expected_formulas: list[str]
) -> None:
    frame = create_frame("OHHN", [[0, 0, 0], [1, 0, 0], [0, 1, 0], [0, 0, 9]], charge)

    formulas = [fragment.get_chemical_formula() for fragment in extract_small_fragments(frame)]

    assert formulas == expected_formulas


@pytest.mark.parametrize("elements", [["H"], ["Cl"], ["C", "Na"]])
def test_start_frames_have_only_hydrogen_and_the_given_elements(elements: list[str]) -> None:
    rng = np.random.default_rng(0)

    symbols = {symbol for _ in range(30) for symbol in draw_start_frame(elements, rng).symbols}

    assert symbols == {"H", *elements}
