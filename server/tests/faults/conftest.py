"""Each test runs real gunicorn, Celery and Redis processes, then reconciles every wallet."""

import pytest

from dev import bulk_data
from dev.databases import prepare_database
from dev.processes import Deployment
from fantail.database import get_session
from fantail.draws.schedule import advance_draws
from tests.conftest import build_test_database_url

PLAYER_COUNT = 500


@pytest.fixture
def deployment(tmp_path):
    database_url = build_test_database_url("_faults")
    prepare_database(database_url, reset=True)
    with Deployment(database_url, tmp_path, settlement_batch_size=100) as deployment:
        deployment.start_redis()
        app = deployment.create_local_app()
        with app.app_context():
            advance_draws()
            bulk_data.load_players(PLAYER_COUNT)
            yield deployment
            get_session().rollback()
        app.extensions["engine"].dispose()

        reconciliation = deployment.run_command("wallets", "reconcile")
        assert reconciliation.returncode == 0, reconciliation.stdout + reconciliation.stderr
