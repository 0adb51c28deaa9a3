"""The JSON form of lines, for every schema that holds them."""

from typing import Any

from marshmallow import ValidationError, fields
from marshmallow.utils import get_value

from fantail.api.schemas import ApiSchema
from fantail.games.lines import Line
from fantail.games.rules import MAX_LINE_COUNT, GameCode


class LineSchema(ApiSchema):
    numbers = fields.List(fields.Integer(strict=True), required=True)
    bonus = fields.Integer(strict=True, allow_none=True)
    spots = fields.Integer(
        strict=True, allow_none=True, metadata={"description": "Keno only; derived from numbers."}
    )


class Lines(fields.List[Any]):
    """A list of `Line`. The object that is dumped also needs a `game`."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(fields.Nested(LineSchema), **kwargs)

    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> list[Any]:
        if isinstance(value, list) and len(value) > MAX_LINE_COUNT:
            raise ValidationError(
                f"Expected at most {MAX_LINE_COUNT} lines, received {len(value)}."
            )
        items: list[Any] = super()._deserialize(value, attr, data, **kwargs)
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
