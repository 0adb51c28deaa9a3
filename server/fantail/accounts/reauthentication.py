"""The rate-limited password check of routes that need more than a token."""

from fantail.accounts.passwords import verify_password
from fantail.accounts.rate_limits import clear_password_attempts, limit_passwords_by_player
from fantail.accounts.service import get_player


@limit_passwords_by_player
def reauthenticate_player(player_id: int, password: str) -> None:
    """Raise 403 `wrong_password` or 429. It commits, so call it before any write or lock."""
    verify_password(get_player(player_id), password)
    clear_password_attempts()
