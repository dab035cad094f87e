"""Reads the roster: the list, its counts, one member and the export."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select
from sqlalchemy.orm import joinedload

from rostrum.audit.listing import list_audit_entries
from rostrum.audit.models import AuditEntry
from rostrum.audit.schemas import MEMBERSHIP_ACTIONS, AuditEntryRead
from rostrum.chapters.models import Chapter
from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.csv_export import CsvFileRead, build_csv_file
from rostrum.members.filters import match_name
from rostrum.members.models import Profile, Role, Standing, Status
from rostrum.members.presentation import build_author_summary, build_private_profile
from rostrum.pagination import Page, PageRequest, fetch_page
from rostrum.roster.access import (
    can_manage_member,
    get_roster_member,
    match_manageable_members,
    match_roster,
)
from rostrum.roster.invitations import count_invitations
from rostrum.roster.schemas import (
    RosterEntryRead,
    RosterFilter,
    RosterMemberRead,
    RosterSummaryRead,
)

EXPORT_COLUMNS = {
    "Name": Profile.name,
    "Email": Profile.email,
    "Graduation year": Profile.grad_year,
    "Standing": Profile.standing,
    "Chapter": Chapter.name,
    "Role": Profile.role,
    "Status": Profile.status,
}


def match_filter(leader: Profile, roster_filter: RosterFilter) -> ColumnElement[bool]:
    conditions = [match_roster(leader)]
    if query := roster_filter.query.strip():
        email_match = Profile.email.contains(query.lower(), autoescape=True)
        conditions.append(or_(match_name(query), email_match))
    if roster_filter.leaders_only:
        conditions.append(Profile.role != Role.MEMBER)
    if roster_filter.chapter_id:
        conditions.append(Profile.chapter_id == roster_filter.chapter_id)
    if roster_filter.standing:
        conditions.append(Profile.standing == roster_filter.standing)
    if roster_filter.status:
        conditions.append(Profile.status == roster_filter.status)
    if roster_filter.role:
        conditions.append(Profile.role == roster_filter.role)
    if roster_filter.grad_year:
        conditions.append(Profile.grad_year == roster_filter.grad_year)
    return and_(*conditions)


def build_roster_entry(context: Context, leader: Profile, member: Profile) -> RosterEntryRead:
    return RosterEntryRead(
        **dict(build_private_profile(context, member)),
        holds_presidency=member.chapter.president_id == member.id,
        can_manage=can_manage_member(leader, member),
    )


async def list_roster(
    context: Context, leader: Profile, roster_filter: RosterFilter, page_request: PageRequest
) -> Page[RosterEntryRead]:
    statement = select(Profile).options(joinedload(Profile.chapter))
    return await fetch_page(
        context.session,
        statement.where(match_filter(leader, roster_filter)),
        page_request,
        sort_columns=[Profile.search_name, Profile.id],
        build_item=lambda member: build_roster_entry(context, leader, member),
    )


async def summarize_roster(
    context: Context, leader: Profile, roster_filter: RosterFilter
) -> RosterSummaryRead:
    """Count the members who match `roster_filter`, and its chapter's invitations."""
    result = await context.session.execute(
        select(
            func.count().label("total"),
            *(func.count().filter(Profile.standing == value).label(value) for value in Standing),
            func.count().filter(Profile.status == Status.SUSPENDED).label("suspended"),
            func.count().filter(match_manageable_members(leader)).label("manageable"),
        ).where(match_filter(leader, roster_filter))
    )
    grad_years = await context.session.scalars(
        select(Profile.grad_year)
        .where(match_filter(leader, RosterFilter(chapter_id=roster_filter.chapter_id)))
        .distinct()
    )
    return RosterSummaryRead(
        **result.mappings().one(),
        invited=await count_invitations(context, leader, roster_filter.chapter_id),
        grad_years=sorted(year for year in grad_years if year),
    )


async def load_roster_member(
    context: Context, leader: Profile, member: Profile
) -> RosterMemberRead:
    await context.session.flush()
    await context.session.refresh(member, ["chapter"])
    president_id = member.chapter.president_id
    president = await context.session.get(Profile, president_id) if president_id else None
    return RosterMemberRead(
        **dict(build_roster_entry(context, leader, member)),
        chapter_president=build_author_summary(context, president),
    )


async def list_member_history(
    context: Context, leader: Profile, profile_id: UUID, page_request: PageRequest
) -> Page[AuditEntryRead]:
    member = await get_roster_member(context, leader, profile_id)
    condition = and_(AuditEntry.subject_id == member.id, AuditEntry.action.in_(MEMBERSHIP_ACTIONS))
    return await list_audit_entries(context, condition, page_request)


async def export_roster(
    context: Context, leader: Profile, roster_filter: RosterFilter
) -> CsvFileRead:
    rows = await context.session.execute(
        select(*EXPORT_COLUMNS.values())
        .join(Profile.chapter)
        .where(match_filter(leader, roster_filter))
        .order_by(Profile.search_name, Profile.id)
    )
    return build_csv_file(f"roster-{get_current_time():%Y-%m-%d}.csv", list(EXPORT_COLUMNS), rows)
