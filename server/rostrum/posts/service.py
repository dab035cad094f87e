"""Creates, edits, deletes and likes posts."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.errors import ForbiddenError
from rostrum.media.references import get_own_image
from rostrum.members.filters import match_chapter_members
from rostrum.members.models import Profile
from rostrum.notifications.broadcasts import broadcast_notification
from rostrum.notifications.delivery import (
    delete_matching_notifications,
    delete_notifications,
    notify_profiles,
    replace_excerpt,
)
from rostrum.notifications.models import Notification, NotificationKind
from rostrum.posts.access import can_delete_post, can_edit_post, get_readable_post
from rostrum.posts.feeds import load_post
from rostrum.posts.models import Post, PostLike, PostScope
from rostrum.posts.schemas import PostContent, PostCreate, PostRead
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_invalidation
from rostrum.text_search import build_excerpt


async def publish_post_activity(context: Context, post: Post, actor_id: UUID) -> None:
    """Refresh `post` after a frequent change, such as a like.

    A post outside a chapter has every member as its audience, so only the actor and the author
    are refreshed.
    """
    topic_names = (
        topics.list_reader_topics(post.chapter_id)
        if post.chapter_id
        else [topics.get_profile_topic(profile_id) for profile_id in {actor_id, post.author_id}]
    )
    await publish_invalidation(context, topic_names, "posts")


async def publish_post_change(context: Context, post: Post) -> None:
    await publish_invalidation(context, topics.list_reader_topics(post.chapter_id), "posts")


async def announce_post(context: Context, author: Profile, post: Post) -> None:
    subject = build_excerpt(post.text)
    if post.chapter_id:
        await notify_profiles(
            context,
            match_chapter_members(post.chapter_id),
            NotificationKind.CHAPTER_NEWS,
            ref_id=post.id,
            actor=author,
            subject=subject,
        )
    else:
        await broadcast_notification(
            context,
            NotificationKind.STATE_ANNOUNCEMENT,
            ref_id=post.id,
            actor=author,
            subject=subject,
        )
    await publish_post_change(context, post)


async def delete_unreadable_news_notifications(context: Context, member: Profile) -> None:
    """Delete the member's notifications of other chapters' news, which later edits would update."""
    if not member.is_state_officer:
        await delete_matching_notifications(
            context,
            Notification.profile_id == member.id,
            Notification.ref_id.in_(select(Post.id).where(Post.chapter_id != member.chapter_id)),
        )


async def create_post(context: Context, author: Profile, values: PostCreate) -> PostRead:
    is_chapter_news = values.scope == PostScope.CHAPTER
    post = Post(
        scope=values.scope,
        chapter_id=(values.chapter_id or author.chapter_id) if is_chapter_news else None,
        author_id=author.id,
        text=values.text,
    )
    if not can_edit_post(author, post):
        raise ForbiddenError("forbidden", f"Role {author.role} cannot post to this feed")
    if values.image_id:
        post.image_id = (await get_own_image(context, author, values.image_id)).id
    context.session.add(post)
    await context.session.flush()

    if post.scope == PostScope.PROFILE:
        await publish_post_activity(context, post, author.id)
    else:
        await announce_post(context, author, post)
    return await load_post(context, author, post.id)


async def update_post(
    context: Context, editor: Profile, post_id: UUID, values: PostContent
) -> PostRead:
    post = await get_readable_post(context, editor, post_id, for_update=True)
    if not can_edit_post(editor, post):
        raise ForbiddenError("forbidden", f"The caller cannot edit post {post_id}")
    if (values.text, values.image_id) == (post.text, post.image_id):
        return await load_post(context, editor, post_id)

    if values.image_id != post.image_id:
        post.image = (
            await get_own_image(context, editor, values.image_id) if values.image_id else None
        )
    post.text = values.text
    post.edited_at = get_current_time()
    await replace_excerpt(context, post.id, build_excerpt(post.text))
    await publish_post_change(context, post)
    return await load_post(context, editor, post_id)


async def remove_post(context: Context, post_id: UUID) -> None:
    """Delete the post, if it still exists, without checking permission."""
    post = await context.session.scalar(delete(Post).where(Post.id == post_id).returning(Post))
    if post:
        await delete_notifications(context, post_id)
        await publish_post_change(context, post)


async def delete_post(context: Context, viewer: Profile, post_id: UUID) -> None:
    post = await get_readable_post(context, viewer, post_id)
    if not can_delete_post(viewer, post):
        raise ForbiddenError("forbidden", f"The caller cannot delete post {post_id}")
    await remove_post(context, post_id)


async def like_post(context: Context, viewer: Profile, post_id: UUID) -> None:
    post = await get_readable_post(context, viewer, post_id)
    await context.session.execute(
        insert(PostLike).values(post_id=post_id, profile_id=viewer.id).on_conflict_do_nothing()
    )
    await publish_post_activity(context, post, viewer.id)


async def unlike_post(context: Context, viewer: Profile, post_id: UUID) -> None:
    post = await get_readable_post(context, viewer, post_id)
    await context.session.execute(
        delete(PostLike).where(PostLike.post_id == post_id, PostLike.profile_id == viewer.id)
    )
    await publish_post_activity(context, post, viewer.id)
