import re
import string

import pytest
import segno
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from fantail.favourites.selection import Selection
from fantail.favourites.store_codes import (
    StoreCodeError,
    calculate_checksum,
    decode_store_code,
    encode_store_code,
)
from fantail.games.lines import Line
from fantail.games.rules import GameCode
from tests.favourites.strategies import generate_selections

SEED = 2201
NAMED_SELECTION = Selection(
    GameCode.MAIN,
    (Line((3, 9, 14, 22, 27, 35), 7), Line((1, 8, 17, 22, 31, 38), 4)),
    with_bonus=True,
    print_name="Nan's Whānau",
)
NAMED_CODE = "FANTAIL1EIGJHFTOG4CIIVT6MRHGC3RHOMQFO2GEQFXGC5IEGUZMXQ"

# Players keep codes as images. Never edit an entry: add one for each new version.
ISSUED_CODES = {
    NAMED_CODE: NAMED_SELECTION,
    "FANTAIL1IEYEOR2KN4QCMICTMFWSO4ZAEMZAFWNDQRY": Selection(
        GameCode.ORDER, (Line((12, 4, 29, 7)),), print_name="Jo & Sam's #2"
    ),
    "FANTAIL1QKUPEJGKS4ZGZ2PUBAUJAYVETMKI": Selection(
        GameCode.KENO, (Line(tuple(range(71, 81))), Line((5, 9)))
    ),
    "FANTAIL1YEAHTEIUSFP3OQ": Selection(GameCode.TARGET, (Line((0, 0, 7, 9, 9, 1)),)),
}


def get_error_code(text):
    with pytest.raises(StoreCodeError) as raised:
        decode_store_code(text)
    return raised.value.code


def append_checksum(body):
    return body + calculate_checksum(body)


def count_qr_modules(selection):
    qr_code = segno.make_qr(encode_store_code(selection), error="m", boost_error=False)
    return len(qr_code.matrix)


@seed(SEED)
@settings(max_examples=500, deadline=None)
@given(generate_selections())
def test_decoding_returns_the_encoded_selection(selection):
    assert decode_store_code(encode_store_code(selection)) == selection


@seed(SEED)
@settings(deadline=None)
@given(generate_selections())
def test_code_has_only_capital_letters_and_digits(selection):
    assert re.fullmatch("[A-Z0-9]+", encode_store_code(selection))


@seed(SEED)
@settings(deadline=None)
@given(generate_selections(), st.sampled_from(string.printable) | st.characters())
def test_one_changed_character_is_rejected_at_every_index(selection, replacement):
    store_code = encode_store_code(selection)

    for index, character in enumerate(store_code):
        if character != replacement:
            with pytest.raises(StoreCodeError):
                decode_store_code(store_code[:index] + replacement + store_code[index + 1 :])


def test_every_truncation_is_rejected():
    for length in range(len(NAMED_CODE)):
        with pytest.raises(StoreCodeError):
            decode_store_code(NAMED_CODE[:length])


@pytest.mark.parametrize(("store_code", "expected"), ISSUED_CODES.items())
def test_code_issued_by_an_earlier_release_still_decodes(store_code, expected):
    assert decode_store_code(store_code) == expected


@pytest.mark.parametrize("scanned_text", [f"{NAMED_CODE}\r\n", f" {NAMED_CODE}\t"])
def test_whitespace_around_a_code_is_ignored(scanned_text):
    assert decode_store_code(scanned_text) == NAMED_SELECTION


def test_code_scanned_with_caps_lock_on_decodes():
    assert decode_store_code(NAMED_CODE.swapcase()) == NAMED_SELECTION


def test_largest_named_selection_fits_57_modules():
    lines = (Line((35, 36, 37, 38, 39, 40), 10),) * 20
    four_byte_letters = "\U00020bb7" * 20

    assert count_qr_modules(Selection(GameCode.MAIN, lines, True, four_byte_letters)) <= 57


def test_largest_keno_selection_fits_61_modules():
    lines = (Line(tuple(range(71, 81))),) * 20

    assert count_qr_modules(Selection(GameCode.KENO, lines)) <= 61


def test_ticket_serial_is_not_recognised():
    assert get_error_code("48210937551826047773") == "store_code_not_recognised"


def test_changed_version_character_is_reported_as_damage():
    assert get_error_code(NAMED_CODE.replace("FANTAIL1", "FANTAIL2")) == "store_code_damaged"


def test_intact_code_of_a_newer_version_is_reported_as_unsupported():
    assert get_error_code(append_checksum("FANTAIL2NEW0LAYOUT")) == "store_code_version_unsupported"


@pytest.mark.parametrize(
    "selection",
    [
        Selection(GameCode.MAIN, (Line((1, 2, 3, 4, 5, 41)),)),
        Selection(GameCode.MAIN, (Line((1, 1, 2, 3, 4, 5)),)),
        Selection(GameCode.MAIN, ()),
        Selection(GameCode.ORDER, (Line((1, 2, 3, 4)),), print_name="Jo\x1b@"),
        Selection(GameCode.KENO, (Line((1,)),), print_name="Jo"),
    ],
    ids=["number outside pool", "repeated number", "no lines", "control character", "keno name"],
)
def test_intact_code_that_breaks_a_rule_is_invalid(selection):
    assert get_error_code(encode_store_code(selection)) == "store_code_invalid"


@pytest.mark.parametrize("payload", ["EI", "E", "0189"])
def test_intact_code_with_a_malformed_payload_is_invalid(payload):
    assert get_error_code(append_checksum(f"FANTAIL1{payload}")) == "store_code_invalid"
