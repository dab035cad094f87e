import pytest

from rostrum.middleware import MAX_JSON_BYTES
from rostrum.pagination import MAX_PAGE_SIZE
from tests.support.clients import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_oversized_body_is_refused(visitor):
    response = await visitor.post("/auth/login", content=b"x" * (MAX_JSON_BYTES + 1))

    assert get_error(response) == (413, "too_large")


async def test_oversized_chunked_body_is_refused(visitor):
    async def generate_chunks():
        yield b"x" * (MAX_JSON_BYTES + 1)

    response = await visitor.post("/auth/login", content=generate_chunks())

    assert get_error(response) == (413, "too_large")


@pytest.mark.parametrize(
    "body", [b"{", b"[" * 50_000, b"\xff", b'{"bio": "\\ud800"}', b'{"name": null}'], ids=len
)
async def test_malformed_body_gets_a_client_error(member, body):
    response = await member.patch("/me", content=body, headers=JSON_HEADERS)

    assert response.status_code in (400, 422)


async def test_oversized_page_is_refused(member):
    response = await member.get("/profiles", params={"limit": MAX_PAGE_SIZE + 1})

    assert get_error(response) == (422, "invalid_input")


async def test_malformed_cursor_is_refused(member):
    assert get_error(await member.get("/profiles?cursor=abc")) == (422, "invalid_cursor")


async def test_unknown_route_gets_a_coded_error(visitor):
    assert get_error(await visitor.get("/unknown")) == (404, "not_found")
