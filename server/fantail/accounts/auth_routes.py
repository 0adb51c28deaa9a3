from typing import Any

from flask import g

from fantail.accounts import password_reset, passwords, rate_limits, service, sessions
from fantail.accounts.hashing import hash_password
from fantail.accounts.models import Player
from fantail.accounts.schemas import (
    CredentialsSchema,
    PasswordResetSchema,
    RegistrationSchema,
    ResetRequestSchema,
    SignedInSchema,
)
from fantail.accounts.tasks import queue_reset_code
from fantail.api.auth import require_player
from fantail.api.blueprint import Blueprint
from fantail.database import get_session

blueprint = Blueprint("auth", __name__, description="Registration, sign-in and password reset")


@blueprint.post("/auth/register")
@blueprint.arguments(RegistrationSchema)
@blueprint.response(201, SignedInSchema)
@rate_limits.limit_sign_in_by_address
def register_player(body: dict[str, Any]) -> dict[str, Any]:
    """Create an account and sign in. Refused with 403 `under_age` or 409 `email_taken`."""
    password_hash = hash_password(body["password"])
    return _start_session(
        service.register_player(
            body["email"], password_hash, body["name"], body["dob"], body["mobile"]
        )
    )


@blueprint.post("/auth/login")
@blueprint.arguments(CredentialsSchema, as_kwargs=True)
@blueprint.response(200, SignedInSchema)
@rate_limits.limit_sign_in_by_address
@rate_limits.limit_passwords_by_email
def sign_in(email: str, password: str) -> dict[str, Any]:
    """Sign in. Refused with 401 `invalid_credentials` or 429 `rate_limited`."""
    signed_in = _start_session(passwords.authenticate_player(email, password))
    rate_limits.clear_password_attempts()
    return signed_in


@blueprint.post("/auth/logout")
@require_player
@blueprint.response(204)
def sign_out(player_id: int) -> None:
    """Revoke the request's token, and with it the device's push token."""
    sessions.revoke_session(g.session_id)
    get_session().commit()


@blueprint.post("/auth/password-reset")
@blueprint.arguments(ResetRequestSchema, as_kwargs=True)
@blueprint.response(204)
@rate_limits.limit_resets_by_address
@rate_limits.limit_resets_by_email
def request_reset_code(email: str) -> None:
    """Email a reset code. The response is the same for an address with no account."""
    queue_reset_code(email)


@blueprint.post("/auth/password-reset/confirm")
@blueprint.arguments(PasswordResetSchema, as_kwargs=True)
@blueprint.response(200, SignedInSchema)
@rate_limits.limit_resets_by_address
def reset_password(email: str, code: str, new_password: str) -> dict[str, Any]:
    """Set the password, revoke all sessions and sign in. Refused with 403 `invalid_reset_code`."""
    return _start_session(password_reset.reset_password(email, code, new_password))


def _start_session(player: Player) -> dict[str, Any]:
    token = sessions.create_session_token(player.id)
    get_session().commit()
    return {"token": token, "player": player}
