import asyncio

from rostrum.audit.models import AuditEntry
from tests.support.clients import get_error
from tests.support.conventions import advance_clock, create_convention


def sell_ticket(convention, member, **fields):
    body = {"profileId": member.id, "ticketTypeId": convention.ticket_type_id, "method": "cash"}
    return convention.officer.post("/registrations/sales", json=body | fields)


async def test_unregistered_member_gets_a_paid_ticket(convention, member):
    await sell_ticket(convention, member, method="check", reference="1042")

    ticket = await convention.get_registration(member)

    assert (ticket["status"], ticket["paymentMethod"], ticket["paymentRef"]) == (
        "paid",
        "check",
        "1042",
    )


async def test_ticket_is_sold_after_sales_end(convention, member):
    with advance_clock(days=21):
        response = await sell_ticket(convention, member)

    assert response.json()["status"] == "paid"


async def test_sale_pays_the_reservation_that_holds_the_last_seat(one_seat_convention, member):
    registration = await one_seat_convention.reserve_seat(member)

    response = await sell_ticket(one_seat_convention, member)

    assert (response.json()["id"], response.json()["status"]) == (registration["id"], "paid")


async def test_sale_of_another_type_releases_the_reserved_seat(one_seat_convention, member):
    await one_seat_convention.reserve_seat(member)
    day_pass_id = await one_seat_convention.add_ticket_type(name="Day pass")

    await sell_ticket(one_seat_convention, member, ticketTypeId=day_pass_id)

    assert (await one_seat_convention.get_ticket_type())["availableCount"] == 1


async def test_free_ticket_is_recorded_as_free(officer, member):
    convention = await create_convention(officer, priceCents=0)

    response = await sell_ticket(convention, member)

    assert response.json()["paymentMethod"] == "free"


async def test_last_seat_is_sold_once(factory, one_seat_convention):
    members = [await factory.create_member() for _ in range(4)]

    responses = await asyncio.gather(*(sell_ticket(one_seat_convention, item) for item in members))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_concurrent_sales_give_a_member_one_ticket(convention, member):
    responses = await asyncio.gather(*(sell_ticket(convention, member) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


async def test_ticket_holder_is_refused(convention, member):
    await convention.buy_ticket(member)

    assert get_error(await sell_ticket(convention, member)) == (409, "member_has_ticket")


async def test_lapsed_member_is_refused(factory, convention):
    member = await factory.create_member(standing="lapsed")

    assert get_error(await sell_ticket(convention, member)) == (403, "standing_lapsed")


async def test_applicant_is_not_found(factory, convention):
    applicant = await factory.create_member(status="pending")

    assert get_error(await sell_ticket(convention, applicant)) == (404, "not_found")


async def test_cancelled_convention_sells_nothing(officer, convention, member):
    await officer.post(f"{convention.path}/cancel")

    assert get_error(await sell_ticket(convention, member)) == (409, "convention_cancelled")


async def test_sale_is_audited(factory, convention, member):
    await sell_ticket(convention, member)

    [entry] = await factory.list_rows(AuditEntry, AuditEntry.subject_id == member.uuid)

    assert (entry.action, entry.detail) == ("payment_recorded", "Full weekend, $35.00, cash")
