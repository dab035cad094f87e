import asyncio
from collections.abc import Callable

from rostrum.realtime.protocol import CloseCode

MAX_QUEUED_EVENTS = 1000


class Subscriber:
    """The bounded outgoing queue of one socket."""

    def __init__(self, on_close: Callable[[], None]) -> None:
        self.on_close = on_close
        self.topics: set[str] = set()
        # False while the socket's subscriptions are being read from the database.
        self.is_ready = False
        self.close_code: CloseCode | None = None
        self.queued_events: list[str] = []
        self.waiter: asyncio.Future[None] | None = None

    def wake_writer(self) -> None:
        if self.waiter and not self.waiter.done():
            self.waiter.set_result(None)

    def queue_event(self, event_json: str) -> None:
        if self.close_code:
            return
        if len(self.queued_events) >= MAX_QUEUED_EVENTS:
            self.queued_events.clear()
            self.request_close(CloseCode.RESYNCHRONIZE)
            return
        self.queued_events.append(event_json)
        self.wake_writer()

    def request_close(self, code: CloseCode) -> None:
        """Accept no further events. Those already queued are still sent."""
        if self.close_code is None:
            self.close_code = code
            self.on_close()
            self.wake_writer()

    async def take_frame(self) -> str | None:
        """Wait for events and return them as one JSON array, or None once closed and drained."""
        while not self.queued_events:
            if self.close_code:
                return None
            self.waiter = asyncio.get_running_loop().create_future()
            await self.waiter
        frame = f"[{','.join(self.queued_events)}]"
        self.queued_events.clear()
        return frame
