"""What every seed module receives."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import timedelta
from uuid import UUID

import time_machine

from rostrum.chapters.models import Chapter
from rostrum.clock import get_current_time
from rostrum.context import Context, Runtime
from rostrum.members.models import Profile


@dataclass
class Demo:
    runtime: Runtime
    # Keyed by the first word of the name, in lower case: "alder", "maya".
    chapters: dict[str, Chapter] = field(default_factory=dict)
    profile_ids: dict[str, UUID] = field(default_factory=dict)

    @asynccontextmanager
    async def open_context(self, age: timedelta = timedelta()) -> AsyncIterator[Context]:
        """Open a transaction whose clock is `age` in the past."""
        with time_machine.travel(get_current_time() - age):
            async with self.runtime.open_context() as context:
                yield context
            await self.runtime.wait_for_background_tasks()

    async def get_profile(self, context: Context, first_name: str) -> Profile:
        return await context.session.get_one(Profile, self.profile_ids[first_name])
