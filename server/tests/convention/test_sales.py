import csv
import io

import pytest

from tests.support.clients import get_error
from tests.support.conventions import record_payment, refund_registration


async def export_rows(convention):
    csv_file = await convention.officer.get_json(f"{convention.path}/registrations/export")
    return list(csv.DictReader(io.StringIO(csv_file["content"].removeprefix("\ufeff"))))


async def test_totals_exclude_refunded_and_unpaid(factory, officer, convention, member, president):
    await convention.buy_ticket(member)
    await record_payment(officer, await convention.reserve_seat(president))
    await refund_registration(officer, await convention.buy_ticket(officer))
    await convention.reserve_seat(await factory.create_member())
    empty_type_id = await convention.add_ticket_type(name="Saturday")

    assert await officer.get_json(f"{convention.path}/totals") == {
        "sold": 2,
        "paidCents": 7000,
        "unpaidCount": 1,
        "refundedCount": 1,
        "refundedCents": 3500,
        "ticketTypes": [
            {
                "id": convention.ticket_type_id,
                "name": "Full weekend",
                "quantity": 100,
                "sold": 2,
                "paidCents": 7000,
            },
            {"id": empty_type_id, "name": "Saturday", "quantity": 100, "sold": 0, "paidCents": 0},
        ],
        "methods": [
            {"method": "card", "sold": 1, "paidCents": 3500},
            {"method": "cash", "sold": 1, "paidCents": 3500},
        ],
    }


@pytest.mark.parametrize(
    ("query", "expected_count"), [("jose nunez", 1), ("JN@", 1), ("check 1042", 1), ("%", 0)]
)
async def test_search(factory, officer, convention, member, query, expected_count):
    jose = await factory.create_member(name="José Núñez", email="jn@campus.example")
    await record_payment(officer, await convention.reserve_seat(jose), "check", "Check 1042")
    await convention.buy_ticket(member)

    rows = await officer.list_items(f"{convention.path}/registrations", query=query)

    assert [row["profile"]["name"] for row in rows] == ["José Núñez"] * expected_count


async def test_export_lists_the_payment(officer, convention, member):
    await record_payment(officer, await convention.reserve_seat(member), "check", "1042")

    [row] = await export_rows(convention)

    assert (row["Name"], row["Price (USD)"], row["Status"], row["Payment reference"]) == (
        "Sam Delgado",
        "35.00",
        "paid",
        "1042",
    )


async def test_export_keeps_a_formula_as_text(factory, convention):
    await convention.buy_ticket(await factory.create_member(name="=1+1"))

    assert (await export_rows(convention))[0]["Name"] == "'=1+1"


@pytest.mark.parametrize("path", ["registrations", "registrations/export", "totals", "staff"])
async def test_president_cannot_read_sales(convention, president, path):
    assert get_error(await president.get(f"{convention.path}/{path}")) == (403, "forbidden")


@pytest.mark.parametrize("path", ["", "/registrations", "/attendees", "/totals"])
async def test_query_count_does_not_grow(factory, officer, convention, count_queries, path):
    await convention.buy_ticket(officer)
    initial_count = await count_queries(officer.get(f"{convention.path}{path}"))
    for _ in range(3):
        await convention.add_ticket_type()
        ticket = await convention.buy_ticket(await factory.create_member())
        await convention.scan_code(ticket["id"])

    assert await count_queries(officer.get(f"{convention.path}{path}")) == initial_count
