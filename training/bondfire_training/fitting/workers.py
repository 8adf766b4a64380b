"""Parallel training by local SGD: each process takes several steps, then all take their mean.

Exchanging gradients at every step would leave the processes idle for half of the time.
"""

import multiprocessing
from concurrent.futures import ProcessPoolExecutor

import numpy as np

from bondfire_training.fitting.loss import compute_loss_gradients
from bondfire_training.fitting.optimizer import Optimizer
from bondfire_training.fitting.training_data import TrainingData
from bondfire_training.model.arrays import NamedArrays

BATCH_STRUCTURE_COUNT = 88

worker_data: TrainingData


def set_worker_data(data: TrainingData) -> None:
    """Initialise a worker process."""
    global worker_data
    worker_data = data


def take_steps(
    parameters: NamedArrays, optimizer: Optimizer, learning_rates: list[float], seed: list[int]
) -> tuple[NamedArrays, Optimizer, float]:
    """Take one step per learning rate. The last result is the mean loss per structure."""
    generator = np.random.default_rng(seed)
    losses = []
    for learning_rate in learning_rates:
        batch = worker_data.sample_batch(BATCH_STRUCTURE_COUNT, generator)
        loss, gradients = compute_loss_gradients(parameters, batch)
        mean_gradients: NamedArrays = {
            name: array / BATCH_STRUCTURE_COUNT for name, array in gradients.items()
        }
        parameters = optimizer.apply_gradients(parameters, mean_gradients, learning_rate)
        losses.append(loss / BATCH_STRUCTURE_COUNT)
    return parameters, optimizer, float(np.mean(losses))


class Workers:
    """Forked processes that share the memory of `data`. Each has its own optimiser state."""

    def __init__(self, data: TrainingData, parameters: NamedArrays, worker_count: int) -> None:
        context = multiprocessing.get_context("fork")
        self._executor = ProcessPoolExecutor(worker_count, context, set_worker_data, (data,))
        self._optimizers = tuple(Optimizer(parameters) for _ in range(worker_count))

    def train_round(
        self, parameters: NamedArrays, learning_rates: list[float], seed: list[int]
    ) -> tuple[NamedArrays, float]:
        """Return the workers' mean parameters after one step per learning rate, and the loss."""
        futures = [
            self._executor.submit(take_steps, parameters, optimizer, learning_rates, [*seed, index])
            for index, optimizer in enumerate(self._optimizers)
        ]
        results, self._optimizers, losses = zip(*(item.result() for item in futures), strict=True)
        means = {name: np.mean([result[name] for result in results], axis=0) for name in parameters}
        return means, float(np.mean(losses))
