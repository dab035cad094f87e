"""The channels that a member has joined."""

from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, bindparam, func, select, true

from rostrum.chapters.models import Chapter
from rostrum.chat.access import can_leave, can_post
from rostrum.chat.channel_presentation import MEMBER_COUNT, build_channel_summary
from rostrum.chat.channel_schemas import ChannelPage, ChannelRead, PostingRestriction
from rostrum.chat.message_presentation import VIEWER_ID, list_profile_ids, load_last_messages
from rostrum.chat.message_schemas import MessageRead
from rostrum.chat.models import Channel, ChannelKind, ChannelMember
from rostrum.chat.read_positions import UNREAD_COUNT
from rostrum.context import Context
from rostrum.errors import NotFoundError
from rostrum.friends.blocks import match_profiles_blocked_by
from rostrum.members.directory import list_profile_summaries
from rostrum.members.filters import IS_ACTIVE
from rostrum.members.models import Profile
from rostrum.members.presentation import build_profile_summary
from rostrum.pagination import Page, PageRequest, fetch_page

# The app needs every channel for the unread badge, so most members should need one request.
CHANNEL_PAGE_SIZE = 200
MAX_PARTICIPANT_COUNT = 3

SELECT_JOINED_CHANNELS = (
    select(
        Channel,
        ChannelMember.muted,
        ChannelMember.last_read_sequence,
        Chapter.name,
        MEMBER_COUNT,
        UNREAD_COUNT,
    )
    .select_from(ChannelMember)
    .join(Channel)
    .outerjoin(Chapter, Chapter.id == Channel.chapter_id)
)

NAME_RANK = func.row_number().over(
    partition_by=ChannelMember.channel_id, order_by=(Profile.search_name, Profile.id)
)
RANKED_MEMBERS = (
    select(ChannelMember.channel_id, ChannelMember.profile_id, NAME_RANK.label("rank"))
    .join(Profile)
    .where(
        ChannelMember.channel_id == any_(bindparam("channel_ids", type_=ARRAY(Uuid))),
        Profile.id != VIEWER_ID,
    )
    .subquery()
)
SELECT_PARTICIPANTS = (
    select(RANKED_MEMBERS.c.channel_id, Profile, IS_ACTIVE & ~match_profiles_blocked_by(VIEWER_ID))
    .join_from(RANKED_MEMBERS, Profile, Profile.id == RANKED_MEMBERS.c.profile_id)
    .where(RANKED_MEMBERS.c.rank <= MAX_PARTICIPANT_COUNT)
    .order_by(RANKED_MEMBERS.c.rank)
)


class JoinedChannel(NamedTuple):
    channel: Channel
    muted: bool
    last_read_sequence: int
    chapter_name: str | None
    member_count: int
    unread_count: int


class Participant(NamedTuple):
    profile: Profile
    # Active, and not blocked by the viewer.
    is_reachable: bool


async def load_participants(
    context: Context, viewer: Profile, channel_ids: Sequence[UUID]
) -> defaultdict[UUID, list[Participant]]:
    """Return the first few members of each channel other than `viewer`, by name."""
    rows = await context.session.execute(
        SELECT_PARTICIPANTS, {"channel_ids": channel_ids, "viewer_id": viewer.id}
    )
    participants = defaultdict(list)
    for channel_id, profile, is_reachable in rows:
        participants[channel_id].append(Participant(profile, is_reachable))
    return participants


def get_posting_restriction(
    viewer: Profile, channel: Channel, participants: Sequence[Participant]
) -> PostingRestriction | None:
    if channel.archived:
        return PostingRestriction.ARCHIVED
    if not can_post(viewer, channel):
        return PostingRestriction.READ_ONLY
    if channel.kind == ChannelKind.DM and not any(other.is_reachable for other in participants):
        return PostingRestriction.CANNOT_MESSAGE
    return None


def build_channel(
    context: Context,
    viewer: Profile,
    row: JoinedChannel,
    participants: Sequence[Participant],
    last_message: MessageRead | None,
) -> ChannelRead:
    channel = row.channel
    restriction = get_posting_restriction(viewer, channel, participants)
    return ChannelRead(
        **dict(build_channel_summary(viewer, channel, row.chapter_name, row.member_count)),
        public=channel.public,
        read_only=channel.read_only,
        created_by=channel.created_by,
        created_at=channel.created_at,
        participants=[build_profile_summary(context, other.profile) for other in participants],
        muted=row.muted,
        can_post=restriction is None,
        posting_restriction=restriction,
        can_leave=can_leave(viewer, channel),
        revision=channel.revision,
        last_sequence=channel.last_sequence,
        last_read_sequence=row.last_read_sequence,
        unread_count=row.unread_count,
        last_message=last_message,
    )


async def load_joined_channels(
    context: Context, viewer: Profile, condition: ColumnElement[bool], cursor: str | None = None
) -> Page[ChannelRead]:
    page = await fetch_page(
        context.session,
        SELECT_JOINED_CHANNELS.where(ChannelMember.profile_id == viewer.id, condition),
        PageRequest(cursor, CHANNEL_PAGE_SIZE),
        sort_columns=[Channel.created_at, Channel.id],
        build_item=JoinedChannel,
    )
    channels = [row.channel for row in page.items]
    participants = await load_participants(
        context, viewer, [channel.id for channel in channels if channel.is_private]
    )
    last_messages = await load_last_messages(
        context, viewer, {channel.id: channel.last_sequence for channel in channels}
    )
    items = [
        build_channel(
            context, viewer, row, participants[row.channel.id], last_messages.get(row.channel.id)
        )
        for row in page.items
    ]
    return Page(items=items, next_cursor=page.next_cursor)


async def list_joined_channels(
    context: Context, viewer: Profile, cursor: str | None
) -> ChannelPage:
    page = await load_joined_channels(context, viewer, true(), cursor)
    profile_ids = {
        profile_id
        for channel in page.items
        if channel.last_message
        for profile_id in list_profile_ids(channel.last_message)
    }
    return ChannelPage(
        items=page.items,
        next_cursor=page.next_cursor,
        profiles=await list_profile_summaries(context, profile_ids),
    )


async def get_joined_channel(context: Context, viewer: Profile, channel_id: UUID) -> ChannelRead:
    page = await load_joined_channels(context, viewer, Channel.id == channel_id)
    if not page.items:
        raise NotFoundError("Channel", channel_id)
    return page.items[0]
