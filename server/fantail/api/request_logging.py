"""One JSON log line for each request, and a request id on every line logged during it."""

import logging
import re
import secrets
import time

from flask import Flask, Response, g, has_request_context, request
from pythonjsonlogger.json import JsonFormatter

REQUEST_ID_HEADER = "X-Request-ID"
_REQUEST_ID_PATTERN = re.compile("[A-Za-z0-9._-]{1,64}")

logger = logging.getLogger("fantail.requests")


def configure_json_logging(level: str) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter("%(levelname)s %(name)s %(message)s", timestamp=True))
    handler.addFilter(_attach_request_id)
    logging.basicConfig(level=level, handlers=[handler])
    # Celery reports every task at INFO, and the tick starts several every few seconds.
    logging.getLogger("celery").setLevel(logging.WARNING)


def register_request_logging(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_log_request)


def _attach_request_id(record: logging.LogRecord) -> bool:
    if has_request_context():
        record.request_id = g.get("request_id")
    return True


def _start_request() -> None:
    proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
    is_usable = _REQUEST_ID_PATTERN.fullmatch(proxy_request_id)
    g.request_id = proxy_request_id if is_usable else secrets.token_hex(8)
    g.request_start_seconds = time.perf_counter()


def _log_request(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    # The route pattern is logged instead of the path, which can hold a serial or a key.
    logger.info(
        "request",
        extra={
            "method": request.method,
            "route": request.url_rule and request.url_rule.rule,
            "status": response.status_code,
            "duration_ms": round((time.perf_counter() - g.request_start_seconds) * 1000, 1),
            "client_address": request.remote_addr,
            "player_id": g.get("player_id"),
        },
    )
    return response
