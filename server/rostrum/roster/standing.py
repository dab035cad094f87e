"""Sets the standing of one member or many, in a fixed number of queries."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, and_, any_, literal, select, update

from rostrum.audit.recording import record_actions
from rostrum.context import Context
from rostrum.members.models import Profile, Standing
from rostrum.notifications.delivery import notify_profiles
from rostrum.notifications.models import NotificationKind
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_invalidation
from rostrum.roster.access import (
    get_roster_member,
    match_manageable_members,
    match_roster,
    require_manageable_member,
)
from rostrum.roster.listing import match_filter
from rostrum.roster.publishing import publish_roster_change
from rostrum.roster.schemas import StandingUpdate, StandingUpdateRead


def match_profile_ids(profile_ids: Sequence[UUID]) -> ColumnElement[bool]:
    # One array parameter: IN takes a parameter per id, and PostgreSQL allows 32,767.
    return Profile.id == any_(literal(profile_ids, ARRAY(Uuid)))


async def apply_standing(
    context: Context,
    leader: Profile,
    selection: ColumnElement[bool],
    standing: Standing,
    note: str = "",
) -> StandingUpdateRead:
    """Set `standing` on the members in `selection` whom `leader` may change."""
    result = await context.session.execute(
        select(Profile.id, Profile.chapter_id, match_manageable_members(leader).label("can_manage"))
        .where(selection, match_roster(leader), Profile.standing != standing)
        .order_by(Profile.id)
        .with_for_update(key_share=True)
    )
    rows = result.all()
    changed_ids = [row.id for row in rows if row.can_manage]
    if changed_ids:
        changed_members = match_profile_ids(changed_ids)
        await context.session.execute(
            update(Profile).where(changed_members).values(standing=standing),
            execution_options={"synchronize_session": False},
        )
        await record_actions(context, leader, "standing_changed", changed_members, standing, note)
        await notify_profiles(
            context,
            changed_members,
            NotificationKind.STANDING_CHANGED,
            ref_id=leader.chapter_id,
            subject=standing,
        )
        member_topics = [topics.get_profile_topic(profile_id) for profile_id in changed_ids]
        await publish_invalidation(context, member_topics, "me", "convention")
        await publish_roster_change(context, {row.chapter_id for row in rows})
    return StandingUpdateRead(
        changed_count=len(changed_ids), skipped_count=len(rows) - len(changed_ids)
    )


async def update_standing(
    context: Context, leader: Profile, request: StandingUpdate
) -> StandingUpdateRead:
    """A selection of one id is refused with its cause; a larger one skips such members."""
    profile_ids = request.profile_ids or []
    if len(profile_ids) == 1:
        require_manageable_member(leader, await get_roster_member(context, leader, profile_ids[0]))
    if request.filter:
        is_excluded = Profile.id.in_(request.excluded_ids)
        selection = and_(match_filter(leader, request.filter), ~is_excluded)
    else:
        selection = match_profile_ids(profile_ids)
    return await apply_standing(context, leader, selection, request.standing, request.note)
