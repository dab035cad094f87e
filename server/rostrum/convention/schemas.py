from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, ValidationInfo, field_validator

from rostrum.convention.models import PaymentMethod, RegistrationStatus, ScanResult
from rostrum.members.schemas import ProfileSummary
from rostrum.schemas import RequestSchema, Schema, TrimmedText

MIN_YEAR = 2000
MAX_YEAR = 2100


def validate_year(value: datetime) -> datetime:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}")
    return value


Timestamp = Annotated[AwareDatetime, AfterValidator(validate_year)]


class TimeRangeInput(RequestSchema):
    starts_at: Timestamp
    ends_at: Timestamp

    @field_validator("ends_at")
    @classmethod
    def validate_end(cls, ends_at: datetime, info: ValidationInfo) -> datetime:
        if "starts_at" in info.data and ends_at <= info.data["starts_at"]:
            raise ValueError("endsAt must be after startsAt")
        return ends_at


class ConventionInput(TimeRangeInput):
    title: TrimmedText = Field(min_length=1, max_length=120)
    location: TrimmedText = Field(min_length=1, max_length=200)
    description: TrimmedText = Field(default="", max_length=4000)


class TicketTypeInput(RequestSchema):
    name: TrimmedText = Field(min_length=1, max_length=60)
    price_cents: int = Field(ge=0, le=1_000_000)
    quantity: int = Field(ge=1, le=20_000)
    sales_end: Timestamp


class AgendaItemInput(TimeRangeInput):
    title: TrimmedText = Field(min_length=1, max_length=120)
    room: TrimmedText = Field(default="", max_length=80)


class RegistrationCreate(RequestSchema):
    ticket_type_id: UUID


class PaymentConfirmation(RequestSchema):
    # The processor's token for a card. It starts with a letter, so a card number is refused.
    payment_token: str = Field(max_length=255, pattern=r"^[A-Za-z][A-Za-z0-9_-]*$")


class RecordedPayment(RequestSchema):
    method: Literal["cash", "check", "transfer", "other"]
    reference: TrimmedText = Field(default="", max_length=100)


class DirectSale(RecordedPayment):
    profile_id: UUID
    ticket_type_id: UUID


class ScanCreate(RequestSchema):
    client_id: str = Field(min_length=16, max_length=64, pattern=r"^[A-Za-z0-9_-]+$")
    code: TrimmedText = Field(max_length=200)
    # When the device admitted the holder offline. Null for a scan that awaits this response.
    admitted_offline_at: Timestamp | None = None


class TicketTypeRead(Schema):
    id: UUID
    name: str
    price_cents: int
    currency: Literal["usd"] = "usd"
    quantity: int
    sold: int
    available_count: int
    sales_end: datetime
    has_sales_ended: bool


class AgendaItemRead(Schema):
    id: UUID
    day: date
    starts_at: datetime
    ends_at: datetime
    title: str
    room: str


class RegistrationRead(Schema):
    id: UUID
    convention_id: UUID
    profile_id: UUID | None
    ticket_type_id: UUID
    ticket_name: str
    price_cents: int
    status: RegistrationStatus
    expired: bool
    # Seconds until the seat is released. A duration, because the device's clock may be wrong.
    remaining_seconds: int
    payment_method: PaymentMethod | None
    payment_ref: str | None
    created_at: datetime
    paid_at: datetime | None
    refunded_at: datetime | None
    admitted_at: datetime | None


class ManagedRegistrationRead(RegistrationRead):
    """For state officers. The member's fields are null once the account is deleted."""

    profile: ProfileSummary | None
    email: str | None
    chapter_name: str | None


class ConventionSummary(Schema):
    id: UUID
    title: str
    starts_at: datetime
    ends_at: datetime
    location: str
    description: str
    published: bool
    cancelled: bool


class ConventionRead(ConventionSummary):
    has_ended: bool
    ticket_types: list[TicketTypeRead]
    agenda: list[AgendaItemRead]
    # The viewer's latest registration, unless they withdrew it.
    registration: RegistrationRead | None
    accepts_cards: bool
    payment_instructions: str
    can_check_in: bool


class RegistrationFilter(StrEnum):
    ALL = "all"
    UNPAID = "unpaid"
    PAID = "paid"
    REFUNDED = "refunded"


class TicketTypeTotal(Schema):
    id: UUID
    name: str
    quantity: int
    sold: int
    paid_cents: int


class MethodTotal(Schema):
    method: PaymentMethod
    sold: int
    paid_cents: int


class SalesTotalsRead(Schema):
    """`sold` and `paid_cents` exclude refunded registrations."""

    sold: int
    paid_cents: int
    unpaid_count: int
    refunded_count: int
    refunded_cents: int
    ticket_types: list[TicketTypeTotal]
    methods: list[MethodTotal]


class RefundProgress(Schema):
    remaining_count: int


class CheckInStaffRead(Schema):
    items: list[ProfileSummary]


class AdmissionRead(Schema):
    scan_id: str
    scanned_at: datetime
    staff_name: str | None


class AttendeeRead(Schema):
    """A row of the list that a scanning device downloads. `id` is the registration's."""

    id: UUID
    name: str | None
    chapter_name: str | None
    ticket_name: str
    # Why the holder may not enter, apart from an earlier admission.
    refusal: ScanResult | None
    admission: AdmissionRead | None


class ScanRead(Schema):
    result: ScanResult
    attendee: AttendeeRead | None = None


class ScanConflictRead(Schema):
    id: str
    result: ScanResult
    scanned_at: datetime
    staff_name: str | None
    attendee: AttendeeRead


class CheckInCountsRead(Schema):
    admitted_count: int
    sold: int
    conflict_count: int
