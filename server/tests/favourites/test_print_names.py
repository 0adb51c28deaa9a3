import json
from pathlib import Path

import pytest

from fantail.favourites.print_names import PrintNameError, normalise_print_name

CASES = json.loads(Path(__file__).with_name("print_name_cases.json").read_text())
ACCEPTED_CASES = [case for case in CASES if "expected" in case]
REJECTED_CASES = [case for case in CASES if "expectedErrorCode" in case]


@pytest.mark.parametrize("case", ACCEPTED_CASES, ids=lambda case: case["description"])
def test_printable_name_is_normalised(case):
    assert normalise_print_name(case["input"]) == case["expected"]


@pytest.mark.parametrize("case", REJECTED_CASES, ids=lambda case: case["description"])
def test_invalid_name_is_rejected(case):
    with pytest.raises(PrintNameError) as raised:
        normalise_print_name(case["input"])

    assert raised.value.code == case["expectedErrorCode"]
    assert raised.value.details.get("codePoint") == case.get("expectedCodePoint")


def test_error_message_names_the_unprintable_character():
    with pytest.raises(PrintNameError, match=r"U\+1F340 \(FOUR LEAF CLOVER\)"):
        normalise_print_name("Lucky \N{FOUR LEAF CLOVER}")
