"""Full-text search across the conversations that a member has joined."""

from uuid import UUID

from sqlalchemy import Text, cast, func, literal, literal_column, select
from sqlalchemy.dialects.postgresql import TSQUERY

from rostrum.chat.access import get_readable_channel
from rostrum.chat.history import fetch_message_list
from rostrum.chat.message_models import Message
from rostrum.chat.message_schemas import MessageList
from rostrum.chat.models import ChannelMember
from rostrum.context import Context
from rostrum.members.models import Profile
from rostrum.pagination import PageRequest


async def build_text_query(context: Context, query: str) -> str:
    """Return a tsquery that requires every word of `query`, the last one as a prefix.

    PostgreSQL splits and quotes the words, so no character of `query` acts as an operator.
    """
    parsed_query = func.plainto_tsquery(
        literal_column("'simple'"), func.normalize_search_text(query.replace("\x00", " "))
    )
    words = await context.session.scalar(select(cast(parsed_query, Text)))
    return f"{words}:*" if words else ""


async def search_messages(
    context: Context,
    viewer: Profile,
    query: str,
    channel_id: UUID | None,
    page_request: PageRequest,
) -> MessageList:
    """Return the matches, newest first. `channel_id` limits them to one conversation."""
    text_query = cast(literal(await build_text_query(context, query), Text), TSQUERY)
    statement = select(Message.id).where(Message.search_vector.bool_op("@@")(text_query))
    if channel_id:
        channel = await get_readable_channel(context, viewer, channel_id)
        statement = statement.where(Message.channel_id == channel.id)
    else:
        joined_ids = select(ChannelMember.channel_id).where(ChannelMember.profile_id == viewer.id)
        statement = statement.where(Message.channel_id.in_(joined_ids))
    sort_columns = [Message.sent_at, Message.id]
    return await fetch_message_list(context, viewer, statement, page_request, sort_columns)
