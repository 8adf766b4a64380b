"""The ωB97M energy of one geometry as a function of its orbitals, in atomic units.

Orbitals are columns in the Löwdin-orthogonalised basis. `occupied` has one matrix for each spin, or
a single matrix for a closed shell.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

import numpy as np
from ase import Atoms
from pyscf import gto, scf
from scipy.linalg import block_diag

from bondfire_training.geometry import FloatArray
from bondfire_training.labelling.basis import create_molecule, guess_atomic_orbitals, load_basis
from bondfire_training.labelling.density_fitting import DensityFitting, Interaction
from bondfire_training.labelling.quadrature import Quadrature

COARSE_GRID_LEVEL = 0
FINE_GRID_LEVEL = 2
# ωB97M has 15% exact exchange at short range and 100% at long range.
FULL_RANGE = Interaction(omega=0.0, coulomb_weight=1.0, exchange_weight=0.15)
LONG_RANGE = Interaction(omega=0.3, coulomb_weight=0.0, exchange_weight=0.85)
AUXILIARY_BASIS = "def2-universal-jkfit"
# The long-range operator is smooth, so these few exponents for l = 0, 1, … fit it.
HYDROGEN_LONG_RANGE_EXPONENTS = ((1.5, 0.3), (0.5,), (0.5,))
HEAVY_LONG_RANGE_EXPONENTS = ((4.0, 0.8, 0.25, 0.07), (1.2, 0.35, 0.1), (0.7, 0.2), (0.4,))


@dataclass(frozen=True)
class State:
    """Occupied orbitals with their energy and the Fock matrix of each spin."""

    occupied: Sequence[FloatArray]
    energy: float
    fock: FloatArray


def create_long_range_basis(symbol: str) -> list[list[object]]:
    """Return the auxiliary basis of the long-range exchange in PySCF's format."""
    shells = HYDROGEN_LONG_RANGE_EXPONENTS if symbol == "H" else HEAVY_LONG_RANGE_EXPONENTS
    return [[degree, [value, 1.0]] for degree, values in enumerate(shells) for value in values]


def compute_densities(occupied: Sequence[FloatArray]) -> FloatArray:
    """Return the density matrix of each spin."""
    return np.array([orbitals @ orbitals.T for orbitals in occupied])


def compute_expectation(operators: FloatArray, occupied: Sequence[FloatArray]) -> float:
    """Return the sum over all electrons of one-electron `operators`."""
    return float(2 / len(occupied) * np.sum(operators * compute_densities(occupied)))


