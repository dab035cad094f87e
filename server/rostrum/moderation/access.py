"""Who reviews which report case, and with which actions."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, or_
from sqlalchemy.orm import aliased

from rostrum.members.filters import IS_STATE_OFFICER, match_chapter_leaders
from rostrum.members.models import Profile, Role, Status
from rostrum.moderation.models import ReportCase, ReportStatus
from rostrum.moderation.schemas import CaseAction
from rostrum.moderation.visibility import IS_UNRESOLVED


def match_another_state_officer(profile_id: UUID | None) -> ColumnElement[bool]:
    officer = aliased(Profile)
    return exists().where(
        officer.role == Role.STATE_OFFICER,
        officer.status == Status.ACTIVE,
        officer.id != profile_id,
    )


def match_readable_cases(leader: Profile) -> ColumnElement[bool]:
    """A case is hidden from its subject, unless that is the sole state officer."""
    if leader.is_state_officer:
        is_about_another = ReportCase.subject_id.is_distinct_from(leader.id)
        return or_(is_about_another, ~match_another_state_officer(leader.id))
    # The subject may have become a leader, or changed chapter, since the case opened.
    has_left_jurisdiction = ReportCase.subject.has(
        or_(Profile.role != Role.MEMBER, Profile.chapter_id != leader.chapter_id)
    )
    return and_(ReportCase.chapter_id == leader.chapter_id, ~has_left_jurisdiction)


def match_waiting_cases(leader: Profile) -> ColumnElement[bool]:
    """Match the cases that await `leader`. An escalated case awaits only state officers."""
    if leader.is_state_officer:
        return IS_UNRESOLVED
    return and_(IS_UNRESOLVED, ReportCase.status == ReportStatus.OPEN)


def list_allowed_actions(leader: Profile, case: ReportCase) -> list[CaseAction]:
    """Requires `case.subject` to be loaded."""
    if case.resolved_at or (case.status == ReportStatus.ESCALATED and not leader.is_state_officer):
        return []
    actions = [CaseAction.REMOVE, CaseAction.DISMISS]
    if case.subject and case.subject.status == Status.ACTIVE and case.subject.id != leader.id:
        actions.append(CaseAction.SUSPEND)
    if not leader.is_state_officer:
        actions.append(CaseAction.ESCALATE)
    return actions


def match_state_reviewers(case: ReportCase) -> ColumnElement[bool]:
    is_not_subject = Profile.id != case.subject_id
    return and_(
        IS_STATE_OFFICER, or_(is_not_subject, ~match_another_state_officer(case.subject_id))
    )


def match_reviewers(case: ReportCase) -> ColumnElement[bool]:
    """Match who is told of a new case: its chapter's leaders or, failing those, state officers."""
    if case.chapter_id is None:
        return match_state_reviewers(case)
    is_chapter_leader = match_chapter_leaders(case.chapter_id)
    has_leader = exists().where(is_chapter_leader).correlate(None)
    return or_(is_chapter_leader, and_(~has_leader, IS_STATE_OFFICER))
