from dataclasses import replace
from datetime import UTC, datetime
from xml.etree import ElementTree

import pytest

from fantail.favourites.selection import Selection
from fantail.games.lines import Line
from fantail.games.rules import GameCode
from fantail.terminal.receipts import Receipt, render_receipt

LINE = Line((3, 9, 14, 22, 27, 35), 7)
RECEIPT = Receipt(
    selection=Selection(GameCode.MAIN, (LINE,), with_bonus=True, print_name="Nan's Whānau"),
    first_draw_number=2201,
    last_draw_number=2201,
    first_draw_at=datetime(2027, 1, 9, 7, tzinfo=UTC),
    last_draw_at=datetime(2027, 1, 9, 7, tzinfo=UTC),
    cost_cents=1_50,
    store_name="Harbour Books, Dunedin",
    serial="48210937551826047773",
    validation_code="62049183",
    claim_by=datetime(2028, 1, 9, 7, tzinfo=UTC),
    sold_at=datetime(2027, 1, 7, 20, 5, tzinfo=UTC),
)


def render_svg(**changes):
    return ElementTree.fromstring(render_receipt(replace(RECEIPT, **changes)))


def render_texts(**changes):
    return [element.text for element in render_svg(**changes).findall("{*}text")]


def test_receipt_shows_every_detail_in_new_zealand_time():
    assert render_texts() == [
        "Fantail",
        "BIG SIX + BONUS BALL",
        "Nan's Whānau",
        "A  03 09 14 22 27 35  BB 07",
        "Draw 2201",
        "Sat 9 Jan 2027",
        "TOTAL",
        "$1.50",
        "4821 0937 5518 2604 7773",
        "Validation code 6204 9183",
        "Harbour Books, Dunedin",
        "Sold 8 Jan 2027 9:05 am",
        "Claim by 9 Jan 2028.",
        "R18. Gambling Helpline 0800 654 655.",
    ]


def test_receipt_is_80_millimetres_wide():
    assert render_svg().get("width") == "80mm"


@pytest.mark.parametrize("print_name", ["Jo & Sam's #2", "</text><a>x", '"{{ 7*7 }}" &amp;'])
def test_name_with_markup_characters_stays_text(print_name):
    selection = replace(RECEIPT.selection, print_name=print_name)

    assert print_name in render_texts(selection=selection)


def test_page_grows_to_hold_twenty_lines():
    svg = render_svg(selection=replace(RECEIPT.selection, lines=(LINE,) * 20))

    page_height = float(svg.get("viewBox").split()[3])
    assert max(float(element.get("y")) for element in svg.findall("{*}text")) < page_height


def test_ordered_pick_keeps_its_order():
    selection = Selection(GameCode.ORDER, (Line((12, 4, 29, 7)),))

    assert "A  12 04 29 07" in render_texts(selection=selection)


def test_target_number_keeps_its_leading_zeros():
    selection = Selection(GameCode.TARGET, (Line((0, 0, 7, 9, 9, 1)),))

    assert "A  0 0 7 9 9 1" in render_texts(selection=selection)


def test_keno_draw_shows_its_time():
    selection = Selection(GameCode.KENO, (Line((5, 9)),))

    assert "9 Jan 2027 8:00 pm" in render_texts(selection=selection)


def test_multi_draw_ticket_shows_its_last_draw():
    texts = render_texts(last_draw_number=2202, last_draw_at=datetime(2027, 1, 13, 7, tzinfo=UTC))

    assert {"to 2202", "Wed 13 Jan 2027"} <= set(texts)


def test_cancelled_ticket_is_marked():
    assert "CANCELLED" in render_texts(is_cancelled=True)
