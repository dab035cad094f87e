"""The external services that an entry point passes to `create_app`."""

from collections.abc import Sequence
from dataclasses import dataclass
from email.message import EmailMessage
from typing import Protocol

from rostrum.previews.web_client import WebClient
from rostrum.schemas import Schema


class Mailer(Protocol):
    async def send_email(self, message: EmailMessage) -> None:
        """Deliver `message`, or raise `OSError`."""


class PushSender(Protocol):
    async def send_push(self, tokens: Sequence[str], payload: Schema) -> None:
        """Deliver `payload` to the devices that `tokens` identify."""


class CardDeclinedError(Exception):
    """The payment processor refused the charge."""


class PaymentGateway(Protocol):
    """A payment processor. Both methods raise `OSError` when it cannot be reached."""

    async def charge_card(self, token: str, amount_cents: int, *, idempotency_key: str) -> str:
        """Charge US cents and return the charge's reference, or raise `CardDeclinedError`.

        A key that has already been charged returns the same reference without a second charge.
        """

    async def refund_charge(self, idempotency_key: str) -> None:
        """Refund the key's charge in full. Has no effect if there is none, or it is refunded."""


@dataclass(frozen=True)
class Services:
    mailer: Mailer
    push_sender: PushSender | None = None
    payment_gateway: PaymentGateway | None = None
    web_client: WebClient | None = None
