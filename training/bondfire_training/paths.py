"""Locations of the files that the stages read and write."""

from pathlib import Path

TRAINING_DIRECTORY = Path(__file__).resolve().parent.parent
REPOSITORY_DIRECTORY = TRAINING_DIRECTORY.parent
WORK_DIRECTORY = TRAINING_DIRECTORY / "work"
QUEUE_PATH = WORK_DIRECTORY / "queue.sqlite"

# DFT labels are expensive and committed. The others are regenerated from their seeds.
LABEL_DIRECTORIES = {
    "dft": TRAINING_DIRECTORY / "labels",
    "aimnet2": WORK_DIRECTORY / "labels" / "aimnet2",
    "xtb": WORK_DIRECTORY / "labels" / "xtb",
}
