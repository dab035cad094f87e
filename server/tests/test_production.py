"""The production commands, run as an operator runs them."""

import asyncio
from contextlib import AsyncExitStack, closing
from urllib.parse import urlsplit

import pytest

from dev.factories import PASSWORD
from dev.settings import create_temporary_database
from tests.support.clients import Client
from tests.support.production import (
    build_environment,
    find_free_port,
    run_production_server,
    run_python,
    run_smtp_server,
)

BOOTSTRAP_ARGUMENTS = [
    *("-m", "rostrum", "bootstrap", "--password-stdin"),
    *("--federation-name", "Test Federation", "--time-zone", "America/Chicago"),
    *("--chapter-name", "Port Ellery", "--campus", "Port Ellery University"),
    *("--officer-name", "Camille Duval", "--officer-email", "camille@port.example"),
]


@pytest.fixture
def environment(settings):
    return build_environment(settings.database_url, settings)


async def test_bootstrap_and_serve_give_a_working_federation(settings):
    async with create_temporary_database() as database_url, AsyncExitStack() as exit_stack:
        environment = build_environment(database_url, settings)
        await run_python(environment, *BOOTSTRAP_ARGUMENTS, stdin=f"{PASSWORD}\n")
        url, _ = await exit_stack.enter_async_context(run_production_server(environment))

        credentials = {"email": "camille@port.example", "password": PASSWORD}
        session = await Client(url, exit_stack).post_json("/auth/login", credentials)

        channels = await Client(url, exit_stack, session).list_items("/channels")
    assert {channel["name"] for channel in channels} == {
        "port-general",
        "state-board",
        "the-commons",
    }


async def test_second_bootstrap_is_refused(factory, environment):
    result = await run_python(environment, *BOOTSTRAP_ARGUMENTS, stdin=PASSWORD)

    assert result == (1, "This database already holds a federation.\n")


async def test_serve_names_an_invalid_setting(environment):
    exit_code, output = await run_python(
        {**environment, "SECRET_KEY": ""}, "-m", "rostrum", "serve"
    )

    assert (exit_code, output.split(":")[0]) == (1, "SECRET_KEY")


async def test_unreachable_database_gives_one_line_that_names_the_setting(environment):
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/rostrum"

    _, output = await run_python(
        {**environment, "DATABASE_URL": database_url}, "-m", "rostrum", "migrate"
    )

    [line] = output.splitlines()
    assert "DATABASE_URL" in line


async def test_production_loads_no_development_code(environment):
    script = (
        "import sys, rostrum.cli, rostrum.app; rostrum.app.create_production_app(); "
        "print('dev' in sys.modules)"
    )

    assert await run_python(environment, "-c", script) == (0, "False\n")


async def test_members_on_two_processes_see_each_others_messages(environment, member, president):
    channel_id = (await member.find_channel("chapter"))["id"]
    async with run_production_server(environment) as (url, _):
        sockets = [await member.connect_socket(url), await president.connect_socket()]

        for index, socket in enumerate(sockets):
            await socket.send_message(channel_id, f"From {index}")

        for socket in sockets:
            events = [await socket.wait_for_event("message.new") for _ in sockets]
            assert [event["message"]["text"] for event in events] == ["From 0", "From 1"]


async def test_running_request_finishes_after_sigterm(environment, member):
    body = b'{"bio": "Treasurer"}'
    head = (
        f"PATCH /me HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {member.token}\r\n"
        f"Content-Type: application/json\r\nContent-Length: {len(body)}\r\n"
        "Expect: 100-continue\r\n\r\n"
    )
    async with run_production_server(environment) as (url, process):
        socket = await member.connect_socket(url)
        reader, writer = await asyncio.open_connection("127.0.0.1", urlsplit(url).port)
        with closing(writer):
            writer.write(head.encode())
            # "100 Continue" confirms that the request has started. Shutdown closes sockets first.
            await reader.readuntil(b"\r\n\r\n")
            process.terminate()
            await socket.wait_for_close()

            writer.write(body)

            assert await reader.readline() == b"HTTP/1.1 200 OK\r\n"


async def test_magic_link_is_sent_over_smtp(environment, visitor):
    async with (
        run_smtp_server() as (smtp_url, messages),
        run_production_server({**environment, "SMTP_URL": smtp_url}) as (url, _),
    ):
        await visitor.post(f"{url}/auth/magic", json={"email": "ana@example.edu"})

        message = await asyncio.wait_for(messages.get(), 20)

    assert "To: ana@example.edu" in message
