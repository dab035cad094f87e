"""The leader's side of joining: approve or reject an application."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from rostrum.audit.recording import record_action
from rostrum.chapters.models import Chapter
from rostrum.chat.membership import join_default_channels
from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.errors import ConflictError, NotFoundError
from rostrum.mail.service import queue_email
from rostrum.members.applicants import match_profiles_led_by
from rostrum.members.models import Profile, Status
from rostrum.members.presentation import load_private_profile
from rostrum.members.schemas import BulkApprovalRead, PrivateProfileRead
from rostrum.notifications.delivery import notify_profiles
from rostrum.notifications.models import NotificationKind
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_access_change, publish_invalidation
from rostrum.roster.models import Invitation


async def lock_profiles(
    context: Context, leader: Profile, profile_ids: Sequence[UUID]
) -> Sequence[Profile]:
    """Lock in id order, so that two overlapping selections cannot deadlock."""
    profiles = await context.session.scalars(
        select(Profile)
        .where(Profile.id.in_(profile_ids), match_profiles_led_by(leader))
        .order_by(Profile.id)
        .with_for_update(key_share=True)
    )
    return profiles.all()


async def lock_applicant(context: Context, leader: Profile, profile_id: UUID) -> Profile:
    profiles = await lock_profiles(context, leader, [profile_id])
    if not profiles:
        raise NotFoundError("Applicant", profile_id)
    if profiles[0].status != Status.PENDING:
        raise ConflictError("application_decided", f"status is {profiles[0].status}, not pending")
    return profiles[0]


async def publish_decision(
    context: Context, applicant: Profile, chapter: Chapter, notification_type: NotificationKind
) -> None:
    await notify_profiles(
        context,
        Profile.id == applicant.id,
        notification_type,
        ref_id=chapter.id,
        subject=chapter.name,
    )
    await publish_invalidation(context, topics.list_leader_topics(chapter.id), "applicants")
    await publish_access_change(context, applicant.id)


async def activate_applicant(context: Context, applicant: Profile) -> None:
    """Make `applicant`, whose row the caller has locked, an active member."""
    chapter = await context.session.get_one(Chapter, applicant.chapter_id)
    applicant.status = Status.ACTIVE
    applicant.approved_at = get_current_time()
    await join_default_channels(context, applicant)
    await publish_decision(context, applicant, chapter, NotificationKind.APPLICATION_APPROVED)
    await publish_invalidation(
        context, topics.list_reader_topics(chapter.id), "profiles", "roster", "channels"
    )
    body = (
        f"You’re in: {chapter.name} approved your application.\n\n"
        f"Take your seat: {context.settings.build_app_url('')}\n"
    )
    queue_email(context, applicant.email, f"Welcome to {chapter.name}", body)


async def record_approval(context: Context, leader: Profile, applicant: Profile) -> None:
    """An invitee whom `leader` approves before they confirm keeps the imported standing."""
    imported_standing = await context.session.scalar(
        select(Invitation.standing).where(
            Invitation.email == applicant.email, Invitation.chapter_id == applicant.chapter_id
        )
    )
    applicant.standing = imported_standing or applicant.standing
    record_action(context, leader, "application_approved", applicant.id)
    await activate_applicant(context, applicant)


async def approve_applicant(
    context: Context, leader: Profile, profile_id: UUID
) -> PrivateProfileRead:
    applicant = await lock_applicant(context, leader, profile_id)
    await record_approval(context, leader, applicant)
    return await load_private_profile(context, applicant)


async def approve_applicants(
    context: Context, leader: Profile, profile_ids: Sequence[UUID]
) -> BulkApprovalRead:
    """Approve those of `profile_ids` that are still pending, and skip the others."""
    profiles = await lock_profiles(context, leader, profile_ids)
    applicants = [profile for profile in profiles if profile.status == Status.PENDING]
    for applicant in applicants:
        await record_approval(context, leader, applicant)
    return BulkApprovalRead(approved_ids=[applicant.id for applicant in applicants])


async def reject_applicant(
    context: Context, leader: Profile, profile_id: UUID, reason: str
) -> PrivateProfileRead:
    applicant = await lock_applicant(context, leader, profile_id)
    chapter = await context.session.get_one(Chapter, applicant.chapter_id)
    applicant.status = Status.REJECTED
    applicant.status_reason = reason
    record_action(context, leader, "application_rejected", applicant.id, note=reason)
    await publish_decision(context, applicant, chapter, NotificationKind.APPLICATION_REJECTED)
    body = (
        f"{chapter.name} didn’t approve your application. The reason given:\n\n{reason}\n\n"
        f"You can apply again, to any chapter: {context.settings.build_app_url('')}\n"
    )
    queue_email(context, applicant.email, f"Your application to {chapter.name}", body)
    return await load_private_profile(context, applicant)
