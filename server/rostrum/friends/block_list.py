"""A member's own block list."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from rostrum.context import Context
from rostrum.errors import ConflictError, NotFoundError
from rostrum.friends.blocks import match_profiles_blocked_by
from rostrum.friends.friendships import remove_friendship
from rostrum.friends.models import Block
from rostrum.members.directory import list_profile_summaries
from rostrum.members.models import Profile
from rostrum.members.presentation import build_profile_summary
from rostrum.members.schemas import ProfileSummary
from rostrum.pagination import Page, PageRequest, fetch_page
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_invalidation

# Bounds the id list that the app holds to collapse messages.
MAX_BLOCK_COUNT = 1000


async def list_blocked_ids(context: Context, viewer: Profile) -> list[UUID]:
    blocked_ids = await context.session.scalars(
        select(Block.blocked_id).where(Block.blocker_id == viewer.id)
    )
    return list(blocked_ids)


async def list_blocked_profiles(
    context: Context, viewer: Profile, page_request: PageRequest
) -> Page[ProfileSummary]:
    return await fetch_page(
        context.session,
        select(Profile).where(match_profiles_blocked_by(viewer.id)),
        page_request,
        sort_columns=[Profile.search_name, Profile.id],
        build_item=lambda profile: build_profile_summary(context, profile),
    )


async def publish_block_change(context: Context, viewer: Profile) -> None:
    """Only the blocker's devices are told, because block lists are private."""
    await publish_invalidation(
        context, [topics.get_profile_topic(viewer.id)], "blocks", "profiles", "channels", "posts"
    )


async def block_profile(context: Context, viewer: Profile, profile_id: UUID) -> None:
    """Block a member, including a reported or suspended one, and end any friendship."""
    if not await list_profile_summaries(context, [profile_id]):
        raise NotFoundError("Profile", profile_id)
    if len({*await list_blocked_ids(context, viewer), profile_id}) > MAX_BLOCK_COUNT:
        raise ConflictError("block_list_full", f"A block list holds {MAX_BLOCK_COUNT} profiles")
    await remove_friendship(context, viewer, profile_id)
    await context.session.execute(
        insert(Block).values(blocker_id=viewer.id, blocked_id=profile_id).on_conflict_do_nothing()
    )
    await publish_block_change(context, viewer)


async def unblock_profile(context: Context, viewer: Profile, profile_id: UUID) -> None:
    await context.session.execute(
        delete(Block).where(Block.blocker_id == viewer.id, Block.blocked_id == profile_id)
    )
    await publish_block_change(context, viewer)
