"""The lock that orders a sale against the closing of its draw."""

from sqlalchemy import bindparam, func, select

from fantail.database import get_session
from fantail.draws.models import UNCLOSED_STATUSES, Draw, DrawStatus, SalesSuspension
from fantail.draws.queries import find_draw_on_sale
from fantail.errors import InvalidFieldsError, ServiceError
from fantail.games.rules import GameCode
from fantail.services import get_current_time

_first_number = select(Draw.number).where(Draw.id == bindparam("draw_id")).scalar_subquery()
_suspended_games = select(func.array_agg(SalesSuspension.game)).scalar_subquery()

# Sales share this lock, and closing a draw takes FOR UPDATE, which waits for them. A draw past
# closes_at is not locked at all, so a stream of late requests cannot keep it from closing.
_LOCK_DRAWS = (
    select(Draw, _suspended_games)
    .where(
        Draw.game == bindparam("game"),
        Draw.number >= _first_number.correlate(None),
        Draw.number < _first_number.correlate(None) + bindparam("draw_count"),
        Draw.closes_at > bindparam("now"),
    )
    .order_by(Draw.number)
    .with_for_update(read=True, key_share=True, of=Draw)
    .execution_options(populate_existing=True)
)


def lock_draws_for_sale(
    game: GameCode, with_bonus: bool, draw_id: str, draw_count: int
) -> list[Draw]:
    """Return `draw_count` draws from `draw_id`, which stays unclosed until the transaction ends."""
    parameters = {
        "game": game,
        "draw_id": draw_id,
        "draw_count": draw_count,
        "now": get_current_time(),
    }
    rows = get_session().execute(_LOCK_DRAWS, parameters).all()
    if not rows or rows[0].Draw.id != draw_id or not _is_on_sale(rows[0].Draw):
        raise _build_refusal(game, draw_id)

    suspended_games = rows[0][1] or ()
    for sold_game in (game, GameCode.BONUS) if with_bonus else (game,):
        if sold_game in suspended_games:
            raise ServiceError(
                409, "sales_suspended", f"Sales of {sold_game} are suspended.", {"game": sold_game}
            )
    if len(rows) < draw_count:
        raise ServiceError(503, "service_unavailable", f"Only {len(rows)} draws are scheduled.")
    return [row.Draw for row in rows]


def _is_on_sale(draw: Draw) -> bool:
    if draw.status == DrawStatus.SCHEDULED:
        return draw is find_draw_on_sale(draw.game)
    return draw.status == DrawStatus.OPEN


def _build_refusal(game: GameCode, draw_id: str) -> ServiceError:
    draw = get_session().get(Draw, draw_id)
    if draw is None or draw.game != game:
        return InvalidFieldsError({"drawId": [f"Game {game} has no draw {draw_id}."]})
    if draw.status in UNCLOSED_STATUSES and draw.closes_at > get_current_time():
        return InvalidFieldsError({"drawId": [f"Draw {draw_id} is not on sale yet."]})

    next_draw = find_draw_on_sale(game)
    summary = next_draw and {
        "id": next_draw.id,
        "number": next_draw.number,
        "closesAt": next_draw.closes_at,
        "drawAt": next_draw.draw_at,
    }
    message = f"Sales for draw {draw_id} have closed."
    return ServiceError(409, "draw_closed", message, {"nextDraw": summary})
