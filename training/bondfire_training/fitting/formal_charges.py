"""Formal charges from coordinates. They teach the charge stage where a closed shell's ions are."""

import numpy as np
from ase import Atoms
from scipy.sparse.csgraph import connected_components
from scipy.spatial.distance import cdist

from bondfire_training.elements import ALKALI_SYMBOLS, PROTON_ACCEPTOR_SYMBOLS
from bondfire_training.fitting.lewis import Bond, assign_formal_charges
from bondfire_training.geometry import get_covalent_radii
from bondfire_training.model.arrays import Array

# Gaps are in Å between covalent spheres.
HEAVY_BOND_GAP_LIMIT = 0.45
HYDROGEN_BOND_GAP_LIMIT = 0.5
# A proton belongs wholly to its nearest atom when the next is this much farther.
PROTON_SHARING_RANGE = 0.6
# Opposite ions that no chain of such contacts joins may be two radicals instead.
CONTACT_GAP_LIMIT = 1.4


def find_bonds(symbols: tuple[str, ...], gaps: Array) -> tuple[list[Bond], dict[int, int]]:
    """Return the covalent bonds between heavy atoms, and the atom that each hydrogen belongs to."""
    is_alkali = np.array([symbol in ALKALI_SYMBOLS for symbol in symbols])
    is_hydrogen = np.array([symbol == "H" for symbol in symbols])
    is_heavy = ~is_alkali & ~is_hydrogen
    is_bonded = np.tril(gaps < HEAVY_BOND_GAP_LIMIT) & np.outer(is_heavy, is_heavy)
    covalent_gaps = np.where(is_alkali, np.inf, gaps)
    owners = covalent_gaps.argmin(axis=1)
    is_owned = is_hydrogen & (covalent_gaps.min(axis=1) < HYDROGEN_BOND_GAP_LIMIT)
    heavy_bonds = [(first, second) for first, second in np.argwhere(is_bonded).tolist()]
    return heavy_bonds, {int(atom): int(owners[atom]) for atom in np.flatnonzero(is_owned)}


def compute_proton_share(gap_difference: float) -> float:
    """Return the farther atom's share: ½ at equal gaps, and smoothly 0 at the sharing range."""
    position = max(0.0, 0.5 - gap_difference / (2 * PROTON_SHARING_RANGE))
    return position**2 * (3 - 2 * position)


def estimate_formal_charges(frame: Atoms) -> Array | None:
    """Return the formal charges of a closed shell, fractional where a proton is shared."""
    symbols = tuple(frame.get_chemical_symbols())
    radii = get_covalent_radii(frame)
    gaps = cdist(frame.positions, frame.positions) - np.add.outer(radii, radii)
    np.fill_diagonal(gaps, np.inf)
    heavy_bonds, owners = find_bonds(symbols, gaps)

    def assign_for_owners(hydrogen_owners: dict[int, int]) -> Array | None:
        bonds = {*heavy_bonds, *((max(bond), min(bond)) for bond in hydrogen_owners.items())}
        charges = assign_formal_charges(symbols, tuple(sorted(bonds)), int(frame.info["charge"]))
        return None if charges is None else charges.astype(float)

    if (whole_charges := assign_for_owners(owners)) is None:
        return None
    has_counter_ions = whole_charges.min() < 0 < whole_charges.max()
    if has_counter_ions and connected_components(gaps < CONTACT_GAP_LIMIT)[0] > 1:
        return None

    charges = whole_charges.copy()
    is_acceptor = np.array([symbol in PROTON_ACCEPTOR_SYMBOLS for symbol in symbols])
    for proton, owner in owners.items():
        differences = gaps[proton] - gaps[proton, owner]
        is_candidate = is_acceptor & np.isfinite(gaps[owner]) & (gaps[owner] > HEAVY_BOND_GAP_LIMIT)
        for acceptor in np.flatnonzero(is_candidate & (differences < PROTON_SHARING_RANGE)):
            moved_charges = assign_for_owners(owners | {proton: int(acceptor)})
            if moved_charges is not None:
                share = compute_proton_share(differences[acceptor])
                charges += share * (moved_charges - whole_charges)
    return charges
