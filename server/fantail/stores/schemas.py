from functools import lru_cache

from marshmallow import fields

from fantail.api.schemas import ApiSchema, Id, PageSchema, PrebuiltList
from fantail.stores.hours import parse_hours
from fantail.stores.models import Store


class OpeningPeriodSchema(ApiSchema):
    """Minutes count from local midnight; `closesMinute` exceeds 1440 for an overnight period."""

    days = fields.List(fields.Integer(), required=True, metadata={"description": "Monday is 1."})
    opens_minute = fields.Integer(required=True)
    closes_minute = fields.Integer(required=True)


class StoreSchema(ApiSchema):
    id = Id(required=True)
    name = fields.String(required=True)
    lat = fields.Float(required=True)
    lng = fields.Float(required=True)
    street = fields.String(required=True)
    town = fields.String(required=True)
    hours = fields.String(required=True)
    opening_hours = fields.List(fields.Nested(OpeningPeriodSchema), required=True)


class StorePageSchema(PageSchema):
    items = PrebuiltList(fields.Nested(StoreSchema), required=True)


def format_store(store: Store) -> dict[str, object]:
    """Return StoreSchema's JSON directly, since the list holds every store in the country."""
    return {
        "id": str(store.id),
        "name": store.name,
        "lat": store.lat,
        "lng": store.lng,
        "street": store.street,
        "town": store.town,
        "hours": store.hours,
        "openingHours": _format_opening_hours(store.hours),
    }


@lru_cache(maxsize=4096)
def _format_opening_hours(hours: str) -> object:
    return OpeningPeriodSchema(many=True).dump(parse_hours(hours))
