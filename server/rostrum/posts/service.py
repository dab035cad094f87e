from sqlalchemy import select
from sqlalchemy.orm import joinedload

from rostrum.context import Context
from rostrum.errors import ForbiddenError
from rostrum.members.filters import IS_ACTIVE, match_chapter_members
from rostrum.members.models import Profile
from rostrum.members.presentation import build_profile_summary
from rostrum.notifications.delivery import notify_profiles
from rostrum.notifications.models import NotificationType
from rostrum.pagination import Page, PageRequest, fetch_page
from rostrum.posts.models import Post, PostScope
from rostrum.posts.schemas import PostCreate, PostRead
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_invalidation


def build_post(context: Context, post: Post) -> PostRead:
    return PostRead(
        id=post.id,
        scope=post.scope,
        chapter_id=post.chapter_id,
        author=build_profile_summary(context, post.author),
        text=post.text,
        created_at=post.created_at,
    )


async def list_posts(
    context: Context, viewer: Profile, scope: PostScope, page_request: PageRequest
) -> Page[PostRead]:
    chapter_id = viewer.chapter_id if scope == PostScope.CHAPTER else None
    return await fetch_page(
        context.session,
        select(Post)
        .options(joinedload(Post.author))
        .where(Post.scope == scope, Post.chapter_id == chapter_id),
        page_request,
        sort_columns=[Post.created_at, Post.id],
        descending=True,
        build_item=lambda post: build_post(context, post),
    )


async def create_post(context: Context, author: Profile, values: PostCreate) -> PostRead:
    chapter_id = author.chapter_id if values.scope == PostScope.CHAPTER else None
    if not author.can_lead_chapter(chapter_id):
        raise ForbiddenError("forbidden", f"role {author.role} cannot post to {values.scope}")
    post = Post(scope=values.scope, chapter_id=chapter_id, author=author, text=values.text)
    context.session.add(post)
    await context.session.flush()

    await notify_profiles(
        context,
        match_chapter_members(chapter_id) if chapter_id else IS_ACTIVE,
        NotificationType.CHAPTER_NEWS if chapter_id else NotificationType.STATE_ANNOUNCEMENT,
        ref_id=post.id,
        actor=author,
    )
    await publish_invalidation(context, topics.list_reader_topics(chapter_id), "posts")
    return build_post(context, post)
