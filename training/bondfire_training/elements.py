"""The elements that the potential supports."""

from ase.data import atomic_numbers, covalent_radii

# The index of a symbol is its element index in the model and in the app.
ELEMENT_SYMBOLS = ("H", "C", "N", "O", "F", "P", "S", "Cl", "Br", "I", "B", "Si", "Li", "Na")
ALKALI_SYMBOLS = ("Li", "Na")
PROTON_ACCEPTOR_SYMBOLS = ("N", "O", "F", "S", "Cl", "Br", "I")


def get_covalent_radius(symbol: str) -> float:
    """Return the single-bond covalent radius in Å."""
    return float(covalent_radii[atomic_numbers[symbol]])
