from collections import Counter
from uuid import UUID

from rostrum.clock import get_current_time
from rostrum.errors import RateLimitError

WINDOW_SECONDS = 10
MAX_CALLS_PER_WINDOW = 2000


class Throttle:
    """Limits one session's requests and socket events in this process, without a query."""

    def __init__(self) -> None:
        self.window_index = 0
        self.call_counts: Counter[UUID] = Counter()

    def count_call(self, session_id: UUID) -> None:
        window_index = int(get_current_time().timestamp()) // WINDOW_SECONDS
        if window_index != self.window_index:
            self.window_index = window_index
            self.call_counts.clear()
        self.call_counts[session_id] += 1
        if self.call_counts[session_id] > MAX_CALLS_PER_WINDOW:
            raise RateLimitError(
                "rate_limited",
                f"A session may make {MAX_CALLS_PER_WINDOW} calls per {WINDOW_SECONDS} seconds",
            )
