"""Search for the lowest unrestricted Kohn-Sham state in a small basis.

The potential has no spin input, so every label must be the lowest state of its geometry.
"""

from collections.abc import Iterator
from dataclasses import dataclass

import numpy as np
from ase import Atoms
from ase.units import Hartree
from pyscf import dft, gto, scf
from pyscf.scf.stability import uhf_internal

from bondfire_training.geometry import (
    FloatArray,
    compute_maximum_stretch,
    count_electrons,
    find_fragment_indices,
)
from bondfire_training.labelling.kohn_sham import (
    InMemoryUks,
    configure_solver,
    converge_with_newton,
    create_molecule,
)
from bondfire_training.labelling.xtb import count_maximum_unpaired

GRADIENT_TOLERANCE = 3e-3
ENERGY_TOLERANCE_HARTREE = 1e-4
MAXIMUM_DIIS_CYCLES = 18
STRETCHED_BOND_RATIO = 1.2
FRAGMENT_POLARISATION = 0.3
# Further guesses and instabilities rarely gain more than this, so higher states skip them.
GUESS_WINDOW_EV = 1.5
STABILITY_WINDOW_EV = 0.6
CLOSED_SHELL_DENSITY_TOLERANCE = 0.02


@dataclass(frozen=True)
class SpinState:
    """A UKS solution. The first axis of each array is the spin."""

    molecule: gto.Mole
    energy_ev: float
    orbitals: FloatArray
    occupations: FloatArray

    def count_unpaired(self) -> int:
        """Return the number of alpha electrons minus the number of beta electrons."""
        return round(float(self.occupations[0].sum() - self.occupations[1].sum()))

    def compute_densities(self) -> FloatArray:
        """Return the alpha and beta density matrices."""
        return np.asarray(scf.uhf.make_rdm1(self.orbitals, self.occupations))

    def is_closed_shell(self) -> bool:
        """Return whether both spins have the same density."""
        alpha_density, beta_density = self.compute_densities()
        largest_difference = np.abs(alpha_density - beta_density).max()
        return self.count_unpaired() == 0 and largest_difference < CLOSED_SHELL_DENSITY_TOLERANCE


def get_state(solver: dft.uks.UKS) -> SpinState:
    """Return the solver's current solution."""
    return SpinState(
        solver.mol, solver.e_tot * Hartree, np.array(solver.mo_coeff), np.array(solver.mo_occ)
    )


def get_lowest_state(states: list[SpinState]) -> SpinState:
    """Return the state with the lowest energy."""
    return min(states, key=lambda state: state.energy_ev)


def converge_state(solver: dft.uks.UKS, initial_densities: FloatArray) -> SpinState:
    """Run the SCF. An unconverged result is still an upper bound on its state's energy."""
    solver.kernel(initial_densities)
    return get_state(solver)


def generate_initial_densities(frame: Atoms, molecule: gto.Mole) -> Iterator[FloatArray]:
    """Yield atomic densities, then opposite spins on the two sides of a stretched bond."""
    spin_density = np.asarray(scf.hf.init_guess_by_minao(molecule)) / 2
    yield np.array([spin_density, spin_density])
    maximum_stretch = compute_maximum_stretch(frame)
    if maximum_stretch > STRETCHED_BOND_RATIO or len(frame) == 2:
        atom_signs = np.where(find_fragment_indices(frame, maximum_stretch) == 0, 1, -1)
        basis_counts = np.diff(molecule.aoslice_by_atom()[:, 2:]).ravel()
        polarisation = FRAGMENT_POLARISATION * np.repeat(atom_signs, basis_counts)
        scales = np.sqrt([1 + polarisation, 1 - polarisation])
        densities = np.array([spin_density * np.outer(scale, scale) for scale in scales])
        yield densities
        yield densities[::-1]


