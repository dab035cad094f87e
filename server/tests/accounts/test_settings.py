import re

from dev.factories import PASSWORD
from tests.support.clients import get_error

NEW_EMAIL = "sam@alumni.example"


async def request_change_code(factory, client, email=NEW_EMAIL):
    await client.post("/me/email/change", json={"email": email, "currentPassword": PASSWORD})
    return re.search(r"\d{6}", (await factory.list_emails(email))[-1])[0]


async def find_current_device_id(client):
    devices = await client.list_items("/me/devices")
    return next(device["id"] for device in devices if device["isCurrent"])


async def test_email_changes_with_the_code_sent_to_the_new_address(factory, member):
    code = await request_change_code(factory, member)

    response = await member.put("/me/email", json={"email": NEW_EMAIL, "code": code})

    assert response.json()["email"] == NEW_EMAIL


async def test_previous_address_is_told_of_the_change(factory, member):
    code = await request_change_code(factory, member)

    await member.put("/me/email", json={"email": NEW_EMAIL, "code": code})

    assert "different email address" in (await factory.list_emails(member.profile["email"]))[-1]


async def test_email_change_requires_the_password(member):
    response = await member.post("/me/email/change", json={"email": NEW_EMAIL})

    assert get_error(response) == (403, "incorrect_password")


async def test_code_confirms_only_the_address_it_was_sent_to(factory, member):
    code = await request_change_code(factory, member)

    response = await member.put("/me/email", json={"email": "other@alumni.example", "code": code})

    assert get_error(response) == (403, "invalid_code")


async def test_email_of_another_account_is_refused(factory, member):
    await factory.create_member(email=NEW_EMAIL)
    code = await request_change_code(factory, member)

    response = await member.put("/me/email", json={"email": NEW_EMAIL, "code": code})

    assert get_error(response) == (409, "email_taken")


async def test_signing_out_another_device_revokes_it(factory, member):
    other_device = await factory.log_in_again(member)

    await member.delete(f"/me/devices/{await find_current_device_id(other_device)}")

    assert (await other_device.get("/me")).status_code == 401


async def test_device_of_another_member_cannot_be_signed_out(member, president):
    response = await president.delete(f"/me/devices/{await find_current_device_id(member)}")

    assert get_error(response) == (404, "not_found")


async def test_signing_out_other_devices_keeps_only_the_current_one(factory, member):
    await factory.log_in_again(member)

    await member.delete("/me/other-devices")

    assert [device["isCurrent"] for device in await member.list_items("/me/devices")] == [True]


async def test_signing_out_other_devices_does_not_affect_another_member(member, president):
    await member.delete("/me/other-devices")

    assert (await president.get("/me")).status_code == 200
