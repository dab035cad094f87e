"""Topic names. A socket receives the events published to any topic that it subscribes to."""

from uuid import UUID

ACTIVE_MEMBERS = "members"
STATE_OFFICERS = "state_officers"


def get_session_topic(session_id: UUID) -> str:
    return f"session:{session_id}"


def get_profile_topic(profile_id: UUID) -> str:
    return f"profile:{profile_id}"


def get_channel_topic(channel_id: UUID) -> str:
    return f"channel:{channel_id}"


def get_chapter_topic(chapter_id: UUID) -> str:
    return f"chapter:{chapter_id}"


def get_leaders_topic(chapter_id: UUID) -> str:
    return f"leaders:{chapter_id}"


def list_reader_topics(chapter_id: UUID | None) -> list[str]:
    """Return the topics of everyone who may read a chapter's content, or statewide content."""
    return [get_chapter_topic(chapter_id), STATE_OFFICERS] if chapter_id else [ACTIVE_MEMBERS]


def list_leader_topics(chapter_id: UUID) -> list[str]:
    return [get_leaders_topic(chapter_id), STATE_OFFICERS]
