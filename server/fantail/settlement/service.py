"""Settlement as a sequence of steps: plan, match each batch, fix dividends, pay each batch, finish.

A step commits its work together with its progress, so any worker can resume after a crash, and a
repeated task finds nothing left to do.
"""

from collections.abc import Sequence

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert

from fantail.database import get_session
from fantail.draws.models import Draw, DrawStatus, format_draw_id
from fantail.draws.queries import get_draw
from fantail.games.dividends import calculate_dividends, calculate_next_jackpot
from fantail.games.rules import GAME_RULES, TICKET_GAME_CODES, get_prize_games
from fantail.live_events import queue_refresh
from fantail.services import get_current_time, get_settings
from fantail.settlement.matching import list_ticket_id_ranges, match_batch
from fantail.settlement.models import Phase, Settlement, SettlementBatch, WinningLine
from fantail.settlement.payment import pay_batch


def list_unsettled_draw_ids() -> Sequence[str]:
    """Return each game's earliest published and unsettled draw, since draws settle in order."""
    statement = (
        select(Draw.game, func.min(Draw.number))
        .where(Draw.game.in_(TICKET_GAME_CODES), Draw.status == DrawStatus.DRAWN)
        .group_by(Draw.game)
        .order_by(Draw.game)
    )
    return [format_draw_id(game, number) for game, number in get_session().execute(statement)]


def advance_settlement(draw_id: str) -> int:
    """Perform and commit one step. Return how many further steps it makes worth trying."""
    session = get_session()
    draw = get_draw(draw_id)
    settlement = session.get(Settlement, draw_id, populate_existing=True)
    if settlement is None:
        step_count = _plan_batches(draw)
    elif settlement.phase == Phase.DONE:
        step_count = 0
    else:
        step_count = _process_batch(draw, settlement) or _finish_phase(draw, settlement)
    session.commit()
    return step_count


def _plan_batches(draw: Draw) -> int:
    session = get_session()
    previous_status = session.scalar(
        select(Draw.status).filter_by(game=draw.game, number=draw.number - 1)
    )
    if draw.status != DrawStatus.DRAWN or previous_status not in (None, DrawStatus.SETTLED):
        return 0
    settlement = session.scalar(
        insert(Settlement)
        .values(draw_id=draw.id, phase=Phase.MATCHING, batch_count=0, started_at=get_current_time())
        .on_conflict_do_nothing()
        .returning(Settlement)
    )
    if settlement is None:
        return 0

    id_ranges = list_ticket_id_ranges(draw, get_settings().settlement_batch_size)
    settlement.batch_count = len(id_ranges)
    session.add_all(
        SettlementBatch(
            draw_id=draw.id,
            batch_index=batch_index,
            first_ticket_id=first_id,
            last_ticket_id=last_id,
            phase=Phase.MATCHING,
        )
        for batch_index, (first_id, last_id) in enumerate(id_ranges)
    )
    return max(settlement.batch_count, 1)


def _process_batch(draw: Draw, settlement: Settlement) -> int:
    batch = get_session().scalar(
        select(SettlementBatch)
        .filter_by(draw_id=draw.id, phase=settlement.phase)
        .order_by(SettlementBatch.batch_index)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if batch is None:
        return 0
    if settlement.phase == Phase.MATCHING:
        match_batch(draw, batch, settlement.batch_count)
        batch.phase = Phase.PAYING
    else:
        pay_batch(draw, settlement, batch)
        batch.phase = Phase.DONE
    return 1


def _finish_phase(draw: Draw, settlement: Settlement) -> int:
    session = get_session()
    session.refresh(settlement, with_for_update=True)
    remaining_batches = select(SettlementBatch).filter_by(draw_id=draw.id, phase=settlement.phase)
    if settlement.phase == Phase.DONE or session.scalar(select(remaining_batches.exists())):
        return 0

    prize_draws = [get_draw(format_draw_id(g, draw.number)) for g in get_prize_games(draw.game)]
    if settlement.phase == Phase.MATCHING:
        settlement.dividends = {
            prize_draw.id: calculate_dividends(
                prize_draw.game,
                prize_draw.jackpot_cents,
                _count_winners(prize_draw),
                {division: cents for division, cents in prize_draw.official_dividends},
            )
            for prize_draw in prize_draws
        }
        settlement.phase = Phase.PAYING
        return max(settlement.batch_count, 1)

    for prize_draw in prize_draws:
        prize_draw.dividends = settlement.dividends[prize_draw.id]
        prize_draw.status = DrawStatus.SETTLED
        _set_next_jackpot(prize_draw)
    settlement.phase = Phase.DONE
    settlement.finished_at = get_current_time()
    queue_refresh(["games", "draws", "tickets", "wallet", "scans"])
    return 0


def _count_winners(draw: Draw) -> dict[int, int]:
    rows = get_session().execute(
        select(WinningLine.division, func.count())
        .filter_by(draw_id=draw.id)
        .group_by(WinningLine.division)
    )
    return {division: winner_count for division, winner_count in rows}


def _set_next_jackpot(draw: Draw) -> None:
    rules = GAME_RULES[draw.game].jackpot
    if rules is None or draw.jackpot_cents is None:
        return
    jackpot_cents = calculate_next_jackpot(rules, draw.jackpot_cents, draw.dividends[0]["winners"])
    # The condition keeps a figure that an operator has set, or is setting concurrently.
    get_session().execute(
        update(Draw)
        .filter_by(game=draw.game, number=draw.number + 1, jackpot_cents=None)
        .values(jackpot_cents=jackpot_cents)
    )
