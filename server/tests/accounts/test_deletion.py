"""Deletes the account of a member who used every feature that stores something about them."""

import pytest
from sqlalchemy import text

from rostrum.database import Model
from tests.support.channels import create_group, open_dm
from tests.support.community import create_comment, create_post, create_reply, create_thread
from tests.support.conventions import create_convention, record_payment
from tests.support.messages import connect_participant
from tests.support.reports import create_report
from tests.support.uploads import upload_file

NAME = "Ottilie Vandersloot"
EMAIL = "ov2029@alder.example"
IDENTIFIER_PATTERN = "ottilie|vandersloot|ov2029"


async def list_tables_with_identifiers(runtime):
    await runtime.wait_for_background_tasks()
    async with runtime.open_context() as context:
        return [
            name
            for name in Model.metadata.tables
            if await context.session.scalar(
                text(f'SELECT count(*) FROM "{name}" AS record WHERE record::text ~* :pattern'),
                {"pattern": IDENTIFIER_PATTERN},
            )
        ]


def list_files(settings):
    return {path for path in settings.media_directory.rglob("*") if path.is_file()}


async def invite_member(president):
    files = {"file": ("roster.csv", f"Name,Email\n{NAME},{EMAIL}".encode())}
    (await president.post("/roster/import", files=files)).raise_for_status()


async def upload_named_image(client):
    return (await upload_file(client, name=f"{NAME}.png"))["id"]


async def use_chat(member, president, officer):
    sender = await connect_participant(member)
    leader = await connect_participant(president)
    mention = await leader.send_message(f"Welcome <@{member.id}>")
    reaction = await sender.change_message("react", mention, emoji="🎉")
    assert reaction["type"] == "ack"
    message = await sender.send_message(
        f"Hi <@{president.id}>", imageId=await upload_named_image(member)
    )
    await leader.send_message("Nice photo", replyToId=message["id"])
    await sender.switch_channel(await open_dm(member, president)).send_message()
    await sender.switch_channel(await create_group(member, president, officer)).send_message()
    await create_report(president, {"targetType": "message", "targetId": message["id"]})
    await create_report(member, {"targetType": "message", "targetId": mention["id"]})


async def use_profile_and_forum(member, president):
    values = {"bio": f"I am {NAME}, at {EMAIL}", "avatarId": await upload_named_image(member)}
    (await member.patch("/me", json=values)).raise_for_status()
    post = await create_post(member, "profile", imageId=await upload_named_image(member))
    await create_comment(president, post)
    await create_comment(member, await create_post(president))
    await create_reply(member, await create_thread(president))
    await create_reply(president, await create_thread(member))
    (await member.post(f"/friends/{president.id}")).raise_for_status()
    for target_type, target_id in [("post", post["id"]), ("profile", member.id)]:
        target = {"targetType": target_type, "targetId": target_id}
        await create_report(president, target, note=f"{NAME} posts advertisements")


async def use_convention_and_support(member, officer):
    convention = await create_convention(officer)
    registration = await convention.reserve_seat(member)
    payment = await record_payment(officer, registration, reference=f"Check from {NAME}")
    payment.raise_for_status()
    ticket = await member.post_json("/support/tickets", {"subject": NAME, "body": EMAIL})
    await officer.post_json(f"/support/tickets/{ticket['id']}/replies", {"text": f"Hello {NAME}"})


@pytest.fixture
def initial_files(settings):
    return list_files(settings)


@pytest.fixture
async def departing_member(factory, officer, president, initial_files):
    await invite_member(president)
    member = await factory.create_member(name=NAME, email=EMAIL)
    await use_chat(member, president, officer)
    await use_profile_and_forum(member, president)
    await use_convention_and_support(member, officer)
    standing = {"standing": "probation", "profileIds": [member.id], "note": f"{NAME} owes dues"}
    (await president.post("/roster/standing", json=standing)).raise_for_status()
    (await factory.create_client().post("/auth/magic", json={"email": EMAIL})).raise_for_status()
    return member


async def test_no_table_holds_the_name_or_email(runtime, departing_member):
    assert "profile" in await list_tables_with_identifiers(runtime)

    (await departing_member.delete("/me")).raise_for_status()

    assert await list_tables_with_identifiers(runtime) == []


async def test_every_uploaded_file_is_deleted(runtime, settings, initial_files, departing_member):
    assert list_files(settings) > initial_files

    await departing_member.delete("/me")

    await runtime.wait_for_background_tasks()
    assert list_files(settings) == initial_files


async def test_messages_stay_without_a_sender(president, departing_member):
    await departing_member.delete("/me")

    page = await (await connect_participant(president)).get_page()
    [message] = [item for item in page["items"] if item["text"].startswith("Hi ")]
    assert (message["senderId"], message["image"]) == (None, None)
