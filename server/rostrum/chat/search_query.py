"""Turns a member's search text into a tsquery for `Message.search_vector`."""

import re
from uuid import UUID

from sqlalchemy import Text, cast, func, literal_column, or_, select

from rostrum.chat.message_models import WORD_SEPARATORS
from rostrum.context import Context
from rostrum.members.filters import IS_APPROVED
from rostrum.members.models import Profile

# The trigram index on names cannot serve a shorter word.
MIN_NAME_WORD_LENGTH = 3
MAX_NAME_COUNT = 50
LEXEME_PATTERN = re.compile(r"'([^']+)'")
NAME_WORD_PATTERN = re.compile(r"\w+")


async def split_words(context: Context, query: str) -> list[str]:
    """Split `query` as PostgreSQL splits messages. No word contains ASCII punctuation."""
    normalized_query = func.normalize_search_text(query.replace("\x00", " "))
    parsed_query = func.plainto_tsquery(
        literal_column("'simple'"), func.regexp_replace(normalized_query, WORD_SEPARATORS, " ", "g")
    )
    return LEXEME_PATTERN.findall(
        await context.session.scalar(select(cast(parsed_query, Text))) or ""
    )


async def find_names(context: Context, words: list[str]) -> dict[UUID, list[str]]:
    """Return the words of up to `MAX_NAME_COUNT` names by profile id, most similar first."""
    conditions = [
        Profile.search_name.regexp_match(rf"\m{word}")
        for word in words
        if len(word) >= MIN_NAME_WORD_LENGTH
    ]
    if not conditions:
        return {}
    rows = await context.session.execute(
        select(Profile.id, Profile.search_name)
        .where(IS_APPROVED, or_(*conditions))
        .order_by(func.similarity(Profile.search_name, " ".join(words)).desc(), Profile.id)
        .limit(MAX_NAME_COUNT)
    )
    return {profile_id: NAME_WORD_PATTERN.findall(name) for profile_id, name in rows}


def build_term(word: str, names: dict[UUID, list[str]], *, is_prefix: bool) -> str:
    """Match `word`, or a mention of a member whose name contains it."""
    mentions = [
        f"'@{profile_id}'"
        for profile_id, name_words in names.items()
        if any(part.startswith(word) if is_prefix else part == word for part in name_words)
    ]
    lexeme = f"'{word}':*" if is_prefix else f"'{word}'"
    return f"({' | '.join([lexeme, *mentions])})"


async def build_text_query(context: Context, query: str) -> str:
    """Return a tsquery that requires every word of `query`, the last one as a prefix."""
    words = await split_words(context, query)
    names = await find_names(context, words)
    return " & ".join(
        build_term(word, names, is_prefix=index == len(words) - 1)
        for index, word in enumerate(words)
    )
