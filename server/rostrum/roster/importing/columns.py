"""Finds the header row of a sheet and matches its columns to roster fields."""

import re

from rostrum.errors import InvalidInputError
from rostrum.roster.importing.schemas import ImportColumnRead, ImportField
from rostrum.roster.importing.spreadsheets import MAX_LEADING_ROWS, SheetRow, is_email

REQUIRED_FIELDS = [ImportField.NAME, ImportField.EMAIL]

# Matched against a header in lower case, without spaces and punctuation.
HEADER_PATTERNS = {
    ImportField.EMAIL: r"(your|school|campus|student|member)?(email|mail)(address)?",
    ImportField.NAME: r"(your|member|student)?(full|first|given)?name|member|student|first",
    ImportField.LAST_NAME: r"(last|family|sur)name|last",
    ImportField.GRAD_YEAR: r"(expected)?grad(uation)?(year|yr|date)?|class(of|year)?|year",
    ImportField.STANDING: r"(member|membership)?standing",
    ImportField.CHAPTER: r"chapter(name)?",
}


def match_header(header: str) -> ImportField:
    key = re.sub(r"\(.*\)|[\W_]", "", header[:100].lower())
    for import_field, pattern in HEADER_PATTERNS.items():
        if re.fullmatch(pattern, key):
            return import_field
    return ImportField.IGNORED


def is_header(row: SheetRow) -> bool:
    matched_fields = {match_header(cell) for cell in row.cells} - {ImportField.IGNORED}
    return len(matched_fields) >= 2 and not any(map(is_email, row.cells))


def split_header(rows: list[SheetRow]) -> tuple[SheetRow, list[SheetRow]]:
    """Return the header and the data rows. A sheet with no header gets an empty one."""
    leading_rows = rows[:MAX_LEADING_ROWS]
    for index, row in enumerate(leading_rows):
        if is_header(row):
            # Lists that were pasted together repeat the header.
            return row, [other for other in rows[index + 1 :] if other.cells != row.cells]
    # With unrecognized headers, the header is the row above the first address.
    for index, row in enumerate(leading_rows):
        if any(map(is_email, row.cells)):
            has_header = index > 0 and len(rows[index - 1].cells) > 1
            return rows[index - 1] if has_header else SheetRow(0, []), rows[index:]
    return SheetRow(0, []), rows


def repeats_last_name(rows: list[SheetRow], fields: list[ImportField]) -> bool:
    """Return whether the name column already holds the values of the last-name column."""
    if ImportField.NAME not in fields or ImportField.LAST_NAME not in fields:
        return False
    name_index = fields.index(ImportField.NAME)
    last_name_index = fields.index(ImportField.LAST_NAME)
    named_rows = [row for row in rows[:MAX_LEADING_ROWS] if row.get_cell(last_name_index)]
    return bool(named_rows) and all(
        row.get_cell(name_index).endswith(f" {row.get_cell(last_name_index)}") for row in named_rows
    )


def match_columns(header: SheetRow, rows: list[SheetRow], column_count: int) -> list[ImportField]:
    """Give each field to the first column whose header, or else whose content, matches it."""
    fields: list[ImportField] = []
    for index in range(column_count):
        import_field = match_header(header.get_cell(index))
        fields.append(ImportField.IGNORED if import_field in fields else import_field)
    if repeats_last_name(rows, fields):
        fields[fields.index(ImportField.LAST_NAME)] = ImportField.IGNORED
    if ImportField.EMAIL not in fields:
        for index in range(column_count):
            if any(is_email(row.get_cell(index)) for row in rows[:MAX_LEADING_ROWS]):
                fields[index] = ImportField.EMAIL
                break
    return fields


def parse_column_fields(columns: str, column_count: int) -> list[ImportField]:
    fields = [ImportField(name) for name in columns.split(",")]
    used_fields = [value for value in fields if value != ImportField.IGNORED]
    if len(fields) != column_count or len(used_fields) != len(set(used_fields)):
        raise InvalidInputError(
            "invalid_columns", f"columns must list {column_count} fields, each at most once"
        )
    return fields


def describe_columns(
    header: SheetRow, rows: list[SheetRow], columns: str | None
) -> list[ImportColumnRead]:
    """`columns` is the caller's own matching, or None to match by header."""
    column_count = max(len(row.cells) for row in [header, *rows])
    if columns:
        fields = parse_column_fields(columns, column_count)
    else:
        fields = match_columns(header, rows, column_count)
    return [
        ImportColumnRead(
            header=header.get_cell(index)[:100],
            example=next(filter(None, (row.get_cell(index) for row in rows)), "")[:100],
            field=import_field,
        )
        for index, import_field in enumerate(fields)
    ]
