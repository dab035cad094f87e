import pytest

from tests.support.clients import get_error
from tests.support.community import create_comment, create_post, hide_target
from tests.support.uploads import upload_image


@pytest.fixture
async def outsider(factory):
    return await factory.create_member(await factory.create_chapter())


async def test_chapter_news_stays_in_its_chapter(president, outsider):
    await create_post(president)

    assert await outsider.list_items("/posts", scope="chapter") == []


async def test_outsider_cannot_list_a_chapters_news_by_its_id(chapter, outsider):
    response = await outsider.get(f"/posts?scope=chapter&chapterId={chapter.id}")

    assert get_error(response) == (404, "not_found")


async def test_profile_feed_omits_the_authors_chapter_news(president, outsider):
    await create_post(president)
    await create_post(president, "profile", "Hello, state")

    posts = await outsider.list_items("/posts", scope="profile", authorId=president.id)

    assert [post["text"] for post in posts] == ["Hello, state"]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/posts/{post_id}"),
        ("PUT", "/posts/{post_id}"),
        ("DELETE", "/posts/{post_id}"),
        ("PUT", "/posts/{post_id}/like"),
        ("DELETE", "/posts/{post_id}/like"),
        ("GET", "/posts/{post_id}/comments"),
        ("POST", "/posts/{post_id}/comments"),
        ("DELETE", "/comments/{comment_id}"),
    ],
)
async def test_outsider_cannot_reach_chapter_news_by_id(president, outsider, method, path):
    post = await create_post(president)
    comment = await create_comment(president, post)

    url = path.format(post_id=post["id"], comment_id=comment["id"])
    response = await outsider.request(method, url, json={"text": "Hello"})

    assert get_error(response) == (404, "not_found")


async def test_state_officer_reads_any_chapters_news(president, officer, chapter):
    await create_post(president)

    assert len(await officer.list_items("/posts", scope="chapter", chapterId=chapter.id)) == 1


async def test_pages_list_every_post_once_newest_first(president):
    for text in "abc":
        await create_post(president, text=text)

    first_page = await president.get_json("/posts", scope="chapter", limit=2)
    second_page = await president.get_json(
        "/posts", scope="chapter", limit=2, cursor=first_page["nextCursor"]
    )

    assert [post["text"] for post in first_page["items"] + second_page["items"]] == list("cba")


async def test_hidden_post_leaves_the_feed(factory, president, member):
    post = await create_post(president)

    await hide_target(factory, "post", post["id"])

    assert await member.list_items("/posts", scope="chapter") == []


async def test_hidden_post_is_not_found(factory, president, member):
    post = await create_post(president)

    await hide_target(factory, "post", post["id"])

    assert get_error(await member.get(f"/posts/{post['id']}")) == (404, "not_found")


async def test_hidden_profiles_posts_are_visible_only_to_its_owner(factory, member, outsider):
    await create_post(member, "profile")

    await hide_target(factory, "profile", member.id)

    assert await outsider.list_items("/posts", scope="profile", authorId=member.id) == []
    assert len(await member.list_items("/posts", scope="profile")) == 1


async def test_account_deletion_removes_the_members_likes_and_comments(president, member):
    post = await create_post(president)
    await create_comment(member, post)
    await member.put(f"/posts/{post['id']}/like")

    (await member.delete("/me")).raise_for_status()

    post = await president.get_json(f"/posts/{post['id']}")
    assert (post["likeCount"], post["commentCount"]) == (0, 0)


@pytest.mark.parametrize("scope", ["chapter", "state", "profile"])
async def test_feed_query_count_does_not_grow(officer, count_queries, scope):
    await create_post(officer, scope)
    initial_count = await count_queries(officer.get(f"/posts?scope={scope}"))
    for _ in range(4):
        post = await create_post(officer, scope, imageId=await upload_image(officer))
        await create_comment(officer, post)

    assert await count_queries(officer.get(f"/posts?scope={scope}")) == initial_count
