"""Keeps `Chapter.president_id` and `Profile.role` consistent. Callers hold the leadership lock."""

from sqlalchemy import update

from rostrum.chapters.models import Chapter
from rostrum.context import Context
from rostrum.members.models import Profile, Role


async def release_presidency(context: Context, member: Profile) -> None:
    """End the presidency of `member`, if any. A state officer keeps that role."""
    await context.session.execute(
        update(Chapter).where(Chapter.president_id == member.id).values(president_id=None)
    )
    if member.role == Role.CHAPTER_PRESIDENT:
        member.role = Role.CHAPTER_OFFICER
