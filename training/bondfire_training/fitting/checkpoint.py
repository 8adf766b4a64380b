"""Parameters on disk, with the configuration that produced them."""

import json
import os
from pathlib import Path
from typing import Any, NamedTuple

import numpy as np

from bondfire_training.model.arrays import NamedArrays


class Checkpoint(NamedTuple):
    """The parameters after `step` steps of the run that `configuration` describes."""

    parameters: NamedArrays
    step: int
    configuration: dict[str, Any]


def save_arrays(path: Path, arrays: dict[str, np.ndarray]) -> None:
    """Replace the file at `path` atomically."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_suffix(f".{os.getpid()}.npz")
    np.savez(temporary_path, allow_pickle=False, **arrays)
    temporary_path.replace(path)


def save_checkpoint(path: Path, checkpoint: Checkpoint) -> None:
    """Write `checkpoint` to `path`."""
    header = json.dumps({"step": checkpoint.step, "configuration": checkpoint.configuration})
    save_arrays(path, checkpoint.parameters | {"header": np.array(header)})


def load_checkpoint(path: Path) -> Checkpoint:
    """Read a file that `save_checkpoint` wrote."""
    with np.load(path) as arrays:
        parameters = dict(arrays)
    header = json.loads(str(parameters.pop("header")))
    return Checkpoint(parameters, **header)
