"""Word search and excerpts for members' text."""

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, true

EXCERPT_LENGTH = 140


def escape_like_pattern(word: str) -> ColumnElement[str]:
    # Normalization can produce wildcards (U+FF05 becomes "%"), so escaping follows it.
    return func.regexp_replace(func.normalize_search_text(word), "[/%_]", r"/\&", "g")


def match_words(search_text: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    """Match rows whose `search_text`, already normalized, contains every word of `query`."""
    # The planner reduces each pattern to a constant and estimates its frequency, which `concat()`
    # or a subquery would prevent.
    patterns = map(escape_like_pattern, query.split())
    return and_(true(), *(search_text.contains(pattern, escape="/") for pattern in patterns))


def build_excerpt(text: str) -> str:
    """Return `text` on one line, with at most `EXCERPT_LENGTH` code points."""
    line = " ".join(text.split())
    return line if len(line) <= EXCERPT_LENGTH else f"{line[: EXCERPT_LENGTH - 1]}…"
