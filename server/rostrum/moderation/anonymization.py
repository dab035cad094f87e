from sqlalchemy import and_, or_, select
from sqlalchemy.orm import contains_eager

from rostrum.context import Context
from rostrum.members.anonymization import anonymize_text
from rostrum.members.models import Profile
from rostrum.moderation.models import Report, ReportCase, TargetType


async def anonymize_reports(context: Context, profile: Profile) -> None:
    """Remove `profile`'s identity from reports, before the account is deleted.

    The copy of their profile is erased. Other copies and notes keep their text, without the
    member's name and email. Images go with the member's uploads.
    """
    identifiers = (profile.email, profile.name)
    is_own_profile = and_(
        ReportCase.target_type == TargetType.PROFILE, ReportCase.target_id == profile.id
    )
    mentions_member = [
        column.icontains(identifier, autoescape=True)
        for column in (Report.note, Report.copy_title, Report.copy_text)
        for identifier in identifiers
    ]
    reports = await context.session.scalars(
        select(Report)
        .join(ReportCase)
        .options(contains_eager(Report.case))
        .where(or_(is_own_profile, *mentions_member))
    )
    for report in reports:
        if report.case.target_id == profile.id:
            report.copy_title = report.copy_text = ""
        report.note = anonymize_text(report.note, profile)
        report.copy_title = anonymize_text(report.copy_title, profile)
        report.copy_text = anonymize_text(report.copy_text, profile)
    await context.session.flush()
