"""The applicant's side of joining: sign up, apply again, cancel."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from rostrum.accounts.emails import send_confirmation_code
from rostrum.accounts.passwords import hash_password
from rostrum.accounts.schemas import ApplicationFields, SessionRead, SignUpRequest
from rostrum.accounts.sessions import create_session
from rostrum.chapters.service import get_active_chapter
from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.errors import ConflictError
from rostrum.members.filters import IS_STATE_OFFICER, match_chapter_leaders
from rostrum.members.models import Profile, Status
from rostrum.members.presentation import load_private_profile, publish_profile_change
from rostrum.members.schemas import PrivateProfileRead
from rostrum.notifications.delivery import notify_profiles
from rostrum.notifications.models import NotificationKind
from rostrum.workflows.account_deletion import delete_account

UNAPPROVED_STATUSES = (Status.PENDING, Status.REJECTED)


async def announce_application(context: Context, applicant: Profile) -> None:
    """Notify the chapter's leaders, or the state officers if the chapter has none."""
    chapter_leaders = match_chapter_leaders(applicant.chapter_id)
    has_leaders = await context.session.scalar(select(exists().where(chapter_leaders)))
    await notify_profiles(
        context,
        chapter_leaders if has_leaders else IS_STATE_OFFICER,
        NotificationKind.NEW_APPLICANT,
        ref_id=applicant.id,
        actor=applicant,
    )
    await publish_profile_change(context, applicant)


async def create_application(
    context: Context, fields: ApplicationFields, email: str, password_hash: str | None
) -> Profile:
    chapter = await get_active_chapter(context, fields.chapter_id)
    profile: Profile | None = await context.session.scalar(
        insert(Profile)
        .values(
            name=fields.name,
            email=email,
            password_hash=password_hash,
            chapter_id=chapter.id,
            grad_year=fields.grad_year,
        )
        .on_conflict_do_nothing(index_elements=[Profile.email])
        .returning(Profile)
    )
    if profile is None:
        raise ConflictError("email_taken", "An account with this email exists")
    await announce_application(context, profile)
    return profile


async def sign_up_with_password(
    context: Context, request: SignUpRequest, device_name: str
) -> SessionRead:
    password_hash = await hash_password(context, request.password)
    profile = await create_application(context, request, request.email, password_hash)
    send_confirmation_code(context, profile.id, profile.email)
    return await create_session(context, profile, device_name)


async def lock_application(context: Context, profile_id: UUID, *statuses: Status) -> Profile:
    profile = await context.session.get(
        Profile, profile_id, with_for_update=True, populate_existing=True
    )
    if profile is None or profile.status not in statuses:
        raise ConflictError("application_decided", f"status must be {' or '.join(statuses)}")
    return profile


async def apply_again(context: Context, viewer: Profile, chapter_id: UUID) -> PrivateProfileRead:
    profile = await lock_application(context, viewer.id, Status.REJECTED)
    profile.chapter_id = (await get_active_chapter(context, chapter_id)).id
    profile.status = Status.PENDING
    profile.status_reason = None
    profile.applied_at = get_current_time()
    await announce_application(context, profile)
    return await load_private_profile(context, profile)


async def cancel_application(context: Context, profile_id: UUID) -> None:
    """Delete an account that is still unapproved, which frees its email."""
    await delete_account(context, await lock_application(context, profile_id, *UNAPPROVED_STATUSES))
