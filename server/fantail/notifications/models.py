from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from fantail.database import Base, PrimaryKey

LEAD_HOUR_CHOICES = (2, 6, 24)
DEFAULT_LEAD_HOURS = 6


class NotificationKind(StrEnum):
    JACKPOT_REMINDER = "jackpot_reminder"
    RESULTS_READY = "results_ready"
    INSUFFICIENT_FUNDS = "insufficient_funds"
    SUBSCRIPTION_STOPPED = "subscription_stopped"
    IDENTITY = "identity"
    BANK_ACCOUNT = "bank_account"
    TOPUP = "topup"
    WITHDRAWAL = "withdrawal"


class Notification(Base):
    """An inbox message, written in the same transaction as its cause and pushed afterwards."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "player_id", "id"),
        Index("ix_notifications_push_pending", "id", postgresql_where=text("push_pending")),
    )

    id: Mapped[PrimaryKey]
    player_id: Mapped[int] = mapped_column(ForeignKey("players.id"))
    kind: Mapped[NotificationKind]
    # The id of the ticket, subscription or draw that `kind` is about.
    ref: Mapped[str | None]
    title: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
    push_pending: Mapped[bool]
    push_expires_at: Mapped[datetime]


class NotificationPreference(Base):
    """A player without a row has reminders off."""

    __tablename__ = "notification_preferences"
    __table_args__ = (
        CheckConstraint(f"lead_hours IN {LEAD_HOUR_CHOICES}", name="lead_hours"),
        Index(
            None, "lead_hours", "reminded_draw_number", postgresql_where=text("jackpot_reminder")
        ),
    )

    player_id: Mapped[int] = mapped_column(ForeignKey("players.id"), primary_key=True)
    jackpot_reminder: Mapped[bool]
    lead_hours: Mapped[int]
    reminded_draw_number: Mapped[int] = mapped_column(default=0)


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class PushDevice(Base):
    """A device token belongs to a session, so revoking the session removes it."""

    __tablename__ = "push_devices"

    token: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("player_sessions.id", ondelete="CASCADE"), unique=True
    )
    player_id: Mapped[int] = mapped_column(ForeignKey("players.id"), index=True)
    platform: Mapped[DevicePlatform]
    registered_at: Mapped[datetime]


class ResultAnnouncement(Base):
    """A draw whose results-ready messages are written."""

    __tablename__ = "result_announcements"

    draw_id: Mapped[str] = mapped_column(ForeignKey("draws.id"), primary_key=True)


class PushBackoff(Base):
    """Holds one row after a gateway failure. No worker calls the gateway before `retry_at`."""

    __tablename__ = "push_backoffs"

    retry_at: Mapped[datetime] = mapped_column(primary_key=True)
