"""Creates, opens and closes draws as time passes."""

from itertools import takewhile

from sqlalchemy import func, select

from fantail.database import get_session
from fantail.draws.models import UNCLOSED_STATUSES, Draw, DrawStatus, format_draw_id
from fantail.games.rules import GAME_RULES, MAX_DRAW_COUNT, GameCode, get_draw_group
from fantail.games.schedule import generate_close_times
from fantail.live_events import queue_refresh
from fantail.services import get_current_time

LEADING_GAMES = tuple(game for game in GameCode if get_draw_group(game)[0] == game)
# Twice a ticket's maximum, so that sales continue while the scheduler is down.
FUTURE_DRAW_COUNT = 2 * MAX_DRAW_COUNT


def advance_draws() -> None:
    """Bring every game's draws up to the current time, with one commit for each draw group."""
    for game in LEADING_GAMES:
        lock_draw_group(game)
        extend_schedule(game)
        _close_and_open_draws(game)
        get_session().commit()


def lock_draw_group(game: GameCode) -> None:
    """Serialise schedule changes and publication for `game`'s group. Sales do not take this."""
    lock_key = func.hashtext(f"draws:{get_draw_group(game)[0]}")
    get_session().execute(select(func.pg_advisory_xact_lock(lock_key)))


def extend_schedule(game: GameCode, first_number: int = 1) -> None:
    """Append draws until enough are in the future. `first_number` applies to a game with none."""
    session = get_session()
    now = get_current_time()
    unclosed_draws = _list_unclosed_draws(game)
    future_count = sum(draw.closes_at > now for draw in unclosed_draws)
    last_draw = session.scalar(
        select(Draw).filter_by(game=game).order_by(Draw.number.desc()).limit(1)
    )
    number = last_draw.number + 1 if last_draw else first_number

    for closes_at in generate_close_times(game, last_draw.closes_at if last_draw else now):
        if future_count >= FUTURE_DRAW_COUNT:
            break
        for member in get_draw_group(game):
            rules = GAME_RULES[member]
            is_first_draw = last_draw is None and number == first_number
            session.add(
                Draw(
                    id=format_draw_id(member, number),
                    game=member,
                    number=number,
                    closes_at=closes_at,
                    draw_at=closes_at + rules.schedule.draw_delay,
                    status=DrawStatus.SCHEDULED,
                    jackpot_cents=(
                        rules.jackpot.start_cents if is_first_draw and rules.jackpot else None
                    ),
                )
            )
        number += 1
        future_count += closes_at > now


def _list_unclosed_draws(game: GameCode) -> list[Draw]:
    statement = select(Draw).where(Draw.game == game, Draw.status.in_(UNCLOSED_STATUSES))
    return list(
        get_session().scalars(
            statement.order_by(Draw.number).execution_options(populate_existing=True)
        )
    )


def _close_and_open_draws(game: GameCode) -> None:
    session = get_session()
    now = get_current_time()
    for member in get_draw_group(game):
        draws = _list_unclosed_draws(member)
        due_draws = list(takewhile(lambda draw: draw.closes_at <= now, draws))
        for draw in due_draws:
            # FOR UPDATE waits for the sales in flight; a plain UPDATE would not.
            session.refresh(draw, with_for_update=True)
            draw.status = DrawStatus.CLOSED

        draw_on_sale = draws[len(due_draws)]
        if draw_on_sale.status == DrawStatus.SCHEDULED:
            draw_on_sale.status = DrawStatus.OPEN
            if member == game:
                queue_refresh(["games"])
