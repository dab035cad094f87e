"""Fetches, authorizes and locks conventions and registrations.

Every change to a convention's seats first locks its event row, and counts in a later statement.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select, true
from sqlalchemy.orm import joinedload

from rostrum.context import Context
from rostrum.convention.models import CheckInStaff, Registration
from rostrum.errors import ConflictError, ForbiddenError, NotFoundError
from rostrum.events.models import Event, EventKind
from rostrum.members.models import Profile

IS_CONVENTION = Event.kind == EventKind.CONVENTION


def match_readable_conventions(viewer: Profile) -> ColumnElement[bool]:
    return and_(IS_CONVENTION, true() if viewer.is_state_officer else Event.published)


async def get_convention(context: Context, viewer: Profile, convention_id: UUID) -> Event:
    convention = await context.session.scalar(
        select(Event).where(Event.id == convention_id, match_readable_conventions(viewer))
    )
    if convention is None:
        raise NotFoundError("Convention", convention_id)
    return convention


async def lock_convention(context: Context, viewer: Profile, convention_id: UUID) -> Event:
    convention = await context.session.scalar(
        select(Event)
        .where(Event.id == convention_id, match_readable_conventions(viewer))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if convention is None:
        raise NotFoundError("Convention", convention_id)
    return convention


def require_not_cancelled(convention: Event) -> None:
    if convention.cancelled:
        raise ConflictError("convention_cancelled", f"Convention {convention.id} is cancelled")


def select_registrations_for_update(*conditions: ColumnElement[bool]) -> Select[Registration]:
    return (
        select(Registration)
        .where(*conditions)
        .options(joinedload(Registration.ticket_type), joinedload(Registration.profile))
        .with_for_update(of=Registration, key_share=True)
        .execution_options(populate_existing=True)
    )


def match_registration(registration_id: UUID, owner: Profile | None) -> ColumnElement[bool]:
    """`owner` restricts the match to that member's registrations."""
    return and_(
        Registration.id == registration_id, Registration.profile_id == owner.id if owner else true()
    )


async def get_registration_convention_id(
    context: Context, registration_id: UUID, owner: Profile | None
) -> UUID:
    convention_id = await context.session.scalar(
        select(Registration.event_id).where(match_registration(registration_id, owner))
    )
    if convention_id is None:
        raise NotFoundError("Registration", registration_id)
    return convention_id


async def lock_registration(
    context: Context, registration_id: UUID, owner: Profile | None = None
) -> Registration:
    """Lock only the registration, which does not permit taking a seat."""
    registration = await context.session.scalar(
        select_registrations_for_update(match_registration(registration_id, owner))
    )
    if registration is None:
        raise NotFoundError("Registration", registration_id)
    return registration


async def lock_convention_and_registration(
    context: Context, viewer: Profile, registration_id: UUID, owner: Profile | None = None
) -> tuple[Event, Registration]:
    convention_id = await get_registration_convention_id(context, registration_id, owner)
    convention = await lock_convention(context, viewer, convention_id)
    return convention, await lock_registration(context, registration_id)


async def can_check_in(context: Context, viewer: Profile, convention_id: UUID) -> bool:
    if viewer.is_state_officer:
        return True
    return await context.session.get(CheckInStaff, (convention_id, viewer.id)) is not None


async def require_check_in_access(context: Context, viewer: Profile, convention_id: UUID) -> None:
    await get_convention(context, viewer, convention_id)
    if not await can_check_in(context, viewer, convention_id):
        raise ForbiddenError("not_check_in_staff", "Check-in requires a state officer or staff")
