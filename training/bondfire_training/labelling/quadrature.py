"""Meta-GGA quadrature for small molecules, several times faster than PySCF's general one.

Basis functions χ are tabulated once per grid in single precision, and densities and nuclear
gradients are contracted through the occupied orbitals φ instead of the density matrix.
"""

from collections.abc import Iterator

import numpy as np
from pyscf import dft, gto

from bondfire_training.geometry import FloatArray

BLOCK_POINT_COUNT = 512
NEGLIGIBLE_AMPLITUDE = 1e-9
NEGLIGIBLE_POTENTIAL = 1e-18
# Indices of ∂j∂k χ among PySCF's ten components: 1, x, y, z, xx, xy, xz, yy, yz, zz.
SECOND_DERIVATIVE_INDICES = ((4, 5, 6), (5, 7, 8), (6, 8, 9))


def iterate_blocks(grids: dft.Grids) -> Iterator[slice]:
    """Yield ranges of grid points whose basis values fit in the processor's cache."""
    for start in range(0, len(grids.weights), BLOCK_POINT_COUNT):
        yield slice(start, start + BLOCK_POINT_COUNT)


def convert_to_single(values: FloatArray, threshold: float) -> FloatArray:
    """Zero magnitudes below `threshold`, whose products would be slow subnormal numbers."""
    single_values = np.ascontiguousarray(values, dtype=np.float32)
    single_values *= np.abs(single_values) >= threshold
    return single_values


def tabulate_basis(molecule: gto.Mole, points: FloatArray, derivative_order: int) -> FloatArray:
    """Return χ and its derivatives with shape (component, basis function, point)."""
    values = dft.numint.eval_ao(molecule, points, deriv=derivative_order)
    return convert_to_single(values.transpose(0, 2, 1), NEGLIGIBLE_AMPLITUDE)


def factorise_density(density_matrix: FloatArray) -> FloatArray:
    """Return C with shape (orbital, basis function) such that CᵀC is `density_matrix`."""
    eigenvalues, eigenvectors = np.linalg.eigh(density_matrix)
    is_occupied = eigenvalues > 1e-10
    factor = eigenvectors[:, is_occupied] * np.sqrt(eigenvalues[is_occupied])
    return convert_to_single(factor.T, NEGLIGIBLE_AMPLITUDE)


class TabulatedQuadrature(dft.numint.NumInt):  # type: ignore[misc]
    """PySCF's numerical integrator, specialised to one molecule, grid and meta-GGA."""

    def __init__(self, molecule: gto.Mole, grids: dft.Grids, functional: str) -> None:
        super().__init__()
        self._molecule = molecule
        self._grids = grids
        self._functional = functional
        self._tables = [
            (block, tabulate_basis(molecule, grids.coords[block], derivative_order=1))
            for block in iterate_blocks(grids)
        ]

    def nr_uks(
        self, _molecule: object, _grids: object, _xc: str, densities: FloatArray, **_: object
    ) -> tuple[None, float, FloatArray]:
        """Return the energy and the potential matrix of each spin, as PySCF's UKS expects."""
        energy, potentials = self._evaluate_functional([factorise_density(d) for d in densities])
        return None, energy, np.array([self._integrate_potential(v) for v in potentials])

    def nr_rks(
        self, _molecule: object, _grids: object, _xc: str, density: FloatArray, **_: object
    ) -> tuple[None, float, FloatArray]:
        """Return the energy and the potential matrix, as PySCF's RKS expects."""
        energy, potentials = self._evaluate_functional([factorise_density(density)])
        return None, energy, self._integrate_potential(potentials[0])

    def compute_nuclear_gradient(self, densities: FloatArray) -> FloatArray:
        """Return ∂E_xc/∂R in hartree/bohr for one total or two spin density matrices."""
        basis_count = self._molecule.nao
        factors = [factorise_density(d) for d in densities.reshape(-1, basis_count, basis_count)]
        _, potentials = self._evaluate_functional(factors)
        basis_gradient = np.zeros((basis_count, 3))
        for block in iterate_blocks(self._grids):
            basis = tabulate_basis(self._molecule, self._grids.coords[block], derivative_order=2)
            for factor, potential in zip(factors, potentials[:, :, block], strict=True):
                # u = ½ ∂E/∂(φ, ∇φ) = (v_ρ φ + v_∇ρ · ∇φ, v_∇ρ φ + ½ v_τ ∇φ)
                orbitals = factor @ basis[:4]
                response = potential[:4, None] * orbitals[0]
                response[0] += np.einsum("kp,kip->ip", potential[1:4], orbitals[1:])
                response[1:] += 0.5 * potential[4] * orbitals[1:]
                basis_response = factor.T @ response
                # ∂E/∂R_j = -2 Σ (∂j χ, ∂j ∇χ) · Cᵀu over the basis functions of the atom
                for axis, second_indices in enumerate(SECOND_DERIVATIVE_INDICES):
                    derivatives = basis[[1 + axis, *second_indices]]
                    basis_gradient[:, axis] -= 2 * np.vecdot(derivatives, basis_response).sum(0)
        basis_ranges = self._molecule.aoslice_by_atom()[:, 2:]
        return np.array([basis_gradient[start:stop].sum(axis=0) for start, stop in basis_ranges])

    def _compute_density(self, factor: FloatArray) -> FloatArray:
        """Return ρ = Σφ², ∇ρ = 2Σφ∇φ and τ = ½Σ|∇φ|² with shape (5, point)."""
        density = np.empty((5, len(self._grids.weights)))
        for block, basis in self._tables:
            orbitals = factor @ basis
            density[:4, block] = np.einsum("ip,kip->kp", orbitals[0], orbitals)
            density[4, block] = 0.5 * np.einsum("kip,kip->p", orbitals[1:], orbitals[1:])
        density[1:4] *= 2
        return density

    def _evaluate_functional(self, factors: list[FloatArray]) -> tuple[float, FloatArray]:
        """Return E_xc and v = ∂E_xc/∂(ρ, ∇ρ, τ) with shape (spin, 5, point)."""
        densities = np.array([self._compute_density(factor) for factor in factors])
        energy_per_electron, potentials, *_ = self.eval_xc_eff(
            self._functional, densities.squeeze(), deriv=1, xctype="MGGA"
        )
        weights = self._grids.weights
        energy = float(np.dot(densities[:, 0].sum(axis=0) * weights, energy_per_electron))
        weighted_potentials = (potentials * weights).reshape(densities.shape)
        return energy, convert_to_single(weighted_potentials, NEGLIGIBLE_POTENTIAL)

    def _integrate_potential(self, potential: FloatArray) -> FloatArray:
        """Return V = H + Hᵀ, where H = χ (½ v_ρ χ + v_∇ρ · ∇χ)ᵀ + ¼ ∇χ · v_τ ∇χᵀ."""
        half_matrix = np.zeros((self._molecule.nao, self._molecule.nao))
        scaled_potential = potential * np.array([0.5, 1, 1, 1, 0.25], dtype=np.float32)[:, None]
        for block, basis in self._tables:
            weighted_basis = scaled_potential[4, block] * basis
            weighted_basis[0] = np.einsum("kp,kmp->mp", scaled_potential[:4, block], basis)
            half_matrix += (basis @ weighted_basis.transpose(0, 2, 1)).sum(axis=0)
        return half_matrix + half_matrix.T
