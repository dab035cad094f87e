import pytest

from tests.support.reports import create_post


@pytest.fixture
async def author(factory):
    return await factory.create_member(name="Cyrus Malhotra")


@pytest.fixture
async def post(author):
    """The report fields of a post by `author`."""
    return await create_post(author)
