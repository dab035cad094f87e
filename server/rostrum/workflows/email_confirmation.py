from uuid import UUID

from sqlalchemy import delete

from rostrum.accounts.challenges import get_challenge, spend_challenge
from rostrum.accounts.schemas import CodeProof
from rostrum.audit.models import AuditEntry
from rostrum.audit.recording import record_action
from rostrum.context import Context
from rostrum.members.models import Profile, Status
from rostrum.members.presentation import load_private_profile, publish_profile_change
from rostrum.members.schemas import PrivateProfileRead
from rostrum.notifications.delivery import delete_notifications
from rostrum.notifications.models import Notification, NotificationKind
from rostrum.roster.access import get_roster_member, require_manageable_member
from rostrum.roster.models import Invitation
from rostrum.roster.publishing import publish_roster_change
from rostrum.workflows.approval import activate_applicant


async def accept_invitation(context: Context, profile: Profile) -> None:
    """Spend the invitation for the address of `profile`, if its chapter sent one."""
    await context.session.flush()
    await context.session.refresh(profile, ["status"], with_for_update={"key_share": True})
    invitation = await context.session.scalar(
        delete(Invitation)
        .where(Invitation.email == profile.email, Invitation.chapter_id == profile.chapter_id)
        .returning(Invitation)
    )
    if invitation and profile.status == Status.PENDING:
        profile.standing = invitation.standing
        context.session.add(
            AuditEntry(
                action="invitation_accepted",
                actor_id=invitation.invited_by,
                subject_id=profile.id,
                detail=invitation.standing,
            )
        )
        await activate_applicant(context, profile)
        is_application = Notification.type == NotificationKind.NEW_APPLICANT
        await delete_notifications(context, profile.id, is_application)


async def mark_email_confirmed(context: Context, profile: Profile) -> None:
    """Every way of confirming an address ends here."""
    profile.email_confirmed = True
    await accept_invitation(context, profile)
    await publish_profile_change(context, profile)
    await publish_roster_change(context, [profile.chapter_id])


async def confirm_email(context: Context, profile: Profile, code: str) -> PrivateProfileRead:
    challenge = await get_challenge(context, CodeProof(email=profile.email, code=code), profile.id)
    await spend_challenge(context, challenge)
    await mark_email_confirmed(context, profile)
    return await load_private_profile(context, profile)


async def confirm_member_email(context: Context, leader: Profile, profile_id: UUID) -> Profile:
    """Record that `leader` has verified the address, which lets a magic link open the account."""
    member = await get_roster_member(context, leader, profile_id, lock=True)
    require_manageable_member(leader, member)
    if not member.email_confirmed:
        record_action(context, leader, "email_confirmed", member.id)
        await mark_email_confirmed(context, member)
    return member
