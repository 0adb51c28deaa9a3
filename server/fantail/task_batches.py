"""Long work as a chain of short Celery tasks, so that other tasks interleave with it."""

import time
from collections.abc import Callable
from typing import Any

# Every tick starts new chains. Ending each after two ticks bounds how many are queued at once.
CHAIN_LIFETIME_SECONDS = 10


def run_batches(task: Any, process_batch: Callable[[], bool], deadline: float | None) -> None:
    """Call `process_batch`, and queue `task` again with the chain's `deadline` if it found work."""
    deadline = deadline or time.time() + CHAIN_LIFETIME_SECONDS
    if process_batch() and time.time() < deadline:
        task.delay(deadline)
