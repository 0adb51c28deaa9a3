"""The payment stand-in, and routes that act as the operator for the signed-in player."""

from dev.settings import load_dev_accounts
from fantail.api.auth import require_player
from fantail.api.blueprint import Blueprint
from fantail.database import get_session
from fantail.wallet import bank_accounts, withdrawals
from fantail.wallet.gateway import PaymentStatus
from fantail.wallet.payment_models import BankAccountStatus
from tests.fakes.payment_gateway import FakePaymentGateway

OPERATOR = "dev-operator-1"

blueprint = Blueprint("dev_payments", __name__, url_prefix="/dev")


def create_dev_gateway() -> FakePaymentGateway:
    """Return a gateway that gives each test card its outcome, and approves any other card."""
    cards = load_dev_accounts()["cards"]
    return FakePaymentGateway({card["number"]: PaymentStatus(card["outcome"]) for card in cards})


@blueprint.post("/bank-accounts/verify")
@require_player
@blueprint.response(204)
def verify_bank_accounts(player_id: int) -> None:
    for account in bank_accounts.list_bank_accounts(player_id):
        if account.status == BankAccountStatus.PENDING:
            bank_accounts.review_bank_account(account.id, BankAccountStatus.VERIFIED, OPERATOR)
    get_session().commit()


@blueprint.post("/withdrawals/process")
@require_player
@blueprint.response(204)
def process_withdrawals(player_id: int) -> None:
    for withdrawal in withdrawals.list_pending_withdrawals():
        if withdrawal.transaction.player_id == player_id:
            withdrawals.process_withdrawal(withdrawal.transaction_id, OPERATOR)
