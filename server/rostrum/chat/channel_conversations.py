"""DMs and group chats."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from rostrum.chat.access import get_readable_channel
from rostrum.chat.channel_schemas import MAX_GROUP_SIZE, GroupCreate
from rostrum.chat.membership import add_members, publish_channel_change, remove_member
from rostrum.chat.models import Channel, ChannelKind, ChannelMember
from rostrum.context import Context
from rostrum.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from rostrum.friends.blocks import match_unblocked_profiles
from rostrum.friends.models import build_pair_key
from rostrum.members.filters import IS_ACTIVE
from rostrum.members.models import Profile
from rostrum.rate_limits import RateLimit, count_attempt

NEW_CONVERSATION_LIMIT = RateLimit("new_conversation", 100, timedelta(hours=1))


async def can_reach_profiles(
    context: Context, viewer: Profile, profile_ids: Collection[UUID]
) -> bool:
    """Return whether every one of `profile_ids` is active, with no block in either direction."""
    reachable_count = await context.session.scalar(
        select(func.count()).where(
            Profile.id.in_(profile_ids), IS_ACTIVE, match_unblocked_profiles(viewer.id)
        )
    )
    return reachable_count == len(profile_ids)


async def get_or_create_dm(context: Context, viewer: Profile, other_id: UUID) -> Channel:
    if other_id == viewer.id:
        raise InvalidInputError("own_profile", "profileId must differ from the caller's id")
    if not await can_reach_profiles(context, viewer, [other_id]):
        raise ForbiddenError("cannot_message", f"Profile {other_id} is unreachable")
    pair_key = build_pair_key(viewer.id, other_id)
    select_dm = select(Channel).where(Channel.pair_key == pair_key)
    if channel := await context.session.scalar(select_dm):
        return channel

    await count_attempt(context, NEW_CONVERSATION_LIMIT, viewer.id)
    # A concurrent insert for the same pair waits here until the first one commits.
    await context.session.execute(
        insert(Channel)
        .values(kind=ChannelKind.DM, name="", pair_key=pair_key, created_by=viewer.id)
        .on_conflict_do_nothing(index_elements=[Channel.pair_key])
    )
    channel = (await context.session.scalars(select_dm)).one()
    await add_members(context, channel, Profile.id.in_([viewer.id, other_id]))
    return channel


async def require_invitable_profiles(
    context: Context, viewer: Profile, profile_ids: Collection[UUID]
) -> None:
    if not await can_reach_profiles(context, viewer, profile_ids):
        raise ForbiddenError("cannot_add_member", "One of profileIds is unreachable")


async def create_group(context: Context, viewer: Profile, values: GroupCreate) -> Channel:
    invitee_ids = set(values.profile_ids) - {viewer.id}
    if len(invitee_ids) < 2:
        raise InvalidInputError("invalid_input", "profileIds must name at least 2 other members")
    await count_attempt(context, NEW_CONVERSATION_LIMIT, viewer.id)
    await require_invitable_profiles(context, viewer, invitee_ids)
    channel = Channel(kind=ChannelKind.GROUP, name=values.name, created_by=viewer.id)
    context.session.add(channel)
    await context.session.flush()
    await add_members(context, channel, Profile.id.in_([viewer.id, *invitee_ids]))
    return channel


async def lock_group(context: Context, viewer: Profile, channel_id: UUID) -> Channel:
    channel = await get_readable_channel(context, viewer, channel_id, lock=True)
    # The locking statement reads memberships from before its wait, so they are read again.
    membership = await context.session.get(ChannelMember, (channel.id, viewer.id))
    if channel.kind != ChannelKind.GROUP or membership is None:
        raise NotFoundError("Group", channel_id)
    return channel


async def rename_group(context: Context, viewer: Profile, channel_id: UUID, name: str) -> None:
    channel = await lock_group(context, viewer, channel_id)
    channel.name = name
    await publish_channel_change(context, channel)


async def add_group_members(
    context: Context, viewer: Profile, channel_id: UUID, profile_ids: Collection[UUID]
) -> None:
    """Add those of `profile_ids` who are not yet in the group. They can read its history."""
    channel = await lock_group(context, viewer, channel_id)
    member_ids = set(
        await context.session.scalars(
            select(ChannelMember.profile_id).where(ChannelMember.channel_id == channel.id)
        )
    )
    invitee_ids = set(profile_ids) - member_ids
    if len(member_ids) + len(invitee_ids) > MAX_GROUP_SIZE:
        raise ConflictError("group_full", f"A group holds at most {MAX_GROUP_SIZE} members")
    await require_invitable_profiles(context, viewer, invitee_ids)
    await publish_channel_change(context, channel)
    await add_members(context, channel, Profile.id.in_(invitee_ids))


async def remove_group_member(
    context: Context, viewer: Profile, channel_id: UUID, profile_id: UUID
) -> None:
    channel = await lock_group(context, viewer, channel_id)
    if channel.created_by != viewer.id:
        raise ForbiddenError("forbidden", "Only the group's creator removes members")
    if profile_id == viewer.id:
        raise InvalidInputError("own_profile", "profile_id must differ from the caller's id")
    await remove_member(context, channel, profile_id)
    await publish_channel_change(context, channel)
