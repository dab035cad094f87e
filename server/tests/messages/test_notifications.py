import pytest
from sqlalchemy import update

from dev.app import create_dev_app
from dev.fakes import FakeMailer
from rostrum.chat.models import ChannelMember
from rostrum.notifications.models import Notification
from tests.support.channels import block_member, create_group, open_dm
from tests.support.server import run_server


@pytest.fixture
def list_notifications(factory):
    async def list_chat_notifications(participant, field_name="type"):
        rows = await factory.list_rows(
            Notification,
            Notification.profile_id == participant.client.uuid,
            Notification.channel_id.is_not(None),
        )
        return [getattr(row, field_name) for row in rows]

    return list_chat_notifications


@pytest.fixture
async def group(sender, reader, moderator):
    """`sender`, in a group with `reader` and `moderator`."""
    return sender.switch_channel(await create_group(sender.client, reader.client, moderator.client))


async def mute_channels(runtime, participant):
    is_own_row = ChannelMember.profile_id == participant.client.uuid
    async with runtime.open_context() as context:
        await context.session.execute(update(ChannelMember).where(is_own_row).values(muted=True))


async def test_plain_channel_message_creates_no_notification(list_notifications, reader, message):
    assert await list_notifications(reader) == []


async def test_mention_passes_a_mute(runtime, list_notifications, sender, reader):
    await mute_channels(runtime, reader)

    await sender.send_message(f"<@{reader.client.id}> hello")

    assert await list_notifications(reader) == ["mention"]


async def test_mention_outside_the_channel_creates_no_notification(
    list_notifications, sender, outsider
):
    await sender.send_message(f"<@{outsider.client.id}> hello")

    assert await list_notifications(outsider) == []


async def test_block_stops_a_mention(list_notifications, sender, reader):
    await block_member(reader.client, sender.client)

    await sender.send_message(f"<@{reader.client.id}> hello")

    assert await list_notifications(reader) == []


async def test_reply_notifies_the_quoted_member(list_notifications, sender, reader, message):
    await reader.send_message("Hi", replyToId=message["id"])

    assert await list_notifications(sender) == ["reply"]


async def test_reply_with_a_mention_notifies_once(list_notifications, sender, reader, message):
    await reader.send_message(f"<@{sender.client.id}> hi", replyToId=message["id"])

    assert await list_notifications(sender) == ["mention"]


async def test_group_message_skips_a_muted_member(
    runtime, list_notifications, group, reader, moderator
):
    await mute_channels(runtime, reader)

    await group.send_message()

    types = [await list_notifications(participant) for participant in (group, reader, moderator)]
    assert types == [[], [], ["direct_message"]]


async def test_mention_in_a_group_notifies_once(list_notifications, group, reader):
    await group.send_message(f"<@{reader.client.id}> hello")

    assert await list_notifications(reader) == ["mention"]


async def test_resend_to_a_restarted_server_notifies_once(
    settings, list_notifications, sender, reader
):
    text = f"<@{reader.client.id}> hello"
    await sender.send_message(text, clientId="retry")

    async with run_server(create_dev_app(settings, FakeMailer())) as restarted_server:
        socket = await sender.client.connect_socket(restarted_server.url)
        await socket.send_message(sender.channel_id, text, clientId="retry")

    assert (await reader.list_texts(), await list_notifications(reader)) == ([text], ["mention"])


async def test_edit_replaces_the_excerpt(list_notifications, sender, reader):
    message = await sender.send_message(f"<@{reader.client.id}> hello")

    await sender.change_message("message.edit", message, text="goodbye")

    assert await list_notifications(reader, "subject") == ["goodbye"]


async def list_inbox_subjects(participant):
    items = await participant.client.list_items("/notifications")
    return [item["subject"] for item in items if item["channelId"]]


async def test_inbox_names_the_mentioned_members(sender, reader):
    name = (await reader.client.get_json("/me"))["name"]

    await sender.send_message(f"Ask\n<@{reader.client.id}> first")

    assert await list_inbox_subjects(reader) == [f"Ask @{name} first"]


async def test_alert_names_the_mentioned_members(sender, reader):
    name = (await reader.client.get_json("/me"))["name"]

    await sender.send_message(f"Ask <@{reader.client.id}> first")

    assert (await reader.socket.wait_for_event("notification"))["subject"] == f"Ask @{name} first"


async def test_excerpt_does_not_end_within_a_mention(sender, reader):
    await sender.send_message(f"{'a' * 180} <@{reader.client.id}>")

    assert await list_inbox_subjects(reader) == [f"{'a' * 180} …"]


async def test_former_group_member_cannot_read_an_edit_in_the_inbox(group, reader):
    message = await group.send_message()
    await group.client.delete(f"/groups/{group.channel_id}/members/{reader.client.id}")

    await group.change_message("message.edit", message, text="Private")

    assert await list_inbox_subjects(reader) == []


async def test_deletion_removes_a_mention(list_notifications, sender, reader):
    message = await sender.send_message(f"<@{reader.client.id}> hello")

    await sender.change_message("message.delete", message)

    assert await list_notifications(reader) == []


async def test_deletion_erases_the_excerpt_of_a_shared_row(list_notifications, group, reader):
    _, second = await group.send_messages(2)

    await group.change_message("message.delete", second)

    assert await list_notifications(reader, "subject") == [""]


async def test_reading_the_channel_marks_its_notifications_read(list_notifications, sender, reader):
    await sender.send_message(f"<@{reader.client.id}> hello")

    await reader.socket.send_event("read", channelId=reader.channel_id, sequence=1)

    assert await list_notifications(reader, "read") == [True]


async def test_messages_and_mentions_in_a_dm_share_one_row(list_notifications, sender, reader):
    dm = sender.switch_channel(await open_dm(sender.client, reader.client))

    await dm.send_message()
    await dm.send_message(f"<@{reader.client.id}> hello")

    assert await list_notifications(reader, "item_count") == [2]
