"""Reads mentions and links from the text of a message."""

import re
from uuid import UUID

MENTION_PATTERN = re.compile(r"<@([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})>")
LINK_PATTERN = re.compile(r"\bhttps?://[^\s<>]+", re.IGNORECASE)
TRAILING_PUNCTUATION = ".,;:!?'\"’”"


def list_mentioned_ids(text: str) -> set[UUID]:
    return {UUID(profile_id) for profile_id in MENTION_PATTERN.findall(text)}


def find_first_link(text: str) -> str | None:
    """Return the first http or https URL, without the punctuation of the enclosing sentence."""
    match = LINK_PATTERN.search(text)
    if match is None:
        return None
    url = match.group().rstrip(TRAILING_PUNCTUATION)
    if url.count(")") > url.count("("):
        url = url.removesuffix(")").rstrip(TRAILING_PUNCTUATION)
    return url
