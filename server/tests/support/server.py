import asyncio
import socket
from contextlib import asynccontextmanager
from dataclasses import dataclass
from unittest import mock

import uvicorn

from rostrum.context import Runtime
from rostrum.realtime.hub import Hub
from rostrum.serving import UVICORN_OPTIONS


@dataclass
class RunningServer:
    url: str
    runtime: Runtime
    hub: Hub


async def wait_until(is_satisfied, timeout_seconds=10):
    async with asyncio.timeout(timeout_seconds):
        while not is_satisfied():  # noqa: ASYNC110 (the condition has no event to await)
            await asyncio.sleep(0.01)


@asynccontextmanager
async def run_server(app):
    """Serve `app` on a free loopback port. Periodic jobs are off: tests call `run_job`."""
    server = uvicorn.Server(uvicorn.Config(app, log_level="warning", **UVICORN_OPTIONS))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        with mock.patch.dict("rostrum.jobs.INTERVAL_SECONDS_BY_JOB", clear=True):
            task = asyncio.create_task(server.serve([listener]))
            await wait_until(lambda: server.started)
        try:
            yield RunningServer(
                f"http://127.0.0.1:{listener.getsockname()[1]}", app.state.runtime, app.state.hub
            )
        finally:
            server.should_exit = True
            await task
