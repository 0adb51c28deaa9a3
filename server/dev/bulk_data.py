"""Large, consistent data sets, loaded with COPY, for the fault tests and the benchmarks."""

import random
from dataclasses import asdict
from datetime import timedelta

from sqlalchemy import insert, select, text

from dev.players import create_player
from dev.stores import generate_stores
from fantail.accounts.models import PlayerSession
from fantail.accounts.sessions import encode_session_token
from fantail.database import get_session
from fantail.draws.models import Draw
from fantail.draws.queries import find_draw_on_sale
from fantail.games.lines import Line, pack_lines
from fantail.games.pricing import calculate_ticket_cost
from fantail.games.rules import GameCode
from fantail.services import get_current_time
from fantail.stores.models import Store
from fantail.terminal.keys import create_terminal
from fantail.tickets.serials import generate_serial

LINES_PER_TICKET = 10
DISTINCT_LINE_COUNT = 200_000
PAPER_TICKET_SHARE = 0.3
OPENING_BALANCE_CENTS = 500_00
TERMINAL_KEY = "bulk-data-terminal-key"
VALIDATION_CODE = "12345678"
PASSWORD = "bulk-data-password"

_COPY_TICKETS = """
    COPY tickets (serial, game, lines, with_bonus, first_draw_number, last_draw_number,
                  cost_cents, created_at, player_id, terminal_id, validation_code) FROM STDIN
"""
_CLONE_FIRST_PLAYER = """
    INSERT INTO players
    SELECT clone.* FROM players AS template, generate_series(2, :player_count) AS clone_id,
         jsonb_populate_record(template, jsonb_build_object(
             'id', clone_id, 'dob', template.dob - clone_id % 10000, 'name', 'Player ' || clone_id,
             'mobile', '+6421' || (1000000 + clone_id),
             'email', 'player-' || clone_id || '@fantail.test')) AS clone
"""
_INSERT_WALLETS_AND_SESSIONS = """
    WITH new_wallets AS (
        INSERT INTO wallets (player_id, balance_cents, pending_withdraw_cents)
        SELECT id, :balance_cents, 0 FROM players
        ON CONFLICT (player_id) DO UPDATE SET balance_cents = excluded.balance_cents
    ), new_sessions AS (
        INSERT INTO player_sessions (id, player_id, expires_at)
        SELECT gen_random_uuid(), id, now() + interval '1 day' FROM players
    )
    INSERT INTO transactions (player_id, type, amount_cents, status, ref, details, at)
    SELECT id, 'topup', :balance_cents, 'done', '', '{"source": "card"}', now() FROM players
"""
# A top-up that covers each player's purchases keeps the balance equal to the transactions.
_INSERT_PURCHASES = """
    WITH purchases AS (
        INSERT INTO transactions (player_id, type, amount_cents, status, ref, details, at)
        SELECT player_id, 'purchase', -cost_cents, 'done', id,
               '{"source": "ticket", "game": "main", "line_count": 10}', created_at
        FROM tickets WHERE player_id IS NOT NULL AND id > :previous_ticket_id
        RETURNING player_id, amount_cents
    )
    INSERT INTO transactions (player_id, type, amount_cents, status, ref, details, at)
    SELECT player_id, 'topup', -sum(amount_cents), 'done', '', '{"source": "card"}', now()
    FROM purchases GROUP BY player_id
"""


def load_players(player_count: int) -> int:
    """Load stores and funded players, ids 1 and up. Return a terminal's id."""
    session = get_session()
    create_player("player-1@fantail.test", PASSWORD).weekly_limit_cents = 500_00
    session.flush()
    session.execute(text(_CLONE_FIRST_PLAYER), {"player_count": player_count})
    session.execute(text("SELECT setval('players_id_seq', max(id)) FROM players"))
    session.execute(text(_INSERT_WALLETS_AND_SESSIONS), {"balance_cents": OPENING_BALANCE_CENTS})
    store_ids = session.scalars(
        insert(Store).returning(Store.id), [asdict(r) for r in generate_stores()]
    )
    terminal = create_terminal(store_ids.first(), TERMINAL_KEY)
    session.commit()
    return terminal.id


def generate_line() -> Line:
    return Line(tuple(sorted(random.sample(range(1, 41), 6))), random.randint(1, 10))


def load_tickets(draw: Draw, ticket_count: int, player_count: int, terminal_id: int | None) -> None:
    """Add ten-line `main` tickets with the add-on. With a `terminal_id`, some are paper."""
    session = get_session()
    previous_ticket_id = session.scalar(text("SELECT coalesce(max(id), 0) FROM tickets"))
    line_count = min(DISTINCT_LINE_COUNT, ticket_count * LINES_PER_TICKET)
    packed_lines = [pack_lines([generate_line()]) for _ in range(line_count)]
    cost_cents = calculate_ticket_cost(GameCode.MAIN, LINES_PER_TICKET, with_bonus=True)
    # Outside the weekly limit's window, so that every player can still buy.
    created_at = get_current_time() - timedelta(days=8)
    shared_columns = (True, draw.number, draw.number, cost_cents, created_at)

    connection = session.connection().connection.driver_connection
    with connection.cursor() as cursor, cursor.copy(_COPY_TICKETS) as copy:
        for _ in range(ticket_count):
            lines = b"".join(random.choices(packed_lines, k=LINES_PER_TICKET))
            if terminal_id is not None and random.random() < PAPER_TICKET_SHARE:
                owner_columns = (None, terminal_id, VALIDATION_CODE)
            else:
                owner_columns = (random.randint(1, player_count), None, None)
            copy.write_row((generate_serial(), "main", lines, *shared_columns, *owner_columns))
    session.execute(text(_INSERT_PURCHASES), {"previous_ticket_id": previous_ticket_id})
    session.execute(text("ANALYZE"))
    session.commit()


def list_session_tokens(limit: int) -> list[str]:
    """Return one token for each of the first `limit` players."""
    statement = select(PlayerSession.id).order_by(PlayerSession.player_id).limit(limit)
    return [encode_session_token(session_id) for session_id in get_session().scalars(statement)]


def build_purchase_body() -> dict[str, object]:
    """Return a POST /tickets body of ten random lines for the `main` draw on sale."""
    return {
        "game": "main",
        "lines": [generate_line()._asdict() for _ in range(LINES_PER_TICKET)],
        "withBonus": True,
        "drawId": find_draw_on_sale(GameCode.MAIN).id,
        "drawCount": 1,
        "location": {"lat": -41.29, "lng": 174.78, "fixTimestamp": get_current_time().isoformat()},
    }
