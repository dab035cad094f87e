import asyncio
from uuid import uuid4

import pytest

from rostrum.audit.models import AuditEntry
from rostrum.members.models import Role
from rostrum.moderation.models import Report
from tests.support.clients import get_error
from tests.support.messages import connect_participant
from tests.support.reports import (
    MARKER,
    TARGET_TYPES,
    create_post,
    create_report,
    create_target,
    decide_case,
    decide_only_case,
    get_only_case,
    post_report,
)
from tests.support.uploads import upload_image


async def list_notifications(client, notification_type):
    notifications = await client.list_items("/notifications")
    return [item for item in notifications if item["type"] == notification_type]


@pytest.mark.parametrize("target_type", TARGET_TYPES)
async def test_unknown_target_is_not_found(member, target_type):
    response = await post_report(member, {"targetType": target_type, "targetId": str(uuid4())})

    assert get_error(response) == (404, "not_found")


async def test_message_of_another_chapter_cannot_be_reported(factory, author, member):
    outsider = await factory.create_member(await factory.create_chapter())
    target = await create_target("message", author, member)

    assert get_error(await post_report(outsider, target)) == (404, "not_found")


async def test_own_content_cannot_be_reported(author, post):
    assert get_error(await post_report(author, post)) == (403, "own_content")


async def test_note_of_501_characters_is_refused(member, post):
    assert get_error(await post_report(member, post, note="x" * 501)) == (422, "invalid_input")


async def test_report_past_the_hourly_limit_is_refused(member, post):
    for _ in range(30):
        await create_report(member, post)

    assert get_error(await post_report(member, post)) == (429, "rate_limited")


async def test_member_cannot_read_the_queue(member):
    assert get_error(await member.get("/report-cases")) == (403, "forbidden")


async def test_case_goes_to_the_reported_members_chapter(factory, president, post):
    other_chapter = await factory.create_chapter()
    other_president = await factory.create_member(other_chapter, role=Role.CHAPTER_PRESIDENT)

    await create_report(other_president, post)

    assert await president.get_json("/report-cases/count") == {"count": 1}
    assert await other_president.get_json("/report-cases/count") == {"count": 0}


async def test_leader_of_another_chapter_cannot_decide(factory, officer, member, post):
    outsider = await factory.create_member(await factory.create_chapter(), role="chapter_officer")
    await create_report(member, post)

    response = await decide_case(outsider, await get_only_case(officer), "dismiss")

    assert get_error(response) == (404, "not_found")


async def test_case_about_a_leader_goes_only_to_state_officers(factory, officer, president, member):
    leader = await factory.create_member(role=Role.CHAPTER_OFFICER)

    await create_report(member, await create_post(leader))

    assert await president.list_items("/report-cases") == []
    assert (await get_only_case(officer))["subject"]["id"] == leader.id


async def test_case_about_a_dm_goes_only_to_state_officers(officer, president, author, member):
    channel = await author.post_json("/direct-messages", {"profileId": member.id})
    message = await (await connect_participant(author, channel["id"])).send_message(MARKER)

    await create_report(member, {"targetType": "message", "targetId": message["id"]})

    assert await president.list_items("/report-cases") == []
    assert (await get_only_case(officer))["content"]["text"] == MARKER


async def test_promoted_member_cannot_read_their_own_case(officer, author, member, post):
    await create_report(member, post)

    response = await officer.put(
        f"/roster/members/{author.id}/role", json={"role": "chapter_officer"}
    )

    response.raise_for_status()
    assert await author.list_items("/report-cases") == []


async def test_state_officer_cannot_read_their_own_case(factory, officer, member):
    await factory.create_member(role=Role.STATE_OFFICER)

    await create_report(member, await create_post(officer))

    assert await officer.list_items("/report-cases") == []


async def test_sole_state_officer_reads_their_own_case_without_reporters(officer, member):
    await create_report(member, await create_post(officer))

    case = await get_only_case(officer)
    [report] = await officer.list_items(f"/report-cases/{case['id']}/reports")

    assert report["reporter"] is None


async def test_sole_state_officer_cannot_suspend_themselves(officer, member):
    await create_report(member, await create_post(officer))

    response = await decide_case(officer, await get_only_case(officer), "suspend", reason="Spam")

    assert get_error(response) == (403, "forbidden")


