import asyncio

from rostrum.realtime.protocol import CloseCode

MAX_QUEUED_EVENTS = 1000


class Subscriber:
    """The bounded outgoing queue of one socket."""

    def __init__(self) -> None:
        self.topics: set[str] = set()
        # False while the socket's subscriptions are being read from the database.
        self.is_ready = False
        self.close_code: CloseCode | None = None
        self.queued_events: list[str] = []
        self.wakeup = asyncio.Event()
        self.closed = asyncio.Event()

    def queue_event(self, event_json: str) -> None:
        if self.close_code:
            return
        if len(self.queued_events) >= MAX_QUEUED_EVENTS:
            self.queued_events.clear()
            self.request_close(CloseCode.RESYNCHRONIZE)
            return
        self.queued_events.append(event_json)
        self.wakeup.set()

    def request_close(self, code: CloseCode) -> None:
        """Accept no further events. Those already queued are still sent."""
        self.close_code = self.close_code or code
        self.closed.set()
        self.wakeup.set()

    async def take_frame(self) -> str | None:
        """Wait for events and return them as one JSON array, or None once closed and drained."""
        while not self.queued_events:
            if self.close_code:
                return None
            self.wakeup.clear()
            await self.wakeup.wait()
        frame = f"[{','.join(self.queued_events)}]"
        self.queued_events.clear()
        return frame
