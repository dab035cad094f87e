from rostrum.members.models import Status


async def search_names(client, query):
    return [profile["name"] for profile in await client.list_items("/profiles", query=query)]


async def test_search_ignores_case_and_accents(factory, member):
    await factory.create_member(name="José Núñez")

    assert await search_names(member, "jose nunez") == ["José Núñez"]


async def test_percent_sign_is_literal(factory, member):
    await factory.create_member(name="100% Ana")

    assert await search_names(member, "%") == ["100% Ana"]


async def test_applicants_are_not_listed(factory, member):
    await factory.create_member(name="Jordan Reyes", status=Status.PENDING)

    assert await search_names(member, "Jordan") == []
