"""Committed rows and request bodies for tests."""

from dataclasses import dataclass
from uuid import uuid4

from sqlalchemy import func, select, update

from dev import players
from dev.seed.context import build_order
from fantail.accounts.models import Player
from fantail.accounts.sessions import create_session_token
from fantail.database import get_session
from fantail.draws.queries import find_draw_on_sale
from fantail.games.lines import Line
from fantail.games.results import DrawResult
from fantail.games.rules import GameCode
from fantail.services import get_current_time
from fantail.stores.models import Store
from fantail.terminal import keys
from fantail.terminal.models import Terminal
from fantail.terminal.service import sell_paper_ticket
from fantail.tickets.purchases import issue_online_ticket
from fantail.wallet.models import Wallet

PASSWORD = "correct horse battery"
MAIN_RESULT = DrawResult((22, 3, 40, 14, 31, 9), extra_ball=18, bonus_ball=7)
# Against MAIN_RESULT: division 7, $2.80.
THREE_MATCH_LINE = Line((3, 11, 14, 25, 33, 40))
LOSING_LINE = Line((1, 2, 4, 5, 6, 7))


@dataclass(frozen=True)
class Caller:
    """A player or a terminal, with the bearer token of its requests."""

    id: int
    token: str
    email: str | None = None

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}

    def build_headers(self, idempotency_key=None):
        return self.headers | {"Idempotency-Key": idempotency_key or str(uuid4())}


def create_player(balance_cents=100_00, **columns):
    player = players.create_player(f"{uuid4().hex}@example.com", PASSWORD)
    players.add_funds(player.id, balance_cents)
    token = create_session_token(player.id)
    for name, value in columns.items():
        setattr(player, name, value)
    get_session().commit()
    return Caller(player.id, token, player.email)


def update_player(player, **columns):
    get_session().execute(update(Player).filter_by(id=player.id).values(**columns))
    get_session().commit()


def create_store(**columns):
    defaults = {
        "code": uuid4().hex,
        "name": "Harbour Books",
        "lat": -45.8742,
        "lng": 170.5036,
        "street": "12 Harbour Street",
        "town": "Dunedin",
        "hours": "Mon-Sun 08:00-20:00",
    }
    store = Store(**defaults | columns)
    get_session().add(store)
    get_session().commit()
    return store


def create_terminal():
    key = uuid4().hex
    terminal = keys.create_terminal(create_store().id, key)
    get_session().commit()
    return Caller(terminal.id, key)


def create_online_ticket(player, lines=(LOSING_LINE,), game=GameCode.MAIN, draw_count=1):
    result = issue_online_ticket(player.id, build_order(game, list(lines), draw_count), None)
    get_session().commit()
    return result.ticket


def create_paper_ticket(
    terminal, lines=(LOSING_LINE,), game=GameCode.MAIN, draw_count=1, print_name=None
):
    order = build_order(game, list(lines), draw_count)
    ticket = sell_paper_ticket(
        get_session().get_one(Terminal, terminal.id), order, print_name, str(uuid4())
    )
    get_session().commit()
    return ticket


def build_location(**overrides):
    timestamp = get_current_time().isoformat()
    return {"lat": -41.2866, "lng": 174.7756, "fixTimestamp": timestamp} | overrides


def build_purchase(line_count=1, **overrides):
    """A POST /tickets body for the `main` draw on sale, at 70 cents a line."""
    return {
        "game": "main",
        "lines": [{"numbers": list(LOSING_LINE.numbers)}] * line_count,
        "withBonus": False,
        "drawId": find_draw_on_sale(GameCode.MAIN).id,
        "drawCount": 1,
        "location": build_location(),
    } | overrides


def get_balance_cents(player):
    return get_session().scalar(select(Wallet.balance_cents).filter_by(player_id=player.id))


def count_rows(model, **filters):
    return get_session().scalar(select(func.count()).select_from(model).filter_by(**filters))


def get_refusal(response):
    return response.status_code, response.json["code"]


def split_digits(text):
    return tuple(int(digit) for digit in text)


def post_purchase(client, player, body, idempotency_key=None):
    return client.post("/tickets", json=body, headers=player.build_headers(idempotency_key))
