import pytest

from tests.support.clients import get_error
from tests.support.messages import create_image, file_report


def list_numbers(start, end):
    return [str(number) for number in range(start, end + 1)]


async def test_member_of_another_chapter_cannot_read_history(outsider, sender):
    response = await outsider.client.get(f"/channels/{sender.channel_id}/messages")

    assert get_error(response) == (404, "not_found")


async def test_member_of_another_chapter_cannot_read_one_message(outsider, message):
    assert get_error(await outsider.client.get(f"/messages/{message['id']}")) == (404, "not_found")


async def test_pages_cover_every_message_once(sender):
    await sender.send_messages(51)

    cursor = (await sender.get_page())["nextCursor"]

    assert await sender.list_texts(cursor=cursor) + await sender.list_texts() == list_numbers(1, 51)


async def test_page_after_a_sequence_continues_forwards(sender):
    await sender.send_messages(55)

    assert await sender.list_texts(after=2) == list_numbers(3, 52)


@pytest.mark.parametrize(("around", "start", "end"), [(30, 6, 55), (1, 1, 50), (60, 11, 60)])
async def test_page_around_a_sequence_is_full(sender, around, start, end):
    await sender.send_messages(60)

    assert await sender.list_texts(around=around) == list_numbers(start, end)


async def test_two_anchors_are_refused(sender):
    response = await sender.client.get(f"/channels/{sender.channel_id}/messages?after=1&around=1")

    assert get_error(response) == (422, "invalid_cursor")


async def test_page_includes_a_quoted_message_from_outside_it(sender, message):
    await sender.send_message("Reply", replyToId=message["id"])

    assert (await sender.get_page(after=1))["quotedMessages"] == [message]


async def test_page_includes_the_profiles_of_mentioned_members(sender, president):
    await sender.send_message(f"Hi <@{president.id}>")

    names = {profile["name"] for profile in (await sender.get_page())["profiles"]}

    assert names == {"Sam Delgado", "Maya Okafor"}


async def test_query_count_does_not_grow_with_the_page(runtime, count_queries, sender, message):
    path = f"/channels/{sender.channel_id}/messages"
    expected_count = await count_queries(sender.client.get(path))
    for _ in range(3):
        image_id = await create_image(runtime, sender.client)
        reply = await sender.send_message(imageId=image_id, replyToId=message["id"])
        await sender.change_message("react", reply, emoji="🎉")

    assert await count_queries(sender.client.get(path)) == expected_count


async def test_shared_images_are_newest_first(runtime, sender):
    await sender.send_message("First", imageId=await create_image(runtime, sender.client))
    await sender.send_message("No image")
    await sender.send_message("Second", imageId=await create_image(runtime, sender.client))

    assert await sender.list_texts("images") == ["Second", "First"]


async def test_report_marks_the_message_only_for_the_reporter(runtime, sender, reader, message):
    await file_report(runtime, reader.client, message)

    pages = [await participant.get_page() for participant in (reader, sender)]

    flags = [[state["reported"] for state in page["viewerStates"]] for page in pages]
    assert flags == [[True], []]


async def test_report_reaches_the_devices_of_the_reporter(runtime, reader, message):
    await file_report(runtime, reader.client, message)

    assert (await reader.socket.wait_for_event("message.viewer"))["state"]["reported"]


async def test_hidden_message_is_broadcast_without_content(runtime, sender, reader, message):
    await file_report(runtime, reader.client, message, hidden=True)

    updated = (await sender.socket.wait_for_event("message.updated"))["message"]

    assert (updated["hidden"], updated["text"]) == (True, "")


async def test_hidden_message_has_no_content_in_a_quote(runtime, sender, reader, message):
    await sender.send_message("Reply", replyToId=message["id"])

    await file_report(runtime, reader.client, message, hidden=True)

    assert (await sender.get_page(after=1))["quotedMessages"][0]["text"] == ""


async def test_reported_image_leaves_the_shared_images(runtime, sender, reader):
    message = await sender.send_message(imageId=await create_image(runtime, sender.client))

    await file_report(runtime, reader.client, message)

    assert await reader.list_texts("images") == []
