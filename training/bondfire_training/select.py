"""Active learning: explore with the shipped weights and queue what they get wrong.

Every frame that the model relaxes or heats into is queued for GFN2-xTB, which exposes false
minima. The small fragments on which the two models disagree most are queued for DFT.
"""

import argparse
from collections.abc import Iterator
from dataclasses import dataclass

import numpy as np
from ase import Atoms
from numpy.random import Generator

from bondfire_training.app_scripts import SimulationResult, evaluate_forces, simulate_frames
from bondfire_training.geometry import find_fragment_indices
from bondfire_training.job_queue import Job, JobQueue
from bondfire_training.labelling.xtb import find_lowest_label
from bondfire_training.paths import QUEUE_PATH
from bondfire_training.sampling.mixtures import draw_edited_structure, draw_mixture

CONFIG_TYPE = "active-learning"
# Selected frames are labelled before the sampled ones, whose ranks are not negative.
QUEUE_RANK = -1.0
DYNAMICS_OPTIONS = ("--duration", "0.1", "--temperature", "3000")
MIXTURE_ATOM_COUNT_RANGE = (3, 13)
# Wider than the bond limit, so that a fragment includes its half-broken bonds.
FRAGMENT_STRETCH_LIMIT = 1.7
DFT_ATOM_COUNTS = range(3, 7)
DFT_ELECTRON_LIMIT = 75


@dataclass(frozen=True)
class Candidate:
    """A fragment with the RMS force difference between the two models, in eV/Å."""

    frame: Atoms
    disagreement: float


def draw_start_frame(rng: Generator) -> Atoms:
    """Return a random mixture or a structure from the editing tools."""
    if rng.random() < 0.4:
        return draw_edited_structure(rng)
    return draw_mixture(int(rng.integers(*MIXTURE_ATOM_COUNT_RANGE)), rng)


def explore_structures(start_count: int, seed: int) -> list[SimulationResult]:
    """Relax `start_count` random structures with the shipped model, then heat them."""
    rng = np.random.default_rng(seed)
    relaxations = simulate_frames([draw_start_frame(rng) for _ in range(start_count)], ["--relax"])
    relaxed_frames = [result.frame for result in relaxations]
    return relaxations + simulate_frames(relaxed_frames, [*DYNAMICS_OPTIONS, "--seed", str(seed)])


def extract_small_fragments(frame: Atoms) -> Iterator[Atoms]:
    """Yield the fragments of `frame` that DFT can afford and whose charge is known."""
    fragment_indices = find_fragment_indices(frame, FRAGMENT_STRETCH_LIMIT)
    fragment_count = int(fragment_indices.max()) + 1
    charge_limit = 1 if fragment_count == 1 else 0
    if abs(frame.info["charge"]) > charge_limit:
        return
    for index in range(fragment_count):
        fragment = frame[fragment_indices == index]
        if len(fragment) in DFT_ATOM_COUNTS and fragment.numbers.sum() <= DFT_ELECTRON_LIMIT:
            yield fragment


def score_fragments(fragments: list[Atoms]) -> list[Candidate]:
    """Compare the shipped model's forces with those of GFN2-xTB."""
    return [
        Candidate(fragment, float(np.sqrt(np.mean((forces - label.forces) ** 2))))
        for fragment, forces in zip(fragments, evaluate_forces(fragments), strict=True)
        if (label := find_lowest_label(fragment)) and label.has_usable_forces()
    ]


def select_candidates(candidates: list[Candidate], count: int) -> list[Candidate]:
    """Return the `count` largest disagreements, with at most one for each formula."""
    candidates_by_formula: dict[str, Candidate] = {}
    for candidate in sorted(candidates, key=lambda item: item.disagreement, reverse=True):
        candidates_by_formula.setdefault(candidate.frame.get_chemical_formula(), candidate)
    return list(candidates_by_formula.values())[:count]


def queue_frames(level: str, frames: list[Atoms], seed: int) -> None:
    """Queue one job for each of `frames`."""
    queue = JobQueue(QUEUE_PATH, level)
    for index, frame in enumerate(frames):
        frame.info["config_type"] = CONFIG_TYPE
        queue.add_job(Job(f"{CONFIG_TYPE}/{seed}/{index}", [frame]), QUEUE_RANK)


def main() -> None:
    """Run the stage from the command line."""
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--seed", type=int, required=True, help="a new value for each round")
    parser.add_argument("--start-count", type=int, default=1000)
    parser.add_argument("--dft-count", type=int, default=100)
    arguments = parser.parse_args()

    print(f"Simulating {arguments.start_count} structures", flush=True)
    results = explore_structures(arguments.start_count, arguments.seed)
    frames = [result.frame for result in results if len(result.frame) > 1]
    queue_frames("xtb", frames, arguments.seed)
    unstable_count = sum(result.is_unstable for result in results)
    print(f"Queued {len(frames)} frames for xtb, {unstable_count} from unstable runs", flush=True)

    candidates = score_fragments([part for f in frames for part in extract_small_fragments(f)])
    selection = select_candidates(candidates, arguments.dft_count)
    queue_frames("dft", [candidate.frame for candidate in selection], arguments.seed)
    median_disagreement = np.median([candidate.disagreement for candidate in candidates])
    print(
        f"Queued {len(selection)} of {len(candidates)} fragments for dft. Disagreement in eV/Å: "
        f"median {median_disagreement:.2f}, selected above {selection[-1].disagreement:.2f}"
    )


if __name__ == "__main__":
    main()
