"""The blueprint class of every domain, and the path converters."""

from typing import Any

import flask_smorest
from flask import Request
from marshmallow import Schema
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import BadRequest
from werkzeug.routing import BaseConverter

from fantail.api.schemas import ID_PATTERN
from fantail.errors import ServiceError


class ArgumentsParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        # The app's JSON provider refuses NaN and lone surrogates, which webargs' own accepts.
        try:
            return req.get_json()
        except BadRequest as error:
            raise ServiceError(400, "invalid_json", "The body is not valid JSON.") from error


class Blueprint(flask_smorest.Blueprint):
    ARGUMENTS_PARSER = ArgumentsParser()

    def arguments(self, schema: type[Schema], **options: Any) -> Any:
        # Given a class, webargs would build the schema again for every request.
        return super().arguments(schema(), **options)


class IdConverter(BaseConverter):
    regex = ID_PATTERN

    def to_python(self, value: str) -> int:
        return int(value)


class DrawIdConverter(BaseConverter):
    regex = "[a-z]+-[0-9]+"
