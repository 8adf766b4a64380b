"""Search for the lowest unrestricted Kohn-Sham state.

The potential has no spin input, so every label must be the lowest state of its geometry.
"""

import numpy as np
from ase import Atoms
from ase.units import Hartree
from numpy.typing import NDArray

from bondfire_training.geometry import (
    FloatArray,
    compute_maximum_stretch,
    compute_stretch_ratios,
    count_electrons,
    find_fragment_indices,
    replace_positions,
)
from bondfire_training.labelling.kohn_sham import KohnSham, State, compute_densities
from bondfire_training.labelling.orbital_rotation import follow_instability
from bondfire_training.labelling.scf import converge_state, count_occupied, get_lowest_state
from bondfire_training.labelling.xtb import count_maximum_unpaired

GRADIENT_TOLERANCE = 4e-3
STRETCHED_BOND_RATIO = 1.2
GUESS_BOND_RATIO = 1.4
FRAGMENT_POLARISATION = 0.3
# Further guesses and instabilities rarely gain more than this, so higher states skip them.
GUESS_WINDOW_HARTREE = 1.5 / Hartree
STABILITY_WINDOW_HARTREE = 0.8 / Hartree
CLOSED_SHELL_DENSITY_TOLERANCE = 0.02


def count_unpaired(state: State) -> int:
    """Return the difference between the electron counts of the two spins."""
    occupied_counts = count_occupied(state)
    return abs(occupied_counts[0] - occupied_counts[-1])


def is_closed_shell(state: State) -> bool:
    """Return whether both spins have the same density."""
    densities = compute_densities(state.occupied)
    return bool(np.ptp(densities, axis=0).max() < CLOSED_SHELL_DENSITY_TOLERANCE)


def split_at_longest_bond(frame: Atoms) -> NDArray[np.bool_]:
    """Return whether each atom is on the first atom's side of the most stretched bond."""
    return np.asarray(find_fragment_indices(frame, compute_maximum_stretch(frame)) == 0)


def shorten_contact(frame: Atoms, is_first_fragment: NDArray[np.bool_]) -> Atoms:
    """Move one fragment until its closest contact with the rest is at most `GUESS_BOND_RATIO`."""
    is_contact = np.outer(is_first_fragment, ~is_first_fragment)
    ratios = np.where(is_contact, compute_stretch_ratios(frame), np.inf)
    first, second = np.unravel_index(ratios.argmin(), ratios.shape)
    fraction = max(0, 1 - GUESS_BOND_RATIO / ratios.min())
    shift = fraction * (frame.positions[second] - frame.positions[first])
    return replace_positions(frame, frame.positions + np.outer(is_first_fragment, shift))


def guess_fock_matrices(frame: Atoms, system: KohnSham) -> list[FloatArray]:
    """Start from atomic densities, then from opposite spins across a stretched bond."""
    guesses = [system.evaluate_orbitals([system.guess_orbitals(np.ones(len(frame)))] * 2).fock]
    if compute_maximum_stretch(frame) > STRETCHED_BOND_RATIO or len(frame) == 2:
        is_first_fragment = split_at_longest_bond(frame)
        polarisations = np.where(is_first_fragment, FRAGMENT_POLARISATION, -FRAGMENT_POLARISATION)
        # A shorter bond points the half-filled orbitals of the two fragments at each other.
        compact_system = KohnSham(shorten_contact(frame, is_first_fragment), system.basis_name)
        occupied = [compact_system.guess_orbitals(1 + sign * polarisations) for sign in (1, -1)]
        fock = compact_system.evaluate_orbitals(occupied).fock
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


def flip_fragment_spin(frame: Atoms, system: KohnSham, state: State) -> State:
    """Return the state with opposite spins on two fragments that have parallel spins in `state`."""
    is_flipped = split_at_longest_bond(frame)[system.atom_indices]
    alpha_density, beta_density = compute_densities(state.occupied)
    flipped_count = round(float((alpha_density - beta_density).diagonal()[is_flipped].sum()))
    if not 0 < flipped_count < count_unpaired(state):
        return state
    alpha_count, beta_count = count_occupied(state)
    counts = (alpha_count - flipped_count, beta_count + flipped_count)
    fock = np.where(np.outer(is_flipped, is_flipped), state.fock[::-1], state.fock)
    flipped_state = converge_state(system, fock, counts, GRADIENT_TOLERANCE)
    return follow_instability(system, flipped_state, GRADIENT_TOLERANCE)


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
    if compute_maximum_stretch(frame) > GUESS_BOND_RATIO:
        states.append(flip_fragment_spin(frame, system, get_lowest_state(states)))
    return get_lowest_state(states)
