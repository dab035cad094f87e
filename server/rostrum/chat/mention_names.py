"""Replaces mention tokens with current names, so that no stored text names a member."""

from collections.abc import Sequence

from sqlalchemy import select

from rostrum.chat.message_text import MENTION_PATTERN, list_mentioned_ids
from rostrum.context import Context
from rostrum.members.anonymization import FORMER_MEMBER
from rostrum.members.filters import IS_APPROVED
from rostrum.members.models import Profile


async def resolve_mentions(context: Context, texts: Sequence[str]) -> list[str]:
    """Return `texts` with each `<@profile id>` as `@name`, in at most one query."""
    profile_ids = {profile_id for text in texts for profile_id in list_mentioned_ids(text)}
    if not profile_ids:
        return list(texts)
    rows = await context.session.execute(
        select(Profile.id, Profile.name).where(Profile.id.in_(profile_ids), IS_APPROVED)
    )
    names = {str(profile_id): name for profile_id, name in rows}
    return [
        MENTION_PATTERN.sub(lambda match: f"@{names.get(match[1], FORMER_MEMBER)}", text)
        for text in texts
    ]
