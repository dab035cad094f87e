from uuid import UUID

from rostrum.chapters.models import Chapter
from rostrum.chapters.service import build_join_url
from rostrum.context import Context
from rostrum.errors import ConflictError, NotFoundError
from rostrum.events.schemas import JoinLinkRead


async def get_join_link(context: Context, chapter_id: UUID) -> JoinLinkRead:
    """Return the address, shown as a QR code at the table, that opens sign-up for a chapter."""
    chapter = await context.session.get(Chapter, chapter_id)
    if chapter is None:
        raise NotFoundError("Chapter", chapter_id)
    if not chapter.active:
        raise ConflictError("chapter_inactive", f"Chapter {chapter_id} takes no applications")
    url = build_join_url(context, chapter.id)
    return JoinLinkRead(chapter_name=chapter.name, campus=chapter.campus, url=url)
