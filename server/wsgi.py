"""The production entry, for gunicorn (`wsgi:app`), Celery (`wsgi:celery`) and `flask`."""

from werkzeug.utils import import_string

from fantail.api.request_logging import configure_json_logging
from fantail.app import create_app
from fantail.live_events import RedisEventPublisher
from fantail.notifications.gorush import GorushPushSender
from fantail.services import Services, SystemClock
from fantail.settings import load_settings

settings = load_settings()
configure_json_logging(settings.log_level)
gateway_class = settings.payment_gateway_class
push_url = settings.push_gateway_url

app = create_app(
    settings,
    Services(
        clock=SystemClock(),
        event_publisher=RedisEventPublisher(settings.redis_url),
        payment_gateway=import_string(gateway_class)() if gateway_class else None,
        push_sender=GorushPushSender(push_url, settings.ios_bundle_id) if push_url else None,
    ),
)
celery = app.extensions["celery"]
