from flask import Flask, g
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from fantail.live_events import REDIS_TIMEOUT_OPTIONS
from fantail.services import get_settings
from fantail.settings import Settings

# Without Redis, each process enforces the same limits from its own memory. Flask-Limiter retries
# only the first request that fails; `swallow_errors` lets the others then in flight through.
limiter = Limiter(get_remote_address, in_memory_fallback_enabled=True, swallow_errors=True)


def configure_rate_limits(app: Flask, settings: Settings) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = settings.rate_limit_storage_url or settings.redis_url
    app.config["RATELIMIT_STORAGE_OPTIONS"] = REDIS_TIMEOUT_OPTIONS
    limiter.init_app(app)


def get_player_key() -> str:
    """The `key_func` of a limit that is applied below `require_player`."""
    return f"player:{g.player_id}"


limit_spending = limiter.shared_limit(
    lambda: get_settings().spend_rate_limit, scope="spend", key_func=get_player_key
)
