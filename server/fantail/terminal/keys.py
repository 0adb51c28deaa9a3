"""Terminal keys. They are long and random, so a fast hash protects them in storage."""

from hashlib import sha256

from sqlalchemy import select

from fantail.database import get_session
from fantail.services import get_current_time
from fantail.terminal.models import Terminal


def create_terminal(store_id: int, key: str) -> Terminal:
    terminal = Terminal(store_id=store_id, key_hash=_hash_key(key), created_at=get_current_time())
    get_session().add(terminal)
    get_session().flush()
    return terminal


def find_terminal(key: str) -> Terminal | None:
    return get_session().scalar(
        select(Terminal).where(Terminal.key_hash == _hash_key(key), Terminal.revoked_at.is_(None))
    )


def _hash_key(key: str) -> bytes:
    return sha256(key.encode()).digest()
