"""The JSON form of lines, for every schema that holds them."""

from typing import Annotated, Any, NotRequired

import pydantic
from marshmallow import ValidationError, fields
from marshmallow.exceptions import SCHEMA
from marshmallow.utils import get_value
from pydantic import ConfigDict, Field, TypeAdapter
from typing_extensions import TypedDict

from fantail.api.schemas import ApiSchema
from fantail.games.lines import Line
from fantail.games.rules import MAX_LINE_COUNT, GameCode


class LineSchema(ApiSchema):
    numbers = fields.List(fields.Integer(strict=True), required=True)
    bonus = fields.Integer(strict=True, allow_none=True)
    spots = fields.Integer(
        strict=True, allow_none=True, metadata={"description": "Keno only; derived from numbers."}
    )


class _LineInput(TypedDict):
    numbers: list[int]
    bonus: NotRequired[int | None]
    spots: NotRequired[int | None]


# LineSchema documents the shape. Loading ten lines through it costs a quarter of a purchase's CPU.
_line_inputs = TypeAdapter(
    Annotated[list[_LineInput], Field(max_length=MAX_LINE_COUNT)],
    config=ConfigDict(strict=True, extra="forbid"),
)


class Lines(fields.List[Any]):
    """A list of `Line`. The object that is dumped also needs a `game`."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(fields.Nested(LineSchema), **kwargs)

    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> list[Any]:
        try:
            items: list[_LineInput] = _line_inputs.validate_python(value)
        except pydantic.ValidationError as error:
            first_error = error.errors()[0]
            path = ".".join(map(str, first_error["loc"])) or SCHEMA
            raise ValidationError({path: [f"{first_error['msg']}."]}) from error
        return [Line(tuple(item["numbers"]), item.get("bonus")) for item in items]

    def _serialize(self, value: Any, attr: Any, obj: Any, **kwargs: Any) -> list[Any]:
        is_keno = get_value(obj, "game") == GameCode.KENO
        return [_format_line(line, is_keno) for line in value]


def _format_line(line: Line, is_keno: bool) -> dict[str, Any]:
    if is_keno:
        return {"numbers": line.numbers, "spots": len(line.numbers)}
    if line.bonus is None:
        return {"numbers": line.numbers}
    return {"numbers": line.numbers, "bonus": line.bonus}
