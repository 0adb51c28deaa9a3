"""Idempotency keys.

A key is inserted in the same transaction as its effect. A concurrent insert of that key waits on
the primary key until the transaction ends, and a refusal rolls the key back with everything else.
"""

from hashlib import sha256

from pydantic_core import to_json
from sqlalchemy.dialects.postgresql import insert

from fantail.database import get_session
from fantail.errors import ServiceError
from fantail.idempotency.models import IdempotencyKey, KeyOwner, Operation
from fantail.services import get_current_time

_INSERT_KEY = insert(IdempotencyKey).on_conflict_do_nothing().returning(IdempotencyKey.key)


def reserve_key(
    owner: KeyOwner, owner_id: int, key: str, operation: Operation, request_values: object
) -> bool:
    """Return True for a new `key`, and False for a repeat of a request that took effect.

    `request_values` is what a repeat must equal. Its hash is stored, so it holds no secret.
    """
    request_hash = sha256(to_json(request_values)).digest()
    stored = _insert_or_get_key(owner, owner_id, key, operation, request_hash)
    if stored is None:
        return True
    if stored.operation == Operation.VOID:
        raise ServiceError(409, "idempotency_key_void", f"Idempotency-Key {key} was voided.")
    if (stored.operation, stored.request_hash) != (operation, request_hash):
        raise ServiceError(
            409, "idempotency_key_reused", f"Idempotency-Key {key} was used for another request."
        )
    return False


def resolve_key(player_id: int, key: str) -> Operation:
    """Return the operation that used `key`. An unused key is voided, so a late request fails."""
    stored = _insert_or_get_key(KeyOwner.PLAYER, player_id, key, Operation.VOID, b"")
    return Operation.VOID if stored is None else stored.operation


def _insert_or_get_key(
    owner: KeyOwner, owner_id: int, key: str, operation: Operation, request_hash: bytes
) -> IdempotencyKey | None:
    """Return None after inserting, or the row that already holds the key."""
    session = get_session()
    values = {
        "owner": owner,
        "owner_id": owner_id,
        "key": key,
        "operation": operation,
        "request_hash": request_hash,
        "created_at": get_current_time(),
    }
    if session.connection().execute(_INSERT_KEY, values).first() is not None:
        return None
    return session.get_one(IdempotencyKey, (owner, owner_id, key))
