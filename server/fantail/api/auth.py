"""Route decorators that check the bearer header."""

from collections.abc import Callable
from functools import wraps
from typing import Any, cast

from flask import g, request

from fantail.accounts.sessions import find_session
from fantail.api.blueprint import Blueprint
from fantail.errors import ServiceError
from fantail.terminal.keys import find_terminal

View = Callable[..., Any]


def require_player(view: View) -> View:
    """Pass `player_id` to the view as a keyword, and set `g.player_id` and `g.session_id`."""

    @wraps(view)
    def authenticate_player(*args: Any, **kwargs: Any) -> Any:
        player_session = find_session(_get_bearer_token())
        if player_session is None:
            raise ServiceError(401, "unauthorized", "The token is invalid, expired or revoked.")
        g.session_id, g.player_id = player_session
        return view(*args, player_id=player_session.player_id, **kwargs)

    return cast(View, Blueprint.doc(security=[{"playerToken": []}])(authenticate_player))


def require_terminal(view: View) -> View:
    """Pass `terminal` to the view as a keyword, and set `g.terminal_id`."""

    @wraps(view)
    def authenticate_terminal(*args: Any, **kwargs: Any) -> Any:
        terminal = find_terminal(_get_bearer_token())
        if terminal is None:
            raise ServiceError(401, "unauthorized", "The terminal key is invalid or revoked.")
        g.terminal_id = terminal.id
        return view(*args, terminal=terminal, **kwargs)

    return cast(View, Blueprint.doc(security=[{"terminalKey": []}])(authenticate_terminal))


def _get_bearer_token() -> str:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise ServiceError(401, "unauthorized", "The Authorization header has no bearer token.")
    return authorization.token
