"""Builds the API views of a profile."""

from uuid import UUID

from sqlalchemy import Row

from rostrum.chapters.schemas import ChapterRead
from rostrum.context import Context
from rostrum.media.urls import sign_media_url, sign_thumbnail_url
from rostrum.members.models import Profile, Role, Status
from rostrum.members.schemas import (
    PrivateProfileRead,
    ProfileRead,
    ProfileSummary,
    ProfileUpdatedEvent,
)
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_event, publish_invalidation


def build_profile_summary(
    context: Context, profile: Profile | Row[UUID, str, Role, UUID | None]
) -> ProfileSummary:
    avatar_id = profile.avatar_id
    return ProfileSummary(
        id=profile.id,
        name=profile.name,
        role=profile.role,
        avatar_url=sign_thumbnail_url(context.settings, avatar_id) if avatar_id else None,
    )


def build_author_summary(context: Context, author: Profile | None) -> ProfileSummary | None:
    """Return the summary of `author`, or None for a deleted account."""
    return build_profile_summary(context, author) if author else None


def build_profile(context: Context, profile: Profile) -> ProfileRead:
    """Requires `profile.chapter` to be loaded."""
    banner_id = profile.banner_id
    return ProfileRead(
        **dict(build_profile_summary(context, profile)),
        chapter_id=profile.chapter_id,
        chapter=ChapterRead.model_validate(profile.chapter),
        grad_year=profile.grad_year,
        bio=profile.bio,
        banner_url=sign_media_url(context.settings, banner_id) if banner_id else None,
    )


def build_private_profile(context: Context, profile: Profile) -> PrivateProfileRead:
    """Requires `profile.chapter` to be loaded."""
    return PrivateProfileRead(
        **dict(build_profile(context, profile)),
        email=profile.email,
        email_confirmed=profile.email_confirmed,
        has_password=profile.password_hash is not None,
        status=profile.status,
        status_reason=profile.status_reason,
        standing=profile.standing,
        applied_at=profile.applied_at,
        approved_at=profile.approved_at,
        created_at=profile.created_at,
    )


async def load_private_profile(context: Context, profile: Profile) -> PrivateProfileRead:
    await context.session.flush()
    await context.session.refresh(profile, ["chapter"])
    return build_private_profile(context, profile)


async def publish_profile_change(context: Context, profile: Profile) -> None:
    """Refresh `profile` on the member's own devices, and wherever others may see it."""
    await publish_invalidation(context, [topics.get_profile_topic(profile.id)], "me")
    if profile.status == Status.PENDING:
        await publish_invalidation(
            context, topics.list_leader_topics(profile.chapter_id), "applicants"
        )
    elif profile.status != Status.REJECTED:
        event = ProfileUpdatedEvent(
            profile_id=profile.id, profile=build_profile_summary(context, profile)
        )
        await publish_event(context, [topics.ACTIVE_MEMBERS], event)
