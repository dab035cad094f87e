"""SQL conditions that keep reported content out of a query until its case is resolved.

`target_id` is the id column of a message, post, comment, thread, forum reply or profile.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, or_

from rostrum.moderation.models import Report, ReportCase

IS_UNRESOLVED = ReportCase.resolved_at.is_(None)

IdExpression = SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None] | UUID


def match_hidden_from_everyone(target_id: IdExpression) -> ColumnElement[bool]:
    return exists().where(ReportCase.target_id == target_id, IS_UNRESOLVED, ReportCase.hidden)


def match_reported_by(viewer_id: IdExpression, target_id: IdExpression) -> ColumnElement[bool]:
    return exists().where(
        ReportCase.target_id == target_id,
        IS_UNRESOLVED,
        Report.case_id == ReportCase.id,
        Report.reporter_id == viewer_id,
    )


def match_visible_to(viewer_id: IdExpression, target_id: IdExpression) -> ColumnElement[bool]:
    """Match targets that are hidden neither from everyone nor by the viewer's own report.

    A member's own profile always matches.
    """
    is_reporter = exists().where(Report.case_id == ReportCase.id, Report.reporter_id == viewer_id)
    return ~exists().where(
        ReportCase.target_id == target_id,
        ReportCase.target_id != viewer_id,
        IS_UNRESOLVED,
        or_(ReportCase.hidden, is_reporter),
    )
