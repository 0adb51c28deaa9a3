"""Keyset pagination, newest first."""

from dataclasses import dataclass
from typing import Generic, TypeVar

from sqlalchemy import Select
from sqlalchemy.orm import InstrumentedAttribute

from fantail.database import get_session

Item = TypeVar("Item")


@dataclass(frozen=True)
class Page(Generic[Item]):
    items: list[Item]
    next_cursor: int | None = None


def paginate(
    statement: Select[Item], key: InstrumentedAttribute[int], cursor: int | None, limit: int
) -> Page[Item]:
    """Return up to `limit` entities whose unique `key` is below `cursor`."""
    if cursor is not None:
        statement = statement.where(key < cursor)
    rows = list(get_session().scalars(statement.order_by(key.desc()).limit(limit + 1)))
    if len(rows) <= limit:
        return Page(rows)
    return Page(rows[:limit], getattr(rows[limit - 1], key.key))
