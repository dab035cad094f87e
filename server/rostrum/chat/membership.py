from sqlalchemy import literal, or_, select
from sqlalchemy.dialects.postgresql import insert

from rostrum.chat.models import Channel, ChannelKind, ChannelMember
from rostrum.context import Context
from rostrum.members.models import Profile


async def join_default_channels(context: Context, profile: Profile) -> None:
    """Add `profile` to its chapter's channels and the statewide ones, with nothing unread.

    Open sockets are not subscribed here: the caller publishes an access change.
    """
    rows = select(Channel.id, literal(profile.id), Channel.last_sequence).where(
        or_(
            Channel.chapter_id == profile.chapter_id,
            Channel.kind.in_([ChannelKind.STATE_BOARD, ChannelKind.STATEWIDE]),
        )
    )
    await context.session.execute(
        insert(ChannelMember)
        .from_select(["channel_id", "profile_id", "last_read_sequence"], rows)
        .on_conflict_do_nothing()
    )
