"""Turns every failure into `{ code, message, details }`."""

import logging
import time
from typing import Any

from flask import Flask, Response, jsonify, request
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from fantail.api.rate_limits import limiter
from fantail.errors import InvalidFieldsError, ServiceError
from fantail.games.rules import GameRuleError

logger = logging.getLogger(__name__)

_HTTP_ERROR_CODES = {413: "body_too_large", 429: "rate_limited", 500: "internal_error"}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ServiceError, _render_service_error)
    app.register_error_handler(GameRuleError, _render_game_rule_error)
    app.register_error_handler(HTTPException, _render_http_error)
    app.register_error_handler(OperationalError, _render_database_error)
    app.register_error_handler(PoolTimeoutError, _render_database_error)


def _render_service_error(error: ServiceError) -> Response:
    response = jsonify(code=error.code, message=error.message, details=error.details)
    response.status_code = error.status
    return response


def _render_game_rule_error(error: GameRuleError) -> Response:
    return _render_service_error(InvalidFieldsError({error.field: [error.message]}))


def _render_database_error(error: Exception) -> Response:
    logger.error("Database request failed", exc_info=error)
    message = "The database is unavailable. Repeat the request with the same Idempotency-Key."
    return _render_service_error(ServiceError(503, "service_unavailable", message))


def _render_http_error(error: HTTPException) -> Response:
    # webargs attaches its messages, keyed by request location, to a 422.
    messages_by_location = getattr(error, "data", {}).get("messages")
    if messages_by_location:
        (messages,) = messages_by_location.values()
        return _render_service_error(InvalidFieldsError(_flatten_messages(messages)))

    status = error.code or 500
    code = _HTTP_ERROR_CODES.get(status, error.name.lower().replace(" ", "_"))
    message = str(error.description)
    if status == 413:
        message = f"The body exceeds the limit of {request.max_content_length} bytes."
    details = {}
    if status == 429 and limiter.current_limit is not None:
        details["retryAfterSeconds"] = max(1, limiter.current_limit.reset_at - int(time.time()))
    response = _render_service_error(ServiceError(status, code, message, details))
    response.headers.extend(item for item in error.get_headers() if item[0] != "Content-Type")
    return response


def _flatten_messages(messages: Any, path: str = "") -> dict[str, list[str]]:
    if not isinstance(messages, dict):
        return {path or "body": [str(message) for message in messages]}
    flattened = {}
    for key, nested in messages.items():
        nested_path = path if key == "_schema" else f"{path}.{key}".lstrip(".")
        flattened.update(_flatten_messages(nested, nested_path))
    return flattened
