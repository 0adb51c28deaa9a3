"""The dev entry, for gunicorn, Celery and `flask --app dev.wsgi`."""

from dev.app import create_dev_app
from fantail.services import SystemClock

app = create_dev_app(SystemClock())
celery = app.extensions["celery"]
