"""Active learning: explore with the shipped weights and queue what they get wrong.

Every frame that the model relaxes or heats into is queued for GFN2-xTB, which exposes false
minima. The small fragments that `candidate_ranking` prefers are queued for DFT.
"""

import argparse
from collections.abc import Iterator, Sequence
from contextlib import suppress
from pathlib import Path

import numpy as np
from ase import Atoms
from numpy.random import Generator

from bondfire_training.app_scripts import SimulationResult, evaluate_forces, simulate_frames
from bondfire_training.candidate_ranking import Candidate, select_candidates
from bondfire_training.elements import ELEMENT_SYMBOLS
from bondfire_training.geometry import find_fragment_indices
from bondfire_training.job_queue import FIRST_RANK, Job, JobQueue
from bondfire_training.labelling.xtb import find_lowest_label
from bondfire_training.paths import LABEL_DIRECTORIES, QUEUE_PATH
from bondfire_training.sampling.draws import draw_item, draw_weighted
from bondfire_training.sampling.errors import SamplingError
from bondfire_training.sampling.graphs import draw_building_block, embed_graph, grow_graph
from bondfire_training.sampling.mixtures import draw_edited_structure, draw_mixture
from bondfire_training.sampling.small_molecules import ATOM_LIMIT, ELEMENT_WEIGHTS
from bondfire_training.split import is_test_formula
from bondfire_training.structure_io import read_directory, read_trajectory

CONFIG_TYPE = "active-learning"
DYNAMICS_OPTIONS = ("--duration", "0.1", "--temperature", "3000")
MIXTURE_ATOM_COUNT_RANGE = (3, 13)
# Wider than the bond limit, so that a fragment includes its half-broken bonds.
FRAGMENT_STRETCH_LIMIT = 1.7
DFT_ATOM_COUNTS = range(3, 8)
DFT_ELECTRON_LIMIT = 70
DFT_HEAVY_ATOM_LIMIT = 4


def draw_molecule(elements: Sequence[str], rng: Generator) -> Atoms:
    """Return a valence-correct molecule of H and `elements`, which must include a heavy one."""
    weights = {symbol: ELEMENT_WEIGHTS[symbol] for symbol in elements if symbol != "H"}
    while True:
        block = draw_building_block(draw_weighted(weights, rng), rng)
        graph = grow_graph(block, int(rng.integers(1, 4)), ATOM_LIMIT, weights, rng)
        # A building block can bring further elements, as C=O does.
        if {atom.GetSymbol() for atom in graph.GetAtoms()} <= {"H", *elements}:
            with suppress(SamplingError):
                return embed_graph(graph, rng)


def draw_start_frame(elements: Sequence[str], rng: Generator) -> Atoms:
    """Return a molecule, a structure from the editing tools or a random mixture."""
    kind = draw_item(("molecule", "edited", "mixture"), rng)
    if kind == "molecule" and set(elements) != {"H"}:
        return draw_molecule(elements, rng)
    if kind == "edited":
        return draw_edited_structure(elements, rng)
    return draw_mixture(elements, int(rng.integers(*MIXTURE_ATOM_COUNT_RANGE)), rng)


def explore_structures(
    elements: Sequence[str], start_count: int, seed: int
) -> list[SimulationResult]:
    """Relax `start_count` random structures with the shipped model, then heat them."""
    rng = np.random.default_rng(seed)
    start_frames = [draw_start_frame(elements, rng) for _ in range(start_count)]
    relaxations = simulate_frames(start_frames, ["--relax"])
    relaxed_frames = [result.frame for result in relaxations]
    return relaxations + simulate_frames(relaxed_frames, [*DYNAMICS_OPTIONS, "--seed", str(seed)])


def is_small_enough_for_dft(frame: Atoms) -> bool:
    """Return whether a DFT label of `frame` with a full spin search takes only seconds."""
    return bool(
        len(frame) in DFT_ATOM_COUNTS
        and np.count_nonzero(frame.numbers > 1) <= DFT_HEAVY_ATOM_LIMIT
        and frame.numbers.sum() <= DFT_ELECTRON_LIMIT
    )


def extract_small_fragments(frame: Atoms) -> Iterator[Atoms]:
    """Yield the fragments of `frame` that can be trained on, suit DFT and have a known charge."""
    fragment_indices = find_fragment_indices(frame, FRAGMENT_STRETCH_LIMIT)
    fragment_count = int(fragment_indices.max()) + 1
    charge_limit = 1 if fragment_count == 1 else 0
    if abs(frame.info["charge"]) > charge_limit:
        return
    for index in range(fragment_count):
        fragment = frame[fragment_indices == index]
        if is_small_enough_for_dft(fragment) and not is_test_formula(fragment.symbols):
            yield fragment


def score_fragments(fragments: list[Atoms]) -> list[Candidate]:
    """Compare the shipped model's forces with those of GFN2-xTB."""
    return [
        Candidate(fragment, float(np.sqrt(np.mean((forces - label.forces) ** 2))))
        for fragment, forces in zip(fragments, evaluate_forces(fragments), strict=True)
        if forces is not None
        and (label := find_lowest_label(fragment))
        and label.has_usable_forces()
    ]


def queue_frames(level: str, frames: list[Atoms], seed: int) -> None:
    """Queue one job for each of `frames`."""
    queue = JobQueue(QUEUE_PATH, level)
    for index, frame in enumerate(frames):
        frame.info["config_type"] = CONFIG_TYPE
        queue.add_job(Job(f"{CONFIG_TYPE}/{seed}/{index}", [frame]), FIRST_RANK)


def main() -> None:
    """Run the stage from the command line."""
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--seed", type=int, required=True, help="a new value for each round")
    parser.add_argument("--start-count", type=int, default=1000)
    parser.add_argument("--dft-count", type=int, default=100)
    parser.add_argument("--elements", nargs="+", choices=ELEMENT_SYMBOLS, default=ELEMENT_SYMBOLS)
    parser.add_argument(
        "--trajectories", nargs="+", type=Path, default=[], help="XYZ files with further fragments"
    )
    arguments = parser.parse_args()

    print(f"Simulating {arguments.start_count} structures", flush=True)
    results = explore_structures(arguments.elements, arguments.start_count, arguments.seed)
    frames = [result.frame for result in results if len(result.frame) > 1]
    queue_frames("xtb", frames, arguments.seed)
    unstable_count = sum(result.is_unstable for result in results)
    print(f"Queued {len(frames)} frames for xtb, {unstable_count} from unstable runs", flush=True)

    frames += [frame for path in arguments.trajectories for frame in read_trajectory(path)]
    candidates = score_fragments([part for f in frames for part in extract_small_fragments(f)])
    labelled_frames = read_directory(LABEL_DIRECTORIES["dft"])
    selection = select_candidates(candidates, labelled_frames, arguments.dft_count)
    queue_frames("dft", [candidate.frame for candidate in selection], arguments.seed)
    print(f"Queued {len(selection)} of {len(candidates)} fragments for dft")
    for candidate in selection:
        print(f"  {candidate.frame.get_chemical_formula()}: {candidate.disagreement:.2f} eV/Å")


if __name__ == "__main__":
    main()
