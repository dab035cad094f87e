from uuid import UUID

from sqlalchemy import select

from rostrum.chapters.models import Chapter
from rostrum.chapters.schemas import ChapterRead
from rostrum.context import Context
from rostrum.errors import InvalidInputError
from rostrum.pagination import Page


async def list_active_chapters(context: Context) -> Page[ChapterRead]:
    """Return every active chapter as one page: a state has at most a few hundred campuses."""
    chapters = await context.session.execute(
        select(Chapter.id, Chapter.name, Chapter.campus)
        .where(Chapter.active)
        .order_by(Chapter.name)
    )
    return Page(
        items=[ChapterRead.model_validate(chapter) for chapter in chapters], next_cursor=None
    )


async def get_active_chapter(context: Context, chapter_id: UUID) -> Chapter:
    chapter = await context.session.get(Chapter, chapter_id)
    if chapter is None or not chapter.active:
        raise InvalidInputError("chapter_unavailable", f"Chapter {chapter_id} is not active")
    return chapter


def build_join_url(context: Context, chapter_id: UUID) -> str:
    """Return the address of the sign-up form with `chapter_id` selected."""
    return context.settings.build_app_url(f"join?chapterId={chapter_id}")
