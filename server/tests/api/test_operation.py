"""What an operator relies on: checks, logs, client addresses, caching and settings."""

import logging
import re

import pytest
from gunicorn.arbiter import Arbiter

from dev.draws import close_draw
from fantail.app import create_app
from fantail.games.rules import GameCode
from fantail.settings import load_settings
from tests.conftest import IsolatedClient


def test_health_makes_no_database_call(client, statements):
    assert (client.get("/health").status_code, statements) == (200, [])


def test_readiness_fails_without_the_database(settings, services):
    settings.database_url += "_missing"

    response = create_app(settings, services).test_client().get("/ready")

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")


def test_proxy_request_id_is_returned(client):
    response = client.get("/health", headers={"X-Request-ID": "abc-123"})

    assert response.headers["X-Request-ID"] == "abc-123"


def test_log_holds_the_route_pattern_instead_of_the_path(client, caplog):
    caplog.set_level(logging.INFO)

    client.post("/idempotency-keys/secret/resolve")

    assert caplog.records[-1].route == "/idempotency-keys/<key>/resolve"


@pytest.mark.parametrize(("proxy_count", "expected_address"), [(0, "127.0.0.1"), (1, "192.0.2.2")])
def test_only_trusted_proxies_set_the_client_address(
    settings, services, caplog, proxy_count, expected_address
):
    caplog.set_level(logging.INFO)
    settings.trusted_proxy_count = proxy_count
    client = create_app(settings, services).test_client()

    client.get("/health", headers={"X-Forwarded-For": "192.0.2.1, 192.0.2.2"})

    assert caplog.records[-1].client_address == expected_address


def test_matching_etag_is_answered_without_a_body(client):
    etag = client.get("/games").headers["ETag"]

    assert client.get("/games", headers={"If-None-Match": etag}).status_code == 304


def test_public_response_is_served_from_memory(settings, services):
    settings.public_cache_seconds = 60
    client = IsolatedClient(create_app(settings, services))
    first_response = client.get("/games")
    close_draw(GameCode.MAIN)

    assert client.get("/games").json == first_response.json


def test_missing_settings_are_named(monkeypatch, capsys):
    for name in ("DATABASE_URL", "REDIS_URL", "SECRET_KEY"):
        monkeypatch.delenv(name, raising=False)

    with pytest.raises(SystemExit):
        load_settings()

    assert re.search("DATABASE_URL.*REDIS_URL.*SECRET_KEY", capsys.readouterr().err)


def test_invalid_settings_exit_with_the_status_that_stops_gunicorn(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "too short")

    with pytest.raises(SystemExit) as exit_info:
        load_settings()

    assert exit_info.value.code == Arbiter.APP_LOAD_ERROR
