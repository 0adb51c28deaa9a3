"""Writes openapi.json from the production routes. It needs no running service."""

import json

from dev.settings import SERVER_DIRECTORY, load_dev_settings
from fantail.app import create_app
from tests.fakes.services import create_fake_services

app = create_app(load_dev_settings(), create_fake_services())
document = json.dumps(app.extensions["api"].spec.to_dict(), indent=2, sort_keys=True)
(SERVER_DIRECTORY / "openapi.json").write_text(document + "\n", "utf-8")
