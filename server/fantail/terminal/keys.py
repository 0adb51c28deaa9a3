"""Terminal keys. They are long and random, so a fast hash protects them in storage."""

import secrets
from collections.abc import Sequence
from hashlib import sha256

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from fantail.database import get_session
from fantail.errors import NotFoundError, ServiceError
from fantail.services import get_current_time
from fantail.stores.models import Store
from fantail.terminal.models import Terminal

KEY_PREFIX = "fantail_terminal_"
KEY_BYTE_COUNT = 32


def generate_key() -> str:
    return KEY_PREFIX + secrets.token_hex(KEY_BYTE_COUNT)


def create_terminal(store_id: int, key: str) -> Terminal:
    terminal = Terminal(store_id=store_id, key_hash=_hash_key(key), created_at=get_current_time())
    get_session().add(terminal)
    get_session().flush()
    return terminal


def find_terminal(key: str) -> Terminal | None:
    """Return None for an unknown or revoked key, and for a terminal of an inactive store."""
    return get_session().scalar(
        select(Terminal)
        .join(Terminal.store)
        .where(Terminal.key_hash == _hash_key(key), Terminal.revoked_at.is_(None), Store.active)
    )


def list_terminals(store_code: str | None) -> Sequence[Terminal]:
    statement = select(Terminal).join(Terminal.store).options(contains_eager(Terminal.store))
    if store_code is not None:
        statement = statement.where(Store.code == store_code)
    return get_session().scalars(statement.order_by(Terminal.id)).all()


def replace_key(terminal_id: int, key: str) -> None:
    _get_unrevoked_terminal(terminal_id).key_hash = _hash_key(key)


def revoke_terminal(terminal_id: int) -> None:
    _get_unrevoked_terminal(terminal_id).revoked_at = get_current_time()


def get_active_store(code: str) -> Store:
    store = get_session().scalar(select(Store).filter_by(code=code, active=True))
    if store is None:
        raise ServiceError(404, "not_found", f"No active store has code {code}.")
    return store


def _get_unrevoked_terminal(terminal_id: int) -> Terminal:
    terminal = get_session().get(Terminal, terminal_id)
    if terminal is None:
        raise NotFoundError("terminal", terminal_id)
    if terminal.revoked_at is not None:
        raise ServiceError(409, "terminal_revoked", f"Terminal {terminal_id} is already revoked.")
    return terminal


def _hash_key(key: str) -> bytes:
    return sha256(key.encode()).digest()
