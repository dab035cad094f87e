import asyncio

import pytest

from rostrum.chapters.models import Chapter
from rostrum.members.filters import IS_STATE_OFFICER
from rostrum.members.models import Profile, Role, Status
from rostrum.notifications.models import Notification, NotificationKind
from tests.support.channels import join_channel
from tests.support.clients import get_error


@pytest.fixture
async def second_officer(factory):
    return await factory.create_member(name="Ben Takahashi", role=Role.STATE_OFFICER)


def assign_role(officer, member, role):
    return officer.put(f"/roster/members/{member.id}/role", json={"role": role})


async def get_role(client):
    return (await client.get_json("/me"))["role"]


async def get_president_id(factory):
    [chapter] = await factory.list_rows(Chapter, Chapter.id == factory.chapter.id)
    return chapter.president_id


async def test_new_president_demotes_the_previous_one_to_officer(officer, president, member):
    await assign_role(officer, member, "chapter_president")

    assert await get_role(member) == "chapter_president"
    assert await get_role(president) == "chapter_officer"


async def test_chapter_records_its_new_president(factory, officer, president, member):
    await assign_role(officer, member, "chapter_president")

    assert await get_president_id(factory) == member.uuid


async def test_both_presidents_are_notified(factory, officer, president, member):
    await assign_role(officer, member, "chapter_president")

    rows = await factory.list_rows(Notification, Notification.type == NotificationKind.ROLE_CHANGED)
    assert {row.profile_id: row.subject for row in rows} == {
        member.uuid: "chapter_president",
        president.uuid: "chapter_officer",
    }


async def test_member_detail_names_the_president_who_would_be_demoted(officer, president, member):
    detail = await officer.get_json(f"/roster/members/{member.id}")

    assert detail["chapterPresident"]["id"] == president.id


async def test_concurrent_assignments_leave_one_president(factory, officer, president):
    candidates = [await factory.create_member() for _ in range(4)]

    await asyncio.gather(*(assign_role(officer, one, "chapter_president") for one in candidates))

    [row] = await factory.list_rows(Profile, Profile.role == Role.CHAPTER_PRESIDENT)
    assert row.id == await get_president_id(factory)


async def test_state_officer_who_gains_a_presidency_keeps_the_role(
    factory, officer, second_officer
):
    await assign_role(officer, second_officer, "chapter_president")

    assert await get_role(second_officer) == "state_officer"
    assert await get_president_id(factory) == second_officer.uuid


async def test_state_officer_who_loses_a_presidency_keeps_the_role(officer, second_officer, member):
    await assign_role(officer, second_officer, "chapter_president")

    await assign_role(officer, member, "chapter_president")

    assert await get_role(second_officer) == "state_officer"


async def test_demoting_the_president_vacates_the_presidency(factory, officer, president):
    await assign_role(officer, president, "member")

    assert await get_president_id(factory) is None


async def test_suspended_member_cannot_be_promoted(factory, officer):
    member = await factory.create_member(status=Status.SUSPENDED)

    response = await assign_role(officer, member, "chapter_officer")

    assert get_error(response) == (409, "member_suspended")


async def test_last_state_officer_cannot_step_down(officer):
    assert get_error(await assign_role(officer, officer, "member")) == (409, "last_state_officer")


async def test_state_officer_steps_down_after_naming_a_successor(officer, member):
    await assign_role(officer, member, "state_officer")

    await assign_role(officer, officer, "member")

    assert (await get_role(officer), await get_role(member)) == ("member", "state_officer")


async def test_two_officers_who_demote_each_other_at_once_leave_one(
    factory, officer, second_officer
):
    responses = await asyncio.gather(
        assign_role(officer, second_officer, "member"),
        assign_role(second_officer, officer, "member"),
    )

    assert sorted(response.status_code for response in responses) == [200, 403]
    assert len(await factory.list_rows(Profile, IS_STATE_OFFICER)) == 1


async def test_two_officers_who_step_down_at_once_leave_one(factory, officer, second_officer):
    await asyncio.gather(
        assign_role(officer, officer, "member"),
        assign_role(second_officer, second_officer, "member"),
    )

    assert len(await factory.list_rows(Profile, IS_STATE_OFFICER)) == 1


async def test_two_officers_who_suspend_each_other_at_once_leave_one(
    factory, officer, second_officer
):
    await asyncio.gather(
        officer.post(f"/roster/members/{second_officer.id}/suspend", json={"reason": "Spam"}),
        second_officer.post(f"/roster/members/{officer.id}/suspend", json={"reason": "Spam"}),
    )

    assert len(await factory.list_rows(Profile, IS_STATE_OFFICER)) == 1


async def test_demoted_state_officer_leaves_other_chapters_channels(
    officer, second_officer, member
):
    channel = await member.find_channel("chapter")
    await join_channel(officer, channel)

    await assign_role(second_officer, officer, "member")

    assert get_error(await officer.get(f"/channels/{channel['id']}/messages")) == (404, "not_found")