async def test_new_case_notifies_only_the_chapters_leaders(officer, president, member, post):
    await create_report(member, post)

    [notification] = await list_notifications(president, "new_report")
    assert (notification["actor"], await list_notifications(officer, "new_report")) == (None, [])


async def test_state_officers_are_notified_for_a_chapter_without_leaders(officer, member, post):
    await create_report(member, post)

    assert len(await list_notifications(officer, "new_report")) == 1


async def test_copy_outlives_an_edit(president, author, member, post):
    await create_report(member, post)

    (await author.put(f"/posts/{post['targetId']}", json={"text": "Sorry"})).raise_for_status()

    assert (await get_only_case(president))["content"]["text"] == MARKER


async def test_copy_shows_mentions_by_name(president, author, member):
    await create_report(member, await create_target("message", author, member))

    assert (await get_only_case(president))["content"]["text"] == f"@Sam Delgado {MARKER}"


async def test_case_of_a_deleted_target_can_be_decided(president, author, member, post):
    await create_report(member, post)
    await author.delete(f"/posts/{post['targetId']}")

    assert (await decide_only_case(president, "remove"))["status"] == "actioned"


async def test_suspension_shows_its_reason_to_the_author(president, author, member, post):
    await create_report(member, post)

    await decide_only_case(president, "suspend", reason="Selling essays")

    profile = await author.get_json("/me")
    assert (profile["status"], profile["statusReason"]) == ("suspended", "Selling essays")


async def test_suspension_needs_a_reason(president, member, post):
    await create_report(member, post)

    response = await decide_case(president, await get_only_case(president), "suspend")

    assert get_error(response) == (422, "invalid_input")


async def test_escalated_case_is_left_to_state_officers(officer, president, member, post):
    await create_report(member, post)

    case = await decide_only_case(president, "escalate")

    assert get_error(await decide_case(president, case, "dismiss")) == (409, "report_decided")
    assert (await decide_only_case(officer, "dismiss"))["status"] == "dismissed"


@pytest.mark.parametrize(
    ("action", "status"),
    [("remove", "actioned"), ("dismiss", "dismissed"), ("escalate", "escalated")],
)
async def test_reporter_is_told_the_outcome(president, member, post, action, status):
    await create_report(member, post)

    await decide_only_case(president, action)

    [notification] = await list_notifications(member, "report_outcome")
    [report] = await member.list_items("/me/reports")
    assert (notification["subject"], report["status"]) == (status, status)


async def test_decision_is_audited(factory, president, author, member, post):
    await create_report(member, post)

    await decide_only_case(president, "dismiss")

    [entry] = await factory.list_rows(AuditEntry, AuditEntry.action == "report_dismissed")
    assert (entry.actor_id, entry.subject_id) == (president.uuid, author.uuid)


async def test_simultaneous_decisions_have_one_outcome(officer, president, member, post):
    await create_report(member, post)
    case, _ = await asyncio.gather(get_only_case(president), get_only_case(officer))

    responses = await asyncio.gather(
        decide_case(president, case, "dismiss"), decide_case(officer, case, "remove")
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_case_counts_the_subjects_upheld_cases(president, author, member, post):
    await create_report(member, post)
    await decide_only_case(president, "remove")

    await create_report(member, await create_post(author))

    assert (await get_only_case(president))["upheldCaseCount"] == 1


async def test_queue_query_count_does_not_grow(president, author, member, count_queries):
    # The message has a mention, so both pages include the one query for mentioned names.
    await create_report(member, await create_target("message", author, member))
    initial_count = await count_queries(president.get("/report-cases"))
    for target_type in TARGET_TYPES:
        await create_report(member, await create_target(target_type, author, member))

    assert await count_queries(president.get("/report-cases")) == initial_count


async def test_account_deletion_erases_the_copy_of_the_profile(president, author, member):
    await author.patch("/me", json={"avatarId": await upload_image(author)})
    await create_report(member, await create_target("profile", author, member))

    (await author.delete("/me")).raise_for_status()

    case = await get_only_case(president)
    assert (case["subject"], case["content"]) == (None, {"title": "", "text": "", "images": []})


async def test_account_deletion_removes_the_name_and_email_from_reports(factory, author, member):
    target = await create_post(author, f"Essays: write to {author.profile['email']}")
    await create_report(member, target, note="CYRUS MALHOTRA again")

    (await author.delete("/me")).raise_for_status()

    [report] = await factory.list_rows(Report)
    assert report.copy_text == "Essays: write to Former member"
    assert report.note == "Former member again"
