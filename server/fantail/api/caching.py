"""A short cache, with ETags, for responses that are the same for everyone."""

from collections.abc import Callable
from functools import wraps
from threading import Condition
from typing import Any

from cachetools import TTLCache, cached
from flask import Flask, Response, current_app, request
from werkzeug.http import generate_etag

from fantail.settings import Settings

MAX_CACHED_RESPONSE_COUNT = 256


def configure_public_cache(app: Flask, settings: Settings) -> None:
    # The condition makes concurrent requests wait for one rendering instead of repeating it.
    app.extensions["render_cached_view"] = cached(
        TTLCache(MAX_CACHED_RESPONSE_COUNT, settings.public_cache_seconds),
        key=lambda *_: (request.path, request.query_string),
        condition=Condition(),
    )(_render_view)


def cache_publicly(view: Callable[..., Response]) -> Callable[..., Response]:
    """Serve `view`'s JSON from memory, and answer 304 to a matching If-None-Match."""

    @wraps(view)
    def serve_cached_response(**path_arguments: Any) -> Response:
        body, etag = current_app.extensions["render_cached_view"](view, path_arguments)
        headers = {"ETag": f'"{etag}"', "Cache-Control": "no-cache"}
        if request.if_none_match.contains_weak(etag):
            return Response(status=304, headers=headers)
        return Response(body, headers=headers, content_type="application/json")

    return serve_cached_response


def _render_view(view: Callable[..., Response], arguments: dict[str, Any]) -> tuple[bytes, str]:
    body = view(**arguments).get_data()
    return body, generate_etag(body)
