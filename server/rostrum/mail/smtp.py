import asyncio
import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from email.message import EmailMessage
from urllib.parse import unquote

from rostrum.config import SmtpUrl

TIMEOUT_SECONDS = 20


class SmtpMailer:
    """Sends through `smtps://` (implicit TLS) or `smtp://`.

    An `smtp://` URL with credentials requires STARTTLS. Without them it is for a local relay.
    """

    def __init__(self, url: SmtpUrl) -> None:
        self.url = url
        self.executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="smtp")

    async def send_email(self, message: EmailMessage) -> None:
        await asyncio.get_running_loop().run_in_executor(self.executor, self.send_blocking, message)

    def send_blocking(self, message: EmailMessage) -> None:
        tls_context = ssl.create_default_context()
        host = self.url.host or ""
        has_implicit_tls = self.url.scheme == "smtps"
        with (
            smtplib.SMTP_SSL(
                host, self.url.port or 465, timeout=TIMEOUT_SECONDS, context=tls_context
            )
            if has_implicit_tls
            else smtplib.SMTP(host, self.url.port or 587, timeout=TIMEOUT_SECONDS)
        ) as client:
            if self.url.username:
                if not has_implicit_tls:
                    client.starttls(context=tls_context)
                client.login(unquote(self.url.username), unquote(self.url.password or ""))
            client.send_message(message)
