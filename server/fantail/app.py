"""The app factory."""

from flask import Flask
from flask.cli import AppGroup
from flask_smorest import Api
from werkzeug.middleware.proxy_fix import ProxyFix

from fantail import audit_cli
from fantail.accounts import auth_routes
from fantail.accounts import cli as account_cli
from fantail.accounts import routes as account_routes
from fantail.api import health
from fantail.api.blueprint import DrawIdConverter, IdConverter
from fantail.api.caching import configure_public_cache
from fantail.api.error_handlers import register_error_handlers
from fantail.api.json import FastJsonProvider
from fantail.api.rate_limits import configure_rate_limits
from fantail.api.request_logging import register_request_logging
from fantail.api.schemas import ErrorSchema
from fantail.api.sockets import configure_sockets
from fantail.database import configure_database
from fantail.draws import cli as draw_cli
from fantail.draws import routes as draw_routes
from fantail.draws.cache import configure_draw_cache
from fantail.favourites import routes as favourite_routes
from fantail.idempotency import routes as idempotency_routes
from fantail.instant import routes as instant_routes
from fantail.location import routes as location_routes
from fantail.mail import configure_mail
from fantail.notifications import routes as notification_routes
from fantail.scheduler import configure_celery
from fantail.services import Services
from fantail.settings import Settings
from fantail.settlement import cli as prize_cli
from fantail.stores import cli as store_cli
from fantail.stores import routes as store_routes
from fantail.subscriptions import routes as subscription_routes
from fantail.terminal import cli as terminal_cli
from fantail.terminal import routes as terminal_routes
from fantail.tickets import routes as ticket_routes
from fantail.tickets import scan_routes
from fantail.wallet import cli as wallet_cli
from fantail.wallet import routes as wallet_routes

BLUEPRINTS = (
    health.blueprint,
    account_routes.blueprint,
    auth_routes.blueprint,
    draw_routes.blueprint,
    favourite_routes.blueprint,
    idempotency_routes.blueprint,
    instant_routes.blueprint,
    location_routes.blueprint,
    notification_routes.blueprint,
    scan_routes.blueprint,
    subscription_routes.blueprint,
    store_routes.blueprint,
    terminal_routes.blueprint,
    ticket_routes.blueprint,
    wallet_routes.blueprint,
)

COMMAND_GROUPS: tuple[AppGroup, ...] = (
    audit_cli.commands,
    draw_cli.commands,
    prize_cli.commands,
    account_cli.commands,
    store_cli.commands,
    terminal_cli.commands,
    wallet_cli.wallet_commands,
    wallet_cli.withdrawal_commands,
)


class FantailApi(Api):
    ERROR_SCHEMA = ErrorSchema


def create_app(settings: Settings, services: Services) -> Flask:
    app = Flask("fantail", static_folder=None)
    app.json = FastJsonProvider(app)
    app.config["MAX_CONTENT_LENGTH"] = settings.max_body_bytes
    app.extensions["settings"] = settings
    app.extensions["services"] = services

    register_request_logging(app)
    configure_database(app, settings)
    configure_rate_limits(app, settings)
    configure_public_cache(app, settings)
    configure_draw_cache(app)
    configure_mail(app, settings)
    configure_celery(app, settings)
    configure_sockets(app, settings)
    _register_api(app)
    register_error_handlers(app)
    for command_group in COMMAND_GROUPS:
        app.cli.add_command(command_group)
    if settings.trusted_proxy_count:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count)  # type: ignore[method-assign]
    return app


def _register_api(app: Flask) -> None:
    app.config.update(API_TITLE="Fantail", API_VERSION="1.0.0", OPENAPI_VERSION="3.1.0")
    app.url_map.converters.update(id=IdConverter, draw_id=DrawIdConverter)
    api = app.extensions["api"] = FantailApi(app)
    for scheme_name in ("playerToken", "terminalKey"):
        api.spec.components.security_scheme(scheme_name, {"type": "http", "scheme": "bearer"})
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
