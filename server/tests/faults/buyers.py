"""Threads that buy as the app does: one key for each ticket, repeated until it has an outcome."""

import itertools
from concurrent.futures import ThreadPoolExecutor
from threading import Event
from uuid import uuid4

import requests

from dev import bulk_data
from dev.processes import wait_until
from tests.factories import THREE_MATCH_LINE, build_purchase
from tests.faults.conftest import PLAYER_COUNT

THREAD_COUNT = 8
MAX_PURCHASES_PER_THREAD = 5_000
REQUEST_TIMEOUT_SECONDS = 30


class Buyers:
    """Buys a three-match line in the draw on sale, from entry to exit of the `with` block."""

    def __init__(self, api_url):
        self.tickets = []
        self.retried_statuses = []
        self._url = f"{api_url}/tickets"
        self._body = build_purchase(lines=[{"numbers": THREE_MATCH_LINE.numbers}])
        self._tokens = itertools.cycle(bulk_data.list_session_tokens(PLAYER_COUNT))
        self._stop_event = Event()
        self._executor = ThreadPoolExecutor(THREAD_COUNT)

    def __enter__(self):
        self._futures = [self._executor.submit(self._buy_tickets) for _ in range(THREAD_COUNT)]
        return self

    def __exit__(self, *_):
        self._stop_event.set()
        self._executor.shutdown()
        for future in self._futures:
            future.result()

    def wait_for_tickets(self, added_count):
        expected_count = len(self.tickets) + added_count
        wait_until(lambda: len(self.tickets) >= expected_count)

    def _buy_tickets(self):
        for _ in range(MAX_PURCHASES_PER_THREAD):
            if self._stop_event.is_set():
                return
            response = self._send_until_answered(self._body)
            if response.status_code == 409:
                next_draw_id = response.json()["details"]["nextDraw"]["id"]
                self._body = self._body | {"drawId": next_draw_id}
            else:
                assert response.status_code == 201, response.text
                self.tickets.append(response.json())

    def _send_until_answered(self, body):
        headers = {"Authorization": f"Bearer {next(self._tokens)}", "Idempotency-Key": uuid4().hex}
        responses = []

        def send_request():
            try:
                response = requests.post(
                    self._url, json=body, headers=headers, timeout=REQUEST_TIMEOUT_SECONDS
                )
            except requests.RequestException:
                self.retried_statuses.append(None)
                return False
            if response.status_code == 503:
                self.retried_statuses.append(503)
                return False
            responses.append(response)
            return True

        wait_until(send_request, interval_seconds=0.1)
        return responses[0]
