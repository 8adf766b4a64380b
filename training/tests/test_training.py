from dataclasses import replace

import numpy as np

from bondfire_training.fitting.batches import FREE_ATOMS
from bondfire_training.fitting.checkpoint import Checkpoint, save_checkpoint
from bondfire_training.fitting.dataset import load_structures
from bondfire_training.fitting.differences import extract_scan_differences
from bondfire_training.fitting.optimizer import Optimizer
from bondfire_training.fitting.recipe import Recipe, read_recipe
from bondfire_training.fitting.sources import STRUCTURE_SOURCES
from bondfire_training.fitting.training_data import TrainingData, create_pool
from bondfire_training.model.parameters import create_parameters
from bondfire_training.paths import LABEL_DIRECTORIES, TRAINING_DIRECTORY
from bondfire_training.train import compute_gradients, create_start_parameters

RECIPE = Recipe(seed=0, batches_per_step=1, learning_rates=[(0, 4), (100, 4), (200, 0)])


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


def get_shapes(parameters):
    return {name: array.shape for name, array in parameters.items()}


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
    assert RECIPE.get_learning_rate(175) == 1


def test_a_run_starts_from_the_initial_parameters_of_its_recipe(tmp_path):
    path = tmp_path / "initial.npz"
    save_checkpoint(path, Checkpoint({"embedding": np.array([1.0, 2.0])}, 500, {}))

    parameters = create_start_parameters(RECIPE._replace(initial_parameters=str(path)))

    assert {name: array.tolist() for name, array in parameters.items()} == {"embedding": [1, 2]}


def test_without_initial_parameters_the_seed_decides_the_start():
    first, repeated, other = (
        create_start_parameters(RECIPE._replace(seed=seed))["embedding"] for seed in (0, 0, 1)
    )

    assert np.array_equal(first, repeated)
    assert not np.array_equal(first, other)


def test_the_committed_recipe_starts_from_parameters_of_the_present_architecture():
    initial = create_start_parameters(read_recipe(TRAINING_DIRECTORY / "recipe.toml"))

    assert get_shapes(initial) == get_shapes(create_start_parameters(RECIPE))
