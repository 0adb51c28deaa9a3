"""How far a draw's settlement has come."""

from dataclasses import dataclass

from sqlalchemy import func, select

from fantail.database import get_session
from fantail.draws.models import PUBLISHED_STATUSES, Draw, DrawStatus, format_draw_id
from fantail.draws.queries import get_draw
from fantail.games.rules import GameCode
from fantail.settlement.models import Phase, Prize, Settlement, SettlementBatch


@dataclass(frozen=True)
class Progress:
    draw_id: str
    state: str
    batch_count: int = 0
    matched_batch_count: int = 0
    paid_batch_count: int = 0
    prize_count: int = 0
    prize_cents: int = 0


def get_progress(draw_id: str) -> Progress:
    """A `bonus` draw reports the settlement of its `main` draw, which includes it."""
    session = get_session()
    draw = get_draw(draw_id)
    if draw.game == GameCode.BONUS:
        draw = get_draw(format_draw_id(GameCode.MAIN, draw.number))
    settlement = session.get(Settlement, draw.id)
    if settlement is None:
        return Progress(draw.id, _describe_wait(draw))

    matched_batch_count, paid_batch_count = session.execute(
        select(
            func.count().filter(SettlementBatch.phase != Phase.MATCHING),
            func.count().filter(SettlementBatch.phase == Phase.DONE),
        ).where(SettlementBatch.draw_id == draw.id)
    ).one()
    prize_count, prize_cents = session.execute(
        select(func.count(), func.coalesce(func.sum(Prize.amount_cents), 0)).where(
            Prize.draw_id == draw.id
        )
    ).one()
    return Progress(
        draw_id=draw.id,
        state=settlement.phase,
        batch_count=settlement.batch_count,
        matched_batch_count=matched_batch_count,
        paid_batch_count=paid_batch_count,
        prize_count=prize_count,
        prize_cents=int(prize_cents),
    )


def _describe_wait(draw: Draw) -> str:
    if draw.status not in PUBLISHED_STATUSES:
        return "no result"
    previous_draw = get_session().get(Draw, format_draw_id(draw.game, draw.number - 1))
    if previous_draw is not None and previous_draw.status != DrawStatus.SETTLED:
        return f"waiting for {previous_draw.id}"
    return "waiting for a worker"
