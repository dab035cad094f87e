from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.orm import aliased

from rostrum.administration.schemas import ChapterCreate, ChapterOverviewRead, ChapterUpdate
from rostrum.audit.recording import record_action
from rostrum.chapters.models import Chapter
from rostrum.chapters.schemas import ChapterRead
from rostrum.context import Context
from rostrum.errors import ConflictError, NotFoundError
from rostrum.members.filters import IS_ACTIVE
from rostrum.members.models import Profile
from rostrum.members.presentation import build_author_summary
from rostrum.members.state_officers import lock_leadership
from rostrum.pagination import Page
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_invalidation
from rostrum.workflows.chapter_creation import create_chapter


async def list_chapter_overviews(context: Context) -> Page[ChapterOverviewRead]:
    """Return every chapter as one page: a state has at most a few hundred campuses."""
    president_alias = aliased(Profile)
    member_count = select(func.count()).where(IS_ACTIVE, Profile.chapter_id == Chapter.id)
    rows = await context.session.execute(
        select(Chapter, president_alias, member_count.scalar_subquery())
        .outerjoin(president_alias, president_alias.id == Chapter.president_id)
        .order_by(Chapter.active.desc(), Chapter.name)
    )
    items = [
        ChapterOverviewRead(
            **dict(ChapterRead.model_validate(chapter)),
            active=chapter.active,
            member_count=count,
            president=build_author_summary(context, president),
        )
        for chapter, president, count in rows
    ]
    return Page(items=items, next_cursor=None)


async def require_unused_name(context: Context, name: str, chapter_id: UUID | None) -> None:
    """Applicants and imports identify a chapter by name. Takes the leadership lock."""
    await lock_leadership(context)
    has_name = func.normalize_search_text(Chapter.name) == func.normalize_search_text(name)
    if await context.session.scalar(select(exists().where(has_name, Chapter.id != chapter_id))):
        raise ConflictError("chapter_name_taken", f"A chapter named {name!r} exists")


async def add_chapter(context: Context, officer: Profile, request: ChapterCreate) -> ChapterRead:
    await require_unused_name(context, request.name, None)
    chapter = await create_chapter(context, request.name, request.campus)
    record_action(context, officer, "chapter_created", None, chapter.name)
    await publish_invalidation(context, [topics.ACTIVE_MEMBERS], "chapters")
    await publish_invalidation(context, [topics.STATE_OFFICERS], "channels", "roster")
    return ChapterRead.model_validate(chapter)


async def update_chapter(
    context: Context, officer: Profile, chapter_id: UUID, request: ChapterUpdate
) -> ChapterRead:
    await require_unused_name(context, request.name, chapter_id)
    chapter = await context.session.get(Chapter, chapter_id)
    if chapter is None:
        raise NotFoundError("Chapter", chapter_id)
    if (chapter.name, chapter.campus) != (request.name, request.campus):
        record_action(context, officer, "chapter_renamed", None, request.name)
    if chapter.active != request.active:
        action = "chapter_reactivated" if request.active else "chapter_deactivated"
        record_action(context, officer, action, None, request.name)
    chapter.name = request.name
    chapter.campus = request.campus
    chapter.active = request.active
    await publish_invalidation(context, [topics.ACTIVE_MEMBERS], "chapters")
    await publish_invalidation(
        context, topics.list_reader_topics(chapter.id), "me", "profiles", "roster"
    )
    return ChapterRead.model_validate(chapter)
