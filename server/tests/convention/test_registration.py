import asyncio
from collections import Counter

import pytest

from rostrum.convention.expiry import expire_registrations
from rostrum.convention.models import Registration
from rostrum.jobs import INTERVAL_SECONDS_BY_JOB, run_job
from rostrum.members.models import Standing, Status
from tests.support.clients import get_error
from tests.support.conventions import advance_clock, confirm_payment, create_convention


async def test_registering_reserves_a_seat_without_selling_it(convention, member):
    await convention.reserve_seat(member)

    ticket_type = await convention.get_ticket_type()

    assert (ticket_type["sold"], ticket_type["availableCount"]) == (0, 99)


async def test_reservation_reports_its_remaining_time(convention, member):
    await convention.reserve_seat(member)

    with advance_clock(minutes=10):
        registration = await convention.get_registration(member)

    assert 19 * 60 < registration["remainingSeconds"] <= 20 * 60


async def test_registering_twice_returns_the_same_reservation(convention, member):
    first = await convention.reserve_seat(member)

    assert (await convention.reserve_seat(member))["id"] == first["id"]


async def test_choosing_another_ticket_type_releases_the_first_seat(convention, member):
    await convention.reserve_seat(member)

    response = await convention.register(member, await convention.add_ticket_type(name="Saturday"))

    assert response.json()["ticketName"] == "Saturday"
    assert (await convention.get_ticket_type())["availableCount"] == 100


async def test_refused_change_of_ticket_type_keeps_the_reservation(factory, convention, member):
    sold_out_id = await convention.add_ticket_type(quantity=1)
    await convention.register(await factory.create_member(), sold_out_id)
    reservation = await convention.reserve_seat(member)

    assert get_error(await convention.register(member, sold_out_id)) == (409, "sold_out")
    assert (await convention.get_registration(member))["id"] == reservation["id"]


async def test_member_cannot_buy_a_second_ticket(convention, member):
    await convention.buy_ticket(member)

    assert get_error(await convention.register(member)) == (409, "already_registered")


async def test_ticket_does_not_carry_over_to_another_convention(officer, convention, member):
    await convention.buy_ticket(member)
    next_convention = await create_convention(officer)

    assert (await next_convention.reserve_seat(member))["status"] == "pending_payment"


async def test_lapsed_member_cannot_register(factory, convention):
    member = await factory.create_member(standing=Standing.LAPSED)

    assert get_error(await convention.register(member)) == (403, "standing_lapsed")


@pytest.mark.parametrize("status", [Status.PENDING, Status.SUSPENDED])
async def test_inactive_account_cannot_register(factory, convention, status):
    account = await factory.create_member(status=status)

    assert get_error(await convention.register(account)) == (403, "inactive_account")


async def test_member_on_probation_can_register(factory, convention):
    member = await factory.create_member(standing=Standing.PROBATION)

    assert (await convention.reserve_seat(member))["status"] == "pending_payment"


async def test_registration_is_refused_after_sales_end(convention, member):
    with advance_clock(days=21):
        assert get_error(await convention.register(member)) == (409, "sales_ended")


async def test_draft_sells_no_tickets(officer):
    draft = await create_convention(officer, published=False)

    assert get_error(await draft.register(officer)) == (404, "not_found")


async def test_free_ticket_is_paid_at_once(officer, member):
    convention = await create_convention(officer, priceCents=0)

    registration = await convention.reserve_seat(member)

    assert (registration["status"], registration["paymentMethod"]) == ("paid", "free")


async def test_twenty_members_race_for_the_last_seat(factory, one_seat_convention):
    members = [await factory.create_member() for _ in range(20)]

    responses = await asyncio.gather(*map(one_seat_convention.register, members))

    outcomes = Counter(response.json().get("code", "reserved") for response in responses)
    assert outcomes == {"reserved": 1, "sold_out": 19}


async def test_concurrent_requests_of_one_member_share_one_reservation(convention, member):
    registrations = await asyncio.gather(*(convention.reserve_seat(member) for _ in range(8)))

    assert len({registration["id"] for registration in registrations}) == 1


async def test_selling_out_refreshes_other_members(one_seat_convention, member, president):
    socket = await president.connect_socket()

    await one_seat_convention.reserve_seat(member)

    assert (await socket.wait_for_event("invalidate"))["resources"] == ["conventions"]


@pytest.mark.parametrize("price_cents", [3500, 0])
async def test_withdrawing_frees_the_seat(officer, member, price_cents):
    convention = await create_convention(officer, quantity=1, priceCents=price_cents)
    registration = await convention.reserve_seat(member)

    await member.post(f"/registrations/{registration['id']}/cancel")

    assert (await convention.get_ticket_type())["availableCount"] == 1


async def test_member_cannot_withdraw_a_purchased_ticket(convention, member):
    ticket = await convention.buy_ticket(member)

    response = await member.post(f"/registrations/{ticket['id']}/cancel")

    assert get_error(response) == (409, "already_paid")


async def test_member_cannot_withdraw_a_used_free_ticket(officer, member):
    convention = await create_convention(officer, priceCents=0)
    ticket = await convention.reserve_seat(member)
    await convention.scan_code(ticket["id"])

    response = await member.post(f"/registrations/{ticket['id']}/cancel")

    assert get_error(response) == (409, "already_admitted")


async def test_registration_is_private_to_its_member(convention, member, president):
    registration = await convention.reserve_seat(member)
    path = f"/registrations/{registration['id']}"

    responses = [
        await president.get(f"{path}/convention"),
        await president.post(f"{path}/cancel"),
        await confirm_payment(president, registration),
    ]

    assert {get_error(response) for response in responses} == {(404, "not_found")}


def test_expiry_job_is_scheduled():
    assert expire_registrations in INTERVAL_SECONDS_BY_JOB


@pytest.mark.parametrize(("minutes", "status"), [(29, "pending_payment"), (31, "cancelled")])
async def test_job_cancels_after_thirty_minutes(factory, convention, member, minutes, status):
    await convention.reserve_seat(member)

    with advance_clock(minutes=minutes):
        await run_job(factory.runtime, expire_registrations)

    assert [row.status for row in await factory.list_rows(Registration)] == [status]


async def test_member_can_register_again_after_expiry(one_seat_convention, member):
    await one_seat_convention.reserve_seat(member)

    with advance_clock(minutes=31):
        await one_seat_convention.buy_ticket(member)

        assert (await one_seat_convention.get_registration(member))["status"] == "paid"


async def test_account_deletion_cancels_an_unpaid_registration(factory, convention, member):
    await convention.reserve_seat(member)

    (await member.delete("/me")).raise_for_status()

    assert [row.status for row in await factory.list_rows(Registration)] == ["cancelled"]


async def test_account_deletion_keeps_a_paid_registration_anonymous(officer, convention, member):
    await convention.buy_ticket(member)

    (await member.delete("/me")).raise_for_status()

    [row] = await officer.list_items(f"{convention.path}/registrations")
    assert (row["status"], row["profile"], row["email"]) == ("paid", None, None)
