"""The content of a printed paper ticket."""

from dataclasses import dataclass
from datetime import datetime
from string import ascii_uppercase
from textwrap import wrap

from fantail.favourites.selection import Selection
from fantail.games.lines import Line
from fantail.games.rules import GAME_RULES, GameCode
from fantail.games.schedule import NEW_ZEALAND
from fantail.money import format_cents
from fantail.terminal.receipt_page import ReceiptPage

FOOTER_FONT_SIZE = 11
FOOTER_COLUMN_COUNT = 40


@dataclass(frozen=True, slots=True, kw_only=True)
class Receipt:
    selection: Selection
    first_draw_number: int
    last_draw_number: int
    first_draw_at: datetime
    last_draw_at: datetime
    cost_cents: int
    store_name: str
    serial: str
    validation_code: str
    # The end of the first draw's claim period. Later draws expire later.
    claim_by: datetime
    sold_at: datetime
    is_cancelled: bool = False


def render_receipt(receipt: Receipt) -> str:
    selection = receipt.selection
    page = ReceiptPage()
    page.add_logo()
    page.add_text(format_game_name(selection.game, selection.with_bonus).upper(), is_bold=True)
    if receipt.is_cancelled:
        page.add_heading("CANCELLED")
    page.add_divider()

    if selection.print_name:
        page.add_heading(selection.print_name)
        page.add_divider()

    page.add_block(
        [
            _format_line(selection.game, label, line)
            for label, line in zip(ascii_uppercase, selection.lines, strict=False)
        ]
    )
    page.add_divider()

    _add_draws(page, receipt)
    page.add_row("TOTAL", format_cents(receipt.cost_cents), is_bold=True)
    page.add_divider()

    page.add_qr_code(receipt.serial)
    page.add_text(_group_digits(receipt.serial))
    page.add_divider()

    page.add_text(f"Validation code {_group_digits(receipt.validation_code)}", is_bold=True)
    for text in _format_footer(receipt):
        page.add_text(text, FOOTER_FONT_SIZE)
    return page.to_svg()


def format_game_name(game: GameCode, with_bonus: bool) -> str:
    name = GAME_RULES[game].name
    return f"{name} + {GAME_RULES[GameCode.BONUS].name}" if with_bonus else name


def _add_draws(page: ReceiptPage, receipt: Receipt) -> None:
    has_several_draws_a_day = len(GAME_RULES[receipt.selection.game].schedule.close_times) > 1

    def add_draw(label: str, draw_at: datetime) -> None:
        if has_several_draws_a_day:
            page.add_row(label, f"{_format_date(draw_at)} {_format_time(draw_at)}")
        else:
            page.add_row(label, f"{draw_at.astimezone(NEW_ZEALAND):%a} {_format_date(draw_at)}")

    draw_count = receipt.last_draw_number - receipt.first_draw_number + 1
    add_draw(f"Draw {receipt.first_draw_number}", receipt.first_draw_at)
    if draw_count > 1:
        add_draw(f"to {receipt.last_draw_number}", receipt.last_draw_at)
        page.add_row("Draws", str(draw_count))


def _format_footer(receipt: Receipt) -> list[str]:
    has_one_draw = receipt.first_draw_number == receipt.last_draw_number
    subject = "Claim" if has_one_draw else "Claim the first draw"
    return [
        *wrap(receipt.store_name, FOOTER_COLUMN_COUNT),
        f"Sold {_format_date(receipt.sold_at)} {_format_time(receipt.sold_at)}",
        f"{subject} by {_format_date(receipt.claim_by)}.",
        "R18. Gambling Helpline 0800 654 655.",
    ]


def _format_line(game: GameCode, label: str, line: Line) -> str:
    digit_count = len(str(GAME_RULES[game].pool_max))
    numbers = " ".join(str(number).zfill(digit_count) for number in line.numbers)
    bonus = "" if line.bonus is None else f"  BB {line.bonus:02}"
    return f"{label}  {numbers}{bonus}"


def _format_date(moment: datetime) -> str:
    local = moment.astimezone(NEW_ZEALAND)
    return f"{local.day} {local:%b %Y}"


def _format_time(moment: datetime) -> str:
    local = moment.astimezone(NEW_ZEALAND)
    return f"{local:%I:%M %p}".lstrip("0").lower()


def _group_digits(digits: str) -> str:
    return " ".join(wrap(digits, 4))
