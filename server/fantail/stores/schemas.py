from marshmallow import fields

from fantail.api.schemas import ApiSchema, Id, PageSchema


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
    items = fields.List(fields.Nested(StoreSchema), required=True)
