from marshmallow import fields, validate

from fantail.api.schemas import ApiSchema, Id, PageSchema
from fantail.notifications.models import LEAD_HOUR_CHOICES, DevicePlatform, NotificationKind


class NotificationSchema(ApiSchema):
    id = Id(required=True)
    kind = fields.Enum(NotificationKind, by_value=True, required=True)
    ref = fields.String(
        required=True,
        allow_none=True,
        metadata={"description": "The id of the ticket, subscription or draw that it is about."},
    )
    title = fields.String(required=True)
    body = fields.String(required=True)
    created_at = fields.DateTime(required=True)
    read_at = fields.DateTime(required=True, allow_none=True)


class NotificationPageSchema(PageSchema):
    items = fields.List(fields.Nested(NotificationSchema), required=True)


class MarkAllReadSchema(ApiSchema):
    through_id = Id(required=True, metadata={"description": "Later messages stay unread."})


class NotificationPreferenceSchema(ApiSchema):
    jackpot_reminder = fields.Boolean(required=True)
    lead_hours = fields.Integer(
        strict=True, required=True, validate=validate.OneOf(LEAD_HOUR_CHOICES)
    )


class PushDeviceSchema(ApiSchema):
    token = fields.String(
        required=True,
        validate=[validate.Length(1, 1024), validate.Regexp(r"^[A-Za-z0-9_:.-]+$(?!\n)")],
        metadata={"description": "The APNs or FCM device token."},
    )
    platform = fields.Enum(DevicePlatform, by_value=True, required=True)
