import unicodedata
from datetime import date
from typing import Any

import phonenumbers
from flask_smorest.fields import Upload
from marshmallow import ValidationError, fields, validate

from fantail.accounts.models import IdentityStatus, Player, PlayerStatus, RejectionReason
from fantail.accounts.password_reset import RESET_CODE_LENGTH
from fantail.api.schemas import ApiSchema, Id, Text
from fantail.notifications.service import count_unread
from fantail.services import get_current_time, get_settings

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
EARLIEST_DOB = date(1900, 1, 1)
SELF_EXCLUSION_MONTHS = (1, 6, 12, 60)


def normalise_email(email: str) -> str:
    return email.strip().lower()


class Email(Text):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, validate=validate.Email(), **kwargs)

    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> str:
        email = normalise_email(super()._deserialize(value, attr, data, **kwargs))
        if not email.isprintable():
            raise ValidationError("Must not contain control characters.")
        return email


class Name(Text):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_length=1, max_length=100, **kwargs)

    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        name = unicodedata.normalize("NFC", " ".join(text.split()))
        # Operators read names in a terminal, where a control character could rewrite the output.
        if not name.isprintable() or not any(character.isalpha() for character in name):
            raise ValidationError("Must contain a letter and no control characters.")
        return name


class Mobile(Text):
    """A New Zealand mobile in any usual notation, loaded as E.164."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=32, **kwargs)

    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> str:
        refusal = ValidationError("Not a New Zealand mobile number.")
        try:
            number = phonenumbers.parse(super()._deserialize(value, attr, data, **kwargs), "NZ")
        except phonenumbers.NumberParseException as error:
            raise refusal from error
        is_mobile = phonenumbers.number_type(number) == phonenumbers.PhoneNumberType.MOBILE
        if not is_mobile or not phonenumbers.is_valid_number_for_region(number, "NZ"):
            raise refusal
        return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


class BirthDate(fields.Date):
    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> date:
        dob = super()._deserialize(value, attr, data, **kwargs)
        if dob < EARLIEST_DOB:
            raise ValidationError(f"Must not be before {EARLIEST_DOB}.")
        return dob


class CurrentPassword(Text):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_PASSWORD_LENGTH, load_only=True, **kwargs)


class NewPassword(CurrentPassword):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_length=MIN_PASSWORD_LENGTH, **kwargs)


class CredentialsSchema(ApiSchema):
    email = Email(required=True)
    password = CurrentPassword(required=True)


class RegistrationSchema(ApiSchema):
    email = Email(required=True)
    password = NewPassword(required=True)
    name = Name(required=True)
    dob = BirthDate(required=True)
    mobile = Mobile(required=True)
    accepted_terms = fields.Boolean(required=True, validate=validate.Equal(True))


class ResetRequestSchema(ApiSchema):
    email = Email(required=True)


class PasswordResetSchema(ApiSchema):
    email = Email(required=True)
    code = fields.String(required=True, validate=validate.Regexp(f"^[0-9]{{{RESET_CODE_LENGTH}}}$"))
    new_password = NewPassword(required=True)


class PasswordChangeSchema(ApiSchema):
    password = CurrentPassword(required=True)
    new_password = NewPassword(required=True)


class ProfileChangeSchema(ApiSchema):
    name = Name()
    dob = BirthDate()
    mobile = Mobile()


class IdentityDocumentSchema(ApiSchema):
    document = Upload(required=True)


class WeeklyLimitSchema(ApiSchema):
    amount_cents = fields.Integer(required=True, strict=True, validate=validate.Range(min=0))


class SelfExclusionSchema(ApiSchema):
    months = fields.Integer(
        required=True, strict=True, validate=validate.OneOf(SELF_EXCLUSION_MONTHS)
    )


class ClosureRequestSchema(ApiSchema):
    password = CurrentPassword(required=True)


class ClosureBlockersSchema(ApiSchema):
    can_close = fields.Boolean(required=True)
    balance_cents = fields.Integer(required=True)
    active_ticket_count = fields.Integer(required=True)
    pending_transaction_count = fields.Integer(required=True)
    unclaimed_prize_count = fields.Integer(required=True)
    unfinished_play_count = fields.Integer(required=True)


class PendingLimitSchema(ApiSchema):
    amount_cents = fields.Integer(required=True)
    effective_at = fields.DateTime(required=True)


class PlayerSchema(ApiSchema):
    id = Id(required=True)
    email = fields.String(required=True)
    name = fields.String(required=True)
    dob = fields.Date(required=True)
    mobile = fields.String(required=True)
    verified = fields.Boolean(required=True)
    identity_status = fields.Enum(IdentityStatus, by_value=True, required=True)
    identity_rejection_reason = fields.Enum(
        RejectionReason, by_value=True, required=True, allow_none=True
    )
    status = fields.Enum(PlayerStatus, by_value=True, required=True)
    weekly_spend_limit = fields.Integer(required=True)
    max_weekly_spend_limit = fields.Integer(required=True)
    pending_weekly_spend_limit = fields.Nested(PendingLimitSchema, required=True, allow_none=True)
    self_excluded_until = fields.DateTime(required=True, allow_none=True)
    created_at = fields.DateTime(required=True)
    unread_notification_count = fields.Function(
        lambda player: count_unread(player.id), required=True, metadata={"type": "integer"}
    )

    def get_attribute(self, obj: Player, attr: str, default: Any) -> Any:
        match attr:
            case "status":
                return obj.get_status(get_current_time())
            case "weekly_spend_limit":
                return obj.get_weekly_limit_cents(get_current_time())
            case "max_weekly_spend_limit":
                return get_settings().max_weekly_limit_cents
            case "pending_weekly_spend_limit":
                return _describe_pending_limit(obj)
        return super().get_attribute(obj, attr, default)


def _describe_pending_limit(player: Player) -> dict[str, Any] | None:
    effective_at = player.pending_weekly_limit_at
    if effective_at is None or effective_at <= get_current_time():
        return None
    return {"amount_cents": player.pending_weekly_limit_cents, "effective_at": effective_at}


class SignedInSchema(ApiSchema):
    token = fields.String(required=True)
    player = fields.Nested(PlayerSchema, required=True)
