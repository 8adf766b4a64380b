"""Train the potential by a recipe. The same command resumes an interrupted run."""

import argparse
import multiprocessing
import time
from concurrent.futures import ProcessPoolExecutor
from functools import partial
from pathlib import Path
from typing import Any

import jax
import numpy as np
from jax.experimental.compilation_cache import compilation_cache

from bondfire_training.fitting.batches import DifferenceBatch, StructureBatch
from bondfire_training.fitting.checkpoint import Checkpoint, load_checkpoint, save_checkpoint
from bondfire_training.fitting.loss import compute_loss
from bondfire_training.fitting.metrics import print_errors
from bondfire_training.fitting.optimizer import Optimizer
from bondfire_training.fitting.recipe import Recipe, read_recipe
from bondfire_training.fitting.sources import DIFFERENCE_SOURCES, STRUCTURE_SOURCES
from bondfire_training.fitting.training_data import TrainingData, load_data
from bondfire_training.model.arrays import NamedArrays
from bondfire_training.model.parameters import create_parameters
from bondfire_training.paths import TRAINING_DIRECTORY, WORK_DIRECTORY

# The optimiser's state is new after every start.
WARMUP_STEP_COUNT = 150
# A checkpoint holds a moving average, which has less noise than the latest parameters.
AVERAGED_STEP_COUNT = 150
CHECKPOINT_INTERVAL = 250
REPORT_INTERVAL = 5000

differentiate_loss = jax.jit(jax.grad(compute_loss, has_aux=True))


def enable_compilation_cache() -> None:
    """Save a minute at each later start."""
    compilation_cache.set_cache_dir(str(WORK_DIRECTORY / "compiled"))


def compute_gradients(
    parameters: NamedArrays, batches: tuple[StructureBatch, DifferenceBatch]
) -> tuple[NamedArrays, NamedArrays]:
    """Return the gradient of the loss of `batches`, and the loss's terms."""
    gradients, terms = jax.device_get(differentiate_loss(parameters, *batches))
    return gradients, terms


def average_arrays(items: list[NamedArrays]) -> NamedArrays:
    """Return the mean of `items` under each name."""
    return {name: np.mean([item[name] for item in items], axis=0) for name in items[0]}


def describe_run(recipe: Recipe, data: TrainingData) -> dict[str, Any]:
    """Return the configuration that a checkpoint records."""
    names, counts = np.unique(data.structure_pool.source_names, return_counts=True)
    return {
        "recipe": recipe._asdict(),
        "structure_sources": [source._asdict() for source in STRUCTURE_SOURCES],
        "difference_sources": [source._asdict() for source in DIFFERENCE_SOURCES],
        "structure_counts": dict(zip(names.tolist(), counts.tolist(), strict=True)),
    }


def create_start_parameters(recipe: Recipe) -> NamedArrays:
    """Return the parameters at step 0 of `recipe`."""
    if recipe.initial_parameters is not None:
        return load_checkpoint(TRAINING_DIRECTORY / recipe.initial_parameters).parameters
    return create_parameters(len(STRUCTURE_SOURCES), np.random.default_rng(recipe.seed))


def draw_step_batches(
    recipe: Recipe, data: TrainingData, step: int
) -> list[tuple[StructureBatch, DifferenceBatch]]:
    """Return the batches of `step`, which a resumed run draws identically."""
    rng = np.random.default_rng([recipe.seed, step])
    return [data.draw_batches(rng) for _ in range(recipe.batches_per_step)]


def train_model(
    recipe: Recipe, data: TrainingData, checkpoint_path: Path, executor: ProcessPoolExecutor
) -> None:
    """Continue from `checkpoint_path`, or from step 0 if it does not exist."""
    if checkpoint_path.exists():
        parameters, start_step, _ = load_checkpoint(checkpoint_path)
    else:
        parameters, start_step = create_start_parameters(recipe), 0
    configuration = describe_run(recipe, data)
    optimizer = Optimizer(parameters)
    averages = {name: array.copy() for name, array in parameters.items()}
    recent_terms = []
    start_time = time.monotonic()
    batches = draw_step_batches(recipe, data, start_step + 1)

    for step in range(start_step + 1, recipe.step_count + 1):
        pending_results = executor.map(partial(compute_gradients, parameters), batches)
        # Drawn while the workers compute.
        batches = draw_step_batches(recipe, data, step + 1)
        results = list(pending_results)
        gradients = average_arrays([gradients for gradients, _ in results])
        rate = recipe.get_learning_rate(step) * min(1, (step - start_step) / WARMUP_STEP_COUNT)
        parameters = optimizer.apply_gradients(parameters, gradients, rate)
        for name, average in averages.items():
            average += (parameters[name] - average) / AVERAGED_STEP_COUNT
        recent_terms += [terms for _, terms in results]

        if step % CHECKPOINT_INTERVAL == 0 or step == recipe.step_count:
            save_checkpoint(checkpoint_path, Checkpoint(averages, step, configuration))
            losses = [f"{name} {value:.3f}" for name, value in average_arrays(recent_terms).items()]
            print(f"step {step}, {time.monotonic() - start_time:.0f} s:", *losses, flush=True)
            recent_terms.clear()
        if step % REPORT_INTERVAL == 0 or step == recipe.step_count:
            print_errors(averages, data)


def main() -> None:
    """Run the stage from the command line."""
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path, help="directory of the public training sets")
    parser.add_argument("--recipe", type=Path, default=TRAINING_DIRECTORY / "recipe.toml")
    parser.add_argument("--checkpoint", type=Path, default=TRAINING_DIRECTORY / "checkpoint.npz")
    parser.add_argument("--worker-count", type=int, default=2, help="does not affect the result")
    arguments = parser.parse_args()

    enable_compilation_cache()
    recipe, data = read_recipe(arguments.recipe), load_data(arguments.data_directory)
    # XLA gains little from threads on arrays this small, so each batch gets a process.
    context = multiprocessing.get_context("spawn")
    with ProcessPoolExecutor(arguments.worker_count, context, enable_compilation_cache) as executor:
        train_model(recipe, data, arguments.checkpoint, executor)


if __name__ == "__main__":
    main()
