"""The per-process runtime, and the per-transaction context that service functions receive."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Coroutine
from contextlib import asynccontextmanager
from functools import cached_property
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker
from starlette.requests import HTTPConnection

from rostrum.config import Settings
from rostrum.database import create_engine
from rostrum.logs import log_error
from rostrum.services import Services
from rostrum.throttle import Throttle

CommitCallback = Callable[["Runtime"], Awaitable[None]]


class Runtime:
    def __init__(self, settings: Settings, services: Services) -> None:
        self.settings = settings
        self.services = services
        self.engine = create_engine(settings)
        self.session_factory = async_sessionmaker(self.engine, expire_on_commit=False)
        self.throttle = Throttle()
        self.background_tasks: set[asyncio.Task[None]] = set()

    @asynccontextmanager
    async def open_context(self) -> AsyncIterator["Context"]:
        """Open a transaction that commits on exit, or rolls back on an exception."""
        context = Context(self)
        try:
            yield context
            await context.release_connection()
        finally:
            if context.has_session:
                await asyncio.shield(context.session.close())
        for callback in context.commit_callbacks:
            self.start_task(run_commit_callback(self, callback))

    def start_task(self, coroutine: Coroutine[None, None, None]) -> None:
        task = asyncio.create_task(coroutine)
        self.background_tasks.add(task)
        task.add_done_callback(self.background_tasks.discard)

    async def wait_for_background_tasks(self) -> None:
        while self.background_tasks:
            await asyncio.wait(self.background_tasks)

    async def close(self) -> None:
        await self.wait_for_background_tasks()
        await self.engine.dispose()


async def run_commit_callback(runtime: Runtime, callback: CommitCallback) -> None:
    try:
        await callback(runtime)
    except Exception as error:
        log_error(error)


class Context:
    def __init__(self, runtime: Runtime) -> None:
        self.runtime = runtime
        self.settings = runtime.settings
        self.commit_callbacks: list[CommitCallback] = []
        self.has_session = False

    @cached_property
    def session(self) -> AsyncSession:
        self.has_session = True
        return self.runtime.session_factory()

    def run_after_commit(self, callback: CommitCallback) -> None:
        """Run `callback` once, in the background, if this context exits without an error."""
        if callback not in self.commit_callbacks:
            self.commit_callbacks.append(callback)

    async def release_connection(self) -> None:
        """Commit the work so far, so that slow work that follows holds no database connection."""
        if self.has_session:
            await self.session.commit()


Job = Callable[[Context], Awaitable[None]]


async def open_request_context(connection: HTTPConnection) -> AsyncIterator[Context]:
    async with connection.app.state.runtime.open_context() as context:
        yield context


# The "function" scope commits before the response is sent, so a failed commit is not a 200.
RequestContext = Annotated[Context, Depends(open_request_context, scope="function")]
