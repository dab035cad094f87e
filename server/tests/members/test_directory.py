import pytest

from rostrum.members.models import Status
from tests.support.channels import block_member, list_names
from tests.support.clients import get_error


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


async def test_chapter_filter_excludes_other_chapters(member, chapter):
    assert await list_names(member, "/profiles", chapterId=str(chapter.id)) == ["Sam Delgado"]


async def test_role_filter_excludes_other_roles(member, president):
    assert await list_names(member, "/profiles", role="chapter_president") == ["Maya Okafor"]


async def test_total_counts_matches_beyond_the_first_page(member, president):
    assert (await member.get_json("/profiles", limit=1))["totalCount"] == 3


async def test_pages_cover_namesakes_once(factory, member):
    namesake = await factory.create_member(name="Sam Delgado")

    first_page = await member.get_json("/profiles", query="sam", limit=1)
    later_items = await member.list_items("/profiles", query="sam", cursor=first_page["nextCursor"])

    profile_ids = [profile["id"] for profile in first_page["items"] + later_items]
    assert profile_ids == sorted([member.id, namesake.id])


@pytest.mark.parametrize(("name", "letter"), [("Éva", "E"), ("łukasz", "L"), ("3PO", "#")])
async def test_section_letter_is_the_unaccented_initial(factory, name, letter):
    client = await factory.create_member(name=name)

    assert (await client.get_json(f"/profiles/{client.id}"))["sectionLetter"] == letter


async def test_profile_omits_private_fields(member, president):
    profile = await member.get_json(f"/profiles/{president.id}")

    assert not {"email", "standing"} & profile.keys()


async def test_suspended_profile_is_not_found(factory, member):
    suspended = await factory.create_member(status=Status.SUSPENDED)

    assert get_error(await member.get(f"/profiles/{suspended.id}")) == (404, "not_found")


async def report_profile(reporter, target):
    body = {"targetType": "profile", "targetId": target.id, "reason": "spam"}
    (await reporter.post("/reports", json=body)).raise_for_status()


async def test_profile_with_three_reports_leaves_the_directory(factory, member, president):
    for _ in range(3):
        await report_profile(await factory.create_member(), member)

    assert await search_names(president, "Sam") == []


async def test_reported_profile_can_still_be_blocked(member, president):
    await report_profile(president, member)

    await block_member(president, member)

    assert await list_names(president, "/blocks") == ["Sam Delgado"]


async def test_query_count_is_independent_of_list_length(factory, member, count_queries):
    initial_count = await count_queries(member.get("/profiles"))

    for index in range(3):
        other = await factory.create_member(await factory.create_chapter(f"Chapter {index}"))
        await other.post(f"/friends/{member.id}")

    assert await count_queries(member.get("/profiles")) == initial_count
