"""Two-operator publication of an official result."""

from collections.abc import Mapping
from enum import StrEnum

from sqlalchemy import select

from fantail.audit import append_audit_entry
from fantail.database import get_session
from fantail.draws.models import PUBLISHED_STATUSES, Draw, DrawStatus, ResultEntry, format_draw_id
from fantail.draws.queries import get_draw
from fantail.draws.schedule import lock_draw_group
from fantail.errors import ServiceError
from fantail.games.dividends import validate_official_dividends
from fantail.games.results import DrawResult, derive_group_results
from fantail.games.rules import GameCode, GameRuleError, get_draw_group
from fantail.games.schedule import NEW_ZEALAND
from fantail.live_events import queue_refresh
from fantail.services import get_current_time

# game -> division -> amount_cents
OfficialDividends = Mapping[GameCode, Mapping[int, int]]


class EntryOutcome(StrEnum):
    AWAITING_SECOND_OPERATOR = "awaiting_second_operator"
    MISMATCH = "mismatch"
    PUBLISHED = "published"


def enter_result(
    draw_id: str, operator: str, result: DrawResult, official_dividends: OfficialDividends
) -> EntryOutcome:
    """Record or replace `operator`'s entry, and publish if another operator's entry equals it."""
    lock_draw_group(get_draw(draw_id).game)
    draw = get_draw(draw_id)
    _validate_draw_awaits_result(draw)
    group_results = derive_group_results(draw.game, result)
    for game, official_cents in official_dividends.items():
        if game not in group_results:
            raise GameRuleError("dividends", f"Game {game} is not drawn with {draw.game}.")
        validate_official_dividends(game, official_cents)

    dividend_pairs = {
        game.value: [list(pair) for pair in sorted(official_dividends.get(game, {}).items())]
        for game in group_results
    }
    content = {
        "result": list(result.numbers),
        "extra_ball": result.extra_ball,
        "bonus_ball": result.bonus_ball,
        "dividends": dividend_pairs,
    }
    session = get_session()
    session.merge(ResultEntry(draw_id=draw_id, operator=operator, content=content))
    append_audit_entry(operator, "draws.enter_result", draw_id=draw_id, **content)
    other_contents = session.scalars(
        select(ResultEntry.content).where(
            ResultEntry.draw_id == draw_id, ResultEntry.operator != operator
        )
    ).all()
    if not other_contents:
        return EntryOutcome.AWAITING_SECOND_OPERATOR
    if content not in other_contents:
        return EntryOutcome.MISMATCH

    for game, game_result in group_results.items():
        member = get_draw(format_draw_id(game, draw.number))
        member.result = list(game_result.numbers)
        member.extra_ball = game_result.extra_ball
        member.bonus_ball = game_result.bonus_ball
        member.official_dividends = dividend_pairs[game]
        member.status = DrawStatus.DRAWN
    append_audit_entry(operator, "draws.publish", draw_id=draw_id)
    queue_refresh(["games", "draws", "tickets", "scans"])
    return EntryOutcome.PUBLISHED


def _validate_draw_awaits_result(draw: Draw) -> None:
    leading_game = get_draw_group(draw.game)[0]
    if draw.game != leading_game:
        leading_id = format_draw_id(leading_game, draw.number)
        raise ServiceError(409, "draw_not_leading", f"{draw.id} is published with {leading_id}.")
    if draw.status in PUBLISHED_STATUSES:
        raise ServiceError(409, "already_published", f"Draw {draw.id} is already published.")
    if get_current_time() < draw.draw_at:
        draw_time = draw.draw_at.astimezone(NEW_ZEALAND).strftime("%H:%M on %Y-%m-%d")
        raise ServiceError(409, "draw_not_held", f"Draw {draw.id} is not held until {draw_time}.")
    if draw.status != DrawStatus.CLOSED:
        raise ServiceError(
            409,
            "draw_not_closed",
            f"Draw {draw.id} is still {draw.status}. Check that Celery is running.",
        )
