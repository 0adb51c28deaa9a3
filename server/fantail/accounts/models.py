from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fantail.database import Base, PrimaryKey


class PlayerStatus(StrEnum):
    ACTIVE = "active"
    SELF_EXCLUDED = "selfExcluded"
    CLOSED = "closed"


class Player(Base):
    __tablename__ = "players"
    __table_args__ = (CheckConstraint("weekly_limit_cents >= 0", name="weekly_limit"),)

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    name: Mapped[str]
    dob: Mapped[date]
    mobile: Mapped[str]
    verified: Mapped[bool] = mapped_column(default=False)
    weekly_limit_cents: Mapped[int]
    pending_weekly_limit_cents: Mapped[int | None]
    pending_weekly_limit_at: Mapped[datetime | None]
    self_excluded_until: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    def get_status(self, now: datetime) -> PlayerStatus:
        if self.closed_at is not None:
            return PlayerStatus.CLOSED
        if self.self_excluded_until is not None and now < self.self_excluded_until:
            return PlayerStatus.SELF_EXCLUDED
        return PlayerStatus.ACTIVE

    def get_weekly_limit_cents(self, now: datetime) -> int:
        """Return the limit in force: a pending increase counts once its time has come."""
        if self.pending_weekly_limit_cents is None or self.pending_weekly_limit_at is None:
            return self.weekly_limit_cents
        if now < self.pending_weekly_limit_at:
            return self.weekly_limit_cents
        return self.pending_weekly_limit_cents


class PlayerSession(Base):
    """The row that a token points at. Deleting it revokes the token."""

    __tablename__ = "player_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    player_id: Mapped[int] = mapped_column(ForeignKey("players.id"), index=True)
    expires_at: Mapped[datetime]
