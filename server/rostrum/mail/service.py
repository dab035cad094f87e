"""The email queue. A request only inserts a row, so an SMTP outage fails no request."""

from datetime import timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import structlog
from sqlalchemy import delete, select

from rostrum.clock import get_current_time
from rostrum.config import Settings
from rostrum.context import Context, Runtime
from rostrum.mail.models import QueuedEmail

logger = structlog.get_logger()

DEFAULT_LIFETIME = timedelta(days=3)
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_DELAY = timedelta(hours=1)


def queue_email(
    context: Context,
    recipient: str,
    subject: str,
    body: str,
    lifetime: timedelta = DEFAULT_LIFETIME,
) -> None:
    """Queue a plain-text email, which is retried until `lifetime` has passed."""
    context.session.add(
        QueuedEmail(
            recipient=recipient,
            subject=" ".join(subject.split()),
            body=body,
            expires_at=get_current_time() + lifetime,
        )
    )
    context.run_after_commit(deliver_in_new_context)


async def deliver_in_new_context(runtime: Runtime) -> None:
    async with runtime.open_context() as context:
        await deliver_due_emails(context)


def build_message(settings: Settings, email: QueuedEmail) -> EmailMessage:
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = email.recipient
    message["Subject"] = email.subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=settings.public_url.host)
    message.set_content(email.body)
    return message


async def claim_due_email(context: Context) -> QueuedEmail | None:
    """Postpone one due email and commit, so that no other process sends it meanwhile."""
    now = get_current_time()
    email = await context.session.scalar(
        select(QueuedEmail)
        .where(QueuedEmail.next_attempt_at <= now, QueuedEmail.expires_at > now)
        .order_by(QueuedEmail.expires_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if email:
        delay = FIRST_RETRY_DELAY * 2 ** min(email.attempt_count, 10)
        email.next_attempt_at = now + min(delay, MAX_RETRY_DELAY)
        email.attempt_count += 1
    await context.release_connection()
    return email


async def deliver_due_emails(context: Context) -> None:
    while email := await claim_due_email(context):
        try:
            await context.runtime.services.mailer.send_email(build_message(context.settings, email))
        except OSError as error:
            logger.warning("email_failed", email_id=str(email.id), error=type(error).__name__)
        else:
            await context.session.execute(delete(QueuedEmail).where(QueuedEmail.id == email.id))
    await context.session.execute(
        delete(QueuedEmail).where(QueuedEmail.expires_at <= get_current_time())
    )
