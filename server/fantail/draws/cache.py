"""Settled draws never change, so each process keeps the recent ones in memory."""

from collections.abc import Collection

from cachetools import LRUCache
from flask import Flask, current_app
from sqlalchemy import ARRAY, Text, any_, bindparam, select

from fantail.database import get_session
from fantail.draws.models import Draw, DrawStatus

# More than a year of draws, which is the claim period.
MAX_CACHED_DRAW_COUNT = 2_500

_SELECT_DRAWS = select(Draw.__table__).where(Draw.id == any_(bindparam("ids", type_=ARRAY(Text))))


def configure_draw_cache(app: Flask) -> None:
    app.extensions["settled_draws"] = LRUCache(MAX_CACHED_DRAW_COUNT)


def load_draws(draw_ids: Collection[str]) -> dict[str, Draw]:
    """Return draws by id, with at most one statement. They are in no session and are read-only."""
    cache = current_app.extensions["settled_draws"]
    draws = {draw_id: cache[draw_id] for draw_id in draw_ids if draw_id in cache}
    missing_ids = [draw_id for draw_id in draw_ids if draw_id not in draws]
    if missing_ids:
        for row in get_session().execute(_SELECT_DRAWS, {"ids": missing_ids}):
            draw = draws[row.id] = Draw(**row._asdict())
            if draw.status == DrawStatus.SETTLED:
                cache[draw.id] = draw
    return draws
