"""A chapter's hub is for its members and state officers. Its leaders maintain it."""

from uuid import UUID

from rostrum.errors import ForbiddenError, NotFoundError
from rostrum.members.models import Profile


def require_hub_reader(viewer: Profile, chapter_id: UUID) -> None:
    if not viewer.can_read_chapter(chapter_id):
        raise NotFoundError("Chapter", chapter_id)


def require_hub_editor(viewer: Profile, chapter_id: UUID) -> None:
    require_hub_reader(viewer, chapter_id)
    if not viewer.can_lead_chapter(chapter_id):
        raise ForbiddenError("forbidden", f"The caller does not lead chapter {chapter_id}")
