from tests.support.clients import get_error


def create_post(client, scope="chapter", text="Meeting on Thursday"):
    return client.post("/posts", json={"scope": scope, "text": text})


async def test_member_reads_a_leaders_post(president, member):
    await create_post(president)

    [post] = await member.list_items("/posts", scope="chapter")

    assert (post["text"], post["author"]["name"]) == ("Meeting on Thursday", "Maya Okafor")


async def test_member_cannot_post_chapter_news(member):
    assert get_error(await create_post(member)) == (403, "forbidden")


async def test_president_cannot_post_a_state_announcement(president):
    assert get_error(await create_post(president, "state")) == (403, "forbidden")


async def test_chapter_news_stays_in_its_chapter(factory, president):
    outsider = await factory.create_member(await factory.create_chapter())
    await create_post(president)

    assert await outsider.list_items("/posts", scope="chapter") == []


async def test_feed_query_count_does_not_grow(president, member, count_queries):
    await create_post(president)
    initial_count = await count_queries(member.get("/posts?scope=chapter"))
    for _ in range(5):
        await create_post(president)

    assert await count_queries(member.get("/posts?scope=chapter")) == initial_count
