"""The app with stand-in services and the /dev routes."""

from flask import Flask
from flask_cors import CORS
from flask_mail import email_dispatched

from dev import identity_routes, instant_routes, messages, payments, routes
from dev.settings import load_dev_settings
from dev.simulator import routes as simulator_routes
from fantail.app import create_app
from fantail.live_events import RedisEventPublisher
from fantail.services import Clock, Services


def create_dev_app(clock: Clock) -> Flask:
    settings = load_dev_settings()
    app = create_app(
        settings,
        Services(
            clock=clock,
            push_sender=messages.RecordingPushSender(settings),
            event_publisher=RedisEventPublisher(settings.redis_url),
            payment_gateway=payments.create_dev_gateway(),
        ),
    )
    email_dispatched.connect(messages.record_mail, app)
    app.register_blueprint(routes.blueprint)
    app.register_blueprint(messages.blueprint)
    app.register_blueprint(identity_routes.blueprint)
    app.register_blueprint(instant_routes.blueprint)
    app.register_blueprint(simulator_routes.blueprint)
    app.register_blueprint(payments.blueprint)
    # The browser preview is served from another port.
    CORS(app, expose_headers=["Date"], max_age=3600)
    return app
