"""Stage 1: generate structures and queue them for one level of theory.

Each job has its own random generator, so a restart skips the jobs that exist and a larger
`--scale` extends a set without changing it.
"""

import argparse
import zlib

import numpy as np
from ase import Atoms

from bondfire_training.job_queue import Job, JobQueue
from bondfire_training.labelling.result import LabellingError
from bondfire_training.paths import LABEL_DIRECTORIES, QUEUE_PATH
from bondfire_training.sampling.errors import SamplingError
from bondfire_training.sampling.plan import SAMPLERS_BY_LEVEL, Sampler
from bondfire_training.structure_io import read_frames

PROGRESS_INTERVAL = 500


def generate_frames(sampler: Sampler, index: int, rng: np.random.Generator) -> list[Atoms]:
    """Return the frames of one job, or none if its geometry cannot be built."""
    try:
        frames = sampler.generate(index, rng)
    except (SamplingError, LabellingError):
        return []
    for frame in frames:
        frame.info["config_type"] = sampler.name
    return frames


def read_labelled_keys(level: str, sampler: Sampler) -> set[str]:
    """Return the jobs of `sampler` that have labels, which a fresh clone's queue does not know."""
    path = LABEL_DIRECTORIES[level] / f"{sampler.name}.extxyz.gz"
    return {frame.info.get("job", "") for frame in read_frames(path)} if path.exists() else set()


def queue_samples(level: str, sampler: Sampler, seed: int, scale: float) -> None:
    """Queue `scale` times the planned job count of `sampler`."""
    queue = JobQueue(QUEUE_PATH, level)
    job_count = round(sampler.job_count * scale)
    labelled_keys = read_labelled_keys(level, sampler)
    frame_count = 0
    for index in range(job_count):
        key = f"{sampler.name}/{seed}/{index}"
        if key not in labelled_keys and not queue.has_job(key):
            rng = np.random.default_rng(zlib.crc32(f"{level}/{key}".encode()))
            frames = generate_frames(sampler, index, rng)
            # Ranking by the completed fraction keeps every prefix of the queue balanced.
            queue.add_job(Job(key, frames), rank=index / sampler.job_count / sampler.priority)
            frame_count += len(frames)
        if (index + 1) % PROGRESS_INTERVAL == 0 or index + 1 == job_count:
            print(f"{sampler.name}: {index + 1}/{job_count} jobs, {frame_count} frames", flush=True)


def main() -> None:
    """Run the stage from the command line."""
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("level", choices=SAMPLERS_BY_LEVEL)
    parser.add_argument("--samplers", nargs="+", help="sampler names (default: all of the level)")
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument("--scale", type=float, default=1.0, help="multiplier of the job counts")
    arguments = parser.parse_args()

    samplers = {sampler.name: sampler for sampler in SAMPLERS_BY_LEVEL[arguments.level]}
    names = arguments.samplers or list(samplers)
    if unknown_names := sorted(set(names) - set(samplers)):
        parser.error(f"--samplers must be among {list(samplers)}, got {unknown_names}")
    for name in names:
        queue_samples(arguments.level, samplers[name], arguments.seed, arguments.scale)


if __name__ == "__main__":
    main()
