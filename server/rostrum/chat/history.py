"""Pages of one channel's messages."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from rostrum.chat.access import get_readable_channel
from rostrum.chat.message_access import get_readable_message
from rostrum.chat.message_models import Message
from rostrum.chat.message_presentation import SELECT_MESSAGES, build_message_list, load_message_list
from rostrum.chat.message_schemas import MessageList, MessagePage
from rostrum.context import Context
from rostrum.database import allow_cached_plans
from rostrum.errors import InvalidInputError
from rostrum.members.models import Profile
from rostrum.moderation.visibility import match_visible_to
from rostrum.pagination import PageRequest, fetch_page

PAGE_SIZE = 50
SELECT_PAGE = SELECT_MESSAGES.where(
    Message.channel_id == bindparam("channel_id"),
    Message.sequence.between(bindparam("start"), bindparam("end")),
)


def get_sequence_range(
    last_sequence: int, before: int | None, after: int | None, around: int | None
) -> tuple[int, int]:
    """Return the first and last sequence of a page, both inclusive."""
    if sum(anchor is not None for anchor in (before, after, around)) > 1:
        raise InvalidInputError("invalid_cursor", "Pass only one of cursor, after and around")
    if after is not None:
        return after + 1, min(after + PAGE_SIZE, last_sequence)
    end = last_sequence
    if before is not None:
        end = min(end, before - 1)
    if around is not None:
        end = min(end, max(around + PAGE_SIZE // 2, PAGE_SIZE))
    return max(end - PAGE_SIZE + 1, 1), end


async def list_messages(
    context: Context,
    viewer: Profile,
    channel_id: UUID,
    *,
    before: int | None = None,
    after: int | None = None,
    around: int | None = None,
) -> MessagePage:
    """Return the newest page, or the page before, after or around a sequence."""
    await allow_cached_plans(context.session)
    channel = await get_readable_channel(context, viewer, channel_id)
    start, end = get_sequence_range(channel.last_sequence, before, after, around)
    parameters = {"channel_id": channel.id, "start": start, "end": end, "viewer_id": viewer.id}
    rows = (await context.session.execute(SELECT_PAGE, parameters)).all()
    messages = await build_message_list(context, viewer, rows)
    messages.next_cursor = str(start) if start > 1 else None
    return MessagePage(
        **dict(messages), revision=channel.revision, last_sequence=channel.last_sequence
    )


async def get_message(context: Context, viewer: Profile, message_id: UUID) -> MessageList:
    message, _ = await get_readable_message(context, viewer, message_id)
    return await load_message_list(context, viewer, Message.id == message.id)


async def fetch_message_list(
    context: Context,
    viewer: Profile,
    id_statement: Select[UUID],
    page_request: PageRequest,
    sort_columns: list[Any],
) -> MessageList:
    """Return one page of the visible messages that `id_statement` selects, in descending order."""
    id_page = await fetch_page(
        context.session,
        id_statement.where(match_visible_to(viewer.id, Message.id)),
        page_request,
        sort_columns=sort_columns,
        build_item=lambda message_id: message_id,
        descending=True,
    )
    messages = await load_message_list(context, viewer, Message.id.in_(id_page.items))
    messages.items.sort(key=lambda message: id_page.items.index(message.id))
    messages.next_cursor = id_page.next_cursor
    return messages


async def list_pinned_messages(
    context: Context, viewer: Profile, channel_id: UUID, page_request: PageRequest
) -> MessageList:
    channel = await get_readable_channel(context, viewer, channel_id)
    statement = select(Message.id).where(
        Message.channel_id == channel.id, Message.pinned_at.is_not(None)
    )
    sort_columns = [Message.pinned_at, Message.id]
    return await fetch_message_list(context, viewer, statement, page_request, sort_columns)


async def list_image_messages(
    context: Context, viewer: Profile, channel_id: UUID, page_request: PageRequest
) -> MessageList:
    channel = await get_readable_channel(context, viewer, channel_id)
    statement = select(Message.id).where(
        Message.channel_id == channel.id, Message.image_id.is_not(None)
    )
    return await fetch_message_list(context, viewer, statement, page_request, [Message.sequence])
