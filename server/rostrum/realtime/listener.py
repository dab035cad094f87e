"""The LISTEN connection that feeds this process's hub."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import asyncpg
import structlog

from rostrum.context import Runtime
from rostrum.database import open_connection
from rostrum.realtime.hub import Hub
from rostrum.realtime.protocol import NOTIFY_CHANNEL, STORED_PAYLOAD_PREFIX

logger = structlog.get_logger()

RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 10
QUERY_TIMEOUT_SECONDS = 5


async def resolve_payload(connection: asyncpg.Connection, payload: str) -> str:
    if not payload.startswith(STORED_PAYLOAD_PREFIX):
        return payload
    event_id = payload.removeprefix(STORED_PAYLOAD_PREFIX)
    stored_payload: str | None = await connection.fetchval(
        "SELECT payload FROM realtime_event WHERE id = $1", event_id, timeout=QUERY_TIMEOUT_SECONDS
    )
    if stored_payload is None:
        raise LookupError(f"realtime_event {event_id} was deleted before delivery")
    return stored_payload


async def take_payload(payloads: asyncio.Queue[str | None]) -> str | None:
    """Return the next payload, or None when the connection is due for a health check."""
    if not payloads.empty():
        return payloads.get_nowait()
    with suppress(TimeoutError):
        async with asyncio.timeout(HEALTH_CHECK_INTERVAL_SECONDS):
            return await payloads.get()
    return None


async def relay_notifications(database_url: str, hub: Hub, started: asyncio.Event) -> None:
    """Dispatch notifications in commit order. Raises when the connection is lost."""
    payloads: asyncio.Queue[str | None] = asyncio.Queue()
    connection = await open_connection(database_url)
    try:
        await connection.execute("SET application_name = 'rostrum listener'")
        connection.add_termination_listener(lambda _connection: payloads.put_nowait(None))
        await connection.add_listener(
            NOTIFY_CHANNEL,
            lambda _connection, _process_id, _channel, payload: payloads.put_nowait(payload),
        )
        hub.is_listening = True
        started.set()
        while True:
            payload = await take_payload(payloads)
            if payload is None:
                await connection.execute("SELECT 1", timeout=QUERY_TIMEOUT_SECONDS)
            else:
                hub.dispatch_payload(await resolve_payload(connection, payload))
    finally:
        hub.stop_listening()
        connection.terminate()


async def maintain_connection(runtime: Runtime, hub: Hub, started: asyncio.Event) -> None:
    while True:
        try:
            await relay_notifications(runtime.settings.database_url, hub, started)
        except Exception as error:
            logger.warning("listen_connection_lost", error=type(error).__name__)
            # If the database restarted, the pooled connections are dead too.
            await runtime.engine.dispose()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def run_listener(runtime: Runtime, hub: Hub) -> AsyncIterator[None]:
    started = asyncio.Event()
    task = asyncio.create_task(maintain_connection(runtime, hub, started))
    try:
        await started.wait()
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])
