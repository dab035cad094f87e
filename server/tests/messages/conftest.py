import pytest

from tests.support.messages import connect_participant


@pytest.fixture
async def sender(member):
    return await connect_participant(member)


@pytest.fixture
async def reader(factory):
    return await connect_participant(await factory.create_member(name="Noor Haddad"))


@pytest.fixture
async def moderator(president):
    return await connect_participant(president)


@pytest.fixture
async def outsider(factory):
    """A member of another chapter, in that chapter's channel."""
    return await connect_participant(await factory.create_member(await factory.create_chapter()))


@pytest.fixture
async def message(sender, reader, moderator):
    """A message that was sent while `reader` and `moderator` were connected."""
    return await sender.send_message("Hello")
