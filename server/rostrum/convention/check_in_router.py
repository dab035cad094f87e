from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from rostrum.accounts.authentication import ActiveMember, StateOfficer
from rostrum.context import RequestContext
from rostrum.convention import check_in, staff
from rostrum.convention.schemas import (
    AttendeeRead,
    CheckInCountsRead,
    CheckInStaffRead,
    ScanConflictRead,
    ScanCreate,
    ScanRead,
)
from rostrum.pagination import Page, PageQuery

router = APIRouter(prefix="/conventions/{convention_id}")


@router.get("/staff")
async def list_check_in_staff(
    context: RequestContext, officer: StateOfficer, convention_id: UUID
) -> CheckInStaffRead:
    return await staff.list_staff(context, officer, convention_id)


@router.put("/staff/{profile_id}", status_code=204)
async def add_check_in_staff(
    context: RequestContext, officer: StateOfficer, convention_id: UUID, profile_id: UUID
) -> None:
    await staff.add_staff(context, officer, convention_id, profile_id)


@router.delete("/staff/{profile_id}", status_code=204)
async def remove_check_in_staff(
    context: RequestContext, officer: StateOfficer, convention_id: UUID, profile_id: UUID
) -> None:
    await staff.remove_staff(context, officer, convention_id, profile_id)


@router.get("/attendees")
async def list_convention_attendees(
    context: RequestContext,
    viewer: ActiveMember,
    convention_id: UUID,
    cursor: Annotated[str | None, Query(max_length=2000)] = None,
) -> Page[AttendeeRead]:
    return await check_in.list_attendees(context, viewer, convention_id, cursor)


@router.get("/check-in-counts")
async def count_check_ins(
    context: RequestContext, viewer: ActiveMember, convention_id: UUID
) -> CheckInCountsRead:
    return await check_in.count_check_ins(context, viewer, convention_id)


@router.post("/scans")
async def record_scan(
    context: RequestContext, viewer: ActiveMember, convention_id: UUID, body: ScanCreate
) -> ScanRead:
    return await check_in.record_scan(context, viewer, convention_id, body)


@router.post("/scans/{scan_id}/undo")
async def undo_scan(
    context: RequestContext, viewer: ActiveMember, convention_id: UUID, scan_id: str
) -> AttendeeRead:
    return await check_in.undo_scan(context, viewer, convention_id, scan_id)


@router.get("/scan-conflicts")
async def list_scan_conflicts(
    context: RequestContext, viewer: ActiveMember, convention_id: UUID, page: PageQuery
) -> Page[ScanConflictRead]:
    return await check_in.list_conflicts(context, viewer, convention_id, page)
