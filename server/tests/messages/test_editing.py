from datetime import timedelta

import time_machine

from rostrum.audit.models import AuditEntry
from rostrum.clock import get_current_time
from tests.support.messages import connect_participant, create_image, file_report


async def test_edit_reaches_other_members(sender, reader, message):
    await sender.change_message("message.edit", message, text="Edited")

    updated = (await reader.socket.wait_for_event("message.updated"))["message"]

    assert (updated["text"], updated["revision"]) == ("Edited", 2)


async def test_edit_is_accepted_within_15_minutes(sender, message):
    with time_machine.travel(get_current_time() + timedelta(minutes=14)):
        reply = await sender.change_message("message.edit", message, text="Edited")

    assert reply["result"]["editedAt"] is not None


async def test_edit_is_refused_after_15_minutes(sender, message):
    with time_machine.travel(get_current_time() + timedelta(minutes=15, seconds=1)):
        reply = await sender.change_message("message.edit", message, text="Edited")

    assert reply["code"] == "edit_window_closed"


async def test_moderator_cannot_edit_the_message_of_a_member(moderator, message):
    reply = await moderator.change_message("message.edit", message, text="Edited")

    assert reply["code"] == "forbidden"


async def test_edit_cannot_empty_a_text_message(sender, message):
    reply = await sender.change_message("message.edit", message, text=" ")

    assert reply["code"] == "message_empty"


async def test_edit_cannot_restore_a_deleted_message(sender, message):
    await sender.change_message("message.delete", message)

    reply = await sender.change_message("message.edit", message, text="Edited")

    assert reply["code"] == "message_unavailable"


async def test_hidden_message_cannot_be_edited(runtime, sender, reader, message):
    await file_report(runtime, reader.client, message, hidden=True)

    reply = await sender.change_message("message.edit", message, text="Edited")

    assert reply["code"] == "message_unavailable"


async def test_deletion_erases_the_content(runtime, sender):
    message = await sender.send_message(imageId=await create_image(runtime, sender.client))
    await sender.change_message("react", message, emoji="🎉")

    await sender.change_message("message.delete", message)

    (stored,) = (await sender.get_page())["items"]
    content = [stored[name] for name in ("deleted", "text", "image", "reactions")]
    assert content == [True, "", None, []]


async def test_member_cannot_delete_the_message_of_another(reader, message):
    assert (await reader.change_message("message.delete", message))["code"] == "forbidden"


async def test_message_of_another_chapter_is_not_found(outsider, message):
    assert (await outsider.change_message("message.delete", message))["code"] == "not_found"


async def test_deletion_by_a_moderator_is_audited(factory, sender, moderator, message):
    await moderator.change_message("message.delete", message)

    entries = await factory.list_rows(AuditEntry, AuditEntry.action == "message_deleted")

    assert [entry.subject_id for entry in entries] == [sender.client.uuid]


async def test_chapter_leader_does_not_moderate_the_statewide_channel(member, president):
    channel_id = (await member.find_channel("statewide"))["id"]
    message = await (await connect_participant(member, channel_id)).send_message()
    leader = await connect_participant(president, channel_id)

    assert (await leader.change_message("message.delete", message))["code"] == "forbidden"


async def test_pins_list_the_latest_pin_first(sender, moderator):
    first, second = await sender.send_messages(2)

    await moderator.change_message("message.pin", second, pinned=True)
    await moderator.change_message("message.pin", first, pinned=True)

    assert await sender.list_texts("pins") == ["1", "2"]


async def test_unpinned_message_leaves_the_pins(moderator, message):
    await moderator.change_message("message.pin", message, pinned=True)

    await moderator.change_message("message.pin", message, pinned=False)

    assert await moderator.list_texts("pins") == []


async def test_deleted_message_leaves_the_pins(sender, moderator, message):
    await moderator.change_message("message.pin", message, pinned=True)

    await sender.change_message("message.delete", message)

    assert await moderator.list_texts("pins") == []


async def test_member_cannot_pin_in_a_channel(sender, message):
    assert (await sender.change_message("message.pin", message, pinned=True))["code"] == "forbidden"
