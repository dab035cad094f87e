"""Fake external services for development and tests."""

from collections.abc import Sequence
from email.message import EmailMessage

from rostrum.schemas import Schema
from rostrum.services import CardDeclinedError

APPROVED_CARD_TOKEN = "tok_approved"


class FakeMailer:
    """Records each email, and prints it while `is_printing` is set."""

    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []
        self.is_printing = False

    async def send_email(self, message: EmailMessage) -> None:
        self.messages.append(message)
        if self.is_printing:
            header = f"Email to {message['To']}: {message['Subject']}"
            print(f"\n{header}\n\n{message.get_content()}", flush=True)

    def list_bodies(self, recipient: str) -> list[str]:
        return [message.get_content() for message in self.messages if message["To"] == recipient]


class FakePushSender:
    """Holds each payload until the fake push service in the app fetches it."""

    def __init__(self) -> None:
        self.payloads_by_token: dict[str, list[Schema]] = {}

    async def send_push(self, tokens: Sequence[str], payload: Schema) -> None:
        for token in tokens:
            self.payloads_by_token.setdefault(token, []).append(payload)

    def take_payloads(self, token: str) -> list[Schema]:
        return self.payloads_by_token.pop(token, [])


class FakePaymentGateway:
    """Approves `APPROVED_CARD_TOKEN` and declines every other token."""

    def __init__(self) -> None:
        self.amount_cents_by_key: dict[str, int] = {}
        self.refunded_keys: set[str] = set()

    async def charge_card(self, token: str, amount_cents: int, *, idempotency_key: str) -> str:
        if token != APPROVED_CARD_TOKEN and idempotency_key not in self.amount_cents_by_key:
            raise CardDeclinedError
        self.amount_cents_by_key.setdefault(idempotency_key, amount_cents)
        return f"ch_{idempotency_key[:8]}"

    async def refund_charge(self, idempotency_key: str) -> None:
        if idempotency_key in self.amount_cents_by_key:
            self.refunded_keys.add(idempotency_key)
