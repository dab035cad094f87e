from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from rostrum.context import Context
from rostrum.errors import NotFoundError
from rostrum.members.filters import IS_ACTIVE, match_name
from rostrum.members.models import Profile, Status
from rostrum.members.presentation import build_profile, build_profile_summary
from rostrum.members.schemas import ProfileRead, ProfileSummary
from rostrum.pagination import Page, PageRequest, fetch_page


async def list_profiles(
    context: Context, query: str, page_request: PageRequest
) -> Page[ProfileRead]:
    return await fetch_page(
        context.session,
        select(Profile).options(joinedload(Profile.chapter)).where(IS_ACTIVE, match_name(query)),
        page_request,
        sort_columns=[Profile.search_name, Profile.id],
        build_item=lambda profile: build_profile(context, profile),
    )


async def get_profile(context: Context, profile_id: UUID) -> ProfileRead:
    profile = await context.session.scalar(
        select(Profile)
        .options(joinedload(Profile.chapter))
        .where(IS_ACTIVE, Profile.id == profile_id)
    )
    if profile is None:
        raise NotFoundError("Profile", profile_id)
    return build_profile(context, profile)


async def list_profile_summaries(
    context: Context, profile_ids: Collection[UUID | None]
) -> list[ProfileSummary]:
    """Return the summaries of approved members. Deleted accounts are omitted."""
    profiles = await context.session.scalars(
        select(Profile).where(
            Profile.id.in_(profile_ids), Profile.status.in_([Status.ACTIVE, Status.SUSPENDED])
        )
    )
    return [build_profile_summary(context, profile) for profile in profiles]
