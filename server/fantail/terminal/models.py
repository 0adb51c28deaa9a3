from datetime import datetime

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fantail.database import Base, PrimaryKey
from fantail.stores.models import Store


class Terminal(Base):
    __tablename__ = "terminals"

    id: Mapped[PrimaryKey]
    store_id: Mapped[int] = mapped_column(ForeignKey("stores.id"))
    key_hash: Mapped[bytes] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]

    store: Mapped[Store] = relationship()


class Claim(Base):
    """One payment at a counter: which terminal paid which of a ticket's prizes."""

    __tablename__ = "claims"
    __table_args__ = (CheckConstraint("paid_cents > 0", name="paid_positive"),)

    terminal_id: Mapped[int] = mapped_column(ForeignKey("terminals.id"), primary_key=True)
    idempotency_key: Mapped[str] = mapped_column(primary_key=True)
    ticket_id: Mapped[int] = mapped_column(ForeignKey("tickets.id"), index=True)
    draw_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    paid_cents: Mapped[int]
    created_at: Mapped[datetime]
