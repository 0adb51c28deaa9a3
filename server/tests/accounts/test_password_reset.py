import re

import pytest
from kombu.exceptions import OperationalError

from fantail.accounts.password_reset import CODE_LIFETIME_MINUTES, MAX_FAILED_ATTEMPT_COUNT
from fantail.accounts.tasks import send_reset_code_task
from tests.accounts.helpers import NEW_PASSWORD, get_profile, sign_in
from tests.concurrency import run_concurrently
from tests.factories import PASSWORD, create_player, get_refusal

INVALID_CODE = (403, "invalid_reset_code")


def request_code(client, email):
    return client.post("/auth/password-reset", json={"email": email})


def confirm_code(client, email, code):
    body = {"email": email, "code": code, "newPassword": NEW_PASSWORD}
    return client.post("/auth/password-reset/confirm", json=body)


def build_wrong_code(code):
    return str((int(code) + 1) % 1_000_000).zfill(6)


@pytest.fixture
def code(client, player, outbox):
    request_code(client, player.email)
    return re.search(r"\d{6}", outbox[-1].body).group()


def test_code_is_mailed_to_the_account(client, player, outbox):
    request_code(client, f" {player.email.upper()}")

    assert [message.recipients for message in outbox] == [[player.email]]


def test_unknown_email_gets_the_same_response_and_no_mail(client, player, outbox):
    unknown = request_code(client, "nobody@example.com")
    known = request_code(client, player.email)

    assert (unknown.status_code, unknown.data) == (known.status_code, known.data) == (204, b"")
    assert len(outbox) == 1


def test_unknown_email_and_wrong_code_get_the_same_refusal(client, player, code):
    unknown_email = confirm_code(client, "nobody@example.com", code)
    wrong_code = confirm_code(client, player.email, build_wrong_code(code))

    assert get_refusal(unknown_email) == INVALID_CODE
    assert unknown_email.json == wrong_code.json


def test_code_replaces_the_password(client, player, code):
    confirm_code(client, player.email, code)

    assert sign_in(client, player.email, PASSWORD).status_code == 401
    assert sign_in(client, player.email, NEW_PASSWORD).status_code == 200


def test_reset_leaves_only_its_own_session(client, player, code):
    token = confirm_code(client, player.email, code).json["token"]

    assert get_profile(client, token).status_code == 200
    assert get_profile(client, player.token).status_code == 401


def test_code_works_once_even_in_parallel(app, player, code):
    responses = run_concurrently([lambda: confirm_code(app.test_client(), player.email, code)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 403, 403]


def test_code_expires(client, player, code, clock):
    clock.advance(minutes=CODE_LIFETIME_MINUTES)

    assert get_refusal(confirm_code(client, player.email, code)) == INVALID_CODE


@pytest.mark.parametrize(
    ("failure_count", "expected_status"),
    [(MAX_FAILED_ATTEMPT_COUNT - 1, 200), (MAX_FAILED_ATTEMPT_COUNT, 403)],
)
def test_code_is_void_after_five_wrong_attempts(
    client, player, code, failure_count, expected_status
):
    for _ in range(failure_count):
        confirm_code(client, player.email, build_wrong_code(code))

    assert confirm_code(client, player.email, code).status_code == expected_status


def test_new_code_voids_the_previous_one(client, player, code, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: int(build_wrong_code(code)))
    request_code(client, player.email)

    assert get_refusal(confirm_code(client, player.email, code)) == INVALID_CODE


def test_code_does_not_reset_another_account(client, code):
    assert get_refusal(confirm_code(client, create_player().email, code)) == INVALID_CODE


def test_changing_the_email_voids_the_code(client, player, code):
    body = {"email": "new@example.com", "password": PASSWORD}
    client.put("/me/email", json=body, headers=player.headers)

    assert get_refusal(confirm_code(client, "new@example.com", code)) == INVALID_CODE


def test_reset_logs_neither_the_code_nor_the_password(client, player, outbox, caplog):
    caplog.set_level("DEBUG")
    request_code(client, player.email)
    code = re.search(r"\d{6}", outbox[0].body).group()

    confirm_code(client, player.email, code)

    assert not re.search(rf"(?<![\d.]){code}(?!\d)|{NEW_PASSWORD}", caplog.text)


def test_requests_are_limited_by_email_whether_or_not_it_has_an_account(client, player):
    for email in (player.email, "nobody@example.com"):
        statuses = [request_code(client, email).status_code for _ in range(4)]

        assert statuses == [204, 204, 204, 429]


def test_requests_are_limited_by_address(client, settings):
    settings.reset_address_rate_limit = "1/minute"
    request_code(client, "first@example.com")

    assert request_code(client, "second@example.com").status_code == 429


def test_reset_is_unavailable_without_a_sender_address(client, player, settings):
    settings.mail_default_sender = None

    assert get_refusal(request_code(client, player.email)) == (503, "mail_unavailable")


def test_reset_is_unavailable_while_the_task_queue_is_down(client, player, monkeypatch):
    def refuse_connection(*_args, **_kwargs):
        raise OperationalError

    monkeypatch.setattr(send_reset_code_task, "apply_async", refuse_connection)

    assert get_refusal(request_code(client, player.email)) == (503, "mail_unavailable")
