"""Reads posts with their counts, in one query for any number of posts."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, func, select

from rostrum.context import Context
from rostrum.errors import NotFoundError
from rostrum.media.references import build_image
from rostrum.members.models import Profile
from rostrum.members.presentation import build_profile_summary
from rostrum.moderation.visibility import match_visible_to
from rostrum.pagination import Page, PageRequest, fetch_page
from rostrum.posts.access import (
    POST_RELATIONSHIPS,
    can_delete_post,
    can_edit_post,
    match_readable_posts,
)
from rostrum.posts.models import Comment, Post, PostLike, PostScope
from rostrum.posts.schemas import PostRead


def select_posts(viewer: Profile) -> Select[*tuple[Any, ...]]:
    """Select the arguments of `build_post` for each post that `viewer` may read."""
    like_count = select(func.count()).where(PostLike.post_id == Post.id)
    comment_count = select(func.count()).where(
        Comment.post_id == Post.id, match_visible_to(viewer.id, Comment.id)
    )
    is_liked = exists().where(PostLike.post_id == Post.id, PostLike.profile_id == viewer.id)
    return (
        select(Post, like_count.scalar_subquery(), comment_count.scalar_subquery(), is_liked)
        .options(*POST_RELATIONSHIPS)
        .where(match_readable_posts(viewer))
    )


def build_post(
    context: Context, viewer: Profile, post: Post, like_count: int, comment_count: int, liked: bool
) -> PostRead:
    return PostRead(
        id=post.id,
        scope=post.scope,
        chapter_id=post.chapter_id,
        author=build_profile_summary(context, post.author),
        text=post.text,
        image=build_image(context, post.image),
        like_count=like_count,
        liked=liked,
        comment_count=comment_count,
        can_edit=can_edit_post(viewer, post),
        can_delete=can_delete_post(viewer, post),
        created_at=post.created_at,
        edited_at=post.edited_at,
    )


async def load_post(context: Context, viewer: Profile, post_id: UUID) -> PostRead:
    result = await context.session.execute(select_posts(viewer).where(Post.id == post_id))
    row = result.first()
    if row is None:
        raise NotFoundError("Post", post_id)
    return build_post(context, viewer, *row)


def match_feed(
    viewer: Profile, scope: PostScope, chapter_id: UUID | None, author_id: UUID | None
) -> ColumnElement[bool]:
    """Match one feed. `chapter_id` and `author_id` default to the viewer's own."""
    if scope == PostScope.PROFILE:
        return and_(Post.scope == scope, Post.author_id == (author_id or viewer.id))
    if scope == PostScope.STATE:
        return Post.scope == scope
    chapter_id = chapter_id or viewer.chapter_id
    if not viewer.can_read_chapter(chapter_id):
        raise NotFoundError("Chapter", chapter_id)
    return Post.chapter_id == chapter_id


async def list_posts(
    context: Context,
    viewer: Profile,
    page_request: PageRequest,
    *,
    scope: PostScope,
    chapter_id: UUID | None,
    author_id: UUID | None,
) -> Page[PostRead]:
    return await fetch_page(
        context.session,
        select_posts(viewer).where(match_feed(viewer, scope, chapter_id, author_id)),
        page_request,
        sort_columns=[Post.created_at, Post.id],
        descending=True,
        build_item=lambda *row: build_post(context, viewer, *row),
    )
