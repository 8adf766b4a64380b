"""Stage 2: label the queued frames of one level of theory.

Run one single-threaded process per core. The processes share the queue, and a restart continues
with the jobs that are not complete.
"""

import argparse
import importlib
import logging
import signal
import threading
import time
from collections import defaultdict
from collections.abc import Callable

from ase import Atoms

from bondfire_training.job_queue import JobQueue
from bondfire_training.labelling.result import Label, attach_label
from bondfire_training.paths import LABEL_DIRECTORIES, QUEUE_PATH
from bondfire_training.structure_io import append_frames

BATCH_JOB_COUNTS = {"dft": 1, "aimnet2": 1000, "xtb": 200, "ionic": 200}

Labeller = Callable[[list[Atoms]], list[Label | None]]


def load_labeller(level: str) -> Labeller:
    """Import only the labeller of `level`, because AIMNet2 needs its own environment."""
    module = importlib.import_module(f"bondfire_training.labelling.{level}")
    labeller: Labeller = module.label_frames
    return labeller


def tag_frame(frame: Atoms, job_key: str) -> Atoms:
    """Record the job of `frame`, which identifies its scan and keeps it from being resampled."""
    frame.info["job"] = job_key
    return frame


def save_labels(level: str, frames: list[Atoms], labels: list[Label | None]) -> int:
    """Append the usable labels to one file per `config_type` and return their count."""
    frames_by_type = defaultdict(list)
    for frame, label in zip(frames, labels, strict=True):
        if label is not None and label.has_usable_forces():
            frames_by_type[frame.info["config_type"]].append(attach_label(frame, label))
    for config_type, labelled_frames in frames_by_type.items():
        append_frames(LABEL_DIRECTORIES[level] / f"{config_type}.extxyz.gz", labelled_frames)
    return sum(len(labelled_frames) for labelled_frames in frames_by_type.values())


def label_queue(level: str) -> None:
    """Label until the queue is empty. On SIGTERM, finish the current batch and return."""
    stop_event = threading.Event()
    signal.signal(signal.SIGTERM, lambda *_: stop_event.set())
    label_frames = load_labeller(level)
    queue = JobQueue(QUEUE_PATH, level)
    while not stop_event.is_set() and (jobs := queue.claim_jobs(BATCH_JOB_COUNTS[level])):
        start_time = time.process_time()
        frames = [tag_frame(frame, job.key) for job in jobs for frame in job.frames]
        label_count = save_labels(level, frames, label_frames(frames))
        queue.complete_jobs(jobs)
        print(
            f"{jobs[0].key}: labelled {label_count}/{len(frames)} frames in "
            f"{time.process_time() - start_time:.1f} s, {queue.count_pending_jobs()} jobs pending",
            flush=True,
        )


def main() -> None:
    """Run the stage from the command line."""
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("level", choices=LABEL_DIRECTORIES)
    logging.basicConfig(format="%(message)s")
    label_queue(parser.parse_args().level)


if __name__ == "__main__":
    main()
