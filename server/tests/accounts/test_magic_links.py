import asyncio
import re
from datetime import timedelta

import pytest
import time_machine

from dev.factories import PASSWORD
from rostrum.accounts.models import EmailChallenge
from rostrum.clock import get_current_time
from rostrum.members.models import Status
from tests.support.clients import get_error

EMAIL = "ana@example.edu"


def find_code(body):
    return re.search(r": (\d{6})\n", body)[1]


@pytest.fixture
def request_proofs(factory, visitor):
    """Return a function that requests an email and returns its link proof and code proof."""

    async def request_email(**fields):
        await visitor.post("/auth/magic", json={"email": EMAIL, **fields})
        body = (await factory.list_emails(EMAIL))[-1]
        token = re.search(r"https://rostrum.example/app/magic/(\S+)", body)[1]
        return {"token": token}, {"email": EMAIL, "code": find_code(body)}

    return request_email


def log_in(visitor, proof, **fields):
    return visitor.post("/auth/magic/login", json={"proof": proof, **fields})


def sign_up(visitor, proof, chapter):
    body = {"name": "Ana Ruiz", "gradYear": 2030, "acceptedCodeOfConduct": True}
    return visitor.post(
        "/auth/magic/signup", json={"proof": proof, "chapterId": str(chapter.id), **body}
    )


async def test_response_is_the_same_for_known_and_unknown_addresses(visitor, member):
    known = await visitor.post("/auth/magic", json={"email": member.profile["email"]})
    unknown = await visitor.post("/auth/magic", json={"email": EMAIL})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_only_the_first_press_signs_in_after_a_scanner_opens_the_link(
    factory, visitor, request_proofs
):
    await factory.create_member(email=EMAIL)
    link, _ = await request_proofs()
    await visitor.get(f"/app/magic/{link['token']}")

    responses = await asyncio.gather(log_in(visitor, link), log_in(visitor, link))

    assert sorted(response.status_code for response in responses) == [200, 403]


async def test_code_signs_in(factory, visitor, request_proofs):
    member = await factory.create_member(email=EMAIL)
    _, code = await request_proofs()

    assert (await log_in(visitor, code)).json()["session"]["profile"]["id"] == member.id


async def test_link_expires_after_fifteen_minutes(visitor, request_proofs):
    link, _ = await request_proofs()

    with time_machine.travel(get_current_time() + timedelta(minutes=15)):
        assert get_error(await log_in(visitor, link)) == (403, "invalid_link")


async def test_secrets_are_stored_hashed(factory, request_proofs):
    link, code = await request_proofs()

    [challenge] = await factory.list_rows(EmailChallenge)

    assert {challenge.token_hash, challenge.code_hash}.isdisjoint({link["token"], code["code"]})


async def test_five_wrong_codes_also_block_a_reissued_code(visitor, request_proofs):
    for _ in range(5):
        await log_in(visitor, {"email": EMAIL, "code": "000000"})
    _, code = await request_proofs()

    assert get_error(await log_in(visitor, code)) == (429, "rate_limited")


async def test_only_the_newest_code_is_accepted(visitor, request_proofs):
    _, first_code = await request_proofs()
    await request_proofs()

    assert get_error(await log_in(visitor, first_code)) == (403, "invalid_code")


async def test_fifteen_wrong_codes_block_codes_for_the_day(visitor, request_proofs):
    with time_machine.travel(get_current_time()) as clock:
        for _ in range(15):
            await log_in(visitor, {"email": EMAIL, "code": "000000"})
            clock.shift(timedelta(minutes=15))
        _, code = await request_proofs()

        assert get_error(await log_in(visitor, code)) == (429, "too_many_codes")


async def test_unknown_address_continues_to_sign_up(visitor, chapter, request_proofs):
    link, _ = await request_proofs()
    assert (await log_in(visitor, link)).json()["outcome"] == "sign_up_required"

    profile = (await sign_up(visitor, link, chapter)).json()["profile"]

    assert (profile["email"], profile["emailConfirmed"]) == (EMAIL, True)


async def test_unconfirmed_account_asks_for_its_password(factory, visitor, request_proofs):
    await factory.create_member(email=EMAIL, email_confirmed=False)
    link, _ = await request_proofs()

    result = (await log_in(visitor, link)).json()

    assert (result["outcome"], result["session"]) == ("password_required", None)


async def test_password_with_the_link_confirms_the_address(factory, visitor, request_proofs):
    await factory.create_member(email=EMAIL, email_confirmed=False)
    link, _ = await request_proofs()

    result = (await log_in(visitor, link, password=PASSWORD)).json()

    assert result["session"]["profile"]["emailConfirmed"]


async def test_link_replaces_an_unconfirmed_application(factory, visitor, chapter, request_proofs):
    applicant = await factory.create_member(
        email=EMAIL, email_confirmed=False, status=Status.PENDING
    )
    link, _ = await request_proofs()

    (await sign_up(visitor, link, chapter)).raise_for_status()

    assert (await applicant.get("/me")).status_code == 401


async def test_link_does_not_replace_an_approved_account(factory, visitor, chapter, request_proofs):
    await factory.create_member(email=EMAIL, email_confirmed=False)
    link, _ = await request_proofs()

    assert get_error(await sign_up(visitor, link, chapter)) == (409, "email_taken")


async def test_reset_link_allows_a_new_password(factory, visitor, request_proofs):
    await factory.create_member(email=EMAIL)
    link, _ = await request_proofs(resetPassword=True)
    client = factory.create_client((await log_in(visitor, link)).json()["session"])

    await client.put("/me/password", json={"newPassword": "a new password"})

    credentials = {"email": EMAIL, "password": "a new password"}
    assert (await visitor.post("/auth/login", json=credentials)).status_code == 200


async def test_password_reset_expires_after_fifteen_minutes(factory, visitor, request_proofs):
    await factory.create_member(email=EMAIL)
    link, _ = await request_proofs(resetPassword=True)
    client = factory.create_client((await log_in(visitor, link)).json()["session"])

    with time_machine.travel(get_current_time() + timedelta(minutes=15)):
        response = await client.put("/me/password", json={"newPassword": "a new password"})

    assert get_error(response) == (403, "reset_expired")


async def request_confirmation_code(factory, client):
    await client.post("/me/email/code")
    return find_code((await factory.list_emails(EMAIL))[-1])


async def test_confirmation_code_confirms_the_address(factory):
    member = await factory.create_member(email=EMAIL, email_confirmed=False)
    code = await request_confirmation_code(factory, member)

    assert (await member.post_json("/me/email/confirm", {"code": code}))["emailConfirmed"]


async def test_confirmation_code_does_not_sign_in(factory, visitor):
    member = await factory.create_member(email=EMAIL, email_confirmed=False)
    code = await request_confirmation_code(factory, member)

    response = await log_in(visitor, {"email": EMAIL, "code": code})

    assert get_error(response) == (403, "invalid_code")
