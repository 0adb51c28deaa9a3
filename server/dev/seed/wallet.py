"""Top-ups and withdrawals in each state."""

from uuid import uuid4

from dev.payments import OPERATOR
from dev.seed.context import SeedContext
from dev.settings import load_dev_accounts
from fantail.database import get_session
from fantail.location.service import LocationFix
from fantail.wallet.bank_accounts import list_bank_accounts
from fantail.wallet.gateway import Card, PaymentStatus
from fantail.wallet.models import Transaction
from fantail.wallet.top_ups import top_up_wallet
from fantail.wallet.withdrawals import process_withdrawal, request_withdrawal


def seed_past_payments(context: SeedContext) -> None:
    _top_up(context, 40_00, PaymentStatus.DECLINED)
    _top_up(context, 40_00, PaymentStatus.APPROVED)
    process_withdrawal(_request_withdrawal(context, 20_00).id, OPERATOR)


def seed_pending_withdrawal(context: SeedContext) -> None:
    _request_withdrawal(context, 20_00)


def _top_up(context: SeedContext, amount_cents: int, outcome: PaymentStatus) -> None:
    now = context.clock.time
    cards = load_dev_accounts()["cards"]
    number = next(card["number"] for card in cards if card["outcome"] == outcome)
    card = Card(number, 12, now.year + 2, "123", "Aroha Ngata")
    wellington = LocationFix(-41.2866, 174.7756, now)
    top_up_wallet(context.player_id, amount_cents, card, wellington, str(uuid4()))


def _request_withdrawal(context: SeedContext, amount_cents: int) -> Transaction:
    [account] = list_bank_accounts(context.player_id)
    transaction = request_withdrawal(context.player_id, amount_cents, account.id, str(uuid4()))
    get_session().commit()
    return transaction
