from datetime import datetime

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from fantail.database import Base, PrimaryKey


class Notification(Base):
    """An inbox message, written in the same transaction as its cause and pushed afterwards."""

    __tablename__ = "notifications"
    __table_args__ = (Index(None, "player_id", "id"),)

    id: Mapped[PrimaryKey]
    player_id: Mapped[int] = mapped_column(ForeignKey("players.id"))
    kind: Mapped[str]
    title: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[datetime]