class KohnSham:
    """Evaluates the functional on a coarse grid, with a linear correction to the fine grid."""

    def __init__(self, frame: Atoms, basis_name: str) -> None:
        self.basis_name = basis_name
        self._molecule = molecule = create_molecule(frame, basis_name)
        self.electron_count: int = molecule.nelectron
        self.atom_indices = [label[0] for label in molecule.ao_labels(fmt=False)]
        self._overlap = molecule.intor("int1e_ovlp")
        eigenvalues, eigenvectors = np.linalg.eigh(self._overlap)
        self._orthogonaliser = eigenvectors / np.sqrt(eigenvalues) @ eigenvectors.T
        self._core_hamiltonian = scf.hf.get_hcore(molecule)
        full_basis = {symbol: load_basis(AUXILIARY_BASIS, symbol) for symbol in frame.symbols}
        long_range_basis = {symbol: create_long_range_basis(symbol) for symbol in frame.symbols}
        self._fittings = (
            DensityFitting(molecule, full_basis, FULL_RANGE),
            DensityFitting(molecule, long_range_basis, LONG_RANGE),
        )
        self._coarse_quadrature = Quadrature(molecule, COARSE_GRID_LEVEL)
        self._energy_correction = 0.0
        self._fock_correction: FloatArray = np.zeros_like(self._overlap)

    def guess_orbitals(self, atom_weights: FloatArray) -> FloatArray:
        """Return one spin of the sum of atomic densities, each scaled by its weight."""
        blocks = [
            np.sqrt(weight) * guess_atomic_orbitals(self.basis_name, symbol)
            for symbol, weight in zip(self._molecule.elements, atom_weights, strict=True)
        ]
        return np.asarray(self._orthogonaliser @ self._overlap @ block_diag(*blocks))

    def project_orbitals(self, source: "KohnSham", orbitals: FloatArray) -> FloatArray:
        """Convert `orbitals` from the basis of `source` to this one."""
        overlap = gto.intor_cross("int1e_ovlp", self._molecule, source._molecule)
        return np.asarray(self._orthogonaliser @ overlap @ source._orthogonaliser @ orbitals)

    def evaluate_orbitals(self, occupied: Sequence[FloatArray]) -> State:
        """Return the energy and the Fock matrices of `occupied`."""
        coefficients = [self._orthogonaliser @ orbitals for orbitals in occupied]
        repulsion = np.sum([item.compute_potentials(coefficients) for item in self._fittings], 0)
        semilocal_energy, semilocal_matrices = self._evaluate_coarse_grid(coefficients)
        energy = (
            self._molecule.energy_nuc()
            + compute_expectation(self._core_hamiltonian + repulsion / 2, coefficients)
            + semilocal_energy
            + self._energy_correction
            + compute_expectation(self._fock_correction, occupied)
        )
        fock = self._core_hamiltonian + repulsion + semilocal_matrices
        fock = self._orthogonaliser @ fock @ self._orthogonaliser + self._fock_correction
        return State(occupied, energy, fock)

    def correct_grid_error(self, occupied: Sequence[FloatArray]) -> None:
        """Make the energy and its orbital gradient at `occupied` those of the fine grid."""
        coefficients = [self._orthogonaliser @ orbitals for orbitals in occupied]
        coarse_energy, coarse_matrices = self._evaluate_coarse_grid(coefficients)
        fine_energy, self._fine_potentials = self._fine_quadrature.evaluate_functional(coefficients)
        corrections = []
        for spin, orbitals in enumerate(occupied):
            potential = self._fine_potentials[spin]
            product = self._fine_quadrature.apply_potential(potential, coefficients[spin])
            error = self._orthogonaliser @ (product - coarse_matrices[spin] @ coefficients[spin])
            # The symmetric matrix that maps `orbitals` to `error`.
            half_matrix = (error - orbitals @ (orbitals.T @ error) / 2) @ orbitals.T
            corrections.append(half_matrix + half_matrix.T)
        self._fock_correction = np.array(corrections)
        linear_term = compute_expectation(self._fock_correction, occupied)
        self._energy_correction = fine_energy - coarse_energy - linear_term

    def compute_nuclear_gradient(self, state: State) -> FloatArray:
        """Return ∂E/∂R of the converged `state`, at which the grid error was last corrected."""
        coefficients = [self._orthogonaliser @ orbitals for orbitals in state.occupied]
        return np.asarray(
            self._compute_one_electron_gradient(state)
            + sum(fitting.compute_nuclear_gradient(coefficients) for fitting in self._fittings)
            + self._fine_quadrature.compute_nuclear_gradient(coefficients, self._fine_potentials)
        )

    def compute_dipole(self, state: State) -> FloatArray:
        """Return the dipole moment about the origin of the coordinates."""
        coefficients = [self._orthogonaliser @ orbitals for orbitals in state.occupied]
        nuclear_dipole = self._molecule.atom_charges() @ self._molecule.atom_coords()
        operators = self._molecule.intor("int1e_r")
        electronic_dipole = [compute_expectation(operator, coefficients) for operator in operators]
        return np.asarray(nuclear_dipole - electronic_dipole)

    @cached_property
    def _fine_quadrature(self) -> Quadrature:
        return Quadrature(self._molecule, FINE_GRID_LEVEL)

    def _evaluate_coarse_grid(self, coefficients: list[FloatArray]) -> tuple[float, FloatArray]:
        """Return the semilocal energy and its matrix for each spin."""
        quadrature = self._coarse_quadrature
        energy, potentials = quadrature.evaluate_functional(coefficients)
        return energy, np.array([quadrature.integrate_potential(item) for item in potentials])

    def _compute_one_electron_gradient(self, state: State) -> FloatArray:
        """Return ∂E_nuclear + D · ∂h − W · ∂S, where W = DFD."""
        densities = compute_densities(state.occupied)
        density, weighted_density = (
            2 * self._orthogonaliser @ matrices.mean(axis=0) @ self._orthogonaliser
            for matrices in (densities, densities @ state.fock @ densities)
        )
        method = scf.hf.RHF(self._molecule).nuc_grad_method()
        differentiate_core = method.hcore_generator()
        core_terms = [
            np.tensordot(differentiate_core(atom), density) for atom in range(self._molecule.natm)
        ]
        overlap_terms = 2 * np.einsum("xij,ij->ix", method.get_ovlp(), weighted_density)
        basis_starts = self._molecule.aoslice_by_atom()[:, 2]
        overlap_gradient = np.add.reduceat(overlap_terms, basis_starts)
        return np.asarray(method.grad_nuc() + core_terms - overlap_gradient)
