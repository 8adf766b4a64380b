"""Train the potential. The same command resumes an interrupted run from its checkpoint."""

import argparse
import os
import time
from pathlib import Path

import jax
import jax.numpy as jnp
import numpy as np
from jax import Array

from bondfire_training.fitting import soap
from bondfire_training.fitting.batches import Batch, pack_batches, sample_structures
from bondfire_training.fitting.checkpoint import Checkpoint, load_checkpoint, save_checkpoint
from bondfire_training.fitting.loss import compute_loss
from bondfire_training.fitting.metrics import print_errors
from bondfire_training.fitting.sources import SOURCES, load_data
from bondfire_training.model.parameters import Parameters, create_parameters

WARMUP_STEP_COUNT = 200
MAXIMUM_GRADIENT_NORM = 3.0
EIGENBASIS_INTERVAL = 40
CHECKPOINT_INTERVAL = 1000
REPORT_INTERVAL = 10_000
# On arrays this small, XLA's threads and YNNPACK fusions cost more time than they save.
XLA_FLAGS = "--xla_cpu_multi_thread_eigen=false --xla_cpu_experimental_ynn_fusion_type="

OptimizerState = dict[str, soap.SoapState]


@jax.jit
def update_parameters(
    parameters: Parameters, state: OptimizerState, batch: Batch, step: Array, learning_rate: Array
) -> tuple[Parameters, OptimizerState, Array]:
    """Take one optimiser step. Return the new parameters, the new state and the loss."""
    loss, gradients = jax.value_and_grad(compute_loss)(parameters, batch)
    norm = jnp.sqrt(sum(jnp.sum(gradient**2) for gradient in gradients.values()))
    scale = jnp.minimum(1, MAXIMUM_GRADIENT_NORM / norm)
    next_parameters, next_state = {}, {}
    for name, gradient in gradients.items():
        direction, next_state[name] = soap.compute_direction(scale * gradient, state[name], step)
        next_parameters[name] = parameters[name] - learning_rate * direction
    return next_parameters, next_state, loss


@jax.jit
def update_eigenbases(state: OptimizerState) -> OptimizerState:
    """Refresh the preconditioner of every parameter array."""
    return {name: soap.update_eigenbases(array_state) for name, array_state in state.items()}


def parse_arguments() -> argparse.Namespace:
    """Parse the command line."""
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path, help="directory of the public training sets")
    parser.add_argument("checkpoint", type=Path, help="file that this run writes and resumes from")
    parser.add_argument("--initial", type=Path, help="checkpoint of an earlier run to start from")
    parser.add_argument("--steps", type=int, default=100_000)
    parser.add_argument("--learning-rate", type=float, default=4e-3, help="decays linearly to 0")
    parser.add_argument("--seed", type=int, default=0)
    return parser.parse_args()


def load_starting_point(arguments: argparse.Namespace) -> Checkpoint:
    """Prefer this run's own checkpoint, then `--initial`, then random parameters."""
    if arguments.checkpoint.exists():
        return load_checkpoint(arguments.checkpoint)
    if arguments.initial is not None:
        return load_checkpoint(arguments.initial)._replace(step=0)
    return Checkpoint(create_parameters(len(SOURCES), np.random.default_rng(arguments.seed)), 0)


def main() -> None:
    """Run the training loop."""
    os.environ.setdefault("XLA_FLAGS", XLA_FLAGS)
    arguments = parse_arguments()
    data = load_data(arguments.data_directory)
    parameters, start_step = load_starting_point(arguments)
    state = {name: soap.create_state(array) for name, array in parameters.items()}
    generator = np.random.default_rng([arguments.seed, start_step])
    batches = pack_batches(sample_structures(data.training, generator))

    start_time = time.monotonic()
    losses = []
    for step in range(start_step + 1, arguments.steps + 1):
        optimizer_step = step - start_step
        schedule = min(1, optimizer_step / WARMUP_STEP_COUNT) * (1 - step / arguments.steps)
        parameters, state, loss = update_parameters(
            parameters, state, next(batches), optimizer_step, arguments.learning_rate * schedule
        )
        losses.append(loss)
        if optimizer_step % EIGENBASIS_INTERVAL == 1:
            state = update_eigenbases(state)

        is_last_step = step == arguments.steps
        if step % CHECKPOINT_INTERVAL == 0 or is_last_step:
            mean_loss = np.mean(losses)
            if not np.isfinite(mean_loss):
                raise FloatingPointError(f"mean_loss is {mean_loss} at step {step}")
            save_checkpoint(arguments.checkpoint, Checkpoint(parameters, step))
            elapsed_seconds = time.monotonic() - start_time
            print(f"step {step}: loss {mean_loss:.4f}, {elapsed_seconds:.0f} s", flush=True)
            losses.clear()
        if step % REPORT_INTERVAL == 0 or is_last_step:
            print_errors(parameters, data)


if __name__ == "__main__":
    main()
