"""Finds the rows that refer to a table from the schema, so that no list has to be maintained."""

from collections.abc import Iterable

from sqlalchemy import ColumnElement, ForeignKey, exists, false, or_

from rostrum.database import Model


def list_foreign_keys(target: type[Model]) -> list[ForeignKey]:
    return [
        foreign_key
        for table in Model.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is target.__table__
    ]


def match_referenced_rows(foreign_keys: Iterable[ForeignKey]) -> ColumnElement[bool]:
    """Match the target rows that any of `foreign_keys` refers to."""
    return or_(false(), *(exists().where(key.parent == key.column) for key in foreign_keys))
