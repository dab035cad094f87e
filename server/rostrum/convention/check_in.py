"""Admits ticket holders. Scans of one ticket are serialized by its registration's row lock."""

from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.orm import aliased

from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.convention.access import require_check_in_access, select_registrations_for_update
from rostrum.convention.attendees import (
    SELECT_ATTENDEES,
    AttendeeRow,
    build_attendee,
    load_attendee,
)
from rostrum.convention.filters import (
    IS_ADMISSION_OF_REGISTRATION,
    IS_CONFLICT,
    IS_OPEN,
    IS_PAID,
    IS_REFUNDED,
)
from rostrum.convention.models import Registration, Scan, ScanResult
from rostrum.convention.publishing import publish_check_in_change
from rostrum.convention.schemas import (
    AdmissionRead,
    AttendeeRead,
    CheckInCountsRead,
    ScanConflictRead,
    ScanCreate,
    ScanRead,
)
from rostrum.errors import ConflictError, NotFoundError
from rostrum.members.models import Profile
from rostrum.pagination import Page, PageRequest, fetch_page

ATTENDEE_PAGE_SIZE = 500


async def list_attendees(
    context: Context, staff: Profile, convention_id: UUID, cursor: str | None
) -> Page[AttendeeRead]:
    await require_check_in_access(context, staff, convention_id)
    return await fetch_page(
        context.session,
        SELECT_ATTENDEES.where(Registration.event_id == convention_id, or_(IS_OPEN, IS_REFUNDED)),
        PageRequest(cursor, ATTENDEE_PAGE_SIZE),
        sort_columns=[Registration.created_at, Registration.id],
        build_item=build_attendee,
    )


async def lock_scanned_registration(context: Context, code: str) -> Registration | None:
    try:
        registration_id = UUID(code)
    except ValueError:
        return None
    return await context.session.scalar(
        select_registrations_for_update(Registration.id == registration_id)
    )


async def record_scan(
    context: Context, staff: Profile, convention_id: UUID, values: ScanCreate
) -> ScanRead:
    """Admit the holder of `values.code`. A repeated `client_id` returns the stored result."""
    await require_check_in_access(context, staff, convention_id)
    registration = await lock_scanned_registration(context, values.code)
    if registration is None:
        return ScanRead(result=ScanResult.UNKNOWN)
    if registration.event_id != convention_id:
        return ScanRead(result=ScanResult.OTHER_CONVENTION)

    attendee = await load_attendee(context, registration.id)
    if stored_scan := await context.session.get(Scan, values.client_id):
        if stored_scan.registration_id != registration.id:
            raise ConflictError("client_id_reused", "clientId belongs to a scan of another code")
        return ScanRead(result=stored_scan.result, attendee=attendee)

    result = attendee.refusal or (
        ScanResult.ALREADY_ADMITTED if attendee.admission else ScanResult.ADMITTED
    )
    if result != ScanResult.ADMITTED and values.admitted_offline_at is None:
        return ScanRead(result=result, attendee=attendee)

    now = get_current_time()
    scan = Scan(
        id=values.client_id,
        event_id=convention_id,
        registration_id=registration.id,
        staff=staff,
        scanned_at=min(values.admitted_offline_at or now, now),
        result=result,
    )
    context.session.add(scan)
    await publish_check_in_change(context, registration)
    if result == ScanResult.ADMITTED:
        attendee.admission = AdmissionRead(
            scan_id=scan.id, scanned_at=scan.scanned_at, staff_name=staff.name
        )
    return ScanRead(result=result, attendee=attendee)


async def undo_scan(
    context: Context, staff: Profile, convention_id: UUID, scan_id: str
) -> AttendeeRead:
    """Undo an admission, or dismiss a conflict. The row stays, so that a replay has no effect."""
    await require_check_in_access(context, staff, convention_id)
    scan = await context.session.get(Scan, scan_id)
    if scan is None or scan.event_id != convention_id:
        raise NotFoundError("Scan", scan_id)
    scan.undone = True
    registration = await context.session.get_one(Registration, scan.registration_id)
    await publish_check_in_change(context, registration)
    return await load_attendee(context, registration.id)


async def list_conflicts(
    context: Context, staff: Profile, convention_id: UUID, page_request: PageRequest
) -> Page[ScanConflictRead]:
    await require_check_in_access(context, staff, convention_id)
    conflict = aliased(
        Scan, select(Scan).where(Scan.event_id == convention_id, IS_CONFLICT).subquery()
    )
    conflict_staff = aliased(Profile)

    def build_conflict(
        attendee_row: AttendeeRow, scan: Scan, staff_name: str | None
    ) -> ScanConflictRead:
        return ScanConflictRead(
            id=scan.id,
            result=scan.result,
            scanned_at=scan.scanned_at,
            staff_name=staff_name,
            attendee=build_attendee(attendee_row),
        )

    return await fetch_page(
        context.session,
        SELECT_ATTENDEES.add_columns(conflict, conflict_staff.name)
        .join(conflict, conflict.registration_id == Registration.id)
        .outerjoin(conflict_staff, conflict_staff.id == conflict.staff_id),
        page_request,
        sort_columns=[conflict.scanned_at, conflict.id],
        descending=True,
        build_item=build_conflict,
    )


async def count_check_ins(
    context: Context, staff: Profile, convention_id: UUID
) -> CheckInCountsRead:
    await require_check_in_access(context, staff, convention_id)
    tickets = await context.session.execute(
        select(func.count(), func.count(Scan.id))
        .select_from(Registration)
        .outerjoin(Scan, IS_ADMISSION_OF_REGISTRATION)
        .where(Registration.event_id == convention_id, IS_PAID)
    )
    conflicts = await context.session.execute(
        select(func.count()).where(Scan.event_id == convention_id, IS_CONFLICT)
    )
    sold_count, admitted_count = tickets.one()
    return CheckInCountsRead(
        admitted_count=admitted_count, sold=sold_count, conflict_count=conflicts.scalar_one()
    )
