import asyncio

import pytest

from rostrum.friends.models import Friendship
from rostrum.members.models import Status
from rostrum.notifications.models import Notification, NotificationKind
from tests.support.channels import list_names
from tests.support.clients import get_error
from tests.support.community import wait_for_invalidation

FRIEND_TYPES = [NotificationKind.FRIEND_REQUEST, NotificationKind.FRIEND_ACCEPTED]


async def get_states(first, second):
    """Return the friendship as `first` sees it, and as `second` does."""
    return [
        (await viewer.get_json(f"/profiles/{other.id}"))["friendship"]
        for viewer, other in ((first, second), (second, first))
    ]


async def list_notifications(factory):
    rows = await factory.list_rows(Notification, Notification.type.in_(FRIEND_TYPES))
    return [(str(row.profile_id), row.type) for row in rows]


@pytest.fixture
async def pending_request(member, president):
    await member.post_json(f"/friends/{president.id}")


async def test_request_is_outgoing_and_incoming(member, president, pending_request):
    assert await get_states(member, president) == ["outgoing", "incoming"]


async def test_request_notifies_the_recipient(factory, president, pending_request):
    assert await list_notifications(factory) == [(president.id, "friend_request")]


async def test_duplicate_request_is_refused(member, president, pending_request):
    response = await member.post(f"/friends/{president.id}")

    assert get_error(response) == (409, "duplicate_friend_request")


async def test_crossing_request_accepts(factory, member, president, pending_request):
    await president.post(f"/friends/{member.id}")

    assert await get_states(member, president) == ["friends", "friends"]
    assert [row.status for row in await factory.list_rows(Friendship)] == ["accepted"]


async def test_simultaneous_crossing_requests_make_one_friendship_each(factory, member):
    others = [await factory.create_member() for _ in range(4)]
    requests = [
        sender.post_json(f"/friends/{recipient.id}")
        for other in others
        for sender, recipient in ((member, other), (other, member))
    ]

    await asyncio.gather(*requests)

    assert [row.status for row in await factory.list_rows(Friendship)] == ["accepted"] * 4


async def test_acceptance_replaces_the_request_notification(
    factory, member, president, pending_request
):
    await president.post(f"/friends/{member.id}/accept")

    assert await list_notifications(factory) == [(member.id, "friend_accepted")]


async def test_sender_cannot_accept_their_own_request(member, president, pending_request):
    assert get_error(await member.post(f"/friends/{president.id}/accept")) == (404, "not_found")


async def test_request_to_a_friend_is_refused(member, president, pending_request):
    await president.post(f"/friends/{member.id}/accept")

    assert get_error(await member.post(f"/friends/{president.id}")) == (409, "already_friends")


async def test_declined_request_disappears_for_both(member, president, pending_request):
    await president.post(f"/friends/{member.id}/decline")

    assert await get_states(member, president) == ["none", "none"]


async def test_request_after_declining_needs_acceptance(member, president, pending_request):
    await president.post(f"/friends/{member.id}/decline")

    await president.post(f"/friends/{member.id}")

    assert await get_states(member, president) == ["incoming", "outgoing"]


async def test_cancelled_request_cannot_be_accepted(member, president, pending_request):
    await member.delete(f"/friends/{president.id}")

    assert get_error(await president.post(f"/friends/{member.id}/accept")) == (404, "not_found")


async def test_cancelling_removes_the_notification(factory, member, president, pending_request):
    await member.delete(f"/friends/{president.id}")

    assert await list_notifications(factory) == []


async def test_removing_a_friend_ends_it_for_both(member, president, pending_request):
    await president.post(f"/friends/{member.id}/accept")

    await president.delete(f"/friends/{member.id}")

    assert await get_states(member, president) == ["none", "none"]


async def test_request_to_oneself_is_refused(member):
    assert get_error(await member.post(f"/friends/{member.id}")) == (422, "own_profile")


async def test_request_to_an_applicant_is_refused(factory, member):
    applicant = await factory.create_member(status=Status.PENDING)

    assert get_error(await member.post(f"/friends/{applicant.id}")) == (404, "not_found")


async def test_lists_are_split_by_state(member, officer, pending_request):
    await officer.post(f"/friends/{member.id}")

    names = [
        await list_names(member, "/friends", state=state)
        for state in ("friends", "incoming", "outgoing")
    ]

    assert names == [[], ["Camille Duval"], ["Maya Okafor"]]


async def test_counts_are_split_by_state(president, pending_request):
    counts = await president.get_json("/friends/counts")

    assert counts == {"friends": 0, "incoming": 1, "outgoing": 0}


async def test_query_count_is_independent_of_list_length(
    factory, president, pending_request, count_queries
):
    initial_count = await count_queries(president.get("/friends?state=incoming"))

    for _ in range(3):
        await (await factory.create_member()).post(f"/friends/{president.id}")

    assert await count_queries(president.get("/friends?state=incoming")) == initial_count


async def test_suspension_refreshes_the_recipients_counts(member, president, pending_request):
    socket = await president.connect_socket()

    await president.post_json(f"/roster/members/{member.id}/suspend", {"reason": "Spam"})

    assert (await wait_for_invalidation(socket, "friends"))["type"] == "invalidate"


async def test_account_deletion_refreshes_the_recipients_counts(member, president, pending_request):
    socket = await president.connect_socket()

    await member.delete("/me")

    assert (await wait_for_invalidation(socket, "friends"))["type"] == "invalidate"
