"""Filing a report, and the leaders' decision on its case."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from rostrum.audit.recording import record_action
from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.errors import ConflictError, ForbiddenError
from rostrum.members.models import Profile
from rostrum.moderation.access import list_allowed_actions, match_reviewers, match_state_reviewers
from rostrum.moderation.cases import build_own_report, get_case, get_readable_case
from rostrum.moderation.models import Report, ReportCase, ReportStatus
from rostrum.moderation.schemas import (
    CaseAction,
    CaseDecision,
    CaseRead,
    OwnReportRead,
    ReportCreate,
)
from rostrum.moderation.visibility import IS_UNRESOLVED
from rostrum.notifications.delivery import delete_notifications, notify_profiles
from rostrum.notifications.models import Notification, NotificationKind
from rostrum.rate_limits import RateLimit, count_attempt
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_invalidation
from rostrum.workflows.report_targets import TARGET_HANDLERS, TargetCopy, publish_visibility_change
from rostrum.workflows.suspension import suspend_member

HIDING_REPORT_COUNT = 3
REPORT_LIMIT = RateLimit("report", max_attempts=30, window=timedelta(hours=1))

STATUS_BY_ACTION = {
    CaseAction.REMOVE: ReportStatus.ACTIONED,
    CaseAction.SUSPEND: ReportStatus.ACTIONED,
    CaseAction.DISMISS: ReportStatus.DISMISSED,
    CaseAction.ESCALATE: ReportStatus.ESCALATED,
}


async def publish_case_change(context: Context, case: ReportCase, reporter_ids: list[UUID]) -> None:
    chapter_id = case.chapter_id
    leader_topics = topics.list_leader_topics(chapter_id) if chapter_id else [topics.STATE_OFFICERS]
    reporter_topics = [topics.get_profile_topic(reporter_id) for reporter_id in reporter_ids]
    await publish_invalidation(context, leader_topics + reporter_topics, "reports")


async def lock_reporter(context: Context, reporter: Profile) -> None:
    """Serialize one member's reports, so that a repeat finds the first instead of a hidden target.

    The lock is advisory, because a suspension locks profile rows while it holds a case.
    """
    key = func.hashtextextended(f"report:{reporter.id}", 0)
    await context.session.execute(select(func.pg_advisory_xact_lock(key)))


async def find_unresolved_report(
    context: Context, reporter: Profile, target_id: UUID
) -> OwnReportRead | None:
    result = await context.session.execute(
        select(Report, ReportCase)
        .join(ReportCase)
        .where(ReportCase.target_id == target_id, IS_UNRESOLVED, Report.reporter_id == reporter.id)
    )
    row = result.first()
    return build_own_report(*row) if row else None


async def lock_or_open_case(context: Context, values: ReportCreate, copy: TargetCopy) -> ReportCase:
    author = await context.session.get(Profile, copy.author_id) if copy.author_id else None
    chapter_id = author.chapter_id if author and not (author.is_leader or copy.is_private) else None
    result = await context.session.execute(
        insert(ReportCase)
        .values(
            target_type=values.target_type,
            target_id=values.target_id,
            subject_id=copy.author_id,
            chapter_id=chapter_id,
        )
        # The update changes nothing; it locks and returns the existing row.
        .on_conflict_do_update(
            index_elements=[ReportCase.target_id],
            index_where=IS_UNRESOLVED,
            set_={"hidden": ReportCase.hidden},
        )
        .returning(ReportCase)
    )
    return result.scalar_one()


async def create_report(context: Context, reporter: Profile, values: ReportCreate) -> OwnReportRead:
    """File a report. Repeating it before the case is resolved returns the first one."""
    await count_attempt(context, REPORT_LIMIT, reporter.id)
    await lock_reporter(context, reporter)
    if existing_report := await find_unresolved_report(context, reporter, values.target_id):
        return existing_report
    copy = await TARGET_HANDLERS[values.target_type].copy_target(
        context, reporter, values.target_id
    )
    if copy.author_id == reporter.id:
        raise ForbiddenError("own_content", "The caller is the author of the target")

    case = await lock_or_open_case(context, values, copy)
    report = Report(
        case_id=case.id,
        reporter_id=reporter.id,
        reason=values.reason,
        note=values.note,
        copy_title=copy.title,
        copy_text=copy.text,
        copy_image_id=copy.image_id,
        copy_banner_id=copy.banner_id,
    )
    context.session.add(report)
    result = await context.session.execute(select(func.count()).where(Report.case_id == case.id))
    report_count = result.scalar_one()
    case.hidden = report_count >= HIDING_REPORT_COUNT
    await context.session.flush()

    if report_count == 1:
        # No actor, which would name the reporter.
        await notify_profiles(
            context, match_reviewers(case), NotificationKind.NEW_REPORT, ref_id=case.id
        )
    await publish_visibility_change(context, case, [reporter.id])
    await publish_case_change(context, case, [reporter.id])
    return build_own_report(report, case)


async def decide_case(
    context: Context, leader: Profile, case_id: UUID, decision: CaseDecision
) -> CaseRead:
    """Apply `decision`. A suspension also removes the content."""
    case = await get_readable_case(context, leader, case_id, lock=True)
    allowed_actions = list_allowed_actions(leader, case)
    if not allowed_actions:
        raise ConflictError("report_decided", f"status is {case.status}")
    if decision.action not in allowed_actions:
        raise ForbiddenError("forbidden", f"action must be one of {', '.join(allowed_actions)}")

    if decision.action == CaseAction.SUSPEND and case.subject_id:
        await suspend_member(context, leader, case.subject_id, decision.reason)
    case.status = STATUS_BY_ACTION[decision.action]
    case.handled_by = leader.id
    if case.status == ReportStatus.ACTIONED:
        await TARGET_HANDLERS[case.target_type].remove_target(context, case.target_id)
    record_action(context, leader, f"report_{case.status}", case.subject_id, case.target_type)

    is_reporter = Profile.id.in_(select(Report.reporter_id).where(Report.case_id == case.id))
    reporter_ids = list(await context.session.scalars(select(Profile.id).where(is_reporter)))
    await delete_notifications(context, case.id, Notification.type == NotificationKind.NEW_REPORT)
    if case.status == ReportStatus.ESCALATED:
        await notify_profiles(
            context, match_state_reviewers(case), NotificationKind.NEW_REPORT, ref_id=case.id
        )
    else:
        case.resolved_at = get_current_time()
        await context.session.flush()
        await publish_visibility_change(context, case, reporter_ids)
    await notify_profiles(
        context, is_reporter, NotificationKind.REPORT_OUTCOME, ref_id=case.id, subject=case.status
    )
    await publish_case_change(context, case, reporter_ids)
    return await get_case(context, leader, case.id)
