from dataclasses import replace

import numpy as np

from bondfire_training.fitting.batches import FREE_ATOMS
from bondfire_training.fitting.dataset import load_structures
from bondfire_training.fitting.differences import extract_scan_differences
from bondfire_training.fitting.optimizer import Optimizer
from bondfire_training.fitting.recipe import Recipe
from bondfire_training.fitting.sources import STRUCTURE_SOURCES
from bondfire_training.fitting.training_data import TrainingData, create_pool
from bondfire_training.model.parameters import create_parameters
from bondfire_training.paths import LABEL_DIRECTORIES
from bondfire_training.train import compute_gradients


def create_training_pool(sizes, subsets):
    return create_pool(STRUCTURE_SOURCES[0], sizes, subsets, np.zeros(len(sizes), bool))


def load_inversion_scans():
    labels = load_structures(LABEL_DIRECTORIES["dft"] / "inversions.extxyz.gz")
    scans = extract_scan_differences(labels)
    return TrainingData(
        structures=replace(labels, energies=np.zeros(len(labels))),
        free_atoms=FREE_ATOMS,
        structure_pool=create_training_pool(labels.sizes, labels.config_types),
        differences=scans,
        difference_pool=create_training_pool(scans.sum_terms(labels.sizes), scans.subsets),
    )


def test_optimizer_halves_the_loss_of_one_batch():
    rng = np.random.default_rng(0)
    batches = load_inversion_scans().draw_batches(rng)
    parameters = create_parameters(len(STRUCTURE_SOURCES), rng)
    optimizer = Optimizer(parameters)

    losses = []
    for _ in range(30):
        gradients, terms = compute_gradients(parameters, batches)
        parameters = optimizer.apply_gradients(parameters, gradients, learning_rate=3e-3)
        losses.append(sum(terms.values()))

    assert losses[-1] < 0.5 * losses[0]


def test_the_learning_rate_is_linear_between_the_points_of_a_recipe():
    recipe = Recipe(seed=0, batches_per_step=1, learning_rates=[(0, 4), (100, 4), (200, 0)])

    assert recipe.get_learning_rate(175) == 1
