from typing import Any

from marshmallow import fields, validate

from fantail.accounts.models import Player, PlayerStatus
from fantail.api.schemas import ApiSchema, Id, Text
from fantail.services import get_current_time


class Email(Text):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, validate=validate.Email(), **kwargs)

    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> str:
        return super()._deserialize(value, attr, data, **kwargs).strip().lower()


class CredentialsSchema(ApiSchema):
    email = Email(required=True)
    password = Text(required=True, max_length=128)


class RegistrationSchema(ApiSchema):
    email = Email(required=True)
    password = Text(required=True, min_length=8, max_length=128)
    name = Text(required=True, min_length=1, max_length=100)
    dob = fields.Date(required=True)
    mobile = Text(required=True, min_length=1, max_length=32)
    accepted_terms = fields.Boolean(required=True, validate=validate.Equal(True))


class PlayerSchema(ApiSchema):
    id = Id(required=True)
    email = fields.String(required=True)
    name = fields.String(required=True)
    dob = fields.Date(required=True)
    mobile = fields.String(required=True)
    verified = fields.Boolean(required=True)
    status = fields.Enum(PlayerStatus, by_value=True, required=True)
    weekly_spend_limit = fields.Integer(required=True)
    self_excluded_until = fields.DateTime(required=True, allow_none=True)
    created_at = fields.DateTime(required=True)

    def get_attribute(self, obj: Player, attr: str, default: Any) -> Any:
        if attr == "status":
            return obj.get_status(get_current_time())
        if attr == "weekly_spend_limit":
            return obj.get_weekly_limit_cents(get_current_time())
        return super().get_attribute(obj, attr, default)


class SignedInSchema(ApiSchema):
    token = fields.String(required=True)
    player = fields.Nested(PlayerSchema, required=True)
