from collections.abc import Collection
from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Select, Uuid, and_, any_, bindparam, func, select
from sqlalchemy.orm import joinedload

from rostrum.context import Context
from rostrum.errors import NotFoundError
from rostrum.friends.blocks import match_profiles_blocked_by
from rostrum.friends.schemas import FriendshipState
from rostrum.friends.states import select_friendship_states
from rostrum.members.directory_schemas import DirectoryPage, MemberRead
from rostrum.members.filters import IS_ACTIVE, IS_APPROVED, match_name
from rostrum.members.models import Profile, Role
from rostrum.members.presentation import build_profile, build_profile_summary
from rostrum.members.schemas import ProfileSummary
from rostrum.moderation.visibility import match_visible_to
from rostrum.pagination import Page, PageRequest, fetch_page

SELECT_SUMMARY_COLUMNS = select(Profile.id, Profile.name, Profile.role, Profile.avatar_id).where(
    Profile.id == any_(bindparam("ids", type_=ARRAY(Uuid))), IS_APPROVED
)


def match_listed_profiles(viewer: Profile) -> ColumnElement[bool]:
    return and_(IS_ACTIVE, match_visible_to(viewer.id, Profile.id))


def select_members(viewer: Profile) -> Select[*tuple[Any, ...]]:
    """Select the arguments of `build_member` for each profile that `viewer` may see."""
    states = select_friendship_states(viewer.id)
    return (
        select(Profile, states.c.state, match_profiles_blocked_by(viewer.id))
        .outerjoin(states, states.c.profile_id == Profile.id)
        .options(joinedload(Profile.chapter))
        .where(match_listed_profiles(viewer))
    )


def build_member(
    context: Context, profile: Profile, state: str | None, is_blocked: bool
) -> MemberRead:
    first_character = profile.search_name[:1]
    return MemberRead(
        **dict(build_profile(context, profile)),
        section_letter=first_character.upper() if first_character.isalpha() else "#",
        friendship=FriendshipState(state or FriendshipState.NONE),
        blocked=is_blocked,
    )


async def fetch_member_page(
    context: Context, statement: Select[*tuple[Any, ...]], page_request: PageRequest
) -> Page[MemberRead]:
    return await fetch_page(
        context.session,
        statement,
        page_request,
        sort_columns=[Profile.search_name, Profile.id],
        build_item=partial(build_member, context),
    )


async def list_profiles(
    context: Context,
    viewer: Profile,
    page_request: PageRequest,
    *,
    query: str,
    chapter_id: UUID | None,
    role: Role | None,
) -> DirectoryPage:
    conditions = [match_name(query)]
    if chapter_id:
        conditions.append(Profile.chapter_id == chapter_id)
    if role:
        conditions.append(Profile.role == role)
    page = await fetch_member_page(context, select_members(viewer).where(*conditions), page_request)
    total_count = None
    if not page_request.cursor:
        total_count = await context.session.scalar(
            select(func.count(Profile.id)).where(match_listed_profiles(viewer), *conditions)
        )
    return DirectoryPage(items=page.items, next_cursor=page.next_cursor, total_count=total_count)


async def list_friends(
    context: Context, viewer: Profile, state: FriendshipState, page_request: PageRequest
) -> Page[MemberRead]:
    statement = select_members(viewer)
    statement = statement.where(statement.selected_columns.state == state.value)
    return await fetch_member_page(context, statement, page_request)


async def get_profile(context: Context, viewer: Profile, profile_id: UUID) -> MemberRead:
    result = await context.session.execute(select_members(viewer).where(Profile.id == profile_id))
    row = result.first()
    if row is None:
        raise NotFoundError("Profile", profile_id)
    return build_member(context, *row)


async def list_profile_summaries(
    context: Context, profile_ids: Collection[UUID | None]
) -> list[ProfileSummary]:
    """Return the summaries of approved members. Deleted accounts are omitted."""
    profiles = await context.session.execute(SELECT_SUMMARY_COLUMNS, {"ids": list(profile_ids)})
    return [build_profile_summary(context, profile) for profile in profiles]
