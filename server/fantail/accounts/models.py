from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from fantail.database import Base, PrimaryKey


class PlayerStatus(StrEnum):
    ACTIVE = "active"
    SELF_EXCLUDED = "selfExcluded"
    CLOSED = "closed"


class IdentityStatus(StrEnum):
    REQUIRED = "required"
    IN_REVIEW = "inReview"
    REJECTED = "rejected"
    VERIFIED = "verified"


class RejectionReason(StrEnum):
    UNREADABLE = "unreadable"
    EXPIRED = "expired"
    MISMATCH = "mismatch"
    UNSUPPORTED = "unsupported"


class Player(Base):
    __tablename__ = "players"
    __table_args__ = (
        CheckConstraint("weekly_limit_cents >= 0", name="weekly_limit"),
        # A closed account keeps its email, which a new account may then use.
        Index(None, "email", unique=True, postgresql_where=text("closed_at IS NULL")),
        Index("ix_players_closed_email", "email", postgresql_where=text("closed_at IS NOT NULL")),
        Index(None, "dob"),
        Index(
            None,
            "identity_submitted_at",
            postgresql_where=text("identity_document_name IS NOT NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    email: Mapped[str]
    password_hash: Mapped[str]
    name: Mapped[str]
    dob: Mapped[date]
    mobile: Mapped[str]
    verified: Mapped[bool] = mapped_column(default=False)
    identity_document_name: Mapped[str | None]
    identity_submitted_at: Mapped[datetime | None]
    identity_rejection_reason: Mapped[RejectionReason | None]
    weekly_limit_cents: Mapped[int]
    pending_weekly_limit_cents: Mapped[int | None]
    pending_weekly_limit_at: Mapped[datetime | None]
    self_excluded_until: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    @property
    def identity_status(self) -> IdentityStatus:
        if self.verified:
            return IdentityStatus.VERIFIED
        if self.identity_document_name is not None:
            return IdentityStatus.IN_REVIEW
        if self.identity_rejection_reason is not None:
            return IdentityStatus.REJECTED
        return IdentityStatus.REQUIRED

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


class PasswordReset(Base):
    """A player's one outstanding reset code."""

    __tablename__ = "password_resets"

    player_id: Mapped[int] = mapped_column(ForeignKey("players.id"), primary_key=True)
    code_digest: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
