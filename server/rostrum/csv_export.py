"""Builds CSV files that spreadsheet programs open as plain text values."""

import csv
import io
from collections.abc import Iterable, Sequence

from rostrum.schemas import Schema

FORMULA_PREFIXES = ("=", "+", "-", "@")
# Without a byte-order mark, Excel decodes UTF-8 as the system's legacy code page.
BYTE_ORDER_MARK = "\ufeff"

Cell = str | int | None


class CsvFileRead(Schema):
    """The app saves or shares `content` as a UTF-8 file named `fileName`."""

    file_name: str
    content: str


def is_formula(text: str) -> bool:
    return text.lstrip().startswith(FORMULA_PREFIXES)


def escape_formula(cell: Cell) -> Cell:
    return f"'{cell}" if isinstance(cell, str) and is_formula(cell) else cell


def unescape_formula(text: str) -> str:
    return text[1:] if text.startswith("'") and is_formula(text[1:]) else text


def build_csv_file(
    file_name: str, header: Sequence[str], rows: Iterable[Sequence[Cell]]
) -> CsvFileRead:
    buffer = io.StringIO()
    # Quoting all text keeps a value in one cell where the list separator is a semicolon.
    writer = csv.writer(buffer, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(header)
    writer.writerows([escape_formula(cell) for cell in row] for row in rows)
    return CsvFileRead(file_name=file_name, content=BYTE_ORDER_MARK + buffer.getvalue())
