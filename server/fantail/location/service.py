"""Decides whether a device's location fix allows spending."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from pathlib import Path

import shapely

from fantail.errors import ServiceError
from fantail.services import get_current_time

MAX_FIX_AGE = timedelta(minutes=5)
# A phone's clock can run slightly ahead of the server's.
MAX_CLOCK_SKEW = timedelta(seconds=30)

# New Zealand plus 22 km of sea, without Tokelau. From Natural Earth 1:10m, public domain.
_boundary = shapely.from_geojson(Path(__file__).with_name("nz_boundary.geojson").read_text())
shapely.prepare(_boundary)


class LocationRefusal(StrEnum):
    MOCKED = "location_mocked"
    STALE = "location_stale"
    IN_FUTURE = "location_in_future"
    OUTSIDE = "outside_new_zealand"


_REFUSAL_MESSAGES = {
    LocationRefusal.MOCKED: "location.mocked is true.",
    LocationRefusal.STALE: "location.fixTimestamp is more than 5 minutes old.",
    LocationRefusal.IN_FUTURE: "location.fixTimestamp is in the future.",
    LocationRefusal.OUTSIDE: "location is outside New Zealand.",
}


@dataclass(frozen=True)
class LocationFix:
    lat: float
    lng: float
    fix_timestamp: datetime
    mocked: bool = False


def is_inside_new_zealand(lat: float, lng: float) -> bool:
    return bool(shapely.intersects_xy(_boundary, lng, lat))


def find_location_refusal(fix: LocationFix) -> LocationRefusal | None:
    age = get_current_time() - fix.fix_timestamp
    if fix.mocked:
        return LocationRefusal.MOCKED
    if age > MAX_FIX_AGE:
        return LocationRefusal.STALE
    if age < -MAX_CLOCK_SKEW:
        return LocationRefusal.IN_FUTURE
    if not is_inside_new_zealand(fix.lat, fix.lng):
        return LocationRefusal.OUTSIDE
    return None


def validate_location_fix(fix: LocationFix) -> None:
    refusal = find_location_refusal(fix)
    if refusal is not None:
        raise ServiceError(403, refusal.value, _REFUSAL_MESSAGES[refusal])
