import pytest

from dev.draws import run_draw
from fantail.games.lines import Line
from fantail.games.rules import GameCode
from fantail.subscriptions.models import Subscription, SubscriptionStatus
from fantail.wallet.models import Transaction, TransactionStatus, TransactionType
from tests.accounts.helpers import close_account, get_profile, register, sign_in, submit_document
from tests.factories import (
    MAIN_RESULT,
    count_rows,
    create_online_ticket,
    create_player,
    get_refusal,
)
from tests.subscriptions.factories import create_subscription

LINE_PRICE_CENTS = 70
NO_BLOCKERS = {
    "balanceCents": 0,
    "activeTicketCount": 0,
    "pendingTransactionCount": 0,
    "unclaimedPrizeCount": 0,
    "unfinishedPlayCount": 0,
}


@pytest.fixture
def player(app):
    return create_player(balance_cents=0)


def create_jackpot_winner():
    player = create_player(LINE_PRICE_CENTS)
    create_online_ticket(player, [Line(tuple(sorted(MAIN_RESULT.numbers)))])
    run_draw(GameCode.MAIN, MAIN_RESULT)
    return player


def assert_blocked(response, **blockers):
    assert get_refusal(response) == (409, "account_not_closable")
    assert response.json["details"] == NO_BLOCKERS | blockers


def test_closing_ends_every_session(client, player):
    other_token = sign_in(client, player.email).json["token"]

    assert close_account(client, player).status_code == 204

    assert get_profile(client, player.token).status_code == 401
    assert get_profile(client, other_token).status_code == 401


def test_closed_account_cannot_sign_in(client, player):
    close_account(client, player)

    assert sign_in(client, player.email).status_code == 401


def test_closing_needs_the_password(client, player):
    assert get_refusal(close_account(client, player, "wrong")) == (403, "wrong_password")


def test_balance_blocks_closing(client):
    assert_blocked(close_account(client, create_player(balance_cents=1)), balanceCents=1)


def test_active_ticket_blocks_closing(client):
    player = create_player(LINE_PRICE_CENTS)
    create_online_ticket(player)

    assert_blocked(close_account(client, player), activeTicketCount=1)


def test_settled_ticket_does_not_block_closing(client):
    player = create_player(LINE_PRICE_CENTS)
    create_online_ticket(player)
    run_draw(GameCode.MAIN, MAIN_RESULT)

    assert close_account(client, player).status_code == 204


def test_pending_transaction_blocks_closing(client, player, session, clock):
    session.add(
        Transaction(
            player_id=player.id,
            type=TransactionType.TOPUP,
            status=TransactionStatus.PENDING,
            amount_cents=20_00,
            ref="",
            details={"source": "card"},
            at=clock.time,
        )
    )
    session.commit()

    assert_blocked(close_account(client, player), pendingTransactionCount=1)


def test_unclaimed_prize_blocks_closing(client):
    assert_blocked(close_account(client, create_jackpot_winner()), unclaimedPrizeCount=1)


def test_expired_prize_does_not_block_closing(client, clock, settings):
    settings.session_lifetime_days = 500
    player = create_jackpot_winner()
    clock.advance(days=400)

    assert close_account(client, player).status_code == 204


def test_blockers_are_those_of_the_player_alone(client, player):
    create_jackpot_winner()
    create_online_ticket(create_player())

    response = client.get("/me/closure", headers=player.headers)

    assert response.json == NO_BLOCKERS | {"canClose": True}


def test_closing_cancels_subscriptions(client, player):
    create_subscription(player)

    close_account(client, player)

    assert count_rows(Subscription, status=SubscriptionStatus.CANCELLED) == 1


def test_closing_deletes_a_document_in_review(client, document_directory):
    player = create_player(balance_cents=0, verified=False)
    submit_document(client, player)

    close_account(client, player)

    assert list(document_directory.iterdir()) == []


def test_closed_account_gets_no_reset_code(client, player, outbox):
    close_account(client, player)

    client.post("/auth/password-reset", json={"email": player.email})

    assert outbox == []


def test_email_of_a_closed_account_can_open_a_new_one(client, player):
    close_account(client, player)

    new_player = register(client, email=player.email).json["player"]

    assert new_player["id"] != str(player.id)
    assert new_player["verified"] is False
