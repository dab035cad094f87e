from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.errors import ConflictError, NotFoundError
from rostrum.hub.access import require_hub_editor, require_hub_reader
from rostrum.hub.models import MeetingNote
from rostrum.hub.schemas import (
    MeetingNoteCreate,
    MeetingNoteRead,
    MeetingNoteSummary,
    MeetingNoteUpdate,
)
from rostrum.members.models import Profile
from rostrum.members.presentation import build_author_summary
from rostrum.pagination import Page, PageRequest, fetch_page
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_invalidation
from rostrum.text_search import build_excerpt, match_words


def build_note_summary(context: Context, viewer: Profile, note: MeetingNote) -> MeetingNoteSummary:
    return MeetingNoteSummary(
        id=note.id,
        chapter_id=note.chapter_id,
        title=note.title,
        meeting_date=note.meeting_date,
        excerpt=build_excerpt(note.body),
        author=build_author_summary(context, note.author),
        can_edit=viewer.can_lead_chapter(note.chapter_id),
    )


def build_note(context: Context, viewer: Profile, note: MeetingNote) -> MeetingNoteRead:
    return MeetingNoteRead(
        **dict(build_note_summary(context, viewer, note)),
        body=note.body,
        revision=note.revision,
        created_at=note.created_at,
        edited_at=note.edited_at,
    )


async def get_readable_note(
    context: Context, viewer: Profile, note_id: UUID, *, for_update: bool = False
) -> MeetingNote:
    note = await context.session.get(
        MeetingNote,
        note_id,
        options=[joinedload(MeetingNote.author)],
        with_for_update={"of": MeetingNote} if for_update else None,
    )
    if note is None or not viewer.can_read_chapter(note.chapter_id):
        raise NotFoundError("Meeting note", note_id)
    return note


async def publish_note_change(context: Context, note: MeetingNote) -> None:
    await publish_invalidation(context, topics.list_reader_topics(note.chapter_id), "notes")


async def list_notes(
    context: Context, viewer: Profile, chapter_id: UUID, query: str, page_request: PageRequest
) -> Page[MeetingNoteSummary]:
    require_hub_reader(viewer, chapter_id)
    search_text = func.normalize_search_text(MeetingNote.title + " " + MeetingNote.body)
    return await fetch_page(
        context.session,
        select(MeetingNote)
        .options(joinedload(MeetingNote.author))
        .where(MeetingNote.chapter_id == chapter_id, match_words(search_text, query)),
        page_request,
        sort_columns=[MeetingNote.meeting_date, MeetingNote.created_at, MeetingNote.id],
        descending=True,
        build_item=lambda note: build_note_summary(context, viewer, note),
    )


async def load_note(context: Context, viewer: Profile, note_id: UUID) -> MeetingNoteRead:
    return build_note(context, viewer, await get_readable_note(context, viewer, note_id))


async def create_note(
    context: Context, author: Profile, chapter_id: UUID, values: MeetingNoteCreate
) -> MeetingNoteRead:
    require_hub_editor(author, chapter_id)
    note = MeetingNote(chapter_id=chapter_id, author=author, **dict(values))
    context.session.add(note)
    await context.session.flush()
    await publish_note_change(context, note)
    return build_note(context, author, note)


async def update_note(
    context: Context, editor: Profile, note_id: UUID, values: MeetingNoteUpdate
) -> MeetingNoteRead:
    note = await get_readable_note(context, editor, note_id, for_update=True)
    require_hub_editor(editor, note.chapter_id)
    if values.revision != note.revision:
        raise ConflictError(
            "note_changed", f"Note {note_id} is at revision {note.revision}, not {values.revision}"
        )
    note.title = values.title
    note.meeting_date = values.meeting_date
    note.body = values.body
    note.revision += 1
    note.edited_at = get_current_time()
    await publish_note_change(context, note)
    return build_note(context, editor, note)


async def delete_note(context: Context, editor: Profile, note_id: UUID) -> None:
    note = await get_readable_note(context, editor, note_id, for_update=True)
    require_hub_editor(editor, note.chapter_id)
    await context.session.delete(note)
    await publish_note_change(context, note)
