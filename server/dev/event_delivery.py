"""Lets a test wait for the events that its setup published."""

import asyncio
from uuid import uuid4

from rostrum.context import Runtime
from rostrum.realtime.hub import Hub
from rostrum.realtime.publishing import publish_invalidation
from rostrum.realtime.subscriber import Subscriber

DELIVERY_TIMEOUT_SECONDS = 30


async def wait_for_event_delivery(runtime: Runtime, hub: Hub) -> None:
    """Return once `hub` has dispatched every event committed so far.

    A socket that connects sooner can receive those events, or be closed by one. Events arrive in
    commit order, so it is enough to wait for a new one.
    """
    topic = f"marker:{uuid4()}"
    subscriber = Subscriber(on_close=lambda: None)
    hub.subscribe(subscriber, [topic])
    try:
        async with runtime.open_context() as context:
            await publish_invalidation(context, [topic])
        async with asyncio.timeout(DELIVERY_TIMEOUT_SECONDS):
            await subscriber.take_frame()
    finally:
        hub.unsubscribe(subscriber, [topic])
