from uuid import UUID

from sqlalchemy import ColumnElement, func, insert, literal, select, update

from rostrum.audit.models import AuditEntry
from rostrum.context import Context
from rostrum.members.models import Profile


def record_action(
    context: Context,
    actor: Profile,
    action: str,
    subject_id: UUID | None,
    detail: str = "",
    *,
    note: str = "",
) -> None:
    """Log a leader's `action` on the member `subject_id`.

    `detail` must not name a member. Text that the leader typed belongs in `note`.
    """
    context.session.add(
        AuditEntry(
            action=action, actor_id=actor.id, subject_id=subject_id, detail=detail, note=note
        )
    )


async def record_actions(
    context: Context,
    actor: Profile,
    action: str,
    subjects: ColumnElement[bool],
    detail: str,
    note: str,
) -> None:
    """Log `action` for every `Profile` that matches `subjects`, in one statement."""
    rows = select(
        func.gen_random_uuid(),
        literal(action),
        literal(actor.id),
        Profile.id,
        literal(str(detail)),
        literal(note),
    ).where(subjects)
    columns = ["id", "action", "actor_id", "subject_id", "detail", "note"]
    await context.session.execute(insert(AuditEntry).from_select(columns, rows))


async def erase_audit_notes(context: Context, subject_id: UUID) -> None:
    await context.session.execute(
        update(AuditEntry).where(AuditEntry.subject_id == subject_id).values(note="")
    )
