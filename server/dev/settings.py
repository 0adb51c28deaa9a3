"""Settings and test logins of the dev entry."""

import json
import os
from pathlib import Path
from typing import Any

from fantail.settings import Settings

SERVER_DIRECTORY = Path(__file__).parents[1]

# The environment overrides each of these.
DEFAULTS: dict[str, Any] = {
    "database_url": "postgresql:///fantail_dev",
    "redis_url": "redis://127.0.0.1:6379/0",
    "secret_key": "fantail-dev-secret-key-not-for-production",
    "rate_limit_storage_url": "memory://",
    "public_cache_seconds": 0,
    "mail_default_sender": "Fantail <no-reply@fantail.test>",
    "mail_suppress_send": True,
}


def load_dev_settings() -> Settings:
    defaults = {name: value for name, value in DEFAULTS.items() if name.upper() not in os.environ}
    return Settings(**defaults)


def load_dev_accounts() -> dict[str, Any]:
    return json.loads((SERVER_DIRECTORY.parent / "dev" / "accounts.json").read_text("utf-8"))
