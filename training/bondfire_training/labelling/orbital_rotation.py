"""Direct minimisation and stability analysis, by mixing virtual into occupied orbitals."""

import numpy as np
from pyscf import lib
from scipy.linalg import null_space
from scipy.optimize import minimize

from bondfire_training.geometry import FloatArray, normalise_vector
from bondfire_training.labelling.kohn_sham import KohnSham, State

MINIMUM_GAP_HARTREE = 0.1
# L-BFGS starts with a step of length 1, which this scales to a small rotation.
COORDINATE_SCALE = 0.03
MAXIMUM_EVALUATION_COUNT = 40
MAXIMUM_DAVIDSON_CYCLES = 12
FINITE_DIFFERENCE_STEP = 0.2
ESCAPE_STEP = 6.0
# Curvatures are relative to the orbital energy gaps. Degenerate orbitals give values near 0.
CURVATURE_TOLERANCE = 0.01


def diagonalise_subspace(fock: FloatArray, orbitals: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Return the eigenvalues and eigenvectors of `fock` within the span of `orbitals`."""
    energies, rotation = np.linalg.eigh(orbitals.T @ fock @ orbitals)
    return energies, orbitals @ rotation


class SpinRotation:
    """One spin's orbitals C + C_virtual X, with X scaled so that all curvatures are similar."""

    def __init__(self, fock: FloatArray, occupied: FloatArray) -> None:
        occupied_energies, self._occupied = diagonalise_subspace(fock, occupied)
        virtual_energies, self._virtual = diagonalise_subspace(fock, null_space(occupied.T))
        gaps = np.subtract.outer(virtual_energies, occupied_energies)
        self.scales = COORDINATE_SCALE / np.sqrt(np.maximum(gaps, MINIMUM_GAP_HARTREE))

    def rotate_orbitals(self, coordinates: FloatArray) -> FloatArray:
        """Return the orthonormalised orbitals at `coordinates`."""
        mixing = self.scales * coordinates.reshape(self.scales.shape)
        return np.linalg.qr(self._occupied + self._virtual @ mixing).Q

    def compute_gradient(self, fock: FloatArray, orbitals: FloatArray) -> FloatArray:
        """Return the energy gradient of singly occupied `orbitals` from `rotate_orbitals`."""
        product = fock @ orbitals
        residual = product - orbitals @ (orbitals.T @ product)
        mixing_gradient = 2 * self._virtual.T @ residual @ (orbitals.T @ self._occupied)
        return np.ravel(self.scales * mixing_gradient)


class RotationSurface:
    """The energy around one state. `lowest_state` is the best that has been evaluated."""

    def __init__(self, system: KohnSham, state: State) -> None:
        self._system = system
        self._reference_energy = state.energy
        self._rotations = list(map(SpinRotation, state.fock, state.occupied))
        self.scales = np.concatenate([rotation.scales.ravel() for rotation in self._rotations])
        self.lowest_state = state

    def evaluate_coordinates(self, coordinates: FloatArray) -> tuple[float, FloatArray]:
        """Return the energy relative to the origin, and its gradient."""
        coordinates_by_spin = np.split(coordinates, [self._rotations[0].scales.size])
        occupied = list(map(SpinRotation.rotate_orbitals, self._rotations, coordinates_by_spin))
        state = self._system.evaluate_orbitals(occupied)
        if state.energy < self.lowest_state.energy:
            self.lowest_state = state
        gradients = list(map(SpinRotation.compute_gradient, self._rotations, state.fock, occupied))
        return state.energy - self._reference_energy, 2 / len(occupied) * np.concatenate(gradients)

    def minimise_energy(self, start: FloatArray, gradient_tolerance: float) -> State:
        """Run L-BFGS from the coordinates `start`."""
        # SciPy limits the largest component of the gradient, which is a fraction of its norm.
        component_tolerance = 0.2 * COORDINATE_SCALE * gradient_tolerance
        limits = {"maxfun": MAXIMUM_EVALUATION_COUNT, "maxls": 4}
        options = {"gtol": component_tolerance, "ftol": 0, **limits}
        minimize(self.evaluate_coordinates, start, jac=True, method="L-BFGS-B", options=options)
        return self.lowest_state

    def find_lowest_curvature(self) -> tuple[float, FloatArray]:
        """Return the lowest eigenpair of the Hessian at the origin, by finite differences."""
        _, origin_gradient = self.evaluate_coordinates(np.zeros_like(self.scales))

        def apply_hessian(direction: FloatArray) -> FloatArray:
            _, gradient = self.evaluate_coordinates(FINITE_DIFFERENCE_STEP * direction)
            return (gradient - origin_gradient) / (2 * FINITE_DIFFERENCE_STEP * COORDINATE_SCALE**2)

        # Instabilities involve the smallest gaps, and random signs break every symmetry.
        guess = np.random.default_rng(0).normal(size=len(self.scales)) * self.scales**10
        curvature, direction = lib.davidson(
            apply_hessian,
            normalise_vector(guess),
            lambda residual, *_: residual,
            tol=CURVATURE_TOLERANCE / 2,
            max_cycle=MAXIMUM_DAVIDSON_CYCLES,
            verbose=0,
        )
        return curvature, direction


def follow_instability(system: KohnSham, state: State, gradient_tolerance: float) -> State:
    """Return a lower state if `state` is a saddle point in orbital space, or else `state`."""
    surface = RotationSurface(system, state)
    curvature, direction = surface.find_lowest_curvature()
    if curvature > -CURVATURE_TOLERANCE:
        return state
    return surface.minimise_energy(ESCAPE_STEP * direction, gradient_tolerance)
