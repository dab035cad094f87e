import asyncio
import json
from uuid import uuid4

import pytest
import time_machine
from structlog.testing import capture_logs

from rostrum.errors import RateLimitError
from rostrum.jobs import run_job
from rostrum.logs import summarize_exception
from rostrum.throttle import MAX_CALLS_PER_WINDOW, WINDOW_SECONDS, Throttle
from tests.support.clients import get_error


async def test_responses_carry_the_security_headers(visitor):
    headers = (await visitor.get("/unknown")).headers

    assert headers["x-content-type-options"] == "nosniff"
    assert "frame-ancestors 'none'" in headers["content-security-policy"]


async def test_request_log_names_the_operation_and_not_the_query(member):
    with capture_logs() as events:
        await member.get("/profiles?query=private")

    assert [event["operation"] for event in events] == ["list_profiles"]
    assert "private" not in json.dumps(events)


def test_logged_exception_omits_its_message():
    event = summarize_exception(None, "error", {"exc_info": ValueError("private text")})

    assert event == {"error": "ValueError", "sqlstate": None, "stack": []}


async def test_job_cancelled_by_shutdown_raises_no_error(runtime):
    started = asyncio.Event()

    async def wait_forever(_context):
        started.set()
        await asyncio.Future()

    task = asyncio.create_task(run_job(runtime, wait_forever))
    await started.wait()

    task.cancel()

    assert await task is None


@pytest.fixture
def clock():
    with time_machine.travel(0, tick=False) as clock:
        yield clock


def create_exhausted_throttle(session_id):
    throttle = Throttle()
    for _ in range(MAX_CALLS_PER_WINDOW):
        throttle.count_call(session_id)
    return throttle


def test_session_past_its_call_limit_is_refused(clock):
    session_id = uuid4()
    throttle = create_exhausted_throttle(session_id)

    with pytest.raises(RateLimitError):
        throttle.count_call(session_id)


def test_call_limit_resets_in_the_next_window(clock):
    session_id = uuid4()
    throttle = create_exhausted_throttle(session_id)

    clock.shift(WINDOW_SECONDS)
    throttle.count_call(session_id)

    assert throttle.call_counts[session_id] == 1


async def test_call_limit_applies_to_requests(member, monkeypatch):
    monkeypatch.setattr("rostrum.throttle.MAX_CALLS_PER_WINDOW", 0)

    assert get_error(await member.get("/me")) == (429, "rate_limited")


async def test_call_limit_applies_to_socket_events(member, monkeypatch):
    socket = await member.connect_socket()
    monkeypatch.setattr("rostrum.throttle.MAX_CALLS_PER_WINDOW", 0)

    assert (await socket.send_event("ping"))["code"] == "rate_limited"
