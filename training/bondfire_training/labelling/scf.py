"""The self-consistent field iteration."""

from collections.abc import Iterable, Sequence

import numpy as np
from pyscf.lib.diis import DIIS

from bondfire_training.geometry import FloatArray
from bondfire_training.labelling.kohn_sham import KohnSham, State, compute_densities
from bondfire_training.labelling.orbital_rotation import RotationSurface

MAXIMUM_DIIS_CYCLES = 16


def compute_commutators(state: State) -> FloatArray:
    """Return FD − DF for each spin, which vanishes at self-consistency."""
    products = state.fock @ compute_densities(state.occupied)
    return products - products.mT


def compute_gradient_norm(state: State) -> float:
    """Return the norm of the occupied-virtual blocks of both spins' Fock matrices, in hartree."""
    return float(np.linalg.norm(compute_commutators(state)) / np.sqrt(len(state.occupied)))


def get_lowest_state(states: Iterable[State]) -> State:
    """Return the state with the lowest energy."""
    return min(states, key=lambda state: state.energy)


def count_occupied(state: State) -> list[int]:
    """Return the number of occupied orbitals of each spin."""
    return [orbitals.shape[1] for orbitals in state.occupied]


def converge_state(
    system: KohnSham, fock: FloatArray, occupied_counts: Sequence[int], gradient_tolerance: float
) -> State:
    """Run DIIS from `fock`, and minimise directly if that fails.

    An unconverged result is still an upper bound on its state's energy.
    """
    diis = DIIS(incore=True)
    diis.space = MAXIMUM_DIIS_CYCLES // 2
    states = []
    for _ in range(MAXIMUM_DIIS_CYCLES):
        eigenvectors = np.linalg.eigh(fock).eigenvectors
        occupied = [eigenvectors[spin, :, :count] for spin, count in enumerate(occupied_counts)]
        state = system.evaluate_orbitals(occupied)
        if compute_gradient_norm(state) < gradient_tolerance:
            return state
        states.append(state)
        fock = diis.update(state.fock, compute_commutators(state))
    surface = RotationSurface(system, get_lowest_state(states))
    return surface.minimise_energy(np.zeros_like(surface.scales), gradient_tolerance)
