from uuid import UUID

from rostrum.audit.models import AuditEntry
from rostrum.context import Context
from rostrum.members.models import Profile


def record_action(
    context: Context, actor: Profile, action: str, subject_id: UUID | None, detail: str = ""
) -> None:
    """Log a leader's `action` on the member `subject_id`. `detail` must not name a member."""
    context.session.add(
        AuditEntry(action=action, actor_id=actor.id, subject_id=subject_id, detail=detail)
    )
