"""Keyset pagination, shared by every list route."""

import base64
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from rostrum.errors import InvalidInputError
from rostrum.schemas import Schema

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100

Item = TypeVar("Item")


class Page(Schema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


@dataclass
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def parse_page_request(
    cursor: Annotated[str | None, Query(max_length=2000)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageQuery = Annotated[PageRequest, Depends(parse_page_request)]


def encode_cursor(values: Sequence[Any]) -> str:
    return base64.urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, sort_columns: Sequence[Any]) -> tuple[Any, ...]:
    try:
        values = from_json(base64.urlsafe_b64decode(cursor))
        return tuple(
            TypeAdapter(column.type.python_type).validate_python(value)
            for column, value in zip(sort_columns, values, strict=True)
        )
    except (ValueError, TypeError) as error:
        raise InvalidInputError("invalid_cursor", "cursor is not from this list") from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    page_request: PageRequest,
    *,
    sort_columns: Sequence[Any],
    build_item: Callable[..., Item],
    descending: bool = False,
) -> Page[Item]:
    """Run `statement` for one page.

    `sort_columns` must be non-null and unique together. `build_item` receives the selected
    entities and columns of each row as positional arguments.
    """
    if page_request.cursor:
        sort_key = tuple_(*sort_columns)
        last_key = decode_cursor(page_request.cursor, sort_columns)
        statement = statement.where(sort_key < last_key if descending else sort_key > last_key)
    ordering = [column.desc() if descending else column for column in sort_columns]
    statement = statement.add_columns(*sort_columns).order_by(*ordering)
    rows = (await session.execute(statement.limit(page_request.limit + 1))).all()

    key_length = len(sort_columns)
    page_rows = rows[: page_request.limit]
    has_next_page = len(rows) > page_request.limit
    return Page(
        items=[build_item(*row[:-key_length]) for row in page_rows],
        next_cursor=encode_cursor(page_rows[-1][-key_length:]) if has_next_page else None,
    )
