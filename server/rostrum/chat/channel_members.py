"""A channel's member list, and the viewer's own membership."""

from uuid import UUID

from sqlalchemy import exists, select, update

from rostrum.chat.access import can_leave, get_readable_channel, match_channel_members
from rostrum.chat.membership import (
    publish_channel_change,
    publish_channel_list_change,
    remove_member,
)
from rostrum.chat.models import ChannelKind, ChannelMember
from rostrum.context import Context
from rostrum.errors import ForbiddenError
from rostrum.members.filters import match_name
from rostrum.members.models import Profile
from rostrum.members.presentation import build_profile_summary
from rostrum.members.schemas import ProfileSummary
from rostrum.moderation.visibility import match_visible_to
from rostrum.pagination import Page, PageRequest, fetch_page


async def list_members(
    context: Context, viewer: Profile, channel_id: UUID, query: str, page_request: PageRequest
) -> Page[ProfileSummary]:
    """List the active members, leaders first."""
    channel = await get_readable_channel(context, viewer, channel_id)
    statement = select(Profile).where(match_channel_members(channel.id), match_name(query))
    # A reported member stays listed in a group, whose members need to know who reads it.
    if not channel.is_private:
        statement = statement.where(match_visible_to(viewer.id, Profile.id))
    return await fetch_page(
        context.session,
        statement,
        page_request,
        sort_columns=[Profile.role_rank, Profile.search_name, Profile.id],
        build_item=lambda profile: build_profile_summary(context, profile),
    )


async def set_muted(context: Context, viewer: Profile, channel_id: UUID, muted: bool) -> None:
    channel = await get_readable_channel(context, viewer, channel_id)
    await context.session.execute(
        update(ChannelMember)
        .where(ChannelMember.channel_id == channel.id, ChannelMember.profile_id == viewer.id)
        .values(muted=muted)
    )
    await publish_channel_list_change(context, [viewer.id])


async def leave_channel(context: Context, viewer: Profile, channel_id: UUID) -> None:
    """Leave a channel. The last member to leave a group deletes it, with its messages."""
    channel = await get_readable_channel(context, viewer, channel_id, lock=True)
    if not can_leave(viewer, channel):
        raise ForbiddenError("cannot_leave_channel", f"This {channel.kind} channel cannot be left")
    await remove_member(context, channel, viewer.id)
    if channel.kind != ChannelKind.GROUP:
        return
    has_members = exists().where(ChannelMember.channel_id == channel.id)
    if await context.session.scalar(select(has_members)):
        await publish_channel_change(context, channel)
    else:
        await context.session.delete(channel)
