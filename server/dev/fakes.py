"""Fake external services for development and tests."""

from collections.abc import Sequence
from email.message import EmailMessage

from rostrum.schemas import Schema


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
