from typing import Any

from fantail.api.auth import require_player
from fantail.api.blueprint import Blueprint
from fantail.api.rate_limits import limit_spending
from fantail.api.schemas import PageQuerySchema
from fantail.database import get_session
from fantail.location.service import validate_location_fix
from fantail.pagination import Page
from fantail.subscriptions import queries, service
from fantail.subscriptions.draw_calendar import CalendarDraw, list_starting_draws
from fantail.subscriptions.models import Subscription
from fantail.subscriptions.queries import SubscriptionView
from fantail.subscriptions.schemas import (
    NewSubscriptionSchema,
    ResumeSchema,
    SubscriptionDrawPageSchema,
    SubscriptionDrawQuerySchema,
    SubscriptionPageSchema,
    SubscriptionQuerySchema,
    SubscriptionSchema,
)
from fantail.tickets.results import TicketResult
from fantail.tickets.schemas import TicketPageSchema

blueprint = Blueprint("subscriptions", __name__, description="Recurring ticket purchases")


@blueprint.get("/subscription-draws")
@blueprint.arguments(SubscriptionDrawQuerySchema, location="query")
@blueprint.response(200, SubscriptionDrawPageSchema)
def list_subscription_draws(query: dict[str, Any]) -> Page[CalendarDraw]:
    """List a game's next week of draws to open. A new subscription starts with one of them."""
    return Page(list_starting_draws(query["game"]))


@blueprint.get("/subscriptions")
@require_player
@blueprint.arguments(SubscriptionQuerySchema, location="query")
@blueprint.response(200, SubscriptionPageSchema)
def list_subscriptions(query: dict[str, Any], player_id: int) -> Page[SubscriptionView]:
    """List the player's subscriptions, newest first."""
    return queries.list_subscriptions(player_id, **query)


@blueprint.post("/subscriptions")
@require_player
@limit_spending
@blueprint.arguments(NewSubscriptionSchema)
@blueprint.response(201, SubscriptionSchema)
def create_subscription(body: dict[str, Any], player_id: int) -> SubscriptionView:
    """Subscribe, from the next draw to open.

    Refused with 403 `unverified`, `self_excluded` or a location reason; 409 `subscription_exists`,
    with `details.subscriptionId`, or `subscription_limit_reached`.
    """
    validate_location_fix(body.pop("location"))
    return _commit_change(service.create_subscription(player_id, service.SubscriptionPlan(**body)))


@blueprint.get("/subscriptions/<id:subscription_id>")
@require_player
@blueprint.response(200, SubscriptionSchema)
def get_subscription(subscription_id: int, player_id: int) -> SubscriptionView:
    """Get a subscription."""
    return queries.build_views([service.get_subscription(player_id, subscription_id)])[0]


@blueprint.get("/subscriptions/<id:subscription_id>/tickets")
@require_player
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, TicketPageSchema)
def list_subscription_tickets(
    query: dict[str, Any], subscription_id: int, player_id: int
) -> Page[TicketResult]:
    """List the tickets that a subscription has bought, newest first."""
    return queries.list_subscription_tickets(player_id, subscription_id, **query)


@blueprint.post("/subscriptions/<id:subscription_id>/pause")
@require_player
@blueprint.response(200, SubscriptionSchema)
def pause_subscription(subscription_id: int, player_id: int) -> SubscriptionView:
    """Stop buying tickets. Refused with 409 `subscription_cancelled`."""
    return _commit_change(service.pause_subscription(player_id, subscription_id))


@blueprint.post("/subscriptions/<id:subscription_id>/resume")
@require_player
@limit_spending
@blueprint.arguments(ResumeSchema)
@blueprint.response(200, SubscriptionSchema)
def resume_subscription(
    body: dict[str, Any], subscription_id: int, player_id: int
) -> SubscriptionView:
    """Buy again from the next draw to open.

    Refused with 403 `unverified`, `self_excluded` or a location reason; 409
    `subscription_cancelled`.
    """
    validate_location_fix(body["location"])
    return _commit_change(service.resume_subscription(player_id, subscription_id))


@blueprint.post("/subscriptions/<id:subscription_id>/cancel")
@require_player
@blueprint.response(200, SubscriptionSchema)
def cancel_subscription(subscription_id: int, player_id: int) -> SubscriptionView:
    """Cancel for good. Tickets that are already bought stay in their draws."""
    return _commit_change(service.cancel_subscription(player_id, subscription_id))


def _commit_change(subscription: Subscription) -> SubscriptionView:
    view = queries.build_views([subscription])[0]
    get_session().commit()
    return view
