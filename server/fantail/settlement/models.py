from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index, Integer, SmallInteger, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from fantail.database import Base
from fantail.games.dividends import Dividend


class Phase(StrEnum):
    MATCHING = "matching"
    PAYING = "paying"
    DONE = "done"


class Settlement(Base):
    """The progress of one draw. A `main` draw's settlement includes its `bonus` draw."""

    __tablename__ = "settlements"

    draw_id: Mapped[str] = mapped_column(ForeignKey("draws.id"), primary_key=True)
    phase: Mapped[Phase]
    batch_count: Mapped[int]
    # Keyed by draw id. Fixed when matching ends, and copied to the draws when paying ends.
    dividends: Mapped[dict[str, list[Dividend]]] = mapped_column(JSONB, default=dict)
    started_at: Mapped[datetime]
    finished_at: Mapped[datetime | None]


class SettlementBatch(Base):
    """Matches a range of ticket ids, then pays the winning lines that carry its `batch_index`."""

    __tablename__ = "settlement_batches"

    draw_id: Mapped[str] = mapped_column(ForeignKey("settlements.draw_id"), primary_key=True)
    batch_index: Mapped[int] = mapped_column(primary_key=True)
    first_ticket_id: Mapped[int]
    last_ticket_id: Mapped[int]
    phase: Mapped[Phase]


class WinningLine(Base):
    """Bulk-loaded from rows of `tickets`, so it has no foreign keys to check row by row."""

    __tablename__ = "winning_lines"
    __table_args__ = (Index(None, "draw_id", "batch_index"),)

    ticket_id: Mapped[int] = mapped_column(primary_key=True)
    line_index: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    draw_id: Mapped[str] = mapped_column(primary_key=True)
    division: Mapped[int] = mapped_column(SmallInteger)
    player_id: Mapped[int | None]
    batch_index: Mapped[int] = mapped_column(Integer)


class PrizeStatus(StrEnum):
    PAID = "paid"
    CLAIMABLE = "claimable"
    CLAIM_IN_PERSON = "claim_in_person"
    EXPIRED = "expired"


class Prize(Base):
    """What one ticket won in one draw, `main` and `bonus` added together."""

    __tablename__ = "prizes"
    __table_args__ = (
        CheckConstraint("amount_cents > 0", name="amount_positive"),
        Index(None, "expires_at", postgresql_where=text("in_person AND paid_at IS NULL")),
    )

    ticket_id: Mapped[int] = mapped_column(ForeignKey("tickets.id"), primary_key=True)
    draw_id: Mapped[str] = mapped_column(primary_key=True)
    amount_cents: Mapped[int]
    in_person: Mapped[bool]
    expires_at: Mapped[datetime]
    paid_at: Mapped[datetime | None]

    def get_status(self, now: datetime) -> PrizeStatus:
        if self.paid_at is not None:
            return PrizeStatus.PAID
        if now > self.expires_at:
            return PrizeStatus.EXPIRED
        return PrizeStatus.CLAIM_IN_PERSON if self.in_person else PrizeStatus.CLAIMABLE
