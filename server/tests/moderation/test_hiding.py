"""Reads everything that a member can open, and looks for the reported text in it."""

import asyncio

import pytest

from tests.support.messages import connect_participant
from tests.support.reports import (
    MARKER,
    TARGET_TYPES,
    create_post,
    create_report,
    create_target,
    decide_only_case,
    get_only_case,
    report_three_times,
)
from tests.support.uploads import upload_image


async def list_exposing_paths(reader, author, target):
    """Return the paths whose response to `reader` contains `MARKER`."""
    target_id = target["targetId"]
    channel_id = (await reader.find_channel("chapter"))["id"]
    own_posts = await reader.list_items("/posts", scope="profile", authorId=reader.id)
    threads = await reader.list_items("/forum/threads")
    paths = [
        "/channels",
        f"/channels/{channel_id}/messages",
        f"/channels/{channel_id}/pins",
        f"/messages?query={MARKER}",
        f"/messages/{target_id}",
        "/notifications",
        "/me/reports",
        f"/posts?scope=profile&authorId={author.id}",
        f"/posts/{target_id}",
        *(f"/posts/{post['id']}/comments" for post in own_posts),
        "/forum/threads",
        f"/forum/threads?query={MARKER}",
        f"/forum/threads/{target_id}",
        *(f"/forum/threads/{thread['id']}/replies" for thread in threads),
        "/profiles",
        f"/profiles/{author.id}",
    ]
    return [path for path in paths if MARKER in (await reader.get(path)).text]


@pytest.fixture(params=TARGET_TYPES)
async def target(request, author, member):
    return await create_target(request.param, author, member)


@pytest.mark.parametrize("target", ["post", "comment", "thread", "reply", "profile"], indirect=True)
async def test_report_hides_the_target_from_the_reporter(author, member, target):
    await create_report(member, target)

    assert await list_exposing_paths(member, author, target) == []


@pytest.mark.parametrize("target", ["message"], indirect=True)
async def test_reported_message_reaches_the_reporter_only_with_a_flag(author, member, target):
    """A message is the same for every reader, so the app withholds it by the viewer's state."""
    await create_report(member, target)

    for path in await list_exposing_paths(member, author, target):
        [state] = (await member.get_json(path))["viewerStates"]
        assert (state["messageId"], state["reported"]) == (target["targetId"], True)


async def test_two_reports_leave_the_target_visible_to_others(factory, author, member, target):
    for _ in range(2):
        await create_report(await factory.create_member(), target)

    assert await list_exposing_paths(member, author, target) != []


async def test_three_reports_hide_the_target_from_a_fourth_member(factory, author, member, target):
    await report_three_times(factory, target)

    assert await list_exposing_paths(member, author, target) == []


async def test_dismissal_restores_the_target(factory, president, author, member, target):
    initial_paths = await list_exposing_paths(member, author, target)
    for reporter in (member, await factory.create_member(), await factory.create_member()):
        await create_report(reporter, target)

    await decide_only_case(president, "dismiss")

    assert await list_exposing_paths(member, author, target) == initial_paths


async def test_removal_erases_the_target(president, author, member, target):
    await create_report(member, target)

    await decide_only_case(president, "remove")

    assert await list_exposing_paths(member, author, target) == []


async def test_queue_keeps_the_copy_after_removal(president, member, target):
    await create_report(member, target)

    case = await decide_only_case(president, "remove")

    assert MARKER in case["content"]["text"]


async def test_escalation_keeps_the_target_hidden(factory, president, member, post):
    await report_three_times(factory, post)

    await decide_only_case(president, "escalate")

    assert (await member.get(f"/posts/{post['targetId']}")).status_code == 404


async def test_hidden_message_leaves_the_quotes_of_it(factory, author, member):
    target = await create_target("message", author, member)
    participant = await connect_participant(member)
    reply = await participant.send_message("Really?", replyToId=target["targetId"])

    await report_three_times(factory, target)

    assert MARKER not in (await member.get(f"/messages/{reply['id']}")).text


async def test_hidden_message_is_withdrawn_from_open_conversations(factory, author, member):
    target = await create_target("message", author, member)
    socket = await member.connect_socket()

    await report_three_times(factory, target)

    event = await socket.take_event(lambda event: event.get("message", {}).get("hidden"))
    assert event["message"]["text"] == ""


async def test_hidden_post_refreshes_open_feeds(factory, member, post):
    socket = await member.connect_socket()

    await report_three_times(factory, post)

    event = await socket.take_event(lambda event: "comments" in event.get("resources", []))
    assert "posts" in event["resources"]


async def test_hidden_image_is_served_only_for_review(factory, president, author, member):
    target = await create_post(author, imageId=await upload_image(author))
    image_url = (await member.get_json(f"/posts/{target['targetId']}"))["image"]["url"]

    await report_three_times(factory, target)

    [copy] = (await get_only_case(president))["content"]["images"]
    responses = [await member.get(image_url), await president.get(copy["url"])]
    assert [response.status_code for response in responses] == [404, 200]


async def test_owner_of_a_hidden_profile_keeps_access(factory, author, member):
    await report_three_times(factory, await create_target("profile", author, member))

    assert (await author.get(f"/profiles/{author.id}")).status_code == 200


async def test_dismissed_reports_stop_counting(factory, president, member, post):
    await report_three_times(factory, post)
    await decide_only_case(president, "dismiss")

    await create_report(await factory.create_member(), post)

    assert (await member.get(f"/posts/{post['targetId']}")).status_code == 200


async def test_one_member_reporting_three_times_counts_once(president, member, post):
    await asyncio.gather(*(create_report(member, post) for _ in range(3)))

    assert (await get_only_case(president))["reportCount"] == 1


async def test_three_simultaneous_reports_hide_the_target(factory, president, post):
    reporters = [await factory.create_member() for _ in range(3)]
    await asyncio.gather(*(reporter.get("/me") for reporter in reporters))

    await asyncio.gather(*(create_report(reporter, post) for reporter in reporters))

    assert (await get_only_case(president))["hidden"]


async def test_hidden_profile_leaves_the_directory(factory, author, member):
    await report_three_times(factory, await create_target("profile", author, member))

    assert await member.list_items("/profiles", query="cyrus") == []


async def test_hidden_message_leaves_the_shared_images(factory, author, member):
    participant = await connect_participant(author)
    message = await participant.send_message(MARKER, imageId=await upload_image(author))

    await report_three_times(factory, {"targetType": "message", "targetId": message["id"]})

    assert await member.list_items(f"/channels/{message['channelId']}/images") == []


async def test_hidden_message_loses_its_link_preview(factory, author, member):
    participant = await connect_participant(author)
    message = await participant.send_message("https://campusvotes.example/checklist")
    await participant.socket.take_event(lambda event: event.get("message", {}).get("linkPreview"))

    await report_three_times(factory, {"targetType": "message", "targetId": message["id"]})

    assert "campusvotes" not in (await member.get(f"/messages/{message['id']}")).text
