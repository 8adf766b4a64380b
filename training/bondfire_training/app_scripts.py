"""Runs the shipped potential through the app's `simulate` and `evaluate` scripts."""

import json
import subprocess
import tempfile
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import numpy as np
from ase import Atoms

from bondfire_training.geometry import FloatArray, replace_positions
from bondfire_training.paths import REPOSITORY_DIRECTORY
from bondfire_training.structure_io import format_frame, read_trajectory


@dataclass(frozen=True)
class SimulationResult:
    """The last frame of a run. An unstable run ends at its last stable frame."""

    frame: Atoms
    is_unstable: bool


def run_script(name: str, frames: Sequence[Atoms], options: Sequence[str]) -> list[dict[str, Any]]:
    """Run the npm script `name` on `frames` and return its JSON record for each."""
    if not frames:
        return []
    with tempfile.TemporaryDirectory() as input_directory:
        paths = [Path(input_directory, f"{index}.xyz") for index in range(len(frames))]
        for path, frame in zip(paths, frames, strict=True):
            path.write_text(format_frame(frame))
        command = ["npm", "run", "-s", name, "--", *map(str, paths), *options]
        output = subprocess.check_output(command, cwd=REPOSITORY_DIRECTORY, text=True)
    return [json.loads(line) for line in output.splitlines()]


def parse_simulation(frame: Atoms, record: dict[str, Any]) -> SimulationResult:
    """Convert the record of a run from `frame`. The app rejects a frame whose atoms overlap."""
    if "errors" in record:
        return SimulationResult(frame, is_unstable=True)
    final_frame = replace_positions(frame, record["positions"])
    return SimulationResult(final_frame, is_unstable=record["status"] == "unstable")


def simulate_frames(frames: Sequence[Atoms], options: Sequence[str]) -> list[SimulationResult]:
    """Simulate each of `frames` with the command-line `options`."""
    records = run_script("simulate", frames, options)
    return [parse_simulation(*item) for item in zip(frames, records, strict=True)]


def record_trajectory(frame: Atoms, options: Sequence[str]) -> list[Atoms]:
    """Return the frames of the dynamics that the command-line `options` run from `frame`."""
    with tempfile.TemporaryDirectory() as output_directory:
        path = Path(output_directory, "trajectory.xyz")
        run_script("simulate", [frame], [*options, "--trajectory", str(path)])
        return read_trajectory(path)


def evaluate_forces(frames: Sequence[Atoms]) -> list[FloatArray | None]:
    """Return the shipped potential's forces in eV/Å, or None where the app rejects a frame."""
    records = run_script("evaluate", frames, [])
    return [None if "errors" in record else np.array(record["forces"]) for record in records]
