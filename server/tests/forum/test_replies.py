import pytest

from tests.support.clients import get_error
from tests.support.community import (
    create_reply,
    create_thread,
    hide_target,
    list_notification_subjects,
)


@pytest.fixture
async def thread(president):
    return await create_thread(president)


async def lock_thread(officer, thread):
    await officer.patch(f"/forum/threads/{thread['id']}/moderation", json={"locked": True})


async def list_bodies(client, thread, **params):
    replies = await client.list_items(f"/forum/threads/{thread['id']}/replies", **params)
    return [reply["body"] for reply in replies]


@pytest.mark.parametrize(("newest_first", "expected"), [(False, ["a", "b"]), (True, ["b", "a"])])
async def test_replies_are_listed_in_the_requested_order(member, thread, newest_first, expected):
    await create_reply(member, thread, "a")
    await create_reply(member, thread, "b")

    assert await list_bodies(member, thread, newestFirst=newest_first) == expected


async def test_reply_notifies_the_threads_author(member, president, thread):
    await create_reply(member, thread)

    assert await list_notification_subjects(president, "thread_reply") == ["Tabling tips"]


async def test_author_edits_a_reply(member, thread):
    reply = await create_reply(member, thread)

    await member.put(f"/forum/replies/{reply['id']}", json={"body": "Edited"})

    assert await list_bodies(member, thread) == ["Edited"]


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_threads_author_cannot_change_a_members_reply(member, president, thread, method):
    reply = await create_reply(member, thread)

    response = await president.request(method, f"/forum/replies/{reply['id']}", json={"body": "x"})

    assert get_error(response) == (403, "forbidden")


async def test_state_officer_deletes_any_reply(member, officer, thread):
    reply = await create_reply(member, thread)

    await officer.delete(f"/forum/replies/{reply['id']}")

    assert await list_bodies(member, thread) == []


async def test_deleting_the_last_reply_restores_the_threads_time(member, thread):
    reply = await create_reply(member, thread)

    await member.delete(f"/forum/replies/{reply['id']}")

    [summary] = await member.list_items("/forum/threads")
    assert summary["lastReplyAt"] == thread["createdAt"]


async def test_locked_thread_refuses_a_reply(member, officer, thread):
    await lock_thread(officer, thread)

    response = await member.post(f"/forum/threads/{thread['id']}/replies", json={"body": "Late"})

    assert get_error(response) == (403, "thread_locked")


async def test_locked_thread_refuses_an_edit(member, officer, thread):
    reply = await create_reply(member, thread)
    await lock_thread(officer, thread)

    response = await member.put(f"/forum/replies/{reply['id']}", json={"body": "Edited"})

    assert get_error(response) == (403, "thread_locked")


async def test_state_officer_replies_in_a_locked_thread(officer, thread):
    await lock_thread(officer, thread)

    await create_reply(officer, thread, "Closed")

    assert await list_bodies(officer, thread) == ["Closed"]


async def test_hidden_reply_leaves_the_list_and_the_count(factory, member, thread):
    await create_reply(member, thread, "Visible")
    await hide_target(factory, "reply", (await create_reply(member, thread, "Hidden"))["id"])

    assert await list_bodies(member, thread) == ["Visible"]
    assert (await member.get_json(f"/forum/threads/{thread['id']}"))["replyCount"] == 1


async def test_reply_list_query_count_does_not_grow(factory, member, thread, count_queries):
    path = f"/forum/threads/{thread['id']}/replies"
    initial_count = await count_queries(member.get(path))
    for _ in range(4):
        await create_reply(await factory.create_member(), thread)

    assert await count_queries(member.get(path)) == initial_count
