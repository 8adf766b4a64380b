import numpy as np
import pytest
from ase import Atoms
from ase.units import Bohr, Hartree
from pyscf import dft

from bondfire_training.geometry import create_frame
from bondfire_training.labelling import xtb
from bondfire_training.labelling.basis import create_molecule
from bondfire_training.labelling.dft import BASIS, compute_label, is_excited_diatomic
from bondfire_training.labelling.dispersion import compute_dispersion
from bondfire_training.labelling.kohn_sham import AUXILIARY_BASIS, FINE_GRID_LEVEL, KohnSham, State
from bondfire_training.labelling.orbital_rotation import follow_instability
from bondfire_training.labelling.quadrature import FUNCTIONAL
from bondfire_training.labelling.result import Label
from bondfire_training.labelling.scf import converge_state
from bondfire_training.labelling.spin_search import (
    count_unpaired,
    find_lowest_state,
    guess_fock_matrices,
    is_closed_shell,
)
from bondfire_training.sampling.pairs import create_diatomic

HYDROGEN_FLUORIDE = create_frame("HF", [[0, 0, 0], [0.5, 0.6, 0.6]])
BENT_TRIHYDROGEN = create_frame("HHH", [[0, 0, 0], [0.9, 0.1, 0], [1.6, 0.8, 0.3]])
STRETCHED_HYDROGEN = create_diatomic(("H", "H"), 2.0)
COMPARED_FRAMES = {
    "singlet": HYDROGEN_FLUORIDE,
    "doublet": BENT_TRIHYDROGEN,
    "core-potential": create_frame("HI", [[0, 0, 0], [0.9, 1.0, 1.0]]),
    "anion": create_frame("OH", [[0, 0, 0], [0.5, 0.6, 0.6]], charge=-1),
    "radical": create_frame("NHH", [[0, 0, 0], [1.0, 0.1, 0.2], [-0.3, 1.0, 0]]),
}


def search_small_basis(frame: Atoms) -> State:
    return find_lowest_state(frame, KohnSham(frame, "def2-svp"))


@pytest.mark.parametrize("frame", COMPARED_FRAMES.values(), ids=COMPARED_FRAMES)
def test_dft_label_matches_the_pyscf_solver(frame: Atoms) -> None:
    solver = dft.KS(create_molecule(frame, BASIS), xc=FUNCTIONAL)
    solver = solver.density_fit(auxbasis=AUXILIARY_BASIS).set(nlc=False, conv_tol=1e-7)
    solver.grids.level = FINE_GRID_LEVEL
    dispersion_energy, dispersion_forces = compute_dispersion(frame.numbers, frame.positions)
    expected_energy = solver.kernel() * Hartree + dispersion_energy
    expected_forces = dispersion_forces - solver.nuc_grad_method().kernel() * Hartree / Bohr

    label = compute_label(frame)

    assert label.energy == pytest.approx(expected_energy, abs=1e-3)
    assert label.forces == pytest.approx(expected_forces, abs=5e-3)
    assert label.dipole == pytest.approx(solver.dip_moment(unit="AU", verbose=0) * Bohr, abs=2e-3)


def test_spin_search_finds_triplet_oxygen() -> None:
    assert count_unpaired(search_small_basis(create_diatomic(("O", "O"), 1.21))) == 2


def test_spin_search_breaks_the_symmetry_of_stretched_hydrogen() -> None:
    state = search_small_basis(STRETCHED_HYDROGEN)

    assert (count_unpaired(state), is_closed_shell(state)) == (0, False)


def test_an_instability_leads_from_the_closed_shell_to_the_lowest_state() -> None:
    system = KohnSham(STRETCHED_HYDROGEN, "def2-svp")
    symmetric_guess = guess_fock_matrices(STRETCHED_HYDROGEN, system)[0]
    closed_shell = converge_state(system, symmetric_guess, (1, 1), gradient_tolerance=1e-3)

    state = follow_instability(system, closed_shell, gradient_tolerance=1e-3)

    assert is_closed_shell(closed_shell)
    assert state.energy == pytest.approx(search_small_basis(STRETCHED_HYDROGEN).energy, abs=1e-4)


@pytest.mark.parametrize(("distance", "expected"), [(1.8, False), (3.5, True)])
def test_repulsion_marks_only_a_distant_pair_as_excited(distance: float, expected: bool) -> None:
    repulsive_forces = np.array([[0, 0, -0.1], [0, 0, 0.1]])

    assert is_excited_diatomic(create_diatomic(("N", "I"), distance), repulsive_forces) == expected


def test_xtb_gives_no_label_for_a_small_common_radical() -> None:
    assert xtb.label_frames([BENT_TRIHYDROGEN]) == [None]


def test_xtb_labels_the_nitrogen_atom_as_a_quartet() -> None:
    label = xtb.find_lowest_label(create_frame(["N"], [[0, 0, 0]]))

    assert label is not None
    assert label.multiplicity == 4


def test_xtb_gives_no_label_for_a_core_ionised_atom() -> None:
    assert xtb.find_lowest_label(create_frame(["Na"], [[0, 0, 0]], charge=2)) is None


@pytest.mark.parametrize("force", [51.0, float("nan")])
def test_rejects_a_force_outside_the_training_range(force: float) -> None:
    assert not Label(0.0, np.array([[force, 0, 0]]), multiplicity=1).has_usable_forces()
