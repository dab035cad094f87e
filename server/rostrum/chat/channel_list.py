from sqlalchemy import func, select
from sqlalchemy.orm import aliased

from rostrum.chapters.models import Chapter
from rostrum.chat.access import can_post
from rostrum.chat.channel_schemas import ChannelRead
from rostrum.chat.message_models import Message
from rostrum.chat.message_schemas import MessageRead
from rostrum.chat.models import Channel, ChannelMember
from rostrum.chat.read_positions import UNREAD_COUNT
from rostrum.context import Context
from rostrum.members.models import Profile
from rostrum.pagination import Page


async def list_joined_channels(context: Context, viewer: Profile) -> Page[ChannelRead]:
    other_member = aliased(ChannelMember)
    member_count = select(func.count()).where(other_member.channel_id == Channel.id)
    last_message = aliased(Message)
    rows = await context.session.execute(
        select(
            Channel,
            ChannelMember.last_read_sequence,
            Chapter.name,
            last_message,
            member_count.scalar_subquery(),
            UNREAD_COUNT,
        )
        .select_from(ChannelMember)
        .join(Channel)
        .outerjoin(Chapter, Chapter.id == Channel.chapter_id)
        .outerjoin(
            last_message,
            (last_message.channel_id == Channel.id)
            & (last_message.sequence == Channel.last_sequence),
        )
        .where(ChannelMember.profile_id == viewer.id)
        .order_by(Channel.name)
    )
    items = [
        ChannelRead(
            id=channel.id,
            kind=channel.kind,
            name=channel.name,
            chapter_id=channel.chapter_id,
            chapter_name=chapter_name,
            public=channel.public,
            read_only=channel.read_only,
            can_post=can_post(viewer, channel),
            member_count=member_count,
            revision=channel.revision,
            last_sequence=channel.last_sequence,
            last_read_sequence=last_read_sequence,
            unread_count=unread_count,
            last_message=MessageRead.model_validate(message) if message else None,
        )
        for channel, last_read_sequence, chapter_name, message, member_count, unread_count in rows
    ]
    return Page(items=items, next_cursor=None)