def mix_frontier_orbitals(state: SpinState) -> FloatArray:
    """Return singlet densities with the HOMO and LUMO mixed oppositely for the two spins."""
    lumo_index = int(state.occupations[0].sum())
    homo, lumo = state.orbitals[0, :, lumo_index - 1], state.orbitals[0, :, lumo_index]
    orbitals = np.array([state.orbitals[0], state.orbitals[0]])
    orbitals[:, :, lumo_index - 1] = np.array([homo + lumo, homo - lumo]) / np.sqrt(2)
    return np.asarray(scf.uhf.make_rdm1(orbitals, state.occupations))


def search_multiplicity(
    solver: dft.uks.UKS, guesses: list[FloatArray], unpaired_count: int, energy_limit_ev: float
) -> SpinState:
    """Return the lowest state that `guesses` reach with `unpaired_count` excess alpha spins.

    Only the first guess is tried if it ends above `energy_limit_ev`.
    """
    beta_count = (solver.mol.nelectron - unpaired_count) // 2
    solver.nelec = (beta_count + unpaired_count, beta_count)
    state = converge_state(solver, guesses[0])
    if state.energy_ev > energy_limit_ev:
        return state
    # Exchanging the spins of a singlet guess gives the same state.
    other_guesses = guesses[1:] if unpaired_count > 0 else guesses[1:2]
    state = get_lowest_state([state, *(converge_state(solver, guess) for guess in other_guesses)])
    if state.is_closed_shell():
        return get_lowest_state([state, converge_state(solver, mix_frontier_orbitals(state))])
    return state


def follow_instability(solver: dft.uks.UKS, state: SpinState) -> SpinState:
    """Return a lower state if `state` is a saddle point in orbital space, or else `state`."""
    solver.nelec = tuple(int(count) for count in state.occupations.sum(axis=1))
    solver.mo_coeff, solver.mo_occ = state.orbitals, state.occupations
    orbitals, is_stable = uhf_internal(
        solver, with_symmetry=False, return_status=True, nroots=1, tol=1e-3
    )
    if is_stable:
        return state
    converge_with_newton(solver, orbitals, state.occupations)
    return get_lowest_state([state, get_state(solver)])


def create_search_solver(frame: Atoms) -> dft.uks.UKS:
    """Return a loosely converging solver in a small basis."""
    needs_diffuse_basis = frame.info["charge"] < 0 or bool({"Li", "Na"} & set(frame.symbols))
    basis_name = "ma-def2-svp" if needs_diffuse_basis else "def2-svp"
    solver = InMemoryUks(create_molecule(frame, basis_name, count_electrons(frame) % 2))
    configure_solver(solver)
    solver.conv_tol = ENERGY_TOLERANCE_HARTREE
    solver.conv_tol_grad = GRADIENT_TOLERANCE
    solver.max_cycle = MAXIMUM_DIIS_CYCLES
    return solver


def find_doublet_state(frame: Atoms) -> SpinState:
    """Return the lowest state of a frame with exactly one unpaired electron."""
    solver = create_search_solver(frame)
    guess = next(generate_initial_densities(frame, solver.mol))
    state = converge_state(solver, guess)
    # The singly occupied orbital has close competitors only in diatomics and stretched frames.
    if len(frame) == 2 or compute_maximum_stretch(frame) > STRETCHED_BOND_RATIO:
        return follow_instability(solver, state)
    return state


def find_lowest_state(frame: Atoms) -> SpinState:
    """Raise the multiplicity until the energy rises, then follow instabilities."""
    solver = create_search_solver(frame)
    guesses = list(generate_initial_densities(frame, solver.mol))
    states: list[SpinState] = []
    lowest_energy_ev = float("inf")
    for unpaired_count in range(solver.mol.spin, max(count_maximum_unpaired(frame), 1) + 1, 2):
        energy_limit_ev = lowest_energy_ev + GUESS_WINDOW_EV
        states.append(search_multiplicity(solver, guesses, unpaired_count, energy_limit_ev))
        if states[-1].energy_ev >= lowest_energy_ev:
            break
        lowest_energy_ev = states[-1].energy_ev
    candidates = [s for s in states if s.energy_ev < lowest_energy_ev + STABILITY_WINDOW_EV]
    return get_lowest_state([follow_instability(solver, state) for state in candidates])
