"""What the labels of free atoms and atomic ions give."""

from dataclasses import replace

import numpy as np

from bondfire_training.fitting.batches import FREE_ATOMS
from bondfire_training.fitting.dataset import Structures
from bondfire_training.model.architecture import ELEMENT_COUNT
from bondfire_training.model.arrays import Array

# Widens an atom's gap on each side, so that the levels' width does not ionise Na and Cl at 15 Å.
LEVEL_MARGIN_EV = 0.2


def find_atom_energies(structures: Structures, charge: int) -> Array:
    """Return the energy of each element's atom with `charge` among `structures`."""
    is_match = (structures.atom_counts == 1) & (structures.charges == charge)
    atoms = structures.select_structures(np.flatnonzero(is_match))
    energies = dict(zip(atoms.elements, atoms.energies, strict=True))
    return np.array([energies[element] for element in np.arange(ELEMENT_COUNT)])


def compute_atomic_levels(structures: Structures) -> Array:
    """Return each element's ionisation energy and electron affinity, with shape (element, 2)."""
    cations, atoms, anions = (find_atom_energies(structures, charge) for charge in (1, 0, -1))
    return np.column_stack([cations - atoms, atoms - anions])


def label_free_atoms(structures: Structures) -> Structures:
    """Return FREE_ATOMS with the frontier levels that the ions among `structures` give."""
    levels = compute_atomic_levels(structures) + [LEVEL_MARGIN_EV, -LEVEL_MARGIN_EV]
    return replace(FREE_ATOMS, frontier_levels=levels)
