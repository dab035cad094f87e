"""The channels that a member can join without an invitation."""

from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, exists, func, or_, select

from rostrum.chapters.models import Chapter
from rostrum.chat.channel_presentation import MEMBER_COUNT, build_channel_summary
from rostrum.chat.channel_schemas import CatalogChannelRead
from rostrum.chat.membership import add_members
from rostrum.chat.models import PRIVATE_KINDS, Channel, ChannelKind, ChannelMember
from rostrum.context import Context
from rostrum.errors import NotFoundError
from rostrum.members.models import Profile
from rostrum.pagination import Page, PageRequest, fetch_page
from rostrum.text_search import match_words

# IN can use the index on `kind`, whereas NOT IN would read every DM.
CATALOG_KINDS = [kind for kind in ChannelKind if kind not in PRIVATE_KINDS]


def match_catalog_channels(viewer: Profile) -> ColumnElement[bool]:
    """Match public channels and readable chapters' channels; archived ones for moderators only."""
    if viewer.is_state_officer:
        return Channel.kind.in_(CATALOG_KINDS)
    is_own_chapter = Channel.chapter_id == viewer.chapter_id
    is_open = or_(Channel.public, is_own_chapter) & ~Channel.archived
    return is_open | is_own_chapter if viewer.is_leader else is_open


def select_catalog_channels(viewer: Profile) -> Select[*tuple[Any, ...]]:
    """Select the arguments of `build_catalog_channel`."""
    is_joined = exists().where(
        ChannelMember.channel_id == Channel.id, ChannelMember.profile_id == viewer.id
    )
    return (
        select(Channel, Chapter.name, MEMBER_COUNT, is_joined)
        .outerjoin(Chapter, Chapter.id == Channel.chapter_id)
        .where(match_catalog_channels(viewer))
    )


def build_catalog_channel(
    viewer: Profile, channel: Channel, chapter_name: str | None, member_count: int, joined: bool
) -> CatalogChannelRead:
    summary = build_channel_summary(viewer, channel, chapter_name, member_count)
    return CatalogChannelRead(**dict(summary), joined=joined)


async def list_catalog_channels(
    context: Context, viewer: Profile, query: str, page_request: PageRequest
) -> Page[CatalogChannelRead]:
    """List committees, statewide channels, the viewer's chapter, other chapters, then archives."""
    section_index = case(
        (Channel.archived, 4),
        (Channel.kind == ChannelKind.COMMITTEE, 0),
        (Channel.public, 1),
        (Channel.chapter_id == viewer.chapter_id, 2),
        else_=3,
    )
    search_text = func.normalize_search_text(
        func.concat_ws(" ", Channel.name, Channel.description, Chapter.name)
    )
    return await fetch_page(
        context.session,
        select_catalog_channels(viewer).where(match_words(search_text, query.replace("#", " "))),
        page_request,
        sort_columns=[section_index, Channel.name, Channel.id],
        build_item=partial(build_catalog_channel, viewer),
    )


async def get_catalog_channel(
    context: Context, viewer: Profile, channel_id: UUID
) -> CatalogChannelRead:
    result = await context.session.execute(
        select_catalog_channels(viewer).where(Channel.id == channel_id)
    )
    row = result.first()
    if row is None:
        raise NotFoundError("Channel", channel_id)
    return build_catalog_channel(viewer, *row)


async def join_channel(context: Context, viewer: Profile, channel_id: UUID) -> None:
    """Join a channel of the catalog. Joining twice changes nothing."""
    # Waits for a concurrent move or demotion, which would otherwise miss the new membership.
    await context.session.refresh(viewer, with_for_update={"read": True})
    channel = await context.session.scalar(
        select(Channel).where(Channel.id == channel_id, match_catalog_channels(viewer))
    )
    if channel is None:
        raise NotFoundError("Channel", channel_id)
    await add_members(context, channel, Profile.id == viewer.id)
