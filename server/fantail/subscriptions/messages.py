"""What a player is told when a subscription does not buy."""

from fantail.draws.models import Draw
from fantail.games.rules import GAME_RULES
from fantail.money import format_cents
from fantail.notifications.models import NotificationKind
from fantail.notifications.service import add_notification
from fantail.notifications.wording import format_close_time
from fantail.subscriptions.models import Refusal, Subscription


def notify_refusal(subscription: Subscription, draw: Draw, refusal: Refusal) -> None:
    name = GAME_RULES[subscription.game].name
    cost = format_cents(subscription.cost_cents)
    close_time = format_close_time(draw.closes_at)
    kind = NotificationKind.SUBSCRIPTION_STOPPED
    title = f"Your {name} ticket wasn’t bought"

    if refusal == Refusal.INSUFFICIENT_FUNDS:
        kind = NotificationKind.INSUFFICIENT_FUNDS
        title = f"Not enough funds for your {name} subscription"
        body = f"Your ticket costs {cost}. If you top up before {close_time}, we’ll buy it for you."
    elif refusal == Refusal.WEEKLY_LIMIT_EXCEEDED:
        body = (
            f"At {cost}, it would take you over your weekly limit. "
            f"We’ll buy it only if it fits within your limit before {close_time}."
        )
    elif refusal == Refusal.UNVERIFIED:
        body = "We need to verify your identity before your subscription can buy tickets."
    else:
        body = f"Sales are on hold. We’ll buy it if they start again before {close_time}."
    add_notification(
        subscription.player_id,
        kind,
        title,
        body,
        ref=str(subscription.id),
        push_expires_at=draw.closes_at,
    )


def notify_missed_draw(subscription: Subscription) -> None:
    add_notification(
        subscription.player_id,
        NotificationKind.SUBSCRIPTION_STOPPED,
        f"Your {GAME_RULES[subscription.game].name} subscription missed a draw",
        f"Sorry, we couldn’t buy your ticket for draw {subscription.next_draw_number} before sales "
        "closed. You weren’t charged, and your subscription carries on.",
        ref=str(subscription.id),
    )


def notify_self_exclusion(player_id: int) -> None:
    add_notification(
        player_id,
        NotificationKind.SUBSCRIPTION_STOPPED,
        "Your subscriptions are paused",
        "We won’t buy any tickets while you’re self-excluded, and nothing restarts by itself.",
    )
