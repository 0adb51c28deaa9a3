import pytest

from tests.factories import build_purchase


def test_unknown_path_has_the_error_shape(client):
    response = client.get("/missing")

    assert (response.status_code, sorted(response.json)) == (404, ["code", "details", "message"])


@pytest.mark.parametrize("body", [b"{", b'{"serial": NaN}', b'{"serial": "\\ud800"}', b"\xff"])
def test_invalid_json_is_refused(client, body):
    response = client.post("/tickets/scan", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "invalid_json")


def test_body_that_is_not_an_object_is_refused(client):
    response = client.post("/tickets/scan", json=[])

    assert list(response.json["details"]["fields"]) == ["body"]


def test_oversized_body_is_refused_with_the_limit(client, settings):
    response = client.post("/tickets/scan", json={"serial": "1" * settings.max_body_bytes})

    assert (response.status_code, response.json["code"]) == (413, "body_too_large")
    assert str(settings.max_body_bytes) in response.json["message"]


def test_spending_past_the_rate_limit_is_refused(client, player, settings):
    settings.spend_rate_limit = "2/minute"

    responses = [
        client.post("/tickets", json=build_purchase(), headers=player.build_headers())
        for _ in range(3)
    ]

    assert [response.status_code for response in responses] == [201, 201, 429]
