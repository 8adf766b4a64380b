"""The schedule of a training run, read from a TOML file."""

import tomllib
from pathlib import Path
from typing import NamedTuple

import numpy as np


class Recipe(NamedTuple):
    """`learning_rates` holds (step, rate) points, and the run ends at the last of them."""

    seed: int
    batches_per_step: int
    learning_rates: list[tuple[int, float]]
    # A checkpoint file in the training directory. Without one, the run starts from random values.
    initial_parameters: str | None = None

    @property
    def step_count(self) -> int:
        """The length of the run."""
        return self.learning_rates[-1][0]

    def get_learning_rate(self, step: int) -> float:
        """Interpolate linearly between the points."""
        steps, rates = zip(*self.learning_rates, strict=True)
        return float(np.interp(step, steps, rates))


def read_recipe(path: Path) -> Recipe:
    """Read the file at `path`."""
    return Recipe(**tomllib.loads(path.read_text()))
