"""The interface between the wallet and the operator's payment provider."""

from abc import ABC, abstractmethod
from dataclasses import dataclass, field
from enum import StrEnum


class PaymentStatus(StrEnum):
    APPROVED = "approved"
    DECLINED = "declined"
    PENDING = "pending"


@dataclass(frozen=True)
class Card:
    """Card details for one charge. They are excluded from `repr`, so no log can hold them."""

    number: str = field(repr=False)
    expiry_month: int = field(repr=False)
    expiry_year: int = field(repr=False)
    security_code: str = field(repr=False)
    holder_name: str = field(repr=False)


@dataclass(frozen=True)
class Payee:
    account_name: str
    account_number: str = field(repr=False)


class PaymentGateway(ABC):
    """Moves New Zealand dollars into and out of wallets.

    `reference` is unique to one transaction and is the provider's idempotency key. Any exception
    means that the outcome is unknown: the transaction stays pending and is resolved later.
    """

    @abstractmethod
    def charge_card(self, reference: str, amount_cents: int, card: Card) -> PaymentStatus:
        """Charge `card`. Return or raise within 10 seconds."""

    @abstractmethod
    def resolve_charge(self, reference: str) -> PaymentStatus:
        """Return the status of a charge, or DECLINED if the provider never received it."""

    @abstractmethod
    def send_payout(self, reference: str, amount_cents: int, payee: Payee) -> PaymentStatus:
        """Pay `payee`. A repeated `reference` pays nothing and returns the payout's status."""
