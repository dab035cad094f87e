"""Attaches a link preview after the message is committed, so that a slow page delays nothing."""

from contextlib import suppress
from functools import partial
from uuid import UUID

from rostrum.chat.message_access import lock_message
from rostrum.chat.message_text import find_first_link
from rostrum.chat.message_updates import publish_message_update
from rostrum.context import Context, Runtime
from rostrum.errors import RateLimitError
from rostrum.previews.service import PREVIEW_REQUESTS, look_up_preview
from rostrum.rate_limits import count_attempt


async def attach_preview(runtime: Runtime, *, sender_id: UUID, message_id: UUID, url: str) -> None:
    # Past the sender's limit, the message keeps its plain link.
    with suppress(RateLimitError):
        async with runtime.open_context() as context:
            await count_attempt(context, PREVIEW_REQUESTS, sender_id)
            preview = await look_up_preview(context, url)
            if preview is None:
                return
            message = await lock_message(context, message_id)
            # The message may have been edited or deleted during the fetch.
            if message and find_first_link(message.text) == url:
                message.link_preview_id = preview.id
                await publish_message_update(context, message)


def schedule_preview(context: Context, sender_id: UUID, message_id: UUID, text: str) -> None:
    if url := find_first_link(text):
        context.run_after_commit(
            partial(attach_preview, sender_id=sender_id, message_id=message_id, url=url)
        )
