from typing import Any

from marshmallow import fields, post_load, validate

from fantail.api.schemas import ApiSchema
from fantail.location.service import LocationFix, LocationRefusal


class LocationSchema(ApiSchema):
    lat = fields.Float(required=True, validate=validate.Range(-90, 90))
    lng = fields.Float(required=True, validate=validate.Range(-180, 180))
    fix_timestamp = fields.AwareDateTime(required=True)
    mocked = fields.Boolean()

    @post_load
    def create_fix(self, data: dict[str, Any], **_: Any) -> LocationFix:
        return LocationFix(**data)


class LocationCheckSchema(ApiSchema):
    allowed = fields.Boolean(required=True)
    reason = fields.Enum(LocationRefusal, by_value=True, required=True, allow_none=True)
