"""Decides what an import would do with each row. Writes nothing."""

import asyncio
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import select

from rostrum.chapters.models import Chapter
from rostrum.chapters.service import get_active_chapter
from rostrum.context import Context
from rostrum.errors import NotFoundError
from rostrum.members.models import Profile, Standing, Status
from rostrum.roster.access import can_manage_member
from rostrum.roster.importing.columns import REQUIRED_FIELDS, describe_columns, split_header
from rostrum.roster.importing.rows import mark_problem, parse_rows
from rostrum.roster.importing.schemas import (
    ImportOptions,
    ImportPreviewRead,
    ImportRowRead,
    RowOutcome,
    RowProblem,
)
from rostrum.roster.importing.spreadsheets import read_spreadsheet, require_row_limit
from rostrum.roster.models import Invitation

parsing_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="roster-import")


def parse_file(content: bytes, options: ImportOptions) -> ImportPreviewRead:
    sheet = read_spreadsheet(content, options.sheet_index)
    header, sheet_rows = split_header(sheet.rows)
    require_row_limit(len(sheet_rows))
    columns = describe_columns(header, sheet_rows, options.columns)
    fields = [column.field for column in columns]
    missing_fields = [value for value in REQUIRED_FIELDS if value not in fields]
    return ImportPreviewRead(
        sheet_names=sheet.sheet_names,
        sheet_index=sheet.index,
        columns=columns,
        missing_fields=missing_fields,
        rows=[] if missing_fields else parse_rows(sheet_rows, fields),
    )


def build_chapter_key(name: str) -> str:
    return " ".join(name.casefold().split())


def index_chapters(chapters: Sequence[Chapter]) -> dict[str, Chapter]:
    """Index by name, and by campus where only one chapter has that campus."""
    campus_keys = [build_chapter_key(chapter.campus) for chapter in chapters]
    chapter_by_campus = {
        key: chapter
        for key, chapter in zip(campus_keys, chapters, strict=True)
        if campus_keys.count(key) == 1
    }
    return chapter_by_campus | {build_chapter_key(chapter.name): chapter for chapter in chapters}


def assign_chapter(row: ImportRowRead, leader: Profile, chapter: Chapter | None) -> None:
    if chapter is None:
        mark_problem(row, RowOutcome.INVALID, RowProblem.UNKNOWN_CHAPTER, row.chapter_name or "")
    elif not leader.can_lead_chapter(chapter.id):
        mark_problem(row, RowOutcome.CONFLICT, RowProblem.OTHER_CHAPTER, chapter.name)
    else:
        row.chapter_id = chapter.id
        row.chapter_name = chapter.name


def decide_outcome(row: ImportRowRead, leader: Profile, match: Profile | Invitation | None) -> None:
    """`match` is the account that has the row's address, or else the invitation that has it."""
    if match is None:
        row.outcome = RowOutcome.INVITE
        row.standing = row.standing or Standing.GOOD
    elif match.chapter_id != row.chapter_id:
        mark_problem(row, RowOutcome.CONFLICT, RowProblem.EMAIL_IN_OTHER_CHAPTER)
    elif isinstance(match, Profile) and match.status in (Status.PENDING, Status.REJECTED):
        mark_problem(row, RowOutcome.CONFLICT, RowProblem.HAS_APPLICATION)
    elif row.standing in (None, match.standing):
        row.outcome = RowOutcome.UNCHANGED
        row.standing = match.standing
    elif isinstance(match, Profile) and not can_manage_member(leader, match):
        mark_problem(row, RowOutcome.CONFLICT, RowProblem.PROTECTED_STANDING)
    else:
        row.outcome = RowOutcome.UPDATE
        row.previous_standing = match.standing


async def preview_import(
    context: Context, leader: Profile, content: bytes, options: ImportOptions
) -> ImportPreviewRead:
    chapter_id = options.chapter_id or leader.chapter_id
    if not leader.can_lead_chapter(chapter_id):
        raise NotFoundError("Chapter", chapter_id)
    default_chapter = await get_active_chapter(context, chapter_id)
    await context.release_connection()
    loop = asyncio.get_running_loop()
    preview = await loop.run_in_executor(parsing_executor, parse_file, content, options)

    session = context.session
    valid_rows = [row for row in preview.rows if row.problem is None]
    emails = [row.email for row in valid_rows]
    chapters = index_chapters((await session.scalars(select(Chapter).where(Chapter.active))).all())
    invitations = await session.scalars(select(Invitation).where(Invitation.email.in_(emails)))
    profiles = await session.scalars(select(Profile).where(Profile.email.in_(emails)))
    match_by_email: dict[str, Profile | Invitation] = {
        **{invitation.email: invitation for invitation in invitations},
        **{profile.email: profile for profile in profiles},
    }
    for row in valid_rows:
        name = row.chapter_name
        assign_chapter(
            row, leader, chapters.get(build_chapter_key(name)) if name else default_chapter
        )
        if row.problem is None:
            decide_outcome(row, leader, match_by_email.get(row.email))
    return preview
