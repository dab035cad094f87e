"""Group commit: requests that arrive during one transaction share the next."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from typing import Generic, TypeVar

from rostrum.context import Context, Runtime
from rostrum.database import is_unavailability_error
from rostrum.logs import log_error

MAX_BATCH_SIZE = 100

Request = TypeVar("Request")
Result = TypeVar("Result")


class Batcher(Generic[Request, Result]):
    """Runs `process_batch`, which returns a result or an error per request, one batch at a time.

    A lone request waits for nothing. `submit` returns only after the commit.
    """

    def __init__(
        self,
        runtime: Runtime,
        process_batch: Callable[
            [Context, Sequence[Request]], Awaitable[Sequence[Result | Exception]]
        ],
    ) -> None:
        self.runtime = runtime
        self.process_batch = process_batch
        self.queue: list[tuple[Request, asyncio.Future[Result | Exception]]] = []

    async def submit(self, request: Request) -> Result:
        future: asyncio.Future[Result | Exception] = asyncio.get_running_loop().create_future()
        self.queue.append((request, future))
        if len(self.queue) == 1:
            self.runtime.start_task(self.drain_queue())
        outcome = await future
        if isinstance(outcome, Exception):
            raise outcome
        return outcome

    async def drain_queue(self) -> None:
        """A batch stays in the queue while it runs, so that `submit` starts no second task."""
        while batch := self.queue[:MAX_BATCH_SIZE]:
            outcomes = await self.commit_batch([request for request, _ in batch])
            del self.queue[: len(batch)]
            for (_, future), outcome in zip(batch, outcomes, strict=True):
                if not future.cancelled():
                    future.set_result(outcome)

    async def commit_batch(self, requests: Sequence[Request]) -> Sequence[Result | Exception]:
        try:
            async with self.runtime.open_context() as context:
                return await self.process_batch(context, requests)
        except Exception as error:
            if len(requests) == 1 or is_unavailability_error(error):
                return [error] * len(requests)
            log_error(error)
        # One request may have failed the transaction, so each is retried alone.
        return [(await self.commit_batch([request]))[0] for request in requests]
