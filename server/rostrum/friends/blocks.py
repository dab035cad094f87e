"""Block conditions for other domains. A block has the same effect in both directions."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists, or_, select

from rostrum.context import Context
from rostrum.friends.models import Block
from rostrum.members.models import Profile


def match_unblocked_profiles(profile_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Match each `Profile` that neither blocks `profile_id` nor is blocked by it."""
    blocks = exists().select_from(Block).correlate_except(Block)
    return and_(
        ~blocks.where(Block.blocker_id == profile_id, Block.blocked_id == Profile.id),
        ~blocks.where(Block.blocker_id == Profile.id, Block.blocked_id == profile_id),
    )


def match_profiles_blocked_by(blocker_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return Profile.id.in_(select(Block.blocked_id).where(Block.blocker_id == blocker_id))


async def is_blocked_pair(context: Context, first_id: UUID, second_id: UUID) -> bool:
    """Return whether either profile blocks the other."""
    has_block = exists().where(
        or_(
            and_(Block.blocker_id == first_id, Block.blocked_id == second_id),
            and_(Block.blocker_id == second_id, Block.blocked_id == first_id),
        )
    )
    return bool(await context.session.scalar(select(has_block)))
