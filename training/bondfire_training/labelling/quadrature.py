"""The semilocal part of ωB97M on an integration grid.

Basis functions χ are tabulated once in single precision, and densities and nuclear gradients are
contracted through the occupied orbitals φ instead of the density matrix.
"""

from collections.abc import Sequence

import numpy as np
from pyscf import dft, gto

from bondfire_training.geometry import FloatArray
from bondfire_training.labelling.precision import convert_to_single

# ωB97M-D3(BJ) is ωB97M-V with D3(BJ) in place of the non-local correlation term.
FUNCTIONAL = "wb97m-v"
# The basis values of one block fit in the processor's cache.
BLOCK_POINT_COUNT = 504
NEGLIGIBLE_POTENTIAL = 1e-15
# Indices of ∂j∂k χ among PySCF's ten components: 1, x, y, z, xx, xy, xz, yy, yz, zz.
SECOND_DERIVATIVE_INDICES = ((4, 5, 6), (5, 7, 8), (6, 8, 9))


def compute_response(potential: FloatArray, orbitals: FloatArray) -> FloatArray:
    """Return u = ½ ∂E/∂(φ, ∇φ) = (v_ρ φ + v_∇ρ · ∇φ, v_∇ρ φ + ½ v_τ ∇φ) for one electron."""
    response = potential[:4, None] * orbitals[0]
    response[0] += np.einsum("kp,kip->ip", potential[1:4], orbitals[1:])
    response[1:] += 0.5 * potential[4] * orbitals[1:]
    return np.asarray(response)


class Quadrature:
    """One molecule's basis on one of PySCF's grids."""

    def __init__(self, molecule: gto.Mole, grid_level: int) -> None:
        self._molecule = molecule
        self._grid = dft.Grids(molecule).set(level=grid_level).build(sort_grids=False)
        starts = range(0, len(self._grid.weights), BLOCK_POINT_COUNT)
        blocks = [slice(start, start + BLOCK_POINT_COUNT) for start in starts]
        self._tables = [
            (block, self._tabulate_basis(block, derivative_order=1)) for block in blocks
        ]

    def evaluate_functional(self, occupied: Sequence[FloatArray]) -> tuple[float, FloatArray]:
        """Return E_xc and the potentials v = ∂E_xc/∂(ρ, ∇ρ, τ) with shape (spin, 5, point)."""
        densities = np.array([self._compute_density(orbitals) for orbitals in occupied])
        densities *= 2 / len(occupied)
        energy_per_electron, potentials, *_ = dft.numint.NumInt().eval_xc_eff(
            FUNCTIONAL, densities.squeeze(), deriv=1, xctype="MGGA"
        )
        weights = self._grid.weights
        energy = float(np.dot(densities[:, 0].sum(axis=0) * weights, energy_per_electron))
        weighted_potentials = (potentials * weights).reshape(densities.shape)
        return energy, convert_to_single(weighted_potentials, NEGLIGIBLE_POTENTIAL)

    def integrate_potential(self, potential: FloatArray) -> FloatArray:
        """Return one spin's V = H + Hᵀ, where H = χ (½ v_ρ χ + v_∇ρ · ∇χ)ᵀ + ¼ ∇χ · v_τ ∇χᵀ."""
        half_matrix = np.zeros((self._molecule.nao, self._molecule.nao))
        scaled_potential = potential * np.array([0.5, 1, 1, 1, 0.25], dtype=np.float32)[:, None]
        for block, basis in self._tables:
            weighted_basis = scaled_potential[4, block] * basis
            weighted_basis[0] = np.einsum("kp,kmp->mp", scaled_potential[:4, block], basis)
            half_matrix += (basis @ weighted_basis.mT).sum(axis=0)
        return half_matrix + half_matrix.T

    def apply_potential(self, potential: FloatArray, orbitals: FloatArray) -> FloatArray:
        """Return V times `orbitals`, at a fraction of the cost of V."""
        coefficients = convert_to_single(orbitals.T)
        product = np.zeros_like(orbitals)
        for block, basis in self._tables:
            response = compute_response(potential[:, block], coefficients @ basis)
            product += (basis @ response.mT).sum(axis=0)
        return product

    def compute_nuclear_gradient(
        self, occupied: Sequence[FloatArray], potentials: FloatArray
    ) -> FloatArray:
        """Return ∂E_xc/∂R_j = −2 Σ (∂j χ, ∂j ∇χ) · Cu over each atom's χ, in hartree/bohr."""
        coefficients = convert_to_single(np.hstack(occupied).T)
        alpha_count = occupied[0].shape[1]
        basis_gradient = np.zeros((self._molecule.nao, 3))
        for block, _ in self._tables:
            basis = self._tabulate_basis(block, derivative_order=2)
            orbitals_by_spin = np.split(coefficients @ basis[:4], [alpha_count], axis=1)
            responses = list(map(compute_response, potentials[:, :, block], orbitals_by_spin))
            basis_response = coefficients.T @ np.concatenate(responses, axis=1)
            for axis, second_indices in enumerate(SECOND_DERIVATIVE_INDICES):
                for index, values in zip((1 + axis, *second_indices), basis_response, strict=True):
                    basis_gradient[:, axis] -= 2 * np.vecdot(basis[index], values)
        basis_starts = self._molecule.aoslice_by_atom()[:, 2]
        return np.asarray(2 / len(occupied) * np.add.reduceat(basis_gradient, basis_starts))

    def _tabulate_basis(self, block: slice, derivative_order: int) -> FloatArray:
        """Return χ and its derivatives with shape (component, basis function, point)."""
        values = dft.numint.eval_ao(self._molecule, self._grid.coords[block], derivative_order)
        return convert_to_single(values.mT)

    def _compute_density(self, orbitals: FloatArray) -> FloatArray:
        """Return ρ = Σφ², ∇ρ = 2Σφ∇φ and τ = ½Σ|∇φ|² with shape (5, point)."""
        coefficients = convert_to_single(orbitals.T)
        density = np.empty((5, len(self._grid.weights)))
        for block, basis in self._tables:
            values = coefficients @ basis
            density[:4, block] = np.einsum("ip,kip->kp", values[0], values)
            density[4, block] = 0.5 * np.einsum("kip,kip->p", values[1:], values[1:])
        density[1:4] *= 2
        return density
