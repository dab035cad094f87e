import asyncio

import pytest

from rostrum.audit.models import AuditEntry
from rostrum.members.models import Profile, Role, Status
from rostrum.notifications.models import Notification
from tests.support.clients import get_error


@pytest.fixture
async def applicant(factory):
    return await factory.create_member(name="Jordan Reyes", status=Status.PENDING)


def approve_applicant(leader, applicant):
    return leader.post(f"/profiles/{applicant.id}/approve")


def reject_applicant(leader, applicant, reason="Not enrolled here"):
    return leader.post(f"/profiles/{applicant.id}/reject", json={"reason": reason})


async def test_approval_joins_the_chapter_and_statewide_channels(president, applicant):
    await approve_applicant(president, applicant)

    names = {channel["name"] for channel in await applicant.list_items("/channels")}
    assert names == {"alder-general", "state-board", "the-commons"}


async def test_approval_sends_a_push(runtime, president, applicant):
    await applicant.put("/me/push-token", json={"token": applicant.id, "platform": "ios"})

    await approve_applicant(president, applicant)

    await runtime.wait_for_background_tasks()
    [payload] = runtime.services.push_sender.take_payloads(applicant.id)
    assert payload.notification_type == "application_approved"


async def test_approval_sends_an_email(factory, president, applicant):
    await approve_applicant(president, applicant)

    [body] = await factory.list_emails(applicant.profile["email"])
    assert "Alder State approved your application" in body


async def test_approval_is_audited(factory, president, applicant):
    await approve_applicant(president, applicant)

    [entry] = await factory.list_rows(AuditEntry)
    assert (entry.actor_id, entry.subject_id) == (president.uuid, applicant.uuid)


async def test_leader_of_another_chapter_cannot_approve(factory, applicant):
    leader = await factory.create_member(await factory.create_chapter(), role=Role.CHAPTER_OFFICER)

    assert get_error(await approve_applicant(leader, applicant)) == (404, "not_found")


async def test_member_cannot_approve(member, applicant):
    assert get_error(await approve_applicant(member, applicant)) == (403, "forbidden")


async def test_state_officer_approves_for_any_chapter(officer, applicant):
    assert (await approve_applicant(officer, applicant)).json()["status"] == "active"


async def test_rejection_requires_a_reason(president, applicant):
    assert get_error(await reject_applicant(president, applicant, " ")) == (422, "invalid_input")


async def test_rejected_applicant_sees_the_reason(president, applicant):
    await reject_applicant(president, applicant)

    assert (await applicant.get_json("/me"))["statusReason"] == "Not enrolled here"


async def test_concurrent_approval_and_rejection_give_one_outcome(
    factory, president, officer, applicant
):
    responses = await asyncio.gather(
        approve_applicant(president, applicant), reject_applicant(officer, applicant)
    )

    notifications = await factory.list_rows(Notification, Notification.profile_id == applicant.uuid)
    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len(notifications) == 1


async def test_bulk_approval_skips_decided_applicants(factory, president, applicant):
    rejected = await factory.create_member(status=Status.REJECTED)

    result = await president.post_json(
        "/applicants/approve", {"profileIds": [applicant.id, rejected.id]}
    )

    assert result["approvedIds"] == [applicant.id]


async def test_leader_is_notified_of_a_new_applicant(factory, president):
    socket = await president.connect_socket()

    await factory.create_member(name="Hana Sato", status=Status.PENDING)

    event = await socket.wait_for_event("notification")
    assert (event["notificationType"], event["actorName"]) == ("new_applicant", "Hana Sato")


async def test_applicants_are_paged_oldest_first(factory, president, applicant):
    later_applicant = await factory.create_member(status=Status.PENDING)

    first_page = await president.get_json("/applicants", limit=1)
    second_page = await president.get_json("/applicants", cursor=first_page["nextCursor"])

    ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert ids == [applicant.id, later_applicant.id]


async def test_rejected_applicant_applies_to_another_chapter(factory):
    rejected = await factory.create_member(status=Status.REJECTED)
    other_chapter = await factory.create_chapter()

    profile = await rejected.post_json("/me/application", {"chapterId": str(other_chapter.id)})

    assert (profile["status"], profile["chapterId"]) == ("pending", str(other_chapter.id))


async def test_cancelling_frees_the_email(factory, applicant):
    await applicant.delete("/me/application")

    assert not await factory.list_rows(Profile, Profile.email == applicant.profile["email"])


async def test_cancelling_after_approval_keeps_the_account(member):
    assert get_error(await member.delete("/me/application")) == (409, "application_decided")
