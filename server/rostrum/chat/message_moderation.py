"""What the handling of a report does to a message. Callers authorize the action."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import delete

from rostrum.chat.message_access import lock_message
from rostrum.chat.message_models import Message, Reaction
from rostrum.chat.message_schemas import MessageRead
from rostrum.chat.message_updates import publish_message_update
from rostrum.context import Context
from rostrum.notifications.delivery import delete_notifications, replace_excerpt
from rostrum.notifications.models import Notification


async def erase_message(context: Context, message: Message) -> MessageRead:
    """Erase the content of a locked message. The row stays, so that sequences have no gaps."""
    message.deleted = True
    message.text = ""
    message.image_id = None
    message.link_preview_id = None
    message.reply_to_id = None
    message.pinned_at = None
    await context.session.execute(delete(Reaction).where(Reaction.message_id == message.id))
    # A DM's inbox row may stand for earlier messages too. Then only its excerpt is erased.
    await delete_notifications(context, message.id, Notification.item_count == 1)
    await replace_excerpt(context, message.id)
    return await publish_message_update(context, message)


async def remove_message(context: Context, message_id: UUID) -> None:
    message = await lock_message(context, message_id)
    if message and not message.deleted:
        await erase_message(context, message)


async def update_message_visibility(
    context: Context, message_id: UUID, reporter_ids: Iterable[UUID]
) -> None:
    """Publish a message after a report on it was filed or resolved.

    `reporter_ids` are the members whose own report began or stopped hiding it.
    """
    message = await lock_message(context, message_id)
    if message and not message.deleted:
        await publish_message_update(context, message, reporter_ids)
