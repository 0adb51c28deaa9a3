from collections.abc import Mapping

from fantail.wallet.gateway import Card, Payee, PaymentGateway, PaymentStatus


class FakePaymentGateway(PaymentGateway):
    """Approves, declines or stays pending as configured, and records each amount by reference."""

    def __init__(self, card_statuses: Mapping[str, PaymentStatus] | None = None) -> None:
        self.card_statuses = card_statuses or {}
        self.charge_status = PaymentStatus.APPROVED
        self.resolved_status = PaymentStatus.APPROVED
        self.payout_status = PaymentStatus.APPROVED
        self.error: Exception | None = None
        self.charges: list[tuple[str, int]] = []
        self.payouts: dict[str, int] = {}

    def charge_card(self, reference: str, amount_cents: int, card: Card) -> PaymentStatus:
        self.charges.append((reference, amount_cents))
        self._raise_configured_error()
        return self.card_statuses.get(card.number, self.charge_status)

    def resolve_charge(self, reference: str) -> PaymentStatus:
        self._raise_configured_error()
        return self.resolved_status

    def send_payout(self, reference: str, amount_cents: int, payee: Payee) -> PaymentStatus:
        self.payouts[reference] = amount_cents
        self._raise_configured_error()
        return self.payout_status

    def _raise_configured_error(self) -> None:
        if self.error is not None:
            raise self.error
