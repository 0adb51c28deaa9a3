"""Unicode normalisation takes quadratic time on a run of marks, so long text must not reach it."""

import unicodedata

import pytest

from tests.accounts.helpers import register
from tests.factories import LOSING_LINE

LONG_RUN_OF_MARKS = "a" + "\u0301\u0316" * 2_000


@pytest.fixture
def normalised_texts(monkeypatch):
    texts = []
    normalize = unicodedata.normalize

    def record_text(form, text):
        texts.append(text)
        return normalize(form, text)

    monkeypatch.setattr(unicodedata, "normalize", record_text)
    return texts


@pytest.mark.parametrize("field", ["name", "password"])
def test_long_registration_field_is_refused_before_normalisation(client, normalised_texts, field):
    response = register(client, **{field: LONG_RUN_OF_MARKS})

    assert list(response.json["details"]["fields"]) == [field]
    assert LONG_RUN_OF_MARKS not in normalised_texts


def test_long_print_name_is_refused_before_normalisation(client, player, normalised_texts):
    lines = [{"numbers": LOSING_LINE.numbers}]
    body = {"game": "main", "lines": lines, "printName": LONG_RUN_OF_MARKS}

    response = client.post("/favourites", json=body, headers=player.headers)

    assert response.json["code"] == "print_name_too_long"
    assert LONG_RUN_OF_MARKS not in normalised_texts
