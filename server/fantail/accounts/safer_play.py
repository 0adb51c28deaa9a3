"""The weekly spend limit and self-exclusion. `debit_wallet` enforces both."""

from datetime import timedelta

from dateutil.relativedelta import relativedelta

from fantail.accounts.models import Player
from fantail.accounts.service import lock_open_player
from fantail.errors import InvalidFieldsError, ServiceError
from fantail.games.schedule import NEW_ZEALAND
from fantail.live_events import queue_refresh
from fantail.services import get_current_time, get_settings
from fantail.subscriptions.service import pause_for_self_exclusion

LIMIT_INCREASE_DELAY = timedelta(hours=24)


def set_weekly_limit(player_id: int, amount_cents: int) -> Player:
    """Apply a decrease at once and delay an increase. Either replaces a pending increase."""
    max_cents = get_settings().max_weekly_limit_cents
    if amount_cents > max_cents:
        raise InvalidFieldsError({"amountCents": [f"Must be at most {max_cents}."]})
    player = lock_open_player(player_id)
    now = get_current_time()
    current_cents = player.get_weekly_limit_cents(now)
    player.weekly_limit_cents = min(amount_cents, current_cents)
    if amount_cents <= current_cents:
        player.pending_weekly_limit_cents = player.pending_weekly_limit_at = None
    elif amount_cents != player.pending_weekly_limit_cents:
        player.pending_weekly_limit_cents = amount_cents
        player.pending_weekly_limit_at = now + LIMIT_INCREASE_DELAY
    queue_refresh(["wallet"], player_id)
    return player


def start_self_exclusion(player_id: int, month_count: int) -> Player:
    """Exclude the player for `month_count` New Zealand calendar months from now."""
    player = lock_open_player(player_id)
    now = get_current_time()
    local_end = now.astimezone(NEW_ZEALAND) + relativedelta(months=month_count)
    end_time = local_end.astimezone(now.tzinfo)
    if player.self_excluded_until is not None and end_time < player.self_excluded_until:
        raise ServiceError(
            409,
            "exclusion_not_extended",
            f"months={month_count} ends before the current self-exclusion.",
            {"selfExcludedUntil": player.self_excluded_until},
        )
    player.self_excluded_until = end_time
    player.weekly_limit_cents = player.get_weekly_limit_cents(now)
    player.pending_weekly_limit_cents = player.pending_weekly_limit_at = None
    pause_for_self_exclusion(player_id)
    return player
