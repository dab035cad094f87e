import asyncio

import pytest

from tests.support.clients import get_error
from tests.support.community import (
    create_comment,
    create_post,
    hide_target,
    list_notification_subjects,
    wait_for_invalidation,
)


@pytest.fixture
async def post(president):
    return await create_post(president)


async def get_like_state(client, post):
    post = await client.get_json(f"/posts/{post['id']}")
    return post["likeCount"], post["liked"]


async def list_comment_texts(client, post, **params):
    comments = await client.list_items(f"/posts/{post['id']}/comments", **params)
    return [comment["text"] for comment in comments]


async def test_like_is_counted_for_everyone_and_marked_for_the_liker(member, president, post):
    await member.put(f"/posts/{post['id']}/like")

    assert await get_like_state(member, post) == (1, True)
    assert await get_like_state(president, post) == (1, False)


async def test_simultaneous_likes_by_one_member_count_once(member, post):
    await asyncio.gather(*(member.put(f"/posts/{post['id']}/like") for _ in range(5)))

    assert await get_like_state(member, post) == (1, True)


async def test_unlike_removes_only_the_callers_like(member, president, post):
    await member.put(f"/posts/{post['id']}/like")
    await president.put(f"/posts/{post['id']}/like")

    await member.delete(f"/posts/{post['id']}/like")

    assert await get_like_state(member, post) == (1, False)


async def test_like_refreshes_the_members_other_device(officer, member):
    announcement = await create_post(officer, "state")
    socket = await member.connect_socket()

    await member.put(f"/posts/{announcement['id']}/like")

    assert (await wait_for_invalidation(socket, "posts"))["type"] == "invalidate"


@pytest.mark.parametrize(("newest_first", "expected"), [(False, ["a", "b"]), (True, ["b", "a"])])
async def test_comments_are_listed_in_the_requested_order(member, post, newest_first, expected):
    await create_comment(member, post, "a")
    await create_comment(member, post, "b")

    assert await list_comment_texts(member, post, newestFirst=newest_first) == expected


@pytest.mark.parametrize("text", [" ", "x" * 1001])
async def test_empty_or_oversized_comment_is_refused(member, post, text):
    response = await member.post(f"/posts/{post['id']}/comments", json={"text": text})

    assert get_error(response) == (422, "invalid_input")


async def test_comment_notifies_the_posts_author(member, president, post):
    await create_comment(member, post)

    assert await list_notification_subjects(president, "post_comment") == [post["text"]]


async def test_deleting_a_comment_removes_its_notification(member, president, post):
    comment = await create_comment(member, post)

    await member.delete(f"/comments/{comment['id']}")

    assert await list_notification_subjects(president, "post_comment") == []


async def test_block_refuses_a_comment_on_a_profile_post(member, president):
    post = await create_post(president, "profile")
    await president.put(f"/blocks/{member.id}")

    response = await member.post(f"/posts/{post['id']}/comments", json={"text": "Hello"})

    assert get_error(response) == (403, "cannot_comment")


async def test_blocked_members_comment_on_news_sends_no_notification(member, president, post):
    await president.put(f"/blocks/{member.id}")

    await create_comment(member, post)

    assert await list_notification_subjects(president, "post_comment") == []


async def test_member_cannot_delete_another_members_comment(member, president, post):
    comment = await create_comment(president, post)

    assert get_error(await member.delete(f"/comments/{comment['id']}")) == (403, "forbidden")


async def test_author_deletes_a_comment_on_their_profile_post(member, president):
    post = await create_post(member, "profile")
    comment = await create_comment(president, post)

    await member.delete(f"/comments/{comment['id']}")

    assert await list_comment_texts(member, post) == []


async def test_hidden_comment_leaves_the_list_and_the_count(factory, member, post):
    await create_comment(member, post, "Visible")
    await hide_target(factory, "comment", (await create_comment(member, post, "Hidden"))["id"])

    assert await list_comment_texts(member, post) == ["Visible"]
    assert (await member.get_json(f"/posts/{post['id']}"))["commentCount"] == 1


async def test_comment_list_query_count_does_not_grow(factory, member, post, count_queries):
    await create_comment(member, post)
    initial_count = await count_queries(member.get(f"/posts/{post['id']}/comments"))
    for _ in range(4):
        await create_comment(await factory.create_member(), post)

    assert await count_queries(member.get(f"/posts/{post['id']}/comments")) == initial_count
