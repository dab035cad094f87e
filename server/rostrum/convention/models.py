"""What belongs to a convention, which is an `Event` of kind `convention`."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rostrum.clock import get_current_time
from rostrum.database import Model, Record
from rostrum.members.models import Profile


class TicketType(Record):
    __tablename__ = "ticket_type"
    __table_args__ = (
        CheckConstraint("price_cents >= 0", name="price_not_negative"),
        CheckConstraint("quantity > 0", name="quantity_positive"),
    )

    event_id: Mapped[UUID] = mapped_column(ForeignKey("event.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    price_cents: Mapped[int]
    quantity: Mapped[int]
    sales_end: Mapped[datetime]


class AgendaItem(Record):
    __tablename__ = "agenda_item"
    __table_args__ = (CheckConstraint("ends_at > starts_at", name="ends_after_start"),)

    event_id: Mapped[UUID] = mapped_column(ForeignKey("event.id", ondelete="CASCADE"), index=True)
    # The date of `starts_at` in the federation's time zone.
    day: Mapped[date]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    title: Mapped[str]
    room: Mapped[str]


class RegistrationStatus(StrEnum):
    PENDING_PAYMENT = "pending_payment"
    PAID = "paid"
    REFUNDED = "refunded"
    CANCELLED = "cancelled"


class PaymentMethod(StrEnum):
    # Charged through the `PaymentGateway`.
    CARD = "card"
    FREE = "free"
    # Recorded by a state officer.
    CASH = "cash"
    CHECK = "check"
    TRANSFER = "transfer"
    OTHER = "other"


class Registration(Record):
    __tablename__ = "registration"
    __table_args__ = (
        CheckConstraint("status = 'cancelled' OR NOT expired", name="expired_is_cancelled"),
        Index(
            "uq_registration_open",
            "event_id",
            "profile_id",
            unique=True,
            postgresql_where=text("status IN ('pending_payment', 'paid') OR expired"),
        ),
        Index(None, "event_id", "created_at", "id"),
        Index(None, "ticket_type_id", "status", "expires_at"),
        Index(None, "status", "expires_at"),
    )

    event_id: Mapped[UUID] = mapped_column(ForeignKey("event.id"))
    ticket_type_id: Mapped[UUID] = mapped_column(ForeignKey("ticket_type.id"))
    profile_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profile.id", ondelete="SET NULL"), index=True
    )
    status: Mapped[RegistrationStatus] = mapped_column(default=RegistrationStatus.PENDING_PAYMENT)
    # True when the timeout cancelled it, in which case an officer can still record its payment.
    expired: Mapped[bool] = mapped_column(default=False)
    expires_at: Mapped[datetime]
    # The price at registration, which later edits of the ticket type do not change.
    price_cents: Mapped[int]
    payment_method: Mapped[PaymentMethod | None]
    payment_ref: Mapped[str | None]
    # Set from a card charge's start until it has paid the registration or been refunded.
    charge_started_at: Mapped[datetime | None] = mapped_column(index=True)
    paid_at: Mapped[datetime | None]
    refunded_at: Mapped[datetime | None]

    ticket_type: Mapped[TicketType] = relationship(lazy="raise")
    profile: Mapped[Profile | None] = relationship(lazy="raise")

    @property
    def is_unpaid(self) -> bool:
        return self.status == RegistrationStatus.PENDING_PAYMENT or self.expired

    @property
    def is_reserved(self) -> bool:
        """Whether it is unpaid and still holds a seat. Does not depend on the expiry job."""
        is_pending = self.status == RegistrationStatus.PENDING_PAYMENT
        return is_pending and self.expires_at > get_current_time()


class CheckInStaff(Model):
    __tablename__ = "check_in_staff"

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("event.id", ondelete="CASCADE"), primary_key=True
    )
    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profile.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class ScanResult(StrEnum):
    ADMITTED = "admitted"
    ALREADY_ADMITTED = "already_admitted"
    UNPAID = "unpaid"
    REFUNDED = "refunded"
    SUSPENDED = "suspended"
    OTHER_CONVENTION = "other_convention"
    UNKNOWN = "unknown"


class Scan(Model):
    """An admission, or a conflict: an offline admission that the server would have refused.

    The scanning device chooses `id`, so that a scan sent twice is stored once.
    """

    __tablename__ = "scan"
    __table_args__ = (
        Index(
            "uq_scan_admission",
            "registration_id",
            unique=True,
            postgresql_where=text("result = 'admitted' AND NOT undone"),
        ),
        Index(None, "event_id", "result", "scanned_at", "id"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    event_id: Mapped[UUID] = mapped_column(ForeignKey("event.id"))
    registration_id: Mapped[UUID] = mapped_column(ForeignKey("registration.id"), index=True)
    staff_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profile.id", ondelete="SET NULL"), index=True
    )
    scanned_at: Mapped[datetime]
    result: Mapped[ScanResult]
    undone: Mapped[bool] = mapped_column(default=False)

    registration: Mapped[Registration] = relationship(lazy="raise")
    staff: Mapped[Profile | None] = relationship(lazy="raise")
