from datetime import datetime
from enum import StrEnum

from sqlalchemy import (
    ARRAY,
    CheckConstraint,
    ForeignKey,
    Index,
    SmallInteger,
    UniqueConstraint,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from fantail.database import Base
from fantail.games.dividends import Dividend
from fantail.games.results import DrawResult
from fantail.games.rules import GameCode


class DrawStatus(StrEnum):
    SCHEDULED = "scheduled"
    OPEN = "open"
    CLOSED = "closed"
    DRAWN = "drawn"
    SETTLED = "settled"


UNCLOSED_STATUSES = (DrawStatus.SCHEDULED, DrawStatus.OPEN)
PUBLISHED_STATUSES = (DrawStatus.DRAWN, DrawStatus.SETTLED)


def format_draw_id(game: GameCode, number: int) -> str:
    return f"{game}-{number}"


class Draw(Base):
    __tablename__ = "draws"
    __table_args__ = (
        UniqueConstraint("game", "number"),
        Index(None, "game", "status", "number"),
        CheckConstraint(
            "(result IS NOT NULL) = (status IN ('drawn', 'settled'))", name="result_when_drawn"
        ),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    game: Mapped[GameCode]
    number: Mapped[int]
    closes_at: Mapped[datetime]
    draw_at: Mapped[datetime]
    status: Mapped[DrawStatus]
    result: Mapped[list[int] | None] = mapped_column(ARRAY(SmallInteger))
    extra_ball: Mapped[int | None]
    bonus_ball: Mapped[int | None]
    jackpot_cents: Mapped[int | None]
    # [division, amount_cents] pairs that the operators published with the result.
    official_dividends: Mapped[list[list[int]]] = mapped_column(JSONB, default=list)
    # Empty until the draw is settled.
    dividends: Mapped[list[Dividend]] = mapped_column(JSONB, default=list)

    def get_result(self) -> DrawResult:
        if self.result is None:
            raise ValueError(f"Draw {self.id} has no result.")
        return DrawResult(tuple(self.result), self.extra_ball, self.bonus_ball)


class ResultEntry(Base):
    """One operator's entry of a result. Two equal entries publish it."""

    __tablename__ = "result_entries"

    draw_id: Mapped[str] = mapped_column(ForeignKey("draws.id"), primary_key=True)
    operator: Mapped[str] = mapped_column(primary_key=True)
    content: Mapped[dict[str, object]] = mapped_column(JSONB)


class SalesSuspension(Base):
    """A game whose sales an operator has stopped."""

    __tablename__ = "sales_suspensions"

    game: Mapped[GameCode] = mapped_column(primary_key=True)
