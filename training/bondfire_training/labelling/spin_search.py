"""Search for the lowest unrestricted Kohn-Sham state.

The potential has no spin input, so every label must be the lowest state of its geometry.
"""

import numpy as np
from ase import Atoms
from ase.units import Hartree

from bondfire_training.geometry import (
    FloatArray,
    compute_maximum_stretch,
    count_electrons,
    find_fragment_indices,
)
from bondfire_training.labelling.kohn_sham import KohnSham, State, compute_densities
from bondfire_training.labelling.orbital_rotation import follow_instability
from bondfire_training.labelling.scf import converge_state, count_occupied, get_lowest_state
from bondfire_training.labelling.xtb import count_maximum_unpaired

GRADIENT_TOLERANCE = 4e-3
STRETCHED_BOND_RATIO = 1.2
FRAGMENT_POLARISATION = 0.3
# Further guesses and instabilities rarely gain more than this, so higher states skip them.
GUESS_WINDOW_HARTREE = 1.5 / Hartree
STABILITY_WINDOW_HARTREE = 0.8 / Hartree
CLOSED_SHELL_DENSITY_TOLERANCE = 0.02


def count_unpaired(state: State) -> int:
    """Return the number of alpha electrons minus the number of beta electrons."""
    occupied_counts = count_occupied(state)
    return occupied_counts[0] - occupied_counts[-1]


def is_closed_shell(state: State) -> bool:
    """Return whether both spins have the same density."""
    densities = compute_densities(state.occupied)
    return bool(np.ptp(densities, axis=0).max() < CLOSED_SHELL_DENSITY_TOLERANCE)


def guess_fock_matrices(frame: Atoms, system: KohnSham) -> list[FloatArray]:
    """Start from atomic densities, then from opposite spins across a stretched bond."""
    guesses = [system.evaluate_orbitals([system.guess_orbitals(np.ones(len(frame)))] * 2).fock]
    maximum_stretch = compute_maximum_stretch(frame)
    if maximum_stretch > STRETCHED_BOND_RATIO or len(frame) == 2:
        is_first_fragment = find_fragment_indices(frame, maximum_stretch) == 0
        polarisations = np.where(is_first_fragment, FRAGMENT_POLARISATION, -FRAGMENT_POLARISATION)
        occupied = [system.guess_orbitals(1 + sign * polarisations) for sign in (1, -1)]
        fock = system.evaluate_orbitals(occupied).fock
        guesses += [fock, fock[::-1]]
    return guesses


def search_multiplicity(
    system: KohnSham, guesses: list[FloatArray], unpaired_count: int, energy_limit: float
) -> State:
    """Return the lowest state that `guesses` reach with `unpaired_count` excess alpha spins.

    Only the first guess is tried if it ends above `energy_limit`.
    """
    beta_count = (system.electron_count - unpaired_count) // 2
    counts = (beta_count + unpaired_count, beta_count)
    states = [converge_state(system, guesses[0], counts, GRADIENT_TOLERANCE)]
    if states[0].energy < energy_limit:
        # Exchanging the spins of a singlet guess gives the same state.
        other_guesses = guesses[1:] if unpaired_count > 0 else guesses[1:2]
        states += [converge_state(system, g, counts, GRADIENT_TOLERANCE) for g in other_guesses]
    return get_lowest_state(states)


def find_lowest_state(frame: Atoms, system: KohnSham) -> State:
    """Raise the multiplicity until the energy rises, following each candidate's instabilities."""
    guesses = guess_fock_matrices(frame, system)
    states = []
    lowest_energy = float("inf")
    maximum_unpaired_count = max(count_maximum_unpaired(frame), 1)
    for unpaired_count in range(count_electrons(frame) % 2, maximum_unpaired_count + 1, 2):
        energy_limit = lowest_energy + GUESS_WINDOW_HARTREE
        state = search_multiplicity(system, guesses, unpaired_count, energy_limit)
        if state.energy < lowest_energy + STABILITY_WINDOW_HARTREE:
            state = follow_instability(system, state, GRADIENT_TOLERANCE)
        states.append(state)
        if state.energy >= lowest_energy:
            break
        lowest_energy = state.energy
    return get_lowest_state(states)
