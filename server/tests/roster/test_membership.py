"""Suspension, reinstatement, chapter moves and address confirmation."""

import pytest

from rostrum.audit.models import AuditEntry
from rostrum.members.models import Role, Status
from rostrum.realtime.protocol import CloseCode
from tests.support.clients import get_error
from tests.support.events import add_rsvp, create_event, get_event


@pytest.fixture
async def other_chapter(factory):
    return await factory.create_chapter()


def suspend_member(leader, member, reason="Repeated spam"):
    return leader.post(f"/roster/members/{member.id}/suspend", json={"reason": reason})


def move_member(officer, member, chapter):
    return officer.put(f"/roster/members/{member.id}/chapter", json={"chapterId": str(chapter.id)})


async def list_received_messages(recipient, sender):
    """Connect `recipient`, send to the chapter channel of `sender`, and return what arrives."""
    recipient_socket = await recipient.connect_socket()
    sender_socket = await sender.connect_socket()
    await sender_socket.send_message((await sender.find_channel("chapter"))["id"], "Members only")
    await sender_socket.wait_for_event("message.new")
    # Logging out closes the socket through the queue that would have carried the message.
    await recipient.post("/auth/logout")
    await recipient_socket.wait_for_close()
    return [event for event in recipient_socket.unread_events if event["type"] == "message.new"]


async def test_suspended_member_sees_the_reason(president, member):
    await suspend_member(president, member)

    profile = await member.get_json("/me")
    assert (profile["status"], profile["statusReason"]) == ("suspended", "Repeated spam")


async def test_suspension_needs_a_reason(president, member):
    assert get_error(await suspend_member(president, member, " ")) == (422, "invalid_input")


async def test_suspension_closes_the_open_socket(president, member):
    socket = await member.connect_socket()

    await suspend_member(president, member)

    assert await socket.wait_for_close() == CloseCode.RESYNCHRONIZE


async def test_active_member_receives_chapter_messages(president, member):
    assert len(await list_received_messages(member, president)) == 1


async def test_suspended_member_receives_no_message_after_reconnecting(president, member):
    await suspend_member(president, member)

    assert await list_received_messages(member, president) == []


async def test_chapter_leader_cannot_suspend_a_leader(factory, president):
    leader = await factory.create_member(role=Role.CHAPTER_OFFICER)

    assert get_error(await suspend_member(leader, president)) == (403, "state_officer_required")


async def test_state_officer_cannot_suspend_their_own_account(officer):
    assert get_error(await suspend_member(officer, officer)) == (403, "own_account")


async def test_suspension_ends_a_presidency(officer, president):
    detail = (await suspend_member(officer, president)).json()

    assert (detail["role"], detail["chapterPresident"]) == ("chapter_officer", None)


async def test_suspension_releases_an_upcoming_rsvp(president, member):
    event = await create_event(president)
    (await add_rsvp(member, event)).raise_for_status()

    await suspend_member(president, member)

    assert (await get_event(president, event))["rsvpCount"] == 0


async def test_reinstated_member_has_their_channels_again(factory, president):
    member = await factory.create_member(status=Status.SUSPENDED)

    await president.post_json(f"/roster/members/{member.id}/reinstate", {"reason": "Appeal upheld"})

    assert (await member.find_channel("chapter"))["name"] == "alder-general"


async def test_account_deletion_erases_the_suspension_reason(factory, president, member):
    await suspend_member(president, member, "Sam Delgado posted spam")

    (await member.delete("/me")).raise_for_status()

    [entry] = await factory.list_rows(AuditEntry)
    assert (entry.subject_id, entry.note) == (None, "")


async def test_move_replaces_the_chapter_channel(officer, member, other_chapter):
    await move_member(officer, member, other_chapter)

    names = {channel["name"] for channel in await member.list_items("/channels")}
    assert names == {"juniper-general", "state-board", "the-commons"}


async def test_move_closes_the_open_socket(officer, member, other_chapter):
    socket = await member.connect_socket()

    await move_member(officer, member, other_chapter)

    assert await socket.wait_for_close() == CloseCode.RESYNCHRONIZE


async def test_moved_member_receives_no_message_from_the_previous_chapter(
    officer, president, member, other_chapter
):
    await move_member(officer, member, other_chapter)

    assert await list_received_messages(member, president) == []


async def test_move_releases_an_rsvp_in_the_previous_chapter(
    officer, president, member, other_chapter
):
    event = await create_event(president)
    (await add_rsvp(member, event)).raise_for_status()

    await move_member(officer, member, other_chapter)

    assert (await get_event(president, event))["rsvpCount"] == 0


async def test_moved_president_becomes_a_member(officer, president, other_chapter):
    assert (await move_member(officer, president, other_chapter)).json()["role"] == "member"


async def test_move_vacates_the_presidency(officer, president, member, other_chapter):
    await move_member(officer, president, other_chapter)

    assert (await officer.get_json(f"/roster/members/{member.id}"))["chapterPresident"] is None


async def test_move_to_an_inactive_chapter_is_refused(officer, member, other_chapter):
    body = {"name": other_chapter.name, "campus": other_chapter.campus, "active": False}
    await officer.put(f"/administration/chapters/{other_chapter.id}", json=body)

    response = await move_member(officer, member, other_chapter)

    assert get_error(response) == (422, "chapter_unavailable")


async def test_leader_confirms_an_address(factory, president):
    member = await factory.create_member(email_confirmed=False)

    await president.post_json(f"/roster/members/{member.id}/confirm-email")

    assert (await member.get_json("/me"))["emailConfirmed"] is True
