from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship
from stdnum.nz import bankaccount

from fantail.database import Base, PrimaryKey
from fantail.wallet.models import Transaction


class BankAccountStatus(StrEnum):
    PENDING = "pending"
    VERIFIED = "verified"
    REJECTED = "rejected"


class BankAccount(Base):
    """`account_number` is 16 digits. A removed account is kept for its withdrawals."""

    __tablename__ = "bank_accounts"
    __table_args__ = (
        Index(
            None,
            "player_id",
            "account_number",
            unique=True,
            postgresql_where=text("removed_at IS NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    player_id: Mapped[int] = mapped_column(ForeignKey("players.id"))
    account_name: Mapped[str]
    account_number: Mapped[str]
    status: Mapped[BankAccountStatus]
    created_at: Mapped[datetime]
    removed_at: Mapped[datetime | None]

    @property
    def bank_name(self) -> str:
        return bankaccount.info(self.account_number).get("bank", "Bank account")

    @property
    def account_ending(self) -> str:
        """Return the last two account digits and the suffix, as in "94-00"."""
        return f"{self.account_number[11:13]}-{self.account_number[13:].removeprefix('0')}"


class PendingTopUp(Base):
    """A top-up whose charge has no known outcome. The row is deleted once it has one."""

    __tablename__ = "pending_top_ups"

    transaction_id: Mapped[int] = mapped_column(ForeignKey("transactions.id"), primary_key=True)
    reconcile_at: Mapped[datetime]
    gateway_failed_at: Mapped[datetime | None]

    transaction: Mapped[Transaction] = relationship(lazy="joined", innerjoin=True)


class Withdrawal(Base):
    """`submitted_at` is committed before the first payout call, after which it may be paid."""

    __tablename__ = "withdrawals"

    transaction_id: Mapped[int] = mapped_column(ForeignKey("transactions.id"), primary_key=True)
    bank_account_id: Mapped[int] = mapped_column(ForeignKey("bank_accounts.id"), index=True)
    submitted_at: Mapped[datetime | None]

    transaction: Mapped[Transaction] = relationship(lazy="joined", innerjoin=True)
    bank_account: Mapped[BankAccount] = relationship(lazy="joined", innerjoin=True)
