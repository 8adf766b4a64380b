from pathlib import Path

import pytest

from bondfire_training.job_queue import Job, JobQueue


@pytest.fixture(name="queue")
def create_queue(tmp_path: Path) -> JobQueue:
    queue = JobQueue(tmp_path / "queue.sqlite", "dft")
    queue.add_job(Job("second", []), rank=2)
    queue.add_job(Job("first", []), rank=1)
    return queue


def claim_keys(queue: JobQueue, job_count: int) -> list[str]:
    return [job.key for job in queue.claim_jobs(job_count)]


def test_claims_the_lowest_rank_first(queue: JobQueue) -> None:
    assert claim_keys(queue, 1) == ["first"]


def test_does_not_claim_a_job_twice(queue: JobQueue) -> None:
    queue.claim_jobs(1)

    assert claim_keys(queue, 2) == ["second"]


def test_ignores_a_duplicate_key(queue: JobQueue) -> None:
    queue.add_job(Job("first", []), rank=0)

    assert queue.count_pending_jobs() == 2


def test_reclaims_only_incomplete_jobs_after_the_timeout(
    queue: JobQueue, monkeypatch: pytest.MonkeyPatch
) -> None:
    queue.complete_jobs(queue.claim_jobs(1))
    queue.claim_jobs(1)
    monkeypatch.setattr("bondfire_training.job_queue.CLAIM_TIMEOUT_SECONDS", -1)

    assert claim_keys(queue, 2) == ["second"]
