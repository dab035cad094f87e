"""The members whom state officers name to run check-in."""

from uuid import UUID

from sqlalchemy import delete, select

from rostrum.audit.recording import record_action
from rostrum.context import Context
from rostrum.convention.access import get_convention, lock_convention
from rostrum.convention.models import CheckInStaff
from rostrum.convention.publishing import publish_registration_change
from rostrum.convention.schemas import CheckInStaffRead
from rostrum.errors import ConflictError, NotFoundError
from rostrum.members.filters import IS_ACTIVE
from rostrum.members.models import Profile
from rostrum.members.presentation import build_profile_summary

MAX_STAFF_COUNT = 50


async def list_staff(context: Context, officer: Profile, convention_id: UUID) -> CheckInStaffRead:
    await get_convention(context, officer, convention_id)
    profiles = await context.session.scalars(
        select(Profile)
        .join(CheckInStaff)
        .where(CheckInStaff.event_id == convention_id)
        .order_by(Profile.search_name, Profile.id)
    )
    return CheckInStaffRead(items=[build_profile_summary(context, profile) for profile in profiles])


async def add_staff(
    context: Context, officer: Profile, convention_id: UUID, profile_id: UUID
) -> None:
    convention = await lock_convention(context, officer, convention_id)
    if not await context.session.scalar(
        select(Profile.id).where(Profile.id == profile_id, IS_ACTIVE)
    ):
        raise NotFoundError("Profile", profile_id)
    staff = (await list_staff(context, officer, convention_id)).items
    if any(profile.id == profile_id for profile in staff):
        return
    if len(staff) >= MAX_STAFF_COUNT:
        raise ConflictError("too_many_staff", f"The limit is {MAX_STAFF_COUNT}")
    context.session.add(CheckInStaff(event_id=convention_id, profile_id=profile_id))
    record_action(context, officer, "check_in_staff_added", profile_id, convention.title)
    await publish_registration_change(context, profile_id)


async def remove_staff(
    context: Context, officer: Profile, convention_id: UUID, profile_id: UUID
) -> None:
    convention = await get_convention(context, officer, convention_id)
    removed_id = await context.session.scalar(
        delete(CheckInStaff)
        .where(CheckInStaff.event_id == convention_id, CheckInStaff.profile_id == profile_id)
        .returning(CheckInStaff.profile_id)
    )
    if removed_id:
        record_action(context, officer, "check_in_staff_removed", profile_id, convention.title)
        await publish_registration_change(context, profile_id)
