from typing import Any

from flask import g

from fantail.accounts import service, sessions
from fantail.accounts.models import Player
from fantail.accounts.schemas import (
    CredentialsSchema,
    PlayerSchema,
    RegistrationSchema,
    SignedInSchema,
)
from fantail.api.auth import require_player
from fantail.api.blueprint import Blueprint
from fantail.database import get_session

blueprint = Blueprint("accounts", __name__, description="Registration, sign-in and the profile")


@blueprint.post("/auth/register")
@blueprint.arguments(RegistrationSchema)
@blueprint.response(201, SignedInSchema)
def register_player(body: dict[str, Any]) -> dict[str, Any]:
    """Create an account and sign in. Refused with 403 `under_age` or 409 `email_taken`."""
    password_hash = service.password_hasher.hash(body["password"])
    return _start_session(
        service.register_player(
            body["email"], password_hash, body["name"], body["dob"], body["mobile"]
        )
    )


@blueprint.post("/auth/login")
@blueprint.arguments(CredentialsSchema)
@blueprint.response(200, SignedInSchema)
def sign_in(body: dict[str, Any]) -> dict[str, Any]:
    """Sign in. Refused with 401 `invalid_credentials`."""
    return _start_session(service.authenticate_player(body["email"], body["password"]))


@blueprint.post("/auth/logout")
@require_player
@blueprint.response(204)
def sign_out(player_id: int) -> None:
    """Revoke the request's token."""
    sessions.revoke_session(g.session_id)
    get_session().commit()


@blueprint.get("/me")
@require_player
@blueprint.response(200, PlayerSchema)
def get_player(player_id: int) -> Player:
    """Get the signed-in player."""
    return service.get_player(player_id)


def _start_session(player: Player) -> dict[str, Any]:
    token = sessions.create_session_token(player.id)
    get_session().commit()
    return {"token": token, "player": player}
