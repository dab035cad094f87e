from uuid import UUID

from fastapi import APIRouter

from rostrum.accounts.authentication import ActiveMember, Leader
from rostrum.context import RequestContext
from rostrum.moderation import cases
from rostrum.moderation.schemas import (
    CaseCountRead,
    CaseDecision,
    CaseRead,
    OwnReportRead,
    ReportCreate,
    ReportRead,
)
from rostrum.pagination import Page, PageQuery
from rostrum.workflows import reporting

router = APIRouter(tags=["moderation"])


@router.post("/reports")
async def create_report(
    context: RequestContext, reporter: ActiveMember, body: ReportCreate
) -> OwnReportRead:
    return await reporting.create_report(context, reporter, body)


@router.get("/me/reports")
async def list_own_reports(
    context: RequestContext, reporter: ActiveMember, page: PageQuery
) -> Page[OwnReportRead]:
    return await cases.list_own_reports(context, reporter, page)


@router.get("/report-cases")
async def list_report_cases(
    context: RequestContext, leader: Leader, page: PageQuery, handled: bool = False
) -> Page[CaseRead]:
    return await cases.list_cases(context, leader, page, handled=handled)


@router.get("/report-cases/count")
async def count_report_cases(context: RequestContext, leader: Leader) -> CaseCountRead:
    return await cases.count_waiting_cases(context, leader)


@router.get("/report-cases/{case_id}")
async def get_report_case(context: RequestContext, leader: Leader, case_id: UUID) -> CaseRead:
    return await cases.get_case(context, leader, case_id)


@router.get("/report-cases/{case_id}/reports")
async def list_case_reports(
    context: RequestContext, leader: Leader, case_id: UUID, page: PageQuery
) -> Page[ReportRead]:
    return await cases.list_case_reports(context, leader, case_id, page)


@router.post("/report-cases/{case_id}/decision")
async def decide_report_case(
    context: RequestContext, leader: Leader, case_id: UUID, body: CaseDecision
) -> CaseRead:
    return await reporting.decide_case(context, leader, case_id, body)
