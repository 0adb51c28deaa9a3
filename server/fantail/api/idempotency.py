"""The Idempotency-Key header."""

import re
from functools import wraps
from typing import Any, cast

from flask import request

from fantail.api.auth import View
from fantail.api.blueprint import Blueprint
from fantail.errors import InvalidFieldsError

HEADER_NAME = "Idempotency-Key"
KEY_PATTERN = "^[A-Za-z0-9._:-]{1,128}$"

_HEADER_PARAMETER = {
    "name": HEADER_NAME,
    "in": "header",
    "required": True,
    "schema": {"type": "string", "pattern": KEY_PATTERN},
}


def validate_idempotency_key(key: str) -> str:
    if not re.fullmatch(KEY_PATTERN, key):
        message = "Expected 1 to 128 letters, digits, dots, underscores, colons or hyphens."
        raise InvalidFieldsError({HEADER_NAME: [message]})
    return key


def require_idempotency_key(view: View) -> View:
    """Pass the header's value to the view as the keyword `idempotency_key`."""

    @wraps(view)
    def read_idempotency_key(*args: Any, **kwargs: Any) -> Any:
        key = validate_idempotency_key(request.headers.get(HEADER_NAME, ""))
        return view(*args, idempotency_key=key, **kwargs)

    return cast(View, Blueprint.doc(parameters=[_HEADER_PARAMETER])(read_idempotency_key))
