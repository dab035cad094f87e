from datetime import datetime
from uuid import UUID

from rostrum.members.schemas import ProfileSummary
from rostrum.schemas import Schema

# The actions in a member's history, which their chapter's leaders also read.
MEMBERSHIP_ACTIONS = [
    "application_approved",
    "invitation_accepted",
    "standing_changed",
    "role_changed",
    "presidency_ended",
    "member_suspended",
    "member_reinstated",
    "member_moved",
    "email_confirmed",
]


class AuditEntryRead(Schema):
    id: UUID
    action: str
    actor: ProfileSummary | None
    subject: ProfileSummary | None
    detail: str
    note: str
    created_at: datetime
