from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from fantail.accounts.models import Player
from tests.accounts.helpers import get_profile, register
from tests.concurrency import run_concurrently
from tests.factories import count_rows, get_refusal


def test_registration_signs_in_an_unverified_player_with_the_default_limit(client):
    token = register(client).json["token"]

    profile = get_profile(client, token).json

    assert (profile["verified"], profile["identityStatus"]) == (False, "required")
    assert (profile["status"], profile["weeklySpendLimit"]) == ("active", 150_00)


def test_password_is_stored_as_an_argon2id_hash(client, session):
    register(client)

    assert session.scalar(select(Player.password_hash)).startswith("$argon2id$")


def test_seventeen_year_old_is_refused_and_nothing_is_stored(client):
    response = register(client, dob="2010-01-11")

    assert get_refusal(response) == (403, "under_age")
    assert count_rows(Player) == 0


@pytest.mark.parametrize(
    ("now", "dob", "expected_status"),
    [
        (datetime(2027, 1, 10, 10, 59, tzinfo=UTC), "2009-01-11", 403),
        (datetime(2027, 1, 10, 11, 0, tzinfo=UTC), "2009-01-11", 201),
        (datetime(2030, 2, 28, 0, 0, tzinfo=UTC), "2012-02-29", 403),
        (datetime(2030, 3, 1, 0, 0, tzinfo=UTC), "2012-02-29", 201),
    ],
)
def test_eighteenth_birthday_starts_at_new_zealand_midnight(
    client, clock, now, dob, expected_status
):
    clock.time = now

    assert register(client, dob=dob).status_code == expected_status


def test_email_ignores_case_and_surrounding_spaces(client):
    register(client, email="hemi@example.com")

    response = register(client, email="  Hemi@Example.COM ")

    assert get_refusal(response) == (409, "email_taken")


def test_concurrent_registrations_of_one_email_create_one_account(app):
    responses = run_concurrently([lambda: register(app.test_client())] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


@pytest.mark.parametrize(
    "mobile",
    [
        "021 123 4567",
        "0211234567",
        "+64 21 123 4567",
        "+64 (0)21 123 4567",
        "(021) 123-4567",
        "0064211234567",
        "64211234567",
        " 21 123 4567 ",
    ],
)
def test_mobile_is_accepted_as_people_type_it(client, mobile):
    assert register(client, mobile=mobile).json["player"]["mobile"] == "+64211234567"


def test_name_keeps_macrons_and_loses_extra_spaces(client):
    response = register(client, name="  Ma\u0304ia   O’Brien-Tūhoe ")

    assert response.json["player"]["name"] == "Māia O’Brien-Tūhoe"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "hemi@"),
        ("email", "hemi@example.com\r\nBcc: other@example.com"),
        ("password", "short"),
        ("password", "x" * 129),
        ("name", "   "),
        ("name", "Hemi\x1b[2J"),
        ("dob", "1990-02-30"),
        ("dob", "1899-12-31"),
        ("mobile", "09 379 1234"),
        ("mobile", "+61 412 345 678"),
        ("mobile", "021 12"),
        ("mobile", "none"),
        ("acceptedTerms", False),
    ],
)
def test_invalid_field_is_named(client, field, value):
    response = register(client, **{field: value})

    assert response.status_code == 422
    assert list(response.json["details"]["fields"]) == [field]


def test_registration_is_limited_by_address(client, settings):
    settings.sign_in_address_rate_limit = "1/minute"
    register(client)

    assert get_refusal(register(client, email="other@example.com")) == (429, "rate_limited")
