"""Runs the production commands as separate processes."""

import asyncio
import os
import socket
import sys
from contextlib import asynccontextmanager, suppress

import httpx

from rostrum.config import SERVER_DIRECTORY

START_TIMEOUT_SECONDS = 60


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def build_environment(database_url, settings, **overrides):
    """The default SMTP address is a closed loopback port."""
    return {
        "PATH": os.environ["PATH"],
        **{name: value for name, value in os.environ.items() if name.startswith("PG")},
        "DATABASE_URL": database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_URL": str(settings.public_url),
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "SMTP_URL": f"smtp://127.0.0.1:{find_free_port()}",
        "MAIL_FROM": settings.mail_from,
        "BCRYPT_ROUNDS": "4",
        **overrides,
    }


async def run_python(environment, *arguments, stdin=""):
    """Return the exit code and the combined output."""
    process = await asyncio.create_subprocess_exec(
        sys.executable,
        *arguments,
        cwd=SERVER_DIRECTORY,
        env=environment,
        stdin=asyncio.subprocess.PIPE,
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.STDOUT,
    )
    output, _ = await process.communicate(stdin.encode())
    return process.returncode, output.decode()


async def wait_until_healthy(url):
    async with httpx.AsyncClient(trust_env=False) as client, asyncio.timeout(START_TIMEOUT_SECONDS):
        while True:
            with suppress(httpx.TransportError):
                if (await client.get(f"{url}/health")).is_success:
                    return
            await asyncio.sleep(0.1)


@asynccontextmanager
async def run_production_server(environment):
    """Yield the address and the process of `python -m rostrum serve`."""
    port = find_free_port()
    process = await asyncio.create_subprocess_exec(
        sys.executable,
        "-m",
        "rostrum",
        "serve",
        "--port",
        str(port),
        cwd=SERVER_DIRECTORY,
        env=environment,
    )
    try:
        url = f"http://127.0.0.1:{port}"
        await wait_until_healthy(url)
        yield url, process
    finally:
        with suppress(ProcessLookupError):
            process.terminate()
        await process.wait()


@asynccontextmanager
async def run_smtp_server():
    """Yield the URL of a minimal SMTP server, and the queue of the messages that it accepts."""
    messages = asyncio.Queue()

    async def handle_session(reader, writer):
        writer.write(b"220 ready\r\n")
        while (command := (await reader.readline())[:4].upper()) not in (b"QUIT", b""):
            if command == b"DATA":
                writer.write(b"354 continue\r\n")
                messages.put_nowait((await reader.readuntil(b"\r\n.\r\n")).decode())
            writer.write(b"250 accepted\r\n")
        writer.write(b"221 closing\r\n")
        writer.close()

    async with await asyncio.start_server(handle_session, "127.0.0.1", 0) as server:
        yield f"smtp://127.0.0.1:{server.sockets[0].getsockname()[1]}", messages
