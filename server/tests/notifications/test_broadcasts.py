"""Notifications to every member, which share one row."""

import pytest

from rostrum.members.models import Status
from rostrum.notifications.models import Notification, NotificationKind
from tests.support.clients import get_error
from tests.support.community import create_post, list_notification_subjects, wait_for_invalidation


@pytest.fixture
async def post(officer, member, president):
    return await create_post(officer, "state", "Tickets on sale")


def list_subjects(client):
    return list_notification_subjects(client, "state_announcement")


async def get_broadcast(client):
    items = await client.list_items("/notifications")
    return next(item for item in items if item["type"] == "state_announcement")


async def count_unread(client):
    return (await client.get_json("/notifications/unread-count"))["count"]


async def set_state_toggle(client, *, enabled):
    response = await client.put("/me/notification-preferences/state", json={"enabled": enabled})
    response.raise_for_status()


async def push_announcement(runtime, officer, recipient):
    """Register a push token for `recipient`, announce, and return the subjects pushed to it."""
    body = {"token": recipient.id, "platform": "ios"}
    (await recipient.put("/me/push-token", json=body)).raise_for_status()
    await create_post(officer, "state", "Tickets on sale")
    await runtime.wait_for_background_tasks()
    return [push.subject for push in runtime.services.push_sender.take_payloads(recipient.id)]


async def test_members_share_one_row(factory, post):
    is_announcement = Notification.type == NotificationKind.STATE_ANNOUNCEMENT

    assert len(await factory.list_rows(Notification, is_announcement)) == 1


async def test_actor_does_not_receive_it(officer, post):
    assert await list_subjects(officer) == []


async def test_member_approved_later_does_not_receive_it(factory, officer):
    applicant = await factory.create_member(status=Status.PENDING)
    await create_post(officer, "state")

    await officer.post_json(f"/profiles/{applicant.id}/approve")

    assert await list_subjects(applicant) == []


async def test_member_suspended_at_the_time_does_not_receive_it(officer, member):
    await officer.post_json(f"/roster/members/{member.id}/suspend", {"reason": "Spam"})
    await create_post(officer, "state")

    await officer.post_json(f"/roster/members/{member.id}/reinstate", {"reason": "Resolved"})

    assert await list_subjects(member) == []


async def test_enabling_the_toggle_does_not_reveal_an_earlier_one(officer, member):
    await set_state_toggle(member, enabled=False)
    await create_post(officer, "state")

    await set_state_toggle(member, enabled=True)

    assert await list_subjects(member) == []


async def test_disabling_the_toggle_keeps_an_earlier_one(member, post):
    await set_state_toggle(member, enabled=False)

    assert await list_subjects(member) == ["Tickets on sale"]


async def test_it_counts_as_unread(member, post):
    assert await count_unread(member) == 1


async def test_reading_it_marks_it_only_for_the_reader(member, president, post):
    await member.post(f"/notifications/{(await get_broadcast(member))['id']}/read")

    states = [(await get_broadcast(client))["read"] for client in (member, president)]
    assert states == [True, False]


async def test_marking_all_read_clears_the_count(member, post):
    await member.post("/notifications/read")

    assert await count_unread(member) == 0


async def test_marking_by_ref_leaves_the_others_unread(officer, member, post):
    await create_post(officer, "state", "Agenda posted")

    await member.post("/notifications/read", params={"ref": post["id"]})

    unread_items = await member.list_items("/notifications", unread=True)
    assert [item["subject"] for item in unread_items] == ["Agenda posted"]


async def test_excluded_member_cannot_mark_it(officer, member, post):
    response = await officer.post(f"/notifications/{(await get_broadcast(member))['id']}/read")

    assert get_error(response) == (404, "not_found")


async def test_edit_replaces_its_subject(officer, member, post):
    await officer.put(f"/posts/{post['id']}", json={"text": "Sold out"})

    assert await list_subjects(member) == ["Sold out"]


async def test_deletion_removes_it_after_it_was_read(officer, member, post):
    await member.post("/notifications/read")

    await officer.delete(f"/posts/{post['id']}")

    assert await list_subjects(member) == []


async def test_deletion_refreshes_a_connected_inbox(officer, member, post):
    socket = await member.connect_socket()

    await officer.delete(f"/posts/{post['id']}")

    assert (await wait_for_invalidation(socket, "notifications"))["type"] == "invalidate"


async def test_connected_member_receives_the_event(officer, member):
    socket = await member.connect_socket()

    await create_post(officer, "state", "Tickets on sale")

    assert (await socket.wait_for_event("notification"))["subject"] == "Tickets on sale"


async def test_member_with_the_toggle_off_receives_no_event(officer, member, notify):
    await set_state_toggle(member, enabled=False)
    socket = await member.connect_socket()

    await create_post(officer, "state")
    await notify(member, subject="Later")

    assert (await socket.wait_for_event("notification"))["subject"] == "Later"


async def test_member_receives_the_push(runtime, officer, member):
    assert await push_announcement(runtime, officer, member) == ["Tickets on sale"]


async def test_member_with_the_toggle_off_receives_no_push(runtime, officer, member):
    await set_state_toggle(member, enabled=False)

    assert await push_announcement(runtime, officer, member) == []


async def test_applicant_receives_no_push(runtime, factory, officer):
    applicant = await factory.create_member(status=Status.PENDING)

    assert await push_announcement(runtime, officer, applicant) == []
