"""The per-process runtime, and the per-transaction context that service functions receive."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from typing import Annotated

import structlog
from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker
from starlette.requests import HTTPConnection

from rostrum.config import Settings
from rostrum.database import create_engine
from rostrum.services import Services

logger = structlog.get_logger()

CommitCallback = Callable[["Runtime"], Awaitable[None]]


class Runtime:
    def __init__(self, settings: Settings, services: Services) -> None:
        self.settings = settings
        self.services = services
        self.engine = create_engine(settings)
        self.session_factory = async_sessionmaker(self.engine, expire_on_commit=False)
        self.background_tasks: set[asyncio.Task[None]] = set()

    @asynccontextmanager
    async def open_context(self) -> AsyncIterator["Context"]:
        """Open a transaction that commits on exit, or rolls back on an exception."""
        async with self.session_factory() as session:
            context = Context(self, session, self.settings)
            yield context
            await session.commit()
        for callback in context.commit_callbacks:
            task = asyncio.create_task(run_commit_callback(self, callback))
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
    except Exception:
        logger.exception("commit_callback_failed")


@dataclass
class Context:
    runtime: Runtime
    session: AsyncSession
    settings: Settings
    commit_callbacks: list[CommitCallback] = field(default_factory=list)

    def run_after_commit(self, callback: CommitCallback) -> None:
        """Run `callback` once, in the background, if this context exits without an error."""
        if callback not in self.commit_callbacks:
            self.commit_callbacks.append(callback)

    async def release_connection(self) -> None:
        """Commit the work so far, so that slow work that follows holds no database connection."""
        await self.session.commit()


Job = Callable[[Context], Awaitable[None]]


async def open_request_context(connection: HTTPConnection) -> AsyncIterator[Context]:
    async with connection.app.state.runtime.open_context() as context:
        yield context


# The "function" scope commits before the response is sent, so a failed commit is not a 200.
RequestContext = Annotated[Context, Depends(open_request_context, scope="function")]
