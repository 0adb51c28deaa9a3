"""Buying and revealing instant plays."""

from secrets import SystemRandom

from fantail.database import get_session
from fantail.games.schedule import calculate_claim_deadline
from fantail.idempotency.models import KeyOwner, Operation
from fantail.idempotency.service import reserve_key
from fantail.instant.games import INSTANT_GAMES, InstantGame, InstantGameId
from fantail.instant.models import InstantPlay
from fantail.instant.outcomes import generate_outcome, pick_prize
from fantail.instant.queries import get_play
from fantail.live_events import queue_refresh
from fantail.location.service import LocationFix, validate_location_fix
from fantail.services import get_current_time, get_settings
from fantail.wallet.models import TransactionType
from fantail.wallet.service import debit_wallet, get_transaction_by_key, post_transaction

SECURE_RANDOM = SystemRandom()


def purchase_play(
    player_id: int, game_id: InstantGameId, location: LocationFix, idempotency_key: str
) -> InstantPlay:
    """A repeated key returns the first play before any other check."""
    if not reserve_key(
        KeyOwner.PLAYER, player_id, idempotency_key, Operation.INSTANT_PLAY, game_id
    ):
        return get_play(player_id, int(get_transaction_by_key(player_id, idempotency_key).ref))
    validate_location_fix(location)
    game = INSTANT_GAMES[game_id]
    return issue_play(player_id, game, pick_prize(game, SECURE_RANDOM), idempotency_key)


def issue_play(
    player_id: int, game: InstantGame, prize_cents: int, idempotency_key: str | None
) -> InstantPlay:
    """Record the play, debit its price and credit its prize. After a refusal, roll back."""
    now, settings = get_current_time(), get_settings()
    play = InstantPlay(
        player_id=player_id,
        game_id=game.id,
        stake_cents=game.price_cents,
        outcome=generate_outcome(game, prize_cents, SECURE_RANDOM),
        prize_cents=prize_cents,
        at=now,
    )
    if prize_cents > settings.automatic_prize_limit_cents:
        play.claim_by = calculate_claim_deadline(now, settings.claim_period_months)
    elif prize_cents > 0:
        play.paid_at = now
    get_session().add(play)
    get_session().flush()

    ref, details = str(play.id), {"source": "instant", "game_name": game.name}
    # The debit comes first, so that a prize cannot fund its own play.
    debit_wallet(
        player_id, game.price_cents, ref=ref, details=details, idempotency_key=idempotency_key
    )
    if play.paid_at is not None:
        post_transaction(player_id, TransactionType.PRIZE, prize_cents, ref=ref, details=details)
    return play


def reveal_play(player_id: int, play_id: int) -> InstantPlay:
    play = get_play(player_id, play_id)
    if play.revealed_at is None:
        play.revealed_at = get_current_time()
        queue_refresh(["instant", "wallet"], player_id)
    return play
