"""Runs generated operations through the API and compares the wallet with a model of integers."""

import pytest
from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from dev.draws import run_draw
from fantail.games.rules import GameCode
from fantail.wallet.gateway import PaymentStatus
from fantail.wallet.queries import find_wallet_differences
from fantail.wallet.top_ups import RECONCILE_INTERVAL, reconcile_top_ups
from tests.factories import MAIN_RESULT, THREE_MATCH_LINE, build_purchase, create_player
from tests.wallet.factories import (
    create_bank_account,
    get_wallet,
    post_top_up,
    post_withdrawal,
    run_withdrawals_command,
)

RANDOM_SEED = 2201
LINE_PRICE_CENTS = 70
LINE_PRIZE_CENTS = 2_80
WEEKLY_LIMIT_CENTS = 40_00

payment_statuses = st.sampled_from(PaymentStatus)


class WalletMachine(RuleBasedStateMachine):
    def __init__(self, client, cli, gateway, clock):
        super().__init__()
        self.client, self.cli, self.gateway, self.clock = client, cli, gateway, clock
        self.balance_cents = 0
        self.spent_cents = 0
        self.undrawn_prize_cents = 0
        self.pending_top_up_cents = 0
        self.pending_withdrawals = {}

    @property
    def available_cents(self):
        return self.balance_cents - sum(self.pending_withdrawals.values())

    @initialize(balance_cents=st.integers(0, 60_00))
    def create_wallet(self, balance_cents):
        self.player = create_player(balance_cents, weekly_limit_cents=WEEKLY_LIMIT_CENTS)
        self.bank_account_id = create_bank_account(self.player)
        self.balance_cents = balance_cents

    @rule(amount_cents=st.integers(4_00, 30_00), status=payment_statuses, count=st.integers(1, 2))
    def top_up(self, amount_cents, status, count):
        self.gateway.charge_status = status
        key = self.player.build_headers()["Idempotency-Key"]
        for _ in range(count):
            response = post_top_up(self.client, self.player, amount_cents, key)
            assert response.status_code == (201 if amount_cents >= 5_00 else 422)
        if amount_cents >= 5_00 and status == PaymentStatus.APPROVED:
            self.balance_cents += amount_cents
        if amount_cents >= 5_00 and status == PaymentStatus.PENDING:
            self.pending_top_up_cents += amount_cents

    @precondition(lambda self: self.pending_top_up_cents)
    @rule(status=payment_statuses)
    def reconcile_top_ups(self, status):
        self.gateway.resolved_status = status
        self.clock.time += RECONCILE_INTERVAL
        reconcile_top_ups()
        if status == PaymentStatus.APPROVED:
            self.balance_cents += self.pending_top_up_cents
        if status != PaymentStatus.PENDING:
            self.pending_top_up_cents = 0

    @rule(line_count=st.integers(1, 20), is_winner=st.booleans())
    def buy_ticket(self, line_count, is_winner):
        body = build_purchase(line_count)
        if is_winner:
            body["lines"][0] = {"numbers": list(THREE_MATCH_LINE.numbers)}
        response = self.client.post("/tickets", json=body, headers=self.player.build_headers())
        cost_cents = line_count * LINE_PRICE_CENTS
        if cost_cents > self.available_cents:
            assert response.json["code"] == "insufficient_funds"
        elif self.spent_cents + cost_cents > WEEKLY_LIMIT_CENTS:
            assert response.json["code"] == "weekly_limit_exceeded"
        else:
            assert response.status_code == 201
            self.balance_cents -= cost_cents
            self.spent_cents += cost_cents
            self.undrawn_prize_cents += LINE_PRIZE_CENTS if is_winner else 0

    @precondition(lambda self: self.undrawn_prize_cents)
    @rule()
    def hold_draw(self):
        run_draw(GameCode.MAIN, MAIN_RESULT)
        self.balance_cents += self.undrawn_prize_cents
        self.undrawn_prize_cents = 0

    @rule(data=st.data())
    def request_withdrawal(self, data):
        boundaries = [max(self.available_cents, 1), self.available_cents + 1]
        amount_cents = data.draw(st.integers(9_00, 30_00) | st.sampled_from(boundaries))
        response = post_withdrawal(self.client, self.player, self.bank_account_id, amount_cents)
        if amount_cents < 10_00:
            assert response.status_code == 422
        elif amount_cents > self.available_cents:
            assert response.status_code == 402
        else:
            self.pending_withdrawals[response.json["id"]] = amount_cents

    @precondition(lambda self: self.pending_withdrawals)
    @rule(status=payment_statuses)
    def process_withdrawal(self, status):
        self.gateway.payout_status = status
        withdrawal_id, amount_cents = next(iter(self.pending_withdrawals.items()))
        run_withdrawals_command(self.cli, "process", withdrawal_id)
        if status == PaymentStatus.APPROVED:
            self.balance_cents -= amount_cents
        if status != PaymentStatus.PENDING:
            del self.pending_withdrawals[withdrawal_id]

    @invariant()
    def check_wallet(self):
        wallet = get_wallet(self.client, self.player)
        assert wallet["balanceCents"] == self.balance_cents
        assert wallet["availableCents"] == self.available_cents >= 0
        assert wallet["pendingTopUpCents"] == self.pending_top_up_cents
        assert wallet["weeklySpendCents"] == self.spent_cents
        assert find_wallet_differences() == []


@pytest.fixture
def without_rate_limits(app):
    app.extensions["settings"].spend_rate_limit = "1000/second"
    app.extensions["settings"].top_up_rate_limit = "1000/second"


def test_wallet_agrees_with_an_independent_model(client, cli, gateway, clock, without_rate_limits):
    run_state_machine_as_test(
        seed(RANDOM_SEED)(lambda: WalletMachine(client, cli, gateway, clock)),
        settings=settings(
            max_examples=15,
            stateful_step_count=30,
            deadline=None,
            database=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
