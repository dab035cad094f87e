from collections.abc import Mapping, Sequence
from typing import Any

from sqlalchemy import ARRAY, bindparam, column, func
from sqlalchemy.types import TypeEngine


class RowSet:
    """A table of rows passed as one array parameter per column.

    Unlike a VALUES list, a statement on it is the same for any row count, so it is compiled once.
    The added column `position` numbers the rows from 1.
    """

    def __init__(self, name: str, **column_types: TypeEngine[Any]) -> None:
        self.column_names = list(column_types)
        self.parameter_names = {
            column_name: f"{name}_{column_name}" for column_name in column_types
        }
        arrays = [
            bindparam(self.parameter_names[column_name], type_=ARRAY(column_type, dimensions=1))
            for column_name, column_type in column_types.items()
        ]
        columns = [column(*name_and_type) for name_and_type in column_types.items()]
        self.table = (
            func.unnest(*arrays)
            .table_valued(*columns, with_ordinality="position")
            .render_derived(name)
        )
        self.c = self.table.c

    def bind_rows(self, rows: Sequence[Mapping[str, Any]]) -> dict[str, list[Any]]:
        return {
            parameter_name: [row[column_name] for row in rows]
            for column_name, parameter_name in self.parameter_names.items()
        }
