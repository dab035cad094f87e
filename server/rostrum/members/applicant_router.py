from uuid import UUID

from fastapi import APIRouter

from rostrum.accounts.authentication import Leader
from rostrum.context import RequestContext
from rostrum.members import applicants
from rostrum.members.schemas import (
    ApplicantCountRead,
    ApplicationRejection,
    BulkApproval,
    BulkApprovalRead,
    PrivateProfileRead,
)
from rostrum.pagination import Page, PageQuery
from rostrum.workflows import approval

router = APIRouter(tags=["applicants"])


@router.get("/applicants")
async def list_applicants(
    context: RequestContext, leader: Leader, page: PageQuery
) -> Page[PrivateProfileRead]:
    return await applicants.list_applicants(context, leader, page)


@router.get("/applicants/count")
async def count_applicants(context: RequestContext, leader: Leader) -> ApplicantCountRead:
    return await applicants.count_applicants(context, leader)


@router.post("/applicants/approve")
async def approve_applicants(
    context: RequestContext, leader: Leader, body: BulkApproval
) -> BulkApprovalRead:
    return await approval.approve_applicants(context, leader, body.profile_ids)


@router.post("/profiles/{profile_id}/approve")
async def approve_applicant(
    context: RequestContext, leader: Leader, profile_id: UUID
) -> PrivateProfileRead:
    return await approval.approve_applicant(context, leader, profile_id)


@router.post("/profiles/{profile_id}/reject")
async def reject_applicant(
    context: RequestContext, leader: Leader, profile_id: UUID, body: ApplicationRejection
) -> PrivateProfileRead:
    return await approval.reject_applicant(context, leader, profile_id, body.reason)
