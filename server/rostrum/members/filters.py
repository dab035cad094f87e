"""SQL conditions on `Profile`, for audiences and searches."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_

from rostrum.members.models import Profile, Role, Status
from rostrum.text_search import match_words

IS_ACTIVE = Profile.status == Status.ACTIVE
IS_APPROVED = Profile.status.in_([Status.ACTIVE, Status.SUSPENDED])
IS_STATE_OFFICER = and_(IS_ACTIVE, Profile.role == Role.STATE_OFFICER)


def match_chapter_members(chapter_id: UUID) -> ColumnElement[bool]:
    return and_(IS_ACTIVE, Profile.chapter_id == chapter_id)


def match_chapter_leaders(chapter_id: UUID) -> ColumnElement[bool]:
    return and_(match_chapter_members(chapter_id), Profile.role != Role.MEMBER)


def match_name(query: str) -> ColumnElement[bool]:
    """Match names that contain every word of `query`, ignoring case and accents."""
    return match_words(Profile.search_name, query)
