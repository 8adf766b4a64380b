"""A persistent queue of unlabelled frames that several processes can share."""

import sqlite3
import time
from dataclasses import dataclass
from pathlib import Path

from ase import Atoms

from bondfire_training.structure_io import format_frames, parse_frames

# A job whose worker was killed becomes available again after this time.
CLAIM_TIMEOUT_SECONDS = 1800
# Precedes every sampled job, whose rank is not negative.
FIRST_RANK = -1.0

SCHEMA = """
PRAGMA journal_mode = WAL;
PRAGMA synchronous = NORMAL;
CREATE TABLE IF NOT EXISTS jobs (
    level TEXT NOT NULL,
    key TEXT NOT NULL,
    rank REAL NOT NULL,
    claimed_at REAL NOT NULL DEFAULT 0,
    is_complete INTEGER NOT NULL DEFAULT 0,
    frames TEXT NOT NULL,
    PRIMARY KEY (level, key)
);
CREATE INDEX IF NOT EXISTS pending_jobs ON jobs (level, is_complete, rank);
"""


@dataclass(frozen=True)
class Job:
    """Frames that are labelled together."""

    key: str
    frames: list[Atoms]


class JobQueue:
    """The jobs of one level of theory. The job with the lowest rank is claimed first."""

    def __init__(self, path: Path, level: str) -> None:
        path.parent.mkdir(parents=True, exist_ok=True)
        self._level = level
        self._connection = sqlite3.connect(path, timeout=600, isolation_level=None)
        self._connection.executescript(SCHEMA)

    def has_job(self, key: str) -> bool:
        """Return whether `key` was ever added."""
        query = "SELECT 1 FROM jobs WHERE level = ? AND key = ?"
        return self._connection.execute(query, (self._level, key)).fetchone() is not None

    def add_job(self, job: Job, rank: float) -> None:
        """Add `job` unless its key exists."""
        self._connection.execute(
            "INSERT OR IGNORE INTO jobs (level, key, rank, frames) VALUES (?, ?, ?, ?)",
            (self._level, job.key, rank, format_frames(job.frames)),
        )

    def claim_jobs(self, job_count: int) -> list[Job]:
        """Reserve and return up to `job_count` pending jobs."""
        now = time.time()
        rows = self._connection.execute(
            """
            UPDATE jobs SET claimed_at = ? WHERE rowid IN (
                SELECT rowid FROM jobs WHERE level = ? AND is_complete = 0 AND claimed_at < ?
                ORDER BY rank LIMIT ?
            ) RETURNING key, frames
            """,
            (now, self._level, now - CLAIM_TIMEOUT_SECONDS, job_count),
        ).fetchall()
        return [Job(key, parse_frames(text) if text else []) for key, text in rows]

    def complete_jobs(self, jobs: list[Job]) -> None:
        """Mark `jobs` as labelled."""
        self._connection.executemany(
            "UPDATE jobs SET is_complete = 1 WHERE level = ? AND key = ?",
            [(self._level, job.key) for job in jobs],
        )

    def count_pending_jobs(self) -> int:
        """Return the number of jobs that are not complete."""
        query = "SELECT COUNT(*) FROM jobs WHERE level = ? AND is_complete = 0"
        return int(self._connection.execute(query, (self._level,)).fetchone()[0])
