"""Sample data, made by replaying four weeks through the real services on a settable clock."""

from datetime import UTC, datetime

from sqlalchemy import select

from dev.app import create_dev_app
from dev.draws import publish_closed_draws, settle_draws
from dev.seed.history import seed_history
from fantail.database import get_session
from fantail.draws.models import Draw
from fantail.draws.schedule import advance_draws
from tests.fakes.clock import FakeClock


def prepare_dev_data() -> None:
    """Seed an empty database, then hold the draws that were missed while the server was off."""
    clock = FakeClock(datetime.now(UTC))
    app = create_dev_app(clock)
    with app.app_context():
        if get_session().scalar(select(Draw.id).limit(1)) is None:
            seed_history(clock)
        clock.time = datetime.now(UTC)
        advance_draws()
        publish_closed_draws()
        settle_draws()
    app.extensions["engine"].dispose()
