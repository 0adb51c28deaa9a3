import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier

from flask import current_app
from sqlalchemy import event, text

TIMEOUT_SECONDS = 30
SELECT_BLOCKED_COUNT = text(
    "SELECT count(*) FROM pg_locks "
    "WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


def run_concurrently(functions):
    """Start all `functions` together, each in its own app context, and return their results."""
    app = current_app._get_current_object()
    barrier = Barrier(len(functions), timeout=TIMEOUT_SECONDS)

    def run_function(function):
        with app.app_context():
            barrier.wait()
            return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def wait_until_blocking(session):
    """Return when another connection waits for a lock that `session` holds."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not session.scalar(SELECT_BLOCKED_COUNT):
        assert time.monotonic() < deadline, "No connection waited for the session's locks."


@contextmanager
def run_after_statement(statement_number, function):
    """Run `function` in its own session, right after the block's statement of that number."""
    engine = current_app.extensions["engine"]
    executed_count = 0

    def count_statement(*_):
        nonlocal executed_count
        executed_count += 1
        if executed_count == statement_number:
            run_concurrently([function])

    event.listen(engine, "after_cursor_execute", count_statement)
    try:
        yield
    finally:
        event.remove(engine, "after_cursor_execute", count_statement)
