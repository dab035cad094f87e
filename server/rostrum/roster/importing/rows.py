"""Validates the cells of each row, without the database."""

import re
from collections.abc import Sequence

from pydantic import TypeAdapter, ValidationError

from rostrum.accounts.schemas import EmailAddress
from rostrum.members.models import Standing
from rostrum.members.schemas import GradYear, PersonName
from rostrum.roster.importing.schemas import ImportField, ImportRowRead, RowOutcome, RowProblem
from rostrum.roster.importing.spreadsheets import SheetRow

MAX_QUOTED_LENGTH = 100
EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(EmailAddress)
NAME_ADAPTER: TypeAdapter[str] = TypeAdapter(PersonName)
GRAD_YEAR_ADAPTER: TypeAdapter[int] = TypeAdapter(GradYear)

# '28, 28 and "Class of '28". A date such as 5/1/28 does not say which number is the year.
SHORT_YEAR_PATTERN = re.compile(r"(?:[a-z ]*['’\u2018])?([0-9]{2})", re.IGNORECASE)
# 2028 as a spreadsheet formats a number: 2,028, 2 028, 2028.00.
FORMATTED_YEAR_PATTERN = re.compile(r"([12])[,. '’]?([0-9]{3})(?:[.,]0+)?")
# 2028 inside text or a date: "Spring 2028", 2028-05-15.
EMBEDDED_YEAR_PATTERN = re.compile(r"\b[0-9]{4}\b")
STANDING_PATTERN = re.compile(r"(?:in |on )?(good|lapsed|probation)(?: standing)?\.?")
EMPTY_MARKERS = {"", "-", "–", "—", "?", "n/a", "na", "none", "null", "tbd", "unknown"}


class RowError(Exception):
    def __init__(self, problem: RowProblem, value: str = "") -> None:
        self.problem = problem
        self.value = value


def parse_name(text: str) -> str:
    if not text:
        raise RowError(RowProblem.MISSING_NAME)
    try:
        return NAME_ADAPTER.validate_python(text)
    except ValidationError as error:
        raise RowError(RowProblem.INVALID_NAME, text) from error


def parse_email(text: str) -> str:
    if not text:
        raise RowError(RowProblem.MISSING_EMAIL)
    try:
        return EMAIL_ADAPTER.validate_python(text.removeprefix("mailto:"))
    except ValidationError as error:
        raise RowError(RowProblem.INVALID_EMAIL, text) from error


def parse_grad_year(text: str) -> int | None:
    if text.lower() in EMPTY_MARKERS:
        return None
    if match := SHORT_YEAR_PATTERN.fullmatch(text):
        years = [f"{'19' if match[1] >= '70' else '20'}{match[1]}"]
    elif match := FORMATTED_YEAR_PATTERN.fullmatch(text):
        years = [match[1] + match[2]]
    else:
        years = EMBEDDED_YEAR_PATTERN.findall(text)
    try:
        [year] = years
        return GRAD_YEAR_ADAPTER.validate_python(int(year))
    except ValueError as error:
        raise RowError(RowProblem.INVALID_GRAD_YEAR, text) from error


def parse_standing(text: str) -> Standing | None:
    if text.lower() in EMPTY_MARKERS:
        return None
    if match := STANDING_PATTERN.fullmatch(text.lower()):
        return Standing(match[1])
    raise RowError(RowProblem.INVALID_STANDING, text)


def mark_problem(
    row: ImportRowRead, outcome: RowOutcome, problem: RowProblem, value: str = ""
) -> None:
    row.outcome = outcome
    row.problem = problem
    row.problem_value = value[:MAX_QUOTED_LENGTH]


def parse_row(sheet_row: SheetRow, fields: Sequence[ImportField]) -> ImportRowRead:
    cells = {value: sheet_row.get_cell(index) for index, value in enumerate(fields)}
    name = f"{cells[ImportField.NAME]} {cells.get(ImportField.LAST_NAME, '')}".strip()
    row = ImportRowRead(
        row_number=sheet_row.number,
        name=name[:MAX_QUOTED_LENGTH],
        email=cells[ImportField.EMAIL][:MAX_QUOTED_LENGTH],
        chapter_name=cells.get(ImportField.CHAPTER) or None,
    )
    try:
        row.email = parse_email(cells[ImportField.EMAIL])
        row.name = parse_name(name)
        row.grad_year = parse_grad_year(cells.get(ImportField.GRAD_YEAR, ""))
        row.standing = parse_standing(cells.get(ImportField.STANDING, ""))
    except RowError as error:
        mark_problem(row, RowOutcome.INVALID, error.problem, error.value)
    return row


def parse_rows(sheet_rows: list[SheetRow], fields: Sequence[ImportField]) -> list[ImportRowRead]:
    """Parse every row. Of valid rows that share an address, only the first stays valid."""
    rows = [parse_row(sheet_row, fields) for sheet_row in sheet_rows]
    row_number_by_email: dict[str, int] = {}
    for row in rows:
        if row.problem is None:
            first_number = row_number_by_email.setdefault(row.email, row.row_number)
            if first_number != row.row_number:
                mark_problem(row, RowOutcome.INVALID, RowProblem.DUPLICATE_EMAIL, str(first_number))
    return rows
