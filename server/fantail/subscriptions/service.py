"""Creating, pausing, resuming and cancelling subscriptions."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import time

from sqlalchemy import select

from fantail.database import get_session
from fantail.errors import InvalidFieldsError, NotFoundError, ServiceError
from fantail.games.lines import Line, validate_lines
from fantail.games.rules import GAME_RULES, GameCode
from fantail.live_events import queue_refresh
from fantail.services import get_current_time
from fantail.subscriptions.draw_calendar import find_first_draw
from fantail.subscriptions.messages import notify_self_exclusion
from fantail.subscriptions.models import Frequency, Refusal, Subscription, SubscriptionStatus
from fantail.wallet.service import lock_wallet, validate_eligibility

MAX_SUBSCRIPTION_COUNT = 20


@dataclass(frozen=True)
class SubscriptionPlan:
    game: GameCode
    lines: list[Line]
    with_bonus: bool = False
    frequency: Frequency = Frequency.EVERY_DRAW
    weekday: str | None = None
    close_time: time | None = None


def create_subscription(player_id: int, plan: SubscriptionPlan) -> Subscription:
    """Start with the next draw to open. No money moves until then."""
    validate_lines(plan.game, plan.lines, plan.with_bonus)
    weekday, close_time = _resolve_weekly_draw(plan)
    now = get_current_time()
    _, player = lock_wallet(player_id)
    validate_eligibility(player, now)

    subscription = Subscription(
        player_id=player_id,
        game=plan.game,
        lines=plan.lines,
        with_bonus=plan.with_bonus,
        frequency=plan.frequency,
        weekday=weekday,
        close_time=close_time,
        created_at=now,
    )
    _validate_addition(subscription, _list_uncancelled(player_id))
    _activate(subscription)
    get_session().add(subscription)
    get_session().flush()
    queue_refresh(["subscriptions"], player_id)
    return subscription


def _resolve_weekly_draw(plan: SubscriptionPlan) -> tuple[str | None, time | None]:
    """Return the plan's weekday and close time. A game with one close time needs only the day."""
    if plan.frequency == Frequency.EVERY_DRAW:
        if plan.weekday is not None or plan.close_time is not None:
            message = "weekday and closeTime apply only when frequency is weekly."
            raise InvalidFieldsError({"frequency": [message]})
        return None, None

    schedule = GAME_RULES[plan.game].schedule
    if plan.weekday not in schedule.draw_days:
        raise InvalidFieldsError({"weekday": [f"Expected one of {', '.join(schedule.draw_days)}."]})
    if plan.close_time is None and len(schedule.close_times) == 1:
        return plan.weekday, schedule.close_times[0]
    if plan.close_time not in schedule.close_times:
        choices = ", ".join(f"{close_time:%H:%M}" for close_time in schedule.close_times)
        raise InvalidFieldsError({"closeTime": [f"Expected one of {choices}."]})
    return plan.weekday, plan.close_time


def _validate_addition(subscription: Subscription, others: Sequence[Subscription]) -> None:
    # Refusing an equal subscription keeps a repeated request from doubling every later charge.
    for other in others:
        if _get_terms(other) == _get_terms(subscription):
            message = f"Subscription {other.id} has the same lines and draws."
            raise ServiceError(
                409, "subscription_exists", message, {"subscriptionId": str(other.id)}
            )
    if len(others) >= MAX_SUBSCRIPTION_COUNT:
        message = f"A player has at most {MAX_SUBSCRIPTION_COUNT} subscriptions."
        details = {"maxCount": MAX_SUBSCRIPTION_COUNT}
        raise ServiceError(409, "subscription_limit_reached", message, details)


def _get_terms(subscription: Subscription) -> tuple[object, ...]:
    return subscription.game, subscription.lines, subscription.weekday, subscription.close_time


def _activate(subscription: Subscription) -> None:
    draw = find_first_draw(subscription.game, subscription.weekday, subscription.close_time)
    subscription.set_state(SubscriptionStatus.ACTIVE, draw.number)


def get_subscription(player_id: int, subscription_id: int) -> Subscription:
    statement = select(Subscription).filter_by(id=subscription_id, player_id=player_id)
    subscription = get_session().scalar(statement.execution_options(populate_existing=True))
    if subscription is None:
        raise NotFoundError("subscription", subscription_id)
    return subscription


def pause_subscription(player_id: int, subscription_id: int) -> Subscription:
    """Stop buying. A ticket that is already bought stays in its draw."""
    lock_wallet(player_id)
    subscription = _get_uncancelled(player_id, subscription_id)
    if subscription.status != SubscriptionStatus.PAUSED:
        subscription.set_state(SubscriptionStatus.PAUSED, None)
        queue_refresh(["subscriptions"], player_id)
    return subscription


def resume_subscription(player_id: int, subscription_id: int) -> Subscription:
    """Buy again from the next draw to open."""
    _, player = lock_wallet(player_id)
    subscription = _get_uncancelled(player_id, subscription_id)
    validate_eligibility(player, get_current_time())
    if subscription.status == SubscriptionStatus.PAUSED:
        _activate(subscription)
        queue_refresh(["subscriptions"], player_id)
    return subscription


def cancel_subscription(player_id: int, subscription_id: int) -> Subscription:
    lock_wallet(player_id)
    subscription = get_subscription(player_id, subscription_id)
    subscription.set_state(SubscriptionStatus.CANCELLED, None)
    queue_refresh(["subscriptions"], player_id)
    return subscription


def cancel_player_subscriptions(player_id: int) -> None:
    """Cancel all of a player's subscriptions. The caller holds the wallet lock."""
    for subscription in _list_uncancelled(player_id):
        subscription.set_state(SubscriptionStatus.CANCELLED, None)
    queue_refresh(["subscriptions"], player_id)


def pause_for_self_exclusion(player_id: int) -> None:
    """Pause all of a player's subscriptions and say so. The caller holds the wallet lock."""
    running_subscriptions = [
        subscription
        for subscription in _list_uncancelled(player_id)
        if subscription.status != SubscriptionStatus.PAUSED
    ]
    for subscription in running_subscriptions:
        subscription.set_state(SubscriptionStatus.PAUSED, None, Refusal.SELF_EXCLUDED)
    if running_subscriptions:
        notify_self_exclusion(player_id)
        queue_refresh(["subscriptions"], player_id)


def _get_uncancelled(player_id: int, subscription_id: int) -> Subscription:
    subscription = get_subscription(player_id, subscription_id)
    if subscription.status == SubscriptionStatus.CANCELLED:
        message = f"Subscription {subscription_id} is cancelled."
        raise ServiceError(409, "subscription_cancelled", message)
    return subscription


def _list_uncancelled(player_id: int) -> Sequence[Subscription]:
    statement = select(Subscription).where(
        Subscription.player_id == player_id, Subscription.status != SubscriptionStatus.CANCELLED
    )
    return get_session().scalars(statement.execution_options(populate_existing=True)).all()
