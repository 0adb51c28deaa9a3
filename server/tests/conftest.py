"""Tests run on real PostgreSQL, built by the migrations, and every commit is a real one."""

import contextvars
import os
from concurrent.futures import ThreadPoolExecutor

import pytest
from flask.testing import FlaskClient, FlaskCliRunner
from sqlalchemy import event, make_url

from dev.databases import prepare_database
from fantail.api.rate_limits import limiter
from fantail.app import create_app
from fantail.database import Base, get_session
from fantail.draws.schedule import advance_draws
from fantail.settings import Settings
from tests import factories
from tests.fakes.scheduler import FakeScheduler
from tests.fakes.services import create_fake_services
from tests.openapi import validate_response


def build_test_database_url(suffix=""):
    """Give each pytest-xdist worker its own database."""
    url = make_url(os.environ.get("TEST_DATABASE_URL", "postgresql:///fantail_test"))
    name = f"{url.database}{os.environ.get('PYTEST_XDIST_WORKER', '')}{suffix}"
    return url.set(database=name).render_as_string(hide_password=False)


DATABASE_URL = build_test_database_url()


class IsolatedClient(FlaskClient):
    """Gives each request its own app context and session, and validates its response."""

    def open(self, *args, **kwargs):
        response = contextvars.Context().run(super().open, *args, **kwargs)
        validate_response(response)
        return response


class IsolatedCliRunner(FlaskCliRunner):
    def invoke(self, *args, **kwargs):
        return contextvars.Context().run(super().invoke, *args, **kwargs)


def create_test_settings():
    return Settings(
        database_url=DATABASE_URL,
        redis_url="memory://",
        secret_key="test-secret-key-of-at-least-32-bytes",
        rate_limit_storage_url="memory://",
        database_pool_size=15,
        public_cache_seconds=0,
        mail_default_sender="no-reply@fantail.test",
        mail_suppress_send=True,
    )


@pytest.fixture(scope="session")
def shared_app():
    prepare_database(DATABASE_URL, reset=True)
    app = create_app(create_test_settings(), create_fake_services())
    app.test_client_class = IsolatedClient
    app.test_cli_runner_class = IsolatedCliRunner
    app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
    return app


@pytest.fixture
def app(shared_app):
    """The app inside an app context, with new settings and fakes, and only draws in its tables."""
    shared_app.extensions.update(settings=create_test_settings(), services=create_fake_services())
    shared_app.extensions["celery"].set_current()
    shared_app.extensions["celery"].set_default()
    with shared_app.app_context():
        limiter.reset()
        shared_app.extensions["settled_draws"].clear()
        for table in reversed(Base.metadata.sorted_tables):
            get_session().execute(table.delete())
        advance_draws()
        shared_app.extensions["services"].event_publisher.events.clear()
        yield shared_app


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def cli(app):
    return app.test_cli_runner()


@pytest.fixture
def session(app):
    return get_session()


@pytest.fixture
def settings(app):
    return app.extensions["settings"]


@pytest.fixture
def services(app):
    return app.extensions["services"]


@pytest.fixture
def clock(services):
    return services.clock


@pytest.fixture
def scheduler(clock):
    return FakeScheduler(clock)


@pytest.fixture
def push_sender(services):
    return services.push_sender


@pytest.fixture
def player(app):
    return factories.create_player()


@pytest.fixture
def terminal(app):
    return factories.create_terminal()


@pytest.fixture
def statements(app):
    """The SQL statements executed since the list was last cleared."""
    executed = []

    def record_statement(_connection, _cursor, statement, *_):
        executed.append(statement)

    event.listen(app.extensions["engine"], "before_cursor_execute", record_statement)
    yield executed
    event.remove(app.extensions["engine"], "before_cursor_execute", record_statement)


@pytest.fixture
def executor(session):
    with ThreadPoolExecutor(1) as thread_pool:
        yield thread_pool
        # Releases the test's locks, so that a failed test does not leave the thread blocked.
        session.rollback()
