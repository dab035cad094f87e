import pytest

from rostrum.members.models import Role
from rostrum.posts.throttling import POSTING_LIMIT
from tests.support.clients import get_error
from tests.support.community import (
    create_post,
    list_notification_subjects,
    wait_for_invalidation,
)
from tests.support.uploads import upload_image


async def test_member_reads_a_leaders_post(president, member):
    await create_post(president)

    [post] = await member.list_items("/posts", scope="chapter")

    assert (post["text"], post["author"]["name"]) == ("Meeting on Thursday", "Maya Okafor")


async def test_member_cannot_post_chapter_news(member):
    response = await member.post("/posts", json={"scope": "chapter", "text": "Hello"})

    assert get_error(response) == (403, "forbidden")


async def test_president_cannot_post_a_state_announcement(president):
    response = await president.post("/posts", json={"scope": "state", "text": "Hello"})

    assert get_error(response) == (403, "forbidden")


async def test_president_cannot_post_to_another_chapter(president, officer):
    values = {"scope": "chapter", "chapterId": officer.profile["chapterId"], "text": "Hello"}

    assert get_error(await president.post("/posts", json=values)) == (403, "forbidden")


async def test_state_officer_posts_to_any_chapter(officer, member, chapter):
    post = await create_post(officer, chapterId=str(chapter.id))

    assert [item["id"] for item in await member.list_items("/posts", scope="chapter")] == [
        post["id"]
    ]


@pytest.mark.parametrize("text", ["", "   ", "🗳" * 2001])
async def test_empty_or_oversized_text_is_refused(member, text):
    response = await member.post("/posts", json={"scope": "profile", "text": text})

    assert get_error(response) == (422, "invalid_input")


async def test_text_limit_counts_code_points(member):
    assert (await create_post(member, "profile", "🗳" * 2000))["text"] == "🗳" * 2000


async def test_post_may_be_only_an_image(member):
    post = await create_post(member, "profile", "", imageId=await upload_image(member))

    assert (await member.get(post["image"]["url"])).headers["content-type"] == "image/jpeg"


async def test_another_members_upload_cannot_be_attached(member, president):
    values = {"scope": "profile", "text": "Mine", "imageId": await upload_image(president)}

    assert get_error(await member.post("/posts", json=values)) == (422, "upload_not_found")


async def test_leader_edits_another_leaders_post_and_keeps_its_image(factory, president):
    secretary = await factory.create_member(role=Role.CHAPTER_OFFICER)
    image_id = await upload_image(president)
    post = await create_post(president, imageId=image_id)

    values = {"text": "Moved to Friday", "imageId": image_id}
    edited_post = (await secretary.put(f"/posts/{post['id']}", json=values)).json()

    assert (edited_post["text"], edited_post["image"]["id"]) == ("Moved to Friday", image_id)
    assert edited_post["editedAt"] is not None


async def test_edit_removes_the_image(president):
    post = await create_post(president, imageId=await upload_image(president))

    response = await president.put(f"/posts/{post['id']}", json={"text": "No image"})

    assert response.json()["image"] is None


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_member_cannot_change_chapter_news(president, member, method):
    post = await create_post(president)

    response = await member.request(method, f"/posts/{post['id']}", json={"text": "Changed"})

    assert get_error(response) == (403, "forbidden")


async def test_state_officer_cannot_edit_a_profile_post(officer, member):
    post = await create_post(member, "profile")

    response = await officer.put(f"/posts/{post['id']}", json={"text": "Changed"})

    assert get_error(response) == (403, "forbidden")


async def test_deleted_post_is_not_found(president):
    post = await create_post(president)

    await president.delete(f"/posts/{post['id']}")

    assert get_error(await president.get(f"/posts/{post['id']}")) == (404, "not_found")


async def test_deleted_posts_image_is_no_longer_served(president):
    post = await create_post(president, imageId=await upload_image(president))

    await president.delete(f"/posts/{post['id']}")

    assert (await president.get(post["image"]["url"])).status_code == 404


async def test_chapter_news_notifies_only_the_chapter(president, member, officer):
    await create_post(president)

    assert await list_notification_subjects(member, "chapter_news") == ["Meeting on Thursday"]
    assert await list_notification_subjects(officer, "chapter_news") == []


async def test_state_announcement_notifies_other_chapters(officer, member):
    await create_post(officer, "state", "Tickets on sale")

    assert await list_notification_subjects(member, "state_announcement") == ["Tickets on sale"]


async def test_edit_replaces_the_text_in_notifications(president, member):
    post = await create_post(president)

    await president.put(f"/posts/{post['id']}", json={"text": "Moved to Friday"})

    assert await list_notification_subjects(member, "chapter_news") == ["Moved to Friday"]


async def test_edit_does_not_reach_a_member_who_moved_to_another_chapter(
    president, member, officer
):
    post = await create_post(president)
    transfer = {"chapterId": officer.profile["chapterId"]}
    await officer.put(f"/roster/members/{member.id}/chapter", json=transfer)

    await president.put(f"/posts/{post['id']}", json={"text": "Moved to Friday"})

    assert await list_notification_subjects(member, "chapter_news") == []


async def test_deletion_removes_the_notifications(president, member):
    post = await create_post(president)

    await president.delete(f"/posts/{post['id']}")

    assert await list_notification_subjects(member, "chapter_news") == []


async def test_new_post_refreshes_a_connected_member(president, member):
    socket = await member.connect_socket()

    await create_post(president)

    assert (await wait_for_invalidation(socket, "posts"))["type"] == "invalidate"


async def test_posting_past_the_rate_limit_is_refused(member):
    for _ in range(POSTING_LIMIT.max_attempts):
        await create_post(member, "profile")

    response = await member.post("/posts", json={"scope": "profile", "text": "Again"})

    assert get_error(response) == (429, "rate_limited")
