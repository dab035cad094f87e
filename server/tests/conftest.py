"""Fixtures. Each test runs against a real server on a freshly bootstrapped database."""

from contextlib import AsyncExitStack

import pytest
from sqlalchemy import event, text

from dev.app import create_dev_app
from dev.fakes import FakeMailer
from dev.settings import create_settings, create_temporary_database
from rostrum.database import Model
from rostrum.members.models import Role
from rostrum.migration import upgrade_database
from tests.support.factory import Factory
from tests.support.server import run_server


@pytest.fixture(scope="session")
async def settings(tmp_path_factory):
    async with create_temporary_database() as database_url:
        media_directory = tmp_path_factory.mktemp("media")
        settings = create_settings(database_url, "https://rostrum.example", media_directory)
        await upgrade_database(settings)
        yield settings


@pytest.fixture(scope="session")
async def server(settings):
    async with run_server(create_dev_app(settings, FakeMailer())) as server:
        yield server


@pytest.fixture
def runtime(server):
    return server.runtime


@pytest.fixture
def mailer(runtime):
    return runtime.services.mailer


async def delete_all_rows(runtime):
    """Delete in one statement, so that foreign keys are checked after every table is empty."""
    deletions = ", ".join(
        f'deleted_{name} AS (DELETE FROM "{name}")' for name in Model.metadata.tables
    )
    async with runtime.open_context() as context:
        await context.session.execute(text(f"WITH {deletions} SELECT 1"))


@pytest.fixture
async def factory(server, runtime, mailer):
    async with AsyncExitStack() as exit_stack:
        factory = Factory(server, exit_stack)
        await factory.bootstrap_federation()
        yield factory
    await runtime.wait_for_background_tasks()
    await delete_all_rows(runtime)
    mailer.messages.clear()


@pytest.fixture
def visitor(factory):
    """A client with no session."""
    return factory.create_client()


@pytest.fixture
def officer(factory):
    """The state officer that bootstrap created, in a chapter of their own."""
    return factory.officer


@pytest.fixture
def chapter(factory):
    """The chapter that `factory.create_member` uses by default."""
    return factory.chapter


@pytest.fixture
async def member(factory):
    return await factory.create_member(name="Sam Delgado")


@pytest.fixture
async def president(factory):
    return await factory.create_member(name="Maya Okafor", role=Role.CHAPTER_PRESIDENT)


@pytest.fixture
def count_queries(runtime):
    """Return a function that awaits a request and returns how many statements it ran."""

    async def count_request_queries(request):
        await runtime.wait_for_background_tasks()
        statements = []

        def record_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(runtime.engine.sync_engine, "before_cursor_execute", record_statement)
        try:
            (await request).raise_for_status()
        finally:
            event.remove(runtime.engine.sync_engine, "before_cursor_execute", record_statement)
        return len(statements)

    return count_request_queries
