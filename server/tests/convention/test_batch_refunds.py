import asyncio
from unittest import mock

from rostrum.audit.models import AuditEntry
from rostrum.convention import payments
from tests.support.clients import get_error
from tests.support.conventions import record_payment


def refund_batch(convention):
    return convention.officer.post(f"{convention.path}/refunds")


async def cancel_after_sales(convention, *members):
    tickets = [await convention.buy_ticket(member) for member in members]
    await convention.officer.post(f"{convention.path}/cancel")
    return tickets


async def test_card_and_recorded_payments_are_refunded(officer, convention, member, president):
    await record_payment(officer, await convention.reserve_seat(president))
    await cancel_after_sales(convention, member)

    await refund_batch(convention)

    totals = await officer.get_json(f"{convention.path}/totals")
    assert (totals["sold"], totals["refundedCount"]) == (0, 2)


async def test_each_card_charge_is_returned(convention, member, president, gateway):
    tickets = await cancel_after_sales(convention, member, president)

    await refund_batch(convention)

    assert gateway.refunded_keys == {ticket["id"] for ticket in tickets}


async def test_each_batch_reports_the_remaining_count(convention, member, president, monkeypatch):
    monkeypatch.setattr(payments, "REFUND_BATCH_SIZE", 1)
    await cancel_after_sales(convention, member, president)

    counts = [(await refund_batch(convention)).json()["remainingCount"] for _ in range(3)]

    assert counts == [1, 0, 0]


async def test_concurrent_batches_refund_each_ticket_once(factory, convention, member, president):
    await cancel_after_sales(convention, member, president)

    await asyncio.gather(*(refund_batch(convention) for _ in range(3)))

    entries = await factory.list_rows(AuditEntry, AuditEntry.action == "payment_refunded")
    assert sorted(entry.subject_id for entry in entries) == sorted([member.uuid, president.uuid])


async def test_gateway_failure_keeps_earlier_refunds(convention, member, president, gateway):
    await cancel_after_sales(convention, member, president)

    with mock.patch.object(gateway, "refund_charge", side_effect=[None, ConnectionError]):
        await refund_batch(convention)

    totals = await convention.officer.get_json(f"{convention.path}/totals")
    assert (totals["sold"], totals["refundedCount"]) == (1, 1)


async def test_convention_that_is_not_cancelled_is_refused(convention, member):
    await convention.buy_ticket(member)

    assert get_error(await refund_batch(convention)) == (409, "convention_not_cancelled")
