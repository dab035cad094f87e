"""The view of a registration that check-in staff see."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, select
from sqlalchemy.orm import Bundle, aliased

from rostrum.chapters.models import Chapter
from rostrum.context import Context
from rostrum.convention.filters import IS_ADMISSION_OF_REGISTRATION
from rostrum.convention.models import Registration, RegistrationStatus, Scan, ScanResult, TicketType
from rostrum.convention.schemas import AdmissionRead, AttendeeRead
from rostrum.members.models import Profile, Status

AttendeeRow = Row[*tuple[Any, ...]]

admitting_staff = aliased(Profile)

# Columns instead of entities, which take twice as long for a page of 500.
SELECT_ATTENDEES: Select[AttendeeRow] = (
    select(
        Bundle(
            "attendee",
            Registration.id,
            Registration.status,
            Profile.name,
            Profile.status.label("profile_status"),
            Chapter.name.label("chapter_name"),
            TicketType.name.label("ticket_name"),
            Scan.id.label("scan_id"),
            Scan.scanned_at,
            admitting_staff.name.label("staff_name"),
        )
    )
    .join_from(Registration, TicketType)
    .outerjoin(Profile, Profile.id == Registration.profile_id)
    .outerjoin(Chapter, Chapter.id == Profile.chapter_id)
    .outerjoin(Scan, IS_ADMISSION_OF_REGISTRATION)
    .outerjoin(admitting_staff, admitting_staff.id == Scan.staff_id)
)


def find_refusal(row: AttendeeRow) -> ScanResult | None:
    if row.status == RegistrationStatus.REFUNDED:
        return ScanResult.REFUNDED
    if row.status != RegistrationStatus.PAID:
        return ScanResult.UNPAID
    if row.profile_status == Status.SUSPENDED:
        return ScanResult.SUSPENDED
    return None


def build_admission(row: AttendeeRow) -> AdmissionRead | None:
    if row.scan_id is None:
        return None
    return AdmissionRead(scan_id=row.scan_id, scanned_at=row.scanned_at, staff_name=row.staff_name)


def build_attendee(row: AttendeeRow) -> AttendeeRead:
    return AttendeeRead(
        id=row.id,
        name=row.name,
        chapter_name=row.chapter_name,
        ticket_name=row.ticket_name,
        refusal=find_refusal(row),
        admission=build_admission(row),
    )


async def load_attendee(context: Context, registration_id: UUID) -> AttendeeRead:
    result = await context.session.execute(
        SELECT_ATTENDEES.where(Registration.id == registration_id)
    )
    return build_attendee(result.scalar_one())
