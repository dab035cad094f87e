"""Leaders create, rename and archive chapter channels, and state officers also committees."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.exc import IntegrityError

from rostrum.chapters.models import Chapter
from rostrum.chat.access import can_moderate
from rostrum.chat.channel_schemas import ChannelCreate, ChannelUpdate
from rostrum.chat.membership import add_members, publish_channel_change
from rostrum.chat.models import Channel, ChannelKind
from rostrum.context import Context
from rostrum.errors import ConflictError, ForbiddenError, NotFoundError
from rostrum.members.filters import IS_APPROVED
from rostrum.members.models import Profile
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_invalidation


async def save_channel(context: Context, channel: Channel) -> None:
    """Write `channel`. The database keeps names unique per chapter and among public channels."""
    name = channel.name
    context.session.add(channel)
    try:
        await context.session.flush()
    except IntegrityError as error:
        raise ConflictError("channel_name_taken", f"name {name!r} is in use") from error
    await publish_invalidation(
        context, topics.list_reader_topics(channel.chapter_id), "channelCatalog"
    )


async def create_channel(context: Context, leader: Profile, values: ChannelCreate) -> Channel:
    """Create a channel with `leader` in it, and for a chapter channel the whole chapter."""
    chapter_id = values.chapter_id
    if not leader.can_lead_chapter(chapter_id):
        raise ForbiddenError("forbidden", f"role {leader.role} does not lead chapter {chapter_id}")
    members = Profile.id == leader.id
    if chapter_id:
        if await context.session.get(Chapter, chapter_id) is None:
            raise NotFoundError("Chapter", chapter_id)
        members |= IS_APPROVED & (Profile.chapter_id == chapter_id)
    channel = Channel(
        kind=ChannelKind.CHAPTER if chapter_id else ChannelKind.COMMITTEE,
        chapter_id=chapter_id,
        name=values.name,
        description=values.description,
        public=chapter_id is None,
        created_by=leader.id,
    )
    await save_channel(context, channel)
    # The lock keeps out a member who is being moved to another chapter at this moment.
    member_ids = select(Profile.id).where(members).order_by(Profile.id).with_for_update(read=True)
    await add_members(context, channel, Profile.id.in_(member_ids))
    return channel


async def require_archivable_channel(context: Context, channel: Channel) -> None:
    """The state board, the statewide channel and one channel of each chapter stay open."""
    if channel.kind == ChannelKind.COMMITTEE:
        return
    if channel.chapter_id:
        await context.session.get(Chapter, channel.chapter_id, with_for_update={"key_share": True})
        has_open_sibling = exists().where(
            Channel.chapter_id == channel.chapter_id, Channel.id != channel.id, ~Channel.archived
        )
        if await context.session.scalar(select(has_open_sibling)):
            return
    raise ConflictError("channel_required", f"Channel {channel.id} is the last one of its kind")


async def update_channel(
    context: Context, leader: Profile, channel_id: UUID, values: ChannelUpdate
) -> None:
    channel = await context.session.get(Channel, channel_id)
    if channel is None or not can_moderate(leader, channel):
        raise NotFoundError("Channel", channel_id)
    if values.archived:
        await require_archivable_channel(context, channel)
    for field_name in values.model_fields_set:
        setattr(channel, field_name, getattr(values, field_name))
    await save_channel(context, channel)
    await publish_channel_change(context, channel)
