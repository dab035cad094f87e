"""Full-text search across the conversations that a member has joined."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Text,
    any_,
    cast,
    func,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, TSQUERY

from rostrum.chat.access import get_readable_channel
from rostrum.chat.history import fetch_message_list
from rostrum.chat.message_models import Message
from rostrum.chat.message_schemas import MessageList
from rostrum.chat.models import ChannelMember
from rostrum.chat.search_query import build_text_query
from rostrum.context import Context
from rostrum.members.models import Profile
from rostrum.pagination import PageRequest

SAMPLE_SIZE = 500
MIN_FREQUENT_MATCH_COUNT = 10


async def list_searched_channel_ids(
    context: Context, viewer: Profile, channel_id: UUID | None
) -> Sequence[UUID]:
    if channel_id:
        return [(await get_readable_channel(context, viewer, channel_id)).id]
    joined_ids = select(ChannelMember.channel_id).where(ChannelMember.profile_id == viewer.id)
    return (await context.session.scalars(joined_ids)).all()


async def choose_sort_key(
    context: Context, is_readable: ColumnElement[bool], has_words: ColumnElement[bool]
) -> SQLColumnExpression[datetime]:
    """Return `sent_at` in a form that selects the faster index.

    Frequent words are found fastest by walking the `sent_at` index, rare ones through the text
    index. PostgreSQL assumes that every prefix is frequent, so the newest readable messages are
    sampled instead. No index covers the `coalesce` form.
    """
    sample = (
        select(has_words.label("has_words"))
        .where(is_readable)
        .order_by(Message.sent_at.desc())
        .limit(SAMPLE_SIZE)
        .subquery()
    )
    match_count = await context.session.scalar(select(func.count()).where(sample.c.has_words))
    is_frequent = (match_count or 0) >= MIN_FREQUENT_MATCH_COUNT
    return Message.sent_at if is_frequent else func.coalesce(Message.sent_at)


async def search_messages(
    context: Context,
    viewer: Profile,
    query: str,
    channel_id: UUID | None,
    page_request: PageRequest,
) -> MessageList:
    """Return the matches, newest first. `channel_id` limits them to one conversation."""
    text_query = cast(literal(await build_text_query(context, query), Text), TSQUERY)
    has_words = Message.search_vector.bool_op("@@")(text_query)
    # With a subquery for the ids, PostgreSQL would assume that each channel is of average size,
    # and read every message of the statewide channel.
    channel_ids = await list_searched_channel_ids(context, viewer, channel_id)
    is_readable = Message.channel_id == any_(literal(channel_ids, ARRAY(Message.channel_id.type)))
    sort_columns = [await choose_sort_key(context, is_readable, has_words), Message.id]
    statement = select(Message.id).where(is_readable, has_words)
    return await fetch_message_list(context, viewer, statement, page_request, sort_columns)
