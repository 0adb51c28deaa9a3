"""A ticket's matches and prizes in each of its draws, for ticket detail and for scans."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import TypedDict

from sqlalchemy import ARRAY, BigInteger, any_, bindparam, select

from fantail.database import get_session
from fantail.draws.cache import load_draws
from fantail.draws.models import Draw, DrawStatus, format_draw_id
from fantail.games import matching
from fantail.games.lines import Line
from fantail.games.results import DrawResult
from fantail.games.rules import GameCode, get_prize_games
from fantail.services import get_current_time
from fantail.settlement.models import Prize, PrizeStatus
from fantail.tickets.models import Ticket

_SELECT_PRIZES = select(Prize).where(
    Prize.ticket_id == any_(bindparam("ids", type_=ARRAY(BigInteger)))
)


class TicketStatus(StrEnum):
    ACTIVE = "active"
    SETTLED = "settled"
    CANCELLED = "cancelled"


# In JSON form, since a page of tickets can hold thousands.
LineResult = TypedDict(  # noqa: UP013
    "LineResult",
    {
        "matchedIndexes": list[int],
        "extraMatched": bool,
        "bonusMatched": bool,
        "distance": int | None,
        "division": int | None,
        "prizeCents": int | None,
    },
)


@dataclass(frozen=True, slots=True)
class TicketDrawResult:
    """`lines` is empty until the draw is drawn, and amounts are None until it is settled."""

    draw: Draw
    lines: list[LineResult]
    prize_cents: int | None
    prize: Prize | None
    prize_status: PrizeStatus | None


@dataclass(frozen=True, slots=True)
class TicketResult:
    ticket: Ticket
    draws: list[TicketDrawResult]

    @property
    def game(self) -> GameCode:
        return self.ticket.game

    @property
    def status(self) -> TicketStatus:
        if self.ticket.cancelled_at is not None:
            return TicketStatus.CANCELLED
        # A game's draws settle in order.
        is_settled = self.draws[-1].draw.status == DrawStatus.SETTLED
        return TicketStatus.SETTLED if is_settled else TicketStatus.ACTIVE

    @property
    def prize_cents(self) -> int:
        return sum(entry.prize_cents or 0 for entry in self.draws)

    @property
    def paid_cents(self) -> int:
        return self._sum_prizes(PrizeStatus.PAID)

    @property
    def claimable_cents(self) -> int:
        return self._sum_prizes(PrizeStatus.CLAIMABLE)

    @property
    def claim_in_person_cents(self) -> int:
        return self._sum_prizes(PrizeStatus.CLAIM_IN_PERSON)

    def _sum_prizes(self, status: PrizeStatus) -> int:
        return sum(entry.prize_cents or 0 for entry in self.draws if entry.prize_status == status)


class PrizeMismatchError(RuntimeError):
    """The lines and the recorded prize disagree. Showing either amount could be a wrong answer."""


def load_ticket_results(tickets: Sequence[Ticket]) -> list[TicketResult]:
    """Evaluate `tickets` with at most two statements, whatever their number."""
    # Draws are read first: a draw becomes settled only after all its prizes are committed.
    draws = load_ticket_draws(tickets)
    prizes = load_prizes(tickets)
    return [evaluate_ticket(ticket, draws, prizes) for ticket in tickets]


def load_ticket_draws(tickets: Sequence[Ticket]) -> dict[str, Draw]:
    return load_draws(
        {
            format_draw_id(game, number)
            for ticket in tickets
            for game in get_prize_games(ticket.game)
            for number in ticket.draw_numbers
        }
    )


def load_prizes(tickets: Sequence[Ticket]) -> dict[tuple[int, str], Prize]:
    ticket_ids = [ticket.id for ticket in tickets]
    return index_prizes(get_session().scalars(_SELECT_PRIZES, {"ids": ticket_ids}))


def index_prizes(prizes: Iterable[Prize]) -> dict[tuple[int, str], Prize]:
    return {(prize.ticket_id, prize.draw_id): prize for prize in prizes}


def evaluate_ticket(
    ticket: Ticket, draws: Mapping[str, Draw], prizes: Mapping[tuple[int, str], Prize]
) -> TicketResult:
    return TicketResult(
        ticket,
        [
            _evaluate_draw(ticket, draws[draw_id], draws, prizes.get((ticket.id, draw_id)))
            for draw_id in ticket.draw_ids
        ],
    )


def _evaluate_draw(
    ticket: Ticket, draw: Draw, draws: Mapping[str, Draw], prize: Prize | None
) -> TicketDrawResult:
    if draw.result is None or ticket.cancelled_at is not None:
        return TicketDrawResult(draw, [], None, None, None)

    result = draw.get_result()
    if draw.status != DrawStatus.SETTLED:
        lines = [_evaluate_line(ticket.game, line, result, None, None) for line in ticket.lines]
        return TicketDrawResult(draw, lines, None, None, None)

    bonus_draw = draws[format_draw_id(GameCode.BONUS, draw.number)] if ticket.with_bonus else None
    lines = [_evaluate_line(ticket.game, line, result, draw, bonus_draw) for line in ticket.lines]
    prize_cents = sum(line["prizeCents"] or 0 for line in lines)
    recorded_cents = prize.amount_cents if prize else 0
    if prize_cents != recorded_cents:
        raise PrizeMismatchError(
            f"Ticket {ticket.id} wins {prize_cents} cents in draw {draw.id}, "
            f"but settlement recorded {recorded_cents}."
        )
    prize_status = prize.get_status(get_current_time()) if prize else None
    return TicketDrawResult(draw, lines, prize_cents, prize, prize_status)


def _evaluate_line(
    game: GameCode,
    line: Line,
    result: DrawResult,
    settled_draw: Draw | None,
    bonus_draw: Draw | None,
) -> LineResult:
    division = matching.find_prize_division(game, line, result)
    bonus_matched = matching.is_bonus_matched(line.bonus, result)
    prize_cents = None if settled_draw is None else _get_dividend_cents(settled_draw, division)
    if prize_cents is not None and bonus_draw is not None and bonus_matched:
        prize_cents += _get_dividend_cents(bonus_draw, division)
    is_target = game == GameCode.TARGET
    return {
        "matchedIndexes": matching.find_matched_indexes(game, line, result),
        "extraMatched": result.extra_ball in line.numbers,
        "bonusMatched": bonus_matched,
        "distance": matching.calculate_target_distance(line.numbers, result) if is_target else None,
        "division": division,
        "prizeCents": prize_cents,
    }


def _get_dividend_cents(draw: Draw, division: int | None) -> int:
    return 0 if division is None else draw.dividends[division - 1]["amount_cents"]
