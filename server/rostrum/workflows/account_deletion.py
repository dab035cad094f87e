from sqlalchemy import delete

from rostrum.accounts.models import AuthSession, EmailChallenge
from rostrum.accounts.sessions import revoke_sessions
from rostrum.context import Context
from rostrum.mail.models import QueuedEmail
from rostrum.members.models import Profile
from rostrum.members.schemas import ProfileUpdatedEvent
from rostrum.members.state_officers import require_another_state_officer
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_event, publish_invalidation


async def delete_account(context: Context, profile: Profile) -> None:
    """Delete `profile`. Foreign keys delete what the member owns and anonymize what stays."""
    await require_another_state_officer(context, profile)
    await revoke_sessions(context, AuthSession.profile_id == profile.id)
    session = context.session
    await session.execute(delete(EmailChallenge).where(EmailChallenge.email == profile.email))
    await session.execute(delete(QueuedEmail).where(QueuedEmail.recipient == profile.email))
    await session.execute(delete(Profile).where(Profile.id == profile.id))

    await publish_invalidation(
        context, topics.list_leader_topics(profile.chapter_id), "applicants", "notifications"
    )
    if profile.approved_at:
        event = ProfileUpdatedEvent(profile_id=profile.id, profile=None)
        await publish_event(context, [topics.ACTIVE_MEMBERS], event)
