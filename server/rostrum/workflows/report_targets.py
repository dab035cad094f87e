"""What a report does with each type of target: copy it, refresh it on screens, remove it."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from rostrum.chat.message_access import get_readable_message, require_visible_content
from rostrum.chat.message_moderation import remove_message, update_message_visibility
from rostrum.context import Context
from rostrum.errors import NotFoundError
from rostrum.forum.access import get_readable_reply, get_readable_thread
from rostrum.forum.replies import remove_reply
from rostrum.forum.threads import remove_thread
from rostrum.members.filters import IS_ACTIVE
from rostrum.members.models import Profile
from rostrum.members.presentation import publish_profile_change
from rostrum.moderation.models import ReportCase, TargetType
from rostrum.moderation.visibility import match_visible_to
from rostrum.posts.access import get_readable_comment, get_readable_post
from rostrum.posts.comments import remove_comment
from rostrum.posts.service import remove_post
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_invalidation


@dataclass
class TargetCopy:
    author_id: UUID | None
    text: str
    title: str = ""
    image_id: UUID | None = None
    banner_id: UUID | None = None
    # Whether the target is in a DM or group chat.
    is_private: bool = False


async def copy_message(context: Context, viewer: Profile, message_id: UUID) -> TargetCopy:
    message, channel = await get_readable_message(context, viewer, message_id)
    await require_visible_content(context, message)
    return TargetCopy(
        message.sender_id,
        message.text,
        title="" if channel.is_private else channel.name,
        image_id=message.image_id,
        is_private=channel.is_private,
    )


async def copy_post(context: Context, viewer: Profile, post_id: UUID) -> TargetCopy:
    post = await get_readable_post(context, viewer, post_id)
    return TargetCopy(post.author_id, post.text, image_id=post.image_id)


async def copy_comment(context: Context, viewer: Profile, comment_id: UUID) -> TargetCopy:
    comment = await get_readable_comment(context, viewer, comment_id)
    return TargetCopy(comment.author_id, comment.text)


async def copy_thread(context: Context, viewer: Profile, thread_id: UUID) -> TargetCopy:
    thread = await get_readable_thread(context, viewer, thread_id)
    return TargetCopy(thread.author_id, thread.body, thread.title)


async def copy_reply(context: Context, viewer: Profile, reply_id: UUID) -> TargetCopy:
    reply = await get_readable_reply(context, viewer, reply_id)
    return TargetCopy(reply.author_id, reply.body, reply.thread.title)


async def copy_profile(context: Context, viewer: Profile, profile_id: UUID) -> TargetCopy:
    profile = await context.session.scalar(
        select(Profile).where(
            Profile.id == profile_id, IS_ACTIVE, match_visible_to(viewer.id, Profile.id)
        )
    )
    if profile is None:
        raise NotFoundError("Profile", profile_id)
    return TargetCopy(profile.id, profile.bio, profile.name, profile.avatar_id, profile.banner_id)


async def clear_profile(context: Context, profile_id: UUID) -> None:
    """Remove the bio and images. The name and the account stay."""
    if profile := await context.session.get(Profile, profile_id):
        profile.bio = ""
        profile.avatar_id = profile.banner_id = None
        await publish_profile_change(context, profile)


@dataclass(frozen=True)
class TargetHandler:
    # Fetches the target as the viewer may read it, or raises.
    copy_target: Callable[[Context, Profile, UUID], Awaitable[TargetCopy]]
    # Does nothing if the target is already gone.
    remove_target: Callable[[Context, UUID], Awaitable[None]]
    # The app's queries that can show the target.
    resources: tuple[str, ...]


TARGET_HANDLERS = {
    TargetType.MESSAGE: TargetHandler(copy_message, remove_message, ()),
    TargetType.POST: TargetHandler(copy_post, remove_post, ("posts", "comments")),
    TargetType.COMMENT: TargetHandler(copy_comment, remove_comment, ("posts", "comments")),
    TargetType.THREAD: TargetHandler(copy_thread, remove_thread, ("forum",)),
    TargetType.REPLY: TargetHandler(copy_reply, remove_reply, ("forum",)),
    TargetType.PROFILE: TargetHandler(
        copy_profile, clear_profile, ("profiles", "friends", "posts")
    ),
}


async def publish_visibility_change(
    context: Context, case: ReportCase, reporter_ids: Sequence[UUID]
) -> None:
    """Refresh the target for `reporter_ids`, or for everyone if the case reached the threshold."""
    if case.target_type == TargetType.MESSAGE:
        await update_message_visibility(context, case.target_id, reporter_ids)
    reporter_topics = [topics.get_profile_topic(reporter_id) for reporter_id in reporter_ids]
    await publish_invalidation(
        context,
        [topics.ACTIVE_MEMBERS] if case.hidden else reporter_topics,
        "notifications",
        *TARGET_HANDLERS[case.target_type].resources,
    )
