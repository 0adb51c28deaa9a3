"""A short cache, with ETags, for responses that are the same for everyone."""

from collections.abc import Callable
from functools import wraps
from typing import Any

from cachetools import TTLCache
from flask import Flask, Response, current_app, request
from werkzeug.http import generate_etag

from fantail.settings import Settings

MAX_CACHED_RESPONSE_COUNT = 256


def configure_public_cache(app: Flask, settings: Settings) -> None:
    app.extensions["public_cache"] = TTLCache(
        MAX_CACHED_RESPONSE_COUNT, settings.public_cache_seconds
    )


def cache_publicly(view: Callable[..., Response]) -> Callable[..., Response]:
    """Serve `view`'s JSON from memory, and answer 304 to a matching If-None-Match."""

    @wraps(view)
    def serve_cached_response(**path_arguments: Any) -> Response:
        cache = current_app.extensions["public_cache"]
        cache_key = (request.path, request.query_string)
        entry = cache.get(cache_key)
        if entry is None:
            body = view(**path_arguments).get_data()
            entry = cache[cache_key] = (body, generate_etag(body))

        body, etag = entry
        headers = {"ETag": f'"{etag}"', "Cache-Control": "no-cache"}
        if request.if_none_match.contains_weak(etag):
            return Response(status=304, headers=headers)
        return Response(body, headers=headers, content_type="application/json")

    return serve_cached_response
