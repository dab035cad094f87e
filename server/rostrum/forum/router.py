from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from rostrum.accounts.authentication import ActiveMember, StateOfficer
from rostrum.context import RequestContext
from rostrum.forum import category_router, replies, thread_list, threads, unread
from rostrum.forum.schemas import (
    ForumReplyContent,
    ForumReplyRead,
    ForumUnreadCount,
    ThreadContent,
    ThreadModeration,
    ThreadRead,
    ThreadSummary,
)
from rostrum.pagination import Page, PageQuery
from rostrum.posts.throttling import POSTING_THROTTLE
from rostrum.schemas import SearchQuery

router = APIRouter(prefix="/forum", tags=["forum"])
router.include_router(category_router.router)


@router.get("/unread-count")
async def count_unread_threads(context: RequestContext, viewer: ActiveMember) -> ForumUnreadCount:
    return await unread.count_unread_threads(context, viewer)


@router.post("/visit", status_code=204)
async def record_forum_visit(context: RequestContext, viewer: ActiveMember) -> None:
    await unread.record_forum_visit(context, viewer)


@router.get("/threads")
async def list_threads(
    context: RequestContext,
    viewer: ActiveMember,
    page: PageQuery,
    category_id: Annotated[UUID | None, Query(alias="categoryId")] = None,
    query: SearchQuery = "",
) -> Page[ThreadSummary]:
    return await thread_list.list_threads(context, viewer, category_id, query, page)


@router.post("/threads", dependencies=[POSTING_THROTTLE])
async def create_thread(
    context: RequestContext, viewer: ActiveMember, body: ThreadContent
) -> ThreadRead:
    return await threads.create_thread(context, viewer, body)


@router.get("/threads/{thread_id}")
async def get_thread(context: RequestContext, viewer: ActiveMember, thread_id: UUID) -> ThreadRead:
    return await thread_list.load_thread(context, viewer, thread_id)


@router.put("/threads/{thread_id}")
async def update_thread(
    context: RequestContext, viewer: ActiveMember, thread_id: UUID, body: ThreadContent
) -> ThreadRead:
    return await threads.update_thread(context, viewer, thread_id, body)


@router.patch("/threads/{thread_id}/moderation")
async def moderate_thread(
    context: RequestContext, officer: StateOfficer, thread_id: UUID, body: ThreadModeration
) -> ThreadRead:
    return await threads.moderate_thread(context, officer, thread_id, body)


@router.delete("/threads/{thread_id}", status_code=204)
async def delete_thread(context: RequestContext, viewer: ActiveMember, thread_id: UUID) -> None:
    await threads.delete_thread(context, viewer, thread_id)


@router.post("/threads/{thread_id}/visit", status_code=204)
async def record_thread_visit(
    context: RequestContext, viewer: ActiveMember, thread_id: UUID
) -> None:
    await unread.record_thread_visit(context, viewer, thread_id)


@router.get("/threads/{thread_id}/replies")
async def list_forum_replies(
    context: RequestContext,
    viewer: ActiveMember,
    thread_id: UUID,
    page: PageQuery,
    newest_first: Annotated[bool, Query(alias="newestFirst")] = False,
) -> Page[ForumReplyRead]:
    return await replies.list_replies(context, viewer, thread_id, page, newest_first)


@router.post("/threads/{thread_id}/replies", dependencies=[POSTING_THROTTLE])
async def create_forum_reply(
    context: RequestContext, viewer: ActiveMember, thread_id: UUID, body: ForumReplyContent
) -> ForumReplyRead:
    return await replies.create_reply(context, viewer, thread_id, body)


@router.put("/replies/{reply_id}")
async def update_forum_reply(
    context: RequestContext, viewer: ActiveMember, reply_id: UUID, body: ForumReplyContent
) -> ForumReplyRead:
    return await replies.update_reply(context, viewer, reply_id, body)


@router.delete("/replies/{reply_id}", status_code=204)
async def delete_forum_reply(context: RequestContext, viewer: ActiveMember, reply_id: UUID) -> None:
    await replies.delete_reply(context, viewer, reply_id)
