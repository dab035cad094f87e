"""SQL conditions on registrations and scans."""

from sqlalchemy import ColumnElement, and_, not_, or_

from rostrum.clock import get_current_time
from rostrum.convention.models import Registration, RegistrationStatus, Scan, ScanResult

IS_PAID = Registration.status == RegistrationStatus.PAID
IS_PENDING = Registration.status == RegistrationStatus.PENDING_PAYMENT
IS_REFUNDED = Registration.status == RegistrationStatus.REFUNDED
IS_UNPAID = or_(IS_PENDING, Registration.expired)
# A member has at most one such registration per convention.
IS_OPEN = or_(IS_PAID, IS_UNPAID)

IS_ADMISSION = and_(Scan.result == ScanResult.ADMITTED, not_(Scan.undone))
IS_CONFLICT = and_(Scan.result != ScanResult.ADMITTED, not_(Scan.undone))
IS_ADMISSION_OF_REGISTRATION = and_(IS_ADMISSION, Scan.registration_id == Registration.id)


def match_reserved() -> ColumnElement[bool]:
    return and_(IS_PENDING, Registration.expires_at > get_current_time())
