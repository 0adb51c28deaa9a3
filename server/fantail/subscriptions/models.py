from datetime import datetime, time
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from fantail.database import Base, PrimaryKey
from fantail.games.lines import Line
from fantail.games.pricing import calculate_ticket_cost
from fantail.games.rules import GameCode
from fantail.tickets.models import PackedLines


class Frequency(StrEnum):
    EVERY_DRAW = "everyDraw"
    WEEKLY = "weekly"


class SubscriptionStatus(StrEnum):
    ACTIVE = "active"
    PAUSED = "paused"
    INSUFFICIENT_FUNDS = "insufficientFunds"
    CANCELLED = "cancelled"


class Refusal(StrEnum):
    """The error codes with which a scheduled purchase can be refused."""

    INSUFFICIENT_FUNDS = "insufficient_funds"
    WEEKLY_LIMIT_EXCEEDED = "weekly_limit_exceeded"
    SELF_EXCLUDED = "self_excluded"
    UNVERIFIED = "unverified"
    ACCOUNT_CLOSED = "account_closed"
    SALES_SUSPENDED = "sales_suspended"


class Subscription(Base):
    """Changed only under its player's wallet lock."""

    __tablename__ = "subscriptions"
    __table_args__ = (
        CheckConstraint(
            "(next_draw_number IS NULL) = (status IN ('paused', 'cancelled'))", name="next_draw"
        ),
        CheckConstraint(
            "(frequency = 'weekly') = (weekday IS NOT NULL AND close_time IS NOT NULL)",
            name="weekly_draw",
        ),
        Index(None, "player_id", "id"),
        Index(
            None,
            "game",
            "next_draw_number",
            "attempt_at",
            postgresql_where=text("next_draw_number IS NOT NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    player_id: Mapped[int] = mapped_column(ForeignKey("players.id"))
    game: Mapped[GameCode]
    lines: Mapped[list[Line]] = mapped_column(PackedLines)
    with_bonus: Mapped[bool]
    frequency: Mapped[Frequency]
    # The chosen draw of a weekly subscription, in New Zealand time.
    weekday: Mapped[str | None]
    close_time: Mapped[time | None]
    status: Mapped[SubscriptionStatus]
    # The first draw that is neither bought nor missed.
    next_draw_number: Mapped[int | None]
    # The earliest time to try that draw. It is `created_at` unless a retry is waiting.
    attempt_at: Mapped[datetime]
    refusal: Mapped[Refusal | None]
    ticket_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]

    @property
    def cost_cents(self) -> int:
        return calculate_ticket_cost(self.game, len(self.lines), self.with_bonus)

    def set_state(
        self,
        status: SubscriptionStatus,
        next_draw_number: int | None,
        refusal: Refusal | None = None,
    ) -> None:
        self.status = status
        self.next_draw_number = next_draw_number
        self.refusal = refusal
        self.attempt_at = self.created_at


class SubscriptionTicket(Base):
    """Its primary key allows one ticket for each subscription and draw."""

    __tablename__ = "subscription_tickets"

    subscription_id: Mapped[int] = mapped_column(ForeignKey("subscriptions.id"), primary_key=True)
    draw_number: Mapped[int] = mapped_column(primary_key=True)
    # No foreign key: its check keeps the plan of a small `tickets` table while a draw's batches
    # fill it, and then scans the table for every row.
    ticket_id: Mapped[int] = mapped_column(unique=True)
