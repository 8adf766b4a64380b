"""PySCF molecules, with each element's basis parsed only once."""

from functools import cache

import numpy as np
from ase import Atoms
from pyscf import gto, scf

from bondfire_training.geometry import FloatArray, count_electrons, create_frame


@cache
def load_basis(basis_name: str, symbol: str) -> object:
    """Return the parsed basis of one element."""
    return gto.basis.load(basis_name, symbol)


def create_molecule(frame: Atoms, basis_name: str) -> gto.Mole:
    """Return `frame` as a PySCF molecule, with the def2 core potential on iodine."""
    return gto.M(
        atom=list(zip(frame.symbols, frame.positions, strict=True)),
        basis={symbol: load_basis(basis_name, symbol) for symbol in frame.symbols},
        ecp={"I": "def2-tzvp"} if "I" in frame.get_chemical_symbols() else None,
        charge=int(frame.info["charge"]),
        spin=count_electrons(frame) % 2,
        verbose=0,
    )


@cache
def guess_atomic_orbitals(basis_name: str, symbol: str) -> FloatArray:
    """Return C such that CCᵀ is the density matrix of one spin of the spherical neutral atom."""
    atom = create_molecule(create_frame([symbol], [[0, 0, 0]]), basis_name)
    eigenvalues, eigenvectors = np.linalg.eigh(np.asarray(scf.hf.init_guess_by_minao(atom)) / 2)
    is_occupied = eigenvalues > 1e-8
    return np.asarray(eigenvectors[:, is_occupied] * np.sqrt(eigenvalues[is_occupied]))
