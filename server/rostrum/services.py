"""The external services that an entry point passes to `create_app`."""

from collections.abc import Sequence
from dataclasses import dataclass
from email.message import EmailMessage
from typing import Protocol

from rostrum.schemas import Schema


class Mailer(Protocol):
    async def send_email(self, message: EmailMessage) -> None:
        """Deliver `message`, or raise `OSError`."""


class PushSender(Protocol):
    async def send_push(self, tokens: Sequence[str], payload: Schema) -> None:
        """Deliver `payload` to the devices that `tokens` identify."""


@dataclass(frozen=True)
class Services:
    mailer: Mailer
    push_sender: PushSender | None = None
