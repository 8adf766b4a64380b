"""Density-fitted Coulomb and exchange terms, (μν|λσ) ≈ (μν|P) V⁻¹ (Q|λσ) with V = (P|Q) = LLᵀ.

`occupied` holds the occupied orbitals of each spin as columns, or only one spin of a closed shell.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from itertools import permutations

import numpy as np
from pyscf import df, gto, lib
from scipy.linalg import cholesky, solve_triangular
from scipy.linalg.blas import dtrsm

from bondfire_training.geometry import FloatArray
from bondfire_training.labelling.precision import convert_to_single

# The long-range metric is nearly singular.
METRIC_REGULARISATION = 1e-9


@dataclass(frozen=True)
class Interaction:
    """The operator erf(`omega` r) / r, or 1 / r if `omega` is 0, and the weights of its terms."""

    omega: float
    coulomb_weight: float
    exchange_weight: float


class DensityFitting:
    """The integrals B = L⁻¹ (P|μν) of one interaction. Exchange uses single precision."""

    def __init__(
        self, molecule: gto.Mole, auxiliary_basis: Mapping[str, object], interaction: Interaction
    ) -> None:
        self._interaction = interaction
        self._molecule = molecule.copy()
        self._molecule.omega = interaction.omega
        self._auxiliary = df.make_auxmol(self._molecule, auxiliary_basis)
        metric = self._auxiliary.intor("int2c2e", hermi=1)
        metric += METRIC_REGULARISATION * np.eye(len(metric))
        self._metric_factor = cholesky(metric, lower=True)
        integrals = df.incore.aux_e2(self._molecule, self._auxiliary, aosym="s2ij")
        self._packed_tensor = dtrsm(1, self._metric_factor, integrals, side=1, lower=1, trans_a=1).T
        packed_indices = lib.square_mat_in_trilu_indices(molecule.nao)
        self._tensor = convert_to_single(self._packed_tensor).take(packed_indices, axis=1)

    def compute_potentials(self, occupied: Sequence[FloatArray]) -> FloatArray:
        """Return the weighted Coulomb matrix minus the weighted exchange matrix of each spin."""
        half_transforms = [self._transform_half(orbitals) for orbitals in occupied]
        factors = [half.reshape(-1, self._molecule.nao) for half in half_transforms]
        exchange = np.array([factor.T @ factor for factor in factors], dtype=float)
        density = 2 * np.mean([orbitals @ orbitals.T for orbitals in occupied], axis=0)
        packed_density = lib.pack_tril(2 * density - np.diag(density.diagonal()))
        coulomb = lib.unpack_tril(self._packed_tensor @ packed_density @ self._packed_tensor)
        weights = self._interaction
        return np.asarray(weights.coulomb_weight * coulomb - weights.exchange_weight * exchange)

    def compute_nuclear_gradient(self, occupied: Sequence[FloatArray]) -> FloatArray:
        """Return ∂E/∂R = Σ Γ_Pμν ∂(P|μν) − ½ Σ G_PQ ∂(P|Q) in hartree/bohr."""
        three_centre_weights, two_centre_weights = self._compute_integral_weights(occupied)
        metric_derivatives = self._auxiliary.intor("int2c2e_ip1")
        auxiliary_gradient = np.einsum("xpq,pq->px", metric_derivatives, two_centre_weights)
        # Each row holds an atom's range of shells, then its range of functions.
        basis_ranges = self._molecule.aoslice_by_atom()
        auxiliary_ranges = self._auxiliary.aoslice_by_atom()
        gradient = np.add.reduceat(auxiliary_gradient, auxiliary_ranges[:, 2])
        # The derivative by the centre of P follows from translational invariance, so the terms
        # with μ and P on one atom cancel.
        for atom, auxiliary_atom in permutations(range(self._molecule.natm), 2):
            first, third = basis_ranges[atom], auxiliary_ranges[auxiliary_atom]
            shells = (*first[:2], 0, self._molecule.nbas, *third[:2])
            derivatives = df.incore.aux_e2(
                self._molecule, self._auxiliary, "int3c2e_ip1", shls_slice=shells
            )
            weights = three_centre_weights[slice(*third[2:]), :, slice(*first[2:])]
            term = 2 * derivatives.transpose(0, 3, 2, 1).reshape(3, -1) @ weights.ravel()
            gradient[atom] -= term
            gradient[auxiliary_atom] += term
        return np.asarray(gradient)

    def _transform_half(self, orbitals: FloatArray) -> FloatArray:
        """Return Σ_μ C_μi B_Pμν with shape (P, i, ν)."""
        return np.asarray(convert_to_single(orbitals.T) @ self._tensor)

    def _fit_products(self, orbitals: FloatArray) -> FloatArray:
        """Return X = V⁻¹ (Q|ij) with shape (P, i, j)."""
        products = self._transform_half(orbitals) @ orbitals
        columns = products.reshape(len(products), -1)
        fits = solve_triangular(self._metric_factor, columns, lower=True, trans="T")
        return np.asarray(fits.reshape(products.shape))

    def _compute_integral_weights(
        self, occupied: Sequence[FloatArray]
    ) -> tuple[FloatArray, FloatArray]:
        """Return Γ_P = Σ C Y_P Cᵀ and G_PQ = Σ Y_P · X_Q over spins, where Y = ∂E/∂(P|ij)."""
        occupation = 2 / len(occupied)
        fits = [self._fit_products(orbitals) for orbitals in occupied]
        density_fit = occupation * np.sum([np.einsum("pii->p", fit) for fit in fits], axis=0)
        coulomb_fit = self._interaction.coulomb_weight * density_fit
        three_centre_weights = np.zeros_like(self._tensor)
        two_centre_weights = np.zeros_like(self._metric_factor)
        for orbitals, fit in zip(map(convert_to_single, occupied), fits, strict=True):
            coulomb_response = np.multiply.outer(coulomb_fit, np.eye(orbitals.shape[1]))
            response = occupation * (coulomb_response - self._interaction.exchange_weight * fit)
            three_centre_weights += orbitals @ convert_to_single(response) @ orbitals.T
            two_centre_weights += np.tensordot(response, fit, axes=((1, 2), (1, 2)))
        return three_centre_weights, two_centre_weights
