"""The test split. A formula is held out of every source, or of none."""

import zlib
from collections import Counter
from collections.abc import Iterable

from ase.formula import Formula

TEST_PERCENTAGE = 8
HALOGEN_SYMBOLS = ("F", "Cl", "Br", "I")

# Reactants, intermediates and products of the guided Diels-Alder reaction and lactide formation.
GUIDED_REACTION_COMPOSITIONS = [
    Formula(formula).count()
    for formula in ("C2H4", "C4H6", "C6H10", "C3H6O3", "C6H12O6", "C6H10O5", "C6H8O4")
]


def is_guided_reaction_composition(counts: Counter[str]) -> bool:
    """Return whether `counts` belongs to the guided water, SN2, Diels-Alder or lactide reaction."""
    halogen_count = sum(counts[symbol] for symbol in HALOGEN_SYMBOLS)
    is_methyl_halide = counts["C"] == 1 and counts["H"] == 3 and counts.total() == 4 + halogen_count
    is_water_formation = set(counts) <= {"H", "O"}
    return is_water_formation or is_methyl_halide or dict(counts) in GUIDED_REACTION_COMPOSITIONS


def is_test_formula(symbols: Iterable[str]) -> bool:
    """Return whether frames with these atoms, in any order and at any charge, are held out."""
    counts = Counter(symbols)
    if counts.total() <= 2 or is_guided_reaction_composition(counts):
        return False
    formula = "".join(f"{symbol}{count}" for symbol, count in sorted(counts.items()))
    return zlib.crc32(formula.encode()) % 100 < TEST_PERCENTAGE
