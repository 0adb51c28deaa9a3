"""Sends a top-up to `wsgi.py` in its own process, configured only by the environment."""

import json
import os
import subprocess
import sys
from datetime import UTC, datetime

import pytest

from dev.settings import SERVER_DIRECTORY, load_dev_settings
from tests.factories import create_player
from tests.wallet.factories import CARD_NUMBER, build_top_up

PROCESS_TIMEOUT_SECONDS = 120
FAKE_GATEWAY_CLASS = "tests.fakes.payment_gateway.FakePaymentGateway"
SCRIPT = """
import json, sys
from pathlib import Path
from wsgi import app
response = app.test_client().post("/wallet/topup", **json.load(sys.stdin))
Path(sys.argv[1]).write_bytes(response.data)
"""


@pytest.fixture
def player(clock):
    clock.time = datetime.now(UTC)
    return create_player()


@pytest.fixture
def post_top_up(settings, player, tmp_path):
    """Return a function that gives the response body and everything that the process logged."""

    def run_process(**variables):
        response_path = tmp_path / "response.json"
        environment = {
            **os.environ,
            "DATABASE_URL": settings.database_url,
            "REDIS_URL": load_dev_settings().redis_url,
            "SECRET_KEY": settings.secret_key,
            "RATE_LIMIT_STORAGE_URL": "memory://",
            "PAYMENT_GATEWAY_CLASS": "",
            **variables,
        }
        process = subprocess.run(
            [sys.executable, "-c", SCRIPT, response_path],
            input=json.dumps({"json": build_top_up(), "headers": player.build_headers()}),
            cwd=SERVER_DIRECTORY,
            env=environment,
            capture_output=True,
            text=True,
            check=True,
            timeout=PROCESS_TIMEOUT_SECONDS,
        )
        return json.loads(response_path.read_text()), process.stdout + process.stderr

    return run_process


def test_top_up_is_refused_without_a_gateway_class(post_top_up):
    body, _ = post_top_up()

    assert body["code"] == "payments_unavailable"


def test_gateway_class_is_loaded_from_the_environment(post_top_up):
    body, _ = post_top_up(PAYMENT_GATEWAY_CLASS=FAKE_GATEWAY_CLASS)

    assert body["status"] == "done"


def test_request_log_holds_no_token_card_number_or_coordinate(post_top_up, player):
    _, log = post_top_up(PAYMENT_GATEWAY_CLASS=FAKE_GATEWAY_CLASS, LOG_LEVEL="DEBUG")

    assert "/wallet/topup" in log
    assert [secret for secret in (player.token, CARD_NUMBER, "174.7756") if secret in log] == []
