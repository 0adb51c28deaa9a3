"""The append-only log of back-office changes."""

from datetime import datetime
from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from fantail.database import Base, PrimaryKey, get_session
from fantail.services import get_current_time


class AuditEntry(Base):
    __tablename__ = "audit_entries"

    id: Mapped[PrimaryKey]
    at: Mapped[datetime]
    operator: Mapped[str]
    action: Mapped[str]
    details: Mapped[dict[str, Any]] = mapped_column(JSONB)


def append_audit_entry(operator: str, action: str, **details: Any) -> None:
    get_session().add(
        AuditEntry(at=get_current_time(), operator=operator, action=action, details=details)
    )
