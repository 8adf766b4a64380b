import numpy as np
import pytest
from ase import Atoms

from bondfire_training.fitting.benchmark_overlap import find_benchmark_systems
from bondfire_training.fitting.dataset import convert_frames
from bondfire_training.fitting.pair_curves import fit_curve
from bondfire_training.fitting.scans import draw_scan_partners, find_scan_indices
from bondfire_training.fitting.sources import SOURCES
from bondfire_training.fitting.training_data import TrainingData, compute_sampling_weights
from bondfire_training.model.architecture import ELEMENT_COUNT

CUTOFF = 4.4


def create_structures(formulas, config_type="molecules"):
    frames = []
    for index, formula in enumerate(formulas):
        frame = Atoms(formula, info={"energy": index, "charge": 0, "config_type": config_type})
        frame.arrays["forces"] = np.full((len(frame), 3), index)
        frames.append(frame)
    return convert_frames(frames)


def compute_morse_curve(distances):
    decay = np.exp(-2 * (distances - 1.2))
    return 5 * (decay**2 - 2 * decay), 20 * (decay - decay**2)


def fit_morse_curve():
    distances = np.array([0.9, 1.05, 1.2, 1.4, 1.75, 2.2])
    return fit_curve(distances, *compute_morse_curve(distances), CUTOFF)


def test_selected_structures_keep_their_own_atoms():
    selection = create_structures(["H2", "CH4", "H2O"]).select_structures(np.array([2, 0]))

    assert selection.forces[:, 0].tolist() == [2, 2, 2, 0, 0]


def test_a_batch_never_holds_a_test_structure():
    structures = create_structures(["H2", "CH4", "H2O"])
    is_test = np.array([False, True, False])
    weights = compute_sampling_weights(SOURCES[0], structures, is_test)
    data = TrainingData(structures, np.zeros(3, int), np.arange(3), is_test, weights)

    batch = data.sample_batch(50, np.random.default_rng(0))

    assert batch.energies[ELEMENT_COUNT:].tolist() == [0, 2]


@pytest.mark.parametrize(
    ("formula", "config_type", "expected"),
    [
        ("C7H10", "pericyclic", True),
        ("C12H12", "relaxed-dimers", True),
        ("C7H10", "molecules", False),
        ("H4O2", "dimers", False),
    ],
)
def test_benchmark_systems_are_recognised_by_formula_and_type(formula, config_type, expected):
    assert find_benchmark_systems(create_structures([formula], config_type)).tolist() == [expected]


def test_a_scan_ends_where_the_formula_changes():
    structures = create_structures(["H4O2", "H4O2", "H6N2", "H6N2"], "dimers")

    assert find_scan_indices(structures).tolist() == [0, 0, 1, 1]


def test_other_config_types_form_no_scan():
    assert find_scan_indices(create_structures(["H2O", "H2O"])).tolist() == [0, 1]


def test_a_scan_partner_is_another_frame_of_the_same_scan():
    partners = draw_scan_partners(np.array([0, 1, 1, 2]), np.arange(4), np.random.default_rng(0))

    assert partners.tolist() == [0, 2, 1, 3]


def test_a_pair_curve_interpolates_between_its_labels():
    distances = np.linspace(0.9, 2.2)

    assert fit_morse_curve()(distances) == pytest.approx(
        compute_morse_curve(distances)[0], abs=0.02
    )


def test_a_pair_curve_rises_monotonically_to_zero():
    curve = fit_morse_curve()

    energies = curve(np.linspace(1.2, curve.x[-1]))

    assert np.all(np.diff(energies) > 0)
    assert energies[-1] == pytest.approx(0)
