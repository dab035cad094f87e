"""Adds and removes channel members, and keeps their open sockets in step."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, literal, or_, select
from sqlalchemy.dialects.postgresql import insert

from rostrum.chat.models import Channel, ChannelKind, ChannelMember
from rostrum.context import Context
from rostrum.members.models import Profile
from rostrum.notifications.delivery import delete_matching_notifications
from rostrum.notifications.models import Notification
from rostrum.realtime import topics
from rostrum.realtime.publishing import (
    publish_invalidation,
    subscribe_profiles,
    unsubscribe_profiles,
)

MEMBER_COLUMNS = ["channel_id", "profile_id", "last_read_sequence"]


async def join_default_channels(context: Context, profile: Profile) -> None:
    """Add `profile` to its chapter's channels and the statewide ones, with nothing unread.

    Open sockets are not subscribed here: the caller publishes an access change.
    """
    rows = select(Channel.id, literal(profile.id), Channel.last_sequence).where(
        or_(
            Channel.chapter_id == profile.chapter_id,
            Channel.kind.in_([ChannelKind.STATE_BOARD, ChannelKind.STATEWIDE]),
        )
    )
    await context.session.execute(
        insert(ChannelMember).from_select(MEMBER_COLUMNS, rows).on_conflict_do_nothing()
    )


async def delete_memberships(
    context: Context, profile_id: UUID, channels: ColumnElement[bool]
) -> None:
    """Also deletes the member's notifications of `channels`, whose excerpts would follow edits."""
    channel_ids = select(Channel.id).where(channels)
    await context.session.execute(
        delete(ChannelMember).where(
            ChannelMember.profile_id == profile_id, ChannelMember.channel_id.in_(channel_ids)
        )
    )
    await delete_matching_notifications(
        context, Notification.profile_id == profile_id, Notification.channel_id.in_(channel_ids)
    )


async def update_chapter_channels(context: Context, profile: Profile) -> None:
    """Apply a change of `profile.chapter_id` or `profile.role` to its chapter channels.

    Only a state officer keeps other chapters' channels. The caller publishes an access change.
    """
    if not profile.is_state_officer:
        await delete_memberships(context, profile.id, Channel.chapter_id != profile.chapter_id)
    await join_default_channels(context, profile)


async def publish_channel_list_change(context: Context, profile_ids: Sequence[UUID]) -> None:
    profile_topics = [topics.get_profile_topic(profile_id) for profile_id in profile_ids]
    await publish_invalidation(context, profile_topics, "channels", "channelCatalog")


async def publish_channel_change(context: Context, channel: Channel) -> None:
    await publish_invalidation(context, [topics.get_channel_topic(channel.id)], "channels")


async def add_members(context: Context, channel: Channel, profiles: ColumnElement[bool]) -> None:
    """Add each `Profile` that matches `profiles` and is not in `channel`, with nothing unread."""
    rows = select(literal(channel.id), Profile.id, literal(channel.last_sequence)).where(profiles)
    result = await context.session.scalars(
        insert(ChannelMember)
        .from_select(MEMBER_COLUMNS, rows)
        .on_conflict_do_nothing()
        .returning(ChannelMember.profile_id)
    )
    added_ids = result.all()
    await subscribe_profiles(context, added_ids, topics.get_channel_topic(channel.id))
    await publish_channel_list_change(context, added_ids)


async def remove_member(context: Context, channel: Channel, profile_id: UUID) -> None:
    await delete_memberships(context, profile_id, Channel.id == channel.id)
    await unsubscribe_profiles(context, [profile_id], topics.get_channel_topic(channel.id))
    await publish_channel_list_change(context, [profile_id])
