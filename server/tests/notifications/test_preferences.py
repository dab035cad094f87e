from rostrum.members.models import Status
from rostrum.notifications.categories import CATEGORY_BY_TYPE
from rostrum.notifications.models import NotificationKind


async def set_preference(client, category, *, enabled):
    path = f"/me/notification-preferences/{category}"
    return (await client.put(path, json={"enabled": enabled})).raise_for_status().json()


def test_every_type_has_a_toggle():
    assert set(CATEGORY_BY_TYPE) == set(NotificationKind)


async def test_disabled_category_stops_only_its_types(member, notify):
    await set_preference(member, "chapter", enabled=False)

    await notify(member, NotificationKind.CHAPTER_NEWS)
    await notify(member, NotificationKind.STATE_EVENT)

    assert [item["type"] for item in await member.list_items("/notifications")] == ["state_event"]


async def test_preference_affects_only_its_owner(member, president, notify):
    await set_preference(president, "chapter", enabled=False)

    await notify(member, NotificationKind.CHAPTER_NEWS)

    assert len(await member.list_items("/notifications")) == 1


async def test_disabling_twice_is_undone_by_enabling_once(member):
    await set_preference(member, "social", enabled=False)
    await set_preference(member, "social", enabled=False)

    assert await set_preference(member, "social", enabled=True) == {"disabledCategories": []}


async def test_applicant_can_change_preferences(factory):
    applicant = await factory.create_member(status=Status.PENDING)

    await set_preference(applicant, "state", enabled=False)

    preferences = await applicant.get_json("/me/notification-preferences")
    assert preferences == {"disabledCategories": ["state"]}
