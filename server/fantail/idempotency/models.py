from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from fantail.database import Base


class KeyOwner(StrEnum):
    PLAYER = "player"
    TERMINAL = "terminal"


class Operation(StrEnum):
    PURCHASE = "purchase"
    INSTANT_PLAY = "instantPlay"
    TOPUP = "topup"
    WITHDRAW = "withdraw"
    TERMINAL_SALE = "terminalSale"
    TERMINAL_CLAIM = "terminalClaim"
    VOID = "void"


class IdempotencyKey(Base):
    """A used key. The row that the request created, such as a transaction, also holds the key."""

    __tablename__ = "idempotency_keys"

    owner: Mapped[KeyOwner] = mapped_column(primary_key=True)
    owner_id: Mapped[int] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    operation: Mapped[Operation]
    request_hash: Mapped[bytes]
    created_at: Mapped[datetime]
