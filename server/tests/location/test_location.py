import csv
from datetime import timedelta

import pytest

from dev.settings import SERVER_DIRECTORY
from fantail.location.service import LocationFix, find_location_refusal
from tests.factories import build_location


def check_location(client, **overrides):
    return client.post("/location/check", json=build_location(**overrides))


def test_every_town_is_inside(clock):
    with (SERVER_DIRECTORY / "dev/data/nz_towns.csv").open(encoding="utf-8") as towns_file:
        towns = list(csv.DictReader(towns_file))

    refusals = {
        find_location_refusal(LocationFix(float(town["lat"]), float(town["lng"]), clock.time))
        for town in towns
    }

    assert refusals == {None}


def test_chatham_islands_are_inside(client):
    response = check_location(client, lat=-43.9535, lng=-176.5597)

    assert response.json == {"allowed": True, "reason": None}


@pytest.mark.parametrize(
    ("lat", "lng"), [(-33.87, 151.21), (-9.2, -171.85)], ids=["Sydney", "Tokelau"]
)
def test_place_outside_is_refused(client, lat, lng):
    response = check_location(client, lat=lat, lng=lng)

    assert response.json == {"allowed": False, "reason": "outside_new_zealand"}


@pytest.mark.parametrize(
    ("age_seconds", "expected_reason"),
    [(300, None), (301, "location_stale"), (-30, None), (-31, "location_in_future")],
)
def test_fix_must_be_recent(client, clock, age_seconds, expected_reason):
    timestamp = clock.time - timedelta(seconds=age_seconds)

    response = check_location(client, fixTimestamp=timestamp.isoformat())

    assert response.json["reason"] == expected_reason


def test_mocked_fix_is_refused(client):
    assert check_location(client, mocked=True).json["reason"] == "location_mocked"


def test_timestamp_without_a_zone_names_the_field(client):
    response = check_location(client, fixTimestamp="2027-01-10T20:00:00")

    assert list(response.json["details"]["fields"]) == ["fixTimestamp"]
