from uuid import uuid4

import pytest

from tests.support.clients import get_error
from tests.support.community import (
    create_reply,
    create_thread,
    hide_target,
    wait_for_invalidation,
)


async def list_titles(client, **params):
    return [thread["title"] for thread in await client.list_items("/forum/threads", **params)]


def edit_thread(client, thread, **fields):
    values = {"categoryId": thread["category"]["id"], "title": "Edited", "body": "Edited body"}
    return client.put(f"/forum/threads/{thread['id']}", json={**values, **fields})


async def test_member_of_another_chapter_reads_a_thread(member, officer):
    thread = await create_thread(officer)

    assert (await member.get_json(f"/forum/threads/{thread['id']}"))["body"] == "Candy works."


async def test_threads_are_sorted_by_latest_reply(member):
    older_thread = await create_thread(member, "Older")
    await create_thread(member, "Newer")

    await create_reply(member, older_thread)

    assert await list_titles(member) == ["Older", "Newer"]


async def test_pages_continue_from_pinned_to_other_threads(member, officer):
    thread = await create_thread(member, "Pinned")
    await create_thread(member, "Newer")
    await officer.patch(f"/forum/threads/{thread['id']}/moderation", json={"pinned": True})

    first_page = await member.get_json("/forum/threads", limit=1)

    assert first_page["items"][0]["title"] == "Pinned"
    assert await list_titles(member, cursor=first_page["nextCursor"]) == ["Newer"]


async def test_category_filter_lists_only_that_category(member):
    await create_thread(member, "Organizing")
    thread = await create_thread(member, "Debate", category_index=1)

    assert await list_titles(member, categoryId=thread["category"]["id"]) == ["Debate"]


@pytest.mark.parametrize(
    ("query", "expected"),
    [("RESUME tips", ["Résumé tips"]), ("margins", ["Résumé tips"]), ("%", ["100% turnout"])],
)
async def test_search_matches_titles_and_replies_literally(member, query, expected):
    await create_reply(member, await create_thread(member, "Résumé tips"), "Use wide margins")
    await create_thread(member, "100% turnout")

    assert await list_titles(member, query=query) == expected


async def test_search_skips_hidden_replies(factory, member):
    reply = await create_reply(member, await create_thread(member), "Cheap essays")

    await hide_target(factory, "reply", reply["id"])

    assert await list_titles(member, query="essays") == []


async def test_hidden_thread_leaves_the_list(factory, member):
    await hide_target(factory, "thread", (await create_thread(member))["id"])

    assert await list_titles(member) == []


@pytest.mark.parametrize("suffix", ["", "/replies"])
async def test_hidden_thread_is_not_found(factory, member, suffix):
    thread = await create_thread(member)

    await hide_target(factory, "thread", thread["id"])

    response = await member.get(f"/forum/threads/{thread['id']}{suffix}")
    assert get_error(response) == (404, "not_found")


async def test_edited_thread_is_found_by_its_new_title(member):
    await edit_thread(member, await create_thread(member), title="Canvassing")

    assert await list_titles(member, query="canvassing") == ["Canvassing"]


async def test_title_over_120_characters_is_refused(member):
    response = await edit_thread(member, await create_thread(member), title="x" * 121)

    assert get_error(response) == (422, "invalid_input")


async def test_unknown_category_is_refused(member):
    response = await edit_thread(member, await create_thread(member), categoryId=str(uuid4()))

    assert get_error(response) == (422, "category_unavailable")


async def test_only_the_author_edits_a_thread(member, officer):
    assert get_error(await edit_thread(officer, await create_thread(member))) == (403, "forbidden")


async def test_president_cannot_delete_a_members_thread(member, president):
    thread = await create_thread(member)

    assert get_error(await president.delete(f"/forum/threads/{thread['id']}")) == (403, "forbidden")


async def test_author_deletes_a_thread_with_replies(member, president):
    thread = await create_thread(member)
    await create_reply(president, thread)

    await member.delete(f"/forum/threads/{thread['id']}")

    assert await list_titles(president) == []


async def test_president_cannot_pin_a_thread(president):
    thread = await create_thread(president)

    url = f"/forum/threads/{thread['id']}/moderation"
    assert get_error(await president.patch(url, json={"pinned": True})) == (403, "forbidden")


async def test_thread_outlives_its_author(member, president):
    await create_thread(member)

    (await member.delete("/me")).raise_for_status()

    [thread] = await president.list_items("/forum/threads")
    assert thread["author"] is None


async def test_new_thread_refreshes_a_connected_member(member, officer):
    socket = await member.connect_socket()

    await create_thread(officer)

    assert (await wait_for_invalidation(socket, "forum"))["type"] == "invalidate"


@pytest.mark.parametrize(
    "path",
    ["/forum/threads", "/forum/threads?query=tips", "/forum/categories", "/forum/unread-count"],
)
async def test_query_count_does_not_grow(factory, member, count_queries, path):
    initial_count = await count_queries(member.get(path))
    for index in range(4):
        author = await factory.create_member()
        await create_reply(author, await create_thread(author, category_index=index))

    assert await count_queries(member.get(path)) == initial_count
