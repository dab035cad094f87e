import asyncio
from collections import Counter
from datetime import datetime
from uuid import uuid4

import pytest
from sqlalchemy import update

from rostrum.members.models import Profile, Status
from tests.support.clients import get_error
from tests.support.conventions import create_convention, format_time, refund_registration


@pytest.fixture
async def ticket(convention, member):
    return await convention.buy_ticket(member)


@pytest.fixture
async def volunteer(factory, officer, convention):
    volunteer = await factory.create_member(name="Priya Raman")
    await officer.put(f"{convention.path}/staff/{volunteer.id}")
    return volunteer


def build_offline_fields():
    return {"clientId": str(uuid4()), "admittedOfflineAt": format_time(minutes=-5)}


def undo_scan(convention, scan_id):
    return convention.officer.post_json(f"{convention.path}/scans/{scan_id}/undo")


async def test_paid_ticket_is_admitted(convention, ticket):
    scan = await convention.scan_code(ticket["id"])

    assert (scan["result"], scan["attendee"]["name"]) == ("admitted", "Sam Delgado")


async def test_second_scan_names_who_admitted_the_ticket(convention, ticket, volunteer):
    await convention.scan_code(ticket["id"], volunteer)

    scan = await convention.scan_code(ticket["id"])

    assert scan["result"] == "already_admitted"
    assert scan["attendee"]["admission"]["staffName"] == "Priya Raman"


async def test_reservation_is_unpaid(convention, member):
    registration = await convention.reserve_seat(member)

    assert (await convention.scan_code(registration["id"]))["result"] == "unpaid"


async def test_refunded_ticket_is_void(officer, convention, ticket):
    await refund_registration(officer, ticket)

    assert (await convention.scan_code(ticket["id"]))["result"] == "refunded"


async def test_suspended_holder_is_refused(runtime, convention, member, ticket):
    async with runtime.open_context() as context:
        await context.session.execute(
            update(Profile).where(Profile.id == member.uuid).values(status=Status.SUSPENDED)
        )

    assert (await convention.scan_code(ticket["id"]))["result"] == "suspended"


async def test_ticket_of_another_convention_reveals_no_holder(officer, ticket):
    other = await create_convention(officer)

    assert await other.scan_code(ticket["id"]) == {"result": "other_convention", "attendee": None}


@pytest.mark.parametrize(
    "code", ["", "https://example.com", "🎟️" * 16, "00000000-0000-4000-8000-000000000000"]
)
async def test_unknown_code(convention, code):
    assert (await convention.scan_code(code))["result"] == "unknown"


async def test_concurrent_scans_admit_once(convention, ticket):
    scans = await asyncio.gather(*(convention.scan_code(ticket["id"]) for _ in range(10)))

    assert Counter(scan["result"] for scan in scans) == {"admitted": 1, "already_admitted": 9}


async def test_two_offline_scanners_syncing_twice_count_once(
    officer, convention, ticket, volunteer
):
    queued_scans = [(officer, build_offline_fields()), (volunteer, build_offline_fields())]

    for staff, fields in queued_scans * 2:
        await convention.scan_code(ticket["id"], staff, **fields)

    [conflict] = await volunteer.list_items(f"{convention.path}/scan-conflicts")
    counts = await convention.get_check_in_counts()
    assert counts == {"admittedCount": 1, "sold": 1, "conflictCount": 1}
    assert (conflict["result"], conflict["staffName"]) == ("already_admitted", "Priya Raman")
    assert conflict["attendee"]["admission"]["staffName"] == "Camille Duval"


async def test_offline_admission_keeps_its_time(convention, ticket):
    fields = build_offline_fields()

    scan = await convention.scan_code(ticket["id"], **fields)

    scanned_at = datetime.fromisoformat(scan["attendee"]["admission"]["scannedAt"])
    assert scanned_at == datetime.fromisoformat(fields["admittedOfflineAt"])


async def test_offline_admission_of_a_refunded_ticket_is_a_conflict(officer, convention, ticket):
    await refund_registration(officer, ticket)

    await convention.scan_code(ticket["id"], **build_offline_fields())

    [conflict] = await officer.list_items(f"{convention.path}/scan-conflicts")
    assert conflict["result"] == "refunded"


async def test_online_refusal_is_not_a_conflict(convention, ticket):
    await convention.scan_code(ticket["id"])
    await convention.scan_code(ticket["id"])

    assert (await convention.get_check_in_counts())["conflictCount"] == 0


async def test_undone_ticket_can_be_admitted_again(convention, ticket):
    scan = await convention.scan_code(ticket["id"])

    await undo_scan(convention, scan["attendee"]["admission"]["scanId"])

    assert (await convention.scan_code(ticket["id"]))["result"] == "admitted"


async def test_replayed_scan_stays_undone(convention, ticket):
    fields = build_offline_fields()
    await convention.scan_code(ticket["id"], **fields)
    await undo_scan(convention, fields["clientId"])

    await convention.scan_code(ticket["id"], **fields)

    assert (await convention.get_check_in_counts())["admittedCount"] == 0


async def test_dismissing_a_conflict_keeps_the_admission(convention, ticket):
    await convention.scan_code(ticket["id"])
    fields = build_offline_fields()
    await convention.scan_code(ticket["id"], **fields)

    await undo_scan(convention, fields["clientId"])

    counts = await convention.get_check_in_counts()
    assert (counts["admittedCount"], counts["conflictCount"]) == (1, 0)


async def test_scan_refreshes_other_staff(convention, ticket, volunteer):
    socket = await volunteer.connect_socket()

    await convention.scan_code(ticket["id"])

    assert (await socket.wait_for_event("invalidate"))["resources"] == ["checkIn"]


async def test_downloaded_list_holds_no_email(convention, ticket, volunteer):
    assert await volunteer.list_items(f"{convention.path}/attendees") == [
        {
            "id": ticket["id"],
            "name": "Sam Delgado",
            "chapterName": "Alder State",
            "ticketName": "Full weekend",
            "refusal": None,
            "admission": None,
        }
    ]


@pytest.mark.parametrize("path", ["attendees", "check-in-counts", "scan-conflicts"])
async def test_member_cannot_read_check_in(convention, member, path):
    assert get_error(await member.get(f"{convention.path}/{path}")) == (403, "not_check_in_staff")


async def test_removed_staff_cannot_scan(officer, convention, ticket, volunteer):
    await officer.delete(f"{convention.path}/staff/{volunteer.id}")

    body = {"clientId": str(uuid4()), "code": ticket["id"]}
    response = await volunteer.post(f"{convention.path}/scans", json=body)

    assert get_error(response) == (403, "not_check_in_staff")


async def test_staff_access_is_per_convention(officer, volunteer):
    other = await create_convention(officer)

    assert (await volunteer.get_json(other.path))["canCheckIn"] is False
