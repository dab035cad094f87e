import asyncio
from unittest.mock import AsyncMock

import pytest

from rostrum.audit.models import AuditEntry
from rostrum.convention.expiry import expire_registrations
from rostrum.convention.models import Registration
from rostrum.convention.payments import refund_abandoned_charges
from rostrum.jobs import run_job
from tests.support.clients import get_error
from tests.support.conventions import (
    advance_clock,
    confirm_payment,
    record_payment,
    refund_registration,
)


def run_during_charge(gateway, action):
    """Make `gateway` await `action()` between approving a charge and answering."""
    charge_card = gateway.charge_card

    async def charge_and_run_action(*arguments, **options):
        reference = await charge_card(*arguments, **options)
        await action()
        return reference

    gateway.charge_card = charge_and_run_action


async def test_approved_card_pays_and_sells_one_ticket(convention, member):
    ticket = await convention.buy_ticket(member)

    assert (ticket["status"], (await convention.get_ticket_type())["sold"]) == ("paid", 1)


async def test_charge_is_the_price_at_registration(convention, member, gateway):
    registration = await convention.reserve_seat(member)
    await convention.update_ticket_type(priceCents=5000)

    await confirm_payment(member, registration)

    assert list(gateway.amount_cents_by_key.values()) == [3500]


async def test_payment_emails_the_ticket(factory, convention, member):
    ticket = await convention.buy_ticket(member)

    body = (await factory.list_emails(member.profile["email"]))[-1]

    assert "Total: $35.00" in body
    assert f"registrationId={ticket['id']}" in body


async def test_declined_card_keeps_the_reservation(convention, member):
    registration = await convention.reserve_seat(member)

    response = await confirm_payment(member, registration, "tok_declined")

    assert get_error(response) == (402, "card_declined")
    assert (await convention.get_registration(member))["status"] == "pending_payment"


async def test_card_number_is_not_accepted_as_a_token(convention, member):
    registration = await convention.reserve_seat(member)

    response = await confirm_payment(member, registration, "4242424242424242")

    assert get_error(response) == (422, "invalid_input")


async def test_concurrent_confirmations_charge_and_notify_once(convention, member, gateway):
    registration = await convention.reserve_seat(member)

    responses = await asyncio.gather(*(confirm_payment(member, registration) for _ in range(8)))

    notification_types = [item["type"] for item in await member.list_items("/notifications")]
    assert {response.json()["status"] for response in responses} == {"paid"}
    assert (len(gateway.amount_cents_by_key), gateway.refunded_keys) == (1, set())
    assert notification_types.count("ticket_paid") == 1


async def test_late_confirmation_is_refused_uncharged_while_the_job_is_stopped(
    factory, one_seat_convention, member, president, gateway
):
    late_registration = await one_seat_convention.reserve_seat(member)

    with advance_clock(minutes=31):
        ticket = await one_seat_convention.buy_ticket(president)
        response = await confirm_payment(member, late_registration)

    [late_row] = await factory.list_rows(Registration, Registration.profile_id == member.uuid)
    assert get_error(response) == (409, "registration_expired")
    assert late_row.status == "cancelled"
    assert (await one_seat_convention.get_ticket_type())["sold"] == 1
    assert list(gateway.amount_cents_by_key) == [ticket["id"]]


async def test_charge_is_refunded_when_the_seat_is_lost_meanwhile(
    one_seat_convention, member, president, gateway
):
    registration = await one_seat_convention.reserve_seat(member)

    async def lose_seat():
        await member.post(f"/registrations/{registration['id']}/cancel")
        await one_seat_convention.reserve_seat(president)

    run_during_charge(gateway, lose_seat)
    response = await confirm_payment(member, registration)

    assert get_error(response) == (409, "registration_expired")
    assert len(gateway.refunded_keys) == 1


async def test_charge_is_refunded_when_cash_is_recorded_meanwhile(
    officer, convention, member, gateway
):
    registration = await convention.reserve_seat(member)
    run_during_charge(gateway, lambda: record_payment(officer, registration))

    response = await confirm_payment(member, registration)

    assert (response.json()["paymentMethod"], len(gateway.refunded_keys)) == ("cash", 1)


async def test_retry_after_a_lost_gateway_response_charges_once(convention, member, gateway):
    registration = await convention.reserve_seat(member)
    run_during_charge(gateway, AsyncMock(side_effect=[TimeoutError, None]))

    first_response = await confirm_payment(member, registration)
    second_response = await confirm_payment(member, registration)

    assert get_error(first_response) == (503, "gateway_unavailable")
    assert (second_response.json()["status"], len(gateway.amount_cents_by_key)) == ("paid", 1)


