"""SQL conditions on `Profile`, for audiences and searches."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, true

from rostrum.members.models import Profile, Role, Status

IS_ACTIVE = Profile.status == Status.ACTIVE
IS_STATE_OFFICER = and_(IS_ACTIVE, Profile.role == Role.STATE_OFFICER)


def match_chapter_members(chapter_id: UUID) -> ColumnElement[bool]:
    return and_(IS_ACTIVE, Profile.chapter_id == chapter_id)


def match_chapter_leaders(chapter_id: UUID) -> ColumnElement[bool]:
    return and_(match_chapter_members(chapter_id), Profile.role != Role.MEMBER)


def match_name(query: str) -> ColumnElement[bool]:
    """Match names that contain every word of `query`, ignoring case and accents."""
    conditions = [
        Profile.search_name.like(func.concat("%", escape_like_pattern(word), "%"), escape="/")
        for word in query.split()
    ]
    return and_(true(), *conditions)


def escape_like_pattern(word: str) -> ColumnElement[str]:
    # Normalization can produce wildcards (U+FF05 becomes "%"), so escaping follows it.
    return func.regexp_replace(func.normalize_search_text(word), "[/%_]", r"/\&", "g")
