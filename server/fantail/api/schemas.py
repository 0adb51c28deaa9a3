"""The base schema and shared fields. Attributes are snake_case and their JSON keys camelCase."""

import re
from typing import Any

from marshmallow import Schema, ValidationError, fields, validate

ID_PATTERN = "[1-9][0-9]{0,17}"
MAX_PAGE_SIZE = 100


class ApiSchema(Schema):
    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        first_word, *other_words = (field_obj.data_key or field_name).split("_")
        field_obj.data_key = first_word + "".join(word.title() for word in other_words)


class Text(fields.String):
    """Request text of bounded length, without the NUL character that PostgreSQL cannot store."""

    def __init__(self, *, max_length: int, min_length: int = 0, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self._max_length = max_length
        self.validators.append(validate.Length(min=min_length, max=max_length))

    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        # Validators run only after a subclass has normalised the text, which can be slow.
        if len(text) > self._max_length:
            raise ValidationError(f"Longer than maximum length {self._max_length}.")
        if "\0" in text:
            raise ValidationError("Must not contain U+0000.")
        return text


class Id(fields.String):
    """An integer key, which is a string in JSON."""

    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> Any:
        text = super()._deserialize(value, attr, data, **kwargs)
        if not re.fullmatch(ID_PATTERN, text):
            raise ValidationError("Not a valid id.")
        return int(text)


class PrebuiltList(fields.List[Any]):
    """A list whose items already have the JSON form that its inner schema documents."""

    def _serialize(self, value: Any, attr: Any, obj: Any, **kwargs: Any) -> Any:
        return value


class ErrorSchema(ApiSchema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    details = fields.Dict(required=True)


class PageQuerySchema(ApiSchema):
    cursor = Id(load_default=None, metadata={"description": "The previous page's nextCursor."})
    limit = fields.Integer(load_default=20, validate=validate.Range(1, MAX_PAGE_SIZE))


class PageSchema(ApiSchema):
    """The base of every list. A subclass declares `items` and dumps a `Page`."""

    next_cursor = Id(required=True, allow_none=True)