@pytest.mark.parametrize(("minutes", "refund_count"), [(20, 0), (31, 1)])
async def test_charge_without_a_response_is_refunded_once_the_reservation_ends(
    runtime, convention, member, gateway, minutes, refund_count
):
    run_during_charge(gateway, AsyncMock(side_effect=TimeoutError))
    await confirm_payment(member, await convention.reserve_seat(member))

    with advance_clock(minutes=minutes):
        await run_job(runtime, refund_abandoned_charges)

    assert len(gateway.refunded_keys) == refund_count


async def test_charge_that_bought_a_ticket_is_not_abandoned(runtime, convention, member, gateway):
    registration = await convention.reserve_seat(member)
    await asyncio.gather(*(confirm_payment(member, registration) for _ in range(4)))

    with advance_clock(days=1):
        await run_job(runtime, refund_abandoned_charges)

    assert gateway.refunded_keys == set()


@pytest.mark.usefixtures("_without_gateway")
async def test_reserving_again_keeps_the_payment_code(runtime, convention, member):
    first = await convention.reserve_seat(member)

    with advance_clock(minutes=31):
        await run_job(runtime, expire_registrations)
        second = await convention.reserve_seat(member)

    assert (second["id"], second["status"]) == (first["id"], "pending_payment")


@pytest.mark.usefixtures("_without_gateway")
async def test_card_is_refused_without_a_gateway(convention, member):
    response = await confirm_payment(member, await convention.reserve_seat(member))

    assert get_error(response) == (409, "cards_not_accepted")


@pytest.mark.usefixtures("_without_gateway")
async def test_officer_records_a_payment_without_a_gateway(officer, convention, member):
    await record_payment(officer, await convention.reserve_seat(member), "check", "1042")

    ticket = await convention.get_registration(member)

    assert (ticket["status"], ticket["paymentMethod"], ticket["paymentRef"]) == (
        "paid",
        "check",
        "1042",
    )


async def test_expired_registration_can_be_paid_while_a_seat_is_available(
    runtime, officer, one_seat_convention, member
):
    await one_seat_convention.reserve_seat(member)

    with advance_clock(days=2):
        await run_job(runtime, expire_registrations)
        path = f"{one_seat_convention.path}/registrations"
        [queued_registration] = await officer.list_items(path, status="unpaid")
        await record_payment(officer, queued_registration)

    assert (await one_seat_convention.get_registration(member))["status"] == "paid"


async def test_recorded_payments_race_for_the_last_seat(factory, officer, convention):
    registrations = [await convention.reserve_seat(await factory.create_member()) for _ in range(8)]

    with advance_clock(minutes=31):
        await convention.update_ticket_type(quantity=1)
        responses = await asyncio.gather(*(record_payment(officer, row) for row in registrations))

    assert sorted(response.status_code for response in responses) == [204] + [409] * 7


async def test_payment_cannot_be_recorded_twice(officer, convention, member):
    ticket = await convention.buy_ticket(member)

    assert get_error(await record_payment(officer, ticket)) == (409, "already_paid")


@pytest.mark.parametrize("send_request", [record_payment, refund_registration])
async def test_president_cannot_handle_money(convention, member, president, send_request):
    registration = await convention.reserve_seat(member)

    assert get_error(await send_request(president, registration)) == (403, "forbidden")


async def test_refund_frees_the_seat(officer, one_seat_convention, member):
    await refund_registration(officer, await one_seat_convention.buy_ticket(member))

    ticket_type = await one_seat_convention.get_ticket_type()

    assert (ticket_type["sold"], ticket_type["availableCount"]) == (0, 1)


async def test_refund_returns_a_card_charge(officer, convention, member, gateway):
    ticket = await convention.buy_ticket(member)

    await refund_registration(officer, ticket)

    assert gateway.refunded_keys == {ticket["id"]}


async def test_unpaid_registration_cannot_be_refunded(officer, convention, member):
    response = await refund_registration(officer, await convention.reserve_seat(member))

    assert get_error(response) == (409, "not_paid")


async def test_refunded_member_can_buy_again(officer, convention, member):
    await refund_registration(officer, await convention.buy_ticket(member))

    ticket = await convention.buy_ticket(member)

    assert (await convention.get_registration(member))["id"] == ticket["id"]


async def test_payment_and_repeated_refund_are_audited_once(factory, officer, convention, member):
    registration = await convention.reserve_seat(member)
    await record_payment(officer, registration)

    await asyncio.gather(*(refund_registration(officer, registration) for _ in range(3)))

    entries = await factory.list_rows(AuditEntry, AuditEntry.subject_id == member.uuid)
    assert sorted(entry.action for entry in entries) == ["payment_recorded", "payment_refunded"]
