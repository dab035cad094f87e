from contextlib import AsyncExitStack

import pytest

from tests.access.scenario import create_scenario
from tests.access.snapshot import delete_snapshot_and_rows, save_snapshot
from tests.support.factory import Factory


@pytest.fixture(scope="module")
async def scenario(server):
    async with AsyncExitStack() as exit_stack:
        exit_stack.callback(server.runtime.services.mailer.messages.clear)
        exit_stack.push_async_callback(delete_snapshot_and_rows, server.runtime)
        factory = Factory(server, exit_stack)
        await factory.bootstrap_federation()
        scenario = await create_scenario(factory)
        await save_snapshot(server.runtime)
        yield scenario
