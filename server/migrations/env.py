"""Runs migrations on the connection that `rostrum.migration` passes, or on DATABASE_URL."""

import asyncio

from alembic import context
from sqlalchemy import Connection

import rostrum.cli  # noqa: F401 (importing the entry point registers every model)
from rostrum.config import DatabaseSettings
from rostrum.database import Model, create_engine


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Model.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    engine = create_engine(DatabaseSettings())
    async with engine.begin() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


if passed_connection := context.config.attributes.get("connection"):
    run_migrations(passed_connection)
else:
    asyncio.run(connect_and_migrate())
