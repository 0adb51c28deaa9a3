"""The engine, the session of the current app context, and shared column types."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar, cast

from flask import Flask, current_app, g
from sqlalchemy import (
    URL,
    BigInteger,
    DateTime,
    Enum,
    Identity,
    MetaData,
    Text,
    create_engine,
    make_url,
)
from sqlalchemy.orm import DeclarativeBase, Session, mapped_column, sessionmaker

from fantail.settings import Settings

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10

PrimaryKey = Annotated[int, mapped_column(BigInteger, Identity(), primary_key=True)]


def _list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        int: BigInteger,
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=_list_enum_values),
    }


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def configure_database(app: Flask, settings: Settings) -> None:
    # A frozen or unreachable process would otherwise keep its locks, and so keep a draw open.
    idle_timeout_ms = round(settings.idle_transaction_timeout_seconds * 1000)
    options = f"-c timezone=UTC -c idle_in_transaction_session_timeout={idle_timeout_ms}"
    engine = create_engine(
        build_engine_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Statement parameters hold personal data and must stay out of logged exceptions.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": options},
    )
    app.extensions["engine"] = engine
    app.extensions["session_factory"] = sessionmaker(engine, expire_on_commit=False)
    app.teardown_appcontext(_close_session)


def get_session() -> Session:
    """Return this app context's session. Work that is not committed is rolled back at its end."""
    session = g.get("database_session")
    if session is None:
        session = g.database_session = current_app.extensions["session_factory"]()
    return cast(Session, session)


def disable_transaction() -> None:
    """Run a read-only request's statements in autocommit mode. Call it before the first.

    It saves the BEGIN and ROLLBACK round trips, and psycopg discards a connection's prepared
    statements at each ROLLBACK.
    """
    get_session().connection(execution_options={"isolation_level": "AUTOCOMMIT"})


def _close_session(_error: BaseException | None) -> None:
    session = g.pop("database_session", None)
    if session is not None:
        session.close()
