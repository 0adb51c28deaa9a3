from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from flask import current_app

BARRIER_TIMEOUT_SECONDS = 30


def run_concurrently(functions):
    """Start all `functions` together, each in its own app context, and return their results."""
    app = current_app._get_current_object()
    barrier = Barrier(len(functions), timeout=BARRIER_TIMEOUT_SECONDS)

    def run_function(function):
        with app.app_context():
            barrier.wait()
            return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
