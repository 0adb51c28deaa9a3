import subprocess
import sys
from pathlib import Path

import pytest
from argon2 import PasswordHasher
from redis import ConnectionError as RedisConnectionError

from fantail.accounts.hashing import hash_password
from fantail.accounts.models import PlayerSession
from fantail.api.rate_limits import limiter
from fantail.notifications.models import PushDevice
from tests.accounts.helpers import get_profile, register, sign_in
from tests.concurrency import run_concurrently
from tests.factories import PASSWORD, count_rows, get_refusal, update_player

WRONG_PASSWORD = "not the password"

GEVENT_SCRIPT = """
from gevent import monkey; monkey.patch_all()
import gevent
from fantail.accounts.hashing import hash_password
hashing = gevent.spawn(hash_password, "a password")
other_request = gevent.spawn(hashing.ready)
gevent.joinall([hashing, other_request])
print("blocked" if other_request.value else "served", hashing.value[:9])
"""


@pytest.fixture
def observe_argon2(monkeypatch):
    """Returns a function that runs `observer` at each Argon2 call and lists its results."""

    def install_observer(observer):
        observations = []
        for method_name in ("hash", "verify"):
            method = getattr(PasswordHasher, method_name)

            def call_method(*args, method=method):
                observations.append(observer(method.__name__))
                return method(*args)

            monkeypatch.setattr(PasswordHasher, method_name, call_method)
        return observations

    return install_observer


def test_sign_in_ignores_case_and_spaces_in_the_email(client, player):
    token = sign_in(client, f" {player.email.upper()} ").json["token"]

    assert get_profile(client, token).json["id"] == str(player.id)


def test_password_matches_however_the_keyboard_encodes_a_macron(client):
    register(client, email="hemi@example.com", password="p\u012bwakawaka")

    assert sign_in(client, "hemi@example.com", "pi\u0304wakawaka").status_code == 200


def test_unknown_email_and_wrong_password_get_the_same_response(client, player):
    unknown_email = sign_in(client, "nobody@example.com")
    wrong_password = sign_in(client, player.email, WRONG_PASSWORD)

    assert get_refusal(unknown_email) == (401, "invalid_credentials")
    assert unknown_email.json == wrong_password.json


def test_unknown_email_costs_one_argon2_verification(client, observe_argon2):
    method_names = observe_argon2(lambda method_name: method_name)

    sign_in(client, "nobody@example.com")

    assert method_names.count("verify") == 1


@pytest.mark.parametrize(
    "send_request",
    [
        pytest.param(lambda client, player: register(client), id="register"),
        pytest.param(lambda client, player: sign_in(client, player.email), id="sign in"),
        pytest.param(
            lambda client, player: client.put(
                "/me/password",
                json={"password": PASSWORD, "newPassword": WRONG_PASSWORD},
                headers=player.headers,
            ),
            id="change password",
        ),
    ],
)
def test_argon2_holds_no_database_connection(app, client, player, observe_argon2, send_request):
    connection_counts = observe_argon2(lambda _: app.extensions["engine"].pool.checkedout())

    send_request(client, player)

    assert set(connection_counts) == {0}


def test_argon2_lets_a_gevent_worker_serve_other_requests():
    output = subprocess.check_output(
        [sys.executable, "-c", GEVENT_SCRIPT], cwd=Path(__file__).parents[2], text=True
    )

    assert output.split() == ["served", "$argon2id"]


def test_sign_in_is_refused_when_the_password_changes_during_its_check(
    client, player, observe_argon2
):
    other_hash = hash_password(WRONG_PASSWORD)
    observe_argon2(
        lambda _: run_concurrently([lambda: update_player(player, password_hash=other_hash)])
    )

    assert sign_in(client, player.email).status_code == 401


def test_sign_out_revokes_only_its_own_token(client, player):
    other_token = sign_in(client, player.email).json["token"]

    client.post("/auth/logout", headers=player.headers)

    assert get_profile(client, player.token).status_code == 401
    assert get_profile(client, other_token).status_code == 200


def test_sign_out_removes_the_push_token(client, player):
    client.put("/push-device", json={"token": "ab" * 32, "platform": "ios"}, headers=player.headers)
    assert count_rows(PushDevice) == 1

    client.post("/auth/logout", headers=player.headers)

    assert count_rows(PushDevice) == 0


def test_token_expires_after_the_session_lifetime(client, player, clock, settings):
    clock.advance(days=settings.session_lifetime_days)

    assert get_profile(client, player.token).status_code == 401


def test_sign_in_deletes_the_expired_sessions_of_the_player(client, player, clock, settings):
    clock.advance(days=settings.session_lifetime_days)

    sign_in(client, player.email)

    assert count_rows(PlayerSession) == 1


def test_account_limit_holds_across_addresses_and_spellings(client, player, settings):
    settings.password_rate_limit = "2/hour"
    sign_in(client, player.email, WRONG_PASSWORD, address="192.0.2.1")
    sign_in(client, player.email.upper(), WRONG_PASSWORD, address="192.0.2.2")

    response = sign_in(client, player.email, address="192.0.2.3")

    assert get_refusal(response) == (429, "rate_limited")
    assert response.json["details"]["retryAfterSeconds"] == pytest.approx(3600, abs=60)


def test_account_limit_leaves_other_players_at_the_address_alone(client, player, settings):
    settings.password_rate_limit = "1/hour"
    for _ in range(2):
        sign_in(client, "nobody@example.com")

    assert sign_in(client, player.email).status_code == 200


def test_correct_password_clears_the_attempts(client, player, settings):
    settings.password_rate_limit = "2/hour"
    sign_in(client, player.email, WRONG_PASSWORD)
    sign_in(client, player.email)

    assert sign_in(client, player.email).status_code == 200


def test_parallel_guesses_cannot_pass_the_account_limit(app, player, settings):
    settings.password_rate_limit = "2/hour"

    responses = run_concurrently(
        [lambda: sign_in(app.test_client(), player.email, WRONG_PASSWORD)] * 5
    )

    assert sorted(response.status_code for response in responses) == [401, 401, 429, 429, 429]


def test_address_limit_holds_across_accounts(client, player, settings):
    settings.sign_in_address_rate_limit = "1/minute"
    sign_in(client, "nobody@example.com")

    assert sign_in(client, player.email).status_code == 429


@pytest.mark.parametrize(
    ("path", "body", "expected_statuses"),
    [
        ("/auth/login", {"email": "a@example.com", "password": "x"}, [401, 429]),
        ("/auth/password-reset", {"email": "b@example.com"}, [204, 429]),
    ],
)
def test_limits_hold_while_redis_is_down(
    client, settings, monkeypatch, path, body, expected_statuses
):
    def refuse_connection(*_args, **_kwargs):
        raise RedisConnectionError

    settings.password_rate_limit = settings.reset_account_rate_limit = "1/hour"
    monkeypatch.setattr(limiter.storage, "incr", refuse_connection)
    monkeypatch.setattr(limiter.storage, "check", lambda: False)
    # Recorded so that teardown takes the limiter off its fallback.
    monkeypatch.setattr(limiter, "_storage_dead", False)

    statuses = [client.post(path, json=body).status_code for _ in range(2)]

    assert statuses == expected_statuses
