import csv
import io

from rostrum.members.models import Role, Standing, Status
from tests.support.clients import get_error


async def list_names(leader, **params):
    return [member["name"] for member in await leader.list_items("/roster", **params)]


async def export_rows(leader, **params):
    content = (await leader.get_json("/roster/export", **params))["content"]
    return list(csv.DictReader(io.StringIO(content.removeprefix("\ufeff"))))


async def test_chapter_leader_sees_only_their_chapter(factory, president, member):
    await factory.create_member(await factory.create_chapter(), name="Caleb Moore")

    assert await list_names(president) == ["Maya Okafor", "Sam Delgado"]


async def test_chapter_filter_does_not_widen_a_chapter_leaders_roster(president, officer):
    assert await list_names(president, chapterId=officer.profile["chapterId"]) == []


async def test_state_officer_sees_every_chapter(officer, member):
    assert await list_names(officer) == ["Camille Duval", "Sam Delgado"]


async def test_roster_has_suspended_members_but_no_applicants(factory, president):
    await factory.create_member(name="Drew Pruitt", status=Status.SUSPENDED)
    await factory.create_member(name="Hana Sato", status=Status.PENDING)

    assert await list_names(president) == ["Drew Pruitt", "Maya Okafor"]


async def test_search_matches_an_email_address(factory, president):
    await factory.create_member(name="Wen Zhao", email="wz42@alder.example")

    assert await list_names(president, query="WZ42@") == ["Wen Zhao"]


async def test_search_treats_a_percent_sign_as_text(president):
    assert await list_names(president, query="%") == []


async def test_filters_combine(factory, president):
    await factory.create_member(name="Ava Kessler", standing=Standing.LAPSED, years_to_graduation=0)
    await factory.create_member(name="Eli Brandt", standing=Standing.LAPSED)
    grad_year = president.profile["gradYear"]

    assert await list_names(president, standing="lapsed", gradYear=grad_year) == ["Eli Brandt"]


async def test_leaders_only_filter_omits_members(officer, president, member):
    assert await list_names(officer, leadersOnly=True) == ["Camille Duval", "Maya Okafor"]


async def test_summary_counts_each_standing(factory, president, member):
    await factory.create_member(standing=Standing.LAPSED, status=Status.SUSPENDED)

    assert await president.get_json("/roster/summary") == {
        "total": 3,
        "good": 2,
        "probation": 0,
        "lapsed": 1,
        "suspended": 1,
        "manageable": 2,
        "invited": 0,
        "gradYears": [member.profile["gradYear"]],
    }


async def test_query_count_does_not_grow_with_the_roster(factory, officer, count_queries):
    query_count = await count_queries(officer.get("/roster"))
    await factory.create_member(await factory.create_chapter(), role=Role.CHAPTER_PRESIDENT)

    assert await count_queries(officer.get("/roster")) == query_count


async def test_member_of_another_chapter_is_not_found(president, officer):
    assert get_error(await president.get(f"/roster/members/{officer.id}")) == (404, "not_found")


async def test_export_keeps_a_formula_as_text(factory, president):
    await factory.create_member(name="=1+1")

    assert [row["Name"] for row in await export_rows(president)] == ["'=1+1", "Maya Okafor"]


async def test_export_applies_the_filter(factory, president):
    lapsed_member = await factory.create_member(name='José "Pepe" Núñez', standing=Standing.LAPSED)

    assert await export_rows(president, standing="lapsed") == [
        {
            "Name": 'José "Pepe" Núñez',
            "Email": lapsed_member.profile["email"],
            "Graduation year": str(lapsed_member.profile["gradYear"]),
            "Standing": "lapsed",
            "Chapter": "Alder State",
            "Role": "member",
            "Status": "active",
        }
    ]
