"""The federation's settings, and the set-up checklist of a new federation."""

from sqlalchemy import exists, func, select

from rostrum.administration.schemas import (
    FederationSettingsRead,
    FederationSettingsUpdate,
    SetupChecklistRead,
)
from rostrum.audit.models import AuditEntry
from rostrum.audit.recording import record_action
from rostrum.chapters.models import Chapter
from rostrum.context import Context
from rostrum.federation.service import get_federation
from rostrum.members.filters import IS_ACTIVE, IS_STATE_OFFICER
from rostrum.members.models import Profile
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_invalidation
from rostrum.roster.models import Invitation


async def update_settings(
    context: Context, officer: Profile, request: FederationSettingsUpdate
) -> FederationSettingsRead:
    federation = await get_federation(context)
    federation.name = request.name
    federation.time_zone = request.time_zone
    federation.code_of_conduct = request.code_of_conduct
    federation.payment_instructions = request.payment_instructions
    record_action(context, officer, "federation_updated", None)
    await publish_invalidation(context, [topics.ACTIVE_MEMBERS], "federation", "convention")
    return FederationSettingsRead.model_validate(federation)


async def get_checklist(context: Context) -> SetupChecklistRead:
    federation = await get_federation(context)
    member_count = select(func.count()).where(IS_ACTIVE).scalar_subquery()
    officer_count = select(func.count()).where(IS_STATE_OFFICER).scalar_subquery()
    chapter_count = select(func.count(Chapter.id)).scalar_subquery()
    steps = {
        "has_reviewed_settings": exists().where(AuditEntry.action == "federation_updated"),
        "has_chapters": chapter_count > 1,
        "has_roster": exists(Invitation.id) | (member_count > 1),
        "has_presidents": ~exists().where(Chapter.active, Chapter.president_id.is_(None)),
        "has_second_state_officer": officer_count > 1,
    }
    result = await context.session.execute(
        select(*(condition.label(name) for name, condition in steps.items()))
    )
    return SetupChecklistRead(dismissed=federation.checklist_dismissed, **result.mappings().one())


async def dismiss_checklist(context: Context) -> None:
    federation = await get_federation(context)
    federation.checklist_dismissed = True
    await publish_invalidation(context, [topics.STATE_OFFICERS], "roster")
