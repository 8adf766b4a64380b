"""The public training sets, which are not committed, and their checksums."""

import hashlib
from pathlib import Path

from bondfire_training.paths import TRAINING_DIRECTORY

# In the format of sha256sum.
MANIFEST_PATH = TRAINING_DIRECTORY / "public-sets.sha256"


def find_public_set(name: str, data_directory: Path) -> Path:
    """Return the file of the set called `name`, after verifying its checksum."""
    entries = (line.split() for line in MANIFEST_PATH.read_text().splitlines())
    expected, file_name = next(entry for entry in entries if entry[1].startswith(f"{name}."))
    path = data_directory / file_name
    if (checksum := hashlib.sha256(path.read_bytes()).hexdigest()) != expected:
        raise ValueError(f"the SHA-256 of {path} must be {expected}, got {checksum}")
    return path
