"""No password, token, card number or coordinate reaches a log, on any path that handles one."""

import logging

import pytest
from sqlalchemy import text

from tests.factories import PASSWORD, build_location, build_purchase
from tests.wallet.factories import CARD_NUMBER, build_card, post_top_up

LAT, LNG = -41.286611, 174.775577
ACCOUNT_NUMBER = "01-0242-0100194-00"


@pytest.fixture
def location(app):
    return build_location(lat=LAT, lng=LNG)


@pytest.fixture
def find_logged_secrets(caplog, capfd, player):
    caplog.set_level(logging.DEBUG)

    def find_secrets():
        output = caplog.text + "".join(capfd.readouterr())
        secrets = [PASSWORD, player.token, CARD_NUMBER, "0100194", str(LAT), str(LNG)]
        return [secret for secret in secrets if secret in output]

    return find_secrets


def test_accepted_requests_log_no_secret(client, player, location, find_logged_secrets):
    bank_account = {"accountName": "A", "accountNumber": ACCOUNT_NUMBER, "password": PASSWORD}

    responses = [
        client.post("/auth/login", json={"email": player.email, "password": PASSWORD}),
        client.post("/location/check", json=location, headers=player.headers),
        client.post(
            "/tickets", json=build_purchase(location=location), headers=player.build_headers()
        ),
        post_top_up(client, player, location=location),
        client.post("/wallet/bank-accounts", json=bank_account, headers=player.headers),
    ]

    assert all(response.status_code < 300 for response in responses)
    assert find_logged_secrets() == []


def test_refused_requests_log_no_secret(client, player, location, find_logged_secrets):
    responses = [
        client.post("/auth/login", json={"email": player.email, "password": f"{PASSWORD}!"}),
        client.post("/auth/register", json={"password": PASSWORD}),
        client.get("/wallet", headers={"Authorization": f"Bearer {player.token}x"}),
        post_top_up(client, player, location=location | {"mocked": True}),
        post_top_up(client, player, location=location, card=build_card(expiryMonth=13)),
    ]

    assert all(400 <= response.status_code < 500 for response in responses)
    assert find_logged_secrets() == []


def test_gateway_error_that_quotes_the_card_is_logged_without_it(
    client, player, services, caplog, find_logged_secrets
):
    services.payment_gateway.error = RuntimeError(f"Provider refused card {CARD_NUMBER}")

    post_top_up(client, player)

    assert "RuntimeError" in caplog.text
    assert find_logged_secrets() == []


def test_database_error_is_logged_without_the_request(
    client, player, session, location, caplog, find_logged_secrets
):
    session.execute(text("ALTER TABLE pending_top_ups ADD CONSTRAINT refuse_rows CHECK (false)"))
    session.commit()
    try:
        response = post_top_up(client, player, location=location)
    finally:
        session.execute(text("ALTER TABLE pending_top_ups DROP CONSTRAINT refuse_rows"))
        session.commit()

    assert (response.status_code, "refuse_rows" in caplog.text) == (500, True)
    assert find_logged_secrets() == []
