"""Parameters on disk."""

from pathlib import Path
from typing import NamedTuple

import numpy as np

from bondfire_training.model.arrays import NamedArrays


class Checkpoint(NamedTuple):
    """The parameters after `step` steps of a run."""

    parameters: NamedArrays
    step: int


def save_arrays(path: Path, arrays: NamedArrays) -> None:
    """Replace the file at `path` atomically."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_suffix(".temporary.npz")
    np.savez(temporary_path, allow_pickle=False, **arrays)
    temporary_path.replace(path)


def save_checkpoint(path: Path, checkpoint: Checkpoint) -> None:
    """Write `checkpoint` to `path`."""
    save_arrays(path, checkpoint.parameters | {"step": np.array(checkpoint.step)})


def load_checkpoint(path: Path) -> Checkpoint:
    """Read a file that `save_checkpoint` wrote."""
    with np.load(path) as arrays:
        parameters = {name: arrays[name] for name in arrays if name != "step"}
        return Checkpoint(parameters, int(arrays["step"]))
