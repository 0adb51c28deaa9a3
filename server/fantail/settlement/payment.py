"""Turns a batch's winning lines into prizes, and credits those within the automatic limit."""

from sqlalchemy import (
    BigInteger,
    Subquery,
    Text,
    and_,
    case,
    cast,
    column,
    func,
    insert,
    literal,
    select,
    values,
)

from fantail.database import get_session
from fantail.draws.models import Draw
from fantail.games.schedule import calculate_claim_deadline
from fantail.services import get_current_time, get_settings
from fantail.settlement.models import Prize, Settlement, SettlementBatch, WinningLine
from fantail.wallet.service import credit_prizes


def pay_batch(draw: Draw, settlement: Settlement, batch: SettlementBatch) -> None:
    settings = get_settings()
    totals = _select_ticket_totals(settlement, batch)
    in_person = totals.c.amount_cents > settings.automatic_prize_limit_cents
    is_credited = and_(totals.c.player_id.is_not(None), ~in_person)

    get_session().execute(
        insert(Prize).from_select(
            ["ticket_id", "draw_id", "amount_cents", "in_person", "expires_at", "paid_at"],
            select(
                totals.c.ticket_id,
                literal(draw.id),
                totals.c.amount_cents,
                in_person,
                literal(calculate_claim_deadline(draw.draw_at, settings.claim_period_months)),
                case((is_credited, literal(get_current_time()))),
            ),
        )
    )
    credit_prizes(
        select(
            totals.c.player_id, totals.c.amount_cents, cast(totals.c.ticket_id, Text).label("ref")
        )
        .where(is_credited)
        .subquery(),
        details={"source": "ticket", "game": draw.game, "draw_number": draw.number},
    )


def _select_ticket_totals(settlement: Settlement, batch: SettlementBatch) -> Subquery:
    dividends = values(
        column("draw_id", Text),
        column("division", BigInteger),
        column("amount_cents", BigInteger),
        name="dividends",
    ).data(
        [
            (draw_id, dividend["division"], dividend["amount_cents"])
            for draw_id, draw_dividends in settlement.dividends.items()
            for dividend in draw_dividends
        ]
    )
    amount_cents = cast(func.sum(dividends.c.amount_cents), BigInteger)
    return (
        select(WinningLine.ticket_id, WinningLine.player_id, amount_cents.label("amount_cents"))
        .join(
            dividends,
            and_(
                dividends.c.draw_id == WinningLine.draw_id,
                dividends.c.division == WinningLine.division,
            ),
        )
        .where(
            WinningLine.draw_id.in_(settlement.dividends),
            WinningLine.batch_index == batch.batch_index,
        )
        .group_by(WinningLine.ticket_id, WinningLine.player_id)
        .having(amount_cents > 0)
        .subquery()
    )
