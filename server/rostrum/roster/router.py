from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from rostrum.accounts.authentication import Leader, StateOfficer
from rostrum.audit.schemas import AuditEntryRead
from rostrum.context import RequestContext
from rostrum.csv_export import CsvFileRead
from rostrum.pagination import Page, PageQuery
from rostrum.roster import access, invitations, listing, standing
from rostrum.roster.importing import router as importing
from rostrum.roster.schemas import (
    ChapterTransfer,
    InvitationRead,
    RoleUpdate,
    RosterEntryRead,
    RosterFilter,
    RosterMemberRead,
    RosterSummaryRead,
    StandingUpdate,
    StandingUpdateRead,
    StatusChange,
)
from rostrum.workflows import chapter_transfer, email_confirmation, role_assignment, suspension

router = APIRouter(tags=["roster"])
router.include_router(importing.router)


async def parse_roster_filter(roster_filter: Annotated[RosterFilter, Query()]) -> RosterFilter:
    return roster_filter


FilterQuery = Annotated[RosterFilter, Depends(parse_roster_filter)]


@router.get("/roster")
async def list_roster(
    context: RequestContext, leader: Leader, roster_filter: FilterQuery, page: PageQuery
) -> Page[RosterEntryRead]:
    return await listing.list_roster(context, leader, roster_filter, page)


@router.get("/roster/summary")
async def summarize_roster(
    context: RequestContext, leader: Leader, roster_filter: FilterQuery
) -> RosterSummaryRead:
    return await listing.summarize_roster(context, leader, roster_filter)


@router.get("/roster/export")
async def export_roster(
    context: RequestContext, leader: Leader, roster_filter: FilterQuery
) -> CsvFileRead:
    return await listing.export_roster(context, leader, roster_filter)


@router.post("/roster/standing")
async def update_standing(
    context: RequestContext, leader: Leader, body: StandingUpdate
) -> StandingUpdateRead:
    return await standing.update_standing(context, leader, body)


@router.get("/roster/invitations")
async def list_invitations(
    context: RequestContext,
    leader: Leader,
    page: PageQuery,
    chapter_id: Annotated[UUID | None, Query(alias="chapterId")] = None,
) -> Page[InvitationRead]:
    return await invitations.list_invitations(context, leader, chapter_id, page)


@router.delete("/roster/invitations/{invitation_id}", status_code=204)
async def revoke_invitation(context: RequestContext, leader: Leader, invitation_id: UUID) -> None:
    await invitations.revoke_invitation(context, leader, invitation_id)


@router.get("/roster/members/{profile_id}")
async def get_roster_member(
    context: RequestContext, leader: Leader, profile_id: UUID
) -> RosterMemberRead:
    member = await access.get_roster_member(context, leader, profile_id)
    return await listing.load_roster_member(context, leader, member)


@router.get("/roster/members/{profile_id}/history")
async def list_member_history(
    context: RequestContext, leader: Leader, profile_id: UUID, page: PageQuery
) -> Page[AuditEntryRead]:
    return await listing.list_member_history(context, leader, profile_id, page)


@router.post("/roster/members/{profile_id}/suspend")
async def suspend_member(
    context: RequestContext, leader: Leader, profile_id: UUID, body: StatusChange
) -> RosterMemberRead:
    member = await suspension.suspend_member(context, leader, profile_id, body.reason)
    return await listing.load_roster_member(context, leader, member)


@router.post("/roster/members/{profile_id}/reinstate")
async def reinstate_member(
    context: RequestContext, leader: Leader, profile_id: UUID, body: StatusChange
) -> RosterMemberRead:
    member = await suspension.reinstate_member(context, leader, profile_id, body.reason)
    return await listing.load_roster_member(context, leader, member)


@router.post("/roster/members/{profile_id}/confirm-email")
async def confirm_member_email(
    context: RequestContext, leader: Leader, profile_id: UUID
) -> RosterMemberRead:
    member = await email_confirmation.confirm_member_email(context, leader, profile_id)
    return await listing.load_roster_member(context, leader, member)


@router.put("/roster/members/{profile_id}/role")
async def assign_role(
    context: RequestContext, officer: StateOfficer, profile_id: UUID, body: RoleUpdate
) -> RosterMemberRead:
    member = await role_assignment.assign_role(context, officer, profile_id, body.role)
    return await listing.load_roster_member(context, officer, member)


@router.put("/roster/members/{profile_id}/chapter")
async def move_member(
    context: RequestContext, officer: StateOfficer, profile_id: UUID, body: ChapterTransfer
) -> RosterMemberRead:
    member = await chapter_transfer.move_member(context, officer, profile_id, body.chapter_id)
    return await listing.load_roster_member(context, officer, member)
