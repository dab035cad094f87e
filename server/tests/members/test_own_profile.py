from rostrum.members.models import Status
from tests.support.clients import get_error


async def test_bio_accepts_300_emoji(member):
    response = await member.patch("/me", json={"bio": "🎉" * 300})

    assert response.json()["bio"] == "🎉" * 300


async def test_bio_refuses_301_emoji(member):
    assert get_error(await member.patch("/me", json={"bio": "🎉" * 301})) == (422, "invalid_input")


async def test_omitted_fields_are_unchanged(member):
    response = await member.patch("/me", json={"bio": "Hello"})

    assert response.json()["name"] == "Sam Delgado"


async def test_update_ignores_role_and_status(factory):
    applicant = await factory.create_member(status=Status.PENDING)

    response = await applicant.patch("/me", json={"role": "state_officer", "status": "active"})

    assert (response.json()["role"], response.json()["status"]) == ("member", "pending")


async def test_rename_reaches_other_members(member, president):
    socket = await president.connect_socket()

    await member.patch("/me", json={"name": "Samuel Delgado"})

    assert (await socket.wait_for_event("profile.updated"))["profile"]["name"] == "Samuel Delgado"


async def test_last_state_officer_cannot_delete_their_account(officer):
    assert get_error(await officer.delete("/me")) == (409, "last_state_officer")
