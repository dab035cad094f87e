"""Reads a CSV or XLSX file into numbered rows of text."""

import csv
import io
import re
import unicodedata
import zipfile
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any

import charset_normalizer
import openpyxl

from rostrum.csv_export import unescape_formula
from rostrum.errors import ApiError, InvalidInputError, TooLargeError, UnsupportedMediaError

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_UNCOMPRESSED_BYTES = 40 * 1024 * 1024
MAX_DATA_ROWS = 10_000
MAX_COLUMNS = 200
# The number of non-empty rows that are searched for the header.
MAX_LEADING_ROWS = 50
# Spreadsheet programs can save a million formatted rows that hold no value.
MAX_SCANNED_ROWS = 1_048_576

ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = ",;\t|"
EMAIL_PATTERN = re.compile(r"[^@\s,;|]+@[^@\s,;|]+")
# Terminal control sequences, then control characters that are not whitespace, then format marks.
INVISIBLE_CHARACTERS = re.compile(
    r"\x1b\[[0-?]*[ -/]*[@-~]"
    r"|[\x00-\x08\x0e-\x1b\x7f-\x84\x86-\x9f]"
    r"|[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]"
)


@dataclass(frozen=True)
class SheetRow:
    number: int
    cells: list[str]

    def get_cell(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""


@dataclass(frozen=True)
class Sheet:
    rows: list[SheetRow]
    sheet_names: list[str] = field(default_factory=list)
    index: int = 0


def is_email(text: str) -> bool:
    return EMAIL_PATTERN.fullmatch(text.strip()) is not None


def format_cell(value: object) -> str:
    if value is None:
        return ""
    if isinstance(value, datetime):
        return value.date().isoformat()
    text = unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", str(value)))
    return unescape_formula(" ".join(text.split()))


def require_row_limit(row_count: int, max_row_count: int = MAX_DATA_ROWS) -> None:
    if row_count > max_row_count:
        raise TooLargeError("too_many_rows", f"The file has more than {MAX_DATA_ROWS} data rows")


def collect_rows(records: Iterable[Sequence[object]]) -> list[SheetRow]:
    """Return the non-empty records, and stop reading at the row limit."""
    rows = []
    for number, record in enumerate(records, start=1):
        require_row_limit(number, MAX_SCANNED_ROWS)
        if not any(record):
            continue
        if any(record[MAX_COLUMNS:]):
            raise TooLargeError("too_many_columns", f"Row {number} exceeds {MAX_COLUMNS} columns")
        cells = [format_cell(value) for value in record[:MAX_COLUMNS]]
        while cells and not cells[-1]:
            cells.pop()
        if cells:
            rows.append(SheetRow(number, cells))
            require_row_limit(len(rows), MAX_DATA_ROWS + MAX_LEADING_ROWS)
    return rows


def count_email_cells(text: str, delimiter: str) -> int:
    records = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter)
    return sum(is_email(cell) for record in records for cell in record)


def iterate_records(text: str, delimiter: str) -> Iterator[list[str]]:
    """Yield the CSV records. A malformed one is refused with its first line as `fields.line`."""
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    # After an unclosed quote, `reader.line_num` is the last line of the file.
    start_line = 1
    try:
        for record in reader:
            yield record
            start_line = reader.line_num + 1
    except csv.Error as error:
        raise InvalidInputError(
            "malformed_csv", f"Line {start_line}: {error}", {"line": str(start_line)}
        ) from error


def read_csv(content: bytes) -> Sheet:
    decoded = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=0.5).best()
    if decoded is None or "\x00" in str(decoded):
        raise UnsupportedMediaError("unreadable_spreadsheet", "Expected a CSV or XLSX file")
    text = str(decoded).lstrip("\ufeff")
    # Every roster has an email column, so the right delimiter is the one that isolates addresses.
    sample = text[: csv.field_size_limit() // 2]
    delimiter = max(DELIMITERS, key=lambda candidate: count_email_cells(sample, candidate))
    return Sheet(collect_rows(iterate_records(text, delimiter)))


def has_email_cell(worksheet: Any) -> bool:
    records = worksheet.iter_rows(max_row=MAX_LEADING_ROWS, max_col=MAX_COLUMNS, values_only=True)
    return any(is_email(format_cell(value)) for record in records for value in record)


def read_worksheet(content: bytes, sheet_index: int | None) -> Sheet:
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
            raise TooLargeError("too_large", f"The workbook exceeds {MAX_UNCOMPRESSED_BYTES} bytes")
    workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    worksheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    for worksheet in worksheets:
        # Some programs write wrong dimensions, at which openpyxl would stop reading.
        worksheet.reset_dimensions()
    if sheet_index is None:
        indexes = (index for index, sheet in enumerate(worksheets) if has_email_cell(sheet))
        sheet_index = next(indexes, 0)
    if sheet_index >= len(worksheets):
        raise InvalidInputError("invalid_input", f"sheetIndex must be below {len(worksheets)}")
    rows = collect_rows(worksheets[sheet_index].iter_rows(values_only=True))
    return Sheet(rows, [sheet.title for sheet in worksheets], sheet_index)


def read_xlsx(content: bytes, sheet_index: int | None) -> Sheet:
    try:
        return read_worksheet(content, sheet_index)
    except ApiError:
        raise
    # openpyxl has no error base class: a damaged part raises whatever its parser raises.
    except Exception as error:
        raise UnsupportedMediaError("unreadable_spreadsheet", "Not a valid XLSX file") from error


def read_spreadsheet(content: bytes, sheet_index: int | None) -> Sheet:
    if len(content) > MAX_FILE_BYTES:
        raise TooLargeError("too_large", f"The file exceeds {MAX_FILE_BYTES} bytes")
    if zipfile.is_zipfile(io.BytesIO(content)):
        return read_xlsx(content, sheet_index)
    return read_csv(content)
