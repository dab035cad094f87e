import asyncio

from rostrum.friends import block_list
from rostrum.friends.models import Friendship
from rostrum.members.models import Status
from tests.support.channels import block_member, list_names
from tests.support.clients import get_error


async def test_blocking_twice_lists_the_member_once(member, president):
    await block_member(member, president)
    await block_member(member, president)

    assert await list_names(member, "/blocks") == ["Maya Okafor"]


async def test_blocked_ids_match_the_list(member, president):
    await block_member(member, president)

    assert await member.get_json("/blocked-profile-ids") == {"ids": [president.id]}


async def test_block_is_not_disclosed_to_the_blocked_member(member, president):
    profile_before = await president.get_json(f"/profiles/{member.id}")

    await block_member(member, president)

    assert await president.get_json(f"/profiles/{member.id}") == profile_before


async def test_blocked_member_cannot_lift_the_block(member, president):
    await block_member(member, president)

    await president.delete(f"/blocks/{member.id}")

    assert (await member.get_json(f"/profiles/{president.id}"))["blocked"]


async def test_block_ends_the_friendship(factory, member, president):
    await member.post(f"/friends/{president.id}")
    await president.post(f"/friends/{member.id}/accept")

    await block_member(member, president)

    assert await factory.list_rows(Friendship) == []


async def test_block_refuses_friend_requests_in_both_directions(member, president):
    await block_member(member, president)

    responses = [
        await member.post(f"/friends/{president.id}"),
        await president.post(f"/friends/{member.id}"),
    ]

    assert [get_error(response) for response in responses] == [(403, "cannot_add_friend")] * 2


async def test_request_simultaneous_with_a_block_does_not_survive(factory, member, president):
    await asyncio.gather(block_member(member, president), president.post(f"/friends/{member.id}"))

    assert await factory.list_rows(Friendship) == []


async def test_blocking_oneself_is_refused(member):
    assert get_error(await member.put(f"/blocks/{member.id}")) == (422, "own_profile")


async def test_blocking_does_not_reveal_an_applicant(factory, member):
    applicant = await factory.create_member(status=Status.PENDING)

    assert get_error(await member.put(f"/blocks/{applicant.id}")) == (404, "not_found")


async def test_full_block_list_refuses_another_member(monkeypatch, member, president, officer):
    monkeypatch.setattr(block_list, "MAX_BLOCK_COUNT", 1)
    await block_member(member, president)

    assert get_error(await member.put(f"/blocks/{officer.id}")) == (409, "block_list_full")


async def test_query_count_is_independent_of_list_length(factory, member, count_queries):
    initial_count = await count_queries(member.get("/blocks"))

    for _ in range(3):
        await block_member(member, await factory.create_member())

    assert await count_queries(member.get("/blocks")) == initial_count
