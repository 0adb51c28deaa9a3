"""The order of the seeded events."""

from dataclasses import asdict
from datetime import timedelta
from itertools import takewhile

from sqlalchemy import insert

from dev.draws import run_draw
from dev.players import add_funds, add_verified_bank_account, create_player
from dev.seed import favourites, instant, subscriptions, tickets, wallet
from dev.seed.context import SeedContext
from dev.settings import load_dev_accounts
from dev.stores import generate_stores
from fantail.database import get_session
from fantail.draws.queries import find_draw_on_sale
from fantail.draws.schedule import LEADING_GAMES, extend_schedule
from fantail.games.rules import GAME_RULES, GameCode
from fantail.games.schedule import generate_close_times
from fantail.stores.models import Store
from fantail.terminal.keys import create_terminal
from tests.fakes.clock import FakeClock

HISTORY_DURATION = timedelta(weeks=4)
# Keno has four draws a day.
KENO_HISTORY_DURATION = timedelta(days=10)
FIRST_DRAW_NUMBERS = {GameCode.MAIN: 2193, GameCode.KENO: 24_310, GameCode.TARGET: 5_870}


def seed_history(clock: FakeClock) -> None:
    now = clock.time
    clock.time = start_time = now - HISTORY_DURATION
    context = _create_context(clock)
    for game in LEADING_GAMES:
        clock.time = now - (KENO_HISTORY_DURATION if game == GameCode.KENO else HISTORY_DURATION)
        extend_schedule(game, FIRST_DRAW_NUMBERS[game])
    clock.time = start_time
    add_funds(context.player_id, 50_00)
    add_verified_bank_account(context.player_id)

    # The first draw is held over a year ago, so that its prizes have expired.
    clock.time = start_time - timedelta(days=365)
    tickets.sell_expired_ticket(context)
    run_draw(GameCode.MAIN, tickets.LATEST_MAIN_RESULT)

    draw_delay = GAME_RULES[GameCode.MAIN].schedule.draw_delay
    close_times = generate_close_times(GameCode.MAIN, start_time)
    *_, previous_close, latest_close = takewhile(lambda at: at + draw_delay < now, close_times)

    context.advance_to(previous_close - timedelta(hours=30))
    wallet.seed_past_payments(context)
    tickets.buy_for_previous_draw(context)
    subscriptions.create_subscriptions(context)
    context.hold_draw(GameCode.MAIN, tickets.PREVIOUS_MAIN_RESULT)
    subscriptions.run_due_work()

    context.advance_to(latest_close - timedelta(hours=30))
    find_draw_on_sale(GameCode.BONUS).jackpot_cents = 16_000_000_00
    tickets.buy_for_latest_draw(context)
    ticket_to_claim = favourites.sell_ticket_to_claim(context)
    subscriptions.add_reminder(context)
    context.hold_draw(GameCode.MAIN, tickets.LATEST_MAIN_RESULT)
    subscriptions.run_due_work()

    context.advance_to(now)
    tickets.buy_for_next_draw(context)
    favourites.claim_ticket(context, ticket_to_claim)
    favourites.sell_cancelled_ticket(context)
    favourites.create_favourites(context)
    instant.seed_plays(context)
    wallet.seed_pending_withdrawal(context)
    subscriptions.finish_inbox(context)
    get_session().commit()


def _create_context(clock: FakeClock) -> SeedContext:
    accounts = load_dev_accounts()
    verified_login, unverified_login = accounts["players"]
    player = create_player(verified_login["email"], verified_login["password"])
    create_player(
        unverified_login["email"], unverified_login["password"], name="Sam Tane", verified=False
    )
    store = Store(
        code="0001",
        name="Harbour Books",
        lat=-45.8742,
        lng=170.5036,
        street="12 Harbour Street",
        town="Dunedin",
        hours="Mon-Sun 08:00-20:00",
    )
    get_session().add(store)
    get_session().flush()
    get_session().execute(insert(Store), [asdict(record) for record in generate_stores()])
    return SeedContext(clock, player.id, create_terminal(store.id, accounts["terminalKey"]))
