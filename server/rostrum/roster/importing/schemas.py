from enum import StrEnum
from uuid import UUID

from pydantic import Field

from rostrum.members.models import Standing
from rostrum.schemas import RequestSchema, Schema


class ImportField(StrEnum):
    NAME = "name"
    LAST_NAME = "last_name"
    EMAIL = "email"
    GRAD_YEAR = "grad_year"
    STANDING = "standing"
    CHAPTER = "chapter"
    IGNORED = "ignored"


class RowOutcome(StrEnum):
    INVITE = "invite"
    UPDATE = "update"
    UNCHANGED = "unchanged"
    CONFLICT = "conflict"
    INVALID = "invalid"


class RowProblem(StrEnum):
    MISSING_NAME = "missing_name"
    INVALID_NAME = "invalid_name"
    MISSING_EMAIL = "missing_email"
    INVALID_EMAIL = "invalid_email"
    DUPLICATE_EMAIL = "duplicate_email"
    INVALID_GRAD_YEAR = "invalid_grad_year"
    INVALID_STANDING = "invalid_standing"
    UNKNOWN_CHAPTER = "unknown_chapter"
    OTHER_CHAPTER = "other_chapter"
    EMAIL_IN_OTHER_CHAPTER = "email_in_other_chapter"
    HAS_APPLICATION = "has_application"
    PROTECTED_STANDING = "protected_standing"


class ImportOptions(RequestSchema):
    chapter_id: UUID | None = Field(
        default=None, description="The chapter of rows that name none. Default: the caller's."
    )
    columns: str | None = Field(
        default=None,
        pattern=rf"^({'|'.join(ImportField)})(,({'|'.join(ImportField)}))*$",
        description="The field of each column, comma-separated. Default: matched by header.",
    )
    sheet_index: int | None = Field(
        default=None, ge=0, description="Default: the first worksheet with an email address."
    )
    send_emails: bool = True


class ImportColumnRead(Schema):
    header: str
    example: str
    field: ImportField


class ImportRowRead(Schema):
    """`rowNumber` is the row as a spreadsheet program numbers it.

    `problemValue` is the refused cell, or the earlier row number for `duplicate_email`.
    """

    row_number: int
    name: str
    email: str
    grad_year: int | None = None
    standing: Standing | None = None
    previous_standing: Standing | None = None
    chapter_id: UUID | None = None
    chapter_name: str | None = None
    outcome: RowOutcome = RowOutcome.UNCHANGED
    problem: RowProblem | None = None
    problem_value: str = ""


class ImportPreviewRead(Schema):
    """`rows` is empty while a required field has no column."""

    sheet_names: list[str]
    sheet_index: int
    columns: list[ImportColumnRead]
    missing_fields: list[ImportField]
    rows: list[ImportRowRead]


class ImportResultRead(Schema):
    invited_count: int
    updated_count: int
    skipped_count: int
