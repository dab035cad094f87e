from sqlalchemy import delete

from rostrum.accounts.models import AuthSession, EmailChallenge
from rostrum.accounts.sessions import revoke_sessions
from rostrum.chat.message_updates import expire_member_messages
from rostrum.context import Context
from rostrum.convention.anonymization import anonymize_payment_references
from rostrum.convention.expiry import cancel_unpaid_registrations
from rostrum.friends.friendships import publish_to_friends
from rostrum.mail.models import QueuedEmail
from rostrum.media.cleanup import delete_member_uploads
from rostrum.members.models import Profile
from rostrum.members.schemas import ProfileUpdatedEvent
from rostrum.members.state_officers import require_another_state_officer
from rostrum.moderation.anonymization import anonymize_reports
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_event, publish_invalidation
from rostrum.roster.erasure import erase_roster_records

# The app refetches what contains the profile's id by itself. These only count or quote the member.
LEADER_RESOURCES = ("applicants", "notifications", "reports", "roster", "support")
CHAPTER_RESOURCES = ("event", "events")


async def delete_account(context: Context, profile: Profile) -> None:
    """Delete `profile`. Foreign keys delete what the member owns and anonymize what stays."""
    await require_another_state_officer(context, profile)
    await revoke_sessions(context, AuthSession.profile_id == profile.id)
    await cancel_unpaid_registrations(context, profile)
    await anonymize_payment_references(context, profile)
    await anonymize_reports(context, profile)
    await erase_roster_records(context, profile)
    await expire_member_messages(context, profile.id)
    await delete_member_uploads(context, profile)
    await publish_to_friends(context, profile.id)
    session = context.session
    await session.execute(delete(EmailChallenge).where(EmailChallenge.email == profile.email))
    await session.execute(delete(QueuedEmail).where(QueuedEmail.recipient == profile.email))
    await session.execute(delete(Profile).where(Profile.id == profile.id))

    await publish_invalidation(
        context, topics.list_leader_topics(profile.chapter_id), *LEADER_RESOURCES
    )
    if profile.approved_at:
        event = ProfileUpdatedEvent(profile_id=profile.id, profile=None)
        await publish_event(context, [topics.ACTIVE_MEMBERS], event)
        await publish_invalidation(
            context, topics.list_reader_topics(profile.chapter_id), *CHAPTER_RESOURCES
        )
