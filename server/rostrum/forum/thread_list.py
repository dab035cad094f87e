"""Reads and searches threads, in one query for any number of threads."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select, union_all

from rostrum.context import Context
from rostrum.errors import NotFoundError
from rostrum.forum.access import (
    THREAD_RELATIONSHIPS,
    can_delete_entry,
    can_edit_entry,
    can_write_in_thread,
)
from rostrum.forum.models import ForumReply, ForumThread
from rostrum.forum.schemas import ForumCategoryRead, ThreadRead, ThreadSummary
from rostrum.forum.unread import get_membership_start, match_unread_threads
from rostrum.members.models import Profile
from rostrum.members.presentation import build_author_summary
from rostrum.moderation.visibility import match_visible_to
from rostrum.pagination import Page, PageRequest, fetch_page
from rostrum.text_search import build_excerpt, match_words


def select_threads(viewer: Profile) -> Select[*tuple[Any, ...]]:
    """Select the arguments of `build_thread_summary` for each thread that `viewer` may read."""
    reply_count = select(func.count()).where(
        ForumReply.thread_id == ForumThread.id, match_visible_to(viewer.id, ForumReply.id)
    )
    is_unread = match_unread_threads(viewer, get_membership_start(viewer))
    return (
        select(ForumThread, reply_count.scalar_subquery(), is_unread.label("unread"))
        .options(*THREAD_RELATIONSHIPS)
        .where(match_visible_to(viewer.id, ForumThread.id))
    )


def build_thread_summary(
    context: Context, thread: ForumThread, reply_count: int, unread: bool
) -> ThreadSummary:
    return ThreadSummary(
        id=thread.id,
        category=ForumCategoryRead.model_validate(thread.category),
        title=thread.title,
        excerpt=build_excerpt(thread.body),
        author=build_author_summary(context, thread.author),
        pinned=thread.pinned,
        locked=thread.locked,
        unread=unread,
        reply_count=reply_count,
        last_reply_at=thread.last_reply_at,
    )


async def load_thread(context: Context, viewer: Profile, thread_id: UUID) -> ThreadRead:
    statement = select_threads(viewer).where(ForumThread.id == thread_id)
    row = (await context.session.execute(statement)).first()
    if row is None:
        raise NotFoundError("Thread", thread_id)
    thread = row[0]
    return ThreadRead(
        **dict(build_thread_summary(context, *row)),
        body=thread.body,
        can_reply=can_write_in_thread(viewer, thread),
        can_edit=can_edit_entry(viewer, thread, thread),
        can_delete=can_delete_entry(viewer, thread),
        created_at=thread.created_at,
        edited_at=thread.edited_at,
    )


def match_search(viewer: Profile, query: str) -> ColumnElement[bool]:
    """Match threads whose own text, or one visible reply, contains every word of `query`."""
    # With the conditions outside the union, the planner can either walk the newest threads, for
    # frequent words, or start from the text indexes.
    entries = union_all(
        select(ForumThread.id, ForumThread.id.label("thread_id"), ForumThread.search_text),
        select(ForumReply.id, ForumReply.thread_id, ForumReply.search_text),
    ).subquery()
    return ForumThread.id.in_(
        select(entries.c.thread_id).where(
            match_words(entries.c.search_text, query), match_visible_to(viewer.id, entries.c.id)
        )
    )


async def list_threads(
    context: Context,
    viewer: Profile,
    category_id: UUID | None,
    query: str,
    page_request: PageRequest,
) -> Page[ThreadSummary]:
    statement = select_threads(viewer)
    if category_id:
        statement = statement.where(ForumThread.category_id == category_id)
    if query.strip():
        statement = statement.where(match_search(viewer, query))
    return await fetch_page(
        context.session,
        statement,
        page_request,
        sort_columns=[ForumThread.pinned, ForumThread.last_reply_at, ForumThread.id],
        descending=True,
        build_item=lambda *row: build_thread_summary(context, *row),
    )
