"""The leaders' Reports queue, and a member's own reports."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select, distinct, func, select
from sqlalchemy.orm import aliased, joinedload

from rostrum.chat.mention_names import resolve_mentions
from rostrum.context import Context
from rostrum.errors import NotFoundError
from rostrum.media.references import build_image
from rostrum.members.models import Profile
from rostrum.members.presentation import build_author_summary
from rostrum.moderation.access import (
    list_allowed_actions,
    match_readable_cases,
    match_waiting_cases,
)
from rostrum.moderation.models import Report, ReportCase, ReportStatus
from rostrum.moderation.schemas import (
    CaseCountRead,
    CaseRead,
    ContentCopy,
    OwnReportRead,
    ReportRead,
)
from rostrum.pagination import Page, PageRequest, fetch_page

COPY_RELATIONSHIPS = (joinedload(Report.copy_image), joinedload(Report.copy_banner))


def build_copy(context: Context, report: Report) -> ContentCopy:
    uploads = (report.copy_image, report.copy_banner)
    images = (build_image(context, media, for_review=True) for media in uploads)
    return ContentCopy(
        title=report.copy_title, text=report.copy_text, images=list(filter(None, images))
    )


async def resolve_copy_mentions(context: Context, copies: Sequence[ContentCopy]) -> None:
    texts = await resolve_mentions(context, [copy.text for copy in copies])
    for copy, text in zip(copies, texts, strict=True):
        copy.text = text


def select_cases(leader: Profile) -> Select[*tuple[Any, ...]]:
    """Select the trailing arguments of `build_case`."""
    sibling = aliased(Report)
    other_case = aliased(ReportCase)
    is_in_case = sibling.case_id == ReportCase.id
    first_report_id = (
        select(sibling.id).where(is_in_case).order_by(sibling.created_at, sibling.id).limit(1)
    )
    upheld_case_count = select(func.count()).where(
        other_case.subject_id == ReportCase.subject_id,
        other_case.id != ReportCase.id,
        other_case.status == ReportStatus.ACTIONED,
    )
    return (
        select(
            ReportCase,
            Report,
            select(func.count()).where(is_in_case).scalar_subquery(),
            select(func.array_agg(distinct(sibling.reason))).where(is_in_case).scalar_subquery(),
            upheld_case_count.scalar_subquery(),
        )
        .join(Report, Report.id == first_report_id.scalar_subquery())
        .options(
            joinedload(ReportCase.subject).joinedload(Profile.chapter),
            joinedload(ReportCase.handler),
            *COPY_RELATIONSHIPS,
        )
        .where(match_readable_cases(leader))
    )


def build_case(
    context: Context,
    leader: Profile,
    case: ReportCase,
    first_report: Report,
    report_count: int,
    reasons: list[str],
    upheld_case_count: int,
) -> CaseRead:
    return CaseRead(
        id=case.id,
        target_type=case.target_type,
        target_id=case.target_id,
        subject=build_author_summary(context, case.subject),
        subject_chapter_name=case.subject.chapter.name if case.subject else None,
        status=case.status,
        hidden=case.hidden and not case.resolved_at,
        content=build_copy(context, first_report),
        report_count=report_count,
        reasons=reasons,
        upheld_case_count=upheld_case_count,
        actions=list_allowed_actions(leader, case),
        handler=build_author_summary(context, case.handler),
        created_at=case.created_at,
        resolved_at=case.resolved_at,
    )


async def list_cases(
    context: Context, leader: Profile, page_request: PageRequest, *, handled: bool
) -> Page[CaseRead]:
    """List waiting cases oldest first, or handled ones newest first."""
    is_waiting = match_waiting_cases(leader)
    page = await fetch_page(
        context.session,
        select_cases(leader).where(~is_waiting if handled else is_waiting),
        page_request,
        sort_columns=[ReportCase.created_at, ReportCase.id],
        descending=handled,
        build_item=lambda *row: build_case(context, leader, *row),
    )
    await resolve_copy_mentions(context, [case.content for case in page.items])
    return page


async def count_waiting_cases(context: Context, leader: Profile) -> CaseCountRead:
    result = await context.session.execute(
        select(func.count(ReportCase.id)).where(
            match_readable_cases(leader), match_waiting_cases(leader)
        )
    )
    return CaseCountRead(count=result.scalar_one())


async def get_case(context: Context, leader: Profile, case_id: UUID) -> CaseRead:
    statement = select_cases(leader).where(ReportCase.id == case_id)
    result = await context.session.execute(statement.execution_options(populate_existing=True))
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("Report case", case_id)
    case = build_case(context, leader, *row)
    await resolve_copy_mentions(context, [case.content])
    return case


async def get_readable_case(
    context: Context, leader: Profile, case_id: UUID, *, lock: bool = False
) -> ReportCase:
    statement = (
        select(ReportCase)
        .options(joinedload(ReportCase.subject))
        .where(ReportCase.id == case_id, match_readable_cases(leader))
    )
    case = await context.session.scalar(
        statement.with_for_update(of=ReportCase, key_share=True) if lock else statement
    )
    if case is None:
        raise NotFoundError("Report case", case_id)
    return case


async def list_case_reports(
    context: Context, leader: Profile, case_id: UUID, page_request: PageRequest
) -> Page[ReportRead]:
    case = await get_readable_case(context, leader, case_id)
    is_about_leader = case.subject_id == leader.id
    page = await fetch_page(
        context.session,
        select(Report)
        .options(joinedload(Report.reporter), *COPY_RELATIONSHIPS)
        .where(Report.case_id == case.id),
        page_request,
        sort_columns=[Report.created_at, Report.id],
        build_item=lambda report: ReportRead(
            id=report.id,
            reporter=None if is_about_leader else build_author_summary(context, report.reporter),
            reason=report.reason,
            note=report.note,
            content=build_copy(context, report),
            created_at=report.created_at,
        ),
    )
    await resolve_copy_mentions(context, [report.content for report in page.items])
    return page


def build_own_report(report: Report, case: ReportCase) -> OwnReportRead:
    return OwnReportRead(
        id=report.id,
        target_type=case.target_type,
        target_id=case.target_id,
        reason=report.reason,
        note=report.note,
        status=case.status,
        created_at=report.created_at,
    )


async def list_own_reports(
    context: Context, reporter: Profile, page_request: PageRequest
) -> Page[OwnReportRead]:
    return await fetch_page(
        context.session,
        select(Report, ReportCase).join(ReportCase).where(Report.reporter_id == reporter.id),
        page_request,
        sort_columns=[Report.created_at, Report.id],
        descending=True,
        build_item=build_own_report,
    )
