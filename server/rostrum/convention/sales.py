"""What state officers see of a convention's registrations: the list, totals and export."""

from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Text, cast, func, or_, select

from rostrum.context import Context
from rostrum.convention.access import get_convention
from rostrum.convention.filters import IS_OPEN, IS_PAID, IS_REFUNDED, IS_UNPAID
from rostrum.convention.models import Registration, Scan, TicketType
from rostrum.convention.presentation import build_registration, select_registrations_with_admission
from rostrum.convention.schemas import (
    ManagedRegistrationRead,
    MethodTotal,
    RegistrationFilter,
    SalesTotalsRead,
    TicketTypeTotal,
)
from rostrum.csv_export import CsvFileRead, build_csv_file
from rostrum.events.announcements import get_federation_zone
from rostrum.members.filters import match_name
from rostrum.members.models import Profile
from rostrum.members.presentation import build_author_summary
from rostrum.pagination import Page, PageRequest, fetch_page

CONDITION_BY_FILTER = {
    RegistrationFilter.ALL: or_(IS_OPEN, IS_REFUNDED),
    RegistrationFilter.UNPAID: IS_UNPAID,
    RegistrationFilter.PAID: IS_PAID,
    RegistrationFilter.REFUNDED: IS_REFUNDED,
}

EXPORT_HEADER = [
    "Name",
    "Email",
    "Chapter",
    "Ticket",
    "Price (USD)",
    "Status",
    "Payment method",
    "Payment reference",
    "Registered",
    "Paid",
    "Refunded",
    "Checked in",
    "Registration ID",
]


def match_search(query: str) -> ColumnElement[bool]:
    """Match the member's name or email, the payment reference, or the start of the id."""
    is_member_match = or_(match_name(query), Profile.email.istartswith(query, autoescape=True))
    return or_(
        Registration.profile_id.in_(select(Profile.id).where(is_member_match)),
        Registration.payment_ref.icontains(query, autoescape=True),
        cast(Registration.id, Text).startswith(query.lower(), autoescape=True),
    )


def build_managed_registration(
    context: Context, registration: Registration, admission: Scan | None
) -> ManagedRegistrationRead:
    profile = registration.profile
    return ManagedRegistrationRead(
        **dict(build_registration(registration, admission)),
        profile=build_author_summary(context, profile),
        email=profile.email if profile else None,
        chapter_name=profile.chapter.name if profile else None,
    )


async def list_registrations(
    context: Context,
    officer: Profile,
    convention_id: UUID,
    status: RegistrationFilter,
    query: str,
    page_request: PageRequest,
) -> Page[ManagedRegistrationRead]:
    await get_convention(context, officer, convention_id)
    statement = select_registrations_with_admission().where(
        Registration.event_id == convention_id, CONDITION_BY_FILTER[status]
    )
    if query.strip():
        statement = statement.where(match_search(query.strip()))
    return await fetch_page(
        context.session,
        statement,
        page_request,
        sort_columns=[Registration.created_at, Registration.id],
        descending=True,
        build_item=lambda *row: build_managed_registration(context, *row),
    )


def sum_prices(condition: ColumnElement[bool]) -> ColumnElement[int]:
    return func.coalesce(func.sum(Registration.price_cents).filter(condition), 0)


async def compute_totals(
    context: Context, officer: Profile, convention_id: UUID
) -> SalesTotalsRead:
    await get_convention(context, officer, convention_id)
    sales_columns = (
        func.count().filter(IS_PAID).label("sold"),
        sum_prices(IS_PAID).label("paid_cents"),
    )
    overall = await context.session.execute(
        select(
            *sales_columns,
            func.count().filter(IS_UNPAID).label("unpaid_count"),
            func.count().filter(IS_REFUNDED).label("refunded_count"),
            sum_prices(IS_REFUNDED).label("refunded_cents"),
        ).where(Registration.event_id == convention_id)
    )
    ticket_type_rows = await context.session.execute(
        select(TicketType.id, TicketType.name, TicketType.quantity, *sales_columns)
        .select_from(TicketType)
        .outerjoin(Registration)
        .where(TicketType.event_id == convention_id)
        .group_by(TicketType.id)
        .order_by(TicketType.created_at, TicketType.id)
    )
    method_rows = await context.session.execute(
        select(Registration.payment_method.label("method"), *sales_columns)
        .where(Registration.event_id == convention_id, IS_PAID)
        .group_by(Registration.payment_method)
        .order_by(Registration.payment_method)
    )
    return SalesTotalsRead(
        **overall.mappings().one(),
        ticket_types=[TicketTypeTotal.model_validate(row) for row in ticket_type_rows],
        methods=[MethodTotal.model_validate(row) for row in method_rows],
    )


def format_timestamp(timestamp: datetime | None, time_zone: ZoneInfo) -> str:
    return timestamp.astimezone(time_zone).strftime("%Y-%m-%d %H:%M") if timestamp else ""


def build_export_row(item: ManagedRegistrationRead, time_zone: ZoneInfo) -> list[str]:
    timestamps = [item.created_at, item.paid_at, item.refunded_at, item.admitted_at]
    return [
        item.profile.name if item.profile else "Former member",
        item.email or "",
        item.chapter_name or "",
        item.ticket_name,
        f"{item.price_cents / 100:.2f}",
        "expired" if item.expired else item.status,
        item.payment_method or "",
        item.payment_ref or "",
        *(format_timestamp(timestamp, time_zone) for timestamp in timestamps),
        str(item.id),
    ]


async def export_registrations(
    context: Context, officer: Profile, convention_id: UUID
) -> CsvFileRead:
    """Read in pages, so that a large export does not block the event loop."""
    time_zone = await get_federation_zone(context)
    rows = []
    page_request = PageRequest(limit=500)
    while True:
        page = await list_registrations(
            context, officer, convention_id, RegistrationFilter.ALL, "", page_request
        )
        rows += [build_export_row(item, time_zone) for item in page.items]
        if page.next_cursor is None:
            return build_csv_file("registrations.csv", EXPORT_HEADER, rows)
        page_request.cursor = page.next_cursor
