from datetime import timedelta
from uuid import UUID, uuid4

import pytest
import time_machine

from rostrum.clock import get_current_time
from rostrum.jobs import run_job
from rostrum.members.models import Status
from rostrum.moderation.models import ReportCase, TargetType
from rostrum.notifications import delivery, inbox
from rostrum.notifications.models import NotificationKind
from tests.support.clients import get_error

DIRECT_MESSAGE = NotificationKind.DIRECT_MESSAGE


async def list_values(client, field="subject", **params):
    return [item[field] for item in await client.list_items("/notifications", **params)]


async def count_unread(client):
    return (await client.get_json("/notifications/unread-count"))["count"]


async def hide_target(runtime, target_id):
    async with runtime.open_context() as context:
        case = ReportCase(target_type=TargetType.POST, target_id=target_id, hidden=True)
        context.session.add(case)


async def test_inbox_is_paged_newest_first(member, notify):
    for subject in ("first", "second", "third"):
        await notify(member, subject=subject)

    page = await member.get_json("/notifications", limit=2)

    assert [item["subject"] for item in page["items"]] == ["third", "second"]
    assert await list_values(member, cursor=page["nextCursor"]) == ["first"]


async def test_row_names_its_actor_and_channel(member, president, notify):
    channel = await member.find_channel("chapter")
    await notify(member, NotificationKind.MENTION, president, channel_id=UUID(channel["id"]))

    [item] = await member.list_items("/notifications")

    assert (item["actor"]["name"], item["channelName"]) == ("Maya Okafor", channel["name"])


async def test_query_count_does_not_grow_with_the_inbox(member, president, notify, count_queries):
    for _ in range(5):
        await notify(member, actor=president)

    assert await count_queries(member.get("/notifications")) == 2


async def test_actor_is_not_notified(member, notify):
    await notify(member, actor=member)

    assert await list_values(member) == []


async def test_applicant_has_no_inbox(factory):
    applicant = await factory.create_member(status=Status.PENDING)

    assert get_error(await applicant.get("/notifications")) == (403, "inactive_account")


async def test_unread_count_stops_at_its_limit(member, notify, monkeypatch):
    monkeypatch.setattr(inbox, "MAX_UNREAD_COUNT", 2)
    for _ in range(3):
        await notify(member)

    assert await count_unread(member) == 2


async def test_marking_one_row_leaves_the_others_unread(member, notify):
    await notify(member, subject="older")
    await notify(member, subject="newer")

    await member.post(f"/notifications/{(await list_values(member, 'id'))[0]}/read")

    assert await list_values(member, unread=True) == ["older"]


async def test_marking_by_reference_leaves_the_others_unread(member, notify):
    ref_id = await notify(member, subject="opened")
    await notify(member, subject="other")

    await member.post("/notifications/read", params={"ref": str(ref_id)})

    assert await list_values(member, unread=True) == ["other"]


async def test_row_of_another_member_cannot_be_marked(member, president, notify):
    await notify(member)
    [notification_id] = await list_values(member, "id")

    response = await president.post(f"/notifications/{notification_id}/read")

    assert get_error(response) == (404, "not_found")


async def test_marking_all_read_affects_only_the_caller(member, president, notify):
    await notify(member)
    await notify(president)

    await president.post("/notifications/read")

    assert [await count_unread(president), await count_unread(member)] == [0, 1]


async def test_reading_refreshes_the_other_device(factory, member, notify):
    await notify(member)
    socket = await (await factory.log_in_again(member)).connect_socket()

    await member.post("/notifications/read")

    assert (await socket.wait_for_event("invalidate"))["resources"] == ["notifications"]


async def test_direct_messages_of_one_conversation_share_a_row(member, notify):
    channel_id = await notify(member, DIRECT_MESSAGE, subject="Hello")
    await notify(member, subject="News")
    await notify(member, DIRECT_MESSAGE, ref_id=channel_id, subject="Are you there?")

    assert await list_values(member) == ["Are you there?", "News"]
    assert await list_values(member, "itemCount") == [2, 1]


async def test_shared_row_counts_from_one_after_it_was_read(member, notify):
    channel_id = await notify(member, DIRECT_MESSAGE)
    await member.post("/notifications/read")

    await notify(member, DIRECT_MESSAGE, ref_id=channel_id)

    assert await list_values(member, "itemCount", unread=True) == [1]


async def test_reading_a_channel_marks_only_its_rows(runtime, member, notify):
    channel_id = UUID((await member.find_channel("chapter"))["id"])
    await notify(member, NotificationKind.MENTION, channel_id=channel_id)
    await notify(member, subject="News")

    async with runtime.open_context() as context:
        await delivery.mark_channel_notifications_read(context, member.uuid, channel_id)

    assert await list_values(member, unread=True) == ["News"]


async def test_erased_excerpt_keeps_the_shared_row(runtime, member, notify):
    message_id = uuid4()
    await notify(member, DIRECT_MESSAGE, subject="Secret", source_id=message_id)

    async with runtime.open_context() as context:
        await delivery.replace_excerpt(context, message_id)

    assert await list_values(member) == [""]


@pytest.mark.parametrize("column", ["ref_id", "source_id"])
async def test_rows_about_deleted_content_are_deleted(runtime, member, notify, column):
    content_id = uuid4()
    await notify(member, subject="Deleted", **{column: content_id})
    await notify(member, subject="Other")

    async with runtime.open_context() as context:
        await delivery.delete_notifications(context, content_id)

    assert await list_values(member) == ["Other"]


async def test_row_about_hidden_content_is_neither_listed_nor_counted(runtime, member, notify):
    await hide_target(runtime, await notify(member))

    assert (await list_values(member), await count_unread(member)) == ([], 0)


async def test_excerpt_of_hidden_content_is_blank(runtime, member, notify):
    comment_id = uuid4()
    await notify(member, NotificationKind.POST_COMMENT, subject="Abuse", source_id=comment_id)

    await hide_target(runtime, comment_id)

    assert await list_values(member) == [""]


async def test_rows_are_deleted_after_90_days(runtime, member, notify):
    with time_machine.travel(get_current_time() - timedelta(days=91)):
        await notify(member, subject="Old")
    await notify(member, subject="Recent")

    await run_job(runtime, inbox.delete_old_notifications)

    assert await list_values(member) == ["Recent"]
