"""Checks responses against the committed OpenAPI file."""

import schemathesis

from dev.settings import SERVER_DIRECTORY

api_schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")


def validate_response(response):
    operation = api_schema.find_operation_by_path(response.request.method, response.request.path)
    if operation is not None and response.is_json and response.data:
        operation.validate_response(response)
