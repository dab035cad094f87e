from datetime import timedelta

from sqlalchemy import update

from dev.seed.demo import Demo
from rostrum.clock import get_current_time
from rostrum.notifications.models import Notification

MAX_UNREAD_AGE = timedelta(hours=4)


async def seed_notifications(demo: Demo) -> None:
    """The other seeds fill the inboxes. Members have read all but the latest rows."""
    cutoff = get_current_time() - MAX_UNREAD_AGE
    async with demo.open_context() as context:
        await context.session.execute(
            update(Notification).where(Notification.created_at < cutoff).values(read=True)
        )
