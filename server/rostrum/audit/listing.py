from typing import Literal

from sqlalchemy import ColumnElement, and_, or_, select, true, union_all
from sqlalchemy.orm import aliased

from rostrum.audit.models import AuditEntry
from rostrum.audit.schemas import AuditEntryRead
from rostrum.context import Context
from rostrum.members.filters import match_name
from rostrum.members.models import Profile
from rostrum.members.presentation import build_author_summary
from rostrum.pagination import Page, PageRequest, fetch_page

AuditCategory = Literal["members", "roles", "moderation", "convention", "settings"]

# The category of an action follows from the first word of its name.
ACTION_PREFIXES: dict[AuditCategory, list[str]] = {
    "members": ["application", "email", "invitation", "member", "roster", "standing"],
    "roles": ["presidency", "role"],
    "moderation": ["message", "report"],
    "convention": ["check_in", "convention", "payment"],
    "settings": ["chapter", "emoji", "federation"],
}


async def list_audit_entries(
    context: Context, condition: ColumnElement[bool], page_request: PageRequest
) -> Page[AuditEntryRead]:
    def build_entry(
        entry: AuditEntry, actor: Profile | None, subject: Profile | None
    ) -> AuditEntryRead:
        return AuditEntryRead(
            id=entry.id,
            action=entry.action,
            actor=build_author_summary(context, actor),
            subject=build_author_summary(context, subject),
            detail=entry.detail,
            note=entry.note,
            created_at=entry.created_at,
        )

    actor, subject = aliased(Profile), aliased(Profile)
    return await fetch_page(
        context.session,
        select(AuditEntry, actor, subject)
        .outerjoin(actor, actor.id == AuditEntry.actor_id)
        .outerjoin(subject, subject.id == AuditEntry.subject_id)
        .where(condition),
        page_request,
        sort_columns=[AuditEntry.created_at, AuditEntry.id],
        build_item=build_entry,
        descending=True,
    )


def match_participant_name(query: str) -> ColumnElement[bool]:
    # Unlike an OR, a union lets the planner start from either the entries or the names.
    participants = union_all(
        select(AuditEntry.id, AuditEntry.actor_id.label("profile_id")),
        select(AuditEntry.id, AuditEntry.subject_id),
    ).subquery()
    return AuditEntry.id.in_(
        select(participants.c.id)
        .join(Profile, Profile.id == participants.c.profile_id)
        .where(match_name(query))
    )


async def search_audit_log(
    context: Context, query: str, category: AuditCategory | None, page_request: PageRequest
) -> Page[AuditEntryRead]:
    """`query` matches the name of the actor or the subject."""
    conditions: list[ColumnElement[bool]] = []
    if category:
        prefixes = ACTION_PREFIXES[category]
        conditions.append(or_(*(AuditEntry.action.startswith(prefix) for prefix in prefixes)))
    if query.strip():
        conditions.append(match_participant_name(query))
    return await list_audit_entries(context, and_(true(), *conditions), page_request)
