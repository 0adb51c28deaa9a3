from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from fantail.database import Base, PrimaryKey


class TransactionType(StrEnum):
    TOPUP = "topup"
    PURCHASE = "purchase"
    PRIZE = "prize"
    WITHDRAW = "withdraw"
    REFUND = "refund"


class TransactionStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"


class Wallet(Base):
    """`balance_cents` equals the sum of the player's `done` transactions."""

    __tablename__ = "wallets"
    __table_args__ = (
        CheckConstraint("pending_withdraw_cents >= 0", name="pending_not_negative"),
        CheckConstraint("balance_cents >= pending_withdraw_cents", name="balance_covers_pending"),
    )

    player_id: Mapped[int] = mapped_column(ForeignKey("players.id"), primary_key=True)
    balance_cents: Mapped[int] = mapped_column(default=0)
    pending_withdraw_cents: Mapped[int] = mapped_column(default=0)

    @property
    def available_cents(self) -> int:
        return self.balance_cents - self.pending_withdraw_cents


class Transaction(Base):
    """`ref` is the id of what `details["source"]` names; see `TransactionDetailsSchema`."""

    __tablename__ = "transactions"
    __table_args__ = (
        CheckConstraint(
            "amount_cents <> 0 AND (amount_cents < 0) = (type IN ('purchase', 'withdraw'))",
            name="amount_sign",
        ),
        Index(None, "player_id", "id"),
        Index(None, "player_id", "at", postgresql_where=text("type = 'purchase'")),
        Index(
            None,
            "player_id",
            "idempotency_key",
            unique=True,
            postgresql_where=text("idempotency_key IS NOT NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    player_id: Mapped[int] = mapped_column(ForeignKey("wallets.player_id"))
    type: Mapped[TransactionType]
    amount_cents: Mapped[int]
    status: Mapped[TransactionStatus]
    ref: Mapped[str]
    details: Mapped[dict[str, Any]] = mapped_column(JSONB)
    idempotency_key: Mapped[str | None]
    at: Mapped[datetime]
