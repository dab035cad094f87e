"""Who may read and change posts and comments."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select, true
from sqlalchemy.orm import joinedload

from rostrum.context import Context
from rostrum.errors import NotFoundError
from rostrum.members.filters import IS_ACTIVE
from rostrum.members.models import Profile
from rostrum.moderation.visibility import match_visible_to
from rostrum.posts.models import Comment, Post, PostScope

POST_RELATIONSHIPS = (joinedload(Post.author), joinedload(Post.image))


def match_readable_posts(viewer: Profile) -> ColumnElement[bool]:
    """Match the posts that `viewer` may read. A profile post is readable with its profile."""
    is_in_audience = (
        true()
        if viewer.is_state_officer
        else or_(Post.chapter_id.is_(None), Post.chapter_id == viewer.chapter_id)
    )
    has_visible_author = Post.author.has(and_(IS_ACTIVE, match_visible_to(viewer.id, Profile.id)))
    return and_(
        is_in_audience,
        or_(Post.scope != PostScope.PROFILE, has_visible_author),
        match_visible_to(viewer.id, Post.id),
    )


async def get_readable_post(
    context: Context, viewer: Profile, post_id: UUID, *, for_update: bool = False
) -> Post:
    statement = (
        select(Post)
        .options(*POST_RELATIONSHIPS)
        .where(Post.id == post_id, match_readable_posts(viewer))
    )
    if for_update:
        statement = statement.with_for_update(of=Post)
    post = await context.session.scalar(statement)
    if post is None:
        raise NotFoundError("Post", post_id)
    return post


async def get_readable_comment(context: Context, viewer: Profile, comment_id: UUID) -> Comment:
    comment = await context.session.scalar(
        select(Comment)
        .options(joinedload(Comment.author), joinedload(Comment.post))
        .where(
            Comment.id == comment_id,
            Comment.post.has(match_readable_posts(viewer)),
            match_visible_to(viewer.id, Comment.id),
        )
    )
    if comment is None:
        raise NotFoundError("Comment", comment_id)
    return comment


def can_edit_post(viewer: Profile, post: Post) -> bool:
    if post.scope == PostScope.PROFILE:
        return post.author_id == viewer.id
    return viewer.can_lead_chapter(post.chapter_id)


def can_delete_post(viewer: Profile, post: Post) -> bool:
    return post.author_id == viewer.id or can_edit_post(viewer, post)


def can_delete_comment(viewer: Profile, post: Post, comment: Comment) -> bool:
    return comment.author_id == viewer.id or can_edit_post(viewer, post)
