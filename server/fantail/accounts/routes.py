from collections.abc import Callable
from functools import wraps
from typing import Any

from flask import g, request

from fantail.accounts import closure, identity, passwords, safer_play, schemas, service
from fantail.accounts.models import Player
from fantail.accounts.rate_limits import limit_identity_uploads
from fantail.accounts.reauthentication import reauthenticate_player
from fantail.api.auth import require_player
from fantail.api.blueprint import Blueprint
from fantail.database import get_session
from fantail.services import get_settings

blueprint = Blueprint("accounts", __name__, description="The profile, identity and safer play")


def allow_document_upload(view: Callable[..., Any]) -> Callable[..., Any]:
    @wraps(view)
    def prepare_upload(*args: Any, **kwargs: Any) -> Any:
        request.max_content_length = get_settings().max_identity_document_bytes
        # A slow upload must not hold the connection that checked its token.
        get_session().commit()
        return view(*args, **kwargs)

    return prepare_upload


@blueprint.get("/me")
@require_player
@blueprint.response(200, schemas.PlayerSchema)
def get_player(player_id: int) -> Player:
    """Get the signed-in player."""
    return service.get_player(player_id)


@blueprint.patch("/me")
@require_player
@blueprint.arguments(schemas.ProfileChangeSchema)
@blueprint.response(200, schemas.PlayerSchema)
def update_profile(body: dict[str, Any], player_id: int) -> Player:
    """Edit the profile. Refused with 409 `identity_locked` or 403 `under_age`."""
    player = service.update_profile(player_id, **body)
    get_session().commit()
    return player


@blueprint.put("/me/email")
@require_player
@blueprint.arguments(schemas.CredentialsSchema, as_kwargs=True)
@blueprint.response(200, schemas.PlayerSchema)
def change_email(player_id: int, email: str, password: str) -> Player:
    """Change the email. Refused with 403 `wrong_password` or 409 `email_taken`."""
    reauthenticate_player(player_id, password)
    player = service.change_email(player_id, email)
    get_session().commit()
    return player


@blueprint.put("/me/password")
@require_player
@blueprint.arguments(schemas.PasswordChangeSchema, as_kwargs=True)
@blueprint.response(204)
def change_password(player_id: int, password: str, new_password: str) -> None:
    """Change the password and revoke every other session. Refused with 403 `wrong_password`."""
    reauthenticate_player(player_id, password)
    passwords.change_password(player_id, new_password, g.session_id)
    get_session().commit()


@blueprint.post("/me/identity-document")
@require_player
@limit_identity_uploads
@allow_document_upload
@blueprint.arguments(schemas.IdentityDocumentSchema, location="files")
@blueprint.response(200, schemas.PlayerSchema)
def submit_identity_document(files: dict[str, Any], player_id: int) -> Player:
    """Send a JPEG or PNG of an ID for review.

    Refused with 413 `body_too_large`, 415 `unsupported_document` or 409 `already_verified`.
    """
    player = identity.submit_document(player_id, files["document"])
    get_session().commit()
    return player


@blueprint.put("/me/weekly-limit")
@require_player
@blueprint.arguments(schemas.WeeklyLimitSchema, as_kwargs=True)
@blueprint.response(200, schemas.PlayerSchema)
def set_weekly_limit(player_id: int, amount_cents: int) -> Player:
    """Set the weekly limit. A decrease applies at once, an increase after 24 hours."""
    player = safer_play.set_weekly_limit(player_id, amount_cents)
    get_session().commit()
    return player


@blueprint.post("/me/self-exclusion")
@require_player
@blueprint.arguments(schemas.SelfExclusionSchema, as_kwargs=True)
@blueprint.response(200, schemas.PlayerSchema)
def start_self_exclusion(player_id: int, months: int) -> Player:
    """Start or extend a self-exclusion. Refused with 409 `exclusion_not_extended`."""
    player = safer_play.start_self_exclusion(player_id, months)
    get_session().commit()
    return player


@blueprint.get("/me/closure")
@require_player
@blueprint.response(200, schemas.ClosureBlockersSchema)
def get_closure_blockers(player_id: int) -> closure.ClosureBlockers:
    """Get what prevents closing the account."""
    return closure.find_closure_blockers(player_id)


@blueprint.post("/me/closure")
@require_player
@blueprint.arguments(schemas.ClosureRequestSchema, as_kwargs=True)
@blueprint.response(204)
def close_account(player_id: int, password: str) -> None:
    """Close the account. Refused with 403 `wrong_password` or 409 `account_not_closable`."""
    reauthenticate_player(player_id, password)
    closure.close_account(player_id)
    get_session().commit()
