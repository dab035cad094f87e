from uuid import uuid4

import pytest

from rostrum.members.models import Profile
from rostrum.notifications.delivery import delete_matching_notifications, notify_profiles
from rostrum.notifications.models import Notification, NotificationKind


@pytest.fixture
def notify(runtime):
    """Return a function that notifies one client, and returns the notification's `ref_id`."""

    async def notify_client(
        client, notification_type=NotificationKind.CHAPTER_NEWS, actor=None, **options
    ):
        options.setdefault("ref_id", uuid4())
        async with runtime.open_context() as context:
            profile = await context.session.get(Profile, actor.uuid) if actor else None
            await notify_profiles(
                context, Profile.id == client.uuid, notification_type, actor=profile, **options
            )
        return options["ref_id"]

    return notify_client


@pytest.fixture
async def member(member, runtime):
    """The usual member, with an empty inbox."""
    async with runtime.open_context() as context:
        await delete_matching_notifications(context, Notification.profile_id == member.uuid)
    return member
