import pytest

from rostrum.convention import program
from tests.support.clients import get_error
from tests.support.conventions import (
    advance_clock,
    build_convention_fields,
    create_convention,
    format_time,
)

APRIL_DATES = {"startsAt": "2027-04-09T16:00:00-04:00", "endsAt": "2027-04-11T13:00:00-04:00"}


async def list_notification_types(client):
    return [item["type"] for item in await client.list_items("/notifications")]


def add_agenda_item(convention, starts_at, ends_at):
    body = {"title": "Opening session", "startsAt": starts_at, "endsAt": ends_at}
    return convention.officer.post(f"{convention.path}/agenda", json=body)


async def test_draft_is_hidden_from_members(officer, member):
    draft = await create_convention(officer, published=False)

    assert await member.get_json("/conventions/current") is None
    assert get_error(await member.get(draft.path)) == (404, "not_found")


async def test_current_convention_is_the_next_one(officer, convention, member):
    dates = {"startsAt": format_time(days=300), "endsAt": format_time(days=302)}
    await create_convention(officer, fields=dates)

    assert (await member.get_json("/conventions/current"))["id"] == convention.id


async def test_ended_convention_is_not_current(convention, member):
    with advance_clock(days=33):
        assert await member.get_json("/conventions/current") is None


async def test_publishing_twice_notifies_members_once(officer, member):
    convention = await create_convention(officer)

    await officer.post_json(f"{convention.path}/publish")

    assert (await list_notification_types(member)).count("convention_published") == 1


async def test_president_cannot_create_a_convention(president):
    response = await president.post("/conventions", json=build_convention_fields())

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("endsAt", "2001-01-01T00:00:00Z"),
        ("startsAt", "0001-01-01T00:00:00+14:00"),
        ("startsAt", "2027-04-09T16:00:00"),
        ("title", "  "),
    ],
)
async def test_invalid_convention_field_is_named(officer, field_name, value):
    body = build_convention_fields(**{field_name: value})

    response = await officer.post("/conventions", json=body)

    assert (response.status_code, list(response.json()["fields"])) == (422, [field_name])


async def test_new_location_notifies_only_registrants(officer, convention, member, president):
    await convention.buy_ticket(member)

    await officer.put(convention.path, json=build_convention_fields(location="Harbor Hotel"))

    assert "event_changed" in await list_notification_types(member)
    assert "event_changed" not in await list_notification_types(president)


async def test_cancelling_emails_ticket_holders(factory, officer, convention, member):
    await convention.buy_ticket(member)

    await officer.post_json(f"{convention.path}/cancel")

    assert "is cancelled" in (await factory.list_emails(member.profile["email"]))[-1]


async def test_cancelling_stops_sales(officer, convention, member):
    await convention.reserve_seat(member)

    await officer.post_json(f"{convention.path}/cancel")

    assert await convention.get_registration(member) is None
    assert get_error(await convention.register(member)) == (409, "convention_cancelled")


async def test_draft_can_be_deleted(officer):
    draft = await create_convention(officer, published=False)

    await officer.delete(draft.path)

    assert await officer.list_items("/conventions") == []


async def test_published_convention_cannot_be_deleted(officer, convention):
    assert get_error(await officer.delete(convention.path)) == (409, "convention_published")


async def test_quantity_cannot_drop_below_taken_seats(convention, member, president):
    await convention.buy_ticket(member)
    await convention.reserve_seat(president)

    response = await convention.update_ticket_type(quantity=1)

    assert get_error(response) == (409, "quantity_below_sold")
    assert (await convention.get_ticket_type())["quantity"] == 100


async def test_unused_ticket_type_can_be_deleted(officer, convention):
    response = await officer.delete(f"{convention.path}/ticket-types/{convention.ticket_type_id}")

    assert response.json()["ticketTypes"] == []


async def test_ticket_type_with_registrations_cannot_be_deleted(officer, convention, member):
    await convention.reserve_seat(member)

    response = await officer.delete(f"{convention.path}/ticket-types/{convention.ticket_type_id}")

    assert get_error(response) == (409, "ticket_type_in_use")


async def test_ticket_type_of_another_convention_is_not_found(officer, convention):
    other = await create_convention(officer)

    response = await officer.delete(f"{convention.path}/ticket-types/{other.ticket_type_id}")

    assert get_error(response) == (404, "not_found")


async def test_agenda_day_follows_the_federation_time_zone(officer):
    convention = await create_convention(officer, published=False, fields=APRIL_DATES)

    response = await add_agenda_item(convention, "2027-04-11T01:00:00Z", "2027-04-11T02:00:00Z")

    assert response.json()["agenda"][0]["day"] == "2027-04-10"


async def test_agenda_item_outside_the_convention_is_refused(convention):
    response = await add_agenda_item(convention, format_time(days=40), format_time(days=41))

    assert get_error(response) == (422, "outside_convention_days")


async def test_agenda_is_limited(convention, monkeypatch):
    monkeypatch.setattr(program, "MAX_AGENDA_ITEM_COUNT", 1)
    times = (format_time(days=31), format_time(days=31, hours=1))
    await add_agenda_item(convention, *times)

    assert get_error(await add_agenda_item(convention, *times)) == (409, "too_many_agenda_items")


async def test_moved_agenda_item_changes_day(officer):
    convention = await create_convention(officer, published=False, fields=APRIL_DATES)
    created = await add_agenda_item(convention, "2027-04-10T15:00:00Z", "2027-04-10T16:00:00Z")
    [item] = created.json()["agenda"]
    times = {"startsAt": "2027-04-11T15:00:00Z", "endsAt": "2027-04-11T16:00:00Z"}

    response = await officer.put(f"{convention.path}/agenda/{item['id']}", json=item | times)

    assert response.json()["agenda"][0]["day"] == "2027-04-11"


async def edit_dates_with_agenda(officer, dates):
    convention = await create_convention(officer, published=False, fields=APRIL_DATES)
    await add_agenda_item(convention, "2027-04-10T09:00:00-04:00", "2027-04-10T10:00:00-04:00")
    response = await officer.put(convention.path, json=build_convention_fields(**dates))
    [item] = response.json()["agenda"]
    return item["day"], item["startsAt"]


async def test_postponed_convention_moves_its_agenda_at_the_same_local_time(officer):
    dates = {"startsAt": "2027-11-12T16:00:00-05:00", "endsAt": "2027-11-14T13:00:00-05:00"}

    assert await edit_dates_with_agenda(officer, dates) == ("2027-11-13", "2027-11-13T14:00:00Z")


async def test_extended_convention_keeps_its_agenda(officer):
    dates = APRIL_DATES | {"startsAt": "2027-04-08T16:00:00-04:00"}

    assert await edit_dates_with_agenda(officer, dates) == ("2027-04-10", "2027-04-10T13:00:00Z")
