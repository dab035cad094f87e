import pytest

from rostrum.notifications.models import Notification, NotificationKind
from tests.support.clients import get_error
from tests.support.community import list_notification_subjects
from tests.support.conventions import create_convention
from tests.support.events import (
    add_rsvp,
    build_slot,
    cancel_event,
    create_event,
    create_tabling,
    get_event,
    get_time,
    list_titles,
    post_event,
    sign_up,
    update_event,
)


async def list_recipients(factory, notification_type):
    rows = await factory.list_rows(Notification, Notification.type == notification_type)
    return [row.profile_id for row in rows]


async def test_member_cannot_create_an_event(member):
    assert get_error(await post_event(member)) == (403, "forbidden")


async def test_president_cannot_create_a_state_event(president):
    assert get_error(await post_event(president, kind="state")) == (403, "forbidden")


async def test_president_cannot_create_an_event_for_another_chapter(officer, president):
    response = await post_event(president, chapterId=officer.profile["chapterId"])

    assert get_error(response) == (403, "forbidden")


async def test_president_cannot_edit_a_state_event(officer, president):
    event = await create_event(officer, kind="state")

    assert get_error(await update_event(president, event, title="Mine")) == (403, "forbidden")


@pytest.mark.parametrize(
    ("fields", "code"),
    [
        ({"endsAt": get_time(9)}, "end_before_start"),
        ({"endsAt": get_time(10)}, "end_before_start"),
        ({"startsAt": get_time(10, -2), "endsAt": get_time(12, -2)}, "event_in_past"),
        ({"endsAt": get_time(10, 30)}, "event_too_long"),
        ({"endsAt": "9999-12-31T23:59:59-12:00"}, "invalid_input"),
        ({"startsAt": "2030-01-01T10:00:00"}, "invalid_input"),
        ({"title": "  "}, "invalid_input"),
        ({"capacity": 0}, "invalid_input"),
        ({"weekCount": 27}, "invalid_input"),
        ({"kind": "convention"}, "invalid_input"),
        ({"kind": "tabling"}, "shifts_required"),
        ({"slots": [build_slot(10, 12)]}, "invalid_input"),
        ({"kind": "tabling", "slots": [build_slot(12, 11)]}, "end_before_start"),
        ({"kind": "tabling", "slots": [build_slot(15, 17)]}, "shift_outside_event"),
    ],
)
async def test_invalid_event_is_refused(president, fields, code):
    assert get_error(await post_event(president, **fields)) == (422, code)


async def test_chapter_event_notifies_only_its_chapter(factory, president, member):
    await create_event(president)

    assert await list_recipients(factory, NotificationKind.CHAPTER_EVENT) == [member.uuid]


async def test_state_event_notifies_other_chapters(officer, member):
    event = await create_event(officer, kind="state")

    assert await list_notification_subjects(member, "state_event") == [event["title"]]


async def test_new_location_notifies_only_those_who_joined(factory, president, member):
    await factory.create_member()
    event = await create_event(president)
    await add_rsvp(member, event)

    await update_event(president, event, location="Library")

    assert await list_recipients(factory, NotificationKind.EVENT_CHANGED) == [member.uuid]


async def test_new_description_creates_no_notification(factory, president, member):
    event = await create_event(president)
    await add_rsvp(member, event)

    (await update_event(president, event, description="Bring a pen")).raise_for_status()

    assert await list_recipients(factory, NotificationKind.EVENT_CHANGED) == []


async def test_edit_of_a_stale_revision_is_refused(officer, president):
    event = await create_event(president)
    await update_event(officer, event, location="Library")

    assert get_error(await update_event(president, event, title="New")) == (409, "event_edited")


async def test_capacity_below_the_rsvps_is_refused(president, member):
    event = await create_event(president)
    await add_rsvp(member, event)
    await add_rsvp(president, event)

    response = await update_event(president, event, capacity=1)

    assert get_error(response) == (409, "capacity_below_rsvps")


async def test_shift_smaller_than_its_volunteers_changes_nothing(president, member):
    event = await create_tabling(president, build_slot(10, 12))
    await sign_up(member, event)
    await sign_up(president, event)

    slots = [event["slots"][0] | {"maxVolunteers": 1}]
    response = await update_event(president, event, title="Renamed", slots=slots)

    assert get_error(response) == (409, "shift_below_volunteers")
    assert await list_titles(member) == ["Debate night"]


async def test_moved_shift_keeps_its_volunteer(president, member):
    event = await create_tabling(president, build_slot(10, 12))
    await sign_up(member, event)

    await update_event(president, event, slots=[event["slots"][0] | build_slot(13, 15)])

    [slot] = (await get_event(member, event))["slots"]
    assert (slot["startsAt"][11:16], slot["signedUp"]) == ("13:00", True)


async def test_moved_shift_notifies_only_its_volunteers(factory, officer, president, member):
    event = await create_tabling(president, build_slot(10, 12), build_slot(12, 14))
    await sign_up(officer, event, 0)
    await sign_up(member, event, 1)

    slots = [event["slots"][0], event["slots"][1] | build_slot(13, 15)]
    await update_event(president, event, slots=slots)

    assert await list_recipients(factory, NotificationKind.EVENT_CHANGED) == [member.uuid]


async def test_removed_shift_emails_its_volunteer(factory, president, member):
    event = await create_tabling(president, build_slot(10, 12), build_slot(12, 14))
    await sign_up(member, event, 1)

    await update_event(president, event, slots=event["slots"][:1])

    emails = await factory.list_emails(member.profile["email"])
    assert "Your shift at Debate night" in emails[-1]


async def test_cancellation_notifies_a_member_once(factory, president, member):
    event = await create_tabling(president, build_slot(10, 12))
    await add_rsvp(member, event)
    await sign_up(member, event)

    await cancel_event(president, event)

    assert await list_recipients(factory, NotificationKind.EVENT_CANCELLED) == [member.uuid]


async def test_cancellation_email_uses_the_federation_zone(factory, president, member):
    event = await create_event(
        president, startsAt="2097-11-06T00:00:00Z", endsAt="2097-11-06T02:00:00Z"
    )
    await add_rsvp(member, event)

    await cancel_event(president, event)

    emails = await factory.list_emails(member.profile["email"])
    assert "Tuesday, November 5 at 7:00 PM EST" in emails[-1]


async def test_cancelled_event_cannot_be_edited(president):
    event = await create_event(president)
    await cancel_event(president, event)

    assert get_error(await update_event(president, event)) == (409, "event_cancelled")


async def test_convention_cannot_be_edited_as_an_event(officer):
    convention = await create_convention(officer)
    event = await officer.get_json(f"/events/{convention.id}")

    assert get_error(await update_event(officer, event)) == (403, "forbidden")
