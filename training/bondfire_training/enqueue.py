"""Queue frames from XYZ files, such as trajectories in which an example went wrong."""

import argparse
import hashlib
from pathlib import Path

from bondfire_training.job_queue import FIRST_RANK, Job, JobQueue
from bondfire_training.paths import LABEL_DIRECTORIES, QUEUE_PATH
from bondfire_training.structure_io import format_frame, read_trajectory

CONFIG_TYPE = "trajectories"


def queue_file(queue: JobQueue, path: Path, frame_limit: int | None) -> int:
    """Queue the first `frame_limit` frames of `path` and return their count."""
    frames = read_trajectory(path)[:frame_limit]
    for frame in frames:
        frame.info["config_type"] = CONFIG_TYPE
        content_hash = hashlib.sha256(format_frame(frame).encode()).hexdigest()[:16]
        queue.add_job(Job(f"{CONFIG_TYPE}/{path.stem}/{content_hash}", [frame]), FIRST_RANK)
    return len(frames)


def main() -> None:
    """Run the stage from the command line."""
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("level", choices=LABEL_DIRECTORIES)
    parser.add_argument("paths", nargs="+", type=Path)
    parser.add_argument("--frame-limit", type=int, help="frames per file (default: all)")
    arguments = parser.parse_args()

    queue = JobQueue(QUEUE_PATH, arguments.level)
    for path in arguments.paths:
        print(f"{path.name}: queued {queue_file(queue, path, arguments.frame_limit)} frames")


if __name__ == "__main__":
    main()
