"""Construction and convergence of ωB97M solvers."""

from functools import cache

import numpy as np
from ase import Atoms
from pyscf import dft, gto, scf

from bondfire_training.geometry import FloatArray
from bondfire_training.labelling.quadrature import TabulatedQuadrature

# ωB97M-D3(BJ) is ωB97M-V with D3(BJ) in place of the non-local correlation term.
FUNCTIONAL = "wb97m-v"
AUXILIARY_BASIS = "def2-universal-jkfit"
# The orbital gradient decides convergence. The energy tolerance only has to exceed the
# rounding noise of the single-precision quadrature.
ENERGY_TOLERANCE_HARTREE = 2e-5
MAXIMUM_DIIS_CYCLES = 30
MAXIMUM_NEWTON_CYCLES = 10


@cache
def load_basis(basis_name: str, symbol: str) -> object:
    """Return the parsed basis of one element."""
    return gto.basis.load(basis_name, symbol)


def create_molecule(frame: Atoms, basis_name: str, unpaired_count: int) -> gto.Mole:
    """Return `frame` as a PySCF molecule, with the def2 core potential on iodine."""
    return gto.M(
        atom=list(zip(frame.symbols, frame.positions, strict=True)),
        basis={symbol: load_basis(basis_name, symbol) for symbol in frame.symbols},
        ecp={"I": "def2-tzvp"} if "I" in frame.get_chemical_symbols() else None,
        charge=int(frame.info["charge"]),
        spin=unpaired_count,
        verbose=0,
    )


def set_grid_level(solver: dft.rks.KohnShamDFT, grid_level: int) -> None:
    """Build the solver's integration grid and tabulate its basis on it."""
    solver.grids.level = grid_level
    solver.grids.build(with_non0tab=True)
    solver._numint = TabulatedQuadrature(solver.mol, solver.grids, FUNCTIONAL)


class InMemoryUks(dft.uks.UKS):  # type: ignore[misc]
    """UKS that stores the full-range and long-range integrals, for many SCFs in a small basis."""

    def __init__(self, molecule: gto.Mole) -> None:
        super().__init__(molecule)
        self._integrals_by_omega: dict[float | None, FloatArray] = {}

    def get_jk(
        self,
        mol: gto.Mole,
        dm: FloatArray,
        hermi: int = 1,
        with_j: bool = True,
        with_k: bool = True,
        omega: float | None = None,
    ) -> object:
        """Return the Coulomb and exchange matrices. The parameter names are PySCF's."""
        if omega not in self._integrals_by_omega:
            with mol.with_range_coulomb(omega):
                self._integrals_by_omega[omega] = mol.intor("int2e", aosym="s8")
        return scf.hf.dot_eri_dm(self._integrals_by_omega[omega], dm, hermi, with_j, with_k)


def configure_solver(solver: dft.rks.KohnShamDFT) -> None:
    """Set the functional, the tolerances and the coarsest grid."""
    solver.xc = FUNCTIONAL
    solver.nlc = False
    solver.chkfile = None
    solver.conv_check = False
    solver.conv_tol = ENERGY_TOLERANCE_HARTREE
    solver.max_cycle = MAXIMUM_DIIS_CYCLES
    # Core-potential integrals are slow, and PySCF would repeat them for every SCF.
    core_hamiltonian = solver.get_hcore()
    solver.get_hcore = lambda *_: core_hamiltonian
    set_grid_level(solver, 0)


def create_density_fitted_solver(molecule: gto.Mole, is_restricted: bool) -> dft.rks.KohnShamDFT:
    """Return an RKS or UKS solver on the coarsest grid."""
    solver_class = dft.rks.RKS if is_restricted else dft.uks.UKS
    auxiliary_basis = {symbol: load_basis(AUXILIARY_BASIS, symbol) for symbol in molecule.elements}
    solver = solver_class(molecule, xc=FUNCTIONAL).density_fit(auxbasis=auxiliary_basis)
    configure_solver(solver)
    return solver


def converge_with_newton(
    solver: dft.rks.KohnShamDFT, orbitals: FloatArray, occupations: FloatArray
) -> None:
    """Minimise the energy from `orbitals` by second-order SCF and store the result in `solver`."""
    newton_solver = solver.newton()
    newton_solver.max_cycle = MAXIMUM_NEWTON_CYCLES
    newton_solver.kernel(np.asarray(orbitals), occupations)
    for name in ("converged", "e_tot", "mo_coeff", "mo_energy", "mo_occ"):
        setattr(solver, name, getattr(newton_solver, name))
