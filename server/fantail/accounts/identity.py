"""The ID photo and its review."""

import os
from collections.abc import Sequence
from pathlib import Path

from PIL import Image
from sqlalchemy import func, select
from werkzeug.datastructures import FileStorage

from fantail.accounts.models import Player, RejectionReason
from fantail.accounts.service import lock_open_player
from fantail.database import get_session
from fantail.errors import ServiceError
from fantail.notifications.models import NotificationKind
from fantail.notifications.service import add_notification
from fantail.services import get_current_time, get_settings


def submit_document(player_id: int, document: FileStorage) -> Player:
    """Store `document` for review, in place of any earlier one. Its filename is ignored."""
    suffix = _detect_image_suffix(document)
    player = lock_open_player(player_id)
    if player.verified:
        raise ServiceError(409, "already_verified", "The player's identity is verified.")
    delete_document(player)
    player.identity_document_name = f"{player.id}{suffix}"
    player.identity_submitted_at = get_current_time()
    player.identity_rejection_reason = None

    path = get_document_path(player.identity_document_name)
    path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    with os.fdopen(os.open(path, os.O_WRONLY | os.O_CREAT | os.O_TRUNC, 0o600), "wb") as file:
        document.save(file)
    return player


def _detect_image_suffix(document: FileStorage) -> str:
    try:
        image = Image.open(document.stream, formats=["JPEG", "PNG"])
        image.verify()
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        message = "document is not a JPEG or PNG image."
        raise ServiceError(415, "unsupported_document", message) from error
    document.stream.seek(0)
    return ".png" if image.format == "PNG" else ".jpg"


def get_document_path(document_name: str) -> Path:
    return get_settings().identity_document_directory / document_name


def delete_document(player: Player) -> None:
    """Delete the file before the commit, so that a crash cannot leave a photo with no row."""
    if player.identity_document_name is not None:
        get_document_path(player.identity_document_name).unlink(missing_ok=True)
    player.identity_document_name = None


def verify_identity(player_id: int, *, require_document: bool = True) -> None:
    player = lock_open_player(player_id)
    if player.verified:
        raise ServiceError(409, "already_verified", f"Player {player_id} is already verified.")
    if require_document and player.identity_document_name is None:
        raise ServiceError(409, "no_document", f"Player {player_id} has no document in review.")
    delete_document(player)
    player.verified = True
    player.identity_rejection_reason = None
    add_notification(
        player_id, NotificationKind.IDENTITY, "You’re verified", "We’ve checked your identity."
    )


def reject_identity(player_id: int, reason: RejectionReason) -> None:
    """Reject the document in review, or revoke a verification."""
    player = lock_open_player(player_id)
    if not player.verified and player.identity_document_name is None:
        raise ServiceError(409, "no_document", f"Player {player_id} has no document in review.")
    delete_document(player)
    player.verified = False
    player.identity_rejection_reason = reason
    add_notification(
        player_id,
        NotificationKind.IDENTITY,
        "We couldn’t verify your ID",
        "See why, and send another photo.",
    )


def list_players_in_review() -> Sequence[Player]:
    statement = select(Player).where(Player.identity_document_name.is_not(None))
    return get_session().scalars(statement.order_by(Player.identity_submitted_at)).all()


def list_possible_duplicates(player: Player) -> Sequence[Player]:
    """Return the other accounts with the same date of birth and the same name or mobile."""
    statement = select(Player).where(
        Player.id != player.id,
        Player.dob == player.dob,
        (func.lower(Player.name) == func.lower(player.name)) | (Player.mobile == player.mobile),
    )
    return get_session().scalars(statement.order_by(Player.id)).all()
