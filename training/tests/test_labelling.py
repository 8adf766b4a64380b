import numpy as np
import pytest
from ase.units import Bohr, Hartree
from pyscf import dft

from bondfire_training.geometry import create_frame
from bondfire_training.labelling.dft import BASIS, GRID_LEVEL, compute_dispersion, compute_label
from bondfire_training.labelling.kohn_sham import AUXILIARY_BASIS, FUNCTIONAL, create_molecule
from bondfire_training.labelling.result import Label
from bondfire_training.labelling.spin_search import find_lowest_state
from bondfire_training.labelling.xtb import find_lowest_label
from bondfire_training.sampling.pairs import create_diatomic


@pytest.mark.parametrize(("pair", "unpaired_count"), [(("H", "F"), 0), (("H", "N"), 2)])
def test_dft_label_matches_unmodified_pyscf(pair: tuple[str, str], unpaired_count: int) -> None:
    frame = create_frame(pair, [[0, 0, 0], [0.5, 0.6, 0.8]])
    solver = dft.KS(create_molecule(frame, BASIS, unpaired_count), xc=FUNCTIONAL)
    solver = solver.density_fit(auxbasis=AUXILIARY_BASIS).set(nlc=False)
    solver.grids.level = GRID_LEVEL
    dispersion_energy, dispersion_gradient = compute_dispersion(frame)
    expected_energy = (solver.kernel() + dispersion_energy) * Hartree
    expected_forces = -(solver.nuc_grad_method().kernel() + dispersion_gradient) * Hartree / Bohr

    label = compute_label(frame)

    assert label.energy == pytest.approx(expected_energy, abs=1e-3)
    assert label.forces == pytest.approx(expected_forces, abs=5e-3)


def test_spin_search_finds_triplet_oxygen() -> None:
    assert find_lowest_state(create_diatomic(("O", "O"), 1.21)).count_unpaired() == 2


def test_spin_search_breaks_the_symmetry_of_stretched_hydrogen() -> None:
    state = find_lowest_state(create_diatomic(("H", "H"), 2.0))

    assert (state.count_unpaired(), state.is_closed_shell()) == (0, False)


def test_xtb_labels_the_nitrogen_atom_as_a_quartet() -> None:
    label = find_lowest_label(create_frame(["N"], [[0, 0, 0]]))

    assert label is not None
    assert label.multiplicity == 4


def test_xtb_gives_no_label_for_a_core_ionised_atom() -> None:
    assert find_lowest_label(create_frame(["Na"], [[0, 0, 0]], charge=2)) is None


@pytest.mark.parametrize("force", [51.0, float("nan")])
def test_rejects_a_force_outside_the_training_range(force: float) -> None:
    assert not Label(0.0, np.array([[force, 0, 0]]), multiplicity=1).has_usable_forces()
