from sqlalchemy import select

from dev.factories import PASSWORD, AccountOptions, create_account
from rostrum.accounts.sessions import create_session
from rostrum.workflows.bootstrap import BootstrapInput, create_federation
from rostrum.workflows.chapter_creation import create_chapter
from tests.support.clients import Client


class Factory:
    """Creates chapters and signed-in clients."""

    def __init__(self, server, exit_stack):
        self.server = server
        self.runtime = server.runtime
        self.exit_stack = exit_stack

    def create_client(self, session=None):
        return Client(self.server.url, self.exit_stack, session)

    async def create_signed_in_client(self, context, profile):
        session = await create_session(context, profile, "Test device")
        return self.create_client(session.model_dump(mode="json"))

    async def bootstrap_federation(self):
        values = BootstrapInput(
            federation_name="Test Federation",
            time_zone="America/New_York",
            chapter_name="Port Ellery",
            campus="Port Ellery University",
            officer_name="Camille Duval",
            officer_email="camille@port.example",
            password=PASSWORD,
        )
        async with self.runtime.open_context() as context:
            profile = await create_federation(context, values)
            self.officer = await self.create_signed_in_client(context, profile)
        self.chapter = await self.create_chapter("Alder State")

    async def create_chapter(self, name="Juniper College"):
        async with self.runtime.open_context() as context:
            return await create_chapter(context, name, f"{name} campus")

    async def create_member(self, chapter=None, **fields):
        """Return the client of a new account. `fields` are those of `AccountOptions`."""
        options = AccountOptions(chapter_id=(chapter or self.chapter).id, **fields)
        async with self.runtime.open_context() as context:
            profile = await create_account(context, options)
            client = await self.create_signed_in_client(context, profile)
        await self.runtime.wait_for_background_tasks()
        return client

    async def log_in_again(self, client):
        """Return a client for a second device of the same account."""
        credentials = {"email": client.profile["email"], "password": PASSWORD}
        return self.create_client(await client.post_json("/auth/login", credentials))

    async def list_rows(self, model, *conditions):
        async with self.runtime.open_context() as context:
            return (await context.session.scalars(select(model).where(*conditions))).all()

    async def list_emails(self, recipient):
        await self.runtime.wait_for_background_tasks()
        return self.runtime.services.mailer.list_bodies(recipient)
