from uuid import UUID

from sqlalchemy import and_, delete, select
from sqlalchemy.orm import joinedload

from rostrum.context import Context
from rostrum.errors import ForbiddenError
from rostrum.friends.blocks import is_blocked_pair, match_unblocked_profiles
from rostrum.members.filters import IS_ACTIVE
from rostrum.members.models import Profile
from rostrum.members.presentation import build_profile_summary
from rostrum.moderation.visibility import match_visible_to
from rostrum.notifications.delivery import delete_notifications, notify_profiles
from rostrum.notifications.models import NotificationKind
from rostrum.pagination import Page, PageRequest, fetch_page
from rostrum.posts.access import can_delete_comment, get_readable_comment, get_readable_post
from rostrum.posts.models import Comment, Post, PostScope
from rostrum.posts.schemas import CommentCreate, CommentRead
from rostrum.posts.service import publish_post_activity
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_invalidation
from rostrum.text_search import build_excerpt


def build_comment(context: Context, viewer: Profile, post: Post, comment: Comment) -> CommentRead:
    return CommentRead(
        id=comment.id,
        post_id=comment.post_id,
        author=build_profile_summary(context, comment.author),
        text=comment.text,
        can_delete=can_delete_comment(viewer, post, comment),
        created_at=comment.created_at,
    )


async def list_comments(
    context: Context, viewer: Profile, post_id: UUID, page_request: PageRequest, newest_first: bool
) -> Page[CommentRead]:
    post = await get_readable_post(context, viewer, post_id)
    return await fetch_page(
        context.session,
        select(Comment)
        .options(joinedload(Comment.author))
        .where(Comment.post_id == post_id, match_visible_to(viewer.id, Comment.id)),
        page_request,
        sort_columns=[Comment.created_at, Comment.id],
        descending=newest_first,
        build_item=lambda comment: build_comment(context, viewer, post, comment),
    )


async def publish_comment_change(context: Context, post: Post, comment: Comment) -> None:
    await publish_invalidation(context, topics.list_reader_topics(post.chapter_id), "comments")
    await publish_post_activity(context, post, comment.author_id)


async def create_comment(
    context: Context, author: Profile, post_id: UUID, values: CommentCreate
) -> CommentRead:
    post = await get_readable_post(context, author, post_id)
    is_profile_post = post.scope == PostScope.PROFILE
    if is_profile_post and await is_blocked_pair(context, author.id, post.author_id):
        raise ForbiddenError("cannot_comment", f"A block prevents comments on post {post_id}")
    comment = Comment(post_id=post_id, author=author, text=values.text)
    context.session.add(comment)
    await context.session.flush()

    # An author who moved to another chapter can no longer open the post.
    if post.chapter_id is None or post.author.can_read_chapter(post.chapter_id):
        await notify_profiles(
            context,
            and_(Profile.id == post.author_id, IS_ACTIVE, match_unblocked_profiles(author.id)),
            NotificationKind.POST_COMMENT,
            ref_id=post_id,
            actor=author,
            subject=build_excerpt(post.text),
            source_id=comment.id,
        )
    await publish_comment_change(context, post, comment)
    return build_comment(context, author, post, comment)


async def remove_comment(context: Context, comment_id: UUID) -> None:
    """Delete the comment, if it still exists, without checking permission."""
    comment = await context.session.scalar(
        delete(Comment).where(Comment.id == comment_id).returning(Comment)
    )
    if comment:
        post = await context.session.get_one(Post, comment.post_id)
        await delete_notifications(context, comment_id)
        await publish_comment_change(context, post, comment)


async def delete_comment(context: Context, viewer: Profile, comment_id: UUID) -> None:
    comment = await get_readable_comment(context, viewer, comment_id)
    if not can_delete_comment(viewer, comment.post, comment):
        raise ForbiddenError("forbidden", f"The caller cannot delete comment {comment_id}")
    await remove_comment(context, comment_id)
