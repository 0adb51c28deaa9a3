from collections import Counter
from collections.abc import Sequence
from dataclasses import asdict
from enum import StrEnum

from sqlalchemy import select, text

from fantail.audit import append_audit_entry
from fantail.database import get_session
from fantail.live_events import queue_refresh
from fantail.stores.models import Store
from fantail.stores.store_csv import StoreRecord, normalise_store_code


class StoreChange(StrEnum):
    ADDED = "added"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    DEACTIVATED = "deactivated"


def list_active_stores() -> list[Store]:
    return list(get_session().scalars(select(Store).filter_by(active=True).order_by(Store.id)))


def import_stores(records: Sequence[StoreRecord], operator: str) -> Counter[StoreChange]:
    """Make `records` the active stores. Others are deactivated, since terminals refer to them."""
    session = get_session()
    # Serialises imports without blocking readers.
    session.execute(text("LOCK TABLE stores IN SHARE ROW EXCLUSIVE MODE"))
    unlisted = {normalise_store_code(store.code): store for store in session.scalars(select(Store))}

    changes: Counter[StoreChange] = Counter()
    for record in records:
        store = unlisted.pop(normalise_store_code(record.code), None)
        if store is None:
            session.add(Store(**asdict(record)))
            changes[StoreChange.ADDED] += 1
        else:
            changes[_update_store(store, record)] += 1
    for store in unlisted.values():
        if store.active:
            store.active = False
            changes[StoreChange.DEACTIVATED] += 1

    append_audit_entry(operator, "stores.import", counts=dict(changes))
    queue_refresh(["stores"])
    return changes


def _update_store(store: Store, record: StoreRecord) -> StoreChange:
    store.name = record.name
    store.street = record.street
    store.town = record.town
    store.lat = record.lat
    store.lng = record.lng
    store.hours = record.hours
    store.active = True
    return StoreChange.UPDATED if get_session().is_modified(store) else StoreChange.UNCHANGED
