from datetime import datetime
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from rostrum.media.references import ImageRead
from rostrum.members.schemas import ProfileSummary
from rostrum.moderation.models import ReportReason, ReportStatus, TargetType
from rostrum.schemas import RequestSchema, Schema, TrimmedText


class ReportCreate(RequestSchema):
    target_type: TargetType
    target_id: UUID
    reason: ReportReason
    note: TrimmedText = Field(default="", max_length=500)


class OwnReportRead(Schema):
    """What a reporter sees of their report. It carries neither the copy nor the handler."""

    id: UUID
    target_type: TargetType
    target_id: UUID
    reason: ReportReason
    note: str
    status: ReportStatus
    created_at: datetime


class CaseAction(StrEnum):
    REMOVE = "remove"
    SUSPEND = "suspend"
    DISMISS = "dismiss"
    ESCALATE = "escalate"


class CaseDecision(RequestSchema):
    """`reason` is shown to the suspended member, and only `suspend` uses it."""

    action: CaseAction
    reason: TrimmedText = Field(default="", max_length=500)

    @model_validator(mode="after")
    def require_suspension_reason(self) -> Self:
        if self.action == CaseAction.SUSPEND and not self.reason:
            raise ValueError("reason is required for the action suspend")
        return self


class ContentCopy(Schema):
    title: str
    text: str
    images: list[ImageRead]


class ReportRead(Schema):
    """`reporter` is null for a deleted account, and in a case about the caller."""

    id: UUID
    reporter: ProfileSummary | None
    reason: ReportReason
    note: str
    content: ContentCopy
    created_at: datetime


class CaseRead(Schema):
    """`content` is the first report's copy. `actions` are those that the caller may take."""

    id: UUID
    target_type: TargetType
    target_id: UUID
    subject: ProfileSummary | None
    subject_chapter_name: str | None
    status: ReportStatus
    hidden: bool
    content: ContentCopy
    report_count: int
    reasons: list[ReportReason]
    # The subject's other cases that ended in a removal or suspension.
    upheld_case_count: int
    actions: list[CaseAction]
    handler: ProfileSummary | None
    created_at: datetime
    resolved_at: datetime | None


class CaseCountRead(Schema):
    count: int
