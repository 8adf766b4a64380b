"""Train the potential. The same command resumes an interrupted run from its checkpoint."""

import argparse
import time
from pathlib import Path

import numpy as np

from bondfire_training.fitting.checkpoint import Checkpoint, load_checkpoint, save_checkpoint
from bondfire_training.fitting.metrics import print_errors
from bondfire_training.fitting.sources import SOURCES
from bondfire_training.fitting.training_data import load_data
from bondfire_training.fitting.workers import Workers
from bondfire_training.model.parameters import create_parameters

WARMUP_STEP_COUNT = 200
ROUND_STEP_COUNT = 25
# A checkpoint holds a moving average, which has less noise than the latest parameters.
AVERAGED_ROUND_COUNT = 12
# In steps, and multiples of ROUND_STEP_COUNT.
CHECKPOINT_INTERVAL = 1000
REPORT_INTERVAL = 10_000


def parse_arguments() -> argparse.Namespace:
    """Parse the command line."""
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path, help="directory of the public training sets")
    parser.add_argument("checkpoint", type=Path, help="file that this run writes and resumes from")
    parser.add_argument("--initial", type=Path, help="checkpoint of an earlier run to start from")
    parser.add_argument("--steps", type=int, default=100_000)
    parser.add_argument("--learning-rate", type=float, default=4e-3, help="decays linearly to 0")
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument("--worker-count", type=int, default=2, help="one per free core")
    return parser.parse_args()


def load_starting_point(arguments: argparse.Namespace) -> Checkpoint:
    """Prefer this run's own checkpoint, then `--initial`, then random parameters."""
    if arguments.checkpoint.exists():
        return load_checkpoint(arguments.checkpoint)
    if arguments.initial is not None:
        return load_checkpoint(arguments.initial)._replace(step=0)
    return Checkpoint(create_parameters(len(SOURCES), np.random.default_rng(arguments.seed)), 0)


def get_learning_rate(step: int, start_step: int, arguments: argparse.Namespace) -> float:
    """Warm up after `start_step`, where the optimiser state is new, and decay linearly to 0."""
    warmup_factor = min(1, (step - start_step) / WARMUP_STEP_COUNT)
    return float(arguments.learning_rate * warmup_factor * (1 - step / arguments.steps))


def main() -> None:
    """Run the training loop."""
    arguments = parse_arguments()
    data = load_data(arguments.data_directory)
    parameters, start_step = load_starting_point(arguments)
    averages = {name: array.copy() for name, array in parameters.items()}
    workers = Workers(data, parameters, arguments.worker_count)

    start_time = time.monotonic()
    losses = []
    for first_step in range(start_step, arguments.steps, ROUND_STEP_COUNT):
        end_step = min(first_step + ROUND_STEP_COUNT, arguments.steps)
        rates = [
            get_learning_rate(step, start_step, arguments) for step in range(first_step, end_step)
        ]
        parameters, loss = workers.train_round(parameters, rates, [arguments.seed, first_step])
        losses.append(loss)
        for name, average in averages.items():
            average += (parameters[name] - average) / AVERAGED_ROUND_COUNT

        is_last_round = end_step == arguments.steps
        if end_step % CHECKPOINT_INTERVAL == 0 or is_last_round:
            save_checkpoint(arguments.checkpoint, Checkpoint(averages, end_step))
            seconds = time.monotonic() - start_time
            print(f"step {end_step}: loss {np.mean(losses):.4f}, {seconds:.0f} s", flush=True)
            losses.clear()
        if end_step % REPORT_INTERVAL == 0 or is_last_round:
            print_errors(averages, data)


if __name__ == "__main__":
    main()
