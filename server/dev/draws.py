"""Stands in for the draw machine and the two operators, through the real services."""

import random
import time

from sqlalchemy import select, update

from fantail.database import get_session
from fantail.draws.models import Draw, DrawStatus
from fantail.draws.publishing import enter_result
from fantail.draws.queries import find_draw_on_sale, get_draw
from fantail.draws.schedule import LEADING_GAMES, advance_draws, lock_draw_group
from fantail.games.results import DrawResult, derive_group_results
from fantail.games.rules import GAME_RULES, GameCode, get_draw_group
from fantail.services import get_current_time
from fantail.settlement.service import advance_settlement, list_unsettled_draw_ids

OPERATORS = ("dev-operator-1", "dev-operator-2")
SETTLEMENT_POLL_SECONDS = 0.05


def generate_result(
    game: GameCode, numbers: tuple[int, ...] = (), excluded_number: int | None = None
) -> DrawResult:
    """Return a random result for a leading game, starting with `numbers`."""
    rules = GAME_RULES[game]
    pool = [
        n for n in range(rules.pool_min, rules.pool_max + 1) if n not in (*numbers, excluded_number)
    ]
    if rules.allows_repeats:
        return DrawResult(numbers or tuple(random.choices(range(10), k=rules.result_count)))

    extra_ball, *added = random.sample(pool, max(rules.result_count - len(numbers), 0) + 1)
    if game != GameCode.MAIN:
        return DrawResult((*numbers, *added))
    return DrawResult((*numbers, *added), extra_ball, random.randint(1, 10))


def close_draw(game: GameCode) -> Draw:
    """Move the close and draw time of `game`'s draw on sale to now, and close it."""
    lock_draw_group(game)
    draw = find_draw_on_sale(game)
    now = get_current_time()
    get_session().execute(
        update(Draw)
        .where(Draw.game.in_(get_draw_group(game)), Draw.number == draw.number)
        .values(closes_at=now, draw_at=now)
    )
    get_session().commit()
    advance_draws()
    return get_draw(draw.id)


def publish_result(draw_id: str, result: DrawResult) -> None:
    """Publish as both operators, bringing the draw time forward to now if it is later."""
    draw = get_draw(draw_id)
    lock_draw_group(draw.game)
    get_session().execute(
        update(Draw)
        .where(Draw.game.in_(get_draw_group(draw.game)), Draw.number == draw.number)
        .values(draw_at=min(draw.draw_at, get_current_time()))
    )
    for operator in OPERATORS:
        enter_result(draw_id, operator, result, {})
    get_session().commit()


def publish_closed_draws() -> None:
    """Publish a random result for each draw that closed with no operator present."""
    closed_draws = get_session().scalars(
        select(Draw).where(Draw.game.in_(LEADING_GAMES), Draw.status == DrawStatus.CLOSED)
    )
    for draw in closed_draws.all():
        publish_result(draw.id, generate_result(draw.game))


def settle_draws() -> None:
    """Settle every published draw. A Celery worker may take some of the steps."""
    while draw_ids := list_unsettled_draw_ids():
        for draw_id in draw_ids:
            while advance_settlement(draw_id):
                pass
        if list_unsettled_draw_ids() == draw_ids:
            time.sleep(SETTLEMENT_POLL_SECONDS)


def run_draw(game: GameCode, result: DrawResult) -> Draw:
    """Close the draw on sale of a leading game, publish `result`, and settle."""
    derive_group_results(game, result)
    draw = close_draw(game)
    publish_result(draw.id, result)
    publish_closed_draws()
    settle_draws()
    return get_draw(draw.id)
