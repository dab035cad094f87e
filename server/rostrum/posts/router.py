from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from rostrum.accounts.authentication import ActiveMember
from rostrum.context import RequestContext
from rostrum.pagination import Page, PageQuery
from rostrum.posts import comments, feeds, service
from rostrum.posts.models import PostScope
from rostrum.posts.schemas import CommentCreate, CommentRead, PostContent, PostCreate, PostRead
from rostrum.posts.throttling import POSTING_THROTTLE

router = APIRouter(tags=["posts"])


@router.get("/posts")
async def list_posts(
    context: RequestContext,
    viewer: ActiveMember,
    scope: PostScope,
    page: PageQuery,
    chapter_id: Annotated[UUID | None, Query(alias="chapterId")] = None,
    author_id: Annotated[UUID | None, Query(alias="authorId")] = None,
) -> Page[PostRead]:
    return await feeds.list_posts(
        context, viewer, page, scope=scope, chapter_id=chapter_id, author_id=author_id
    )


@router.post("/posts", dependencies=[POSTING_THROTTLE])
async def create_post(context: RequestContext, viewer: ActiveMember, body: PostCreate) -> PostRead:
    return await service.create_post(context, viewer, body)


@router.get("/posts/{post_id}")
async def get_post(context: RequestContext, viewer: ActiveMember, post_id: UUID) -> PostRead:
    return await feeds.load_post(context, viewer, post_id)


@router.put("/posts/{post_id}")
async def update_post(
    context: RequestContext, viewer: ActiveMember, post_id: UUID, body: PostContent
) -> PostRead:
    return await service.update_post(context, viewer, post_id, body)


@router.delete("/posts/{post_id}", status_code=204)
async def delete_post(context: RequestContext, viewer: ActiveMember, post_id: UUID) -> None:
    await service.delete_post(context, viewer, post_id)


@router.put("/posts/{post_id}/like", status_code=204)
async def like_post(context: RequestContext, viewer: ActiveMember, post_id: UUID) -> None:
    await service.like_post(context, viewer, post_id)


@router.delete("/posts/{post_id}/like", status_code=204)
async def unlike_post(context: RequestContext, viewer: ActiveMember, post_id: UUID) -> None:
    await service.unlike_post(context, viewer, post_id)


@router.get("/posts/{post_id}/comments")
async def list_comments(
    context: RequestContext,
    viewer: ActiveMember,
    post_id: UUID,
    page: PageQuery,
    newest_first: Annotated[bool, Query(alias="newestFirst")] = False,
) -> Page[CommentRead]:
    return await comments.list_comments(context, viewer, post_id, page, newest_first)


@router.post("/posts/{post_id}/comments", dependencies=[POSTING_THROTTLE])
async def create_comment(
    context: RequestContext, viewer: ActiveMember, post_id: UUID, body: CommentCreate
) -> CommentRead:
    return await comments.create_comment(context, viewer, post_id, body)


@router.delete("/comments/{comment_id}", status_code=204)
async def delete_comment(context: RequestContext, viewer: ActiveMember, comment_id: UUID) -> None:
    await comments.delete_comment(context, viewer, comment_id)
