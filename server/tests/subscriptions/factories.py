from sqlalchemy import select

from dev.players import add_funds
from fantail.database import get_session
from fantail.games.lines import Line
from fantail.games.rules import GameCode
from fantail.subscriptions import service
from fantail.subscriptions.models import SubscriptionTicket
from fantail.subscriptions.purchases import wake_subscriptions
from fantail.wallet.service import lock_wallet
from tests.factories import LOSING_LINE, build_location

LINE_COST_CENTS = 70
KENO_LINE = Line((6, 21, 44))


def create_subscription(player, lines=(LOSING_LINE,), game=GameCode.MAIN, **plan_fields):
    plan = service.SubscriptionPlan(game, list(lines), **plan_fields)
    subscription = service.create_subscription(player.id, plan)
    get_session().commit()
    return subscription


def build_subscription_body(**overrides):
    return {
        "game": "main",
        "lines": [{"numbers": list(LOSING_LINE.numbers)}],
        "frequency": "everyDraw",
        "location": build_location(),
    } | overrides


def list_bought_draw_numbers(subscription):
    statement = select(SubscriptionTicket.draw_number).filter_by(subscription_id=subscription.id)
    return list(get_session().scalars(statement.order_by(SubscriptionTicket.draw_number)))


def credit_top_up(player, amount_cents):
    lock_wallet(player.id)
    add_funds(player.id, amount_cents)
    wake_subscriptions(player.id)
    get_session().commit()
