"""Reads of draws."""

from collections.abc import Collection
from dataclasses import dataclass

from sqlalchemy import Select, select, union_all

from fantail.database import get_session
from fantail.draws.models import PUBLISHED_STATUSES, UNCLOSED_STATUSES, Draw, SalesSuspension
from fantail.errors import NotFoundError
from fantail.games.rules import GAME_RULES, MAX_DRAW_COUNT, GameCode, GameRules
from fantail.pagination import Page, paginate
from fantail.services import get_current_time


@dataclass(frozen=True)
class GameOverview:
    rules: GameRules
    sales_suspended: bool
    upcoming_draws: list[Draw]
    latest_draw: Draw | None

    @property
    def next_draw(self) -> Draw | None:
        return self.upcoming_draws[0] if self.upcoming_draws else None


def get_draw(draw_id: str) -> Draw:
    draw = get_session().get(Draw, draw_id, populate_existing=True)
    if draw is None:
        raise NotFoundError("draw", draw_id)
    return draw


def _select_upcoming_draws() -> Select[Draw]:
    """Select the draws on sale and after. The clock decides, so a late tick is harmless."""
    return (
        select(Draw)
        .where(Draw.status.in_(UNCLOSED_STATUSES), Draw.closes_at > get_current_time())
        .order_by(Draw.number)
    )


def load_upcoming_draws(games: Collection[GameCode]) -> dict[GameCode, list[Draw]]:
    """Return each game's draw on sale and those after it, with one statement."""
    draws = get_session().scalars(_select_upcoming_draws().where(Draw.game.in_(games))).all()
    return {game: [draw for draw in draws if draw.game == game] for game in games}


def find_draw_on_sale(game: GameCode) -> Draw | None:
    return get_session().scalar(_select_upcoming_draws().where(Draw.game == game).limit(1))


def list_published_draws(game: GameCode, cursor: int | None, limit: int) -> Page[Draw]:
    statement = select(Draw).where(Draw.game == game, Draw.status.in_(PUBLISHED_STATUSES))
    return paginate(statement, Draw.number, cursor, limit)


def list_game_overviews() -> list[GameOverview]:
    session = get_session()
    suspended_games = set(session.scalars(select(SalesSuspension.game)))
    upcoming_draws = load_upcoming_draws(GAME_RULES)
    latest_draws = {draw.game: draw for draw in session.scalars(_SELECT_LATEST_DRAWS)}
    return [
        GameOverview(
            rules=rules,
            sales_suspended=game in suspended_games,
            upcoming_draws=upcoming_draws[game][:MAX_DRAW_COUNT],
            latest_draw=latest_draws.get(game),
        )
        for game, rules in GAME_RULES.items()
    ]


_SELECT_LATEST_DRAWS = select(Draw).from_statement(
    union_all(
        *(
            select(Draw)
            .where(Draw.game == game, Draw.status.in_(PUBLISHED_STATUSES))
            .order_by(Draw.number.desc())
            .limit(1)
            for game in GameCode
        )
    )
)
