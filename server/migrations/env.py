"""Runs migrations against DATABASE_URL, or the `database_url` attribute that a caller passes."""

import os
from typing import Any, Literal

from alembic import context
from sqlalchemy import NullPool, TypeDecorator, create_engine

# Importing the app registers every model on `Base.metadata`.
import fantail.app  # noqa: F401
from fantail.database import Base, build_engine_url


def render_item(item_type: str, item: Any, _context: Any) -> str | Literal[False]:
    """Write a custom column type as its storage type, so migrations import no app code."""
    if item_type == "type" and isinstance(item, TypeDecorator):
        return f"sa.{item.impl_instance!r}"
    return False


database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(build_engine_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
