"""Locations of the files that the stages read and write."""

from pathlib import Path

TRAINING_DIRECTORY = Path(__file__).resolve().parent.parent
REPOSITORY_DIRECTORY = TRAINING_DIRECTORY.parent
WORK_DIRECTORY = TRAINING_DIRECTORY / "work"
QUEUE_PATH = WORK_DIRECTORY / "queue.sqlite"
MODEL_LABEL_DIRECTORY = TRAINING_DIRECTORY / "model-labels"
OZONE_LABEL_PATH = TRAINING_DIRECTORY / "labels/nevpt2/ozone.extxyz.gz"

LABEL_DIRECTORIES = {
    "dft": TRAINING_DIRECTORY / "labels",
    "aimnet2": MODEL_LABEL_DIRECTORY / "aimnet2",
    "ionic": MODEL_LABEL_DIRECTORY / "ionic",
    "xtb": MODEL_LABEL_DIRECTORY / "xtb",
}
