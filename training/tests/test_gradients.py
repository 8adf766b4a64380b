"""The hand-written backward pass against finite differences."""

import numpy as np
import pytest

from bondfire_training.export import REFERENCE_CLUSTERS, build_cluster
from bondfire_training.fitting.batches import build_batch
from bondfire_training.fitting.dataset import convert_frames
from bondfire_training.fitting.loss import compute_loss, compute_loss_gradients
from bondfire_training.fitting.optimizer import Optimizer
from bondfire_training.fitting.sources import SOURCES
from bondfire_training.model.expansion import Expansion
from bondfire_training.model.parameters import create_parameters
from bondfire_training.model.potential import evaluate_potential

STEP = 1e-3


def create_nonzero_parameters():
    generator = np.random.default_rng(0)
    return {
        name: array + generator.normal(0, 0.05, array.shape).astype(np.float32)
        for name, array in create_parameters(len(SOURCES), generator).items()
    }


def create_batch():
    frames = []
    for names, charge in REFERENCE_CLUSTERS:
        frame = build_cluster(names)
        frame.info |= {"energy": 0.0, "charge": charge}
        frame.arrays["forces"] = np.zeros((len(frame), 3))
        frame.arrays["partial_charges"] = np.zeros(len(frame))
        frames.append(frame)
    return build_batch(convert_frames(frames), np.array([0, 1, 1, 2]), np.array([0, 1, 1, 2]))


PARAMETERS = create_nonzero_parameters()
BATCH = create_batch()


def evaluate_batch(parameters=PARAMETERS, positions=BATCH.positions):
    return evaluate_potential(Expansion(parameters).weights, BATCH.graph, positions)


def compute_batch_loss(parameters):
    return compute_loss(evaluate_batch(parameters), BATCH, parameters["level_offsets"]).value


def test_forces_match_finite_differences_of_the_energy():
    expected = np.zeros_like(BATCH.positions)
    for index in np.ndindex(expected.shape):
        displacement = np.zeros_like(expected)
        displacement[index] = STEP
        lower = evaluate_batch(positions=BATCH.positions - displacement).energies.sum()
        upper = evaluate_batch(positions=BATCH.positions + displacement).energies.sum()
        expected[index] = (lower - upper) / (2 * STEP)

    assert evaluate_batch().forces == pytest.approx(expected, abs=0.01)


@pytest.mark.parametrize("name", PARAMETERS)
def test_parameter_gradient_matches_a_finite_difference_of_the_loss(name):
    gradient = compute_loss_gradients(PARAMETERS, BATCH)[1][name]
    norm = np.linalg.norm(gradient)
    change = STEP * gradient / norm

    lower = compute_batch_loss(PARAMETERS | {name: PARAMETERS[name] - change})
    upper = compute_batch_loss(PARAMETERS | {name: PARAMETERS[name] + change})

    assert (upper - lower) / (2 * STEP) == pytest.approx(norm, rel=0.03)


def test_partial_charges_sum_to_each_total_charge():
    totals = np.bincount(BATCH.graph.structure_indices, evaluate_batch().partial_charges)

    assert totals == pytest.approx(BATCH.graph.charges, abs=1e-5)


def test_optimizer_halves_the_loss_of_one_batch():
    parameters = PARAMETERS
    optimizer = Optimizer(parameters)

    for _ in range(30):
        gradients = compute_loss_gradients(parameters, BATCH)[1]
        parameters = optimizer.apply_gradients(parameters, gradients, learning_rate=1e-3)

    assert compute_batch_loss(parameters) < 0.5 * compute_batch_loss(PARAMETERS)


def test_a_batch_without_scans_has_a_smaller_loss():
    batch = BATCH._replace(scan_frames=np.array([], int))

    assert compute_loss_gradients(PARAMETERS, batch)[0] < compute_batch_loss(PARAMETERS)
