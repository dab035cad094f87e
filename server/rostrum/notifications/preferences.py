from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from rostrum.context import Context
from rostrum.members.models import Profile
from rostrum.notifications.models import DisabledCategory, NotificationCategory
from rostrum.notifications.schemas import NotificationPreferencesRead
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_invalidation


async def get_preferences(context: Context, profile: Profile) -> NotificationPreferencesRead:
    categories = await context.session.scalars(
        select(DisabledCategory.category)
        .where(DisabledCategory.profile_id == profile.id)
        .order_by(DisabledCategory.category)
    )
    return NotificationPreferencesRead(disabled_categories=list(categories))


async def set_preference(
    context: Context, profile: Profile, category: NotificationCategory, *, is_enabled: bool
) -> NotificationPreferencesRead:
    row = {"profile_id": profile.id, "category": category}
    if is_enabled:
        await context.session.execute(delete(DisabledCategory).filter_by(**row))
    else:
        await context.session.execute(insert(DisabledCategory).values(row).on_conflict_do_nothing())
    own_topic = topics.get_profile_topic(profile.id)
    await publish_invalidation(context, [own_topic], "notificationPreferences")
    return await get_preferences(context, profile)
