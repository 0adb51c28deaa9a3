"""Creates and migrates a database, for the dev entry, the tests and the benchmarks."""

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, text

from dev.settings import SERVER_DIRECTORY
from fantail.database import build_engine_url


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def prepare_database(database_url: str, *, reset: bool) -> None:
    """Create the database if it is missing, or again if `reset`, and apply the migrations."""
    url = build_engine_url(database_url)
    engine = create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    quoted_name = engine.dialect.identifier_preparer.quote_identifier(url.database)
    with engine.connect() as connection:
        if reset:
            connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))
        select_database = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(select_database, {"name": url.database}):
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )
    command.upgrade(build_alembic_config(database_url), "head")
