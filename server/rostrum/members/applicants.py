"""The leaders' view of pending applications."""

from sqlalchemy import ColumnElement, and_, func, select, true
from sqlalchemy.orm import joinedload

from rostrum.context import Context
from rostrum.members.models import Profile, Status
from rostrum.members.presentation import build_private_profile
from rostrum.members.schemas import ApplicantCountRead, PrivateProfileRead
from rostrum.pagination import Page, PageRequest, fetch_page


def match_profiles_led_by(leader: Profile) -> ColumnElement[bool]:
    return true() if leader.is_state_officer else Profile.chapter_id == leader.chapter_id


def match_applicants(leader: Profile) -> ColumnElement[bool]:
    return and_(Profile.status == Status.PENDING, match_profiles_led_by(leader))


async def list_applicants(
    context: Context, leader: Profile, page_request: PageRequest
) -> Page[PrivateProfileRead]:
    return await fetch_page(
        context.session,
        select(Profile).options(joinedload(Profile.chapter)).where(match_applicants(leader)),
        page_request,
        sort_columns=[Profile.applied_at, Profile.id],
        build_item=lambda profile: build_private_profile(context, profile),
    )


async def count_applicants(context: Context, leader: Profile) -> ApplicantCountRead:
    result = await context.session.execute(select(func.count()).where(match_applicants(leader)))
    return ApplicantCountRead(count=result.scalar_one())
