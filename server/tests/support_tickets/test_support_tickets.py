import pytest

from rostrum.members.models import Role, Status
from rostrum.notifications.models import Notification, NotificationKind
from tests.support.clients import get_error

TICKET = {"subject": "Moving chapters", "body": "Can you move me to Juniper College?"}


async def open_ticket(client):
    """Return the path of a new ticket."""
    return f"/support/tickets/{(await client.post_json('/support/tickets', TICKET))['id']}"


@pytest.fixture
async def ticket_path(member):
    return await open_ticket(member)


def send_reply(client, ticket_path, text="Done."):
    return client.post(f"{ticket_path}/replies", json={"text": text})


async def get_status(client, ticket_path):
    return (await client.get_json(ticket_path))["status"]


@pytest.mark.parametrize("status", Status)
async def test_account_of_any_status_opens_a_ticket(factory, status):
    client = await factory.create_member(status=status)

    assert await get_status(client, await open_ticket(client)) == "open"


async def test_new_ticket_notifies_the_state_officers(factory, officer, ticket_path):
    [row] = await factory.list_rows(
        Notification, Notification.type == NotificationKind.NEW_SUPPORT_TICKET
    )

    assert row.profile_id == officer.uuid


async def test_officers_reply_marks_the_ticket_answered(officer, member, ticket_path):
    await send_reply(officer, ticket_path)

    assert await get_status(member, ticket_path) == "answered"


async def test_officers_reply_is_emailed(factory, officer, member, ticket_path):
    await send_reply(officer, ticket_path, "You start on Monday.")

    assert "You start on Monday." in (await factory.list_emails(member.profile["email"]))[-1]


async def test_email_to_an_unconfirmed_address_omits_the_reply(factory, officer):
    opener = await factory.create_member(email_confirmed=False)

    await send_reply(officer, await open_ticket(opener), "You start on Monday.")

    body = (await factory.list_emails(opener.profile["email"]))[-1]
    assert "answered your request" in body
    assert "You start on Monday." not in body


async def test_openers_reply_reopens_a_closed_ticket(officer, member, ticket_path):
    await officer.post_json(f"{ticket_path}/close")

    await send_reply(member, ticket_path)

    assert await get_status(member, ticket_path) == "open"


async def test_replies_are_listed_oldest_first(officer, member, ticket_path):
    await send_reply(officer, ticket_path, "When?")
    await send_reply(member, ticket_path, "Monday")

    replies = await member.list_items(f"{ticket_path}/replies")
    assert [(reply["text"], reply["fromOpener"]) for reply in replies] == [
        ("When?", False),
        ("Monday", True),
    ]


async def test_applicant_is_not_shown_the_officer(factory, officer):
    applicant = await factory.create_member(status=Status.PENDING)
    ticket_path = await open_ticket(applicant)
    await send_reply(officer, ticket_path)

    [reply] = await applicant.list_items(f"{ticket_path}/replies")

    assert reply["author"] is None


async def test_suspended_state_officer_cannot_read_a_ticket(factory, ticket_path):
    client = await factory.create_member(role=Role.STATE_OFFICER, status=Status.SUSPENDED)

    assert get_error(await client.get(ticket_path)) == (404, "not_found")


async def test_own_list_omits_other_members_tickets(officer, ticket_path):
    assert await officer.list_items("/support/tickets") == []


async def test_queue_lists_the_longest_waiting_ticket_first(officer, president, ticket_path):
    await open_ticket(president)

    tickets = await officer.list_items("/support/queue")

    assert [ticket["opener"]["name"] for ticket in tickets] == ["Sam Delgado", "Maya Okafor"]


async def test_closed_ticket_leaves_the_open_count(officer, president, ticket_path):
    await open_ticket(president)

    await officer.post_json(f"{ticket_path}/close")

    assert await officer.get_json("/support/queue/count") == {"count": 1}


async def test_queue_query_count_does_not_grow(officer, president, ticket_path, count_queries):
    query_count = await count_queries(officer.get("/support/queue"))
    await open_ticket(president)

    assert await count_queries(officer.get("/support/queue")) == query_count


async def test_eleventh_ticket_in_an_hour_is_refused(member):
    for _ in range(10):
        await open_ticket(member)

    assert get_error(await member.post("/support/tickets", json=TICKET)) == (429, "rate_limited")
