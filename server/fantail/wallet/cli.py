"""`flask wallets` and `flask withdrawals`."""

import click
from stdnum.nz import bankaccount

from fantail.accounts.service import find_open_player
from fantail.commands import BackOfficeGroup, format_time, operator_option, print_table
from fantail.database import get_session
from fantail.money import format_cents
from fantail.wallet import bank_accounts, queries, withdrawals
from fantail.wallet.models import TransactionStatus
from fantail.wallet.payment_models import BankAccountStatus

ROW_ID = click.IntRange(1, 2**63 - 1)

wallet_commands = BackOfficeGroup("wallets", help="Check balances.")
withdrawal_commands = BackOfficeGroup(
    "withdrawals", help="Verify bank accounts and pay withdrawals."
)


@wallet_commands.command("reconcile")
def reconcile_wallets() -> None:
    """Check every balance against its transactions. Exits with 1 on a difference."""
    differences = queries.find_wallet_differences()
    if not differences:
        click.echo("Every wallet agrees with its transactions.")
        return
    print_table(
        ["Player", "Balance", "Expected", "Pending withdrawals", "Expected"],
        (
            [
                difference.player_id,
                format_cents(difference.balance_cents),
                format_cents(difference.expected_balance_cents),
                format_cents(difference.pending_withdraw_cents),
                format_cents(difference.expected_pending_withdraw_cents),
            ]
            for difference in differences
        ),
    )
    raise click.ClickException(f"Wallets that differ from their transactions: {len(differences)}")


@withdrawal_commands.command("request-remainder")
@click.argument("email")
@operator_option
def request_remainder(email: str, operator: str) -> None:
    """Request a withdrawal of a balance below the minimum, for a player who asks for it."""
    player = find_open_player(email.strip().lower())
    if player is None:
        raise click.ClickException(f"No open account has the email {email}.")
    transaction = withdrawals.request_remainder(player.id, operator)
    get_session().commit()
    click.echo(f"Withdrawal {transaction.id}: {format_cents(-transaction.amount_cents)} pending")


@withdrawal_commands.command("list")
def list_withdrawals() -> None:
    """List pending withdrawals, oldest first."""
    print_table(
        ["Id", "Requested", "Player", "Amount", "Account name", "Account", "Sent to gateway"],
        (
            [
                withdrawal.transaction_id,
                format_time(withdrawal.transaction.at),
                withdrawal.transaction.player_id,
                format_cents(-withdrawal.transaction.amount_cents),
                withdrawal.bank_account.account_name,
                bankaccount.format(withdrawal.bank_account.account_number),
                format_time(withdrawal.submitted_at) if withdrawal.submitted_at else "no",
            ]
            for withdrawal in withdrawals.list_pending_withdrawals()
        ),
    )


@withdrawal_commands.command("process")
@click.argument("withdrawal_ids", nargs=-1, type=ROW_ID)
@click.option("--all", "processes_all", is_flag=True, help="Process every pending withdrawal.")
@operator_option
def process_withdrawals(
    withdrawal_ids: tuple[int, ...], processes_all: bool, operator: str
) -> None:
    """Pay withdrawals through the gateway. Exits with 1 if any is still pending."""
    if processes_all == bool(withdrawal_ids):
        raise click.UsageError("Give either WITHDRAWAL_IDS or --all.")
    if processes_all:
        pending = withdrawals.list_pending_withdrawals()
        withdrawal_ids = tuple(withdrawal.transaction_id for withdrawal in pending)

    pending_count = 0
    for withdrawal_id in withdrawal_ids:
        try:
            status = withdrawals.process_withdrawal(withdrawal_id, operator)
        except withdrawals.WithdrawalNotPendingError as error:
            if not processes_all:
                raise
            # Another operator finished it after the list was read.
            get_session().rollback()
            click.echo(str(error))
            continue
        pending_count += status == TransactionStatus.PENDING
        click.echo(f"Withdrawal {withdrawal_id}: {status}")
    if pending_count:
        raise click.ClickException(f"Still pending: {pending_count}. Run the command again later.")


@withdrawal_commands.command("reject")
@click.argument("withdrawal_id", type=ROW_ID)
@click.option("--reason", required=True, help="For the audit log.")
@operator_option
def reject_withdrawal(withdrawal_id: int, reason: str, operator: str) -> None:
    """Fail a withdrawal without paying it, and release its funds."""
    withdrawals.reject_withdrawal(withdrawal_id, reason, operator)
    get_session().commit()
    click.echo(f"Withdrawal {withdrawal_id}: failed")


@withdrawal_commands.command("list-accounts")
def list_accounts() -> None:
    """List the bank accounts that await verification."""
    print_table(
        ["Id", "Added", "Player", "Email", "Account name", "Account"],
        (
            [
                account.id,
                format_time(account.created_at),
                player.name,
                player.email,
                account.account_name,
                bankaccount.format(account.account_number),
            ]
            for account, player in bank_accounts.list_unreviewed_bank_accounts()
        ),
    )


@withdrawal_commands.command("verify-account")
@click.argument("account_id", type=ROW_ID)
@operator_option
def verify_account(account_id: int, operator: str) -> None:
    """Allow withdrawals to a bank account."""
    bank_accounts.review_bank_account(account_id, BankAccountStatus.VERIFIED, operator)
    get_session().commit()
    click.echo(f"Bank account {account_id}: verified")


@withdrawal_commands.command("reject-account")
@click.argument("account_id", type=ROW_ID)
@operator_option
def reject_account(account_id: int, operator: str) -> None:
    """Refuse withdrawals to a bank account, including pending ones not yet sent."""
    bank_accounts.review_bank_account(account_id, BankAccountStatus.REJECTED, operator)
    get_session().commit()
    click.echo(f"Bank account {account_id}: rejected")
