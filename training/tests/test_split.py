from itertools import combinations_with_replacement

import pytest
from ase.formula import Formula

from bondfire_training.elements import ELEMENT_SYMBOLS
from bondfire_training.split import is_test_formula


def test_holds_out_about_eight_percent_of_formulas() -> None:
    results = [is_test_formula(item) for item in combinations_with_replacement(ELEMENT_SYMBOLS, 4)]

    assert sum(results) / len(results) == pytest.approx(0.08, abs=0.015)


@pytest.mark.parametrize("symbols", ["NOO", "ONO", "OON"])
def test_holds_out_nitrogen_dioxide_in_any_atom_order(symbols: str) -> None:
    assert is_test_formula(symbols)


def test_never_holds_out_a_diatomic() -> None:
    assert not any(map(is_test_formula, combinations_with_replacement(ELEMENT_SYMBOLS, 2)))


def test_never_holds_out_a_formula_of_hydrogen_and_oxygen() -> None:
    assert not any(is_test_formula("H" * i + "O" * j) for i in range(12) for j in range(12))


@pytest.mark.parametrize("formula", ["C6H10", "C3H6O3", "C6H8O4", "CH3ClBr"])
def test_never_holds_out_a_guided_reaction(formula: str, monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr("bondfire_training.split.TEST_PERCENTAGE", 100)

    assert not is_test_formula(Formula(formula))
