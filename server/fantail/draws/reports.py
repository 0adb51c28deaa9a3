"""What the back office reads about draws, and its text form."""

from collections.abc import Sequence

from sqlalchemy import select

from fantail.database import get_session
from fantail.draws.models import Draw, DrawStatus, ResultEntry, SalesSuspension
from fantail.games.divisions import Division
from fantail.games.results import DrawResult
from fantail.games.rules import GAME_RULES, GameCode
from fantail.money import format_cents

CURRENT_STATUSES = (DrawStatus.OPEN, DrawStatus.CLOSED, DrawStatus.DRAWN)


def list_draws(game: GameCode | None, status: DrawStatus | None, limit: int) -> list[Draw]:
    """Return the `limit` newest settled draws, or else the `limit` oldest, in closing order."""
    statement = select(Draw).where(Draw.status.in_((status,) if status else CURRENT_STATUSES))
    if game is not None:
        statement = statement.where(Draw.game == game)
    order = Draw.closes_at.desc() if status == DrawStatus.SETTLED else Draw.closes_at.asc()
    draws = get_session().scalars(statement.order_by(order, Draw.id).limit(limit))
    return sorted(draws, key=lambda draw: (draw.closes_at, list(GameCode).index(draw.game)))


def list_suspended_games() -> Sequence[GameCode]:
    return get_session().scalars(select(SalesSuspension.game).order_by(SalesSuspension.game)).all()


def list_entry_operators(draw_id: str) -> Sequence[str]:
    statement = select(ResultEntry.operator).filter_by(draw_id=draw_id)
    return get_session().scalars(statement.order_by(ResultEntry.operator)).all()


def format_result(game: GameCode, result: DrawResult) -> str:
    separator = "" if game == GameCode.TARGET else " "
    numbers = separator.join(str(number) for number in result.numbers)
    if game == GameCode.MAIN:
        return f"{numbers}, extra {result.extra_ball}, bonus {result.bonus_ball}"
    return numbers


def format_jackpot(draw: Draw) -> str:
    if GAME_RULES[draw.game].jackpot is None:
        return "none"
    return "not set" if draw.jackpot_cents is None else format_cents(draw.jackpot_cents)


def format_match(game: GameCode, division: Division) -> str:
    if game == GameCode.TARGET:
        is_exact = division.max_distance == 0
        return "exact" if is_exact else f"{division.min_distance}-{division.max_distance} away"
    if game == GameCode.KENO:
        return f"{division.match_count} of {division.spots}"
    if game == GameCode.ORDER:
        return f"{division.match_count} in position"
    extra = " + extra" if division.with_extra else ""
    return f"{division.match_count}{extra}{' + bonus' if game == GameCode.BONUS else ''}"


def format_division_rows(draw: Draw) -> list[tuple[int, str, str, str]]:
    """Return each division's number, match, prize for one line and, once settled, winners."""
    official_cents = {division: cents for division, cents in draw.official_dividends}
    rows = []
    for division in GAME_RULES[draw.game].divisions:
        if draw.dividends:
            dividend = draw.dividends[division.number - 1]
            prize, winners = format_cents(dividend["amount_cents"]), f"{dividend['winners']:,}"
        else:
            prize_cents = official_cents.get(division.number, division.prize_cents)
            prize, winners = "jackpot" if prize_cents is None else format_cents(prize_cents), ""
        rows.append((division.number, format_match(draw.game, division), prize, winners))
    return rows
